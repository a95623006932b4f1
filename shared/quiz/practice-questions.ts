import { partition } from 'es-toolkit/array/partition';

import type { ExamSelection } from '@/shared/catalog/exams';
import type { Word } from '@/shared/catalog/word-schema';
import { buildDrillQuestion } from '@/shared/questions/drills/build-drill-question';
import type { DrillContext } from '@/shared/questions/drills/drill-context';
import { buildTypingQuestion } from '@/shared/questions/drills/typed-questions';
import type { Question } from '@/shared/questions/question';
import { listBankQuestions } from '@/shared/questions/question-bank';
import {
  DRILL_FORMATS,
  EXAM_FORMATS,
  listExamFormats,
  type DrillFormat,
  type ExamFormat,
} from '@/shared/questions/question-formats';
import { rankBankQuestions, type RankingContext } from '@/shared/questions/rank-bank-questions';

import type { PracticeMode } from './practice-session';

export type PracticeFormat = ExamFormat | DrillFormat;

/** The drills that fill a set for which the bank has too few questions. */
const FILLER_FORMATS: DrillFormat[] = ['meaning', 'blank', 'synonym'];

export function listPracticeFormats(
  mode: PracticeMode,
  exam: ExamSelection,
): readonly PracticeFormat[] {
  return mode === 'drill' ? DRILL_FORMATS : listExamFormats(exam);
}

/** Returns the bank's questions in `formats` that test at least one of `words`. */
export function findBankQuestions(
  words: readonly Word[],
  formats: readonly PracticeFormat[],
): Question[] {
  const sourceWordIds = new Set(words.map((word) => word.id));
  return EXAM_FORMATS.filter((format) => formats.includes(format))
    .flatMap(listBankQuestions)
    .filter(({ wordIds }) => wordIds.some((wordId) => sourceWordIds.has(wordId)));
}

/**
 * Returns `questionCount` questions, or as many as there are `rankedWords`. Drills on the first
 * words make up what the bank lacks.
 */
export function selectPracticeQuestions(
  rankedWords: readonly Word[],
  { formats, questionCount }: { formats: readonly PracticeFormat[]; questionCount: number },
  context: DrillContext & RankingContext,
): Question[] {
  const totalCount = Math.min(questionCount, rankedWords.length);
  const candidates = findBankQuestions(rankedWords, formats);
  const bankQuestions = rankBankQuestions(candidates, context).slice(0, totalCount);

  const testedWordIds = new Set(bankQuestions.flatMap((question) => question.wordIds));
  const [testedWords, untestedWords] = partition(rankedWords, ({ id }) => testedWordIds.has(id));
  const drillFormats = DRILL_FORMATS.filter((format) => formats.includes(format));
  const drillContext = {
    ...context,
    formats: drillFormats.length > 0 ? drillFormats : FILLER_FORMATS,
  };
  const drills = [...untestedWords, ...testedWords]
    .slice(0, totalCount - bankQuestions.length)
    .map((word) => buildDrillQuestion(word, drillContext));
  return [...bankQuestions, ...drills];
}

/** Asks for the same spelling without audio. A deleted word is asked from the dictation's own text. */
export function buildDictationReplacement(dictation: Question, context: DrillContext): Question {
  const [word] = dictation.wordIds.map(context.catalog.getWord);
  return (word && buildTypingQuestion(word, context)) ?? { ...dictation, format: 'typing' };
}
