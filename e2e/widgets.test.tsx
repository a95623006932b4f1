import { render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { AppProvider } from '@/components/shell/app-provider';
import { UPDATE_DEBOUNCE_MS } from '@/hooks/deferred-updates';
import { loadSnapshot } from '@/services/widgets/stored-snapshots';

import { signOutFromSettings } from './support/account-interactions';
import { advanceTime, changeAppState, pressControl } from './support/interactions';
import { renderApp, renderGuestApp } from './support/render-app';
import {
  accessStoredData,
  createGuestDevice,
  createSignedInDevice,
  createTestDevice,
  seedProgress,
  type TestDevice,
} from './support/test-device';
import { createTestCatalog, GRE_STUDY_ORDER } from './support/test-words';
import { readWidgetWord, updateWidgets } from './support/widget-data';

jest.mock('expo-constants', () => ({
  ...jest.requireActual<object>('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'wordlark' } },
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  getLinkingURL: jest.fn(),
}));

/** Delivers `url` as the system does. `renderApp` takes a path and bypasses link parsing. */
async function launchFromLink(device: TestDevice, url: string): Promise<void> {
  // The router reads the link from expo-linking on iOS, and from React Native on Android.
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  render(
    <AppProvider services={device}>
      <ExpoRoot context={getMockContext('./app')} />
    </AppProvider>,
  );
  await advanceTime(0);
}

async function expectHomeToMatchWidget(device: TestDevice): Promise<void> {
  const { headword, definition } = await readWidgetWord(device, 'WordOfTheDay');
  expect(screen.getByLabelText(`Word of the day: ${headword}. ${definition}`)).toBeOnTheScreen();
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T00:30') });
});

describe('the Word of the Day widget', () => {
  test("shows Home's word before the app has stored a snapshot", async () => {
    await expectHomeToMatchWidget(await renderGuestApp());
  });

  test("shows Home's word after the exam changes", async () => {
    const device = await renderGuestApp();
    await advanceTime(UPDATE_DEBOUNCE_MS);

    await pressControl('TOEFL');
    await changeAppState('background');

    await expectHomeToMatchWidget(device);
  });
});

describe('after sign-out', () => {
  /** Opens Settings and leaves the app, so that the widgets show the account's data. */
  async function initializeWidgets(device: TestDevice): Promise<void> {
    await renderApp(device, '/settings');
    await changeAppState('background');
    device.widgets.reloadedWidgets = [];
  }

  test("the widgets follow the guest's exam", async () => {
    const device = await createSignedInDevice();
    await accessStoredData(device, ({ settings }) =>
      settings.changeSettings({ selectedExam: 'SAT' }),
    );
    await initializeWidgets(device);

    await signOutFromSettings();
    await changeAppState('background');

    expect(device.widgets.reloadedWidgets).toHaveLength(2);
    expect((await loadSnapshot(device, 'WordOfTheDay')).exam).toBe('GRE');
  });

  test("the Study widget ignores the account's marks", async () => {
    const words = GRE_STUDY_ORDER.slice(0, 5);
    const device = await createSignedInDevice({ catalog: createTestCatalog(words) });
    await seedProgress(device, words, { mastered: true });
    await initializeWidgets(device);
    expect((await loadSnapshot(device, 'Study')).words).toHaveLength(0);

    await signOutFromSettings();
    await changeAppState('background');

    expect((await loadSnapshot(device, 'Study')).words).toHaveLength(words.length);
  });
});

describe('widget updates', () => {
  test('do not run during launch', async () => {
    const device = await renderGuestApp();

    expect(device.widgets.reloadedWidgets).toEqual([]);
  });

  test('run once, when the debounce after the last mark ends', async () => {
    const device = await createGuestDevice();
    await updateWidgets(device);
    await renderApp(device, `/word/${(await readWidgetWord(device, 'Study')).id}`);
    await advanceTime(UPDATE_DEBOUNCE_MS - 1);

    await pressControl('Mastered');
    await advanceTime(UPDATE_DEBOUNCE_MS - 1);
    expect(device.widgets.reloadedWidgets).toEqual([]);

    await advanceTime(1);
    expect(device.widgets.reloadedWidgets).toEqual(['Study']);
  });

  test('retry a failed write when the app next leaves the foreground', async () => {
    const device = await renderGuestApp();
    jest.spyOn(device.widgets, 'writeSnapshot').mockRejectedValueOnce(new Error('Disk full'));
    await changeAppState('background');

    await changeAppState('active');
    await changeAppState('background');

    expect(device.widgets.reloadedWidgets).toEqual(['Study', 'WordOfTheDay']);
  });
});

describe('a widget link on a cold start', () => {
  test("opens the word's detail screen", async () => {
    await launchFromLink(await createGuestDevice(), 'wordlark://word/abate');

    expect(screen.getByRole('heading', { name: 'abate' })).toBeOnTheScreen();
  });

  test('leads to Home on Back', async () => {
    await launchFromLink(await createGuestDevice(), 'wordlark://word/abate');

    await pressControl('Back');

    expect(screen.getByLabelText(/^Word of the day/)).toBeOnTheScreen();
  });

  test('opens the word on first launch, before onboarding', async () => {
    await launchFromLink(createTestDevice(), 'wordlark://word/abate');

    expect(screen.getByRole('heading', { name: 'abate' })).toBeOnTheScreen();
  });
});
