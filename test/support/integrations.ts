import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Returns `{ id, key }`. */
export async function createApiKey({ admin }, name = 'Dispatch') {
  return (await admin.request('POST', '/api/keys', { name })).json();
}

/** Returns fastify's injected response. */
export function requestWithKey({ app }, key, method, url, body) {
  return app.inject({ method, url, body, headers: { authorization: `Bearer ${key}` } });
}

/** Listens on loopback, and records each request. It answers `statusCode`, or never if that is null. */
export async function startWebhookReceiver() {
  const receiver = { requests: [], statusCode: 204, headers: {}, connectionCount: 0 };
  const server = createServer(async (request, response) => {
    receiver.requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    if (receiver.statusCode !== null) response.writeHead(receiver.statusCode, receiver.headers).end();
  });
  server.on('connection', () => receiver.connectionCount++);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  return Object.assign(receiver, {
    port,
    url: `http://127.0.0.1:${port}/hook`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  });
}
