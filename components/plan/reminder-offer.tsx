import { useEffect, useState, type ReactElement } from 'react';

import { ReminderRows } from '@/components/settings/reminder-rows';
import { useRuntime } from '@/hooks/use-runtime';

/** Offers the daily reminder after the first session on this device, and never again. */
export function ReminderOffer(): ReactElement | null {
  const { installation } = useRuntime();
  const [isOffered] = useState(() => {
    const { hasOfferedReminder, isReminderEnabled } = installation.getState();
    return !hasOfferedReminder && !isReminderEnabled;
  });
  useEffect(() => installation.updateValue({ hasOfferedReminder: true }), [installation]);

  return isOffered ? <ReminderRows /> : null;
}
