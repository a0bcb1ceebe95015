import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OnboardingScreen} from '../screens/auth/OnboardingScreen';
import {PasswordResetScreen} from '../screens/auth/PasswordResetScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {BookDetailScreen} from '../screens/library/BookDetailScreen';
import {BookEditorScreen} from '../screens/library/BookEditorScreen';
import {FavoritesScreen} from '../screens/library/FavoritesScreen';
import {TipEditorScreen} from '../screens/library/TipEditorScreen';
import {AiConsentScreen} from '../screens/pro/AiConsentScreen';
import {CandidateTipsScreen} from '../screens/pro/CandidateTipsScreen';
import {PaywallScreen} from '../screens/pro/PaywallScreen';
import {DeleteAccountScreen} from '../screens/settings/DeleteAccountScreen';
import {ProfileScreen} from '../screens/settings/ProfileScreen';
import {SyncStatusScreen} from '../screens/sync/SyncStatusScreen';
import {HistoryScreen} from '../screens/today/HistoryScreen';
import {ExportScreen} from '../screens/transfer/ExportScreen';
import {ImportScreen} from '../screens/transfer/ImportScreen';
import {fonts, useColors} from '../theme';
import {CloseButton} from './CloseButton';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NO_HEADER: NativeStackNavigationOptions = {headerShown: false};
const MODAL: NativeStackNavigationOptions = {
  presentation: 'modal',
  headerLeft: () => <CloseButton />,
};
const FULL_SCREEN_MODAL: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  headerShown: false,
};

export type ScreenGroup = 'auth' | 'onboarding' | 'main';

interface RootStackProps {
  screenGroup: ScreenGroup;
}

export function RootStack({screenGroup}: RootStackProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();

  return (
    <Stack.Navigator
      screenOptions={({route}) => ({
        title: t(`common.routes.${route.name}`, {defaultValue: ''}),
        headerStyle: {backgroundColor: colors.header},
        headerTintColor: colors.onHeader,
        headerTitleStyle: {
          fontFamily: fonts.sansSemiBold,
          fontSize: 18,
          fontWeight: '600',
        },
        statusBarStyle: 'light',
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
      })}>
      {screenGroup === 'auth' && (
        <Stack.Group>
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={NO_HEADER}
          />
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        </Stack.Group>
      )}
      {screenGroup === 'onboarding' && (
        <Stack.Screen
          name="Onboarding"
          component={OnboardingScreen}
          options={NO_HEADER}
        />
      )}
      {screenGroup === 'main' && (
        <Stack.Group>
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            options={NO_HEADER}
          />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="BookDetail" component={BookDetailScreen} />
          <Stack.Screen name="Favorites" component={FavoritesScreen} />
          <Stack.Screen name="CandidateTips" component={CandidateTipsScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Group screenOptions={MODAL}>
            <Stack.Screen name="BookEditor" component={BookEditorScreen} />
            <Stack.Screen name="TipEditor" component={TipEditorScreen} />
          </Stack.Group>
          <Stack.Group screenOptions={FULL_SCREEN_MODAL}>
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="AiConsent" component={AiConsentScreen} />
          </Stack.Group>
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
