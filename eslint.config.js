const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/e2e/**', '**/testing/*.js'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.venv',
    '**/.expo',
    '**/android',
    '**/ios',
    '**/*.generated.*',
    '.cache',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: { project: 'apps/*/tsconfig.json', noWarnOnMultipleProjects: true },
      },
    },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['apps/mobile/src', 'apps/mobile/index.ts'],
              from: ['apps/mobile/dev', 'apps/mobile/testing'],
            },
          ],
        },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // Metro bundles a package's whole index, so these are imported by subpath.
      'no-restricted-imports': ['error', 'date-fns', 'es-toolkit', '@expo/vector-icons'],
      'no-restricted-globals': ['error', '__DEV__'],
      // tsc reports these, and faster.
      'import/namespace': 'off',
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
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': 'off' },
  },
]);
