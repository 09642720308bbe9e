import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const MOBILE_DIRECTORY = fileURLToPath(new URL('../apps/mobile/', import.meta.url));

/** Stops the Expo CLI from contacting Expo's servers, announcing itself on the network or opening a browser. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function spawnExpo(
  args: string[],
  environment: NodeJS.ProcessEnv = {},
  stdio: StdioOptions = 'inherit',
): ChildProcess {
  const cliPath = createRequire(MOBILE_DIRECTORY).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...args], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio,
  });
}

/** Runs an Expo command to completion, and exits this process if it fails. */
export async function runExpo(args: string[]): Promise<void> {
  const [exitCode] = (await once(spawnExpo(args), 'exit')) as [number | null];
  if (exitCode !== 0) process.exit(exitCode ?? 1);
}
