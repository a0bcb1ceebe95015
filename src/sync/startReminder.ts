import {i18n} from '../i18n';
import type {Services} from '../services/Services';
import type {Unsubscribe} from '../services/Unsubscribe';
import type {AppStore} from '../store/createAppStore';
import {
  selectActivationCount,
  selectNotificationPermission,
  selectReceivesPush,
  selectTimeZone,
} from '../store/device/selectors';
import {
  selectHasEligibleTip,
  selectIsLibraryReady,
} from '../store/library/selectors';
import {selectProfile} from '../store/profile/selectors';
import {selectSessionStatus} from '../store/session/selectors';
import type {RootState} from '../store/types';
import {CoalescingRunner} from './CoalescingRunner';
import {startStateEffect} from './watchState';

/** The reminder's `HH:mm`, null if there must be none, or undefined while its inputs are loading. */
function selectReminderTime(state: RootState): string | null | undefined {
  const profile = selectProfile(state);
  if (selectSessionStatus(state) === 'signedOut') {
    return null;
  }
  if (profile === null || !selectIsLibraryReady(state)) {
    return undefined;
  }
  const receivesPush = selectReceivesPush(state);
  const isDenied = selectNotificationPermission(state) === 'denied';
  return selectHasEligibleTip(state) && !receivesPush && !isDenied
    ? profile.reminderTime
    : null;
}

/** Keeps the local reminder in step with the store, and re-anchors it to wall time on each activation. */
export function startReminder(
  store: AppStore,
  {reminders, crashReporter}: Services,
): Unsubscribe {
  const runner = new CoalescingRunner<void>();

  async function updateReminder(): Promise<void> {
    const time = selectReminderTime(store.getState());
    if (time === null) {
      await reminders.cancelDailyReminder();
    } else if (time !== undefined) {
      await reminders.scheduleDailyReminder({
        time,
        title: i18n.t('sync.reminder.title'),
        body: i18n.t('sync.reminder.body'),
      });
    }
  }

  return startStateEffect(
    store,
    state => [
      selectReminderTime(state),
      selectTimeZone(state),
      selectNotificationPermission(state),
      selectActivationCount(state),
    ],
    () => {
      runner
        .runTask(updateReminder)
        .catch(error => crashReporter.reportError(error));
    },
  );
}
