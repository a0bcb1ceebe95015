import {emitNotifeeEvent, fakeNotifeeModule} from './fakeNotifeeModule';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
  RepeatFrequency,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {getTimeZone} from 'react-native-localize';
import {createReminders} from '../../src/native/reminders';
import {FakeStorage} from '../support/FakeStorage';

jest.mock('react-native-localize', () => ({getTimeZone: jest.fn()}));

const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const reminders = createReminders(new FakeStorage());
const [[handleBackgroundEvent]] = onBackgroundEvent.mock.calls;

function scheduleReminder(time) {
  return reminders.scheduleDailyReminder({
    time,
    title: 'Your tips',
    body: 'Five are ready.',
  });
}

function getScheduledReminder() {
  return [...fakeNotifeeModule.scheduled.values()][0];
}

function getTriggerDate() {
  return new Date(getScheduledReminder().trigger.timestamp);
}

function createDeliveryEvent() {
  return {
    type: EventType.DELIVERED,
    detail: {notification: getScheduledReminder().notification},
  };
}

function setCurrentTime(isoTime) {
  jest.setSystemTime(new Date(isoTime));
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-09T12:00Z')});
  getTimeZone.mockReturnValue('Europe/Berlin');
  fakeNotifeeModule.scheduled.clear();
  fakeNotifeeModule.settings.android.alarm = AndroidNotificationSetting.ENABLED;
});

it.each([
  [
    'later today',
    'Europe/Berlin',
    '2027-01-09T15:00+01:00',
    '21:00',
    '2027-01-09T20:00Z',
  ],
  [
    'tomorrow if the time has passed',
    'Europe/Berlin',
    '2027-01-09T15:00+01:00',
    '14:00',
    '2027-01-10T13:00Z',
  ],
  [
    'tomorrow if the time is now',
    'Europe/Berlin',
    '2027-01-09T08:00+01:00',
    '08:00',
    '2027-01-10T07:00Z',
  ],
  [
    'the day before DST starts',
    'Europe/Berlin',
    '2027-03-26T12:00Z',
    '08:00',
    '2027-03-27T07:00Z',
  ],
  [
    'the day DST starts',
    'Europe/Berlin',
    '2027-03-27T12:00Z',
    '08:00',
    '2027-03-28T06:00Z',
  ],
  [
    'the day DST ends',
    'Europe/Berlin',
    '2027-10-30T12:00Z',
    '08:00',
    '2027-10-31T07:00Z',
  ],
  [
    'an hour later if DST skips the time',
    'Europe/Berlin',
    '2027-03-27T12:00Z',
    '02:30',
    '2027-03-28T01:30Z',
  ],
  [
    'a local date after the UTC date',
    'Pacific/Kiritimati',
    '2027-01-10T09:00+14:00',
    '08:00',
    '2027-01-10T18:00Z',
  ],
  [
    'a local date before the UTC date',
    'Pacific/Honolulu',
    '2027-01-09T20:00-10:00',
    '21:00',
    '2027-01-10T07:00Z',
  ],
])(
  'schedules for %s',
  async (_description, timeZone, now, time, expectedTime) => {
    getTimeZone.mockReturnValue(timeZone);
    setCurrentTime(now);

    await scheduleReminder(time);

    expect(getTriggerDate()).toEqual(new Date(expectedTime));
  },
);

it('keeps one daily trigger when the time changes', async () => {
  await scheduleReminder('08:00');

  await scheduleReminder('21:00');

  expect([...fakeNotifeeModule.scheduled.values()]).toMatchObject([
    {trigger: {repeatFrequency: RepeatFrequency.DAILY}},
  ]);
});

it('cancels a reminder that is still being scheduled', async () => {
  await Promise.all([
    scheduleReminder('08:00'),
    reminders.cancelDailyReminder(),
  ]);

  expect(getScheduledReminder()).toBeUndefined();
});

it('schedules after an earlier attempt failed', async () => {
  jest
    .spyOn(fakeNotifeeModule, 'createTriggerNotification')
    .mockRejectedValueOnce(new Error('Database locked'));
  await expect(scheduleReminder('08:00')).rejects.toThrow('Database locked');

  await scheduleReminder('08:00');

  expect(getScheduledReminder()).toBeDefined();
});

if (Platform.OS === 'android') {
  it.each([
    [
      'an exact',
      'allowed',
      AndroidNotificationSetting.ENABLED,
      AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    ],
    [
      'an inexact',
      'denied',
      AndroidNotificationSetting.DISABLED,
      AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    ],
  ])(
    'schedules %s alarm when exact alarms are %s',
    async (_kind, _state, setting, expectedType) => {
      fakeNotifeeModule.settings.android.alarm = setting;

      await scheduleReminder('08:00');

      expect(getScheduledReminder().trigger.alarmManager.type).toBe(
        expectedType,
      );
    },
  );

  it('moves to summer time on delivery in the background', async () => {
    setCurrentTime('2027-03-26T12:00Z');
    await scheduleReminder('08:00');
    setCurrentTime('2027-03-27T07:00Z');

    await handleBackgroundEvent(createDeliveryEvent());

    expect(getTriggerDate()).toEqual(new Date('2027-03-28T06:00Z'));
  });

  it('keeps the time after a late delivery in the foreground', async () => {
    await scheduleReminder('18:00');
    setCurrentTime('2027-01-09T19:00+01:00');

    emitNotifeeEvent(createDeliveryEvent());
    await jest.runAllTimersAsync();

    expect(getTriggerDate()).toEqual(new Date('2027-01-10T18:00+01:00'));
  });

  it('does not restore a cancelled reminder on delivery', async () => {
    await scheduleReminder('08:00');
    const event = createDeliveryEvent();
    await reminders.cancelDailyReminder();

    await handleBackgroundEvent(event);

    expect(getScheduledReminder()).toBeUndefined();
  });

  it('launches the app when the reminder is tapped', async () => {
    await scheduleReminder('08:00');

    expect(
      getScheduledReminder().notification.android.pressAction.launchActivity,
    ).toBe('default');
  });
}
