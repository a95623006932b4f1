// Generates both native projects in a temporary directory and checks them. It compiles nothing.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { WIDGET_NAMES } from '@/shared/widgets/widget-snapshot';

import { expo as appConfig } from '../app.json';
import { EXAMPLE_BUILD_SETTINGS } from './example-build-settings';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'app.json',
  'assets',
  'constants',
  'modules',
  'package.json',
  'plugins',
  'targets',
  'widgets',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const PLIST_KEY_PATTERN = /<key>(.+?)<\/key>/g;
const PERMISSION_PATTERN = /<uses-permission\s+android:name="(.+?)"/g;

interface LinkedModule {
  packageName: string;
  /** Only on Android. */
  projects?: { sourceDir: string }[];
}

interface AutolinkingResult {
  modules: LinkedModule[];
  configuration?: { buildFromSource: string[] };
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'wordlark-prebuild-'));

function runTool(toolName: string, toolArguments: string[]): string {
  return execFileSync(path.resolve('node_modules/.bin', toolName), toolArguments, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, ...EXAMPLE_BUILD_SETTINGS },
    stdio: 'pipe',
  });
}

function resolveAutolinking(platform: 'android' | 'apple'): AutolinkingResult {
  const output = runTool('expo-modules-autolinking', ['resolve', '--platform', platform, '--json']);
  return JSON.parse(output) as AutolinkingResult;
}

function readProjectFile(file: string): string {
  return readFileSync(path.resolve(projectDirectory, file), 'utf8');
}

/** Returns the first capture group of each match of `pattern` in `file`. */
function listMatches(file: string, pattern: RegExp): string[] {
  return [...readProjectFile(file).matchAll(pattern)].flatMap(([, capture]) => capture ?? []);
}

function assertFileIncludes(file: string, expectedText: string): void {
  assert.ok(readProjectFile(file).includes(expectedText), `${file} lacks ${expectedText}`);
}

function checkIosApp(): void {
  const infoPlist = 'ios/Wordlark/Info.plist';
  assertFileIncludes(infoPlist, `<string>${appConfig.scheme}</string>`);
  assert.match(readProjectFile(infoPlist), /ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/);
  assertFileIncludes('ios/Wordlark/PrivacyInfo.xcprivacy', '1C8F.1');
}

function checkIosPermissions(): void {
  const permissionKeys = listMatches('ios/Wordlark/Info.plist', PLIST_KEY_PATTERN).filter(
    (key) => key.endsWith('UsageDescription') || key === 'UIBackgroundModes',
  );
  assert.deepEqual(permissionKeys, []);
  assert.deepEqual(listMatches('ios/Wordlark/Wordlark.entitlements', PLIST_KEY_PATTERN), [
    'com.apple.security.application-groups',
  ]);
}

function checkIosWidgets(): void {
  const { bundleIdentifier } = appConfig.ios;
  const xcodeProject = 'ios/Wordlark.xcodeproj/project.pbxproj';
  assertFileIncludes(xcodeProject, 'com.apple.product-type.app-extension');
  assertFileIncludes(xcodeProject, `PRODUCT_BUNDLE_IDENTIFIER = ${bundleIdentifier}.widget;`);
  assertFileIncludes('ios/Podfile.properties.json', '"ios.deploymentTarget": "16.4"');

  const appGroup = `<string>group.${bundleIdentifier}</string>`;
  assertFileIncludes('ios/Wordlark/Wordlark.entitlements', appGroup);
  assertFileIncludes('ios/.targets/WordlarkWidgets/generated.entitlements', appGroup);

  assertFileIncludes('targets/widget/WordView.swift', `"${appConfig.scheme}://word/`);
  for (const widgetName of WIDGET_NAMES) {
    assertFileIncludes('targets/widget/WordlarkWidgetBundle.swift', `${widgetName}Widget()`);
    assertFileIncludes('targets/widget/WidgetSnapshot.swift', `= "${widgetName}"`);
  }
  for (const font of listMatches('targets/widget/Info.plist', /<string>(.+\.ttf)</g)) {
    const fontPath = path.join(projectDirectory, 'targets/widget', font);
    assert.ok(existsSync(fontPath), `The widget extension lacks ${font}`);
  }
}

function checkAndroidApp(): void {
  assertFileIncludes(ANDROID_MANIFEST, `android:scheme="${appConfig.scheme}"`);
  assertFileIncludes('android/gradle.properties', 'AsyncStorage_db_size_in_MB=200');
}

/** Merges the permissions of the app and its Expo modules. Only Gradle sees those of Maven libraries. */
function checkAndroidPermissions(): void {
  const { modules } = resolveAutolinking('android');
  const moduleManifests = modules
    .flatMap(({ projects = [] }) => projects)
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifest) => existsSync(manifest));
  const permissions = new Set(
    [ANDROID_MANIFEST, ...moduleManifests].flatMap((manifest) =>
      listMatches(manifest, PERMISSION_PATTERN),
    ),
  );
  for (const permission of listMatches(ANDROID_MANIFEST, /name="(.+?)" tools:node="remove"/g)) {
    permissions.delete(permission);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function checkAndroidWidgets(): void {
  for (const widgetName of WIDGET_NAMES) {
    assertFileIncludes(ANDROID_MANIFEST, `<receiver android:name=".widget.${widgetName}"`);
    assertFileIncludes(
      `android/app/src/main/res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`,
      'updatePeriodMillis="3600000"',
    );
  }
}

/** Gradle uses a prebuilt expo-speech, without the patch, unless `buildFromSource` names it. */
function checkAndroidSpeechPatch(): void {
  assert.deepEqual(resolveAutolinking('android').configuration?.buildFromSource, ['expo-speech']);
  assertFileIncludes(
    'node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt',
    'OnDestroy {',
  );
}

function checkBillingModule(): void {
  for (const platform of ['android', 'apple'] as const) {
    assert.ok(
      resolveAutolinking(platform).modules.some(
        ({ packageName }) => packageName === 'store-billing',
      ),
      `Autolinking does not find modules/store-billing for ${platform}`,
    );
  }
}

try {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runTool('expo', ['prebuild', '--clean', '--no-install']);

  checkIosApp();
  checkIosPermissions();
  checkIosWidgets();
  checkAndroidApp();
  checkAndroidPermissions();
  checkAndroidWidgets();
  checkAndroidSpeechPatch();
  checkBillingModule();
  console.log('The iOS and Android projects are configured as expected.');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
