import type { Page } from 'playwright-core';

import { visitEveryScreen } from './visit-screens';

/** The card on this screen is being dragged over the edge. */
const DRAG_SCREEN_NAME = 'flashcard-drag';

/** Each entry starts with the name of its screen. */
export interface ScreenAudit {
  controlViolations: string[];
  clippedTexts: string[];
  lowContrastTexts: string[];
}

export async function auditEveryScreen(
  page: Page,
  providerName: 'Google' | 'Apple',
): Promise<ScreenAudit> {
  const audit: ScreenAudit = { controlViolations: [], clippedTexts: [], lowContrastTexts: [] };

  await visitEveryScreen(page, providerName, async (screenName) => {
    async function runCheck(key: keyof ScreenAudit, check: () => string[]): Promise<void> {
      const findings = await page.evaluate(check);
      audit[key].push(...findings.map((finding) => `${screenName}: ${finding}`));
    }

    await runCheck('controlViolations', () => window.displayTools.findControlViolations());
    await runCheck('lowContrastTexts', () => window.displayTools.findLowContrastText());
    if (screenName !== DRAG_SCREEN_NAME) {
      await runCheck('clippedTexts', () => window.displayTools.findClippedText());
    }
  });
  return audit;
}
