import dayjs from 'dayjs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {translateErrorCode} from '../../api/translateError';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useServices} from '../../services/ServicesContext';
import {selectLocalDate} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {
  selectLastSyncedAt,
  selectSyncErrorCode,
  selectSyncSummary,
} from '../../store/sync/selectors';
import type {SyncSummary} from '../../store/sync/selectors';
import {spacing} from '../../theme';
import type {Tone} from '../../theme';
import {
  formatIsoDate,
  formatWallTime,
  ISO_DATE_FORMAT,
} from '../../utils/dateFormats';
import {useSyncSummaryText} from './useSyncSummaryText';

const SUMMARY_ICONS: Record<SyncSummary, {icon: IconName; tone: Tone}> = {
  offline: {icon: 'cloud-off-outline', tone: 'accent'},
  syncing: {icon: 'cloud-sync-outline', tone: 'primary'},
  failed: {icon: 'cloud-alert-outline', tone: 'error'},
  rejected: {icon: 'alert-circle-outline', tone: 'error'},
  pending: {icon: 'cloud-upload-outline', tone: 'primary'},
  synced: {icon: 'cloud-check-outline', tone: 'primary'},
};

function useLastSyncText(): string {
  const {t} = useTranslation();
  const {device} = useServices();
  const localDate = useAppSelector(selectLocalDate);
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);

  if (lastSyncedAt === null) {
    return t('sync.lastSync.never');
  }
  const date = dayjs(lastSyncedAt).format(ISO_DATE_FORMAT);
  const time = formatWallTime(
    dayjs(lastSyncedAt).format('HH:mm'),
    device.uses24HourClock(),
  );
  return date === localDate
    ? t('sync.lastSync.today', {time})
    : t('sync.lastSync.earlier', {date: formatIsoDate(date), time});
}

export function SyncSummaryCard(): ReactNode {
  const {t} = useTranslation();
  const summary = useAppSelector(selectSyncSummary);
  const errorCode = useAppSelector(selectSyncErrorCode);
  const summaryText = useSyncSummaryText();
  const lastSyncText = useLastSyncText();
  useAnnouncement(summaryText);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconCircle {...SUMMARY_ICONS[summary]} size={52} />
        <View style={styles.titles}>
          <AppText role="heading" variant="cardTitle">
            {summaryText}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {lastSyncText}
          </AppText>
        </View>
      </View>
      <View>
        {summary === 'failed' && errorCode !== null && (
          <AppText variant="label" color="error">
            {translateErrorCode(errorCode)}
          </AppText>
        )}
        <AppText variant="secondary">
          {t(`sync.explanation.${summary}`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
});
