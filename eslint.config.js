const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const TEXT_PROPS =
  '^(aria-label|accessibilityLabel|(\\w+L|l)abel|title|subtitle|detail|message|hint|placeholder)$';

const MISSING_IN_HERMES = [
  { property: 'toSorted', message: 'Hermes has no toSorted.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes has no Object.groupBy.' },
  { object: 'Map', property: 'groupBy', message: 'Hermes has no Map.groupBy.' },
  { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes has no RelativeTimeFormat.' },
];

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/i]',
  message: 'Colour values belong in src/config/colors.ts.',
};

const UNTRANSLATED_PROP = {
  selector: `JSXAttribute[name.name=/${TEXT_PROPS}/] > Literal[value=/[a-z]/i]`,
  message: 'Text that users see belongs in src/i18n.',
};

function forbidImports(targets, sources) {
  const toPaths = (names) => names.map((name) => `./src/${name}`);
  return { target: toPaths(targets), from: toPaths(sources) };
}

module.exports = defineConfig([
  { ignores: ['.build', '.data', '**/.expo', 'server', 'src/generated', 'android', 'ios'] },
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // tsc checks these, several times faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.ts', 'src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', COLOR_LITERAL, UNTRANSLATED_PROP],
      'i18next/no-literal-string': ['error', { words: { exclude: [/^[^\p{L}]*$/u] } }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './src'], from: './dev' },
            { target: './src/!(services)/**', from: './src/services/native' },
            { target: './src/App.tsx', from: './src/services/native' },
            forbidImports(['components', 'hooks'], ['screens']),
            forbidImports(['store', 'sync', 'api', 'runtime'], ['screens', 'components', 'hooks']),
            forbidImports(
              ['domain'],
              ['screens', 'components', 'hooks', 'store', 'sync', 'api', 'runtime', 'services'],
            ),
          ],
        },
      ],
    },
  },
  { files: ['src/config/colors.ts'], rules: { 'no-restricted-syntax': 'off' } },
  // A Playwright fixture destructures its first parameter and calls one named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  { files: ['dev/metro.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
