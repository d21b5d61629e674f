import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const devImportPattern = {
  group: ['**/dev/**'],
  message: 'The release must build with dev/ deleted. Pass stand-ins in from the dev entry point.',
};

const browserBranchSelector = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'App code does not branch on the browser. Add a stand-in to dev/preview instead.',
};

const colorLiteralSelector = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Colours are defined in src/theme.',
};

export default defineConfig(
  {
    ignores: [
      'backend',
      '**/dist',
      '**/.expo',
      'assets',
      'screenshots',
      'test-results',
      'src/api/schema.d.ts',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**', 'dev/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': ['error', { patterns: [devImportPattern] }],
      'no-restricted-syntax': ['error', browserBranchSelector, colorLiteralSelector],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', browserBranchSelector] } },
  {
    files: [...testFiles, '**/*.{js,mjs}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      'no-undef': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
