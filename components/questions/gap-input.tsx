import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { FONT_FAMILIES, MIN_TOUCH_TARGET, OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import type { GapFocus } from '@/hooks/questions/use-gap-focus';
import { useThemeColors, useThemeName } from '@/hooks/use-theme-colors';
import type { Gap } from '@/shared/questions/text-segments';
import { formatCount } from '@/shared/text/format-count';

import { getSpellingInputProps } from './spelling-input-props';

export const GAP_FONT = { fontSize: 17, lineHeight: 38 };
const LETTER_FONT = { fontSize: GAP_FONT.fontSize, letterSpacing: 2 };
const LETTER_LINE_HEIGHT = 26;
/** The input extends beyond the visible gap, to make a whole touch target. */
const INPUT_INSET = (LETTER_LINE_HEIGHT - MIN_TOUCH_TARGET) / 2;

interface GapInputProps {
  gap: Gap;
  value: string;
  gapFocus: GapFocus;
  onChange: (text: string) => void;
}

export function GapInput({ gap, value, gapFocus, onChange }: GapInputProps): ReactElement {
  const { partIndex, prefix, letterCount } = gap;
  const colors = useThemeColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Row
      backgroundColor="$tint"
      borderBottomColor={isFocused ? '$linkText' : '$outline'}
      borderBottomWidth={OUTLINE_WIDTH}
      gap={0}
      marginTop={OUTLINE_WIDTH}
      minWidth={MIN_TOUCH_TARGET - SPACING.lg}
      paddingRight="$xxs"
    >
      {/* An invisible copy of the value sizes the gap, and places a dot for each letter still missing. */}
      <Text
        {...LETTER_FONT}
        aria-hidden
        fontFamily="$bold"
        lineHeight={LETTER_LINE_HEIGHT}
        opacity={0}
      >
        {value}
      </Text>
      <Text aria-hidden fontFamily="$heavy" letterSpacing={6} lineHeight={LETTER_LINE_HEIGHT}>
        {''.padEnd(letterCount - value.length, '·')}
      </Text>
      <TextInput
        {...getSpellingInputProps(prefix)}
        ref={(input) => gapFocus.registerInput(partIndex, input)}
        aria-label={`Gap ${partIndex + 1}, ${formatCount(letterCount, 'letter')} after “${prefix}”`}
        keyboardAppearance={themeName}
        maxLength={letterCount}
        returnKeyType="next"
        style={[styles.input, { color: colors.text }]}
        submitBehavior="submit"
        value={value}
        onBlur={() => setIsFocused(false)}
        onChangeText={(text) => onChange(text.trim())}
        onFocus={() => {
          setIsFocused(true);
          gapFocus.setFocusedIndex(partIndex);
        }}
        onSubmitEditing={gapFocus.focusNextGap}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    ...LETTER_FONT,
    bottom: INPUT_INSET,
    fontFamily: FONT_FAMILIES.bold,
    left: 0,
    minWidth: MIN_TOUCH_TARGET,
    padding: 0,
    position: 'absolute',
    top: INPUT_INSET,
    width: '100%',
  },
});
