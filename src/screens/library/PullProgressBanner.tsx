import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useAppSelector} from '../../store/hooks';
import {selectPullProgress} from '../../store/library/selectors';
import {createThemedStyles, spacing, useColors} from '../../theme';

/** Shows the running tip count of a first or multi-page pull. */
export function PullProgressBanner(): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const progress = useAppSelector(selectPullProgress);

  if (progress === null) {
    return null;
  }

  return (
    <View role="status" style={styles.banner}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="captionStrong" color="primary" style={styles.text}>
        {t('library.loading.progress', {count: progress.tipCount})}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.primaryContainer,
  },
  text: {flex: 1},
}));
