import type { ConfigContext, ExpoConfig } from 'expo/config';

import createAppConfig from '@/app.config';

import { EXAMPLE_BUILD_SETTINGS } from './example-build-settings';

const SETTING_NAMES = Object.keys(EXAMPLE_BUILD_SETTINGS);
const HTTP_SETTINGS = { ...EXAMPLE_BUILD_SETTINGS, EXPO_PUBLIC_API_URL: 'http://localhost:8787' };

/** Evaluates the config as a process with `variables` and `commandLine` does. */
function evaluateConfig(
  variables: Partial<NodeJS.ProcessEnv>,
  commandLine = 'expo prebuild',
): Partial<ExpoConfig> {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'production', ...variables });
  jest.replaceProperty(process, 'argv', ['node', ...commandLine.split(' ')]);
  return createAppConfig({ config: { version: '1.2.3' } } as ConfigContext);
}

afterEach(() => jest.restoreAllMocks());

describe('app.config.ts', () => {
  test('passes the settings to the app in `extra`', () => {
    expect(evaluateConfig(EXAMPLE_BUILD_SETTINGS).extra).toEqual({
      appVersion: '1.2.3',
      apiUrl: EXAMPLE_BUILD_SETTINGS.EXPO_PUBLIC_API_URL,
      supportEmail: EXAMPLE_BUILD_SETTINGS.SUPPORT_EMAIL,
      clientIds: {
        google: EXAMPLE_BUILD_SETTINGS.GOOGLE_CLIENT_ID,
        apple: EXAMPLE_BUILD_SETTINGS.APPLE_CLIENT_ID,
      },
    });
  });

  test('names every missing setting in one error', () => {
    expect(() => evaluateConfig({})).toThrow(new RegExp(SETTING_NAMES.join('.+'), 's'));
  });

  test.each(SETTING_NAMES)('rejects an empty %s', (name) => {
    expect(() => evaluateConfig({ ...EXAMPLE_BUILD_SETTINGS, [name]: '' })).toThrow(
      `${name} must be`,
    );
  });

  test.each([
    ['EXPO_PUBLIC_API_URL', 'localhost:8787'],
    ['SUPPORT_EMAIL', 'support'],
    ['APPLE_TEAM_ID', 'My Team'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => evaluateConfig({ ...EXAMPLE_BUILD_SETTINGS, [name]: value })).toThrow(
      `${name} must be`,
    );
  });

  test('needs only a server URL, which can be http, in a debug build', () => {
    expect(
      evaluateConfig({ NODE_ENV: 'development', EXPO_PUBLIC_API_URL: 'http://localhost:8787/' })
        .extra?.apiUrl,
    ).toBe('http://localhost:8787');
  });

  test('rejects an http server in a release build', () => {
    expect(() => evaluateConfig(HTTP_SETTINGS)).toThrow('https URL');
  });

  test('rejects missing settings when Xcode or Gradle embeds the config', () => {
    expect(() => evaluateConfig({}, 'getAppConfig.js /project /output')).toThrow('SUPPORT_EMAIL');
  });

  test('needs no settings for `expo customize`', () => {
    expect(() => evaluateConfig({}, 'expo customize tsconfig.json')).not.toThrow();
  });
});
