import type { ThemeName } from '@/constants/theme';

/** The picker is open while it is mounted: inline on iOS, and as a dialog on Android. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  themeName: ThemeName;
  onChange: (value: Date) => void;
  /** Called when the picker closes itself. */
  onClose: () => void;
}
