import type { ReactElement } from 'react';
import { Text as SystemText } from 'react-native';

import { useServices } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { useThemeColors } from '@/hooks/use-theme-colors';
import type { Word } from '@/shared/catalog/word-schema';

/** Uses the system font and its line height, because Nunito lacks Chinese and Devanagari glyphs. */
export function Translation({ word }: { word: Word }): ReactElement | null {
  const { catalog } = useServices();
  const colors = useThemeColors();
  const [language] = useSetting('translationLanguage');
  const translation = language && catalog.getTranslation(word.id, language);
  if (!translation) return null;

  return (
    <SystemText accessibilityLanguage={language} style={{ color: colors.mutedText, fontSize: 16 }}>
      {translation}
    </SystemText>
  );
}
