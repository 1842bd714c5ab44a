const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The app's layers. Each may import only those after it. */
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'storage',
];
const SHARED_DIRECTORIES = ['constants', 'types', 'utils'];

/** The directories of functions/. Each may import only those after it. */
const FUNCTION_LAYERS = [
  'due-work',
  'pages',
  'watch',
  'account',
  'partnership',
  'editors',
  'reports',
  'routes',
  'features',
  'walks',
  'checks',
  'sos',
  'contacts',
  'alerts',
  'location',
  'emails',
  'scheduling',
  'common',
];

const createLayerZones = (paths) =>
  paths.slice(1).map((target, index) => ({ target, from: paths.slice(0, index + 1) }));

const getSourcePath = (directory) => `./src/${directory}`;
const LAYER_PATHS = APP_LAYERS.map(getSourcePath);

const importZones = [
  ...createLayerZones(LAYER_PATHS),
  ...createLayerZones(FUNCTION_LAYERS.map((directory) => `./functions/${directory}`)),
  { target: SHARED_DIRECTORIES.map(getSourcePath), from: LAYER_PATHS },
  {
    target: [...LAYER_PATHS, ...SHARED_DIRECTORIES.map(getSourcePath), './src/App.tsx'],
    from: './src/adapters',
    message: 'Only an entry imports an adapter.',
  },
  { target: './src', from: ['./functions', './scripts', './town', './bundled-town.ts'] },
  {
    target: './domain',
    from: ['./src', './functions', './scripts', './town', './bundled-town.ts'],
  },
  { target: ['./functions'], from: ['./src', './scripts'] },
  {
    target: ['./index.ts', './src', './domain', './functions', './scripts'],
    from: ['./dev', './tests', './benchmarks'],
    message: 'Product code works with dev/, tests/ and benchmarks/ deleted.',
  },
];

const IMPORT_ORDER = {
  groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
  pathGroups: [
    { pattern: '@{assets,domain}/**', group: 'internal', position: 'before' },
    { pattern: '@/**', group: 'internal' },
  ],
  pathGroupsExcludedImportTypes: [],
  alphabetize: { order: 'asc', caseInsensitive: true },
};

module.exports = defineConfig([
  expoConfig,
  {
    ignores: [
      'build',
      '**/dist',
      '**/.expo',
      'screenshots',
      'test-results',
      'playwright-report',
      'town',
    ],
  },
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', IMPORT_ORDER],
      'no-empty': 'error',
      // tsc makes these checks, and here they would parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo*', 'firebase*', 'node:*'] },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
