import { dequal } from 'dequal/lite';

import type { Catalog } from '@/shared/catalog/catalog';
import type { ExamSelection } from '@/shared/catalog/exams';
import { getHeadword } from '@/shared/catalog/localize-word';
import { getWordOfTheDay } from '@/shared/catalog/word-of-the-day';
import type { Word } from '@/shared/catalog/word-schema';
import type { ProgressView } from '@/shared/progress/progress-view';
import { shuffleItems, type RandomGenerator } from '@/shared/random/shuffle';
import { DEFAULT_SETTINGS, type Accent } from '@/shared/settings/settings';
import { MILLISECONDS_PER_DAY, toUtcDate, type LocalDate } from '@/shared/time/local-date';
import { listByImportance } from '@/shared/words/word-query';

import {
  getWidgetWord,
  type WidgetName,
  type WidgetSnapshot,
  type WidgetWord,
} from './widget-snapshot';

/** Two weeks of hours. */
export const STUDY_SAMPLE_SIZE = 336;

export interface StudySnapshotInput {
  catalog: Catalog;
  exam: ExamSelection;
  accent: Accent;
  progressView: ProgressView;
  previousSnapshot: WidgetSnapshot;
  currentPeriod: number;
  random: RandomGenerator;
}

function toWidgetWord(word: Word, accent: Accent): WidgetWord {
  return { id: word.id, headword: getHeadword(word, accent), definition: word.definitions[0] };
}

function formatDayNumber(dayNumber: number): LocalDate {
  return toUtcDate(dayNumber * MILLISECONDS_PER_DAY);
}

/** Lists one full cycle of `getWordOfTheDay`, so the snapshot agrees with Home on every date. */
export function buildWordOfTheDaySnapshot(
  catalog: Catalog,
  exam: ExamSelection,
  accent: Accent,
): WidgetSnapshot {
  const cycle = new Set<Word>();
  for (let dayNumber = 0; ; dayNumber += 1) {
    const word = getWordOfTheDay(catalog, exam, formatDayNumber(dayNumber));
    if (!word || cycle.has(word)) break;
    cycle.add(word);
  }
  return { exam, firstPeriod: 0, words: [...cycle].map((word) => toWidgetWord(word, accent)) };
}

/**
 * Returns a shuffled sample of the unmastered, unlocked words. It keeps the previous sample while
 * that is valid. A new sample starts with the visible word, unless that word no longer qualifies.
 * Custom words have priority for half of the sample.
 */
export function buildStudySnapshot(input: StudySnapshotInput): WidgetSnapshot {
  const { catalog, exam, accent, progressView, previousSnapshot, currentPeriod, random } = input;
  const candidates = listByImportance(
    catalog,
    { exam, filter: 'unmastered', searchText: '' },
    progressView,
  );
  const candidatesById = new Map(candidates.map((word) => [word.id, word]));
  const customWords = candidates.filter((word) => word.isCustom);
  const customSampleSize = Math.min(STUDY_SAMPLE_SIZE / 2, customWords.length);
  const previousWords = previousSnapshot.words.flatMap(({ id }) => candidatesById.get(id) ?? []);
  const sampleSize = Math.min(STUDY_SAMPLE_SIZE, candidates.length);

  const isPreviousSampleValid =
    previousSnapshot.exam === exam &&
    currentPeriod < previousSnapshot.firstPeriod + STUDY_SAMPLE_SIZE &&
    previousSnapshot.words.length === sampleSize &&
    previousWords.filter((word) => word.isCustom).length >= customSampleSize &&
    dequal(
      previousSnapshot.words,
      previousWords.map((word) => toWidgetWord(word, accent)),
    );
  if (isPreviousSampleValid) return previousSnapshot;

  const visibleWordId = getWidgetWord(previousSnapshot, currentPeriod)?.id;
  const visibleWords = candidates.filter((word) => word.id === visibleWordId);
  const wordsByPriority = new Set([
    ...visibleWords,
    ...shuffleItems(customWords, random).slice(0, customSampleSize),
    ...shuffleItems(candidates, random),
  ]);
  const otherWords = [...wordsByPriority].slice(visibleWords.length, sampleSize);
  const sample = visibleWords.concat(shuffleItems(otherWords, random));
  return {
    exam,
    firstPeriod: currentPeriod,
    words: sample.map((word) => toWidgetWord(word, accent)),
  };
}

/** Returns what a widget shows until the app has stored a snapshot for it. */
export function buildDefaultSnapshot(catalog: Catalog, widgetName: WidgetName): WidgetSnapshot {
  const { selectedExam: exam, accent } = DEFAULT_SETTINGS;
  if (widgetName === 'WordOfTheDay') return buildWordOfTheDaySnapshot(catalog, exam, accent);
  const words = catalog.listStudyOrder(exam).slice(0, STUDY_SAMPLE_SIZE);
  return { exam, firstPeriod: 0, words: words.map((word) => toWidgetWord(word, accent)) };
}
