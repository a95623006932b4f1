import { screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressControl, setOnline } from '@/e2e/support/interactions';
import {
  answerQuestions,
  chooseAnswer,
  readLatestQuiz,
  startPractice,
} from '@/e2e/support/quiz-interactions';
import { renderApp } from '@/e2e/support/render-app';
import {
  accessStoredData,
  createGuestDevice,
  seedProgress,
  type TestDevice,
} from '@/e2e/support/test-device';
import { GRE_STUDY_ORDER } from '@/e2e/support/test-words';

describe('practice for a guest with no network', () => {
  let device: TestDevice;

  beforeEach(async () => {
    jest.useFakeTimers();
    device = await createGuestDevice();
    await setOnline(device, false);
  });

  it('runs from Home to the results', async () => {
    await renderApp(device);
    await pressControl(/^Practice/);

    await answerQuestions(device, 7, 3);

    expect(screen.getByText('70%')).toBeOnTheScreen();
  });

  it('makes each missed word due', async () => {
    await renderApp(device, '/quiz');
    await startPractice('Word drills', 'Meaning');

    await answerQuestions(device, 1, 2);

    await pressControl('Finish later');
    await openTab('Home');
    expect(screen.getByText(/\b2 to review/)).toBeOnTheScreen();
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
    expect(formats).toEqual(['dictation', ...Array<string>(9).fill('typing')]);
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

  it('says that the questions are unofficial and that the GMAT has no vocabulary section', async () => {
    await accessStoredData(device, ({ settings }) =>
      settings.changeSettings({ selectedExam: 'GMAT' }),
    );

    await renderApp(device, '/quiz');

    expect(screen.getByText(/unofficial\. The GMAT has no vocabulary section/)).toBeOnTheScreen();
  });
});
