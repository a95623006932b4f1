import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';
import {
  changeAppState,
  pickDateTime,
  pressAndroidBack,
  pressControl,
} from '@/e2e/support/interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import { completeStudySession, seedDueWords } from '@/e2e/support/study-interactions';
import {
  accessStoredData,
  createGuestDevice,
  readStoredProgress,
  seedProgress,
  type TestDevice,
} from '@/e2e/support/test-device';
import { getTestWord } from '@/e2e/support/test-words';

jest.mock('expo-web-browser');

describe('preferences', () => {
  it.each([
    ['Dark', { theme: 'dark' }],
    ['UK English', { accent: 'en-GB' }],
    ['Sage', { defaultProvider: 'B' }],
    ['Voice 3', { voice: 3 }],
  ])('stores the choice of %s as %j', async (label, expectedSettings) => {
    const device = await renderGuestApp('/settings');

    await pressControl(label);

    expect(screen.getByLabelText(label)).toBeChecked();
    expect(await accessStoredData(device, ({ settings }) => settings.getState())).toMatchObject(
      expectedSettings,
    );
  });

  it('applies the dark theme at once', async () => {
    await renderGuestApp('/settings');

    await pressControl('Dark');

    expect(screen.getByText('Theme')).toHaveStyle({ color: THEME_COLORS.dark.text });
  });

  it.each([
    [5, 'Decrease questions per quiz'],
    [30, 'Increase questions per quiz'],
  ])('at a quiz count of %i, disables "%s"', async (defaultQuizCount, label) => {
    const device = await createGuestDevice();
    await accessStoredData(device, ({ settings }) => settings.changeSettings({ defaultQuizCount }));

    await renderApp(device, '/settings');

    expect(screen.getByLabelText(label)).toBeDisabled();
  });
});

describe('the daily reminder', () => {
  let device: TestDevice;
  let requestPermission: jest.SpyInstance;

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
    device = await createGuestDevice();
    requestPermission = jest.spyOn(device.reminders, 'requestPermission');
    await renderApp(device, '/settings');
  });

  /** Moves the app to the background, and returns the next two reminders. */
  async function listNextReminders(): Promise<Date[]> {
    await changeAppState('background');
    return device.reminders.scheduledTimes.slice(0, 2).map((time) => new Date(time));
  }

  it('requests permission only when it is switched on', async () => {
    expect(requestPermission).not.toHaveBeenCalled();

    await pressControl(/^Daily reminder/);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('stays off and says what to do if permission is denied', async () => {
    requestPermission.mockResolvedValue(false);

    await pressControl(/^Daily reminder/);

    expect(screen.getByLabelText(/^Daily reminder/)).not.toBeChecked();
    expect(screen.getByText(/^Allow notifications/)).toBeOnTheScreen();
  });

  it('schedules one reminder a day at the chosen time', async () => {
    await pressControl(/^Daily reminder/);
    await pressControl(/^Reminder time/);

    await pickDateTime(device, new Date(2027, 0, 7, 20, 30));

    expect(await listNextReminders()).toEqual([
      new Date(2027, 0, 7, 20, 30),
      new Date(2027, 0, 8, 20, 30),
    ]);
  });

  it("skips today once the day's plan is done", async () => {
    await pressControl(/^Daily reminder/);
    await seedDueWords(device, 1, { dailyMinutes: 1 });
    await accessStoredData(device, ({ studyDays }) => studyDays.addPlanTime(50_000));
    await renderApp(device, '/study');

    await completeStudySession();

    expect(await listNextReminders()).toEqual([new Date(2027, 0, 8, 19), new Date(2027, 0, 9, 19)]);
  });

  it('removes the reminders when it is switched off', async () => {
    await pressControl(/^Daily reminder/);
    expect(await listNextReminders()).toHaveLength(2);

    await pressControl(/^Daily reminder/);

    expect(await listNextReminders()).toEqual([]);
  });
});

describe('resets', () => {
  const WORD = getTestWord('abate');
  const MARKS = {
    favorite: true,
    bookmarked: true,
    mastered: true,
    note: 'A hook',
    review: {
      stability: 2,
      difficulty: 5,
      lastReviewDate: '2026-01-01',
      dueDate: '2026-01-03',
      missCount: 0,
    },
    seenAt: '2026-01-01T00:00:00.000Z',
  };
  let device: TestDevice;

  beforeEach(async () => {
    device = await createGuestDevice();
    await seedProgress(device, [WORD], MARKS);
    await renderApp(device, '/settings');
  });

  it.each([
    ['Reset favorites', { favorite: false }],
    ['Reset bookmarks', { bookmarked: false }],
    ['Reset seen', { seenAt: null }],
    ['Reset review schedule', { review: null }],
    ['Reset mastered', { mastered: false }],
  ])('%s changes only %j', async (label, expectedChange) => {
    await pressControl(label);
    await pressControl('Reset');

    expect(await readStoredProgress(device, WORD)).toMatchObject({ ...MARKS, ...expectedChange });
  });

  it('changes nothing when the confirmation is cancelled', async () => {
    await pressControl('Reset mastered');
    await pressControl('Cancel');

    expect(await readStoredProgress(device, WORD)).toMatchObject(MARKS);
  });

  it('closes the sheet and stays in Settings on back (Android) or Close (iOS)', async () => {
    await pressControl('Reset mastered');

    await (Platform.OS === 'android' ? pressAndroidBack() : pressControl('Close'));

    expect(screen.queryByText('Reset mastered?')).toBeNull();
    expect(screen.getByLabelText('Reset mastered')).toBeOnTheScreen();
  });
});

describe('Send feedback', () => {
  it('opens the mail composer with the app version', async () => {
    const device = await renderGuestApp('/settings');

    await pressControl('Send feedback');

    expect(device.mail.drafts).toMatchObject([
      { recipients: ['support@wordlark.example'], subject: 'Wordlark 1.2.3 feedback' },
    ]);
  });
});

describe('About', () => {
  beforeEach(async () => {
    await renderGuestApp('/settings');
    await pressControl('About Wordlark');
  });

  it('shows the version', () => {
    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });

  it('states the origin of the catalog', () => {
    expect(screen.getByText(/model-labelled estimates, not official lists/)).toBeOnTheScreen();
  });

  it.each([
    ['Privacy policy', '/privacy'],
    ['Terms of use', '/terms'],
  ])('opens the %s', async (label, path) => {
    await pressControl(label);

    expect(openBrowserAsync).toHaveBeenLastCalledWith(`https://api.wordlark.example${path}`);
  });

  it('opens the licence notice of a data source', async () => {
    await pressControl(/^WordNet/);

    expect(screen.getByText(/PRINCETON UNIVERSITY MAKES NO/)).toBeOnTheScreen();
  });
});
