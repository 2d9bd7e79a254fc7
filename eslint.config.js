const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TESTS = ['**/__tests__/**', 'test/**'];

/** Each layer may import the ones after it, and never one before. */
const LAYERS = [
  ['app'],
  ['components'],
  ['lib/hooks'],
  ['providers'],
  ['lib/stores', 'lib/services'],
  ['lib/api'],
  ['lib/ports', 'lib/utils'],
  ['domain'],
];
const APP = [...LAYERS.flat(), 'lib/adapters', 'lib/i18n', 'constants', 'locales'];
const SOURCE = [...APP, 'functions', 'staff', 'operator'];
const outsideDomain = APP.filter((folder) => folder !== 'domain');

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run app → components → hooks → stores, services → api → domain.',
  })),
  {
    target: ['domain', 'functions', 'operator'],
    from: outsideDomain,
    message: 'Only domain/ is shared.',
  },
  {
    target: [...APP, 'staff'],
    from: ['functions', 'operator'],
    message: 'Only domain/ is shared.',
  },
  { target: [...APP, 'functions', 'operator'], from: 'staff', message: 'Only domain/ is shared.' },
  {
    target: APP.filter((folder) => folder !== 'lib/adapters'),
    from: 'lib/adapters',
    message: 'Entries hand adapters in; use the port.',
  },
  {
    target: [...SOURCE, 'index.ts'],
    from: ['dev', 'test'],
    message: 'The release must work without dev/ and test/.',
  },
];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const firebase = { regex: '^@?firebase', message: 'Only lib/api talks to Firebase.' };
const react = { regex: '^@?(react|expo)', message: 'This layer runs without React or Expo.' };

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.local/', 'android/', 'ios/', '**/expo-env.d.ts'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.all.json' } } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['index.ts', ...SOURCE.map((folder) => `${folder}/**/*.{ts,tsx}`)],
    ignores: TESTS,
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['index.ts', ...APP.map((folder) => `${folder}/**`)],
    ignores: [...TESTS, 'lib/api/**'],
    rules: forbid(firebase),
  },
  { files: ['domain/**', 'lib/services/**'], ignores: TESTS, rules: forbid(firebase, react) },
  {
    files: ['staff/**'],
    rules: forbid({ regex: '^@?(react-native|expo)', message: 'The staff site is plain React.' }),
  },
  {
    files: ['app/**', 'components/**'],
    ignores: TESTS,
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(left|right)$|^(margin|padding|border).*(Left|Right)/]',
          message: 'Use start and end, so that right-to-left layouts mirror.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from constants/colors.ts.',
        },
        {
          selector: 'Property[key.name="fontSize"] > Literal',
          message: 'Type sizes come from constants/typography.ts.',
        },
      ],
    },
  },
]);
