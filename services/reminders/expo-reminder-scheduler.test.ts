import { cancelScheduledNotificationAsync, scheduleNotificationAsync } from 'expo-notifications';

import { expoReminderScheduler } from './expo-reminder-scheduler';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getAllScheduledNotificationsAsync: async () => [{ identifier: '1000' }, { identifier: '2000' }],
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

it('cancels and schedules only the reminders that differ', async () => {
  await expoReminderScheduler.replaceReminders([2000, 3000]);

  expect(jest.mocked(cancelScheduledNotificationAsync).mock.calls).toEqual([['1000']]);
  expect(jest.mocked(scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ identifier: '3000', trigger: { type: 'date', date: 3000 } }],
  ]);
});
