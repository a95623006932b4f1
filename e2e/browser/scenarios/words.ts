import type { Page } from 'playwright-core';

import { clickControl } from '../preview';
import { captureOffline, type CaptureScreen } from './capture';

export async function visitWords(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await clickControl(page, 'Words');
  await page.getByRole('slider').getByText('M').click();
  await clickControl(page, /^machination/);
  await clickControl(page, 'Favorite');
  await clickControl(page, 'Bookmark');
  await captureScreen('word-detail');
  await page.getByRole('textbox', { name: 'My note' }).fill('A machine that plots');
  await captureScreen('word-note');
  await clickControl(page, 'Done');
  await captureOffline(page, () => captureScreen('word-detail-offline'));
  await clickControl(page, 'Back');
  await captureScreen('words');
  await clickControl(page, 'Exam: GRE');
  await captureScreen('exam-sheet');
  await clickControl(page, 'Close');
  await page.getByRole('textbox').fill('zzz');
  await page.getByText('No words match these filters').waitFor();
  await captureScreen('words-empty');
  await page.getByRole('textbox').fill('wellbeing');
  await page.getByTestId('word-row-well-being').waitFor();
  await captureScreen('words-other-exams');
  await clickControl(page, 'Clear filters');
}
