const NON_PRODUCTION_CODE = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'Production code must not import dev or test code.',
};

const NATIVE_IMPLEMENTATIONS = {
  group: ['./**/native', '../**/native'],
  message: 'Only entry points import src/native. Use the Services interfaces.',
};

const UI_LAYER = {
  group: ['../**/screens', '../**/components', '../**/navigation'],
  message: 'Imports go from the UI to store and sync, not the reverse.',
};

const STATE_LAYER = {
  group: ['../**/store', '../**/sync'],
  message: 'Imports go from store and sync to api and services.',
};

const API_REQUESTS = {
  group: ['axios', '**/api/generated'],
  allowTypeImports: true,
  message: 'The UI sends requests through thunks in src/store.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
  };
}

const APP_RESTRICTIONS = [NON_PRODUCTION_CODE, NATIVE_IMPLEMENTATIONS];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: [
    '/android',
    '/build',
    '/coverage',
    '/ios',
    '/server',
    '/src/api/generated',
    '/test-results',
    '/vendor',
  ],
  noInlineConfig: true,
  rules: {'react-hooks/exhaustive-deps': 'error'},
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.mjs', '*.mts'],
      env: {node: true, es2022: true},
      parserOptions: {ecmaVersion: 2022, sourceType: 'module'},
    },
    {
      files: ['test/**'],
      env: {jest: true},
      rules: {'jest/no-disabled-tests': 'error'},
    },
    // The last matching override replaces the earlier ones, so each lists all its patterns.
    restrictImports(['index.js'], [NON_PRODUCTION_CODE]),
    restrictImports(['App.tsx', 'src/**'], APP_RESTRICTIONS),
    restrictImports(
      ['src/{screens,components,navigation,hooks}/**'],
      [...APP_RESTRICTIONS, API_REQUESTS],
    ),
    restrictImports(['src/{store,sync}/**'], [...APP_RESTRICTIONS, UI_LAYER]),
    restrictImports(
      ['src/{api,services}/**'],
      [...APP_RESTRICTIONS, UI_LAYER, STATE_LAYER],
    ),
    restrictImports(['src/native/**'], [NON_PRODUCTION_CODE, STATE_LAYER]),
  ],
};
