import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';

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
