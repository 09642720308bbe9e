import { addDuration, type Timestamp } from '@fti/domain/primitives/time';
import type { Member } from '@fti/domain/rows/organization';
import {
  CODE_SIGN_IN_PATHS,
  SIGN_IN_LIFETIME,
  type CodeKind,
  type CodeSignInRequest,
  type SessionResponse,
  type SignInRequest,
} from '@fti/domain/wire/session';
import type { Platform } from '../platform';
import { sendRequest } from './http';

const SESSION_KEY = 'session';
const PENDING_REVOCATION_KEY = 'pending_revocation';
export const SESSION_TIMEOUT_MS = 15_000;

export interface Session {
  serverUrl: string;
  email: string;
  member: Member;
  /** Absent in a browser, where an HttpOnly cookie holds it. */
  signInToken?: string;
  /** By the device's clock, because it is checked offline. */
  expiresAt: Timestamp;
}

export function buildSession(platform: Platform, serverUrl: string, response: SessionResponse): Session {
  return {
    serverUrl,
    email: response.email,
    member: response.member,
    signInToken: response.sign_in_token,
    expiresAt: addDuration(platform.clock.now().toISOString(), SIGN_IN_LIFETIME),
  };
}

export async function saveSession(platform: Platform, session: Session): Promise<void> {
  await platform.secrets.setItem(SESSION_KEY, JSON.stringify(session));
}

export function isSessionExpired(platform: Platform, session: Session): boolean {
  return session.expiresAt <= platform.clock.now().toISOString();
}

export async function loadSession(platform: Platform): Promise<Session | undefined> {
  const text = await platform.secrets.getItem(SESSION_KEY);
  const session = text === null ? undefined : (JSON.parse(text) as Session);
  return session && !isSessionExpired(platform, session) ? session : undefined;
}

/** Forgets the session on this device, and leaves its token for `sendPendingRevocation`. */
export async function deleteSession(platform: Platform, { serverUrl, signInToken }: Session): Promise<void> {
  await platform.secrets.deleteItem(SESSION_KEY);
  await platform.secrets.setItem(PENDING_REVOCATION_KEY, JSON.stringify({ serverUrl, signInToken }));
}

/** Revokes the last deleted session on the server. Without a connection, it stays pending for the next call. */
export async function sendPendingRevocation(platform: Platform): Promise<void> {
  const text = await platform.secrets.getItem(PENDING_REVOCATION_KEY);
  if (text === null) return;
  const { serverUrl, signInToken } = JSON.parse(text) as Pick<Session, 'serverUrl' | 'signInToken'>;
  const request = { json: { sign_in_token: signInToken }, timeoutMs: SESSION_TIMEOUT_MS };
  await sendRequest(platform.fetch, `${serverUrl}/session/revoke`, request).then(
    () => platform.secrets.deleteItem(PENDING_REVOCATION_KEY),
    () => undefined,
  );
}

async function startSession(
  platform: Platform,
  serverUrl: string,
  path: string,
  credentials: SignInRequest,
): Promise<Session> {
  await sendPendingRevocation(platform);
  const response = await sendRequest<SessionResponse>(platform.fetch, serverUrl + path, {
    json: { ...credentials, token_delivery: platform.tokenDelivery },
    timeoutMs: SESSION_TIMEOUT_MS,
  });
  // In a browser the new cookie has replaced the old one, so a later revocation would end the new session.
  await platform.secrets.deleteItem(PENDING_REVOCATION_KEY);
  const session = buildSession(platform, serverUrl, response);
  await saveSession(platform, session);
  return session;
}

export function signIn(
  platform: Platform,
  serverUrl: string,
  credentials: Pick<SignInRequest, 'email' | 'password'>,
): Promise<Session> {
  return startSession(platform, serverUrl, '/session', credentials);
}

/** Accepts an invitation or resets the password, and signs in. */
export function signInWithCode(
  platform: Platform,
  serverUrl: string,
  codeKind: CodeKind,
  credentials: Pick<CodeSignInRequest, 'email' | 'password' | 'code'>,
): Promise<Session> {
  return startSession(platform, serverUrl, CODE_SIGN_IN_PATHS[codeKind], credentials);
}

export async function requestPasswordReset(
  platform: Platform,
  serverUrl: string,
  email: string,
): Promise<void> {
  await sendRequest(platform.fetch, `${serverUrl}/api/password-resets`, {
    json: { email },
    timeoutMs: SESSION_TIMEOUT_MS,
  });
}
