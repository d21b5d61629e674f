import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const devImportPattern = {
  group: ['**/dev/**'],
  message: 'The release must build with dev/ deleted. Pass stand-ins in from the dev entry point.',
};

const serverLayerPattern = {
  group: ['**/db/**', '**/http/**', '**/routes/**', '**/services/**', 'express', 'drizzle-orm'],
  message: 'src/analysis takes audio and text, and depends on neither the database nor HTTP.',
};

export default defineConfig(
  { ignores: ['dist', 'data'] },
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.ts', 'cli/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImportPattern] }] },
  },
  {
    files: ['src/analysis/**/*.ts', 'evaluation/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [devImportPattern, serverLayerPattern] }],
      // Numeric loops index typed arrays within bounds that the loop itself establishes.
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['test/**', '**/*.js'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
