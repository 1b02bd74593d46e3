import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'mobile/testing/**', 'server/testing/**', 'e2e/**'];
const SCRIPTS = ['**/*.{js,cjs,mjs}'];

/** The app's layers, outermost first. A layer imports only from those after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['services', 'api', 'stores'],
  ['constants', 'utils', 'locales'],
];

const inMobile = (folders) => folders.map((folder) => `./mobile/${folder}`);
const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inMobile(layer),
    from: inMobile(LAYERS.slice(0, index + 1).flat()),
  })),
  {
    target: inMobile(['app', 'components']),
    from: inMobile(['api', 'stores']),
    message: 'Go through a hook.',
  },
  { target: './mobile/api', from: './mobile/stores' },
  { target: inMobile(LAYERS.flat()), from: ['./mobile/testing', './server'] },
  { target: './server/src', from: ['./server/testing', './mobile'] },
  { target: './core', from: ['./mobile', './server'] },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'data', 'mobile/ios', 'mobile/android', 'test-results']),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['{core,mobile,server}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'mobile/tsconfig.json' })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Time is a parameter.' },
      ],
    },
  },
  { files: ['mobile/**/*.{ts,tsx}'], ignores: TESTS, extends: [reactHooks.configs.flat.recommended] },
  {
    files: [...TESTS, ...SCRIPTS],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: SCRIPTS,
    languageOptions: {
      globals: Object.fromEntries(
        ['__dirname', 'console', 'module', 'process', 'require'].map((name) => [name, 'readonly']),
      ),
    },
  },
);
