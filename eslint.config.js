import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { builtinModules } from 'node:module';
import tseslint from 'typescript-eslint';

const APP = 'apps/manager/**/*.{js,ts,tsx}';
const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/test/**', 'e2e/**'];

const refuse = (message, ...regexes) => regexes.map((regex) => ({ regex, message }));
const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: patterns.flat() }],
});

const NO_APP = refuse(
  'Only tests may import the app.',
  '^@field-team-tracker/manager',
  '\\./(apps/)?manager/',
);
const NO_SERVER = refuse(
  'Only tests may import the server.',
  '^@field-team-tracker/server',
  '\\.\\./(apps/)?server/(src|test)/',
);
const CORE_BY_NAME = refuse('Import @field-team-tracker/core/AREA.', 'packages/core/');
const NO_IO = refuse('Core does no I/O.', '^node:', `^(${builtinModules.join('|')})$`, '^(axios|pg|react)');
const API_ONLY = refuse('The simulator uses only the HTTP API.', '\\.\\./(cli|config|db|features|http)(/|$)');

const NO_CLOCK = 'Core has no clock: take `now` as an argument.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'test-results/', 'apps/manager/{android,ios}/']),

  {
    ignores: [APP],
    extends: [js.configs.recommended, tseslint.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  {
    files: [APP],
    extends: [expo],
    rules: {
      // The type check proves these in a fraction of the time.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['apps/manager/*.js', 'apps/manager/test/**'], languageOptions: { globals: globals.node } },
  { files: ['apps/manager/test/**'], languageOptions: { globals: globals.jest } },

  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 250],
      'no-warning-comments': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },

  {
    files: ['packages/core/**'],
    ignores: TESTS,
    rules: {
      ...restrictImports(NO_APP, NO_SERVER, NO_IO),
      'no-restricted-globals': [
        'error',
        'console',
        'fetch',
        'performance',
        'process',
        'setInterval',
        'setTimeout',
      ],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: NO_CLOCK }],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: NO_CLOCK },
      ],
    },
  },
  { files: ['apps/server/**'], ignores: TESTS, rules: restrictImports(NO_APP, CORE_BY_NAME) },
  {
    files: ['apps/server/src/simulator/**'],
    ignores: TESTS,
    rules: restrictImports(NO_APP, CORE_BY_NAME, API_ONLY),
  },
  { files: [APP], ignores: TESTS, rules: restrictImports(NO_SERVER, CORE_BY_NAME) },
  {
    files: [APP],
    ignores: [...TESTS, 'apps/manager/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#([0-9a-f]{3,4}){1,2}$|(rgb|hsl)a?\\()/i]',
          message: 'Colours come from theme/.',
        },
      ],
    },
  },

  {
    files: TESTS,
    rules: {
      // Playwright reads a fixture's needs from its pattern, which may be empty.
      'no-empty-pattern': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[object.name=/^(describe|it|test)$/][property.name="only"]',
          message: 'This would leave the other tests out.',
        },
      ],
      // A jest.mock factory cannot use imports.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
