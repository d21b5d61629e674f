import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import ts from 'typescript';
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

const rawTextSelector = {
  selector: "JSXElement[openingElement.name.name!='AppText'] > JSXText[value=/\\S/]",
  message: 'A phone renders text only inside a Text. Wrap it in AppText.',
};

const modalImportPath = {
  name: 'react-native',
  importNames: ['Modal', 'Alert'],
  message: 'iOS drops a modal that is presented while another is closing. Use Dialog or Sheet.',
};

// Chromium and Node have these, so no test would notice them. tsconfig's "lib" excludes newer ones.
const propertiesMissingOnPhones = [
  ...['toSorted', 'toReversed', 'toSpliced', 'formatToParts', 'formatRange'].map((property) => ({
    property,
  })),
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not reliably provide it.' }));

const browserGlobals = ['window', 'document', 'navigator', 'location', 'localStorage', 'crypto'];

const noLeakedNumberRule = {
  create: (context) => ({
    "LogicalExpression[operator='&&'][right.type=/^JSX/]"({ left }) {
      const type = context.sourceCode.parserServices.getTypeAtLocation(left);
      const memberTypes = type.isUnion() ? type.types : [type];
      if (memberTypes.some(({ flags }) => flags & ts.TypeFlags.NumberLike)) {
        context.report({ node: left, message: 'A value of 0 would be rendered outside a Text.' });
      }
    },
  }),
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
      'no-restricted-imports': [
        'error',
        { paths: [modalImportPath], patterns: [devImportPattern] },
      ],
      'no-restricted-syntax': [
        'error',
        browserBranchSelector,
        colorLiteralSelector,
        rawTextSelector,
      ],
      'no-restricted-properties': ['error', ...propertiesMissingOnPhones],
      'no-restricted-globals': ['error', ...browserGlobals],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: testFiles,
    plugins: { phone: { rules: { 'no-leaked-number': noLeakedNumberRule } } },
    rules: { 'phone/no-leaked-number': 'error' },
  },
  { files: ['src/pdfViewer/page/**'], rules: { 'no-restricted-globals': 'off' } },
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
