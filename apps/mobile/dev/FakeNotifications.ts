import type { DailyReminder, Notifications } from '../src/services/notifications';

export class FakeNotifications implements Notifications {
  isPermitted = true;
  reminders: DailyReminder[] = [];

  async hasPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  async replaceReminders(reminders: DailyReminder[]): Promise<void> {
    this.reminders = reminders;
  }
}
