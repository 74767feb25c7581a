const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const SIDED_CLASS = String.raw`/(^|\s)-?((m|p|rounded|border)-?[lr]|left|right)-/`;
const SIDED_STYLE = '/^(margin|padding|border)(Left|Right)/';
const SIDED_MESSAGE = 'Use start and end, which follow the direction of the language.';

// Metro keeps all of a module, so these entry points would each add 30 to 190 kB.
const HEAVY_IMPORTS = {
  zod: 'zod/v3',
  lodash: 'lodash/<function>',
  'date-fns': 'date-fns/<function>',
  'date-fns-jalali': 'date-fns-jalali/<function>',
  'firebase/firestore': 'firebase/firestore/lite',
  '@expo/vector-icons': 'the Icon component',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'functions/lib/', 'test-results/']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index'], 'type'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['type'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'react/function-component-definition': ['error', { namedComponents: 'arrow-function' }],
      'react/no-unstable-nested-components': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Playwright reads a fixture's needs from this pattern, so it must be there even when empty.
  {
    files: ['tests/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'App.tsx', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        ...Object.entries(HEAVY_IMPORTS).map(([name, light]) => ({
          name,
          message: `Use ${light}.`,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/[cC]lassName$/] Literal[value=${SIDED_CLASS}]`,
          message: SIDED_MESSAGE,
        },
        {
          selector: 'JSXElement > JSXExpressionContainer > Literal[value=" "]',
          message: 'A phone cannot draw text outside <Text>.',
        },
        { selector: `Property[key.name=${SIDED_STYLE}]`, message: SIDED_MESSAGE },
        {
          selector:
            'JSXOpeningElement[name.name="Pressable"]:not(:has(JSXAttribute[name.name="role"]))',
          message: 'A screen reader needs the role of every control.',
        },
      ],
    },
  },
]);
