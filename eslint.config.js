const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'store',
  'domain',
  'utils',
  'constants',
];

const toPaths = (layers) => layers.map((layer) => `./src/${layer}`);

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: toPaths([...LAYERS.slice(0, index), 'services']),
  })),
  { target: './src/services', from: toPaths(LAYERS.slice(0, LAYERS.indexOf('utils'))) },
  {
    target: ['./src', './App.js', './index.js'],
    from: ['./dev', './tests', './e2e', './benchmarks'],
  },
];

// Node and Chromium have these and Hermes does not, so no test would catch their use.
const propertiesMissingInHermes = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
];

const restrictedImports = [
  { name: 'date-fns', message: 'Import each function by path, to keep the bundle small.' },
  {
    name: '@fortawesome/free-solid-svg-icons',
    message: 'Import each icon by path, to keep the bundle small.',
  },
  {
    name: 'd3-array',
    importNames: ['median', 'quantile'],
    message: 'They pass an iterator to Float64Array.from, which Hermes 0.12 reads as empty.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'server/', 'src/services/apiTypes.d.ts']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
      'no-shadow': ['error', { allow: ['_'] }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: restrictedImports }],
      'no-restricted-properties': ['error', ...propertiesMissingInHermes],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: restrictedImports, patterns: [{ regex: '^(react|expo|@reduxjs|@react)' }] },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'dev/**', 'tests/**', 'e2e/**', 'benchmarks/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
