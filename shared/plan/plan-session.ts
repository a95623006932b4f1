import type { LocalDate } from '@/shared/time/local-date';

/** Where a device is in the plan. It is stored, so that leaving and returning changes nothing. */
export interface PlanSession {
  /** The day that the counts, the retries and the round belong to. */
  date: LocalDate;
  exerciseCount: number;
  classifiedWordCount: number;
  durationMs: number;
  examQuestionMs: number;
  /** The words that the learner claims to know, and has yet to be asked. They have no review so far. */
  checkWordIds: string[];
  /** The missed words that wait for their lesson. */
  lessonWordIds: string[];
  /** The taught words that wait for their test, each with the `exerciseCount` after its lesson. */
  retries: { wordId: string; taughtAtCount: number }[];
  /** The share of claims that are checked. */
  checkShare: number;
  /** Grows by `checkShare` with each claim. A claim that brings it to 1 is checked. */
  checkCredit: number;
  roundNumber: number;
  roundResults: { wordId: string; isCorrect: boolean }[];
}

export const MIN_CHECK_SHARE = 0.25;

const START_OF_DAY = {
  exerciseCount: 0,
  classifiedWordCount: 0,
  durationMs: 0,
  examQuestionMs: 0,
  retries: [],
  roundNumber: 1,
  roundResults: [],
} satisfies Partial<PlanSession>;

export const INITIAL_PLAN_SESSION: PlanSession = {
  ...START_OF_DAY,
  date: '',
  checkWordIds: [],
  lessonWordIds: [],
  checkShare: MIN_CHECK_SHARE,
  checkCredit: 0.5,
};

/** On a new day, pending lessons and checks carry over. A word that waited for its retry is simply due. */
export function getSessionForDay(session: PlanSession, today: LocalDate): PlanSession {
  return session.date === today ? session : { ...session, ...START_OF_DAY, date: today };
}
