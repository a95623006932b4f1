export interface ReminderScheduler {
  /** Resolves to true if notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  /** Makes `times`, in milliseconds since the epoch, the only scheduled reminders. */
  replaceReminders: (times: number[]) => Promise<void>;
}
