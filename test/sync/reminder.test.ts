import {selectIsPro} from '../../src/store/entitlement/selectors';
import {storeEntitlement} from '../../src/store/entitlement/thunks';
import {addTip, setBookPaused, hideTip} from '../../src/store/library/thunks';
import {saveProfile} from '../../src/store/profile/thunks';
import {signOut} from '../../src/store/session/thunks';
import {createEntitlement} from '../support/api/FakeApi';
import type {FakeDevice} from './support/FakeDevice';
import {
  advanceTime,
  createServer,
  createSyncedDevice,
  setAppState,
  waitUntilIdle,
} from './support/fixtures';

async function getReminderTime(device: FakeDevice): Promise<string | null> {
  await waitUntilIdle();
  return device.services.reminders.scheduledReminder.getValue()?.time ?? null;
}

describe('for a free user', () => {
  it('follows the reminder time of the profile', async () => {
    const {device} = await createSyncedDevice();

    await device.dispatch(saveProfile({reminderTime: '21:00'}));

    expect(await getReminderTime(device)).toBe('21:00');
  });

  it('starts with the first tip', async () => {
    const {book, device} = await createSyncedDevice({tipCount: 0});
    expect(await getReminderTime(device)).toBeNull();

    await device.dispatch(addTip({bookId: book.id, text: 'First'}));

    expect(await getReminderTime(device)).toBe('08:00');
  });

  it.each([
    ['the only tip is hidden', ({tip}) => hideTip(tip)],
    ['the only book is paused', ({book}) => setBookPaused(book.id, true)],
    ['the user signs out', () => signOut()],
  ])('is cancelled when %s', async (_name, createThunk) => {
    const context = await createSyncedDevice();

    await context.device.dispatch(createThunk(context));

    expect(await getReminderTime(context.device)).toBeNull();
  });

  it('is anchored again when the app becomes active', async () => {
    const {device} = await createSyncedDevice();
    const scheduleDailyReminder = jest.spyOn(
      device.services.reminders,
      'scheduleDailyReminder',
    );

    await setAppState('active');

    expect(scheduleDailyReminder).toHaveBeenCalledTimes(1);
  });

  it('is not cancelled while the cache loads', async () => {
    const {device} = await createSyncedDevice();
    const cancelDailyReminder = jest.spyOn(
      device.services.reminders,
      'cancelDailyReminder',
    );

    await device.launchApp();

    expect(cancelDailyReminder).not.toHaveBeenCalled();
  });
});

describe('for a Pro user', () => {
  it('is replaced by the push, also after an offline launch', async () => {
    const {device} = await createSyncedDevice({plan: 'pro'});

    await device.setOnline(false);
    await device.launchApp();

    expect(await getReminderTime(device)).toBeNull();
  });

  it('stays on a device without a push token', async () => {
    const device = createServer({plan: 'pro'}).createDevice();
    device.services.pushGateway.pushToken.setValue(null);

    await device.launchApp();

    expect(await getReminderTime(device)).toBe('08:00');
  });

  it('resumes at expiresAt while offline', async () => {
    const {device} = await createSyncedDevice();
    await device.setOnline(false);
    const expiresAt = new Date(Date.now() + 90_000).toISOString();
    await device.dispatch(
      storeEntitlement(createEntitlement('pro', {expiresAt})),
    );

    await advanceTime(89_999);
    expect(await getReminderTime(device)).toBeNull();

    await advanceTime(1);
    expect(device.selectState(selectIsPro)).toBe(false);
    expect(await getReminderTime(device)).toBe('08:00');
  });
});
