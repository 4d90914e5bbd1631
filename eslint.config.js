const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** App layers from the top down. A layer imports only from its own row and the rows below it. */
const APP_LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['sync', 'reminders'],
  ['db'],
  ['services', 'shared'],
  ['theme'],
].map((row) => row.map((layer) => `./src/${layer}`));

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
  { target: './domain', from: ['./src', './server'] },
  { target: './src', from: './server' },
  { target: './server', from: './src' },
  { target: ['./index.ts', './src', './domain', './server'], from: ['./dev', './test', './bench'] },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/android',
    '**/ios',
    'test-results',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      // Playwright requires a fixture's first parameter to be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      // TypeScript already checks what these rules check.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // This rule skips type-only imports, which .dependency-cruiser.js covers.
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,domain}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/array-type': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['src/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement toSorted.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes does not implement it.' },
        { object: 'Intl', property: 'ListFormat', message: 'Hermes does not implement it.' },
        { object: 'Intl', property: 'PluralRules', message: 'Hermes does not implement it.' },
        {
          object: 'Intl',
          property: 'RelativeTimeFormat',
          message: 'Hermes does not implement it.',
        },
        { object: 'Object', property: 'groupBy', message: 'Use groupBy from @domain/collections.' },
        { object: 'Map', property: 'groupBy', message: 'Use groupBy from @domain/collections.' },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-*', 'expo*'] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
