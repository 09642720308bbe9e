import type { FastifyServerOptions } from 'fastify';

/** One JSON object per line, without headers, bodies, query strings or row values, since those can hold secrets. */
export function buildLoggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: ({ method, url, ip }) => ({ method, url: url.split('?', 1)[0], remoteAddress: ip }),
      err: ({ name, message, code, stack = '', cause }) => ({
        type: name,
        message,
        code,
        stack,
        cause: cause instanceof Error ? cause.stack : undefined,
      }),
    },
  };
}
