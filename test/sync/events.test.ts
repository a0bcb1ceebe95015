import {addTip} from '../../src/store/library/thunks';
import {selectProfile} from '../../src/store/profile/selectors';
import {signOut} from '../../src/store/session/thunks';
import {
  advanceTime,
  createSyncedDevice,
  getRequests,
  selectTipTexts,
  setAppState,
  waitUntilIdle,
} from './support/fixtures';

it('pulls a change that another device made', async () => {
  const {book, device, launchDevice} = await createSyncedDevice({tipCount: 0});
  const otherDevice = await launchDevice();

  await otherDevice.dispatch(addTip({bookId: book.id, text: 'Remote'}));
  await waitUntilIdle();

  expect(device.selectState(selectTipTexts)).toEqual(['Remote']);
});

it('fetches only the library and Today, once, for its own write', async () => {
  const {api, book, device} = await createSyncedDevice();
  api.requests.length = 0;

  await device.dispatch(addTip({bookId: book.id, text: 'Local'}));
  await waitUntilIdle();

  expect(getRequests(api, 'GET', '/').map(({path}) => path)).toEqual([
    '/sync',
    '/today',
  ]);
});

it('fetches a profile change that is announced during its own write', async () => {
  const {api, account, book, device} = await createSyncedDevice();
  api.addHandler('PUT', '/tips/{id}', (_request, next) => {
    account.profile = {...account.profile, name: 'Renamed'};
    account.notifyChange();
    return next();
  });

  await device.dispatch(addTip({bookId: book.id, text: 'Local'}));
  await waitUntilIdle();

  expect(device.selectState(selectProfile)?.name).toBe('Renamed');
});

it('is connected only in the foreground', async () => {
  const {account} = await createSyncedDevice();

  await setAppState('background');
  expect(account.getOpenSockets()).toHaveLength(0);

  await setAppState('active');
  expect(account.getOpenSockets()).toHaveLength(1);
});

it('disconnects on sign-out', async () => {
  const {account, device} = await createSyncedDevice();

  await device.dispatch(signOut());

  expect(account.getOpenSockets()).toHaveLength(0);
});

it('reconnects and pulls the changes that it missed', async () => {
  const {account, book, device} = await createSyncedDevice({tipCount: 0});
  account.getOpenSockets()[0].close(1006);
  account.addTip({bookId: book.id, text: 'Missed'});

  await advanceTime(1000);

  expect(device.selectState(selectTipTexts)).toEqual(['Missed']);
});

it('reconnects with a new token after close code 4401', async () => {
  const {api, account} = await createSyncedDevice();
  api.accessTokens.clear();

  account.getOpenSockets()[0].close(4401);
  await advanceTime(1000);

  expect(account.getOpenSockets()).toHaveLength(1);
});
