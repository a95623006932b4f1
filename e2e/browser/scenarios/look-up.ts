import type { Page } from 'playwright-core';

import { clickControl, clickLocator } from '../preview';
import type { CaptureScreen } from './capture';

const PASSAGE =
  'Her laconic reply belied a deep rancor. An ad hoc committee met once the storm had abated.';

export async function visitLookUp(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await page.goto('/words');
  await page.getByRole('textbox').fill('hammer');
  await page.getByText('From the dictionary').waitFor();
  await captureScreen('search-dictionary');
  await page.getByRole('textbox').fill('belied');
  await page.getByText('From “belied”').waitFor();
  await captureScreen('search-inflection');

  await page.getByRole('textbox').fill('ephemerel');
  await page.getByText('Did you mean').waitFor();
  await captureScreen('search-misspelling');

  await page.goto('/word/obdurate');
  await clickLocator(page.getByText(/^Neither tears/).getByText('obdurate'));
  await page.getByText('Open word').waitFor();
  await captureScreen('look-up-catalog');
  await page.goto('/word/obdurate');
  await clickLocator(page.getByText('soften', { exact: true }));
  await page.getByText(/^WordNet/).waitFor();
  await captureScreen('look-up-dictionary');

  await page.goto('/browse');
  await clickControl(page, /^Paste a passage/);
  await page.getByRole('textbox', { name: 'Passage' }).fill(PASSAGE);
  await captureScreen('passage');
  await clickControl(page, 'Find exam words');
  await captureScreen('passage-words');
  await clickControl(page, /^Add to/);
  await captureScreen('passage-lists');
}
