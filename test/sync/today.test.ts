import {
  selectCurrentStreak,
  selectInsightsByDate,
  selectSeenShare,
} from '../../src/store/history/selectors';
import {
  computeBestStreak,
  computeCurrentStreak,
} from '../../src/store/history/streaks';
import {loadHistoryMonth} from '../../src/store/history/thunks';
import {addTip, discardTip, setTipHidden} from '../../src/store/library/thunks';
import {
  selectIsTodayCompleted,
  selectTodayStatus,
} from '../../src/store/today/selectors';
import {completeToday} from '../../src/store/today/thunks';
import type {FakeDevice} from './support/FakeDevice';
import {
  advanceTime,
  createServer,
  createSyncedDevice,
  DAY_MS,
  selectTodayTexts,
  setAppState,
  waitUntilIdle,
} from './support/fixtures';

const getTipTexts = (...numbers: number[]) =>
  numbers.map(number => `Tip ${number}`);

async function launchOnNextDay(device: FakeDevice) {
  jest.setSystemTime(Date.now() + DAY_MS);
  await device.launchApp();
}

describe('a new date without a network', () => {
  async function createOfflineDevice(tipCount = 12) {
    const context = await createSyncedDevice({tipCount});
    await context.device.setOnline(false);
    return context;
  }

  it('takes the next five upcoming tips each day', async () => {
    const {device} = await createOfflineDevice();

    await launchOnNextDay(device);
    expect(device.selectState(selectTodayTexts)).toEqual(
      getTipTexts(6, 7, 8, 9, 10),
    );

    await launchOnNextDay(device);
    expect(device.selectState(selectTodayTexts)).toEqual(
      getTipTexts(11, 12, 1, 2, 3),
    );
  });

  it('repeats the order after the upcoming tips run out', async () => {
    const {device} = await createOfflineDevice(50);

    for (let dayCount = 0; dayCount < 9; dayCount++) {
      await launchOnNextDay(device);
    }

    expect(device.selectState(selectTodayTexts)).toEqual(
      getTipTexts(6, 7, 8, 9, 10),
    );
  });

  it('skips tips that were hidden or deleted since', async () => {
    const {tips, device} = await createOfflineDevice();
    await device.dispatch(setTipHidden(tips[5].id, true));
    await device.dispatch(discardTip(tips[6].id));

    await launchOnNextDay(device);

    expect(device.selectState(selectTodayTexts)).toEqual(
      getTipTexts(8, 9, 10, 11, 12),
    );
  });

  it('sends its selection and completion on reconnection', async () => {
    const {account, tips, device} = await createOfflineDevice();
    await launchOnNextDay(device);
    await device.dispatch(completeToday());

    await device.setOnline(true);

    expect(account.selections.get('2027-01-10')).toMatchObject({
      tipIds: tips.slice(5, 10).map(({id}) => id),
      completedAt: '2027-01-10T12:00:00.000Z',
    });
  });

  it('adopts the selection that another device fetched, and stays completed', async () => {
    const {device, launchDevice} = await createOfflineDevice();
    await launchOnNextDay(device);
    await device.dispatch(completeToday());
    await launchDevice();

    await device.setOnline(true);

    expect(device.selectState(selectTodayTexts)).toEqual(
      getTipTexts(1, 2, 3, 4, 5),
    );
    expect(device.selectState(selectIsTodayCompleted)).toBe(true);
  });

  it('is ready and empty for an empty library', async () => {
    const {device} = await createOfflineDevice(0);

    await launchOnNextDay(device);

    expect(device.selectState(selectTodayStatus)).toBe('ready');
  });
});

describe('Today', () => {
  it('rolls over at local midnight while the app is open', async () => {
    jest.setSystemTime(new Date('2027-01-09T23:59:58+05:45'));
    const device = createServer({tipCount: 10}).createDevice();
    device.services.device.getTimeZone.mockReturnValue('Asia/Kathmandu');
    await device.launchApp();
    await device.setOnline(false);

    await advanceTime(1000);
    expect(device.selectState(selectTodayTexts)).toEqual(
      getTipTexts(1, 2, 3, 4, 5),
    );

    await advanceTime(1000);
    expect(device.selectState(selectTodayTexts)).toEqual(
      getTipTexts(6, 7, 8, 9, 10),
    );
  });

  it('takes the upcoming tips when the server does not answer in time', async () => {
    const {device} = await createSyncedDevice({tipCount: 10});
    device.sendRequest = () => new Promise(() => {});

    await launchOnNextDay(device);
    await advanceTime(4000);

    expect(device.selectState(selectTodayTexts)).toEqual(
      getTipTexts(6, 7, 8, 9, 10),
    );
  });

  it('appends a tip that was added offline to a short selection', async () => {
    const {book, device} = await createSyncedDevice();
    await device.setOnline(false);

    await device.dispatch(addTip({bookId: book.id, text: 'Offline'}));

    expect(device.selectState(selectTodayTexts)).toEqual(['Tip 1', 'Offline']);
  });

  it('is completed on every device', async () => {
    const {device, launchDevice} = await createSyncedDevice();
    const otherDevice = await launchDevice();

    await device.dispatch(completeToday());
    await waitUntilIdle();

    expect(otherDevice.selectState(selectIsTodayCompleted)).toBe(true);
  });
});

describe('history', () => {
  it('keeps a streak from Tokyo in Berlin', async () => {
    const {account, createDevice} = createServer();
    const device = createDevice();
    device.services.device.getTimeZone.mockReturnValue('Asia/Tokyo');
    for (const time of ['2027-05-01T06:00+09:00', '2027-05-02T20:00+09:00']) {
      jest.setSystemTime(new Date(time));
      await device.launchApp();
      await device.dispatch(completeToday());
    }

    device.services.device.getTimeZone.mockReturnValue('Europe/Berlin');
    await setAppState('active');

    expect(account.profile.timezone).toBe('Europe/Berlin');
    expect(device.selectState(selectCurrentStreak)).toBe(2);
  });

  it.each([
    {days: [], current: 0, best: 0},
    {days: ['03-27', '03-28', '03-29'], current: 3, best: 3},
    {days: ['03-27', '03-28'], current: 2, best: 2},
    {days: ['03-26', '03-27'], current: 0, best: 2},
    {days: ['03-29', '03-30'], current: 2, best: 2},
    {days: ['02-27', '02-28', '03-01', '03-29'], current: 1, best: 3},
  ])(
    'has streaks of $current and $best on 03-29 after $days',
    ({days, current, best}) => {
      const completedDates = new Set(days.map(day => `2027-${day}`));

      expect(computeCurrentStreak(completedDates, '2027-03-29')).toBe(current);
      expect(computeBestStreak(completedDates)).toBe(best);
    },
  );

  it('keeps a streak of 20 offline days after they sync', async () => {
    const {device} = await createSyncedDevice();
    await device.setOnline(false);
    for (let dayCount = 0; dayCount < 20; dayCount++) {
      jest.setSystemTime(Date.now() + DAY_MS);
      await setAppState('active');
      await device.dispatch(completeToday());
    }

    await device.setOnline(true);

    expect(device.selectState(selectCurrentStreak)).toBe(20);
  });

  it('counts the tips of an offline selection as seen', async () => {
    const {device} = await createSyncedDevice({tipCount: 20});
    await device.setOnline(false);

    await launchOnNextDay(device);

    expect(device.selectState(selectSeenShare)).toBe(0.5);
  });

  it('keeps the insights of a loaded month for offline use', async () => {
    const {account, device} = await createSyncedDevice();
    const date = '2026-12-24';
    account.insights = [
      {
        id: 'insight',
        date,
        position: 1,
        title: 'Title',
        body: 'Body',
        sourceTipIds: [],
        status: 'ready',
      },
    ];
    await device.dispatch(loadHistoryMonth('2026-12'));
    device.sendRequest = async () => null;
    await device.launchApp();

    await device.dispatch(loadHistoryMonth('2026-12'));

    expect(device.selectState(selectInsightsByDate, date)).toEqual(
      account.insights,
    );
  });
});
