import type { CookieSerializeOptions } from '@fastify/cookie';
import { normalizeEmail } from '@fti/domain/accounts/credentials';
import { DEACTIVATED_CODE, DEACTIVATED_MESSAGE, type DeactivatedResponse } from '@fti/domain/wire/members';
import {
  NO_ORGANIZATION_MESSAGE,
  SIGN_IN_LIFETIME,
  type SessionResponse,
  type SignInRequest,
} from '@fti/domain/wire/session';
import type { FastifyReply } from 'fastify';
import { Duration } from 'luxon';
import { HttpError } from '../../infrastructure/http/http-error';
import type { ServerConfig } from '../../infrastructure/runtime/config';
import type { Services } from '../../infrastructure/services/services';
import { signAccessToken } from './authentication';
import type { Session } from './sessions';

export const COOKIE_NAME = 'sign_in_token';

export function buildCookieOptions(config: ServerConfig): CookieSerializeOptions {
  return {
    path: '/session',
    httpOnly: true,
    sameSite: 'strict',
    secure: config.publicUrl.startsWith('https:'),
    maxAge: Duration.fromObject(SIGN_IN_LIFETIME).as('seconds'),
  };
}

/** Refuses the user with `email`, who has proved their identity but is not an active member of any organization. */
export async function refuseInactiveUser(
  { database }: Services,
  reply: FastifyReply,
  email: string,
): Promise<DeactivatedResponse> {
  const members = await database.runAsOwner((connection) =>
    connection.query<{ id: string }>(
      'select members.id from members join users on users.id = user_id where email = $1',
      [normalizeEmail(email)],
    ),
  );
  if (members.length === 0) throw new HttpError(403, 'no_organization', NO_ORGANIZATION_MESSAGE);
  reply.code(403);
  return { code: DEACTIVATED_CODE, message: DEACTIVATED_MESSAGE, member_ids: members.map(({ id }) => id) };
}

/** Also sets the cookie on `reply`, unless `tokenDelivery` is `body`. */
export function buildSessionResponse(
  { config, clock }: Services,
  reply: FastifyReply,
  session: Session,
  tokenDelivery: SignInRequest['token_delivery'],
): SessionResponse {
  const usesCookie = tokenDelivery !== 'body';
  if (usesCookie) reply.setCookie(COOKIE_NAME, session.signInToken, buildCookieOptions(config));
  return {
    token: signAccessToken(reply.server, clock, session.id, session.member),
    sign_in_token: usesCookie ? undefined : session.signInToken,
    expires_at: session.expiresAt,
    email: session.email,
    member: session.member,
  };
}
