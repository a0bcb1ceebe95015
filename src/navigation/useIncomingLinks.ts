import type {NavigationContainerRefWithCurrent} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useServices} from '../services/ServicesContext';
import {getLinkAction} from './linking';
import type {RootStackParamList} from './types';

/**
 * Opens links and notification taps. A link waits until `canNavigate` is true,
 * so text that is shared into the app survives sign-in and onboarding.
 */
export function useIncomingLinks(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
  canNavigate: boolean,
): void {
  const {links} = useServices();
  const [pendingUrl, setPendingUrl] = useState<string | null>(null);

  useEffect(() => {
    links
      .getInitialUrl()
      .then(initialUrl => setPendingUrl(url => url ?? initialUrl));
    return links.addUrlListener(setPendingUrl);
  }, [links]);

  useEffect(() => {
    if (pendingUrl === null || !canNavigate) {
      return;
    }
    setPendingUrl(null);
    const action = getLinkAction(pendingUrl);
    if (action !== null) {
      navigationRef.dispatch(action);
    }
  }, [pendingUrl, canNavigate, navigationRef]);
}
