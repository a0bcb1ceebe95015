import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Api} from '../api/createApi';
import type {Services} from '../services/Services';
import type {CoalescingRunner} from '../sync/CoalescingRunner';
import type {AccountStorage} from './persistence/AccountStorage';
import type {VersionedStorage} from './persistence/VersionedStorage';
import type {rootReducer} from './rootReducer';

export interface ThunkExtra extends Api {
  services: Services;
  deviceStorage: VersionedStorage;
  accountStorage: AccountStorage;
  syncRunner: CoalescingRunner<boolean>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
