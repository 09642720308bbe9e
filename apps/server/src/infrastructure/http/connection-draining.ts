import type { FastifyInstance } from 'fastify';

/**
 * `app.close` ends only the connections that are idle at that moment. This ends the others with their reply,
 * so that a stop does not wait for the keep-alive timeout.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onResponse', async () => {
    if (isClosing) app.server.closeIdleConnections();
  });
}
