import { randomUUID } from 'node:crypto';

export function buildPushBody({ clock }, kind, fields) {
  const now = clock.now().toISOString();
  return { sent_at: now, commands: [{ client_id: randomUUID(), occurred_at: now, ...fields, kind }] };
}

export function sendRequest({ app }, route, { params, query, body }, headers) {
  const [method, path] = route.split(' ');
  const url = path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(params[name]));
  return app.inject({ method, url, query, body, headers });
}
