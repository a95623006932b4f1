import type { Word } from '@/shared/catalog/word-schema';
import type { Question } from '@/shared/questions/question';
import type { DrillFormat } from '@/shared/questions/question-formats';
import { shuffleItems } from '@/shared/random/shuffle';

import type { DrillContext } from './drill-context';
import { buildMeaningQuestion } from './meaning-question';
import { shuffleOptions } from './shuffle-options';
import { buildDictationQuestion, buildTypingQuestion } from './typed-questions';
import { buildBlankQuestion, buildSynonymQuestion } from './word-choice-questions';

/** Returns `undefined` if `word` does not allow the format. */
type QuestionBuilder = (word: Word, context: DrillContext) => Question | undefined;

const BUILDERS: Record<DrillFormat, QuestionBuilder> = {
  meaning: buildMeaningQuestion,
  blank: buildBlankQuestion,
  synonym: buildSynonymQuestion,
  typing: buildTypingQuestion,
  dictation: buildDictationQuestion,
};

const FALLBACK_FORMATS: DrillFormat[] = ['meaning', 'typing'];

/** Builds a question in one of `formats`, or in another format if `word` allows none. Options are shuffled. */
export function buildDrillQuestion(
  word: Word,
  context: DrillContext & { formats: readonly DrillFormat[] },
): Question {
  for (const format of [...shuffleItems(context.formats, context.random), ...FALLBACK_FORMATS]) {
    const question = BUILDERS[format](word, context);
    if (question) return shuffleOptions(question, context.random);
  }
  return buildDictationQuestion(word, context);
}
