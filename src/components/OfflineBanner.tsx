import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectIsOnline} from '../store/device/selectors';
import {useAppSelector} from '../store/hooks';
import {selectPendingCount} from '../store/sync/selectors';
import {createThemedStyles, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function OfflineBanner(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  const pendingCount = useAppSelector(selectPendingCount);

  if (isOnline) {
    return null;
  }
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={20} color="accent" />
      <AppText variant="captionStrong" color="accent" style={styles.message}>
        {t('sync.offlineBanner', {count: pendingCount})}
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
    backgroundColor: colors.accentContainer,
  },
  message: {flex: 1},
}));
