import type { Page } from 'playwright-core';

import { clickControl } from '../preview';
import type { CaptureScreen } from './capture';

export async function visitWordGroups(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await page.goto('/words');
  await captureScreen('words-top');
  await clickControl(page, /^Browse/);
  await captureScreen('browse');
  await clickControl(page, /^The environment/);
  await clickControl(page, 'Flashcards');
  await captureScreen('group-flashcards');
  await clickControl(page, 'Back');
  await captureScreen('group-topic');
  await clickControl(page, 'Quiz');
  await captureScreen('group-quiz');
  await page.goto('/browse');
  await page.getByRole('textbox').fill('zzz');
  await page.getByText('Nothing here matches').waitFor();
  await captureScreen('browse-empty');
  await page.getByRole('textbox').fill('corpor');
  await clickControl(page, /^corp, corpor/);
  await captureScreen('group-root');
}
