import { DEACTIVATED_CODE, DEACTIVATED_MESSAGE } from '@fti/domain/wire/members';
import type { SignInRequest } from '@fti/domain/wire/session';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Database } from '../../infrastructure/db/database';
import { createTextField } from '../../infrastructure/http/fields';
import { createUnauthorizedError, HttpError } from '../../infrastructure/http/http-error';
import type { Services } from '../../infrastructure/services/services';
import { signInFields } from './fields';
import { verifyPassword } from './passwords';
import {
  buildCookieOptions,
  buildSessionResponse,
  COOKIE_NAME,
  refuseInactiveUser,
} from './session-response';
import { createSession, isDeactivatedSession, renewSession, revokeSession } from './sessions';
import { getRequestSource, verifyWithThrottle } from './throttle';
import { findUserByEmail, lockPasswordHash, type User } from './users';

/** Phones send the token in the body. Browsers send an empty object, and the token in the cookie. */
interface TokenRequest {
  Body: { sign_in_token?: string };
}
const tokenSchema = Joi.object({ sign_in_token: createTextField(100).optional() });

function createWrongCredentialsError(): HttpError {
  return new HttpError(401, 'wrong_credentials', 'Wrong email or password');
}

async function createRenewalError(database: Database, signInToken: string): Promise<HttpError> {
  const isDeactivated = await database.runAsOwner((connection) =>
    isDeactivatedSession(connection, signInToken),
  );
  return isDeactivated
    ? new HttpError(401, DEACTIVATED_CODE, DEACTIVATED_MESSAGE)
    : createUnauthorizedError();
}

async function findUserByCredentials(
  database: Database,
  { email, password }: SignInRequest,
): Promise<User | undefined> {
  const user = await database.runAsOwner((connection) => findUserByEmail(connection, email));
  return (await verifyPassword(user?.password_hash, password)) ? user : undefined;
}

export function registerSessionRoutes(app: FastifyInstance, services: Services): void {
  const { config, clock, database } = services;

  app.post<{ Body: SignInRequest }>(
    '/session',
    { schema: { body: Joi.object(signInFields) } },
    async (request, reply) => {
      const { body } = request;
      const user = await verifyWithThrottle(
        services,
        { action: 'enter_password', email: body.email, source: getRequestSource(request) },
        () => findUserByCredentials(database, body),
      );
      if (!user) throw createWrongCredentialsError();
      const session = await database.runAsOwner(async (connection) => {
        // A password reset that committed during verification must end this sign-in too.
        if ((await lockPasswordHash(connection, user.id)) !== user.password_hash)
          throw createWrongCredentialsError();
        return createSession(connection, user, clock.now().toISOString());
      });
      if (!session) return refuseInactiveUser(services, reply, body.email);
      return buildSessionResponse(services, reply, session, body.token_delivery);
    },
  );

  app.post<TokenRequest>(
    '/session/refresh',
    { schema: { body: tokenSchema } },
    async ({ body, cookies }, reply) => {
      const signInToken = body.sign_in_token ?? cookies[COOKIE_NAME] ?? '';
      const session = await database.runAsOwner((connection) =>
        renewSession(connection, signInToken, clock.now().toISOString()),
      );
      if (!session) throw await createRenewalError(database, signInToken);
      return buildSessionResponse(services, reply, session, body.sign_in_token ? 'body' : 'cookie');
    },
  );

  app.post<TokenRequest>(
    '/session/revoke',
    { schema: { body: tokenSchema } },
    async ({ body, cookies }, reply) => {
      const signInToken = body.sign_in_token ?? cookies[COOKIE_NAME] ?? '';
      await database.runAsOwner((connection) => revokeSession(connection, signInToken));
      reply.clearCookie(COOKIE_NAME, buildCookieOptions(config));
      return {};
    },
  );
}
