import {
  selectBookTipCount,
  selectLibraryStatus,
  selectPullProgress,
  selectTipCount,
} from '../../src/store/library/selectors';
import {addTip, setTipFavorite} from '../../src/store/library/thunks';
import {selectSnackbar} from '../../src/store/snackbar/selectors';
import {syncNow} from '../../src/store/sync/thunks';
import type {FakeDevice} from './support/FakeDevice';
import {
  createServer,
  createSyncedDevice,
  getRequests,
  getServerTipTexts,
  selectTipTexts,
  selectTodayTexts,
  waitUntilIdle,
} from './support/fixtures';

const STORAGE_ERROR = new Error('Storage is unavailable');

function findKeys(device: FakeDevice, pattern: RegExp): string[] {
  return [...device.services.storage.entries.keys()].filter(key =>
    pattern.test(key),
  );
}

describe('launch', () => {
  it('shows Today, the library and pending writes without a network', async () => {
    const {book, device} = await createSyncedDevice({tipCount: 6});
    await device.setOnline(false);
    await device.dispatch(addTip({bookId: book.id, text: 'Pending'}));

    await device.launchApp();

    expect(device.selectState(selectTodayTexts)).toEqual([
      'Tip 1',
      'Tip 2',
      'Tip 3',
      'Tip 4',
      'Tip 5',
    ]);
    expect(device.selectState(selectTipCount)).toBe(7);
  });

  it('shows Today before the cached library has been read', async () => {
    const {device} = await createSyncedDevice();
    const {storage} = device.services;
    const getMany = storage.getMany.bind(storage);
    storage.getMany = keys =>
      keys.some(key => key.includes('/library/'))
        ? new Promise(() => {})
        : getMany(keys);

    await device.launchApp();

    expect(device.selectState(selectLibraryStatus)).toBe('loading');
    expect(device.selectState(selectTodayTexts)).toEqual(['Tip 1']);
  });

  it('compacts a long log', async () => {
    const {account, tip, device} = await createSyncedDevice();
    for (let editCount = 1; editCount <= 100; editCount++) {
      account.patchTip(tip.id, {text: `Edit ${editCount}`});
      await device.dispatch(syncNow());
    }
    await device.setOnline(false);

    await device.launchApp();
    await device.launchApp();

    expect(findKeys(device, /segments/)).toHaveLength(2);
    expect(device.selectState(selectTipTexts)).toEqual(['Edit 100']);
  });
});

describe('pull', () => {
  async function suspendSecondPage() {
    const {api, launchDevice} = createServer({tipCount: 6000});
    const resumePulls = api.addHandler('GET', '/sync', ({query}, next) =>
      query.cursor === '0' ? next() : new Promise(() => {}),
    );
    return {api, resumePulls, device: await launchDevice()};
  }

  it('shows its progress and Today before the last page', async () => {
    const {device} = await suspendSecondPage();

    expect(device.selectState(selectPullProgress)?.fraction).toBeCloseTo(
      4999 / 6000,
    );
    expect(device.selectState(selectTodayTexts)).toHaveLength(5);
  });

  it('continues from the stored cursor after a restart', async () => {
    const {api, resumePulls, device} = await suspendSecondPage();
    resumePulls();
    api.requests.length = 0;

    await device.launchApp();

    expect(getRequests(api, 'GET', '/sync')[0].query.cursor).toBe('5000');
    expect(device.selectState(selectTipCount)).toBe(6000);
  });

  it('removes a moved tip from its previous book', async () => {
    const {account, book, tip, device} = await createSyncedDevice();
    account.patchTip(tip.id, {bookId: account.addBook({title: 'Essays'}).id});

    await device.dispatch(syncNow());

    expect(device.selectState(selectBookTipCount, book.id)).toBe(0);
    expect(device.selectState(selectTipCount)).toBe(1);
  });
});

describe('a failed storage write', () => {
  it('rejects the save and adds no tip', async () => {
    const {book, device} = await createSyncedDevice({tipCount: 0});
    jest
      .spyOn(device.services.storage, 'setMany')
      .mockRejectedValue(STORAGE_ERROR);

    const save = device.dispatch(addTip({bookId: book.id, text: 'Unsaved'}));

    await expect(save).rejects.toMatchObject({code: 'storage_failed'});
    expect(device.selectState(selectTipTexts)).toEqual([]);
  });

  it('is shown for an action without a form', async () => {
    const {tip, device} = await createSyncedDevice();
    jest
      .spyOn(device.services.storage, 'setMany')
      .mockRejectedValue(STORAGE_ERROR);

    await device.dispatch(setTipFavorite(tip.id, true));

    expect(device.selectState(selectSnackbar)?.message).toMatch(
      'Couldn’t save on this phone',
    );
  });

  it('does not advance the cursor past rows that were not stored', async () => {
    const {account, book, device} = await createSyncedDevice();
    account.addTip({bookId: book.id});
    const setMany = jest
      .spyOn(device.services.storage, 'setMany')
      .mockRejectedValue(STORAGE_ERROR);
    await device.dispatch(syncNow());
    setMany.mockRestore();
    account.addTip({bookId: book.id});
    await device.dispatch(syncNow());

    await device.setOnline(false);
    await device.launchApp();

    expect(device.selectState(selectTipTexts)).toEqual([
      'Tip 1',
      'Tip 2',
      'Tip 3',
    ]);
  });
});

describe('an unreadable value', () => {
  it.each([
    ['every cached value', /^(?!.*\/queue\/)/, '{"version":1,"da'],
    ['one segment', /segments\/1$/, 'null'],
    ['the index', /library\/index$/, '{"version":99,"data":[]}'],
  ])(
    'in %s is pulled again and costs no mutation',
    async (_name, keyPattern, text) => {
      const {book, device} = await createSyncedDevice();
      await device.setOnline(false);
      await device.dispatch(addTip({bookId: book.id, text: 'Pending'}));
      findKeys(device, keyPattern).forEach(key =>
        device.services.storage.entries.set(key, text),
      );

      await device.launchApp();
      expect(device.selectState(selectLibraryStatus)).toBe('error');
      await device.setOnline(true);

      expect(device.selectState(selectTipTexts)).toEqual(['Pending', 'Tip 1']);
    },
  );

  it('in the queue is read again and sent before later writes', async () => {
    const {account, book, device} = await createSyncedDevice({tipCount: 0});
    await device.setOnline(false);
    await device.dispatch(addTip({bookId: book.id, text: 'First'}));
    const getMany = jest
      .spyOn(device.services.storage, 'getMany')
      .mockRejectedValue(STORAGE_ERROR);
    jest.setSystemTime(Date.now() + 1000);
    await device.launchApp();
    await device.dispatch(addTip({bookId: book.id, text: 'Second'}));

    getMany.mockRestore();
    await device.setOnline(true);

    expect(getServerTipTexts(account)).toEqual(['First', 'Second']);
  });
});

describe('stored size', () => {
  async function measureTipWrite(tipCount: number): Promise<number> {
    const {book, device} = await createSyncedDevice({tipCount});
    const setMany = jest.spyOn(device.services.storage, 'setMany');
    await device.dispatch(addTip({bookId: book.id, text: 'New'}));
    await waitUntilIdle();
    return Buffer.byteLength(JSON.stringify(setMany.mock.calls));
  }

  it('of one saved tip does not depend on the size of the library', async () => {
    const smallLibraryBytes = await measureTipWrite(50);
    const largeLibraryBytes = await measureTipWrite(5000);

    expect(largeLibraryBytes / smallLibraryBytes).toBeCloseTo(1, 1);
  });

  it('of every value is under 1 MB with the longest highlights and notes', async () => {
    const {account, tips, launchDevice} = createServer({tipCount: 100});
    const longestText = '😀'.repeat(10_000);
    tips.forEach(({id}) =>
      account.patchTip(id, {highlightText: longestText, note: longestText}),
    );

    const device = await launchDevice();

    const sizes = [...device.services.storage.entries.values()].map(value =>
      Buffer.byteLength(value),
    );
    expect(device.selectState(selectTipCount)).toBe(100);
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });
});
