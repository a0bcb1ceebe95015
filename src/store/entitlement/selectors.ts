import type {Entitlement} from '../../api/models';
import type {RootState} from '../types';

export const selectEntitlement = (state: RootState): Entitlement | null =>
  state.entitlement.value;

/** Becomes false at the entitlement's `expiresAt`, offline too. */
export const selectIsPro = (state: RootState): boolean =>
  state.entitlement.isPro;
