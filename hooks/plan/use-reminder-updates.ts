import { useEffect } from 'react';

import { startDeferredUpdates } from '@/hooks/deferred-updates';
import { useLearnerStores, useRuntime } from '@/hooks/use-runtime';
import { useToday } from '@/hooks/use-today';
import { listPlanWords, planRestOfDay } from '@/shared/plan/daily-plan';
import { listReminderTimes } from '@/shared/plan/reminder-times';

/** Keeps the scheduled reminders consistent with the reminder settings and today's plan. */
export function useReminderUpdates(): void {
  const { services, installation } = useRuntime();
  const { progress, settings, studyDays } = useLearnerStores();
  const today = useToday();

  useEffect(() => {
    const { catalog, reminders, getCurrentTime } = services;

    function updateReminders(): Promise<void> {
      const { isReminderEnabled, reminderTime } = installation.getState();
      if (!isReminderEnabled) return reminders.replaceReminders([]);
      const context = { catalog, view: progress.getState(), settings: settings.getState(), today };
      const plan = planRestOfDay(context, studyDays.getState().countUsedPlanCards(today));
      const isTodayDone = listPlanWords(plan).length === 0;
      return reminders.replaceReminders(
        listReminderTimes(getCurrentTime(), reminderTime, isTodayDone),
      );
    }

    return startDeferredUpdates(updateReminders, [installation, settings, studyDays]);
  }, [services, installation, progress, settings, studyDays, today]);
}
