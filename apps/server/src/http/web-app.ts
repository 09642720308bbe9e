import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { HttpError } from './http-error';

/** Serves the exported web app. A page request for any other path gets index.html, which routes it. */
export async function registerWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  await app.register(fastifyStatic, { root: webDirectory });
  app.setNotFoundHandler((request, reply) => {
    if (request.method === 'GET' && request.headers.accept?.includes('text/html'))
      return reply.sendFile('index.html');
    throw new HttpError(404, 'not_found', 'Not found');
  });
}
