import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';

import { THEME_COLORS, type ThemeName } from '@/constants/theme';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { getWordOfTheDay } from '@/shared/catalog/word-of-the-day';
import { getPeriod, type WidgetName, type WidgetSnapshot } from '@/shared/widgets/widget-snapshot';

import { nativeWidgetHost } from './native-widget-host';
import { registerWidgetTask } from './widget-task';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-constants', () => ({
  ...jest.requireActual<object>('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'wordlark' } },
}));

// The library is real. It reads its native module on import.
jest.mock('react-native-android-widget', () => {
  const reactNative = jest.requireActual<typeof import('react-native')>('react-native');
  reactNative.NativeModules.AndroidWidget = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };
  return jest.requireActual<object>('react-native-android-widget');
});

interface WidgetTree {
  type: string;
  props: Record<string, unknown>;
  children: WidgetTree[];
}
type DrawnWidget = Record<ThemeName, WidgetTree>;

const START_TIME = Date.parse('2027-01-10T09:30');
const SNAPSHOT: WidgetSnapshot = {
  exam: 'GRE',
  firstPeriod: getPeriod('Study', START_TIME),
  words: [
    { id: 'naive', headword: 'naïve', definition: 'Too trusting.' },
    { id: 'abate', headword: 'abate', definition: 'To lessen.' },
  ],
};

const nativeModule = NativeModules.AndroidWidget as {
  drawWidgetById: jest.Mock<void, [DrawnWidget]>;
  getWidgetInfo: jest.Mock;
};
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
registerWidgetTask({ catalog: bundledCatalog, widgets: nativeWidgetHost });

function getDrawnWidget(): DrawnWidget {
  const { lastCall } = nativeModule.drawWidgetById.mock;
  if (!lastCall) throw new Error('drawWidgetById was not called');
  return lastCall[0];
}

/** Runs the headless task as Android's periodic update does. */
async function runUpdateTask(widgetName: WidgetName, width = 320): Promise<DrawnWidget> {
  const task = registerHeadlessTask.mock.lastCall?.[1]();
  await task?.({ widgetAction: 'WIDGET_UPDATE', widgetName, widgetId: 1, width, height: 150 });
  return getDrawnWidget();
}

function listNodes(tree: WidgetTree): WidgetTree[] {
  return [tree, ...tree.children.flatMap(listNodes)];
}

function listTexts({ light }: DrawnWidget): unknown[] {
  return listNodes(light).flatMap((node) => node.props.text ?? []);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME });
  nativeModule.drawWidgetById.mockClear();
  nativeModule.getWidgetInfo.mockResolvedValue([]);
  await AsyncStorage.clear();
  await nativeWidgetHost.writeSnapshot('Study', SNAPSHOT);
});

describe('the Android widgets', () => {
  test("show the default exam's word of the day before first launch", async () => {
    const word = getWordOfTheDay(bundledCatalog, 'GRE', '2027-01-10');

    expect(listTexts(await runUpdateTask('WordOfTheDay'))).toEqual([
      'WORD OF THE DAY',
      word?.headword,
      word?.definitions[0],
    ]);
  });

  test('are redrawn when the app stores a snapshot', async () => {
    nativeModule.getWidgetInfo.mockResolvedValue([{ widgetId: 1, width: 320, height: 150 }]);

    await nativeWidgetHost.writeSnapshot('Study', SNAPSHOT);
    await jest.runAllTimersAsync();

    expect(listTexts(getDrawnWidget())).toEqual(['STUDY', 'naïve', 'Too trusting.']);
  });

  test('show the next stored word an hour later', async () => {
    jest.setSystemTime(Date.parse('2027-01-10T10:30'));

    expect(listTexts(await runUpdateTask('Study'))).toContain('abate');
  });

  test('link to the visible word', async () => {
    const { light } = await runUpdateTask('Study');

    expect(light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'wordlark://word/naive' },
    });
  });

  test('have a label for screen readers', async () => {
    const { light } = await runUpdateTask('Study');

    expect(light.props.accessibilityLabel).toBe('Study: naïve. Too trusting.');
  });

  test.each(['light', 'dark'] as const)('have a layout in the %s theme', async (themeName) => {
    const widget = await runUpdateTask('Study');

    expect(widget[themeName].props.backgroundColor).toBe(THEME_COLORS[themeName].surface);
  });

  test.each([
    { width: 320, imageCount: 1 },
    { width: 150, imageCount: 0 },
  ])('have $imageCount mascot images at a width of $width', async ({ width, imageCount }) => {
    const { light } = await runUpdateTask('Study', width);

    expect(listNodes(light).filter((node) => node.type === 'ImageWidget')).toHaveLength(imageCount);
  });

  test('offer a quiz when every word is mastered', async () => {
    await nativeWidgetHost.writeSnapshot('Study', { ...SNAPSHOT, words: [] });

    const widget = await runUpdateTask('Study');

    expect(listTexts(widget)).toContain('All mastered!');
    expect(widget.light.props.clickActionData).toEqual({ uri: 'wordlark://quiz' });
  });
});
