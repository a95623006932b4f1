import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { DateTimeRow } from '@/components/ui/date-time-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import { useToday } from '@/hooks/use-today';
import { formatTime } from '@/shared/time/format-date';

export function ReminderRows(): ReactElement {
  const { services, installation, overlay } = useRuntime();
  const { isReminderEnabled, reminderTime } = useStore(installation);
  const reminderDate = parseISO(`${useToday()}T${reminderTime}`);

  const { runAction: setEnabled } = useAsyncAction(
    "Couldn't set the reminder.",
    async (isEnabled: boolean) => {
      if (isEnabled && !(await services.reminders.requestPermission())) {
        return overlay.showToast(
          "Allow notifications for Wordlark in your phone's Settings, then try again.",
        );
      }
      installation.updateValue({ isReminderEnabled: isEnabled });
    },
  );

  return (
    <>
      <SwitchRow
        title="Daily reminder"
        subtitle="Skipped once the day's plan is done"
        icon="notifications-outline"
        isChecked={isReminderEnabled}
        onChange={setEnabled}
      />
      {isReminderEnabled && (
        <DateTimeRow
          title="Reminder time"
          subtitle={formatTime(reminderDate)}
          mode="time"
          value={reminderDate}
          onChange={(date) => installation.updateValue({ reminderTime: format(date, 'HH:mm') })}
        />
      )}
    </>
  );
}
