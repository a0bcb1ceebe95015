import {selectBooks} from '../../src/store/library/selectors';
import {
  addBook,
  addTip,
  discardBook,
  discardTip,
  editTip,
} from '../../src/store/library/thunks';
import {selectSnackbar} from '../../src/store/snackbar/selectors';
import {runSnackbarAction} from '../../src/store/snackbar/thunks';
import {
  selectPendingCount,
  selectRejectedCount,
} from '../../src/store/sync/selectors';
import {computeBackoffDelay} from '../../src/sync/backoff';
import {SNACKBAR_DURATION_MS} from '../../src/sync/startApp';
import {createErrorResponse} from '../support/api/FakeApi';
import {
  advanceTime,
  createSyncedDevice,
  getRequests,
  getServerTipTexts,
  selectTipTexts,
  selectTodayTexts,
  setAppState,
  waitUntilIdle,
} from './support/fixtures';

describe('replay', () => {
  it('sends offline writes in order after a restart and a reconnection', async () => {
    const {account, device} = await createSyncedDevice({tipCount: 0});
    await device.setOnline(false);
    const bookId = await device.dispatch(
      addBook({title: 'Essays', status: 'read'}),
    );
    const tipId = await device.dispatch(addTip({bookId, text: 'First'}));
    await device.dispatch(editTip(tipId, {text: 'Second'}));
    await device.launchApp();

    await device.setOnline(true);

    expect(getServerTipTexts(account)).toEqual(['Second']);
  });

  it('keeps the order when the clock is set back between two launches', async () => {
    const {account, tip, device} = await createSyncedDevice();
    await device.setOnline(false);
    await device.dispatch(editTip(tip.id, {text: 'First'}));
    jest.setSystemTime(Date.now() - 3_600_000);
    await device.launchApp();

    await device.dispatch(editTip(tip.id, {text: 'Second'}));
    await device.setOnline(true);

    expect(getServerTipTexts(account)).toEqual(['Second']);
  });

  it.each([408, 429, 500, 503])('retries after status %i', async status => {
    const {api, account, tip, device} = await createSyncedDevice();
    const restoreServer = api.addHandler('PATCH', '/tips/{id}', () =>
      createErrorResponse(status, 'service_unavailable'),
    );
    await device.dispatch(editTip(tip.id, {text: 'Edited'}));
    await waitUntilIdle();

    restoreServer();
    await advanceTime(1000);

    expect(getServerTipTexts(account)).toEqual(['Edited']);
  });

  it('retries a deletion after a 404 from a proxy', async () => {
    const {api, account, book, device} = await createSyncedDevice();
    const restoreServer = api.addHandler('DELETE', '/books/{id}', () => ({
      status: 404,
      body: 'No such host',
    }));
    await device.dispatch(discardBook(book.id));
    await waitUntilIdle();

    restoreServer();
    await advanceTime(1000);

    expect(account.books.size).toBe(0);
  });

  it('retries without waiting for the backoff when the app becomes active', async () => {
    const {api, account, tip, device} = await createSyncedDevice();
    api.isReachable = false;
    await device.dispatch(editTip(tip.id, {text: 'Edited'}));
    await waitUntilIdle();

    api.isReachable = true;
    await setAppState('active');

    expect(getServerTipTexts(account)).toEqual(['Edited']);
  });

  it('announces a refused mutation and sends the next one', async () => {
    const {api, account, book, tip, device} = await createSyncedDevice();
    api.addHandler('PATCH', '/tips/{id}', () =>
      createErrorResponse(422, 'validation_failed'),
    );

    await device.dispatch(editTip(tip.id, {text: 'Refused'}));
    await device.dispatch(addTip({bookId: book.id, text: 'Accepted'}));
    await waitUntilIdle();

    expect(getServerTipTexts(account)).toEqual(['Tip 1', 'Accepted']);
    expect(device.selectState(selectRejectedCount)).toBe(1);
    expect(device.selectState(selectSnackbar)?.message).toMatch('wasn’t saved');
  });

  it('pulls changes under a pending edit that the server keeps failing', async () => {
    const {api, account, tip, device} = await createSyncedDevice();
    api.addHandler('PATCH', '/tips/{id}', () => ({status: 500}));
    account.patchTip(tip.id, {text: 'From the server'});
    account.addBook({title: 'Essays'});

    await device.dispatch(editTip(tip.id, {text: 'Pending'}));
    await waitUntilIdle();

    expect(device.selectState(selectBooks)).toHaveLength(2);
    expect(device.selectState(selectTipTexts)).toEqual(['Pending']);
  });

  it('keeps showing an acknowledged tip until a pull returns it', async () => {
    const {api, book, device} = await createSyncedDevice({tipCount: 0});
    api.addHandler('GET', '/sync', () => ({status: 500}));

    await device.dispatch(addTip({bookId: book.id, text: 'Sent'}));
    await waitUntilIdle();

    expect(device.selectState(selectPendingCount)).toBe(0);
    expect(device.selectState(selectTipTexts)).toEqual(['Sent']);
  });

  it('refreshes Today once the queue drains', async () => {
    const {book, device} = await createSyncedDevice();

    await device.dispatch(addTip({bookId: book.id, text: 'New'}));
    await waitUntilIdle();

    expect(device.selectState(selectTodayTexts)).toEqual(['Tip 1', 'New']);
  });
});

describe('tip deletion', () => {
  it('is sent only when its Undo period ends', async () => {
    const {api, tip, device} = await createSyncedDevice();
    await device.dispatch(discardTip(tip.id));

    await advanceTime(SNACKBAR_DURATION_MS - 1);
    await setAppState('active');
    expect(getRequests(api, 'DELETE', '/tips')).toHaveLength(0);

    await advanceTime(1);
    expect(getRequests(api, 'DELETE', '/tips')).toHaveLength(1);
  });

  it('is sent when the app goes to the background', async () => {
    const {account, tip, device} = await createSyncedDevice();
    await device.dispatch(discardTip(tip.id));

    await setAppState('background');

    expect(getServerTipTexts(account)).toEqual([]);
  });

  it('is never sent after Undo, even after a restart', async () => {
    const {account, tip, device} = await createSyncedDevice();
    await device.dispatch(discardTip(tip.id));

    await device.dispatch(runSnackbarAction());
    await device.launchApp();

    expect(getServerTipTexts(account)).toEqual(['Tip 1']);
    expect(device.selectState(selectTipTexts)).toEqual(['Tip 1']);
  });
});

describe('computeBackoffDelay', () => {
  it.each([
    {failureCount: 1, random: 0, expected: 500},
    {failureCount: 1, random: 1, expected: 1000},
    {failureCount: 4, random: 1, expected: 8000},
    {failureCount: 5000, random: 0, expected: 30_000},
    {failureCount: 5000, random: 1, expected: 60_000},
  ])(
    'is $expected ms after $failureCount failures with jitter $random',
    ({failureCount, random, expected}) => {
      expect(computeBackoffDelay(failureCount, random)).toBe(expected);
    },
  );
});
