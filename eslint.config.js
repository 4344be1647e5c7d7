const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const APP_SOURCE = ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}', 'contract/src/**/*.ts'];
const SOURCE = [...APP_SOURCE, 'server/src/**/*.ts', 'dev/**/*.{ts,tsx}'];

/** From the top down. A layer imports from the layers after it, never from those before. */
const APP_LAYERS = [
  ['./app'],
  ['./src/components'],
  ['./src/hooks'],
  ['./src/services'],
  ['./src/stores'],
  ['./src/platform', './src/i18n', './src/theme', './src/utils', './src/constants', './src/types'],
  ['./contract'],
];
const APP_DIRECTORIES = APP_LAYERS.flat();

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run downward only; see docs/architecture.md.',
  })),
  {
    target: ['./index.ts', ...APP_DIRECTORIES, './server'],
    from: ['./dev', './test'],
    message: 'Shipped code must not import from dev/ or test/.',
  },
  { target: APP_DIRECTORIES, from: './server', message: 'Share code through contract/.' },
  { target: './server', from: ['./app', './src'], message: 'Share code through contract/.' },
  {
    target: APP_DIRECTORIES.filter((directory) => directory !== './src/platform'),
    from: './src/platform/phone',
    message: 'Only an entry point imports a platform implementation.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'dev/.data', 'test/.output']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      // tsc checks these, and they are slow because they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // Playwright requires a fixture's first parameter to be a destructuring pattern.
  { files: ['test/e2e/support/fixtures.ts'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: SOURCE,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: APP_SOURCE,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted; copy the array and sort it.' },
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Use expo-crypto.' }],
    },
  },
]);
