import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';
import { pressAndroidBack, pressControl } from '@/e2e/support/interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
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
  it.each(['Dark', 'UK English', 'Sage', 'Voice 3'])('keeps %s after a restart', async (label) => {
    const device = await renderGuestApp('/settings');
    await pressControl(label);

    await renderApp(device, '/settings');

    expect(screen.getByLabelText(label)).toBeChecked();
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

  it('keeps a mark made after the reset, even if the clock has moved back', async () => {
    await pressControl('Reset mastered');
    await pressControl('Reset');
    jest.setSystemTime(Date.now() - 3_600_000);

    await renderApp(device, '/word/abate');
    await pressControl('Mastered');

    expect(screen.getByLabelText('Mastered')).toBeChecked();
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

  it('shows the version and the origin of the catalog', () => {
    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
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
