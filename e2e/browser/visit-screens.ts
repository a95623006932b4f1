import type { Page } from 'playwright-core';

import { clickControl } from './preview';
import { visitAssistant } from './scenarios/assistant';
import type { CaptureScreen } from './scenarios/capture';
import { visitFlashcards, visitLongestWord } from './scenarios/flashcards';
import { visitImport } from './scenarios/import';
import { visitLookUp } from './scenarios/look-up';
import { visitMyWords } from './scenarios/my-words';
import { visitOnboarding } from './scenarios/onboarding';
import { visitPlan, visitStudy } from './scenarios/plan';
import { visitPractice, visitQuiz } from './scenarios/quiz';
import { visitAccountDeletion, visitSettings, visitStorageWarning } from './scenarios/settings';
import { visitUpgrades } from './scenarios/upgrades';
import { visitWordGroups } from './scenarios/word-groups';
import { visitWords } from './scenarios/words';

/**
 * Uses the app from a fresh install, and calls `onScreen` once each screen is laid out. `page` needs
 * `installDisplayTools`. The account is deleted at the end, so the server keeps no state.
 */
export async function visitEveryScreen(
  page: Page,
  providerName: 'Google' | 'Apple',
  onScreen: CaptureScreen,
): Promise<void> {
  async function captureScreen(name: string): Promise<void> {
    await page.getByRole('heading').first().waitFor();
    await page.evaluate(() => window.displayTools.waitForStableLayout());
    await onScreen(name);
  }

  for (const visitScreens of [
    visitOnboarding,
    visitFlashcards,
    visitLongestWord,
    visitWords,
    visitPlan,
    visitStudy,
    visitWordGroups,
    visitMyWords,
    visitLookUp,
    visitImport,
  ]) {
    await visitScreens(page, captureScreen);
  }
  await page.goto('/word/obdurate');
  await clickControl(page, 'Sage');
  await clickControl(page, 'Use in a sentence');
  await captureScreen('sign-in');
  await clickControl(page, `Continue with ${providerName}`);
  await page.getByRole('dialog').waitFor();
  for (const visitScreens of [
    visitAssistant,
    visitQuiz,
    visitPractice,
    visitUpgrades,
    visitSettings,
    visitStorageWarning,
    visitAccountDeletion,
  ]) {
    await visitScreens(page, captureScreen);
  }
}
