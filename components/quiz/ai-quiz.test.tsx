import { screen } from '@testing-library/react-native';

import { waitForSync } from '@/e2e/support/account-interactions';
import { createAiDevice } from '@/e2e/support/ai-interactions';
import { pressControl, setOnline } from '@/e2e/support/interactions';
import { answerQuestions, chooseAnswer } from '@/e2e/support/quiz-interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import { interceptRoute, respondWithError, withholdResponse } from '@/e2e/support/server-faults';
import { seedProgress, type TestDevice } from '@/e2e/support/test-device';
import { GRE_STUDY_ORDER } from '@/e2e/support/test-words';

const FAVORITES = GRE_STUDY_ORDER.slice(0, 4);
let device: TestDevice;

beforeEach(async () => {
  device = await createAiDevice();
  await seedProgress(device, FAVORITES, { favorite: true });
  await renderApp(device, '/quiz');
  await pressControl('Favorites');
});

describe('generation', () => {
  it('gives as many questions as the source has words, if that is fewer than the count', async () => {
    await pressControl('Generate');

    expect(screen.getByText('Question 1 of 4')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await setOnline(device, false);

    expect(screen.getByLabelText('Generate')).toBeDisabled();
  });

  it('continues for a guest after sign-in and consent', async () => {
    await renderGuestApp('/quiz');

    await pressControl('Generate');
    await pressControl('Continue with Google');
    await pressControl('Agree and continue');

    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  });

  it('shows a loader, and can be retried if the app is killed meanwhile', async () => {
    const restoreRoute = interceptRoute(device, '/ai/quiz', withholdResponse);
    await pressControl('Generate');
    expect(screen.getByLabelText('Generating questions')).toBeOnTheScreen();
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

describe('a generated quiz', () => {
  beforeEach(() => pressControl('Generate'));

  it.each([
    ['correct', 'Correct'],
    ['incorrect', 'Not quite'],
  ] as const)(
    'shows the verdict, the right option and the explanation for an answer that is %s',
    async (outcome, verdict) => {
      await chooseAnswer(device, outcome);

      expect(screen.getByText(verdict)).toBeOnTheScreen();
      expect(screen.getByLabelText(/, correct answer$/)).toBeDisabled();
      expect(screen.getByText(/^Sample question/)).toBeOnTheScreen();
    },
  );

  it('resumes after a restart and finishes offline', async () => {
    await answerQuestions(device, 2);
    await setOnline(device, false);
    await renderApp(device, '/quiz');

    await pressControl(/^2 of 4 answered/);
    await answerQuestions(device, 2);

    expect(screen.getByText('100%')).toBeOnTheScreen();
  });
});

describe('the results', () => {
  beforeEach(async () => {
    await pressControl('Generate');
    await answerQuestions(device, 3, 1);
  });

  it('link the missed word to Word Detail', async () => {
    await pressControl(new RegExp(`^(${FAVORITES.map((word) => word.headword).join('|')}), `));

    expect(screen.getByLabelText(/^Pronounce/)).toBeOnTheScreen();
  });

  it('start a new session on Retry with no network, and chart both scores', async () => {
    await setOnline(device, false);

    await pressControl('Retry');
    await answerQuestions(device, 4);

    expect(screen.getByLabelText('Past scores, oldest first: 75%, 100%')).toBeOnTheScreen();
  });

  it('return to the Quiz tab on Done', async () => {
    await pressControl('Done');

    expect(screen.getByLabelText('Generate')).toBeOnTheScreen();
  });

  it('can be reopened on another device', async () => {
    await waitForSync();
    await renderApp(await createAiDevice({ server: device.server }), '/quizzes');

    await pressControl(/^3 \/ 4 · 75%/);

    expect(screen.getByText('Missed words')).toBeOnTheScreen();
  });
});
