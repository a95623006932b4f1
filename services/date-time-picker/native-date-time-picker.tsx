import SystemPicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './date-time-picker';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

export function NativeDateTimePicker({
  themeName,
  onChange,
  onClose,
  ...props
}: DateTimePickerProps): ReactElement {
  return (
    <SystemPicker
      {...props}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[props.mode] : 'default'}
      themeVariant={themeName}
      style={{ alignSelf: 'center' }}
      onChange={(event, value) => {
        if (Platform.OS === 'android') onClose();
        if (event.type === 'set' && value) onChange(value);
      }}
    />
  );
}
