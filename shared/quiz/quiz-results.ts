import { uniq } from 'es-toolkit/array/uniq';
import { round } from 'es-toolkit/math/round';
import { sumBy } from 'es-toolkit/math/sumBy';

import { gradeAnswer, type Grade } from '@/shared/questions/grade-answer';
import { QUESTION_FORMATS, type QuestionFormat } from '@/shared/questions/question-formats';

import type { PracticeMode, QuizItem } from './practice-session';
import { listAttemptedWordIds } from './practice-transitions';

export type QuizMode = PracticeMode | 'ai';

interface Score {
  score: number;
  questionCount: number;
}

export interface FormatResult extends Score {
  format: QuestionFormat;
  /** The mean over the questions that were shown, or `null` if no time was recorded. */
  meanElapsedMs: number | null;
}

export function gradeItem({ question, answer }: QuizItem): Grade {
  return gradeAnswer(question, answer ?? []);
}

/** Counts the correct answers. A paragraph of typed gaps counts by its share of correct gaps. */
export function computeScore(items: readonly QuizItem[]): number {
  const totalCredit = sumBy(items, (item) => gradeItem(item).credit);
  return round(totalCredit, 1);
}

export function getScorePercentage({ score, questionCount }: Score): number {
  return Math.round((100 * score) / Math.max(questionCount, 1));
}

/** Returns the results that count as reviews. A timed set gives none for what was left unanswered. */
export function listReviewedResults(
  { question, answer }: Pick<QuizItem, 'question' | 'answer'>,
  mode: QuizMode,
): Grade['wordResults'] {
  if (!answer) return [];
  const wordIds = mode === 'timed' ? listAttemptedWordIds(question, answer) : question.wordIds;
  return gradeAnswer(question, answer).wordResults.filter(({ wordId }) => wordIds.includes(wordId));
}

export function listMissedWordIds(items: readonly QuizItem[], mode: QuizMode): string[] {
  const wordResults = items.flatMap((item) => listReviewedResults(item, mode));
  return uniq(wordResults.filter(({ isCorrect }) => !isCorrect).map(({ wordId }) => wordId));
}

export function listFormatResults(items: readonly QuizItem[]): FormatResult[] {
  return QUESTION_FORMATS.map((format) => {
    const formatItems = items.filter(({ question }) => question.format === format);
    const shownItems = formatItems.filter(({ elapsedMs }) => elapsedMs > 0);
    const totalElapsedMs = sumBy(shownItems, ({ elapsedMs }) => elapsedMs);
    return {
      format,
      questionCount: formatItems.length,
      score: computeScore(formatItems),
      meanElapsedMs: shownItems.length > 0 ? totalElapsedMs / shownItems.length : null,
    };
  }).filter(({ questionCount }) => questionCount > 0);
}
