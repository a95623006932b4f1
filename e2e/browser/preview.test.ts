import type { Page } from 'playwright-core';

import { findTestWord, getGreWord } from '@/e2e/support/test-words';

import { clickControl, openPhonePage, startDrag, startPreview, type Preview } from './preview';

const EXPORT_TIMEOUT_MS = 900_000;

let preview: Preview;
let page: Page;
let consoleErrors: string[];

beforeAll(async () => {
  preview = await startPreview('development');
}, EXPORT_TIMEOUT_MS);

afterAll(() => preview.close());

beforeEach(async () => {
  consoleErrors = [];
  page = await openPhonePage(preview.browser);
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });
  // A development bundle connects to Metro, which is not running.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await page.goto(preview.url);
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

it('shows the next card after a drag to the right', async () => {
  await clickControl(page, 'Flashcards');
  await page.getByTestId('card-face').hover();

  await startDrag(page, 150);
  await page.mouse.up();

  await page
    .getByTestId('card-face')
    .getByText(getGreWord(0).headword)
    .waitFor({ state: 'detached' });
  expect(await getCardText()).toContain(getGreWord(1).headword);
});

it('neither flips nor swipes a card on a vertical drag', async () => {
  await clickControl(page, 'Flashcards');
  await page.getByTestId('card-face').click();
  await page.getByTestId('card-back').hover();

  await startDrag(page, 100, -300);
  await page.mouse.up();
  await page.waitForTimeout(500);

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
  await page.waitForTimeout(500);
  const rowBox = await row.boundingBox();
  const listBox = await page.getByTestId('word-list').boundingBox();
  expect(rowBox?.y).toBeCloseTo(listBox?.y ?? NaN, -1);
});

it('opens Word Detail and a sheet in the dark theme', async () => {
  await clickControl(page, 'Settings');
  await clickControl(page, 'Dark');
  await clickControl(page, 'Home');
  await clickControl(page, /^Word of the day/);
  await clickControl(page, 'Back');
  await clickControl(page, 'Flashcards');

  await clickControl(page, 'Deck options');

  expect(await page.getByRole('dialog').innerText()).toContain('Most important first');
});

it('shows part of an answer while the rest is still being written', async () => {
  await clickControl(page, /^Inside the shorter GRE/);
  await clickControl(page, 'Continue with Google');
  await clickControl(page, 'Sage');
  await clickControl(page, 'Send');

  await clickControl(page, 'Agree and continue');

  await page.getByText(getGreWord(0).examples[0]).waitFor();
  expect(await page.getByLabel('Writing the answer').isVisible()).toBe(true);
  await page.getByLabel('Recite', { exact: true }).waitFor();
});
