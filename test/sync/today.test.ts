import {addTip, discardTip, hideTip} from '../../src/store/library/thunks';
import {
  selectIsTodayCompleted,
  selectTodayStatus,
} from '../../src/store/today/selectors';
import {completeToday} from '../../src/store/today/thunks';
import {
  advanceTime,
  createServer,
  createSyncedDevice,
  DAY_MS,
  getRequests,
  launchOnNextDay,
  selectTodayTexts,
  waitUntilIdle,
} from './support/fixtures';

const getTipTexts = (...numbers: number[]) =>
  numbers.map(number => `Tip ${number}`);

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
    await device.dispatch(hideTip(tips[5]));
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

  it('keeps the first tip of a library while it is sent after a reconnection', async () => {
    const {api, book, device} = await createSyncedDevice({tipCount: 0});
    await device.setOnline(false);
    await device.dispatch(addTip({bookId: book.id, text: 'Offline'}));
    api.addHandler('PUT', '/tips/{id}', () => new Promise(() => {}));

    await device.setOnline(true);

    expect(device.selectState(selectTodayTexts)).toEqual(['Offline']);
  });

  it('sends a refused selection once when the device date is far ahead', async () => {
    const {api, account, device} = await createSyncedDevice();
    const serverDate = account.getLocalDate();
    account.getLocalDate = () => serverDate;
    const countRequests = () =>
      getRequests(api, 'PUT', '/daily-selections').length;
    // Suspending a second request turns an infinite loop into a failed assertion.
    api.addHandler('PUT', '/daily-selections/{date}', (_request, next) =>
      countRequests() > 1 ? new Promise(() => {}) : next(),
    );
    jest.setSystemTime(Date.now() + 30 * DAY_MS);

    await device.launchApp();

    expect(countRequests()).toBe(1);
  });

  it('is completed on every device', async () => {
    const {device, launchDevice} = await createSyncedDevice();
    const otherDevice = await launchDevice();

    await device.dispatch(completeToday());
    await waitUntilIdle();

    expect(otherDevice.selectState(selectIsTodayCompleted)).toBe(true);
  });
});
