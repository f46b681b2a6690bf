const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const LAYERS = [
  ['app'],
  ['features'],
  ['components', 'hooks', 'services'],
  ['constants', 'locales', 'utils'],
];
const SHIPPED_DIRECTORIES = LAYERS.flat();
const SHIPPED_FILES = ['index.ts', ...SHIPPED_DIRECTORIES.map((directory) => `${directory}/**`)];

const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 1).flat()),
    message: 'A lower layer must not import an upper layer.',
  })),
  {
    target: toPaths([...SHIPPED_DIRECTORIES, 'index.ts']),
    from: toPaths(['dev', 'test', 'e2e', 'bench']),
    message: 'Shipped code must not import development code.',
  },
  {
    target: ['./{app,features,components,hooks}/**', './services/!(device)/**'],
    from: './services/device',
    message: 'Only an entry point imports device adapters; use the injected Services.',
  },
];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios'] },
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'react/jsx-no-literals': ['error', { allowedStrings: ['KB', '%', '·', '×', '/', '→'] }],
      'no-restricted-globals': ['error', 'Buffer', '__DEV__', 'fetch', 'WebAssembly', 'document'],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Shipped code has no browser branch.' },
        {
          selector: 'MemberExpression[property.name=/^(toSorted|groupBy|throwIfAborted|fromAsync)$/]',
          message: 'Hermes does not implement this method in every supported release.',
        },
        {
          selector:
            "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
          message: 'Hermes implements only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
        },
      ],
    },
  },
  {
    files: ['features/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['@/features/*/screens/*'], message: 'Only app/ imports screens.' }] },
      ],
    },
  },
  {
    files: ['services/{pdf,image,jobs,tools,storage,files}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-native*', 'expo*'],
              message: 'This layer also runs in Node and has no React or native import.',
            },
          ],
        },
      ],
    },
  },
]);
