import { getHeadword } from '@/shared/catalog/localize-word';
import type { Word } from '@/shared/catalog/word-schema';
import type { Question } from '@/shared/questions/question';
import type { Accent } from '@/shared/settings/settings';

import type { DrillContext } from './drill-context';
import { createBlankSentence, describeWord, MASK, maskHeadword } from './question-text';

function createTypedQuestion(
  format: 'typing' | 'dictation',
  word: Word,
  text: string,
  accent: Accent,
): Question {
  const spellings = [getHeadword(word, accent), word.headword, ...(word.spellingVariants ?? [])];
  return {
    id: `${format}:${word.id}`,
    format,
    text,
    wordIds: [word.id],
    parts: [{ correctAnswers: [...new Set(spellings)] }],
    explanation: describeWord(word, accent),
  };
}

/** Returns `undefined` for a custom word whose definition is the word itself. */
export function buildTypingQuestion(word: Word, { accent }: DrillContext): Question | undefined {
  const meaning = maskHeadword(word.definitions[0], word.headword);
  if (meaning === MASK) return undefined;
  const sentence = createBlankSentence(word);
  const text = sentence ? `${meaning}\n\n${sentence}` : meaning;
  return createTypedQuestion('typing', word, text, accent);
}

/** The sentence, or else the meaning, tells the word from its homophones. */
export function buildDictationQuestion(word: Word, { accent }: DrillContext): Question {
  const text = createBlankSentence(word) ?? maskHeadword(word.definitions[0], word.headword);
  return createTypedQuestion('dictation', word, text, accent);
}
