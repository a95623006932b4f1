import { createSecondDevice, loadAccount } from '@/e2e/support/account-data';
import { signInAndSync, syncAllDevices } from '@/e2e/support/device-sync';
import { interceptRoute, respondWithError } from '@/e2e/support/server-faults';
import { listStoredReviews, runAfterLaunch } from '@/e2e/support/study-data';
import {
  accessStoredData,
  createGuestDevice,
  createSignedInDevice,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { createAnswer, createTestSession, findTestQuestion } from '@/e2e/support/test-questions';
import { GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import type { Answer } from '@/shared/questions/question';
import type { PracticeMode } from '@/shared/quiz/practice-session';

const TWO_BLANKS = findTestQuestion(
  'gre-text-completion',
  ({ parts, wordIds }) => parts.length === 2 && wordIds.length === 2,
);
const [FIRST_WORD_ID = '', SECOND_WORD_ID = ''] = TWO_BLANKS.wordIds;
const [FIRST_CORRECT = []] = createAnswer(TWO_BLANKS, 'correct');
const [, SECOND_INCORRECT = []] = createAnswer(TWO_BLANKS, 'incorrect');
let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createGuestDevice();
});

/** Answers `TWO_BLANKS`, the first of a new session's two questions, and returns the session's ID. */
function answerFirstQuestion(mode: PracticeMode, answer: Answer): Promise<string> {
  const session = createTestSession(mode, [TWO_BLANKS, findTestQuestion('cat-reading')]);
  return runAfterLaunch(device, ({ collections, quizzes }) => {
    collections.practiceSessions.saveRecords([session]);
    quizzes.answerQuestion(session.id, 0, answer);
    return session.id;
  });
}

async function readRatingsByWordId(): Promise<Record<string, string>> {
  const reviews = await listStoredReviews(device);
  return Object.fromEntries(reviews.map(({ wordId, rating }) => [wordId, rating]));
}

it('reviews each tested word by its own part, and no distractor', async () => {
  await answerFirstQuestion('exam', [FIRST_CORRECT, SECOND_INCORRECT]);

  expect(await readRatingsByWordId()).toEqual({
    [FIRST_WORD_ID]: 'recall',
    [SECOND_WORD_ID]: 'miss',
  });
});

it("adds only the missed word to today's reviews", async () => {
  await answerFirstQuestion('exam', [FIRST_CORRECT, SECOND_INCORRECT]);

  const { reviewQueue } = await runAfterLaunch(device, ({ planOverview, clock }) =>
    planOverview.getState().getOverview(clock.getToday()),
  );

  expect(reviewQueue).toMatchObject([{ id: SECOND_WORD_ID }]);
});

it("asks a list of another exam's words in the formats of selectedExam, and in drills", async () => {
  const quiz = await runAfterLaunch(device, async ({ settings, myWords, quizzes }) => {
    settings.changeSettings({ selectedExam: 'IELTS' });
    const listId = myWords.createList({ name: 'Class', isStudiedFirst: false });
    myWords.addToList(
      listId,
      GRE_STUDY_ORDER.slice(0, 10).map((word) => word.id),
    );
    const quizId = await quizzes.createPractice({
      mode: 'exam',
      exam: null,
      filter: 'all',
      group: { type: 'list', id: listId },
      questionCount: 10,
    });
    return quizzes.getState().getQuiz(quizId);
  });

  expect(quiz?.items.map(({ question }) => question.format)).toEqual(
    Array(10).fill(expect.stringMatching(/^(ielts-.+|meaning|blank|synonym)$/)),
  );
});

describe('a timed set', () => {
  it('records no review before it ends', async () => {
    await answerFirstQuestion('timed', [FIRST_CORRECT, SECOND_INCORRECT]);

    expect(await listStoredReviews(device)).toEqual([]);
  });

  it('records no review for an unanswered question or blank', async () => {
    const quizId = await answerFirstQuestion('timed', [FIRST_CORRECT, []]);

    await accessStoredData(device, ({ quizzes }) => quizzes.finishTimedSet(quizId));

    expect(await readRatingsByWordId()).toEqual({ [FIRST_WORD_ID]: 'recall' });
  });

  it('records its reviews once if it is finished twice', async () => {
    const quizId = await answerFirstQuestion('timed', [FIRST_CORRECT, SECOND_INCORRECT]);

    await accessStoredData(device, ({ quizzes }) => quizzes.finishTimedSet(quizId));
    await accessStoredData(device, ({ quizzes }) => quizzes.finishTimedSet(quizId));

    expect(await listStoredReviews(device)).toHaveLength(2);
  });
});

describe('a timed set that is answered on a second device', () => {
  let secondDevice: TestDevice;
  let quizId: string;

  const finishSet = (finishingDevice: TestDevice): Promise<void> =>
    accessStoredData(finishingDevice, ({ quizzes }) => quizzes.finishTimedSet(quizId));

  beforeEach(async () => {
    device = await createSignedInDevice();
    quizId = await answerFirstQuestion('timed', []);
    await syncDevice(device);
    secondDevice = await createSecondDevice(device);
    jest.advanceTimersByTime(1000);
    await accessStoredData(secondDevice, ({ quizzes }) =>
      quizzes.answerQuestion(quizId, 0, [FIRST_CORRECT, []]),
    );
  });

  describe.each(['finished', 'answered'])('if the %s copy syncs first', (firstCopy) => {
    beforeEach(async () => {
      await finishSet(device);
      await syncDevice(firstCopy === 'finished' ? device : secondDevice);
      await syncAllDevices(device, secondDevice);
    });

    it('has the answer on the device that finished it', async () => {
      const quiz = await accessStoredData(device, ({ quizzes }) =>
        quizzes.getState().getQuiz(quizId),
      );

      expect(quiz).toMatchObject({
        status: 'completed',
        items: [{ answer: [FIRST_CORRECT, []] }, { answer: null }],
      });
    });

    it("records the answer's review once", async () => {
      expect(await listStoredReviews(device)).toMatchObject([{ wordId: FIRST_WORD_ID }]);
    });
  });

  it("records the answer's review once if both devices finish it", async () => {
    await finishSet(device);
    await finishSet(secondDevice);

    await syncAllDevices(device, secondDevice);

    expect(await listStoredReviews(device)).toMatchObject([{ wordId: FIRST_WORD_ID }]);
  });

  it('records no second review of an answer that the finished copy has', async () => {
    await syncAllDevices(device, secondDevice);
    await accessStoredData(secondDevice, ({ quizzes }) => quizzes.addElapsedTime(quizId, 0, 1000));
    await finishSet(device);

    await syncAllDevices(device, secondDevice);

    expect(await listStoredReviews(device)).toMatchObject([{ wordId: FIRST_WORD_ID }]);
  });

  it('records no review until a device finishes it', async () => {
    await accessStoredData(device, ({ quizzes }) => quizzes.addElapsedTime(quizId, 0, 1000));

    await syncAllDevices(device, secondDevice);

    expect(await listStoredReviews(device)).toEqual([]);
  });
});

it('asks all 100 questions of a format in four launches of 25', async () => {
  const setup = { mode: 'exam', exam: 'CAT', filter: 'all', questionCount: 25 } as const;
  const askedIds = new Set<string>();

  for (let launchIndex = 0; launchIndex < 4; launchIndex += 1) {
    await runAfterLaunch(device, async ({ quizzes }) => {
      const quizId = await quizzes.createPractice(setup);
      const items = quizzes.getState().getQuiz(quizId)?.items ?? [];
      items.forEach(({ question }, index) => {
        askedIds.add(question.id);
        quizzes.answerQuestion(quizId, index, createAnswer(question, 'incorrect'));
      });
    });
  }

  expect(askedIds.size).toBe(100);
});

it("keeps an account's later result of a question that the guest also answered", async () => {
  await answerFirstQuestion('exam', [FIRST_CORRECT, SECOND_INCORRECT]);
  jest.advanceTimersByTime(1000);
  const accountDevice = await createSignedInDevice({ server: device.server });
  await runAfterLaunch(accountDevice, ({ questionResults }) =>
    questionResults.recordResult(TWO_BLANKS, { isCorrect: true, credit: 1 }),
  );
  await syncDevice(accountDevice);

  await signInAndSync(device);

  expect(
    await accessStoredData(device, ({ questionResults }) =>
      questionResults.getResult(TWO_BLANKS.id),
    ),
  ).toMatchObject({ isCorrect: true });
});

it('stores no AI quiz that the daily limit refuses, even if a sync precedes the refusal', async () => {
  device = await createSignedInDevice();
  const { learner, quizGenerator, sync, database } = await loadAccount(device);
  interceptRoute(device, '/ai/quiz', async (request) => {
    await sync.runSync();
    return respondWithError('ai_limit_reached')(request);
  });
  const session = learner.quizzes.createAiQuiz(
    { exam: 'GRE', filter: 'all', questionCount: 5 },
    'A',
  );

  await expect(quizGenerator.generateQuestions(session)).rejects.toThrow();
  await sync.runSync();
  await database.flushWrites();

  for (const syncedDevice of [device, await createSecondDevice(device)]) {
    expect(
      await accessStoredData(syncedDevice, ({ quizzes }) => quizzes.getState().listQuizzes()),
    ).toEqual([]);
  }
});
