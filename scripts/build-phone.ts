import { runExpo } from './expo-cli';

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

await runExpo([
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--output-dir',
  'dist-phone',
  ...bytecodeArguments,
]);
