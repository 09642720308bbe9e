import { readdirSync } from 'node:fs';
import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const DOMAIN = './packages/domain/src';
const OCR = './packages/receipt-ocr/src';
const SERVER = './apps/server/src';
const MOBILE = './apps/mobile/src';
const TEST_FILES = ['test/**', '**/*.test.ts'];
/** Selects a read of a clock, an observable, a draft or a form's state. */
const MUTABLE_READ = `:matches(${[
  'CallExpression[callee.property.name=/^(now|getTimestamp|getValue)$/][arguments.length=0]',
  'CallExpression[callee.property.name=/^(getDraft|getFieldValue)$/]',
  'MemberExpression[object.name="form"][property.name="state"]',
].join(', ')})`;

/**
 * The subdirectories that their siblings may import, lowest first. A listed one may import only those before it,
 * and an unlisted one only the listed ones, so no directories import each other.
 */
const LAYERS = {
  [DOMAIN]: [
    'primitives',
    'rows',
    'codes',
    'accounts',
    'labels',
    'reports',
    'search',
    'score',
    'wire',
    'decision',
    'jobs',
    'serial-numbers',
    'ledger',
    'orders',
    'receipts',
    'returns',
    'commands',
  ],
  [`${DOMAIN}/commands`]: ['stock', 'suppliers', 'orders', 'bins', 'catalog', 'corrections', 'receipts'],
  [OCR]: ['recognition', 'layout', 'parsing', 'table'],
  [SERVER]: ['infrastructure', 'features'],
  [`${SERVER}/infrastructure`]: ['runtime', 'db', 'mail', 'services', 'http'],
  [`${SERVER}/features`]: [
    'accounts',
    'history',
    'invoices',
    'reports',
    'imports',
    'billing',
    'fleet',
    'sync',
  ],
  [MOBILE]: ['ui', 'data', 'device', 'shared', 'features'],
  [`${MOBILE}/data`]: ['api', 'storage', 'replica', 'photos', 'queries', 'sync'],
  [`${MOBILE}/shared`]: ['pickers', 'requests', 'scanner', 'stock'],
  [`${MOBILE}/features/orders`]: ['purchase-orders', 'detail'],
  [`${MOBILE}/features/parts`]: ['changes'],
  [`${MOBILE}/features/receipts`]: ['invoices', 'review'],
};

/** Returns the zones that apply `LAYERS` to every directory below `parent`. */
function listLayerZones(parent) {
  const layers = LAYERS[parent] ?? [];
  const names = readdirSync(`${import.meta.dirname}/${parent}`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
  return names.flatMap((name) => {
    const target = `${parent}/${name}`;
    const lowerLayers = layers.includes(name) ? layers.slice(0, layers.indexOf(name)) : layers;
    const from = names
      .filter((other) => other !== name && !lowerLayers.includes(other))
      .map((other) => `${parent}/${other}`);
    const zones = from.length > 0 ? [{ target, from, message: 'See LAYERS in eslint.config.js.' }] : [];
    return zones.concat(listLayerZones(target));
  });
}

/** Each zone names what `target` must not import. docs/architecture.md explains the layers. */
const importZones = [
  { target: ['./apps', './packages', './scripts'], from: ['./dev', './test'] },
  { target: './packages', from: './apps' },
  { target: ['./packages/domain', './apps/server/src', './apps/mobile'], from: './packages/receipt-ocr' },
  { target: './apps/server', from: './apps/mobile' },
  { target: './apps/mobile', from: './apps/server' },
  { target: `${MOBILE}/data`, from: `${MOBILE}/ui` },
  ...[DOMAIN, OCR, SERVER, MOBILE].flatMap(listLayerZones),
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
  {
    // `npm run build` must work after an install without devDependencies.
    files: ['scripts/{build-server,build-web,expo-cli}.ts'],
    rules: { 'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  { files: ['apps/mobile/src/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/{app,features,shared,ui}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['@nozbe/watermelondb*'] }],
      'no-restricted-properties': [
        'error',
        ...['queueCommands', 'sendCommand'].map((property) => ({
          property,
          message: 'Use useSubmitCommand.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `FunctionDeclaration[id.name=/^(use)?[A-Z]/] ${MUTABLE_READ}:not(:function :function *)`,
          message: 'The React Compiler caches what a render reads. Use useNow, useObservable or useSelector.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/data/**', 'packages/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react-native|expo(-|$)|node:)' }] }],
    },
  },
  {
    files: [...TEST_FILES, '**/*.config.{js,ts}', 'apps/mobile/plugins/*.js'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      'import-x/no-restricted-paths': 'off',
      'no-restricted-imports': 'off',
      // Playwright requires a destructuring pattern as a fixture's first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['test/phone/**/*.{js,mjs}'], languageOptions: { globals: { URL: 'readonly' } } },
  {
    files: ['apps/mobile/*.config.js', 'apps/mobile/plugins/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
