import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabParamList = {
  Today: undefined;
  Library: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  PasswordReset: {email: string};
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  History: undefined;
  BookDetail: {bookId: string};
  BookEditor: {bookId?: string} | undefined;
  TipEditor: {tipId?: string; bookId?: string; text?: string} | undefined;
  Favorites: undefined;
  Paywall: undefined;
  AiConsent: undefined;
  CandidateTips: {bookId: string};
  Profile: undefined;
  DeleteAccount: undefined;
  SyncStatus: undefined;
  Import: undefined;
  Export: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
