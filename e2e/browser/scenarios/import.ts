import type { Page } from 'playwright-core';

import { clickControl } from '../preview';
import type { CaptureScreen } from './capture';

const PASTED_LINES = [
  'Word,Meaning',
  'emissions,emisiones',
  'sustainible,sostenible',
  'tuition fees,tasas de matrícula',
  'blorft,',
];

export async function visitImport(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await page.goto('/import');
  await page.getByLabel('Word list').fill(PASTED_LINES.join('\n'));
  await captureScreen('import');
  await clickControl(page, 'Find these words');
  await page.getByLabel('List name').fill('Class list, week 4');
  await captureScreen('import-preview');
  await clickControl(page, 'Word: Column A');
  await captureScreen('import-columns');
  await clickControl(page, /^Column A/);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByLabel('Show 1 skipped line').scrollIntoViewIfNeeded();
  await page.getByLabel('Edit sustainible').scrollIntoViewIfNeeded();
  await captureScreen('import-to-check');
  await clickControl(page, 'Edit sustainible');
  await captureScreen('import-entry');
}
