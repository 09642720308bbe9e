import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { addDuration, type Timestamp } from '@fti/domain/primitives/time';
import type { Member } from '@fti/domain/rows/organization';
import { SIGN_IN_LIFETIME } from '@fti/domain/wire/session';
import type { Connection } from '../../infrastructure/db/connection';
import type { User } from './users';

export interface Session {
  id: string;
  signInToken: string;
  expiresAt: Timestamp;
  email: string;
  member: Member & { org_id: string };
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns undefined when `user` is not an active member of any organization. */
export async function createSession(
  connection: Connection,
  user: User,
  now: Timestamp,
): Promise<Session | undefined> {
  const [member] = await connection.query<Session['member']>(
    'select * from members where user_id = $1 and active',
    [user.id],
  );
  if (!member) return undefined;
  const session: Session = {
    id: randomUUID(),
    signInToken: randomBytes(32).toString('base64url'),
    expiresAt: addDuration(now, SIGN_IN_LIFETIME),
    email: user.email,
    member,
  };
  await connection.query(
    'insert into sessions (id, org_id, member_id, token_hash, expires_at) values ($1, $2, $3, $4, $5)',
    [session.id, member.org_id, member.id, hashToken(session.signInToken), session.expiresAt],
  );
  return session;
}

/** Extends the session. Returns undefined when it has expired or been revoked, or its member is inactive. */
export async function renewSession(
  connection: Connection,
  signInToken: string,
  now: Timestamp,
): Promise<Session | undefined> {
  const expiresAt = addDuration(now, SIGN_IN_LIFETIME);
  const [row] = await connection.query<Pick<Session, 'id' | 'email' | 'member'>>(
    `update sessions set expires_at = $3
     from members join users on users.id = members.user_id
     where token_hash = $1 and expires_at > $2 and not is_revoked
       and (members.org_id, members.id) = (sessions.org_id, sessions.member_id) and members.active
     returning sessions.id, users.email, to_json(members) as member`,
    [hashToken(signInToken), now, expiresAt],
  );
  return row && { ...row, signInToken, expiresAt };
}

/** Whether `signInToken` was issued to a member who is deactivated now. */
export async function isDeactivatedSession(connection: Connection, signInToken: string): Promise<boolean> {
  const rows = await connection.query(
    `select from sessions join members on (members.org_id, members.id) = (sessions.org_id, sessions.member_id)
     where token_hash = $1 and not members.active`,
    [hashToken(signInToken)],
  );
  return rows.length > 0;
}

export async function revokeSession(connection: Connection, signInToken: string): Promise<void> {
  await connection.query('delete from sessions where token_hash = $1', [hashToken(signInToken)]);
}
