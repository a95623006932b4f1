import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderScheduler } from './reminder-scheduler';

const CHANNEL_ID = 'daily-reminder';
const CONTENT = {
  title: "Today's words are ready",
  body: 'A few minutes now keeps them fresh for exam day.',
};

/** No notification handler is set, so a reminder does not interrupt a learner who is in the app. */
export const expoReminderScheduler: ReminderScheduler = {
  async requestPermission() {
    // Android 13 shows the permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Daily reminder',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  // A reminder's time is its identifier, so that only the difference needs native calls.
  async replaceReminders(times) {
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    const scheduledTimes = scheduled.map(({ identifier }) => Number(identifier));

    for (const time of scheduledTimes.filter((time) => !times.includes(time))) {
      await Notifications.cancelScheduledNotificationAsync(String(time));
    }
    for (const time of times.filter((time) => !scheduledTimes.includes(time))) {
      await Notifications.scheduleNotificationAsync({
        identifier: String(time),
        content: CONTENT,
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: time,
          channelId: CHANNEL_ID,
        },
      });
    }
  },
};
