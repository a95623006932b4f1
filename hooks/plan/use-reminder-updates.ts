import { useEffect } from 'react';

import { startDeferredUpdates } from '@/hooks/deferred-updates';
import { useLearnerStores, useRuntime } from '@/hooks/use-runtime';
import { useToday } from '@/hooks/use-today';
import { listReminderTimes } from '@/shared/plan/reminder-times';
import { MILLISECONDS_PER_MINUTE } from '@/shared/plan/study-pace';

/** Keeps the scheduled reminders consistent with the reminder settings and today's plan. */
export function useReminderUpdates(): void {
  const { services, installation } = useRuntime();
  const learner = useLearnerStores();
  const today = useToday();

  useEffect(() => {
    const { reminders, getCurrentTime } = services;

    function updateReminders(): Promise<void> {
      const { isReminderEnabled, reminderTime } = installation.getState();
      if (!isReminderEnabled) return reminders.replaceReminders([]);
      const studiedMinutes =
        learner.studyDays.getState().sumPlanMs(today) / MILLISECONDS_PER_MINUTE;
      const isTodayDone = studiedMinutes >= learner.settings.getState().dailyMinutes;
      return reminders.replaceReminders(
        listReminderTimes(getCurrentTime(), reminderTime, isTodayDone),
      );
    }

    return startDeferredUpdates(services.logger, updateReminders, [
      installation,
      learner.settings,
      learner.studyDays,
    ]);
  }, [services, installation, learner, today]);
}
