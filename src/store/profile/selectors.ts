import type {Profile} from '../../api/models';
import type {RootState} from '../types';

/** Null while signed out, and after an unreadable cache until the next sync. */
export const selectProfile = (state: RootState): Profile | null =>
  state.profile;

export const selectNeedsOnboarding = ({profile}: RootState): boolean =>
  profile !== null && !profile.isProfileComplete;

export const selectHasAiConsent = ({profile}: RootState): boolean =>
  profile?.hasAiConsent ?? false;
