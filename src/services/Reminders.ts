export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface DailyReminder {
  /** Local wall time as `HH:mm`. */
  time: string;
  title: string;
  body: string;
}

export interface Reminders {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Replaces the scheduled reminder and anchors it to the device's current timezone. */
  scheduleDailyReminder(reminder: DailyReminder): Promise<void>;
  cancelDailyReminder(): Promise<void>;
}
