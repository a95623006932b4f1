import { screen } from '@testing-library/react-native';

import { advanceTime, changeAppState, pressControl } from '@/e2e/support/interactions';
import { answerQuestions, chooseAnswer, startPractice } from '@/e2e/support/quiz-interactions';
import { renderApp } from '@/e2e/support/render-app';
import { accessStoredData, createGuestDevice, type TestDevice } from '@/e2e/support/test-device';

let device: TestDevice;

// Five questions of 60 s each.
beforeEach(async () => {
  device = await createGuestDevice();
  await accessStoredData(device, ({ settings }) =>
    settings.changeSettings({ defaultQuizCount: 5 }),
  );
  await renderApp(device, '/quiz');
  await startPractice('Timed set', 'Sentence equivalence');
});

describe('the clock', () => {
  it('stops in the background', async () => {
    await advanceTime(2000);

    await changeAppState('background');
    await advanceTime(60_000);
    await changeAppState('active');
    await advanceTime(1000);

    expect(screen.getByLabelText('4 minutes 57 seconds left')).toBeOnTheScreen();
  });

  it('stops on Finish later', async () => {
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

  it('ends the set at zero, with accuracy and time by format', async () => {
    await answerQuestions(device, 1);

    await advanceTime(300_000);

    expect(screen.getByText('1 of 5 correct (20%) · 5:00 a question')).toBeOnTheScreen();
  });
});

it('shows the ungraded answer again on Back', async () => {
  await answerQuestions(device, 1);

  await pressControl('Back');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  expect(screen.queryByText('Correct')).toBeNull();
});

it('finishes without confirmation if every question is answered', async () => {
  await answerQuestions(device, 4, 1);

  expect(screen.getByText('80%')).toBeOnTheScreen();
});

it('asks before it finishes with unanswered questions', async () => {
  await chooseAnswer(device, 'correct');
  for (let index = 0; index < 4; index += 1) await pressControl('Next');

  await pressControl('Finish');
  expect(screen.getByText('You have 4 questions left to answer.')).toBeOnTheScreen();
  await pressControl('Finish anyway');

  expect(screen.getByText('20%')).toBeOnTheScreen();
});
