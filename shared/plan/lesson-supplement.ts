import type { WordDetails } from '@/shared/catalog/word-details-schema';
import type { Word } from '@/shared/catalog/word-schema';

export interface LessonSupplement {
  title: string;
  lines: string[];
}

/** Returns something about a missed word that its card does not show. Each miss gets the next one. */
export function selectLessonSupplement(
  { examples, synonyms, antonyms }: Word,
  { collocations = [], wordForms = [] }: WordDetails,
  { missCount, wasSentenceShown }: { missCount: number; wasSentenceShown: boolean },
): LessonSupplement | undefined {
  const joinTerms = (terms: string[]): string[] => (terms.length > 0 ? [terms.join(', ')] : []);
  const supplements = [
    { title: 'Another example', lines: wasSentenceShown ? [] : examples.slice(1) },
    { title: 'You will meet it in', lines: collocations },
    { title: 'Close in meaning', lines: joinTerms(synonyms) },
    { title: 'Its opposite', lines: joinTerms(antonyms) },
    { title: 'From the same family', lines: joinTerms(wordForms.map(({ form }) => form)) },
  ].filter(({ lines }) => lines.length > 0);
  // A word's first miss is its introduction, so the second one starts the list.
  return supplements[Math.max(0, missCount - 2) % supplements.length];
}
