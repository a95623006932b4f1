import type { BrowserContextOptions, Locator, Page } from 'playwright-core';

import { findTestWord, getGreWord } from '@/e2e/support/test-words';

import { auditEveryScreen, type ScreenAudit } from './audit-screens';
import { installDisplayTools } from './display-tools';
import { dragFromCenter, tapTwice, type Drag } from './pointer-input';
import { clickControl, openPhonePage, startDrag, startPreview, type Preview } from './preview';

const EXPORT_TIMEOUT_MS = 900_000;
const AUDIT_TIMEOUT_MS = 600_000;
const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_PHONE = { width: 430, height: 932 };
/** Chromium logs each request that a scenario refuses or disconnects on purpose. */
const FAILED_REQUEST_PATTERN =
  /^Failed to load resource.*(ERR_INTERNET_DISCONNECTED|status of 429)/;

let preview: Preview;

beforeAll(async () => {
  preview = await startPreview('development');
}, EXPORT_TIMEOUT_MS);

afterAll(() => preview.close());

async function openMonitoredPage(
  options: BrowserContextOptions = {},
): Promise<{ page: Page; consoleErrors: string[] }> {
  const consoleErrors: string[] = [];
  const page = await openPhonePage(preview.browser, { baseURL: preview.url, ...options });
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text()))
      consoleErrors.push(message.text());
  });
  // A development bundle connects to Metro, which is not running.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  return { page, consoleErrors };
}

describe('every screen', () => {
  const DISPLAYS = [
    { viewport: SMALL_PHONE, fontScale: 2, colorScheme: 'dark', providerName: 'Google' },
    { viewport: LARGE_PHONE, fontScale: 1, colorScheme: 'light', providerName: 'Apple' },
  ] as const;
  type Display = (typeof DISPLAYS)[number];
  const auditByDisplay = new Map<Display, ScreenAudit & { consoleErrors: string[] }>();

  async function auditDisplay(display: Display): Promise<void> {
    const { viewport, fontScale, colorScheme, providerName } = display;
    const { page, consoleErrors } = await openMonitoredPage({
      viewport,
      colorScheme,
      reducedMotion: 'reduce',
    });
    await installDisplayTools(page, fontScale);
    auditByDisplay.set(display, { ...(await auditEveryScreen(page, providerName)), consoleErrors });
    await page.close();
  }

  // An audit mostly waits for frames, so both run at once, each with its own account.
  beforeAll(() => Promise.all(DISPLAYS.map(auditDisplay)), AUDIT_TIMEOUT_MS);

  describe.each(DISPLAYS)(
    'in the $colorScheme theme at $viewport.width pt with font scale $fontScale',
    (display) => {
      it('gives each control a role, a name and a 44 pt target', () => {
        expect(auditByDisplay.get(display)?.controlViolations).toEqual([]);
      });

      it('clips no text', () => {
        expect(auditByDisplay.get(display)?.clippedTexts).toEqual([]);
      });

      it('draws each text with a contrast of at least 4.5', () => {
        expect(auditByDisplay.get(display)?.lowContrastTexts).toEqual([]);
      });

      it('logs no console error', () => {
        expect(auditByDisplay.get(display)?.consoleErrors).toEqual([]);
      });
    },
  );
});

describe('a guest on Home', () => {
  let page: Page;
  let consoleErrors: string[];

  beforeEach(async () => {
    ({ page, consoleErrors } = await openMonitoredPage({ hasTouch: true }));
    await installDisplayTools(page, 1);
    await page.goto('/');
    await clickControl(page, 'Continue as guest');
    await clickControl(page, 'Start learning');
  });

  afterEach(async () => {
    await page.close();
    expect(consoleErrors).toEqual([]);
  });

  function getCardText(): Promise<string> {
    return page.getByTestId('card-face').innerText();
  }

  function waitForStableLayout(): Promise<void> {
    return page.evaluate(() => window.displayTools.waitForStableLayout());
  }

  it.each<[string, Drag[]]>([
    [
      'a drag at any speed',
      [1, 2, 4, 8, 16, 40].map((frameCount) => ({ offsetX: 150, offsetY: 0, frameCount })),
    ],
    ['a short flick', [{ offsetX: -60, offsetY: 0, frameCount: 4 }]],
    ['a slanted drag', [3, 20].map((frameCount) => ({ offsetX: 140, offsetY: -100, frameCount }))],
  ])('swipes a card on %s', async (_name, drags) => {
    await clickControl(page, 'Flashcards');
    const card = page.getByTestId('card-face');
    let swipeCount = 0;

    for (const pointerType of ['mouse', 'touch'] as const) {
      for (const drag of drags) {
        await dragFromCenter(card, pointerType, drag);
        swipeCount += 1;
        await card.getByText(getGreWord(swipeCount).headword).waitFor();
      }
    }

    expect(await getCardText()).toContain(getGreWord(2 * drags.length).headword);
  });

  it('scrolls the back of a card on a vertical touch drag', async () => {
    await page.setViewportSize(SMALL_PHONE);
    await clickControl(page, 'Flashcards');
    await clickControl(page, 'Flip card');
    await waitForStableLayout();
    const card = page.getByTestId('card-face');

    await dragFromCenter(card, 'touch', { offsetX: 20, offsetY: -80, frameCount: 10 });

    // Chromium can hold the scroll back until the events' timestamps, which are a second ahead.
    const scrollTop = await page.waitForFunction(
      (element) => element?.scrollTop,
      await card.elementHandle(),
    );
    expect(await scrollTop.jsonValue()).toBeGreaterThan(0);
  });

  it('does not answer a card on a double tap on Show meaning', async () => {
    for (const name of ['Settings', /^Cards only/, 'Home', 'Start studying', 'Learn all 12'])
      await clickControl(page, name);

    await tapTwice(page.getByLabel('Show meaning'), 60);

    await waitForStableLayout();
    expect(await page.getByLabel(/^Card 1 of/).isVisible()).toBe(true);
  });

  it('keeps a sheet open after a double tap on its button', async () => {
    await clickControl(page, 'Flashcards');

    await tapTwice(page.getByLabel('Deck options'));

    await waitForStableLayout();
    expect(await page.getByRole('dialog').count()).toBe(1);
  });

  it('closes a sheet on a tap on its backdrop', async () => {
    await clickControl(page, 'Flashcards');
    await clickControl(page, 'Deck options');
    await page.getByLabel('Done').hover();

    await page.mouse.click(100, 150);

    await page.getByRole('tablist').waitFor();
    expect(await page.getByRole('dialog').count()).toBe(0);
  });

  it('scrolls the All chip into view after Clear filters', async () => {
    await clickControl(page, 'Words');
    await clickControl(page, 'Bonus');
    await page.getByRole('textbox').fill('zzz');

    await clickControl(page, 'Clear filters');

    await waitForStableLayout();
    const chipBox = await page.getByRole('radio', { name: 'All', exact: true }).boundingBox();
    expect(chipBox?.x).toBeGreaterThanOrEqual(0);
  });

  it('neither flips nor swipes a card on a vertical drag', async () => {
    await clickControl(page, 'Flashcards');
    await page.getByTestId('card-face').click();
    await page.getByTestId('card-back').hover();

    await startDrag(page, 100, -300);
    await page.mouse.up();
    await waitForStableLayout();

    expect(await getCardText()).toContain(getGreWord(0).definitions[0]);
  });

  it('puts the first word with M at the top of the list after a tap on M', async () => {
    const expectedWord = findTestWord(
      (word) => word.id.startsWith('m') && word.exams.includes('GRE'),
    );
    await clickControl(page, 'Words');

    await page.getByRole('slider').getByText('M').click();

    const row = page.getByTestId(`word-row-${expectedWord.id}`);
    await row.waitFor();
    await waitForStableLayout();
    const rowBox = await row.boundingBox();
    const listBox = await page.getByTestId('word-list').boundingBox();
    expect(rowBox?.y).toBeCloseTo(listBox?.y ?? NaN, -1);
  });

  describe('who chooses the dark theme', () => {
    /** `THEME_COLORS.dark.text`, as a browser reports it. */
    const EXPECTED_TEXT_COLOR = 'rgb(240, 246, 255)';

    function getTextColor(text: Locator): Promise<string> {
      return text.evaluate((element) => getComputedStyle(element).color);
    }

    beforeEach(async () => {
      await clickControl(page, 'Settings');
      await clickControl(page, 'Dark');
    });

    it('sees Word Detail in that theme', async () => {
      await clickControl(page, 'Words');

      await clickControl(page, 'abate, verb');

      const headword = page.getByRole('heading', { name: 'abate', exact: true });
      expect(await getTextColor(headword)).toBe(EXPECTED_TEXT_COLOR);
    });

    it('sees a sheet in that theme', async () => {
      await clickControl(page, 'Flashcards');

      await clickControl(page, 'Deck options');

      const title = page.getByRole('dialog').getByRole('heading').first();
      expect(await getTextColor(title)).toBe(EXPECTED_TEXT_COLOR);
    });
  });

  it('shows part of an answer while the rest is still being written', async () => {
    await clickControl(page, /^Inside the shorter GRE/);
    await clickControl(page, 'Continue with Google');
    await clickControl(page, 'Sage');
    await clickControl(page, 'Send');

    await clickControl(page, 'Agree and continue');

    await page.getByText(getGreWord(0).examples[0] ?? '').waitFor();
    expect(await page.getByLabel('Writing the answer').isVisible()).toBe(true);
    await page.getByLabel('Recite', { exact: true }).waitFor();
  });

  it('sees the study button above the tab bar of a small phone', async () => {
    await page.setViewportSize(SMALL_PHONE);

    const buttonBottom = await page
      .getByLabel('Start studying')
      .evaluate((button) => button.getBoundingClientRect().bottom);
    const tabBarTop = await page
      .getByRole('tablist')
      .evaluate((tabBar) => tabBar.getBoundingClientRect().top);
    expect(buttonBottom).toBeLessThan(tabBarTop);
  });
});
