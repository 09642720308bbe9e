import { readdirSync } from 'node:fs';
import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const MOBILE = './apps/mobile/src';
const TEST_FILES = ['test/**', '**/*.test.ts'];
const features = readdirSync(`${import.meta.dirname}/${MOBILE}/features`);
const toMobilePaths = (...directories) => directories.map((directory) => `${MOBILE}/${directory}`);

/** Each zone names what `target` must not import. docs/architecture.md explains the layers. */
const importZones = [
  { target: ['./apps', './packages', './scripts'], from: ['./dev', './test'] },
  { target: './packages', from: './apps' },
  { target: ['./packages/domain', './apps/server/src', './apps/mobile'], from: './packages/receipt-ocr' },
  { target: './apps/server', from: './apps/mobile' },
  { target: './apps/mobile', from: './apps/server' },
  { target: `${MOBILE}/ui`, from: toMobilePaths('app', 'features', 'shared', 'device', 'data') },
  { target: `${MOBILE}/data`, from: toMobilePaths('app', 'features', 'shared', 'device', 'ui') },
  { target: `${MOBILE}/device`, from: toMobilePaths('app', 'features', 'shared') },
  { target: `${MOBILE}/shared`, from: toMobilePaths('app', 'features') },
  { target: `${MOBILE}/features`, from: `${MOBILE}/app` },
  ...features.map((feature) => ({
    target: `${MOBILE}/features/${feature}`,
    from: `${MOBILE}/features`,
    except: [`./${feature}`],
  })),
];

export default defineConfig(
  globalIgnores([
    '**/dist*/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'apps/mobile/{android,ios}/',
    'test-results/',
    '.data/',
  ]),
  eslint.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'apps/mobile/tsconfig.json' })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'import-x/no-unresolved': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      // `async` without `await` is how a function that implements a promise interface turns a throw into a rejection.
      '@typescript-eslint/require-await': 'off',
      eqeqeq: 'error',
    },
  },
  { files: ['apps/mobile/src/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/{app,features,shared,ui}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['@nozbe/watermelondb*'] }] },
  },
  {
    files: ['apps/mobile/src/data/**', 'packages/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react-native|expo(-|$)|node:)' }] }],
    },
  },
  {
    files: [...TEST_FILES, '**/*.config.{js,ts}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      'import-x/no-restricted-paths': 'off',
      'no-restricted-imports': 'off',
      // Playwright requires a destructuring pattern as a fixture's first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['apps/mobile/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
