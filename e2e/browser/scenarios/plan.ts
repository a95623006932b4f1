import type { Page } from 'playwright-core';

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

export async function visitStudy(page: Page, captureScreen: CaptureScreen): Promise<void> {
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
  await page.getByText('Well done').waitFor();
  await captureScreen('study-summary');
}
