import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/ProgressBar';
import {useAppSelector} from '../../store/hooks';
import {selectPullProgress} from '../../store/library/selectors';
import {createThemedStyles, spacing} from '../../theme';

/** Shows the progress of a pull that has several pages. */
export function PullProgressBanner(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const progress = useAppSelector(selectPullProgress);

  if (progress === null) {
    return null;
  }

  return (
    <View style={styles.banner}>
      <AppText variant="captionStrong" color="primary">
        {t('library.loading.progress', {count: progress.tipCount})}
      </AppText>
      <ProgressBar
        label={t('library.loading.label')}
        fraction={progress.fraction}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
  },
}));
