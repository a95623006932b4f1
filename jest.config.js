/** Tests of the services that wrap a native module. They render nothing, but need a phone preset. */
const NATIVE_SERVICE_TESTS = '**/services/*/{expo,native,file-audio,browser-identity}-*.test.ts';
const BROWSER_TESTS = '**/e2e/browser/**/*.test.ts';
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
/** A global is slow to look up in Jest's sandbox, so each module gets the most used ones as arguments. */
const sandboxInjectedGlobals = [
  'Array',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',
  'Symbol',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    moduleNameMapper,
    sandboxInjectedGlobals,
    // Compiles with the React Compiler, as the app's bundle does.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
    },
    setupFilesAfterEnv: ['<rootDir>/e2e/support/jest-setup.ts'],
    testMatch: ['**/*.test.tsx', `**/*.test.${platform}.ts`, NATIVE_SERVICE_TESTS],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@tamagui|@shopify/flash-list|standard-navigation|@exodus/bytes|saxen))',
    ],
  };
}

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  moduleNameMapper,
  sandboxInjectedGlobals,
  testMatch: ['**/*.test.ts', `!${NATIVE_SERVICE_TESTS}`, `!${BROWSER_TESTS}`],
  transformIgnorePatterns: [
    '/node_modules/(?!(jose|oauth2-mock-server|is-plain-obj|cmu-pronouncing-dictionary|@exodus/bytes|saxen)/)',
  ],
};

const browserProject = {
  ...nodeProject,
  displayName: 'browser',
  testMatch: [BROWSER_TESTS],
};

module.exports = {
  // With a cold transform cache, the first test of a file compiles every route.
  testTimeout: 180_000,
  // One worker mostly waits for Chromium, so none of the cores is kept free.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1900MB',
  projects: [createPhoneProject('ios'), createPhoneProject('android'), nodeProject, browserProject],
};
