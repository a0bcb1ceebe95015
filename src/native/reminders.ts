import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import type {
  DailyReminder,
  NotificationPermission,
  Reminders,
} from '../services/Reminders';
import {palettes} from '../theme/colors';
import {getInstallationFlag, setInstallationFlag} from './installationFlags';
import {createDailyTrigger} from './reminderTrigger';

const REMINDER_ID = 'daily-reminder';
/** `MainApplication` creates this channel. */
const CHANNEL_ID = 'daily';
const FIRST_API_LEVEL_WITH_PERMISSION_PROMPT = 33;

/** Must be called while the entry point loads, so that Android can run it without the UI. */
export function createReminders(storage: KeyValueStorage): Reminders {
  let lastOperation = Promise.resolve();

  // Scheduling takes several native calls, which a later cancellation must not overtake.
  function runSerially(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  const handleEvent = (event: Event) =>
    runSerially(() => reanchorAfterDelivery(event));
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission: () => getPermission(storage),

    async requestPermission() {
      await notifee.requestPermission({badge: false, carPlay: false});
      await setInstallationFlag(storage, 'hasRequestedNotifications');
      return getPermission(storage);
    },

    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),

    scheduleDailyReminder: reminder =>
      runSerially(() => scheduleReminder(reminder)),

    cancelDailyReminder: () =>
      runSerially(() => notifee.cancelNotification(REMINDER_ID)),
  };
}

async function getPermission(
  storage: KeyValueStorage,
): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await isAndroidPromptPending(storage))
        ? 'undetermined'
        : 'denied';
    default:
      return (await notifee.isChannelBlocked(CHANNEL_ID))
        ? 'denied'
        : 'granted';
  }
}

/** Android reports a permission that was never requested as denied. */
async function isAndroidPromptPending(
  storage: KeyValueStorage,
): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_API_LEVEL_WITH_PERMISSION_PROMPT &&
    !(await getInstallationFlag(storage, 'hasRequestedNotifications'))
  );
}

async function scheduleReminder(reminder: DailyReminder): Promise<void> {
  const settings = await notifee.getNotificationSettings();
  await notifee.createTriggerNotification(
    {
      id: REMINDER_ID,
      title: reminder.title,
      body: reminder.body,
      data: {reminder: JSON.stringify(reminder)},
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: palettes.light.primary,
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    createDailyTrigger(
      reminder.time,
      settings.android.alarm === AndroidNotificationSetting.ENABLED,
    ),
  );
}

/** On Android, Notifee repeats every 24 hours, which drifts at DST transitions and after travel. */
async function reanchorAfterDelivery({type, detail}: Event): Promise<void> {
  const serializedReminder = detail.notification?.data?.reminder;
  if (
    Platform.OS !== 'android' ||
    type !== EventType.DELIVERED ||
    typeof serializedReminder !== 'string'
  ) {
    return;
  }
  const scheduledIds = await notifee.getTriggerNotificationIds();
  if (scheduledIds.includes(REMINDER_ID)) {
    await scheduleReminder(JSON.parse(serializedReminder));
  }
}
