import type { Clock } from '@fti/domain/primitives/time';
import type { Member, Role } from '@fti/domain/rows/organization';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createJobCaller, type Caller } from '../../infrastructure/db/transaction';
import { createUnauthorizedError, HttpError } from '../../infrastructure/http/http-error';
import type { Services } from '../../infrastructure/services/services';
import { API_KEY_PREFIX, verifyApiKey } from './api-keys';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const API_KEY_ROUTE_PATTERN = /^\/(api\/v1|reports)\//;
const API_KEY_HEADER_PATTERN = new RegExp(`^[Bb]earer +(${API_KEY_PREFIX}\\S*)$`);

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
    /** `sub` is the id of a user or of an API key. */
    user: Caller & Pick<Claims, 'sub'>;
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

export function acceptsApiKey(routeUrl: string): boolean {
  return API_KEY_ROUTE_PATTERN.test(routeUrl);
}

/** A key has a background job's scope, which is a manager's, so only the routes of `acceptsApiKey` bound it. */
async function authenticateApiKey(
  { database, clock }: Services,
  request: FastifyRequest,
  key: string,
): Promise<void> {
  const row = await database.runAsOwner((connection) =>
    verifyApiKey(connection, key, clock.now().toISOString()),
  );
  if (!row) throw new HttpError(401, 'unauthorized', 'This API key is unknown or revoked');
  if (!acceptsApiKey(request.routeOptions.url ?? ''))
    throw new HttpError(403, 'forbidden', 'An API key reaches only /api/v1 and /reports');
  request.user = { ...createJobCaller(row.org_id), sub: row.id };
}

/** Returns the `onRequest` hook that verifies the JWT or API key and sets `request.user`, before the body is read. */
export function createAuthenticationHook(services: Services): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const key = API_KEY_HEADER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    if (key) return authenticateApiKey(services, request, key);
    const claims = verifyToken(request);
    // Expiry is checked here because the JWT library would use the system time instead of `clock`.
    if (!claims?.sid || !(claims.exp * 1000 > services.clock.now().getTime()))
      throw createUnauthorizedError();
    request.user = claims;
  };
}
