import { chunk } from 'es-toolkit/array/chunk';

import type { Catalog } from '@/shared/catalog/catalog';
import { examCodeSchema, type ExamSelection } from '@/shared/catalog/exams';
import type { Word } from '@/shared/catalog/word-schema';

export const LEVEL_SIZE = 30;

/** Consecutive words of an exam's study order. */
export interface Level {
  /** Such as `GRE-9` or `all-9`. */
  id: string;
  exam: ExamSelection;
  levelNumber: number;
  words: Word[];
}

export function getLevelNumber(studyOrderIndex: number): number {
  return Math.floor(studyOrderIndex / LEVEL_SIZE) + 1;
}

export function listLevels(catalog: Catalog, exam: ExamSelection): Level[] {
  return chunk(catalog.listStudyOrder(exam), LEVEL_SIZE).map((words, index) => ({
    id: `${exam ?? 'all'}-${index + 1}`,
    exam,
    levelNumber: index + 1,
    words,
  }));
}

export function findLevel(catalog: Catalog, levelId: string): Level | undefined {
  const exam = examCodeSchema.safeParse(levelId.split('-')[0]).data ?? null;
  return listLevels(catalog, exam).find(({ id }) => id === levelId);
}
