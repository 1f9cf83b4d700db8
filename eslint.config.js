const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];
const PHONE_FILES = ['apps/mobile/{src,dev}/**', 'packages/*/src/**'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const unsupportedHermesProperties = [
  ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
];

const ITERATOR_HELPER_SELECTOR =
  'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  '[callee.object.callee.object.name!="Object"]';

module.exports = defineConfig([
  globalIgnores(['output', '**/dist', '**/.expo', '**/generated']),
  expoConfig,
  {
    // tsc and dependency-cruiser already resolve and check every import.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...unsupportedHermesProperties.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
        {
          selector: 'JSXText[value=/[A-Za-z]/]',
          message: 'User-facing text must come from i18n.',
        },
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|message|placeholder|aria-label|accessibilityLabel|accessibilityHint)$/] > Literal',
          message: 'User-facing text must come from i18n.',
        },
      ],
    },
  },
]);
