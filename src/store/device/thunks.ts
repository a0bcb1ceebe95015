import type {NotificationPermission, Reminders} from '../../services/Reminders';
import type {AppThunk} from '../types';
import {clockRead, notificationPermissionChanged} from './slice';

// Hermes caches the timezone that `Date` uses, so it is passed to `Intl` explicitly.
function formatLocalDate(now: number, timeZone: string): string {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = formatter.format(now).split('/');
  return `${year}-${month}-${day}`;
}

/** Updates the state that depends on the time: the local date and the Pro status. */
export const readClock =
  (): AppThunk =>
  (dispatch, _getState, {services}) => {
    const now = Date.now();
    const timeZone = services.device.getTimeZone();
    dispatch(
      clockRead({now, timeZone, localDate: formatLocalDate(now, timeZone)}),
    );
  };

const updatePermission =
  (
    getPermission: (reminders: Reminders) => Promise<NotificationPermission>,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services}) => {
    try {
      dispatch(
        notificationPermissionChanged(await getPermission(services.reminders)),
      );
    } catch (error) {
      services.crashReporter.reportError(error);
    }
  };

export const refreshNotificationPermission = (): AppThunk<Promise<void>> =>
  updatePermission(reminders => reminders.getPermission());

export const requestNotificationPermission = (): AppThunk<Promise<void>> =>
  updatePermission(reminders => reminders.requestPermission());
