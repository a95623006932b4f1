import type { ConfigContext, ExpoConfig } from 'expo/config';
import type { ResourcePath, Widget } from 'react-native-android-widget';
import { z } from 'zod';

/** The Expo CLI commands that read this file but build nothing. */
const NON_BUILD_COMMANDS = ['customize', 'install', 'lint'];

const WIDGET_FONTS: ResourcePath[] = [
  './node_modules/@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf',
  './node_modules/@expo-google-fonts/nunito/900Black/Nunito_900Black.ttf',
];

const ANDROID_WIDGET_DEFAULTS: Omit<Widget, 'name'> = {
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: 3_600_000,
};

const ANDROID_WIDGETS: Widget[] = [
  {
    ...ANDROID_WIDGET_DEFAULTS,
    name: 'WordOfTheDay',
    label: 'Word of the Day',
    description: 'A new word for your exam every day.',
    previewImage: './widgets/images/word-of-the-day-preview.png',
  },
  {
    ...ANDROID_WIDGET_DEFAULTS,
    name: 'Study',
    label: 'Study',
    description: "A word you haven't mastered yet, every hour.",
    previewImage: './widgets/images/study-preview.png',
  },
];

/** What the server stores. The privacy policy and the stores' privacy forms must agree with it. */
const COLLECTED_DATA_TYPES = [
  'NSPrivacyCollectedDataTypeCustomerSupport',
  'NSPrivacyCollectedDataTypeEmailAddress',
  'NSPrivacyCollectedDataTypeOtherUserContent',
  'NSPrivacyCollectedDataTypeProductInteraction',
  'NSPrivacyCollectedDataTypePurchaseHistory',
  'NSPrivacyCollectedDataTypeUserID',
];

/** 1C8F.1 is for the widgets' App Group. The others are from the dependencies' privacy manifests. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['1C8F.1', 'CA92.1'],
};

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: dataType,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: category,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

function validateBuildSettings(environment: NodeJS.ProcessEnv): void {
  // Expo sets NODE_ENV to "production" when it bundles a release build.
  const isRelease = environment.NODE_ENV === 'production';
  const schema = z.object({
    EXPO_PUBLIC_API_URL: isRelease
      ? z.url({ protocol: /^https$/, error: "must be the server's https URL in a release build" })
      : z.url({ protocol: /^https?$/, error: "must be the server's http or https URL" }),
    SUPPORT_EMAIL: z.email('must be the email address that receives feedback'),
    GOOGLE_CLIENT_ID: z.string("must be the Google OAuth web client's ID").trim().min(1),
    APPLE_CLIENT_ID: z.string('must be the Services ID for Sign in with Apple').trim().min(1),
    APPLE_TEAM_ID: z.string('must be the 10-character Apple team ID').regex(/^[A-Z0-9]{10}$/),
  });

  const requiredSchema = isRelease ? schema : schema.pick({ EXPO_PUBLIC_API_URL: true });
  const { error } = requiredSchema.safeParse(environment);
  if (!error) return;
  const lines = error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new Error(`Set these variables in .env or the environment:\n${lines.join('\n')}`);
}

export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const [, , command = ''] = process.argv;
  if (NON_BUILD_COMMANDS.includes(command)) return config;

  // Xcode and Gradle evaluate this file again for `extra`, so a check at prebuild is not enough.
  const environment = process.env;
  validateBuildSettings(environment);

  return {
    ...config,
    ios: {
      ...config.ios,
      appleTeamId: environment.APPLE_TEAM_ID,
      entitlements: {
        'com.apple.security.application-groups': [`group.${config.ios?.bundleIdentifier}`],
      },
      privacyManifests: PRIVACY_MANIFEST,
    },
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-android-widget', { fonts: WIDGET_FONTS, widgets: ANDROID_WIDGETS }],
      ['./plugins/with-async-storage-size', { megabytes: 200 }],
      // Below 16.4, autolinking skips the ExtensionStorage pod and widget updates do nothing.
      ['./plugins/with-ios-deployment-target', { version: '16.4' }],
      ['./plugins/with-ios-widget-fonts', { fonts: WIDGET_FONTS }],
      '@bacons/apple-targets',
    ],
    extra: {
      appVersion: config.version,
      supportEmail: environment.SUPPORT_EMAIL,
      apiUrl: environment.EXPO_PUBLIC_API_URL?.replace(/\/$/, ''),
      clientIds: { google: environment.GOOGLE_CLIENT_ID, apple: environment.APPLE_CLIENT_ID },
    },
  };
}
