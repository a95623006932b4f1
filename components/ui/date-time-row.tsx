import { useState, type ReactElement } from 'react';

import { useServices } from '@/hooks/use-runtime';
import { useThemeName } from '@/hooks/use-theme-colors';
import type { DateTimePickerProps } from '@/services/date-time-picker/date-time-picker';

import { Icon } from './icon';
import { ListRow } from './list-row';

interface DateTimeRowProps extends Omit<DateTimePickerProps, 'themeName' | 'onClose'> {
  title: string;
  subtitle: string;
}

/** A row that opens the system's date or time picker. */
export function DateTimeRow({ title, subtitle, ...pickerProps }: DateTimeRowProps): ReactElement {
  const { DateTimePicker } = useServices();
  const themeName = useThemeName();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={pickerProps.mode === 'date' ? 'calendar-outline' : 'alarm-outline'}
        aria-expanded={isOpen}
        accessory={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker {...pickerProps} themeName={themeName} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
