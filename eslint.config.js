const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** A folder may import from its own layer and those below it, never from above. */
const LAYERS = [
  ['tests', 'e2e', 'bench', 'scripts', 'plugins'],
  ['navigation'],
  ['screens'],
  ['components', 'theme', 'hooks'],
  ['store'],
  ['services'],
  ['widgets'],
  ['db'],
  ['rules'],
  ['types', 'constants'],
];
const folders = (names) => names.map((name) => `./${name}`);
const zones = LAYERS.slice(1).map((layer, index) => ({
  target: folders(layer),
  from: folders(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports run down the layers in docs/architecture.md, never up.',
}));

module.exports = defineConfig([
  { ignores: ['dist', '.build', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    // A log line can hold health data, and logs leave the app's storage.
    files: ['*.ts', '*.tsx', ...LAYERS.slice(1).flatMap((layer) => layer.map((name) => `${name}/**`))],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', 'zustand'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time in.' },
      ],
    },
  },
  {
    files: ['*.js', '**/*.mjs', 'targets/**/*.js', 'plugins/**/*.js', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['tests/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
