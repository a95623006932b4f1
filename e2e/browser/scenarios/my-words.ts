import type { Page } from 'playwright-core';

import { clickControl } from '../preview';
import type { CaptureScreen } from './capture';

export async function visitMyWords(page: Page, captureScreen: CaptureScreen): Promise<void> {
  const fillField = (name: string, text: string): Promise<void> =>
    page.getByRole('textbox', { name }).fill(text);

  await page.goto('/browse');
  await clickControl(page, 'New list');
  await fillField('List name', 'Week 1');
  await captureScreen('list-name');
  await clickControl(page, 'Save');
  await captureScreen('list-empty');
  await clickControl(page, 'Type a word');
  await fillField('Word or phrase', 'abate');
  await captureScreen('add-catalog-word');
  await fillField('Word or phrase', 'gudgeon');
  await page.getByText('Use a dictionary meaning').waitFor();
  await captureScreen('add-word');
  await clickControl(page, 'Save');
  await captureScreen('list');
  await clickControl(page, 'List options');
  await captureScreen('list-options');
  await clickControl(page, 'Remove words');
  await captureScreen('list-members');
  await clickControl(page, 'Back');
  await clickControl(page, /^gudgeon/);
  await captureScreen('custom-word');
  await clickControl(page, /^Add to a list/);
  await captureScreen('word-lists');
  await clickControl(page, 'Close');
  await clickControl(page, 'Delete');
  await captureScreen('word-deleted');
}
