import type { Page } from 'playwright-core';

import { clickControl } from '../preview';
import { captureOffline, type CaptureScreen } from './capture';

export async function visitAssistant(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await captureScreen('ai-consent');
  await clickControl(page, 'Agree and continue');
  await page.getByLabel('Copy answer').waitFor();
  await captureScreen('ask-answer');
  await clickControl(page, /recite options/);
  await captureScreen('recite-options');
  await clickControl(page, 'Done');
  await clickControl(page, 'Report answer');
  await captureScreen('report');
  await clickControl(page, 'Close');
  await page.route('**/ai/ask', (route) => route.abort('internetdisconnected'), { times: 1 });
  await page.getByRole('textbox', { name: 'Your question' }).last().fill('Why?');
  await clickControl(page, 'Send');
  await page.getByLabel('Retry').waitFor();
  await captureScreen('ask-failed');
  await clickControl(page, 'History');
  await captureScreen('history');
  await clickControl(page, 'Clear history');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Clear/ })
    .click();
  await page.getByText('No questions yet').waitFor();
  await captureScreen('history-empty');
  await page.goto('/');
  await clickControl(page, /^Inside the shorter GRE/);
  await captureScreen('ask-prompt');
  await captureOffline(page, () => captureScreen('ask-offline'));
  await clickControl(page, 'Back');
}
