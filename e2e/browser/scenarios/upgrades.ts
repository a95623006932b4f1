import type { Page } from 'playwright-core';

import { clickControl } from '../preview';
import type { CaptureScreen } from './capture';

export async function visitUpgrades(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await page.goto('/word/petrichor');
  await page.getByRole('dialog').waitFor();
  await captureScreen('unlock');
  await clickControl(page, 'Get all bonus words');
  await clickControl(page, /^Get Ad-free/);
  await captureScreen('upgrades');

  await page.route('**/entitlements', (route) =>
    route.fulfill({ json: { entitlements: [], belongsToOtherAccount: true } }),
  );
  await clickControl(page, 'Restore purchases');
  await page.getByRole('dialog').waitFor();
  await captureScreen('purchase-transfer');
  await page.unroute('**/entitlements');

  await page.goto('/word/abate');
  const json = { error: { code: 'ai_limit_reached', message: '' } };
  await page.route('**/ai/ask', (route) => route.fulfill({ status: 429, json }));
  await clickControl(page, 'Mnemonic');
  await page.getByRole('dialog').waitFor();
  await captureScreen('ai-limit');
  await clickControl(page, "I'll wait");
  await captureScreen('ask-over-limit');
  await page.goto('/');
}
