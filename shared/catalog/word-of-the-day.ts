import { toDayNumber, type LocalDate } from '@/shared/time/local-date';

import type { Catalog } from './catalog';
import type { ExamSelection } from './exams';
import type { Word } from './word-schema';

/** More than 366, so no word repeats within a year. */
const POOL_SIZE = 1000;
/** Coprime with POOL_SIZE, so the sequence visits the whole pool in a different order than the deck. */
const DAILY_STRIDE = 377;

export function getWordOfTheDay(
  catalog: Catalog,
  exam: ExamSelection,
  date: LocalDate,
): Word | undefined {
  const studyOrder = catalog.listStudyOrder(exam);
  const poolSize = Math.min(POOL_SIZE, studyOrder.length);
  return studyOrder[(toDayNumber(date) * DAILY_STRIDE) % poolSize];
}
