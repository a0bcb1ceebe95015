import {discardTip, editTip} from '../../src/store/library/thunks';
import {syncNow} from '../../src/store/sync/thunks';
import {RESTORE_VERSION_OFFSET} from '../../src/sync/backupRecovery';
import {SNACKBAR_DURATION_MS} from '../../src/sync/startApp';
import {
  advanceTime,
  createSyncedDevice,
  getServerTipTexts,
  selectTipTexts,
} from './support/fixtures';

/** The backup holds "Tip 1". It lacks that tip's edit, and a book with the tip "Added". */
async function restoreBackupWhileOffline(
  versionOffset = RESTORE_VERSION_OFFSET,
) {
  const {account, tip, device} = await createSyncedDevice();
  const backupVersion = account.syncVersion;
  await advanceTime(1000);
  await device.dispatch(editTip(tip.id, {text: 'Edited'}));
  const addedTip = account.addTip({
    bookId: account.addBook().id,
    text: 'Added',
    note: 'A note',
    isFavorite: true,
  });
  await device.dispatch(syncNow());
  await device.setOnline(false);

  account.books.delete(addedTip.bookId);
  account.tips.delete(addedTip.id);
  account.tips.set(tip.id, tip);
  account.syncVersion = backupVersion + versionOffset;
  await advanceTime(1000);
  return {account, tip, addedTip, device};
}

it.each([RESTORE_VERSION_OFFSET, 0])(
  'sends the lost writes again after a version offset of %i',
  async versionOffset => {
    const {account, device} = await restoreBackupWhileOffline(versionOffset);

    await device.setOnline(true);

    expect([...account.tips.values()]).toMatchObject([
      {text: 'Edited'},
      {text: 'Added', note: 'A note', isFavorite: true},
    ]);
  },
);

it('keeps an edit that another device made after the restore', async () => {
  const {account, tip, device} = await restoreBackupWhileOffline();
  account.patchTip(tip.id, {text: 'Newer edit'});

  await device.setOnline(true);

  expect(device.selectState(selectTipTexts)).toEqual(['Added', 'Newer edit']);
});

it('does not send a lost tip whose deletion is queued', async () => {
  const {account, addedTip, device} = await restoreBackupWhileOffline();
  await device.dispatch(discardTip(addedTip.id));
  await advanceTime(SNACKBAR_DURATION_MS);

  await device.setOnline(true);

  expect(getServerTipTexts(account)).toEqual(['Edited']);
});
