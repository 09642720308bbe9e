import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import appConfig from '../../apps/mobile/app.json' with { type: 'json' };

const PLATFORMS = ['android', 'ios'];
const SOURCE_EXTENSION = String.raw`\.(m?js|tsx?)$`;
/** The packages that ship JSX, Flow, TypeScript or ES modules, by the start of their names. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'jest-expo',
  'standard-navigation',
  'lucide-react-native',
  'p-limit',
  'yocto-queue',
  'uuid',
];

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));

function buildTransform(caller, presetOptions) {
  return [
    'babel-jest',
    {
      presets: [['babel-preset-expo', presetOptions]],
      caller: { name: 'metro', bundler: 'metro', ...caller },
    },
  ];
}

function buildProject(platform) {
  const supportsReactCompiler = appConfig.expo.experiments?.reactCompiler === true;
  const otherPlatform = PLATFORMS.find((other) => other !== platform);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: resolvePath('../..'),
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.ts'],
    testPathIgnorePatterns: [String.raw`\.${otherPlatform}\.test\.ts$`],
    testEnvironment: resolvePath('jest/environment.mjs'),
    setupFilesAfterEnv: [resolvePath('jest/setup.ts')],
    // The first pattern that matches applies. Lazy imports correspond to Metro's `inlineRequires`.
    transform: {
      [`/node_modules/.+${SOURCE_EXTENSION}`]: buildTransform(
        { platform, isNodeModule: true },
        { lazyImports: true },
      ),
      [`/apps/mobile/.+${SOURCE_EXTENSION}`]: buildTransform(
        { platform, supportsReactCompiler },
        { lazyImports: true },
      ),
      [SOURCE_EXTENSION]: buildTransform({ platform }, {}),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
  };
}

export default {
  projects: PLATFORMS.map(buildProject),
  globalSetup: resolvePath('jest/global-setup.mjs'),
  globalTeardown: resolvePath('jest/global-teardown.mjs'),
  maxWorkers: Math.min(availableParallelism(), 4),
  // With an empty cache, a worker's first test also compiles React Native and the app.
  testTimeout: 300_000,
};
