import {selectIsPro} from '../../store/entitlement/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectHasAiConsent} from '../../store/profile/selectors';

/** Returns the route that the user must complete before using AI features, or null. */
export function useAiPrerequisiteRoute(): 'Paywall' | 'AiConsent' | null {
  const isPro = useAppSelector(selectIsPro);
  const hasAiConsent = useAppSelector(selectHasAiConsent);

  if (!isPro) {
    return 'Paywall';
  }
  return hasAiConsent ? null : 'AiConsent';
}
