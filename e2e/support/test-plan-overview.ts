import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import type { WordList } from '@/shared/my-words/word-list';
import type { PlanContext } from '@/shared/plan/plan-context';
import { createPlanOverview, type PlanOverview } from '@/shared/plan/plan-overview';
import type { StudyDay } from '@/shared/plan/study-day';
import type { ProgressFields } from '@/shared/progress/word-progress';
import { applyReview } from '@/shared/review/scheduler';
import { addDays } from '@/shared/time/local-date';

import { createProgressView } from './test-progress-view';
import { GRE_STUDY_ORDER } from './test-words';

export const TODAY = '2027-01-07';

const YESTERDAY = { localDate: '2027-01-06', reviewedAt: '2027-01-06T12:00:00.000Z' };
export const KNOWN_REVIEW = applyReview(null, { ...YESTERDAY, rating: 'known' });
export const MISSED_REVIEW = applyReview(null, { ...YESTERDAY, rating: 'miss' });

type ProgressById = Record<string, Partial<ProgressFields>>;

/** Gives `fields` to the GRE words from `startIndex` up to `endIndex` of the study order. */
export function fillProgress(
  startIndex: number,
  endIndex: number,
  fields: Partial<ProgressFields>,
): ProgressById {
  return Object.fromEntries(
    GRE_STUDY_ORDER.slice(startIndex, endIndex).map(({ id }) => [id, fields]),
  );
}

export function createPlanDay(daysAgo: number, minutes: number, answerCount: number): StudyDay {
  return {
    id: String(daysAgo),
    date: addDays(TODAY, -daysAgo),
    utcOffsetMinutes: 0,
    answerCount,
    planCardCount: answerCount,
    planMs: minutes * 60_000,
    version: 1,
  };
}

export interface OverviewOptions extends Partial<PlanContext['settings']> {
  progress?: ProgressById;
  lists?: WordList[];
  studyDays?: StudyDay[];
  usedMinutes?: number;
}

/** By default, a new GRE learner with 15 minutes a day and an exam 56 days after `TODAY`. */
export function createTestOverview({
  progress,
  lists = [],
  studyDays = [],
  usedMinutes = 0,
  ...settings
}: OverviewOptions = {}): PlanOverview {
  const context: PlanContext = {
    catalog: { ...bundledCatalog, listWordLists: () => lists },
    progressView: createProgressView(progress),
    settings: { selectedExam: 'GRE', examDate: addDays(TODAY, 56), dailyMinutes: 15, ...settings },
    today: TODAY,
  };
  return createPlanOverview(context, studyDays, usedMinutes * 60_000);
}
