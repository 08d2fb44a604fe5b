const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'testing/**'];

/** Each layer of the app may import only the layers listed after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'stores', 'services'];

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: APP_LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  { target: './domain', from: ['./src', './functions', './scripts'] },
  { target: './functions', from: ['./src', './scripts'] },
  { target: './src', from: ['./functions', './scripts'] },
  {
    target: ['./index.ts', './src', './domain', './functions', './scripts', './content'],
    from: ['./dev', './testing'],
  },
];

const apisMissingFromHermes = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'functions/lib', 'test-results', 'android', 'ios']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // These rules parse every imported package, and tsc already reports the same errors.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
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
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    // `require` is the only synchronous way to load a module on demand.
    files: ['functions/src/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off', '@typescript-eslint/no-unsafe-return': 'off' },
  },
  {
    files: ['src/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...apisMissingFromHermes] },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            'date-fns',
            'date-fns/locale',
            'date-fns-tz',
            'date-fns-tz/formatInTimeZone',
            '@expo/vector-icons',
            'firebase/firestore',
          ].map((name) => ({
            name,
            message: 'Import a subpath: this entry point adds the whole package to the bundle.',
          })),
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['date-fns'], patterns: ['react*', 'expo*', 'firebase*', 'node:*'] },
      ],
    },
  },
]);
