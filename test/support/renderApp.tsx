import {
  createNavigationContainerRef,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {Provider as StoreProvider} from 'react-redux';
import App from '../../App';
import type {
  RootStackParamList,
  TabParamList,
} from '../../src/navigation/types';
import type {AppStore} from '../../src/store/createAppStore';
import {
  selectIsSyncing,
  selectLastSyncedAt,
  selectSyncErrorCode,
} from '../../src/store/sync/selectors';
import type {AccountOptions} from './api/FakeAccount';
import {FakeApi, type FakeAccount} from './api/FakeApi';
import {createFakeServices, type FakeServices} from './createFakeServices';
import {TIME_ZONE} from './timeZone';

// Lets `renderApp` supply the ref of the app's navigation container.
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigationContainerRef: jest.fn(),
}));

const TAB_NAMES = ['Today', 'Library', 'Settings'];

interface SeedContext {
  api: FakeApi;
  account: FakeAccount;
  services: FakeServices;
}

export interface RenderAppOptions<Seeded> extends AccountOptions {
  isSignedIn?: boolean;
  /** If false, the app goes offline after it has launched. */
  isOnline?: boolean;
  waitForSync?: boolean;
  /** Arranges the server and the device before the launch. */
  seed?: (context: SeedContext) => Seeded | Promise<Seeded>;
  initialRoute?: keyof RootStackParamList | keyof TabParamList;
  params?: Record<string, unknown> | ((seeded: Seeded) => object);
}

const openApis: FakeApi[] = [];

afterEach(() => openApis.splice(0).forEach(api => api.close()));

function hasFinishedSync(store: AppStore): boolean {
  const state = store.getState();
  const outcome = selectLastSyncedAt(state) ?? selectSyncErrorCode(state);
  return outcome !== null && !selectIsSyncing(state);
}

/** Launches the whole app on fake services and a fake server. */
export async function renderApp<Seeded = undefined>({
  isSignedIn = true,
  isOnline = true,
  waitForSync = isSignedIn,
  seed,
  initialRoute,
  params,
  ...accountOptions
}: RenderAppOptions<Seeded> = {}) {
  const api = new FakeApi();
  openApis.push(api);
  const account = api.createAccount(accountOptions);
  account.profile.timezone = TIME_ZONE;
  const services = createFakeServices(api.url);
  services.device.getTimeZone.mockReturnValue(TIME_ZONE);
  if (isSignedIn) {
    await services.tokenStore.saveTokens(api.issueTokens(account));
    await services.reminders.requestPermission();
  }
  const seeded = (await seed?.({api, account, services})) as Seeded;

  const navigation = createNavigationContainerRef<ParamListBase>();
  jest.mocked(useNavigationContainerRef).mockReturnValue(navigation);
  render(<App services={services} />);
  const store: AppStore = screen.UNSAFE_getByType(StoreProvider).props.store;
  await waitFor(() => {
    expect(services.crashReporter.reportError).not.toHaveBeenCalled();
    expect(navigation.isReady()).toBe(true);
  });
  if (waitForSync) {
    await waitFor(() => expect(hasFinishedSync(store)).toBe(true));
  }

  async function setOnline(value: boolean) {
    api.isReachable = value;
    await act(async () => services.networkMonitor.isOnline.setValue(value));
  }

  if (!isOnline) {
    await setOnline(false);
  }
  if (initialRoute) {
    await act(async () =>
      TAB_NAMES.includes(initialRoute)
        ? navigation.navigate('Tabs', {screen: initialRoute})
        : navigation.navigate(
            initialRoute,
            typeof params === 'function' ? params(seeded) : params,
          ),
    );
  }

  return {
    user: userEvent.setup(),
    api,
    account,
    services,
    store,
    navigation,
    seeded,
    setOnline,
  };
}
