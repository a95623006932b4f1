import type { Page } from 'playwright-core';

import { getGreWord } from '@/e2e/support/test-words';

import { clickControl, startDrag } from '../preview';
import type { CaptureScreen } from './capture';

const LONGEST_HEADWORD = 'floccinaucinihilipilification';

export async function visitFlashcards(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await clickControl(page, 'Flashcards');
  await captureScreen('flashcard-front');
  await startDrag(page, 90);
  await captureScreen('flashcard-drag');
  await page.mouse.up();
  await page.getByTestId('card-face').getByText(getGreWord(1).headword).waitFor();
  await captureScreen('flashcard-next');
  await clickControl(page, 'Flip card');
  await captureScreen('flashcard-back');
  await clickControl(page, 'Deck options');
  await captureScreen('deck-options');
  await clickControl(page, 'Done');
}

export async function visitLongestWord(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await page.goto(`/word/${LONGEST_HEADWORD}`);
  await clickControl(page, 'Watch ad to unlock');
  await page.getByLabel(`Pronounce ${LONGEST_HEADWORD}`).waitFor();
  await captureScreen('longest-word-detail');
  await page.goto('/flashcards');
  await clickControl(page, 'Search');
  await page.getByPlaceholder('Search cards').fill(LONGEST_HEADWORD);
  await page.getByText('1 / 1', { exact: true }).waitFor();
  await captureScreen('longest-word-front');
  await clickControl(page, 'Flip card');
  await captureScreen('longest-word-back');
  await clickControl(page, 'Mastered');
  await page.getByText('Deck finished').waitFor();
  await captureScreen('deck-summary');
}
