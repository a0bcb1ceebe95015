import type {NotificationPermission} from '../../services/Reminders';
import {selectIsPro} from '../entitlement/selectors';
import {selectProfile} from '../profile/selectors';
import type {RootState} from '../types';

export const PUSH_TIME = '07:00';

export const selectIsOnline = (state: RootState): boolean =>
  state.device.isOnline;

export const selectIsForeground = (state: RootState): boolean =>
  state.device.isForeground;

export const selectActivationCount = (state: RootState): number =>
  state.device.activationCount;

export const selectIsExpiryPostponed = (state: RootState): boolean =>
  state.device.expiryPostponementCount > 0;

export const selectTimeZone = (state: RootState): string =>
  state.device.timeZone;

/** The device's date as `YYYY-MM-DD`. It changes at local midnight. */
export const selectLocalDate = (state: RootState): string =>
  state.device.localDate;

export const selectNotificationPermission = (
  state: RootState,
): NotificationPermission => state.device.notificationPermission;

export const selectPushToken = (state: RootState): string | null =>
  state.device.pushRegistration?.pushToken ?? null;

/** True if the server sends the morning push to this device, in place of the local reminder. */
export const selectReceivesPush = (state: RootState): boolean =>
  selectIsPro(state) && Boolean(state.device.registration?.pushToken);

/** `HH:mm` of the daily push or reminder, or null without the notification permission. */
export function selectNotificationTime(state: RootState): string | null {
  if (selectNotificationPermission(state) !== 'granted') {
    return null;
  }
  return selectReceivesPush(state)
    ? PUSH_TIME
    : selectProfile(state)?.reminderTime ?? null;
}
