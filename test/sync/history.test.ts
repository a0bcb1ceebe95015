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
import {completeToday} from '../../src/store/today/thunks';
import {
  createServer,
  createSyncedDevice,
  DAY_MS,
  launchOnNextDay,
  setAppState,
} from './support/fixtures';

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
