import type { Page } from 'playwright-core';

import { clickControl, startDrag } from './preview';

type CaptureScreen = (name: string) => Promise<void>;

async function visitOnboarding(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await page.goto('/');
  await captureScreen('welcome');
  await clickControl(page, 'Continue as guest');
  await captureScreen('setup');
  await clickControl(page, 'Start learning');
  await captureScreen('home');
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

/** Uses the app from a fresh install, and calls `captureScreen` on each screen. */
export async function visitEveryScreen(page: Page, captureScreen: CaptureScreen): Promise<void> {
  for (const visitScreens of [visitOnboarding, visitFlashcards, visitWords, visitSettings]) {
    await visitScreens(page, captureScreen);
  }
}
