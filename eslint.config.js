import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { importDirections } from './scripts/import-directions.js';

const TESTS = ['test/**', '**/*.test.*'];

export default defineConfig(
  globalIgnores(['**/dist', 'out', 'dev/.data', 'apps/mobile/{android,ios}']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'max-lines': ['error', 350],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // A forgotten await inside a transaction loses writes, so the server is linted with types.
    files: ['apps/server/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/return-await': ['error', 'error-handling-correctness-only'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "[callee.name=/^(dayAndTime|time)Text$/][arguments.length<3], [callee.name='timeRangeText'][arguments.length<4]",
          message: "Pass the reader's zone, or the time is worded for the server's.",
        },
      ],
    },
  },
  { files: ['{apps,packages}/*/src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['apps/{mobile,console}/src/**', 'dev/preview/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/services/api/{*.ts,endpoints/media.ts}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ImportSpecifier[imported.name='call'], ImportDeclaration[source.value='axios']",
          message:
            'Declare the request with reads() or writes(), which name what it shows or changes.',
        },
        {
          selector:
            "[callee.name='nearDayText'][arguments.length<3], [callee.name='relativeTimeText'][arguments.length<2]",
          message: 'Pass the time from useNow(), or these words stay as they were first drawn.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/shared/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: ['apps/mobile/*.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  importDirections
);
