import type { ReactElement } from 'react';
import { Text as SystemText } from 'react-native';

import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';
import type { Word } from '@/shared/catalog/word-schema';

interface PhoneticLineProps {
  word: Word;
  textAlign?: 'left' | 'center';
}

/** The pronunciation and part of speech, in the system font because Nunito lacks IPA glyphs. */
export function PhoneticLine({ word, textAlign = 'left' }: PhoneticLineProps): ReactElement {
  const colors = useThemeColors();
  return (
    <SystemText
      aria-label={word.partOfSpeech}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      style={{ color: colors.mutedText, fontSize: 16, textAlign }}
    >
      {word.phonetic ? `/${word.phonetic}/ · ${word.partOfSpeech}` : word.partOfSpeech}
    </SystemText>
  );
}
