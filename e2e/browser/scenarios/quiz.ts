import type { Page } from 'playwright-core';

import { clickControl, clickLocator } from '../preview';
import { captureOffline, type CaptureScreen } from './capture';

export async function visitQuiz(page: Page, captureScreen: CaptureScreen): Promise<void> {
  async function answerAllQuestions(screenName?: string): Promise<void> {
    for (let questionIndex = 0; questionIndex < 10; questionIndex += 1) {
      await clickLocator(page.getByTestId('answer-option').first());
      if (screenName) await captureScreen(screenName);
      await clickControl(page, /Next question|See results/);
    }
  }

  await clickControl(page, 'Quiz');
  await captureScreen('quiz-setup');
  await page.getByLabel('Generate').scrollIntoViewIfNeeded();
  await captureOffline(page, () => captureScreen('quiz-offline'));
  await clickControl(page, 'Past quizzes');
  await captureScreen('past-quizzes-empty');
  await clickControl(page, 'Back');
  await clickControl(page, 'Generate');
  // The order is random, so only capturing every question always includes the longest headword.
  await answerAllQuestions('quiz-question');
  await clickControl(page, 'Retry');
  await answerAllQuestions();
  await captureScreen('quiz-results');
  await clickControl(page, 'Done');

  await page.route('**/ai/quiz', (route) =>
    captureScreen('quiz-generating').then(() => route.abort('internetdisconnected')),
  );
  await clickControl(page, 'Generate');
  await page.getByLabel('Retry').waitFor();
  await captureScreen('quiz-failed');
  await clickControl(page, 'Back');
  await clickControl(page, 'Past quizzes');
  await captureScreen('past-quizzes');
  await clickControl(page, 'Back');
}

export async function visitPractice(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await clickControl(page, /^Timed set,/);
  await captureScreen('practice-formats');
  await clickControl(page, 'Start');
  await clickLocator(page.getByTestId('answer-option').first());
  await captureScreen('timed-question');
  for (let questionIndex = 1; questionIndex < 10; questionIndex += 1)
    await clickControl(page, 'Next');
  await clickControl(page, 'Finish');
  await captureScreen('timed-confirmation');
  await clickControl(page, 'Finish anyway');
  await captureScreen('timed-results');
  await clickControl(page, /^Review question 1,/);
  await captureScreen('quiz-review');
  await clickControl(page, 'Close review');
  await captureScreen('quiz-question-list');
  await clickControl(page, 'Done');

  await clickControl(page, /^Exam practice,/);
  await clickControl(page, 'Start');
  await page.getByTestId('answer-option').first().waitFor();
  await captureScreen('practice-question');
}
