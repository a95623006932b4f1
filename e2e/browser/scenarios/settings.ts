import type { Page } from 'playwright-core';

import { clickControl } from '../preview';
import type { CaptureScreen } from './capture';

export async function visitSettings(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await clickControl(page, 'Settings');
  await captureScreen('settings');
  await clickControl(page, /^Daily reminder/);
  await page.getByLabel(/^Reminder time/).scrollIntoViewIfNeeded();
  await captureScreen('reminder');
  await page.getByLabel('Pronunciation').scrollIntoViewIfNeeded();
  await captureScreen('preferences');
  await clickControl(page, 'Reset mastered');
  await captureScreen('reset-confirmation');
  await clickControl(page, 'Cancel');
  await clickControl(page, 'About Wordlark');
  await captureScreen('about');
  await page.goto('/feedback');
  await captureScreen('feedback');
  await page.goto('/word/no-such-word');
  await captureScreen('not-found');
}

export async function visitStorageWarning(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await page.goto('/word/abate');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await clickControl(page, 'Favorite');
  await page.getByText(/changes aren't saved yet/).waitFor();
  await captureScreen('storage-warning');
}

export async function visitAccountDeletion(
  page: Page,
  captureScreen: CaptureScreen,
): Promise<void> {
  await page.goto('/settings');
  await clickControl(page, 'Delete account');
  await captureScreen('delete-account');
  await clickControl(page, 'Delete for good');
  await page.getByText('Your account has been deleted.').waitFor();
}
