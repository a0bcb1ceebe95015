import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useAppSelector} from '../store/hooks';
import {selectNeedsOnboarding} from '../store/profile/selectors';
import {selectSessionStatus} from '../store/session/selectors';
import type {RootState} from '../store/types';
import {LaunchView} from './LaunchView';
import {RootStack, type ScreenGroup} from './RootStack';
import type {RootStackParamList} from './types';
import {useIncomingLinks} from './useIncomingLinks';
import {useNavigationTheme} from './useNavigationTheme';

function selectScreenGroup(state: RootState): ScreenGroup | null {
  switch (selectSessionStatus(state)) {
    case 'restoring':
      return null;
    case 'signedOut':
      return 'auth';
    case 'signedIn':
      return selectNeedsOnboarding(state) ? 'onboarding' : 'main';
  }
}

export function RootNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const screenGroup = useAppSelector(selectScreenGroup);
  const [isReady, setIsReady] = useState(false);
  useIncomingLinks(navigationRef, isReady && screenGroup === 'main');

  if (screenGroup === null) {
    return <LaunchView />;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}>
      <RootStack screenGroup={screenGroup} />
    </NavigationContainer>
  );
}
