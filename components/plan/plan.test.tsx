import { screen } from '@testing-library/react-native';

import { waitForSync } from '@/e2e/support/account-interactions';
import { answerPlanCards, getCardHeadword, swipeCard } from '@/e2e/support/deck-interactions';
import { changeAppState, openTab, pickDateTime, pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import {
  accessStoredData,
  createSignedInDevice,
  createTestDevice,
  readStoredProgress,
  seedProgress,
  type TestDevice,
} from '@/e2e/support/test-device';
import { getGreWord, getTestWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { EMPTY_PROGRESS_FIELDS } from '@/shared/progress/word-progress';
import type { ReviewState } from '@/shared/review/review-state';

const WORD = getGreWord(0);
const DUE_REVIEW: ReviewState = {
  stability: 15,
  difficulty: 3,
  lastReviewDate: '2026-12-23',
  dueDate: '2027-01-07',
  missCount: 0,
};
let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
  device = await createSignedInDevice();
  await accessStoredData(device, ({ settings }) => settings.changeSettings({ dailyMinutes: 2 }));
});

describe('onboarding', () => {
  beforeEach(async () => {
    device = createTestDevice();
    await renderApp(device);
    await pressControl('Continue as guest');
  });

  it('reaches the first card in three taps when it is skipped', async () => {
    await pressControl('Skip');
    await pressControl('Start studying');

    expect(getCardHeadword()).toBe(WORD.headword);
  });

  it('sets the date and minutes, from which Home estimates the coverage', async () => {
    await pressControl(/^Exam date/);
    await pickDateTime(device, new Date(2027, 1, 17));
    await pressControl('5 min');

    await pressControl('Start learning');

    expect(screen.getByText('41 days left')).toBeOnTheScreen();
    expect(screen.getByText(/cover about 140 words/)).toBeOnTheScreen();
  });
});

describe("Home's plan", () => {
  it('is no longer than the chosen minutes after a missed week', async () => {
    await seedProgress(device, GRE_STUDY_ORDER.slice(0, 200), { review: DUE_REVIEW });

    await renderApp(device);

    expect(screen.getByText('Today: 0 new, 12 to review')).toBeOnTheScreen();
  });

  it('counts a left swipe in Flashcards as a review that is due', async () => {
    await renderApp(device, '/flashcards');
    await swipeCard('left');

    await openTab('Home');

    expect(screen.getByText('Today: 5 new, 1 to review')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-08', 'Today: 0 new, 10 to review', /last days go to review/],
    ['2027-01-06', 'Today: 6 new, 0 to review', /exam date has passed/],
  ])('for an exam on %s reads "%s"', async (examDate, expectedPlan, expectedPace) => {
    await seedProgress(device, GRE_STUDY_ORDER.slice(0, 10), {
      review: { ...DUE_REVIEW, dueDate: '2027-02-01' },
    });
    await accessStoredData(device, ({ settings }) => settings.changeSettings({ examDate }));

    await renderApp(device);

    expect(screen.getByText(expectedPlan)).toBeOnTheScreen();
    expect(screen.getByText(expectedPace)).toBeOnTheScreen();
  });
});

describe('a completed plan', () => {
  beforeEach(async () => {
    await seedProgress(device, GRE_STUDY_ORDER.slice(0, 12), { review: DUE_REVIEW });
    await renderApp(device, '/study');
    await answerPlanCards('Got it', 12);
    await pressControl('Done');
  });

  it('is done on another device too', async () => {
    await waitForSync();

    await renderApp(await createSignedInDevice({ server: device.server }));

    expect(screen.getByText("Today's plan is done")).toBeOnTheScreen();
    expect(screen.getByLabelText('Progress, 1-day streak')).toBeOnTheScreen();
  });

  it('is replaced when the app returns to the foreground after midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 0, 10));

    await changeAppState('active');

    expect(screen.getByText('Today: 6 new, 0 to review')).toBeOnTheScreen();
  });

  it('offers extra minutes', async () => {
    await pressControl('Study 5 more minutes');

    expect(getCardHeadword()).toBe(getGreWord(12).headword);
  });
});

describe('a study session', () => {
  it('starts with a bookmarked word', async () => {
    await seedProgress(device, [getTestWord('sediment')], { bookmarked: true });

    await renderApp(device, '/study');

    expect(getCardHeadword()).toBe('sediment');
  });

  it('completes the day, even if the learner knew every new word', async () => {
    await renderApp(device, '/study');

    await answerPlanCards('Got it', 6);
    await pressControl('Done');

    expect(screen.getByText("Today's plan is done")).toBeOnTheScreen();
  });

  it('shows a missed card again after five others', async () => {
    await renderApp(device, '/study');

    await answerPlanCards('Again');
    await answerPlanCards('Got it', 5);

    expect(getCardHeadword()).toBe(WORD.headword);
  });

  it.each([
    ['does not master a new word', {}, 'Got it', false],
    ['masters a word whose interval reaches 21 days', { review: DUE_REVIEW }, 'Got it', true],
    ['clears mastered on a miss', { review: DUE_REVIEW, mastered: true }, 'Again', false],
  ] as const)('%s', async (_description, fields, answer, mastered) => {
    await seedProgress(device, [WORD], fields);
    await renderApp(device, '/study');

    await answerPlanCards(answer);

    expect(await readStoredProgress(device, WORD)).toMatchObject({
      mastered,
      review: { lastReviewDate: '2027-01-07' },
    });
  });

  it('reverts the review and the study day on Undo', async () => {
    await renderApp(device, '/study');
    await answerPlanCards('Got it');

    await pressControl('Undo');
    await pressControl('Finish later');

    expect(await readStoredProgress(device, WORD)).toMatchObject(EMPTY_PROGRESS_FIELDS);
    expect(screen.getByLabelText('Progress, 0-day streak')).toBeOnTheScreen();
  });
});
