export interface DailyReminder {
  hour: number;
  minute: number;
  title: string;
  body: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** `channelName` labels the Android channel, which must exist before the system prompt. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Cancels every scheduled reminder, then schedules `reminders`. */
  replaceReminders(reminders: DailyReminder[], channelName: string): Promise<void>;
}
