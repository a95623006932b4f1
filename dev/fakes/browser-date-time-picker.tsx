import type { DateTimePickerProps } from '@/services/date-time-picker/date-time-picker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  value,
  themeName,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={`Choose a ${mode}`}
      defaultValue={format(value, PATTERNS[mode])}
      max={mode === 'date' ? '9999-12-31' : undefined}
      style={{ colorScheme: themeName, fontSize: 16, height: 44 }}
      onChange={({ target }) => {
        if (target.value) onChange(parse(target.value, PATTERNS[mode], value));
      }}
    />
  );
}
