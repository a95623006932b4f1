import type { Page } from 'playwright-core';

import { clickControl, startDrag } from './preview';

type CaptureScreen = (name: string) => Promise<void>;

async function visitOnboarding(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await page.goto('/');
  await captureScreen('welcome');
  await clickControl(page, 'Continue as guest');
  await captureScreen('setup');
  await clickControl(page, 'Start learning');
  await captureScreen('home-first-launch');
}

async function visitFlashcards(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await clickControl(page, 'Flashcards');
  await captureScreen('flashcard-front');
  await startDrag(page, 90);
  await captureScreen('flashcard-drag');
  await page.mouse.up();
  await captureScreen('flashcard-next');
  await clickControl(page, 'Flip card');
  await captureScreen('flashcard-back');
  await clickControl(page, 'Deck options');
  await captureScreen('deck-options');
  await clickControl(page, 'Done');
  await clickControl(page, 'Search');
  await page.getByPlaceholder('Search cards').fill('macabre');
  await page.getByText('1 / 1', { exact: true }).waitFor();
  await clickControl(page, 'Mastered');
  await captureScreen('deck-summary');
}

async function visitWords(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await clickControl(page, 'Words');
  await page.getByRole('slider').getByText('M').click();
  await clickControl(page, /^machination/);
  await clickControl(page, 'Favorite');
  await clickControl(page, 'Bookmark');
  await captureScreen('word-detail');
  await clickControl(page, 'Back');
  await captureScreen('words');
  await page.getByRole('textbox').fill('zzz');
  await captureScreen('words-empty');
  await clickControl(page, 'Clear filters');
}

async function visitSettings(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await clickControl(page, 'Settings');
  await captureScreen('settings');
  await clickControl(page, 'Reset mastered');
  await captureScreen('reset-confirmation');
  await clickControl(page, 'Cancel');
  await clickControl(page, 'About Wordlark');
  await captureScreen('about');
  await page.goto('/word/no-such-word');
  await captureScreen('not-found');
}

async function visitAssistant(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await captureScreen('ai-consent');
  await clickControl(page, 'Agree and continue');
  await page.getByLabel('Copy answer').waitFor();
  await captureScreen('ask-answer');
  await clickControl(page, /recite options/);
  await captureScreen('recite-options');
  await clickControl(page, 'Done');
  await clickControl(page, 'History');
  await captureScreen('history');
  await page.goto('/');
  await clickControl(page, /^Inside the shorter GRE/);
  await captureScreen('ask-prompt');
  await page.context().setOffline(true);
  await captureScreen('ask-offline');
  await page.context().setOffline(false);
  await clickControl(page, 'Back');
}

async function visitQuiz(page: Page, captureScreen: CaptureScreen): Promise<void> {
  async function answerAllQuestions(): Promise<void> {
    for (let questionIndex = 0; questionIndex < 10; questionIndex += 1) {
      await page.getByTestId('answer-option').first().click();
      if (questionIndex === 3) await captureScreen('quiz-question');
      await clickControl(page, /Next question|See results/);
    }
  }

  await clickControl(page, 'Quiz');
  await captureScreen('quiz-setup');
  await clickControl(page, 'Generate');
  await answerAllQuestions();
  await clickControl(page, 'Retry');
  await answerAllQuestions();
  await captureScreen('quiz-results');
  await clickControl(page, 'Done');

  await page.route('**/ai/quiz', (route) =>
    captureScreen('quiz-generating').then(() => route.abort()),
  );
  await clickControl(page, 'Generate');
  await page.getByLabel('Retry').waitFor();
  await captureScreen('quiz-failed');
  await clickControl(page, 'Back');
  await clickControl(page, 'Past quizzes');
  await captureScreen('past-quizzes');
  await clickControl(page, 'Back');
}

async function visitPlan(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await clickControl(page, 'Home');
  await clickControl(page, 'Set exam date');
  await clickControl(page, '8 weeks');
  await captureScreen('plan');
  await clickControl(page, /^Skip words/);
  await captureScreen('placement');
  await clickControl(page, "I don't know");
  await clickControl(page, "I don't know");
  await captureScreen('placement-result');

  await page.goto('/study');
  await captureScreen('study-front');
  for (const answer of ['Got it', 'Again', 'Got it', 'Again']) {
    await clickControl(page, 'Show meaning');
    await clickControl(page, answer);
  }
  await clickControl(page, 'Show meaning');
  await captureScreen('study-back');
  await clickControl(page, 'Finish later');
  await captureScreen('home');
  await clickControl(page, /^Progress/);
  await captureScreen('progress');
  await clickControl(page, 'Study these words');
  for (const name of ['Show meaning', 'Got it', 'Show meaning', 'Got it'])
    await clickControl(page, name);
  await captureScreen('study-summary');

  await page.goto('/import');
  await page.getByLabel('Word list').fill('1. Abate (v)\n2. candour\n3. blorft');
  await captureScreen('import');
  await clickControl(page, 'Find these words');
  await captureScreen('import-result');
}

async function visitUpgrades(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await page.goto('/word/petrichor');
  await page.getByRole('dialog').waitFor();
  await captureScreen('unlock');
  await clickControl(page, 'Get all bonus words');
  await clickControl(page, /^Get Ad-free/);
  await captureScreen('upgrades');

  await page.goto('/word/abate');
  const json = { error: { code: 'ai_limit_reached', message: '' } };
  await page.route('**/ai/ask', (route) => route.fulfill({ status: 429, json }));
  await clickControl(page, 'Mnemonic');
  await page.getByRole('dialog').waitFor();
  await captureScreen('ai-limit');
  await clickControl(page, "I'll wait");
  await captureScreen('ask-failed');
  await page.goto('/');
}

/** Uses the app from a fresh install, and calls `captureScreen` on each screen. */
export async function visitEveryScreen(
  page: Page,
  providerName: 'Google' | 'Apple',
  captureScreen: CaptureScreen,
): Promise<void> {
  for (const visitScreens of [visitOnboarding, visitFlashcards, visitWords, visitPlan]) {
    await visitScreens(page, captureScreen);
  }
  await page.goto('/word/obdurate');
  await clickControl(page, 'Sage');
  await clickControl(page, 'Use in a sentence');
  await captureScreen('sign-in');
  await clickControl(page, `Continue with ${providerName}`);
  await page.getByRole('dialog').waitFor();
  for (const visitScreens of [visitAssistant, visitQuiz, visitUpgrades, visitSettings]) {
    await visitScreens(page, captureScreen);
  }
}
