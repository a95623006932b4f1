import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, MIN_TOUCH_TARGET } from '@/constants/theme';
import { useThemeColors, useThemeName } from '@/hooks/use-theme-colors';

import { Icon, type IconName } from './icon';
import { Card } from './layout';

/** A multiline input grows to this fraction of the window's height, and then scrolls. */
const MAX_HEIGHT_FRACTION = 0.18;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** The accessible name of the input. */
  label: string;
  icon?: IconName;
  accessory?: ReactNode;
  minHeight?: number;
  onFocusChange?: (isFocused: boolean) => void;
}

export function TextField({
  label,
  icon,
  accessory,
  minHeight = MIN_TOUCH_TARGET,
  onFocusChange,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const themeName = useThemeName();
  const maxHeight = Math.max(minHeight, useWindowDimensions().height * MAX_HEIGHT_FRACTION);
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <Card
      alignItems="center"
      backgroundColor="$tint"
      borderColor={isFocused ? '$linkText' : '$outline'}
      flexDirection="row"
      paddingLeft="$md"
      paddingRight={accessory ? 0 : '$md'}
      paddingVertical={0}
    >
      {icon && <Icon name={icon} color="mutedText" />}
      <TextInput
        aria-label={label}
        keyboardAppearance={themeName}
        placeholderTextColor={colors.mutedText}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        style={[styles.input, { color: colors.text, minHeight, maxHeight }]}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
      />
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    fontFamily: FONT_FAMILIES.body,
    fontSize: 16,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 11,
  },
});
