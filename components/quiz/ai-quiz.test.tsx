import { screen } from '@testing-library/react-native';

import { loadAccount } from '@/e2e/support/account-data';
import { waitForSync } from '@/e2e/support/account-interactions';
import { createAiDevice } from '@/e2e/support/ai-interactions';
import { pressControl, setOnline } from '@/e2e/support/interactions';
import { answerQuestions, chooseAnswer, seedAnswers } from '@/e2e/support/quiz-interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import { interceptRoute, respondWithError, withholdResponse } from '@/e2e/support/server-faults';
import {
  accessStoredData,
  createGuestDevice,
  seedProgress,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { quizRequestSchema } from '@/shared/assistant/ai-protocol';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';

const FAVORITES = GRE_STUDY_ORDER.slice(0, 4);
let device: TestDevice;

beforeEach(async () => {
  device = await createAiDevice();
  await seedProgress(device, FAVORITES, { favorite: true });
});

/** Generates a quiz of `FAVORITES` without a screen, and returns its ID. */
async function seedAiQuiz(): Promise<string> {
  const { learner, quizGenerator, database } = await loadAccount(device);
  const setup = { exam: 'GRE', filter: 'favorites', questionCount: FAVORITES.length } as const;
  const session = learner.quizzes.createAiQuiz(setup, 'A');
  await quizGenerator.generateQuestions(session);
  await database.flushWrites();
  return session.id;
}

describe('generation', () => {
  beforeEach(async () => {
    await renderApp(device, '/quiz');
    await pressControl('Favorites');
  });

  it('gives as many questions as the source has words, if that is fewer than the count', async () => {
    await pressControl('Generate');

    expect(screen.getByText('Question 1 of 4')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await setOnline(device, false);

    expect(screen.getByLabelText('Generate')).toBeDisabled();
  });

  it('shows a loader', async () => {
    interceptRoute(device, '/ai/quiz', withholdResponse);

    await pressControl('Generate');

    expect(screen.getByLabelText('Generating questions')).toBeOnTheScreen();
  });

  it('can be retried if the app is killed before the response', async () => {
    const restoreRoute = interceptRoute(device, '/ai/quiz', withholdResponse);
    await pressControl('Generate');
    restoreRoute();

    await renderApp(device, '/quiz');
    await pressControl(/^Waiting for questions/);
    await pressControl('Retry');

    expect(screen.getByText('Question 1 of 4')).toBeOnTheScreen();
  });

  it('can be retried on another device after it failed', async () => {
    const restoreRoute = interceptRoute(device, '/ai/quiz', respondWithError('upstream_failed'));
    await pressControl('Generate');
    expect(screen.getByText(/assistant couldn't answer/)).toBeOnTheScreen();
    await waitForSync();
    restoreRoute();

    await renderApp(await createAiDevice({ server: device.server }), '/quizzes');
    await pressControl(/^Couldn't be written/);
    await pressControl('Retry');

    expect(screen.getByText('Question 1 of 4')).toBeOnTheScreen();
  });
});

it('continues the generation for a guest after sign-in and consent', async () => {
  await renderGuestApp('/quiz');

  await pressControl('Generate');
  await pressControl('Continue with Google');
  await pressControl('Agree and continue');

  expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
});

describe('Generate, for an IELTS guest who signs in to an SAT account', () => {
  let guest: TestDevice;

  beforeEach(async () => {
    const accountDevice = await createAiDevice();
    await accessStoredData(accountDevice, ({ settings }) =>
      settings.changeSettings({ selectedExam: 'SAT' }),
    );
    await syncDevice(accountDevice);
    guest = await createGuestDevice({ server: accountDevice.server });
    await accessStoredData(guest, ({ settings }) =>
      settings.changeSettings({ selectedExam: 'IELTS' }),
    );
  });

  it('requests SAT words in SAT style', async () => {
    const quizRoute = jest.fn(guest.server);
    interceptRoute(guest, '/ai/quiz', quizRoute);
    await renderApp(guest, '/quiz');

    await pressControl('Generate');
    await pressControl('Continue with Google');

    const request = quizRequestSchema.parse(JSON.parse(String(quizRoute.mock.lastCall?.[0].data)));
    const satWordIds = bundledCatalog.listWords('SAT').map((word) => word.id);
    expect(request.exam).toBe('SAT');
    expect(satWordIds).toEqual(expect.arrayContaining(request.wordIds));
  });

  it('stays on Quiz setup if the source has too few SAT words', async () => {
    const favorites = bundledCatalog
      .listWords('IELTS')
      .filter(({ exams }) => !exams.includes('SAT'));
    await seedProgress(guest, favorites.slice(0, 10), { favorite: true });
    await renderApp(guest, '/quiz');
    await pressControl('Favorites');

    await pressControl('Generate');
    await pressControl('Continue with Google');

    expect(screen.getByLabelText('Generate')).toBeDisabled();
  });
});

describe('Generate at the daily limit', () => {
  beforeEach(async () => {
    const restoreRoute = interceptRoute(device, '/ai/quiz', respondWithError('ai_limit_reached'));
    await renderApp(device, '/quiz');
    await pressControl('Generate');
    restoreRoute();
  });

  it('continues once AI Plus is bought in the limit sheet', async () => {
    await pressControl(/^Get AI Plus/);

    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  });

  it('lists no quiz if the learner declines AI Plus', async () => {
    await pressControl("I'll wait");

    await renderApp(device, '/quizzes');

    expect(screen.getByText('No quizzes yet')).toBeOnTheScreen();
  });
});

describe('a generated quiz', () => {
  it.each([
    ['correct', 'Correct'],
    ['incorrect', 'Not quite'],
  ] as const)(
    'shows the verdict, the right option and the explanation for an answer that is %s',
    async (outcome, verdict) => {
      await renderApp(device, `/quizzes/${await seedAiQuiz()}`);

      await chooseAnswer(device, outcome);

      expect(screen.getByText(verdict)).toBeOnTheScreen();
      expect(screen.getByLabelText(/, correct answer$/)).toBeDisabled();
      expect(screen.getByText(/^Sample question/)).toBeOnTheScreen();
    },
  );

  it('can be completed offline after a restart', async () => {
    await seedAiQuiz();
    await seedAnswers(device, 2);
    await setOnline(device, false);
    await renderApp(device, '/quiz');

    await pressControl(/^2 of 4 answered/);
    await answerQuestions(device, 2);

    expect(screen.getByText('100%')).toBeOnTheScreen();
  });
});

describe('the results', () => {
  let quizId: string;

  beforeEach(async () => {
    quizId = await seedAiQuiz();
    await seedAnswers(device, 3, 1);
  });

  it('link the missed word to Word Detail', async () => {
    await renderApp(device, `/quizzes/${quizId}`);

    await pressControl(new RegExp(`^(${FAVORITES.map((word) => word.headword).join('|')}), `));

    expect(screen.getByLabelText(/^Pronounce/)).toBeOnTheScreen();
  });

  it('chart both scores after a Retry with no network', async () => {
    await setOnline(device, false);
    await renderApp(device, `/quizzes/${quizId}`);

    await pressControl('Retry');
    await answerQuestions(device, 4);

    expect(screen.getByLabelText('Past scores, oldest first: 75%, 100%')).toBeOnTheScreen();
  });

  it('can be reopened on another device', async () => {
    await syncDevice(device);
    await renderApp(await createAiDevice({ server: device.server }), '/quizzes');

    await pressControl(/^3 \/ 4 · 75%/);

    expect(screen.getByText('Missed words')).toBeOnTheScreen();
  });
});
