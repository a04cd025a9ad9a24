const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/e2e/**'];
const APP_SOURCES = ['index.ts', '{app,components,stores,lib,modules}/**/*.{ts,tsx}'];
const PURE_SOURCES = ['lib/{workout,fit}/**/*.ts', 'lib/bluetooth/parse*.ts'];

const barrelImports = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module; the package index adds all of them to the bundle.',
}));

function restrictImports(files, regex, message) {
  const patterns = [{ regex: '^(@|\\.\\.?)(/\\.\\.)*/(dev|test|bench)/', message: 'App source imports no stand-in.' }];
  if (regex) patterns.push({ regex, message });
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: barrelImports, patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: APP_SOURCES, rules: { 'no-console': ['error', { allow: ['warn'] }] } },
  restrictImports(APP_SOURCES),
  restrictImports(['components/**/*.{ts,tsx}'], '^@/app/', 'Routes import components, never the reverse.'),
  restrictImports(['{lib,stores}/**/*.{ts,tsx}'], '^@/(app|components)/', 'lib and stores import no UI.'),
  restrictImports(
    PURE_SOURCES,
    '^(react|expo|@react|node:|@/(app|components|stores|lib/db|lib/services)/)',
    'Pure rules import no React, Expo or I/O.',
  ),
]);
