import {selectIsOnline} from '../device/selectors';
import {
  selectNextMutation,
  selectPendingMutations,
  selectRejectedMutations,
} from '../queue/selectors';
import type {RootState} from '../types';

export type SyncSummary =
  | 'offline'
  | 'syncing'
  | 'rejected'
  | 'failed'
  | 'pending'
  | 'synced';

export const selectPendingCount = (state: RootState): number =>
  selectPendingMutations(state).length;

export const selectRejectedCount = (state: RootState): number =>
  selectRejectedMutations(state).length;

/** Number of changes that exist only on this device. */
export const selectUnsavedCount = (state: RootState): number =>
  selectPendingCount(state) + selectRejectedCount(state);

export const selectLastSyncedAt = (state: RootState): string | null =>
  state.sync.lastSyncedAt;

export const selectIsSyncing = (state: RootState): boolean =>
  state.sync.isSyncing;

export const selectIsSyncDue = (state: RootState): boolean =>
  state.sync.isFullSyncDue ||
  state.sync.isPullDue ||
  selectNextMutation(state) !== undefined;

export const selectSyncErrorCode = (state: RootState): string | null =>
  selectIsOnline(state) ? state.sync.errorCode : 'offline';

/** True if nothing is expected from the server until a retry or a reconnection. */
export const selectIsSyncBlocked = (state: RootState): boolean =>
  !selectIsOnline(state) ||
  (state.sync.errorCode !== null && !state.sync.isSyncing);

export function selectSyncSummary(state: RootState): SyncSummary {
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (selectIsSyncing(state)) {
    return 'syncing';
  }
  if (state.sync.errorCode !== null) {
    return 'failed';
  }
  if (selectRejectedCount(state) > 0) {
    return 'rejected';
  }
  return selectPendingCount(state) > 0 ? 'pending' : 'synced';
}
