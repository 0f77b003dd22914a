import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, includeIgnoreFile } from 'eslint/config';
import globals from 'globals';
import { join } from 'node:path';
import tseslint from 'typescript-eslint';

const root = import.meta.dirname;
const TYPESCRIPT = ['**/*.{ts,tsx}'];
const TESTS = ['**/test/**', 'e2e/**'];

/** Layers are listed from the top down, and none may import from one above it. */
function oneWay(base, layers) {
  const paths = layers.map((layer) => [layer].flat().map((folder) => join(base, folder)));
  return paths.slice(1).map((target, index) => ({
    target,
    from: paths.slice(0, index + 1).flat(),
    message: `Imports run one way: ${layers.join(' > ')}.`,
  }));
}

const APPS = ['apps/server', 'apps/mobile', 'apps/bubble'];
const zones = [
  ...oneWay('.', [['bench', 'e2e'], 'scripts', 'apps', 'packages/sync', 'packages/protocol']),
  ...oneWay('apps/mobile/src', ['screens', 'hooks', 'stores', 'api']),
  ...oneWay('apps/mobile/src', ['screens', 'components', ['theme', 'i18n']]),
  ...APPS.map((app) => ({
    target: app,
    from: APPS.filter((other) => other !== app),
    message: 'Apps share code through packages.',
  })),
];

function forbidPackages(files, group, message) {
  const patterns = [{ group, message, allowTypeImports: true }];
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  includeIgnoreFile(join(root, '.gitignore')),
  js.configs.recommended,
  { rules: { eqeqeq: 'error' } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['apps/mobile/test/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    name: 'source',
    files: TYPESCRIPT,
    ignores: TESTS,
    extends: [tseslint.configs.strictTypeChecked, importX.flatConfigs.typescript],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: root } },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unnecessary-type-annotations': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: root, zones }],
      'max-lines': ['error', 300],
    },
  },
  { name: 'translations', files: ['**/i18n/**'], rules: { 'max-lines': 'off' } },
  {
    name: 'tests',
    files: TESTS.map((folder) => `${folder}/*.{ts,tsx}`),
    extends: [tseslint.configs.recommended],
    rules: {
      // A Playwright fixture that needs no other must still destructure its first argument.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // Jest hoists mock factories above the imports, so they load modules with require.
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    name: 'components',
    files: ['apps/{mobile,bubble}/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  forbidPackages(
    ['apps/bubble/src/**/*.{ts,tsx}', 'packages/sync/src/**/*.ts'],
    ['zod', 'react', 'react-native', '@live-chat/protocol/*'],
    'This code ships in the bubble, which must stay small.',
  ),
);
