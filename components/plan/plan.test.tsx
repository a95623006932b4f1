import { screen } from '@testing-library/react-native';

import { answerPlanCards } from '@/e2e/support/deck-interactions';
import { advanceTime, changeAppState, pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import {
  completeStudySession,
  completeStudyStep,
  seedCompletedDay,
  seedDueWords,
} from '@/e2e/support/study-interactions';
import {
  accessStoredData,
  createSignedInDevice,
  createTestDevice,
  readStoredProgress,
  type TestDevice,
} from '@/e2e/support/test-device';
import { getGreWord } from '@/e2e/support/test-words';
import { EMPTY_PROGRESS_FIELDS } from '@/shared/progress/word-progress';
import type { SettingsFields } from '@/shared/settings/settings';

const WORD = getGreWord(0);
let device: TestDevice;

function changeSettings(changes: Partial<SettingsFields>): Promise<void> {
  return accessStoredData(device, ({ settings }) => settings.changeSettings(changes));
}

function readPlanMs(date: string): Promise<number> {
  return accessStoredData(device, ({ studyDays }) => studyDays.getState().sumPlanMs(date));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
  device = await createSignedInDevice();
  await changeSettings({ dailyMinutes: 1 });
});

it('shows the first words three taps after the first launch', async () => {
  await renderApp(createTestDevice());

  for (const label of ['Continue as guest', 'Start learning', 'Start studying'])
    await pressControl(label);

  expect(screen.getAllByRole('checkbox')).toHaveLength(12);
});

describe.each([
  { selectedExam: 'GRE', examFormat: /^gre-/, typedFormat: 'typing' },
  { selectedExam: 'IELTS', examFormat: /^ielts-/, typedFormat: 'dictation' },
] as const)('a $selectedExam learner', ({ selectedExam, examFormat, typedFormat }) => {
  beforeEach(() => changeSettings({ selectedExam }));

  it('classifies, is taught and recognizes words on the first day', async () => {
    await renderApp(device, '/study');

    expect(await completeStudySession()).toEqual(['classification', 'lesson', 'meaning']);
  });

  it('recalls them on the second day, also through an exam question', async () => {
    await seedCompletedDay(device);
    jest.setSystemTime(new Date(2027, 0, 8, 12));

    await renderApp(device, '/study');

    expect([await completeStudyStep(), await completeStudyStep()]).toEqual([
      'card',
      expect.stringMatching(examFormat),
    ]);
  });

  it('reviews for no longer than the chosen minutes after a missed week', async () => {
    await seedDueWords(device, 200);
    await renderApp(device, '/study');

    expect(await completeStudySession()).toContain(typedFormat);
    expect(await readPlanMs('2027-01-07')).toBeLessThan(70_000);
  });

  it('reviews words that are not due on the day before the exam', async () => {
    const guest = createTestDevice();
    await seedDueWords(guest, 20, { selectedExam, dailyMinutes: 1, examDate: '2027-01-06' });
    jest.setSystemTime(new Date(2027, 0, 5, 12));

    await renderApp(guest, '/study');

    const exerciseNames = await completeStudySession();
    expect(exerciseNames).toContain('card');
    expect(exerciseNames).not.toContain('classification');
  });
});

describe('a completed day', () => {
  beforeEach(async () => {
    await seedDueWords(device, 6, { isCardsOnly: true });
    await seedCompletedDay(device);
    await renderApp(device, '/study');
  });

  it('offers the reminder the first time', () => {
    expect(screen.getByLabelText(/^Daily reminder/)).toBeOnTheScreen();
  });

  it('does not offer the reminder again', async () => {
    await renderApp(device, '/study');

    expect(screen.queryByLabelText(/^Daily reminder/)).toBeNull();
  });

  it('continues with new words in extra minutes', async () => {
    await pressControl('Done');

    await pressControl('Study 5 more minutes');

    expect(screen.getByLabelText(getGreWord(6).headword)).toBeOnTheScreen();
  });
});

describe('a classification', () => {
  beforeEach(() => renderApp(device, '/study'));

  it('masters a known word for two months', async () => {
    await pressControl(WORD.headword);

    await pressControl('Learn the other 1');

    expect(await readStoredProgress(device, WORD)).toMatchObject({
      mastered: true,
      review: { dueDate: '2027-03-08' },
    });
  });

  it('is followed by a lesson that pronounces its word', async () => {
    await pressControl('Learn all 2');

    expect(device.speech.utterances).toMatchObject([{ text: WORD.headword }]);
  });

  it('is followed by a lesson without a toast if the device has no English voice', async () => {
    device.speech.voices = [{ identifier: 'hindi', language: 'hi-IN' }];

    await pressControl('Learn all 2');

    expect(screen.queryByText(/no English voice/)).toBeNull();
  });

  it('is reverted by Undo', async () => {
    await pressControl('Learn all 2');

    await pressControl('Undo');

    expect(await readStoredProgress(device, WORD)).toMatchObject(EMPTY_PROGRESS_FIELDS);
  });
});

describe('a review', () => {
  beforeEach(() => seedDueWords(device, 10));

  it('masters a word whose interval reaches 21 days', async () => {
    await renderApp(device, '/study');

    await answerPlanCards('Got it');

    expect(await readStoredProgress(device, WORD)).toMatchObject({ mastered: true });
  });

  it('teaches a missed word again, with an example that its card lacks', async () => {
    await renderApp(device, '/study');

    await answerPlanCards('Again');

    expect(screen.getByText('Another example')).toBeOnTheScreen();
  });

  it('does not count time in the background', async () => {
    await renderApp(device, '/study');
    await changeAppState('background');
    await advanceTime(20_000);
    await changeAppState('active');

    await completeStudyStep();

    expect(await readPlanMs('2027-01-07')).toBe(10_000);
  });

  it('counts only its own time towards the new day if it is answered after midnight', async () => {
    await changeSettings({ isCardsOnly: true });
    jest.setSystemTime(new Date(2027, 0, 7, 23, 59, 45));
    await renderApp(device, '/study');

    await completeStudyStep();
    await completeStudyStep();

    expect(await readPlanMs('2027-01-08')).toBeCloseTo(10_000, -3);
  });
});
