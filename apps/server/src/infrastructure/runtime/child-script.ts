import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

interface ChildScript {
  path: string;
  execArgv: string[];
}

/**
 * Locates the entry point `name` beside the module at `parentUrl`. It is TypeScript in a checkout, and
 * JavaScript in the build, where scripts/build-server.ts must list it.
 */
export function resolveChildScript(name: string, parentUrl: string): ChildScript {
  const resolvePath = (extension: string): string => fileURLToPath(new URL(name + extension, parentUrl));
  if (!parentUrl.endsWith('.ts')) return { path: resolvePath('.js'), execArgv: [] };
  const loaderUrl = pathToFileURL(createRequire(parentUrl).resolve('tsx'));
  return { path: resolvePath('.ts'), execArgv: ['--import', loaderUrl.href] };
}

/** Runs a script with `input` as its standard input, and returns its standard output. */
export async function runChildScript(
  { path, execArgv }: ChildScript,
  input: string | Uint8Array,
  timeoutMs: number,
): Promise<Buffer> {
  const execution = promisify(execFile)(process.execPath, [...execArgv, path], {
    encoding: 'buffer',
    maxBuffer: Infinity,
    timeout: timeoutMs,
  });
  // If the process ends early, `execution` rejects with the cause, and the broken pipe adds nothing.
  execution.child.stdin?.on('error', () => undefined).end(input);
  return (await execution).stdout;
}
