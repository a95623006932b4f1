import { sumBy } from 'es-toolkit/math/sumBy';

import { addDays, countDaysBetween } from '@/shared/time/local-date';

import type { PlanContext, StartedWord } from './plan-context';
import { getPlanMs, type StudyDay } from './study-day';

export const MILLISECONDS_PER_MINUTE = 60_000;
const MEASURED_DAY_COUNT = 21;

/** An assumed mean that weighs as much as `count` observations. */
interface Prior {
  mean: number;
  count: number;
}

const KNOWN_SHARE_PRIOR: Prior = { mean: 0.25, count: 60 };
const ANSWER_MS_PRIOR: Prior = { mean: 10_000, count: 270 };
const DAILY_MS_PRIOR_DAY_COUNT = 7;

export interface StudyPace {
  /** The share of new words that the learner already knows. */
  knownShare: number;
  /** The active time for each answer, lessons included. */
  answerMs: number;
  /** The active time for each calendar day, missed days included. */
  dailyMs: number;
}

function estimateMean(sum: number, count: number, prior: Prior): number {
  return (sum + prior.mean * prior.count) / (count + prior.count);
}

export function getDailyBudgetMs({ settings }: PlanContext): number {
  return settings.dailyMinutes * MILLISECONDS_PER_MINUTE;
}

/** Times come from the last three weeks. Today is left out, because it is incomplete. */
export function measurePace(
  context: PlanContext,
  startedWords: StartedWord[],
  studyDays: StudyDay[],
): StudyPace {
  const { today } = context;
  const planDays = studyDays.filter((day) => day.date < today && day.planCardCount > 0);
  const firstDate = planDays.map((day) => day.date).sort()[0] ?? today;
  const dayCount = Math.min(MEASURED_DAY_COUNT, countDaysBetween(firstDate, today));
  const startDate = addDays(today, -dayCount);
  const recentDays = planDays.filter((day) => day.date >= startDate);
  const planMs = sumBy(recentDays, getPlanMs);
  const answerCount = sumBy(recentDays, (day) => day.planCardCount);
  // An unknown word starts with a miss.
  const knownCount = startedWords.filter(({ review }) => review.missCount === 0).length;

  return {
    knownShare: estimateMean(knownCount, startedWords.length, KNOWN_SHARE_PRIOR),
    answerMs: estimateMean(planMs, answerCount, ANSWER_MS_PRIOR),
    dailyMs: estimateMean(planMs, dayCount, {
      mean: getDailyBudgetMs(context),
      count: DAILY_MS_PRIOR_DAY_COUNT,
    }),
  };
}
