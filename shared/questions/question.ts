import { z } from 'zod';

import { wordIdSchema } from '@/shared/catalog/word-id';
import { createTextSchema } from '@/shared/text/text-schema';

import { QUESTION_FORMATS } from './question-formats';

export const BLANK = '_____';
export const MAX_LINE_LENGTH = 1000;
const MAX_PART_COUNT = 10;
const MAX_OPTION_COUNT = 6;

const lineSchema = createTextSchema(MAX_LINE_LENGTH);
const linesSchema = z.array(lineSchema).max(MAX_OPTION_COUNT);
const wordIdsSchema = z.array(wordIdSchema).max(MAX_PART_COUNT);

const questionPartSchema = z.object({
  /** A part without options is typed. */
  options: linesSchema.min(2).optional(),
  /** Of a choice, all must be chosen. Of a typed part, any one is accepted. */
  correctAnswers: linesSchema.min(1),
  /** Why each of `options` fits or fails, in the same order. */
  optionNotes: linesSchema.optional(),
  /** The word that each of `options` defines, in the same order. An option that is itself a word needs none. */
  optionWordIds: wordIdsSchema.optional(),
  /** The words that this part tests, if the question has several parts. */
  wordIds: wordIdsSchema.optional(),
});
export type QuestionPart = z.infer<typeof questionPartSchema>;

export const questionSchema = z.object({
  id: createTextSchema(100),
  format: z.enum(QUESTION_FORMATS),
  /**
   * A blank is `BLANK`; a gap in `toefl-complete-the-words` has one underscore for each missing letter.
   * `**` encloses a marked word, and an empty line separates paragraphs.
   */
  text: createTextSchema(3000),
  /** The words that the question tests, and not its distractors. */
  wordIds: wordIdsSchema.min(1),
  /** One for each blank or gap, in order, or one if `text` has none. */
  parts: z.array(questionPartSchema).min(1).max(MAX_PART_COUNT),
  /** Names the clue that decides the question. */
  explanation: lineSchema,
});
export type Question = z.infer<typeof questionSchema>;

/** For each part, the chosen options or the one typed text. An unanswered part has none. */
export const answerSchema = z.array(linesSchema).max(MAX_PART_COUNT);
export type Answer = z.infer<typeof answerSchema>;
