import type { Word } from '@/shared/catalog/word-schema';
import type { Question } from '@/shared/questions/question';
import type { DrillFormat } from '@/shared/questions/question-formats';

/** `check` verifies a claim to know a word, and `recognition` follows a new word's lesson. */
export type TestPurpose = 'check' | 'recognition' | 'recall';

export type TestFormat = 'card' | DrillFormat;

/** Teaches `word`, which has been missed `missCount` times. */
export interface Lesson {
  type: 'lesson';
  word: Word;
  missCount: number;
  isNew: boolean;
}

/** One screen of a study session. */
export type Exercise =
  /** The learner taps the `words` that they know. */
  | { type: 'classification'; words: Word[] }
  | Lesson
  | { type: 'test'; word: Word; purpose: TestPurpose; format: TestFormat }
  /** Takes the place of the reviews of `words`, those of its tested words that are due. */
  | { type: 'exam_question'; question: Question; words: Word[] }
  | { type: 'round_summary' };
