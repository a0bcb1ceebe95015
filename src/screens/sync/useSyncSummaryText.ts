import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store/hooks';
import {
  selectPendingCount,
  selectRejectedCount,
  selectSyncSummary,
} from '../../store/sync/selectors';

/** Returns the sync status in a few words. */
export function useSyncSummaryText(): string {
  const {t} = useTranslation();
  const summary = useAppSelector(selectSyncSummary);
  const pendingCount = useAppSelector(selectPendingCount);
  const rejectedCount = useAppSelector(selectRejectedCount);

  return t(`sync.summary.${summary}`, {pendingCount, rejectedCount});
}
