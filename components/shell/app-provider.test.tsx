import { screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { THEME_COLORS } from '@/constants/theme';
import { advanceTime, pressControl } from '@/e2e/support/interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import {
  accessStoredData,
  createGuestDevice,
  createTestDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { WRITE_RETRY_DELAY_MS } from '@/services/storage/device-database';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';

jest.mock('expo-system-ui');

describe('launch', () => {
  it('opens Home with the chosen exam once onboarding is complete', async () => {
    const device = createTestDevice();
    await renderApp(device);
    await pressControl('Continue as guest');
    await pressControl(/^IELTS/);
    await pressControl('Start learning');

    await renderApp(device);

    expect(screen.getByText('Ask about the IELTS')).toBeOnTheScreen();
  });

  it('never applies the light theme if the stored theme is dark', async () => {
    const device = await createGuestDevice();
    await accessStoredData(device, ({ settings }) => settings.changeSettings({ theme: 'dark' }));
    jest.mocked(setBackgroundColorAsync).mockClear();

    await renderApp(device);

    expect(jest.mocked(setBackgroundColorAsync).mock.calls).toEqual([
      [THEME_COLORS.dark.background],
    ]);
  });

  it('offers a retry if the storage cannot be listed', async () => {
    const device = await createGuestDevice();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(device.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
    await renderApp(device);

    await pressControl('Try again');

    expect(screen.getByLabelText(/^Word of the day/)).toBeOnTheScreen();
  });
});

describe('the error boundary', () => {
  it('offers a retry when a screen throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const catalog = { ...bundledCatalog };
    const listWords = jest.spyOn(catalog, 'listWords').mockImplementation(() => {
      throw new Error('listWords failed');
    });
    await renderApp(await createGuestDevice({ catalog }));
    listWords.mockRestore();
    consoleError.mockRestore();

    await pressControl('Try again');

    expect(screen.getByLabelText(/^Word of the day/)).toBeOnTheScreen();
  });
});

describe('an unknown link', () => {
  it.each([
    ['/no/such/page', "We couldn't find that page"],
    ['/word/no-such-word', "We couldn't find that word"],
  ])('%s shows a message and leads to Home', async (url, expectedMessage) => {
    await renderGuestApp(url);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

    await pressControl('Go to Home');

    expect(screen.getByLabelText(/^Word of the day/)).toBeOnTheScreen();
  });
});

describe('a dismissed write failure warning', () => {
  const WARNING = /changes aren't saved yet/;
  let device: TestDevice;

  beforeEach(async () => {
    device = await renderGuestApp('/word/abate');
    device.sqlite.remainingCommitCount = 0;
    await pressControl('Favorite');
    await pressControl('OK');
  });

  it('stays hidden while the disk remains full', async () => {
    await pressControl('Bookmark');
    await advanceTime(WRITE_RETRY_DELAY_MS);

    expect(screen.queryByText(WARNING)).toBeNull();
  });

  it('returns when the disk fills up a second time', async () => {
    device.sqlite.remainingCommitCount = Infinity;
    await advanceTime(WRITE_RETRY_DELAY_MS);
    device.sqlite.remainingCommitCount = 0;

    await pressControl('Bookmark');

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });
});
