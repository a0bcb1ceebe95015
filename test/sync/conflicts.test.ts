import {selectBook} from '../../src/store/library/selectors';
import {
  addTip,
  addTips,
  discardBook,
  discardTip,
  editBook,
  editTip,
  setTipFavorite,
} from '../../src/store/library/thunks';
import {retryTipWrite} from '../../src/store/queue/retry';
import {selectRejectedMutations} from '../../src/store/queue/selectors';
import {selectSessionStatus} from '../../src/store/session/selectors';
import {signIn} from '../../src/store/session/thunks';
import {selectUnsavedCount} from '../../src/store/sync/selectors';
import {SNACKBAR_DURATION_MS} from '../../src/sync/startApp';
import {
  advanceTime,
  createServer,
  createSyncedDevice,
  getRequests,
  getServerTipTexts,
  selectTipTexts,
  waitUntilIdle,
} from './support/fixtures';

async function createTwoDevices() {
  const server = createServer();
  return {
    ...server,
    deviceA: await server.launchDevice(),
    deviceB: await server.launchDevice(),
  };
}

it('sends an offline tip once after the session expires and the user signs in again', async () => {
  const {api, account, credentials, book, device} = await createSyncedDevice({
    tipCount: 0,
  });
  await device.setOnline(false);
  await device.dispatch(addTip({bookId: book.id, text: 'Offline'}));
  api.accessTokens.clear();
  api.refreshTokens.clear();
  await device.setOnline(true);
  expect(device.selectState(selectSessionStatus)).toBe('signedOut');

  await device.dispatch(signIn(credentials));
  await waitUntilIdle();

  expect(getServerTipTexts(account)).toEqual(['Offline']);
});

it('keeps a deleted tip deleted and the text of a stale edit as a rejected mutation', async () => {
  const {account, tip, deviceA, deviceB} = await createTwoDevices();
  await deviceB.setOnline(false);
  await deviceA.dispatch(discardTip(tip.id));
  await advanceTime(SNACKBAR_DURATION_MS);

  await deviceB.dispatch(editTip(tip.id, {text: 'Stale edit'}));
  await deviceB.setOnline(true);

  expect(getServerTipTexts(account)).toEqual([]);
  expect(deviceB.selectState(selectTipTexts)).toEqual([]);
  expect(deviceB.selectState(selectRejectedMutations)).toMatchObject([
    {label: 'Stale edit', rejectionCode: 'tip_deleted'},
  ]);
});

it('keeps a newer edit when a write whose response was lost is retried', async () => {
  const {api, account, tip, deviceA, deviceB} = await createTwoDevices();
  const restoreResponses = api.addHandler(
    'PATCH',
    '/tips/{id}',
    (_request, next) => next().then(() => null),
  );
  await deviceA.dispatch(editTip(tip.id, {text: 'From A'}));
  await waitUntilIdle();
  restoreResponses();

  await deviceB.dispatch(editTip(tip.id, {text: 'From B'}));
  await advanceTime(60_000);

  expect(getRequests(api, 'PATCH', '/tips').at(-1)?.body).toEqual({
    text: 'From A',
  });
  expect(getServerTipTexts(account)).toEqual(['From B']);
  expect(deviceA.selectState(selectTipTexts)).toEqual(['From B']);
});

describe('tips added offline to a book that another device deleted', () => {
  const texts = ['One', 'Two', 'Three'];

  async function rejectTips() {
    const context = await createTwoDevices();
    const {book, deviceA, deviceB} = context;
    await deviceB.setOnline(false);
    await deviceA.dispatch(discardBook(book.id));
    await waitUntilIdle();
    await deviceB.dispatch(addTips({bookId: book.id, texts, source: 'user'}));
    await deviceB.setOnline(true);
    return context;
  }

  it('leave no orphan rows', async () => {
    const {account, deviceB} = await rejectTips();

    expect(getServerTipTexts(account)).toEqual([]);
    expect(deviceB.selectState(selectTipTexts)).toEqual([]);
  });

  it('can be saved to another book after a restart', async () => {
    const {account, deviceB} = await rejectTips();
    const otherBook = account.addBook({title: 'Meditations'});
    await deviceB.launchApp();

    for (const mutation of deviceB.selectState(selectRejectedMutations)) {
      await deviceB.dispatch(
        retryTipWrite(mutation, {bookId: otherBook.id, text: mutation.label}),
      );
    }
    await waitUntilIdle();

    expect(getServerTipTexts(account)).toEqual(texts);
    expect(deviceB.selectState(selectUnsavedCount)).toBe(0);
  });
});

it('creates one row when the app is killed between the commit and the dequeue', async () => {
  const {api, account, book, device} = await createSyncedDevice({tipCount: 0});
  const removeHandler = api.addHandler(
    'PUT',
    '/tips/{id}',
    (_request, next) => {
      device.killApp();
      removeHandler();
      return next();
    },
  );
  await device.dispatch(addTip({bookId: book.id, text: 'Once'}));
  await waitUntilIdle();

  await device.launchApp();

  expect(getRequests(api, 'PUT', '/tips')).toHaveLength(2);
  expect(getServerTipTexts(account)).toEqual(['Once']);
  expect(device.selectState(selectTipTexts)).toEqual(['Once']);
});

it('keeps both changes when two devices edit different fields of a book', async () => {
  const {book, deviceA, deviceB} = await createTwoDevices();
  await deviceB.setOnline(false);

  await deviceA.dispatch(
    editBook(book.id, {title: 'New title', status: book.status}),
  );
  await deviceB.dispatch(
    editBook(book.id, {title: book.title, status: 'read'}),
  );
  await deviceB.setOnline(true);

  const expected = {title: 'New title', status: 'read'};
  expect(deviceA.selectState(selectBook, book.id)).toMatchObject(expected);
  expect(deviceB.selectState(selectBook, book.id)).toMatchObject(expected);
});

it('drops a favourite on a deleted tip, which holds no text to keep', async () => {
  const {account, tip, device} = await createSyncedDevice();
  account.removeTip(tip.id);

  await device.dispatch(setTipFavorite(tip.id, true));
  await waitUntilIdle();

  expect(device.selectState(selectUnsavedCount)).toBe(0);
});
