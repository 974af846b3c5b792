import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import globals from 'globals';

export default [
  { ignores: ['dist/'] },
  js.configs.recommended,
  {
    languageOptions: {
      globals: globals.node,
      parser: babelParser,
      parserOptions: { babelOptions: { cwd: import.meta.dirname } },
    },
    rules: { eqeqeq: 'error', 'prefer-const': 'error', 'max-lines': ['error', 300] },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**'] }],
    },
  },
  { files: ['src/commands/**'], rules: { 'no-console': 'off' } },
];
