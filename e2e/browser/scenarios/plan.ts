import type { Page } from 'playwright-core';

import { getGreWord } from '@/e2e/support/test-words';

import { clickControl } from '../preview';
import type { CaptureScreen } from './capture';

export async function visitPlan(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await clickControl(page, 'Home');
  await clickControl(page, /^Set exam date/);
  await clickControl(page, '8 weeks');
  await captureScreen('plan');
  await page.goto('/levels');
  await captureScreen('levels');
  await clickControl(page, /You are here/);
  await captureScreen('level');
}

/** Completes exercises until `text` is on screen. Each question is missed, and each card is recalled. */
async function studyUntil(page: Page, text: string): Promise<void> {
  while (!(await page.getByText(text, { exact: true }).isVisible())) {
    await clickControl(page, /^(Next|Next round|I don't know|Show meaning|Got it)$/);
    await page.evaluate(() => window.displayTools.waitForStableLayout());
  }
}

async function toggleCardsOnly(page: Page): Promise<void> {
  for (const name of ['Settings', /^Cards only/, 'Home']) await clickControl(page, name);
}

export async function visitStudy(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await page.goto('/study');
  // The second claim of a first day is the one that is checked.
  for (const index of [1, 2]) await clickControl(page, getGreWord(index).headword);
  await captureScreen('study-classification');
  await clickControl(page, 'Learn the other 10');
  await captureScreen('study-question');
  await clickControl(page, "I don't know");
  await captureScreen('study-feedback');
  await studyUntil(page, 'New word');
  await captureScreen('study-lesson');
  await studyUntil(page, 'Once more');
  await captureScreen('study-repeated-lesson');
  await studyUntil(page, 'Round 1 done');
  await captureScreen('study-round-summary');
  await clickControl(page, 'Finish later');
  await captureScreen('home');

  // A first day has no card otherwise.
  await toggleCardsOnly(page);
  await clickControl(page, /^Progress/);
  await captureScreen('progress');
  await clickControl(page, 'Study these words');
  await studyUntil(page, 'Show meaning');
  await captureScreen('study-front');
  await clickControl(page, 'Show meaning');
  await captureScreen('study-back');
  await studyUntil(page, 'Well done');
  await captureScreen('study-summary');
  await page.goto('/');
  await toggleCardsOnly(page);
}
