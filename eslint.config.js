import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { createRequire } from 'node:module';

const resolver = createRequire(import.meta.url).resolve('./scripts/eslintResolver.cjs');

/** Imports go one way: each layer lists what it may not reach. */
const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores: ['**/test/**', '**/*.test.*', ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const engines = { regex: '^(pg|better-sqlite3)$', message: 'Only db/ knows which engine runs.' };
const otherGroups = {
  regex: '\\.\\./(screens/)?(guest|diner|staff|operator)/',
  message: 'What two groups of screens use belongs in screens/shared.',
};

export default defineConfig([
  globalIgnores(['app/{dist,.expo,android,ios}', '.data', 'test-results']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    settings: { 'import/resolver': { [resolver]: {} } },
    rules: {
      'import/named': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: ['app/src/**', 'rules/*.js'], languageOptions: { globals: globals.node } },
  { files: ['app/**/*.test.*', 'app/test/**'], languageOptions: { globals: globals.jest } },
  // Outside the app, `use…` names no React hook.
  { ignores: ['app/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  forbid(
    ['rules/**'],
    [{ regex: '^(node:|react|expo)|/(app|server)/', message: 'Rules are pure and shared.' }],
  ),
  forbid(['server/src/**'], [engines], ['server/src/db/**']),
  forbid(
    ['server/src/features/*/**'],
    [
      engines,
      {
        regex: '^\\.\\./[^./]+/(?!(service|replies)\\.js$)',
        message: 'Features meet only through service.js and their reply schemas.',
      },
    ],
  ),
  forbid(
    ['app/src/components/**'],
    [{ regex: '/(stores|services|screens|navigation)/', message: 'Components take props.' }],
  ),
  forbid(['app/src/screens/**'], [otherGroups]),
  forbid(
    ['app/src/screens/*/*/**'],
    [
      otherGroups,
      { regex: '^\\.\\./[A-Z]', caseSensitive: true, message: 'No screen imports another.' },
    ],
  ),
]);
