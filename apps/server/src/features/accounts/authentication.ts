import type { Clock } from '@fti/domain/primitives/time';
import type { Member, Role } from '@fti/domain/rows/organization';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createUnauthorizedError } from '../../infrastructure/http/http-error';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

export interface Claims {
  /** The user id. */
  sub: string;
  /** The session id. */
  sid: string;
  org_id: string;
  role: Role;
  is_admin: boolean;
  exp: number;
}

export function signAccessToken(
  app: FastifyInstance,
  clock: Clock,
  sessionId: string,
  member: Member & { org_id: string },
): string {
  const claims: Claims = {
    sub: member.user_id,
    sid: sessionId,
    org_id: member.org_id,
    role: member.role,
    is_admin: member.is_admin,
    exp: Math.floor(clock.now().getTime() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS,
  };
  return app.jwt.sign(claims);
}

declare module '@fastify/jwt' {
  interface FastifyJWT {
    payload: Claims;
    user: Claims;
  }
}

/** `request.jwtVerify` would also decode the token each time, outside the verifier's cache. */
function verifyToken(request: FastifyRequest): Claims | undefined {
  const { jwt } = request.server;
  try {
    return jwt.verify<Claims>(jwt.lookupToken(request));
  } catch {
    return undefined;
  }
}

/** Returns the `onRequest` hook that verifies the JWT and sets `request.user`, before the body is read. */
export function createAuthenticationHook(clock: Clock): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const claims = verifyToken(request);
    // Expiry is checked here because the JWT library would use the system time instead of `clock`.
    if (!claims?.sid || !(claims.exp * 1000 > clock.now().getTime())) throw createUnauthorizedError();
    request.user = claims;
  };
}
