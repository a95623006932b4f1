import type { ReactElement } from 'react';
import { Text as SystemText } from 'react-native';

import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { useSetting } from '@/hooks/use-setting';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { useWordDetails } from '@/hooks/words/use-word-details';
import { formatPhonetic } from '@/shared/catalog/localize-word';
import type { Word } from '@/shared/catalog/word-schema';

interface PhoneticLineProps {
  word: Word;
  textAlign?: 'left' | 'center';
}

/** The pronunciation and part of speech, in the system font because Nunito lacks IPA glyphs. */
export function PhoneticLine({ word, textAlign = 'left' }: PhoneticLineProps): ReactElement {
  const colors = useThemeColors();
  const [accent] = useSetting('accent');
  const phonetic = formatPhonetic(word, useWordDetails(word), accent);
  const label = word.partOfSpeech ?? 'My word';
  return (
    <SystemText
      aria-label={label}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      style={{ color: colors.mutedText, fontSize: 16, textAlign }}
    >
      {phonetic ? `${phonetic} · ${label}` : label}
    </SystemText>
  );
}
