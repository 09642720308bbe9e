import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { StartupError } from '../runtime/startup-error';
import { HttpError } from './http-error';

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@][^/\\]+$/;

/** Serves the exported web app. A page request for any other path gets index.html, which routes it. */
export async function registerWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  if (!existsSync(join(webDirectory, 'index.html'))) {
    throw new StartupError('The web app has not been built. Run `npm run build` first.');
  }
  await app.register(fastifyStatic, {
    root: webDirectory,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        CONTENT_HASH_PATTERN.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler((request, reply) => {
    if (request.method === 'GET' && request.headers.accept?.includes('text/html'))
      return reply.sendFile('index.html');
    throw new HttpError(404, 'not_found', 'Not found');
  });
}
