import type {RootState} from '../types';
import type {SessionStatus} from './slice';

export const selectSessionStatus = (state: RootState): SessionStatus =>
  state.session.status;

export const selectUserId = (state: RootState): string | null =>
  state.session.userId;

export const selectIsSessionExpired = (state: RootState): boolean =>
  state.session.expiredSession !== null;

export const selectExpiredEmail = (state: RootState): string | null =>
  state.session.expiredSession?.email ?? null;
