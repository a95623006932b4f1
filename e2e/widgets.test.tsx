import { render, screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { getLinkingURL } from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { AppProvider } from '@/components/shell/app-provider';
import { UPDATE_DEBOUNCE_MS } from '@/hooks/deferred-updates';
import { loadSnapshot } from '@/services/widgets/stored-snapshots';
import { MILLISECONDS_PER_DAY } from '@/shared/time/local-date';
import {
  getPeriod,
  getWidgetWord,
  type WidgetName,
  type WidgetWord,
} from '@/shared/widgets/widget-snapshot';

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

jest.mock('expo-constants', () => ({
  ...jest.requireActual<object>('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'wordlark' } },
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  getLinkingURL: jest.fn(),
}));

const HOURS_PER_WEEK = 168;

async function readWidgetWord(device: TestDevice, widgetName: WidgetName): Promise<WidgetWord> {
  const snapshot = await loadSnapshot(device, widgetName);
  const word = getWidgetWord(snapshot, getPeriod(widgetName, Date.now()));
  if (!word) throw new Error(`The ${widgetName} widget shows no word`);
  return word;
}

/** Returns the IDs that a widget shows over a week in which the app runs no code. */
async function listWordIdsForWeek(device: TestDevice, widgetName: WidgetName): Promise<string[]> {
  const wordIds = new Set<string>();
  for (let hour = 0; hour < HOURS_PER_WEEK; hour += 1) {
    wordIds.add((await readWidgetWord(device, widgetName)).id);
    jest.setSystemTime(Date.now() + millisecondsInHour);
  }
  return [...wordIds];
}

/** Launches the app and leaves it, so that the widgets are current. */
async function initializeWidgets(device: TestDevice): Promise<TestDevice> {
  await renderApp(device);
  await changeAppState('background');
  device.widgets.reloadedWidgets = [];
  return device;
}

/** Opens the word that the Study widget shows, and returns it. */
async function openStudyWord(device: TestDevice): Promise<WidgetWord> {
  const word = await readWidgetWord(device, 'Study');
  await renderApp(device, `/word/${word.id}`);
  return word;
}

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
    const device = await initializeWidgets(await createGuestDevice());
    await changeAppState('active');

    await pressControl('TOEFL');
    await changeAppState('background');

    await expectHomeToMatchWidget(device);
  });

  test('changes every day while the app stays closed for a week', async () => {
    const device = await initializeWidgets(await createGuestDevice());

    expect(await listWordIdsForWeek(device, 'WordOfTheDay')).toHaveLength(7);
  });

  test("shows Home's word after the app stays closed for three years", async () => {
    const device = await initializeWidgets(await createGuestDevice());

    jest.setSystemTime(Date.now() + 3 * 365 * MILLISECONDS_PER_DAY);
    await renderApp(device);

    await expectHomeToMatchWidget(device);
  });
});

describe('the Study widget', () => {
  test('replaces its word once it is mastered, then changes hourly for a week', async () => {
    const device = await initializeWidgets(await createGuestDevice());
    const masteredWord = await openStudyWord(device);

    await pressControl('Mastered');
    await changeAppState('background');

    const wordIds = await listWordIdsForWeek(device, 'Study');
    expect(wordIds).not.toContain(masteredWord.id);
    expect(wordIds).toHaveLength(HOURS_PER_WEEK);
  });

  test('keeps its word when the next one is mastered', async () => {
    const device = await initializeWidgets(await createGuestDevice());
    const [visibleWord, nextWord] = (await loadSnapshot(device, 'Study')).words;
    await renderApp(device, `/word/${nextWord?.id}`);

    await pressControl('Mastered');
    await changeAppState('background');

    expect(await readWidgetWord(device, 'Study')).toEqual(visibleWord);
  });
});

describe('after sign-out', () => {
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
    const device = await initializeWidgets(await createGuestDevice());
    await openStudyWord(device);
    await advanceTime(UPDATE_DEBOUNCE_MS - 1);

    await pressControl('Mastered');
    await advanceTime(UPDATE_DEBOUNCE_MS - 1);
    expect(device.widgets.reloadedWidgets).toEqual([]);

    await advanceTime(1);
    expect(device.widgets.reloadedWidgets).toEqual(['Study']);
  });

  test('reload nothing after a launch and a mark that affect no widget', async () => {
    const device = await initializeWidgets(await createGuestDevice());
    jest.setSystemTime(Date.now() + MILLISECONDS_PER_DAY);
    await openStudyWord(device);

    await pressControl('Favorite');
    await changeAppState('background');

    expect(device.widgets.reloadedWidgets).toEqual([]);
  });

  test('replace a stored snapshot that is not valid', async () => {
    const device = await initializeWidgets(await createGuestDevice());
    jest.spyOn(device.widgets, 'readSnapshotJson').mockResolvedValue('{"words":');

    await renderApp(device);
    await changeAppState('background');

    expect(device.widgets.reloadedWidgets).toEqual(['WordOfTheDay', 'Study']);
  });

  test('retry a failed write when the app next leaves the foreground', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const device = await renderGuestApp();
    jest.spyOn(device.widgets, 'writeSnapshot').mockRejectedValueOnce(new Error('Disk full'));
    await changeAppState('background');

    await changeAppState('active');
    await changeAppState('background');

    expect(device.widgets.reloadedWidgets).toEqual(['Study', 'WordOfTheDay']);
    warn.mockRestore();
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

  test('explains an unknown word ID', async () => {
    await launchFromLink(await createGuestDevice(), 'wordlark://word/no-such-word');

    expect(screen.getByText("We couldn't find that word")).toBeOnTheScreen();
  });
});
