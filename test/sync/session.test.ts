import {addTip} from '../../src/store/library/thunks';
import {selectAppearance} from '../../src/store/preferences/selectors';
import {setAppearance} from '../../src/store/preferences/slice';
import {
  selectExpiredEmail,
  selectSessionStatus,
} from '../../src/store/session/selectors';
import {signIn, signOut} from '../../src/store/session/thunks';
import {selectPendingCount} from '../../src/store/sync/selectors';
import {syncNow} from '../../src/store/sync/thunks';
import {createErrorResponse} from '../support/api/FakeApi';
import {
  createSyncedDevice,
  getRequests,
  selectTipTexts,
  waitUntilIdle,
} from './support/fixtures';

const OTHER_CREDENTIALS = {
  email: 'other@example.com',
  password: 'other-password',
};

describe('token refresh', () => {
  it('is shared by concurrent requests', async () => {
    const {api, device} = await createSyncedDevice();
    api.accessTokens.clear();

    const isSynced = await device.dispatch(syncNow());

    expect(isSynced).toBe(true);
    expect(getRequests(api, 'POST', '/auth/refresh')).toHaveLength(1);
  });

  it('does not use tokens that it could not store', async () => {
    const {api, device} = await createSyncedDevice();
    jest
      .spyOn(device.services.tokenStore, 'saveTokens')
      .mockRejectedValue(new Error('Keychain is locked'));
    api.accessTokens.clear();

    await device.dispatch(syncNow());
    await device.dispatch(syncNow());

    const sentTokens = new Set(
      api.requests.map(({headers}) => headers.authorization),
    );
    expect(sentTokens.size).toBe(1);
  });

  it.each([
    ['a network error', null],
    ['status 500', {status: 500}],
    ['status 422', createErrorResponse(422, 'validation_failed')],
  ])('keeps the session and the queue after %s', async (_name, response) => {
    const {api, book, device} = await createSyncedDevice();
    api.addHandler('POST', '/auth/refresh', () => response);
    api.accessTokens.clear();

    await device.dispatch(addTip({bookId: book.id, text: 'Pending'}));
    await waitUntilIdle();

    expect(device.selectState(selectSessionStatus)).toBe('signedIn');
    expect(device.selectState(selectPendingCount)).toBe(1);
  });
});

describe('an expired session', () => {
  async function expireWithPendingTip() {
    const context = await createSyncedDevice();
    context.api.accessTokens.clear();
    context.api.refreshTokens.clear();
    await context.device.dispatch(
      addTip({bookId: context.book.id, text: 'Private'}),
    );
    await waitUntilIdle();
    return context;
  }

  it('keeps the e-mail address for the sign-in form', async () => {
    const {credentials, device} = await expireWithPendingTip();

    expect(device.selectState(selectExpiredEmail)).toBe(credentials.email);
  });

  it('shows and sends nothing of its queue for another account', async () => {
    const {api, device} = await expireWithPendingTip();
    api.createAccount(OTHER_CREDENTIALS);
    api.requests.length = 0;

    await device.dispatch(signIn(OTHER_CREDENTIALS));
    await waitUntilIdle();

    expect(device.selectState(selectTipTexts)).toEqual([]);
    expect(getRequests(api, 'PUT', '/tips')).toEqual([]);
  });
});

describe('signing out', () => {
  it('removes the tokens and every stored value of the account, offline too', async () => {
    const {book, device} = await createSyncedDevice();
    await device.setOnline(false);
    await device.dispatch(addTip({bookId: book.id, text: 'Pending'}));

    await device.dispatch(signOut());

    expect([...device.services.storage.entries.keys()]).toEqual(['deviceId']);
    expect(await device.services.tokenStore.loadTokens()).toBeNull();
  });

  it('removes the tokens that a concurrent refresh stores', async () => {
    const {api, device} = await createSyncedDevice();
    const {tokenStore} = device.services;
    jest.spyOn(tokenStore, 'saveTokens').mockImplementation(async tokens => {
      await device.dispatch(signOut());
      tokenStore.tokens.setValue(tokens);
    });
    api.accessTokens.clear();

    await device.dispatch(syncNow());

    expect(await tokenStore.loadTokens()).toBeNull();
  });

  it('unregisters the device on the server and natively', async () => {
    const {account, device} = await createSyncedDevice();

    await device.dispatch(signOut());
    await waitUntilIdle();

    expect(account.devices.size).toBe(0);
    expect(device.services.pushGateway.isRegistered).toBe(false);
  });

  it('keeps the preferences of the device', async () => {
    const {device} = await createSyncedDevice();
    device.dispatch(setAppearance('dark'));

    await device.dispatch(signOut());
    await device.launchApp();

    expect(device.selectState(selectAppearance)).toBe('dark');
  });

  it('discards a response that arrives after another account signed in', async () => {
    const {api, account, book, device} = await createSyncedDevice();
    api.createAccount(OTHER_CREDENTIALS);
    account.patchBook(book.id, {title: 'Private'});
    account.addTip({bookId: book.id, text: 'Private'});
    let resumePull = () => {};
    const removeHandler = api.addHandler('GET', '/sync', (_request, next) =>
      new Promise<void>(resolve => {
        resumePull = resolve;
      }).then(next),
    );
    device.dispatch(syncNow());
    await waitUntilIdle();
    removeHandler();

    await device.dispatch(signOut());
    await device.dispatch(signIn(OTHER_CREDENTIALS));
    resumePull();
    await waitUntilIdle();

    expect(device.selectState(selectTipTexts)).toEqual([]);
    expect([...device.services.storage.entries.values()].join()).not.toContain(
      'Private',
    );
  });
});
