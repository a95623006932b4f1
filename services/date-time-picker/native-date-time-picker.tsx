import InlinePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './date-time-picker';

function IosPicker({
  mode,
  value,
  minimumDate,
  themeName,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <InlinePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={themeName}
      style={{ alignSelf: 'center' }}
      onChange={(_event, newValue = value) => onChange(newValue)}
    />
  );
}

/** Opens the dialog once. The library's component would reopen it at every render. */
function AndroidPicker({ mode, value, minimumDate, onChange, onClose }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onChange(event, newValue = value) {
        onClose();
        if (event.type === 'set') onChange(newValue);
      },
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
