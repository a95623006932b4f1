import type { ReminderScheduler } from '@/services/reminders/reminder-scheduler';

export interface FakeReminderScheduler extends ReminderScheduler {
  scheduledTimes: number[];
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const reminders: FakeReminderScheduler = {
    scheduledTimes: [],
    requestPermission: async () => true,
    async replaceReminders(times) {
      reminders.scheduledTimes = times;
    },
  };
  return reminders;
}
