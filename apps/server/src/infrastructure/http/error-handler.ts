import { INVALID_LINK_CODE, type ErrorResponse } from '@fti/domain/wire/session';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage, SessionRefusedError } from '../db/errors';
import { QueueFullError } from '../runtime/bounded-queue';
import { createBusyError, createUnauthorizedError, HttpError } from './http-error';

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof SessionRefusedError) return createUnauthorizedError();
  if (error instanceof QueueFullError) return createBusyError();
  const { statusCode = 500, message, validationContext } = error;
  if (validationContext === 'params' || validationContext === 'querystring')
    return new HttpError(statusCode, INVALID_LINK_CODE, message);
  if (statusCode < 500) return new HttpError(statusCode, 'invalid_request', message);
  if (isDatabaseOutage(error))
    return new HttpError(503, 'unavailable', 'The server is unavailable, try again');
  return new HttpError(500, 'internal', 'Something went wrong on the server, try again');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): ErrorResponse {
  const { statusCode, code, message } = toHttpError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  reply.code(statusCode);
  return { code, message };
}
