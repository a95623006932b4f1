import { createSecondDevice } from '@/e2e/support/account-data';
import {
  accessStoredData,
  createSignedInDevice,
  createTestDevice,
  seedProgress,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { getGreWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { loadAppRuntime } from '@/stores/app-runtime';
import type { LearnerStores } from '@/stores/learner-stores';

import { createStudySession, type StudyStep } from './study-session';

let learner: LearnerStores;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 23, 58) });
  ({ learner } = (await loadAppRuntime(createTestDevice())).session.getState());
  await learner.questionResults.loadResults();
});

/** Launches the app on `device` without a screen, and returns the first step of today's session. */
function readFirstStep(device: TestDevice): Promise<StudyStep> {
  return accessStoredData(device, (stores) => createStudySession(stores, 'today').getState());
}

it('never checks "tax" in its familiar sense', () => {
  learner.progress.changeProgress('tax', { bookmarked: true });
  createStudySession(learner, 'today').completeStep(['tax'], 1000);

  const questionIds = Array.from(
    { length: 10 },
    () => createStudySession(learner, 'today').getState().question?.id,
  );

  expect(questionIds).toEqual(Array(10).fill('meaning:tax'));
});

it('teaches a word that was first missed elsewhere before asking it', () => {
  learner.recordReview('abate', false, 'quiz');

  const { exercise } = createStudySession(learner, 'today').getState();

  expect(exercise).toMatchObject({ type: 'lesson', word: { id: 'abate' }, isNew: true });
});

it('has a third of the day left on returning after two thirds', () => {
  learner.settings.changeSettings({ dailyMinutes: 1 });
  createStudySession(learner, 'today').completeStep([], 40_000);

  expect(createStudySession(learner, 'today').getState().context.remainingMs).toBe(20_000);
});

it('does not lengthen the extra minutes at midnight', () => {
  learner.studyDays.addPlanTime(900_000);
  const session = createStudySession(learner, 'extra');
  jest.setSystemTime(new Date(2027, 0, 8, 0, 1));

  session.completeStep([], 60_000);

  expect(session.getState().context.remainingMs).toBe(240_000);
});

it("counts the time on a question's feedback towards the session", () => {
  learner.recordReview('abate', false, 'quiz');
  learner.recordReview('abate', false, 'quiz');
  const session = createStudySession(learner, 'today');
  session.answerQuestion([[]], 3000);

  session.leaveQuestion(5000);

  expect(session.getState().context.session.durationMs).toBe(8000);
});

it('finishes the words already begun after a change of exam', () => {
  const session = createStudySession(learner, 'today');
  session.completeStep([], 1000);

  learner.settings.changeSettings({ selectedExam: 'IELTS' });

  expect(createStudySession(learner, 'today').getState().exercise).toEqual(
    session.getState().exercise,
  );
});

it('continues with the same lesson after a restart', async () => {
  const device = createTestDevice();
  await accessStoredData(device, (stores) => {
    const session = createStudySession(stores, 'today');
    // The classification, then the first lesson.
    session.completeStep([], 1000);
    session.completeStep([], 1000);
  });

  const { exercise } = await readFirstStep(device);

  expect(exercise).toMatchObject({ type: 'lesson', word: getGreWord(1) });
});

describe('a one-minute plan of six due cards', () => {
  const DUE_REVIEW = {
    stability: 8,
    difficulty: 3,
    lastReviewDate: '2026-12-23',
    dueDate: '2027-01-07',
    missCount: 0,
  };
  let device: TestDevice;

  beforeEach(async () => {
    device = await createSignedInDevice();
    await seedProgress(device, GRE_STUDY_ORDER.slice(0, 6), { review: DUE_REVIEW });
    await accessStoredData(device, ({ settings }) =>
      settings.changeSettings({ dailyMinutes: 1, isCardsOnly: true }),
    );
  });

  it('repeats a missed card after three others', async () => {
    const { exercise } = await accessStoredData(device, (stores) => {
      const session = createStudySession(stores, 'today');
      session.completeStep([], 1000);
      for (const { id } of GRE_STUDY_ORDER.slice(1, 4)) session.completeStep([id], 1000);
      return session.getState();
    });

    expect(exercise).toMatchObject({ format: 'card', word: getGreWord(0) });
  });

  it('is complete on a second device once the first has completed it', async () => {
    await accessStoredData(device, (stores) => {
      const session = createStudySession(stores, 'today');
      for (const { id } of GRE_STUDY_ORDER.slice(0, 6)) session.completeStep([id], 10_000);
    });
    await syncDevice(device);

    const { exercise, context } = await readFirstStep(await createSecondDevice(device));

    expect(exercise).toBeUndefined();
    expect(context.progressView.listReviewStates()).toMatchObject(
      Array(6).fill({ lastReviewDate: '2027-01-07' }),
    );
  });
});

describe('a session of the most missed words', () => {
  // The plan has twelve pending lessons, and "zeal" is missed more often than their words.
  beforeEach(() => {
    createStudySession(learner, 'today').completeStep([], 1000);
    learner.recordReview('zeal', false, 'quiz');
    learner.recordReview('zeal', false, 'quiz');
  });

  it("starts with the most missed word, and not with the plan's pending lesson", () => {
    const { exercise } = createStudySession(learner, 'missed').getState();

    expect(exercise).toMatchObject({ type: 'test', word: { id: 'zeal' } });
  });

  it("starts at round 1 whatever the plan's roundNumber is", () => {
    learner.planSession.updateValue({ roundNumber: 3 });

    expect(createStudySession(learner, 'missed').getState().context.session.roundNumber).toBe(1);
  });

  it("leaves the plan's position unchanged", () => {
    const expectedPosition = learner.planSession.getState();

    createStudySession(learner, 'missed').completeStep([], 1000);

    expect(learner.planSession.getState()).toEqual(expectedPosition);
  });

  it('teaches a word that is missed again', () => {
    const session = createStudySession(learner, 'missed');

    session.completeStep([], 1000);

    expect(session.getState().exercise).toMatchObject({ type: 'lesson', word: { id: 'zeal' } });
  });
});
