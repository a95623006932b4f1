import type { WidgetSnapshot } from '@/shared/widgets/widget-snapshot';

const SNAPSHOT: WidgetSnapshot = { exam: 'GRE', firstPeriod: 0, words: [] };

jest.mock('expo-constants', () => ({ expoConfig: { ios: { bundleIdentifier: 'app.wordlark' } } }));

// ExtensionStorage reads its native module on import, so the host is loaded after this assignment.
const nativeModule = { get: jest.fn(), setString: jest.fn(), reloadWidget: jest.fn() };
Object.assign(globalThis.expo, { modules: { ExtensionStorage: nativeModule } });
const { nativeWidgetHost } =
  jest.requireActual<typeof import('./native-widget-host')>('./native-widget-host');

afterEach(() => jest.clearAllMocks());

describe('the iOS widget host', () => {
  test('stores the snapshot as a JSON string in the App Group', async () => {
    await nativeWidgetHost.writeSnapshot('Study', SNAPSHOT);

    expect(nativeModule.setString).toHaveBeenCalledWith(
      'Study',
      JSON.stringify(SNAPSHOT),
      'group.app.wordlark',
    );
  });

  test('reloads only the widget whose snapshot it stored', async () => {
    await nativeWidgetHost.writeSnapshot('Study', SNAPSHOT);

    expect(nativeModule.reloadWidget.mock.calls).toEqual([['Study']]);
  });

  test('reads the snapshot from the App Group', async () => {
    nativeModule.get.mockReturnValue('{}');

    expect(await nativeWidgetHost.readSnapshotJson('Study')).toBe('{}');
    expect(nativeModule.get).toHaveBeenCalledWith('Study', 'group.app.wordlark');
  });
});
