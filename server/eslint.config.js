import js from '@eslint/js';
import globals from 'globals';

export default [
  js.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'no-shadow': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/commands/**'],
    rules: {'no-console': 'error'},
  },
  {
    files: ['src/desktop/assets/**'],
    languageOptions: {globals: globals.browser},
  },
];
