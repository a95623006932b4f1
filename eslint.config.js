const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only the layers after it. */
const APP_LAYERS = [
  'app',
  'components',
  'hooks',
  'contexts',
  'stores',
  'services',
  'widgets',
  'shared',
];
const TOOLING_DIRECTORIES = ['dev', 'e2e', 'bench', 'scripts'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const IMPORT_ZONES = [
  ...APP_LAYERS.map((layer, index) => ({
    target: layer,
    from: [...APP_LAYERS.slice(0, index), 'server', ...TOOLING_DIRECTORIES],
  })),
  { target: 'server', from: [...APP_LAYERS.slice(0, -1), 'constants', ...TOOLING_DIRECTORIES] },
  { target: ['constants', 'data'], from: [...APP_LAYERS, 'server', ...TOOLING_DIRECTORIES] },
  { target: ['index.tsx', 'root-app.tsx'], from: ['server', ...TOOLING_DIRECTORIES] },
];

/** Node has these and Hermes does not, so no test would catch their use. */
const PROPERTIES_MISSING_IN_HERMES = [
  ...[
    'fromAsync',
    'groupBy',
    'isWellFormed',
    'throwIfAborted',
    'toSorted',
    'toWellFormed',
    'withResolvers',
  ].map((property) => ({ property })),
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((entry) => ({ ...entry, message: 'React Native on Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['**/.expo/', '**/dist/', 'android/', 'ios/', 'expo-env.d.ts', 'bench/hermes/v1/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // server/ has its own package.json, so import/order would take shared/ for an external package.
  { files: ['server/**/*.ts'], settings: { 'import/internal-regex': '^@/' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: APP_LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
    },
  },
  {
    files: ['shared/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'shared/ also runs on the server.' }] },
      ],
    },
  },
  {
    // A fake implements an asynchronous interface without I/O, and Jest's matchers are typed `any`.
    files: [...TEST_FILES, '{dev,e2e,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/require-await': 'off',
    },
  },
]);
