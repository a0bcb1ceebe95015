import {AppState} from 'react-native';
import type {AppStateStatus} from 'react-native';
import {selectTips} from '../../../src/store/library/selectors';
import {selectTodayTips} from '../../../src/store/today/selectors';
import type {RootState} from '../../../src/store/types';
import type {AccountOptions} from '../../support/api/FakeAccount';
import {FakeApi} from '../../support/api/FakeApi';
import type {FakeAccount} from '../../support/api/FakeApi';
import {FakeDevice, waitUntilIdle} from './FakeDevice';

export {waitUntilIdle};

export const NOW = '2027-01-09T12:00:00.000Z';
export const DAY_MS = 24 * 60 * 60 * 1000;

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  jest.useFakeTimers({now: new Date(NOW)});
  appStateListeners.clear();
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  };
});

afterEach(() => {
  jest.useRealTimers();
});

export async function setAppState(status: AppStateStatus) {
  appStateListeners.forEach(listener => listener(status));
  await waitUntilIdle();
}

export async function advanceTime(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitUntilIdle();
}

export async function launchOnNextDay(device: FakeDevice) {
  jest.setSystemTime(Date.now() + DAY_MS);
  await device.launchApp();
}

/** Creates a server with one account, whose book holds the tips "Tip 1" to "Tip `tipCount`". */
export function createServer({
  tipCount = 1,
  ...options
}: AccountOptions & {tipCount?: number} = {}) {
  const api = new FakeApi();
  const account = api.createAccount(options);
  const book = account.addBook();
  const tips = Array.from({length: tipCount}, () =>
    account.addTip({bookId: book.id}),
  );

  /** Returns a signed-in device whose app has not been launched. */
  function createDevice(): FakeDevice {
    const device = new FakeDevice(api);
    device.services.tokenStore.tokens.setValue(api.issueTokens(account));
    return device;
  }

  async function launchDevice(): Promise<FakeDevice> {
    const device = createDevice();
    await device.launchApp();
    return device;
  }

  const credentials = {
    email: account.profile.email,
    password: account.password,
  };
  return {
    api,
    account,
    credentials,
    book,
    tips,
    tip: tips[0],
    createDevice,
    launchDevice,
  };
}

/** Like `createServer`, with a device that has synced. */
export async function createSyncedDevice(
  options?: Parameters<typeof createServer>[0],
) {
  const server = createServer(options);
  return {...server, device: await server.launchDevice()};
}

export const getServerTipTexts = (account: FakeAccount) =>
  [...account.tips.values()].map(({text}) => text);

export const selectTipTexts = (state: RootState) =>
  selectTips(state)
    .map(({text}) => text)
    .sort();

export const selectTodayTexts = (state: RootState) =>
  selectTodayTips(state).map(({tip}) => tip.text);

export const getRequests = (api: FakeApi, method: string, pathPrefix: string) =>
  api.requests.filter(
    request => request.method === method && request.path.startsWith(pathPrefix),
  );
