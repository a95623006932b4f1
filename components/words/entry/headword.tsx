import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { useHeadword } from '@/hooks/words/use-headword';
import type { Word } from '@/shared/catalog/word-schema';

interface HeadwordProps {
  word: Word;
  variant?: 'display' | 'title';
  textAlign?: 'left' | 'center';
}

/** The headword in the learner's spelling. A word shrinks to fit one line, and a phrase two. */
export function Headword({
  word,
  variant = 'display',
  textAlign = 'left',
}: HeadwordProps): ReactElement {
  const headword = useHeadword(word);
  return (
    <Text
      testID="headword"
      variant={variant}
      role="heading"
      adjustsFontSizeToFit
      numberOfLines={headword.includes(' ') ? 2 : 1}
      textAlign={textAlign}
    >
      {headword}
    </Text>
  );
}
