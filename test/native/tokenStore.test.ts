import * as Keychain from 'react-native-keychain';
import {createTokenStore} from '../../src/native/tokenStore';
import {FakeStorage} from '../support/FakeStorage';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    STORAGE_TYPE: {},
    getGenericPassword: async ({service}) => entries.get(service) ?? false,
    getAllGenericPasswordServices: async () => [...entries.keys()],
    setGenericPassword: jest.fn(async (username, password, {service}) =>
      entries.set(service, {username, password}),
    ),
    resetGenericPassword: async ({service}) => entries.delete(service),
  };
});

const TOKENS = {accessToken: 'access-secret', refreshToken: 'refresh-secret'};
let storage;

beforeEach(async () => {
  storage = new FakeStorage();
  await createTokenStore(storage).saveTokens(TOKENS);
});

it('loads the tokens after a restart', async () => {
  expect(await createTokenStore(storage).loadTokens()).toEqual(TOKENS);
});

it('loads nothing after the tokens are cleared', async () => {
  await createTokenStore(storage).clearTokens();

  expect(await createTokenStore(storage).loadTokens()).toBeNull();
});

it('discards the tokens of an earlier installation', async () => {
  const tokens = await createTokenStore(new FakeStorage()).loadTokens();

  expect(tokens).toBeNull();
  expect(await Keychain.getAllGenericPasswordServices()).toEqual([]);
});

it('keeps the tokens out of unencrypted storage', () => {
  expect(JSON.stringify([...storage.entries])).not.toContain('secret');
});

it('restricts the tokens to this device', () => {
  const [, , options] = Keychain.setGenericPassword.mock.lastCall;

  expect(options.accessible).toMatch(/ThisDeviceOnly$/);
});
