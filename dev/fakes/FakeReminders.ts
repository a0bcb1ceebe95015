import type {
  DailyReminder,
  NotificationPermission,
  Reminders,
} from '../../src/services/Reminders';
import {createObservableValue} from './ObservableValue';

export class FakeReminders implements Reminders {
  readonly permission =
    createObservableValue<NotificationPermission>('undetermined');
  readonly scheduledReminder = createObservableValue<DailyReminder | null>(
    null,
  );

  async getPermission(): Promise<NotificationPermission> {
    return this.permission.getValue();
  }

  /** Accepts the prompt. As on a device, a denied permission shows no prompt. */
  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission.getValue() === 'undetermined') {
      this.permission.setValue('granted');
    }
    return this.permission.getValue();
  }

  /** Acts as a user who turns notifications on in the system settings. */
  async openSystemSettings(): Promise<void> {
    this.permission.setValue('granted');
  }

  async scheduleDailyReminder(reminder: DailyReminder): Promise<void> {
    this.scheduledReminder.setValue(reminder);
  }

  async cancelDailyReminder(): Promise<void> {
    this.scheduledReminder.setValue(null);
  }
}
