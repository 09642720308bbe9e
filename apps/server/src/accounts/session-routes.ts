import type { CookieSerializeOptions } from '@fastify/cookie';
import {
  NO_ORGANIZATION_MESSAGE,
  SIGN_IN_LIFETIME,
  type SessionResponse,
  type SignInRequest,
} from '@fti/domain/wire/session';
import type { FastifyInstance, FastifyReply } from 'fastify';
import Joi from 'joi';
import { Duration } from 'luxon';
import { createTextField } from '../http/fields';
import { createUnauthorizedError, HttpError } from '../http/http-error';
import type { Services } from '../services';
import { signAccessToken } from './authentication';
import { verifyPassword } from './passwords';
import { createSession, renewSession, revokeSession, type Session } from './sessions';
import { findUserByEmail } from './users';

const COOKIE_NAME = 'sign_in_token';

const signInSchema = Joi.object<SignInRequest>({
  email: createTextField(320),
  password: createTextField(1024),
  token_delivery: Joi.valid('cookie', 'body').optional(),
});

/** Phones send the token in the body. Browsers send an empty object, and the token in the cookie. */
interface TokenRequest {
  Body: { sign_in_token?: string };
}
const tokenSchema = Joi.object({ sign_in_token: createTextField(100).optional() });

export function registerSessionRoutes(app: FastifyInstance, { config, clock, database }: Services): void {
  const cookieOptions: CookieSerializeOptions = {
    path: '/session',
    httpOnly: true,
    sameSite: 'strict',
    secure: config.publicUrl.startsWith('https:'),
    maxAge: Duration.fromObject(SIGN_IN_LIFETIME).as('seconds'),
  };

  function buildResponse(reply: FastifyReply, session: Session, usesCookie: boolean): SessionResponse {
    if (usesCookie) reply.setCookie(COOKIE_NAME, session.signInToken, cookieOptions);
    return {
      token: signAccessToken(app, clock, session.id, session.member),
      sign_in_token: usesCookie ? undefined : session.signInToken,
      expires_at: session.expiresAt,
      email: session.email,
      member: session.member,
    };
  }

  app.post<{ Body: SignInRequest }>(
    '/session',
    { schema: { body: signInSchema } },
    async ({ body }, reply) => {
      const user = await database.runAsOwner((connection) => findUserByEmail(connection, body.email));
      const isPasswordCorrect = await verifyPassword(user?.password_hash, body.password);
      if (!user || !isPasswordCorrect)
        throw new HttpError(401, 'wrong_credentials', 'Wrong email or password');
      const session = await database.runAsOwner((connection) =>
        createSession(connection, user, clock.now().toISOString()),
      );
      if (!session) throw new HttpError(403, 'no_organization', NO_ORGANIZATION_MESSAGE);
      return buildResponse(reply, session, body.token_delivery !== 'body');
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
      if (!session) throw createUnauthorizedError();
      return buildResponse(reply, session, body.sign_in_token === undefined);
    },
  );

  app.post<TokenRequest>(
    '/session/revoke',
    { schema: { body: tokenSchema } },
    async ({ body, cookies }, reply) => {
      const signInToken = body.sign_in_token ?? cookies[COOKIE_NAME] ?? '';
      await database.runAsOwner((connection) => revokeSession(connection, signInToken));
      reply.clearCookie(COOKIE_NAME, cookieOptions);
      return {};
    },
  );
}
