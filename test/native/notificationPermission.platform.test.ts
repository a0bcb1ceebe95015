import {fakeNotifeeModule} from './fakeNotifeeModule';
import {AuthorizationStatus} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {createReminders} from '../../src/native/reminders';
import {FakeStorage} from '../support/FakeStorage';

jest.mock('react-native-localize', () => ({}));

function createRemindersWithStatus(authorizationStatus, apiLevel = 34) {
  fakeNotifeeModule.settings.authorizationStatus = authorizationStatus;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return createReminders(new FakeStorage());
}

it.each([
  ['granted', AuthorizationStatus.AUTHORIZED],
  ['denied', AuthorizationStatus.DENIED],
])('reports a %s request', async (expectedPermission, status) => {
  const reminders = createRemindersWithStatus(status);

  expect(await reminders.requestPermission()).toBe(expectedPermission);
});

it('is undetermined before the first request', async () => {
  const reminders = createRemindersWithStatus(
    Platform.select({
      ios: AuthorizationStatus.NOT_DETERMINED,
      android: AuthorizationStatus.DENIED,
    }),
  );

  expect(await reminders.getPermission()).toBe('undetermined');
});

it('opens the system settings', async () => {
  const openSettings = Platform.select({
    ios: Linking.openSettings,
    android: fakeNotifeeModule.openNotificationSettings,
  });

  await createRemindersWithStatus(
    AuthorizationStatus.DENIED,
  ).openSystemSettings();

  expect(openSettings).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  it('is denied without a request on Android 12, which has no prompt', async () => {
    const reminders = createRemindersWithStatus(AuthorizationStatus.DENIED, 32);

    expect(await reminders.getPermission()).toBe('denied');
  });

  it('is denied when the daily channel is blocked', async () => {
    const reminders = createRemindersWithStatus(AuthorizationStatus.AUTHORIZED);
    fakeNotifeeModule.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await reminders.getPermission()).toBe('denied');
  });
}
