import { screen, within } from '@testing-library/react-native';

import { THEME_COLORS } from '@/constants/theme';
import { changeAppState, pressControl } from '@/e2e/support/interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import { seedDueWords } from '@/e2e/support/study-interactions';
import {
  accessStoredData,
  createGuestDevice,
  seedProgress,
  type TestDevice,
} from '@/e2e/support/test-device';
import { findTestWord, getTestWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { EXAM_CODES } from '@/shared/catalog/exams';
import { getWordOfTheDay } from '@/shared/catalog/word-of-the-day';
import { formatNumber } from '@/shared/text/format-count';

it('says when the plan introduces the bookmarked words', async () => {
  const device = await createGuestDevice();
  await seedProgress(device, GRE_STUDY_ORDER.slice(-5), { bookmarked: true });

  await renderApp(device);

  expect(screen.getByLabelText('Your bookmarks, 5 new words, coming today')).toBeOnTheScreen();
});

it('counts the words to review', async () => {
  const device = await createGuestDevice();
  await seedDueWords(device, 2);

  await renderApp(device);

  expect(screen.getByText(/\b2 to review/)).toBeOnTheScreen();
});

it("fills today's bar with ink on white in the dark theme", async () => {
  const device = await createGuestDevice();
  await accessStoredData(device, ({ settings }) => settings.changeSettings({ theme: 'dark' }));

  await renderApp(device);

  const bar = screen.getByLabelText("Today's plan");
  expect(bar).toHaveStyle({ backgroundColor: 'white' });
  expect(within(bar).getByTestId('progress-fill')).toHaveStyle({
    backgroundColor: THEME_COLORS.dark.textOnFill,
  });
});

describe("today's timed set", () => {
  async function renderWithExamDate(examDate: string): Promise<TestDevice> {
    jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
    const device = await createGuestDevice();
    await accessStoredData(device, ({ settings }) => settings.changeSettings({ examDate }));
    await renderApp(device);
    return device;
  }

  it('is not offered eight days before the exam', async () => {
    await renderWithExamDate('2027-01-15');

    expect(screen.queryByText("Today's timed set")).toBeNull();
  });

  it('can be continued after a restart, seven days before the exam', async () => {
    const device = await renderWithExamDate('2027-01-14');
    await pressControl(/^Today's timed set/);
    await screen.findByTestId('question-stem');

    await renderApp(device);

    expect(await screen.findByText('Continue where you left off')).toBeOnTheScreen();
  });
});

describe('the progress counts', () => {
  it('count only the words of the selected exam', async () => {
    const device = await createGuestDevice();
    const words = [getTestWord('laconic'), findTestWord((word) => !word.exams.includes('GRE'))];
    await seedProgress(device, words, { mastered: true, seenAt: '2027-01-01T00:00:00.000Z' });

    await renderApp(device);

    expect(screen.getByLabelText('Seen: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mastered: 1')).toBeOnTheScreen();
  });

  it('include a bonus word in the total only once it is unlocked', async () => {
    const device = await createGuestDevice();
    await seedProgress(device, [getTestWord('petrichor')], { unlocked: true });

    await renderApp(device);

    const expectedTotal = formatNumber(GRE_STUDY_ORDER.length + 1);
    expect(screen.getByLabelText(`Total: ${expectedTotal}`)).toBeOnTheScreen();
  });

  it('cover every core word under All exams', async () => {
    await renderGuestApp();

    await pressControl('All exams');

    const coreWords = bundledCatalog.listWords(null).filter((word) => !word.isBonus);
    expect(screen.getByLabelText(`Total: ${formatNumber(coreWords.length)}`)).toBeOnTheScreen();
  });
});

describe('the word of the day', () => {
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 7, 23, 50) });
    await renderGuestApp();
  });

  it('opens its Word Detail', async () => {
    await pressControl(/^Word of the day/);

    const headword = getWordOfTheDay(bundledCatalog, 'GRE', '2027-01-07')?.headword;
    expect(screen.getByLabelText(`Pronounce ${headword}`)).toBeOnTheScreen();
  });

  it('changes when the app returns to the foreground after midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 0, 10));

    await changeAppState('active');

    const headword = getWordOfTheDay(bundledCatalog, 'GRE', '2027-01-08')?.headword;
    expect(screen.getByLabelText(new RegExp(`^Word of the day: ${headword}\\.`))).toBeOnTheScreen();
  });
});

describe('the prompts', () => {
  it('are those of the selected exam and category', async () => {
    await renderGuestApp();

    await pressControl('TOEFL');
    await pressControl('Time management');

    const shownPrompts = bundledCatalog.prompts.filter(({ title, summary }) =>
      screen.queryByLabelText(`${title}, ${summary}`),
    );
    expect(shownPrompts).toEqual(
      bundledCatalog.prompts.filter(
        ({ exam, category }) => exam === 'TOEFL' && category === 'time',
      ),
    );
  });

  it('are labelled with their exam under All exams', async () => {
    await renderGuestApp();

    await pressControl('All exams');

    for (const exam of EXAM_CODES) {
      expect(screen.getAllByText(new RegExp(`^${exam}: `)).length).toBeGreaterThanOrEqual(3);
    }
  });
});
