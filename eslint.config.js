const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A directory of src/ may import only from its own layer and from the layers after it. */
const LAYERS = [
  ['app'],
  ['features'],
  ['components'],
  ['hooks'],
  ['state'],
  ['services'],
  ['data'],
  ['theme', 'i18n'],
  ['domain'],
];

const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((upperLayer) => upperLayer.map((directory) => `./src/${directory}`)),
}));

const HERMES_MESSAGE = 'Hermes does not implement this API. It works in Node and Chromium, and throws on a phone.';

const RESTRICTED_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator', property: 'from' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const RESTRICTED_SYNTAX = [
  { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
  {
    selector:
      'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
    message: `Iterator helper: ${HERMES_MESSAGE}`,
  },
  { selector: 'TSEnumDeclaration', message: 'Use a union of string literals.' },
  {
    selector: 'MemberExpression[property.name=/^with(Exclusive)?TransactionAsync$/]',
    message: 'Use Repository.write.',
  },
];

const APP_RESTRICTED_SYNTAX = [
  ...RESTRICTED_SYNTAX,
  {
    selector: 'Identifier[name="__DEV__"], Literal[value="web"]',
    message: 'Development and browser code belongs in dev/.',
  },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**', 'playwright.config.ts'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './test/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'max-lines': ['error', 250],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@{,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/naming-convention': [
        'error',
        {
          selector: ['variable', 'parameter'],
          types: ['boolean'],
          format: ['PascalCase'],
          prefix: ['is', 'has', 'should'],
        },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYER_ZONES,
            { target: './src/components', from: './src/state' },
            { target: './src', from: ['./dev', './test'] },
          ],
        },
      ],
      'no-nested-ternary': 'error',
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'tamagui', '@expo/vector-icons', '@expo-google-fonts/figtree'].map((name) => ({
          name,
          message: 'Import a subpath. The index module adds the whole package to the bundle.',
        })),
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...APP_RESTRICTED_SYNTAX,
        { selector: 'Literal[value=/^#[0-9a-f]{3,8}$|rgba?\\(/i]', message: 'Colours belong in src/theme/.' },
      ],
    },
  },
]);
