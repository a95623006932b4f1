import { screen } from '@testing-library/react-native';

import { advanceTime, changeAppState, pressControl, setOnline } from '@/e2e/support/interactions';
import {
  answerQuestions,
  chooseAnswer,
  readLatestQuiz,
  seedAnswers,
  seedPractice,
  startPractice,
} from '@/e2e/support/quiz-interactions';
import { renderApp } from '@/e2e/support/render-app';
import {
  accessStoredData,
  createGuestDevice,
  seedProgress,
  type TestDevice,
} from '@/e2e/support/test-device';
import { createQuizSession, createTimestamp } from '@/e2e/support/test-records';
import { GRE_STUDY_ORDER } from '@/e2e/support/test-words';

let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createGuestDevice();
  await accessStoredData(device, ({ settings }) =>
    settings.changeSettings({ defaultQuizCount: 5 }),
  );
});

describe('practice for a guest with no network', () => {
  beforeEach(() => setOnline(device, false));

  it('runs from Home to the results', async () => {
    await renderApp(device);
    await pressControl(/^Practice/);

    await answerQuestions(device, 3, 2);

    expect(screen.getByText('60%')).toBeOnTheScreen();
  });

  it('does not count the time spent on feedback', async () => {
    await renderApp(device, '/quiz');
    await startPractice('Word drills', 'Meaning');

    await advanceTime(3000);
    await chooseAnswer(device, 'correct');
    await advanceTime(9000);
    await pressControl('Finish later');

    expect((await readLatestQuiz(device)).items[0]?.elapsedMs).toBe(3000);
  });

  it('replaces the remaining dictations on "Can\'t listen now"', async () => {
    await renderApp(device, '/quiz');
    await startPractice('Word drills', 'Listen and spell');
    await answerQuestions(device, 1);

    await pressControl("Can't listen now");

    const formats = (await readLatestQuiz(device)).items.map(({ question }) => question.format);
    expect(formats).toEqual(['dictation', ...Array<string>(4).fill('typing')]);
    expect(screen.getByText('Type the word')).toBeOnTheScreen();
  });

  it('offers drills for a source that has no bank question', async () => {
    await seedProgress(device, GRE_STUDY_ORDER.slice(-4), { favorite: true });
    await renderApp(device, '/quiz');
    await pressControl('Favorites');

    await pressControl(/^Exam practice/);
    expect(screen.getByText(/you'll get word drills/)).toBeOnTheScreen();
    await pressControl('Start');

    expect(screen.getByText('Question 1 of 4')).toBeOnTheScreen();
  });

  it('shows the disclaimer of the GMAT', async () => {
    await accessStoredData(device, ({ settings }) =>
      settings.changeSettings({ selectedExam: 'GMAT' }),
    );

    await renderApp(device, '/quiz');

    expect(screen.getByText(/unofficial\. The GMAT has no vocabulary section/)).toBeOnTheScreen();
  });
});

// Five questions of 60 s each.
describe('a timed set', () => {
  beforeEach(async () => {
    await renderApp(device, '/quiz');
    await startPractice('Timed set', 'Sentence equivalence');
  });

  it('stops its clock in the background', async () => {
    await advanceTime(2000);

    await changeAppState('background');
    await advanceTime(60_000);
    await changeAppState('active');
    await advanceTime(1000);

    expect(screen.getByLabelText('4 minutes 57 seconds left')).toBeOnTheScreen();
  });

  it('stops its clock on Finish later', async () => {
    await advanceTime(2000);

    await pressControl('Finish later');
    await advanceTime(60_000);
    await pressControl(/, Timed set/);

    expect(screen.getByText('4:58')).toBeOnTheScreen();
  });

  it('resumes after a restart, at the first unanswered question', async () => {
    await answerQuestions(device, 1);
    await advanceTime(10_000);

    await renderApp(device, '/quiz');
    await pressControl(/^1 of 5 answered/);

    expect(screen.getByText('4:50')).toBeOnTheScreen();
    expect(screen.getByText('2 of 5')).toBeOnTheScreen();
  });

  it('shows the ungraded answer again on Back', async () => {
    await answerQuestions(device, 1);

    await pressControl('Back');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    expect(screen.queryByText('Correct')).toBeNull();
  });
});

describe('the end of a timed set', () => {
  let quizId: string;

  beforeEach(async () => {
    quizId = await seedPractice(device, { mode: 'timed', format: 'gre-sentence-equivalence' });
  });

  it('shows the accuracy and time by format when the clock reaches zero', async () => {
    await seedAnswers(device, 1);
    await accessStoredData(device, ({ quizzes }) => quizzes.addElapsedTime(quizId, 1, 298_000));
    await renderApp(device, `/quizzes/${quizId}`);

    await advanceTime(2000);

    expect(screen.getByText('1 of 5 correct (20%) · 5:00 a question')).toBeOnTheScreen();
  });

  it('needs no confirmation if every question is answered', async () => {
    await seedAnswers(device, 4);
    await renderApp(device, `/quizzes/${quizId}`);

    await answerQuestions(device, 0, 1);

    expect(screen.getByText('80%')).toBeOnTheScreen();
  });

  it('needs a confirmation if questions are unanswered', async () => {
    await renderApp(device, `/quizzes/${quizId}`);
    await chooseAnswer(device, 'correct');
    for (let index = 0; index < 4; index += 1) await pressControl('Next');

    await pressControl('Finish');
    expect(screen.getByText('You have 4 questions left to answer.')).toBeOnTheScreen();
    await pressControl('Finish anyway');

    expect(screen.getByText('20%')).toBeOnTheScreen();
  });
});

it('returns from the results to the Quiz tab on Done', async () => {
  await seedPractice(device, { mode: 'drill', format: 'meaning' });
  await seedAnswers(device, 4);
  await renderApp(device, '/quiz');
  await pressControl(/^4 of 5 answered/);
  await answerQuestions(device, 1);

  await pressControl('Done');

  expect(screen.getByLabelText('Generate')).toBeOnTheScreen();
});

it('charts an old quiz as the last point when it is completed after ten newer ones', async () => {
  const oldSession = {
    ...createQuizSession(5, createTimestamp(20)),
    createdAt: createTimestamp(0),
  };
  const newerSessions = [0, 1, 2, 3, 4, 0, 1, 2, 3, 4].map((score, index) => {
    const createdAt = createTimestamp(index + 1);
    return { ...createQuizSession(5, createdAt), createdAt, score };
  });
  await accessStoredData(device, ({ collections }) =>
    collections.quizSessions.saveRecords([oldSession, ...newerSessions]),
  );

  await renderApp(device, `/quizzes/${oldSession.id}`);

  expect(
    screen.getByLabelText(
      'Past scores, oldest first: 20%, 40%, 60%, 80%, 0%, 20%, 40%, 60%, 80%, 100%',
    ),
  ).toBeOnTheScreen();
});

describe('a practice that version 1.0 stored', () => {
  async function renderPractice(answerCount: number, subpath = ''): Promise<void> {
    const session = { ...createQuizSession(answerCount), provider: null };
    await accessStoredData(device, ({ collections }) =>
      collections.quizSessions.saveRecords([session]),
    );
    await renderApp(device, `/quizzes/${session.id}${subpath}`);
  }

  it('can be reviewed question by question', async () => {
    await renderPractice(5);

    await pressControl('Review question 2, Correct');
    await pressControl('Next');

    expect(screen.getByText('Review 3 of 5')).toBeOnTheScreen();
    expect(screen.getByText('Explanation 2')).toBeOnTheScreen();
  });

  it('cannot be reviewed through a link before it is completed', async () => {
    await renderPractice(2, '/review?index=4');

    expect(screen.queryByText('Explanation 4')).toBeNull();
  });

  it('can be retried', async () => {
    await renderPractice(5);

    await pressControl('Retry');

    expect(screen.getByText('Question 1 of 5')).toBeOnTheScreen();
  });
});
