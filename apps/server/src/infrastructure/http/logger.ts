import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';

/** Logs one line for each request instead of fastify's two, because every device polls. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {
    // `requestCompleted` logs the request.
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'request errored');
    else reply.log.info(fields, 'request completed');
  }
}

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
