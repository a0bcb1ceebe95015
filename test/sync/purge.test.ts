import {discardBook} from '../../src/store/library/thunks';
import {syncNow} from '../../src/store/sync/thunks';
import type {FakeDevice} from './support/FakeDevice';
import {
  createSyncedDevice,
  selectTipTexts,
  waitUntilIdle,
} from './support/fixtures';

const getStoredText = (device: FakeDevice) =>
  [...device.services.storage.entries.values()].join();

it('removes every stored version of a deleted tip', async () => {
  const {account, tip, device} = await createSyncedDevice();
  account.patchTip(tip.id, {text: 'Edited'});
  await device.dispatch(syncNow());
  account.removeTip(tip.id);

  await device.dispatch(syncNow());

  expect(getStoredText(device)).not.toMatch(/Tip 1|Edited/);
});

it('removes a deleted book and its tips from the storage', async () => {
  const {book, device} = await createSyncedDevice();

  await device.dispatch(discardBook(book.id));
  await waitUntilIdle();

  expect(getStoredText(device)).not.toMatch(/Tip 1|Walden/);
});

it('keeps the other tips of a purged segment', async () => {
  const {account, tip, device} = await createSyncedDevice({tipCount: 2});
  account.removeTip(tip.id);
  await device.dispatch(syncNow());

  await device.setOnline(false);
  await device.launchApp();

  expect(device.selectState(selectTipTexts)).toEqual(['Tip 2']);
});

it('repeats a failed purge at the next launch', async () => {
  const {account, tip, device} = await createSyncedDevice();
  const {storage} = device.services;
  const getMany = storage.getMany.bind(storage);
  storage.getMany = keys =>
    keys.some(key => key.includes('/segments/'))
      ? Promise.reject(new Error('Storage is unavailable'))
      : getMany(keys);
  account.removeTip(tip.id);
  await device.dispatch(syncNow());
  storage.getMany = getMany;
  expect(getStoredText(device)).toMatch('Tip 1');

  await device.launchApp();

  expect(getStoredText(device)).not.toMatch('Tip 1');
});
