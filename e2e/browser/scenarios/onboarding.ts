import type { Page } from 'playwright-core';

import { clickControl } from '../preview';
import type { CaptureScreen } from './capture';

export async function visitOnboarding(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await page.goto('/');
  await captureScreen('welcome');
  await clickControl(page, 'Continue as guest');
  await captureScreen('setup');
  await clickControl(page, 'IELTS');
  await captureScreen('setup-ielts');
  await clickControl(page, 'GRE');
  await clickControl(page, 'Start learning');
  await captureScreen('home-first-launch');
  await clickControl(page, 'IELTS');
  await captureScreen('home-ielts');
  await clickControl(page, 'GRE');
}
