import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { EXAM_CODES } from '@/shared/catalog/exams';
import type { Word } from '@/shared/catalog/word-schema';
import { formatCount } from '@/shared/text/format-count';

/** Counts `words`, which are outside the selected exam, and names their exams. */
export function OtherExamsNote({ words }: { words: readonly Word[] }): ReactElement | null {
  if (words.length === 0) return null;
  const exams = EXAM_CODES.filter((exam) => words.some((word) => word.exams.includes(exam)));
  const examNoun = exams.length === 1 ? 'another exam' : 'other exams';
  return (
    <Text variant="caption" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
      {`${formatCount(words.length, 'word')} in ${examNoun}: ${exams.join(', ')}`}
    </Text>
  );
}
