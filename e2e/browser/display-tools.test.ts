import type { Browser, Page } from 'playwright-core';

import { launchChromium } from '@/scripts/chromium';

import { installDisplayTools } from './display-tools';

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

async function openMarkup(markup: string, fontScale = 1): Promise<Page> {
  const page = await browser.newPage();
  await installDisplayTools(page, fontScale);
  await page.goto(`data:text/html,${encodeURIComponent(markup)}`);
  return page;
}

it.each([
  ['<div tabindex="0" style="height: 44px">Go</div>', '"Go" has no role'],
  ['<div role="button" style="height: 44px"></div>', 'A button has no name'],
  ['<div role="button" style="width: 44px; height: 43px">Go</div>', '"Go" measures 44 x 43'],
])('reports the control %s', async (markup, expectedViolation) => {
  const page = await openMarkup(markup);

  expect(await page.evaluate(() => window.displayTools.findControlViolations())).toEqual([
    expectedViolation,
  ]);
});

it.each([
  { fontScale: 1, expectedTexts: [] },
  { fontScale: 2, expectedTexts: ['abate'] },
])(
  'reports $expectedTexts as clipped by a fixed height at font scale $fontScale',
  async ({ fontScale, expectedTexts }) => {
    const page = await openMarkup(
      '<div dir="auto" style="height: 24px; overflow: hidden">abate</div>',
      fontScale,
    );

    expect(await page.evaluate(() => window.displayTools.findClippedText())).toEqual(expectedTexts);
  },
);

it('reports white text on the primary colour as low contrast', async () => {
  const page = await openMarkup(
    '<div style="background: #5C94FC"><p style="color: white">abate</p></div>',
  );

  expect(await page.evaluate(() => window.displayTools.findLowContrastText())).toEqual(['abate']);
});
