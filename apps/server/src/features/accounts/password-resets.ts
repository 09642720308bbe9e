import { randomUUID } from 'node:crypto';
import type { Timestamp } from '@fti/domain/primitives/time';
import type { Connection } from '../../infrastructure/db/connection';
import { createInvalidCodeError } from './codes';
import { enqueueCodeMail, sendPasswordResetJob } from './jobs';
import { createSession, type Session } from './sessions';
import { deletePasswordAttempts } from './throttle';
import type { User } from './users';

// These functions run as the database owner, and take normalized emails.

/** Does the same work for every email. Only the job looks for the account. */
export async function requestPasswordReset(connection: Connection, email: string): Promise<void> {
  const mailId = randomUUID();
  await connection.query('insert into password_resets (mail_id, email) values ($1, $2)', [mailId, email]);
  await enqueueCodeMail(connection, sendPasswordResetJob, mailId);
}

/** Sets the password, creating the user if needed, and revokes the user's sessions and reset codes. */
export async function replacePassword(
  connection: Connection,
  email: string,
  passwordHash: string,
): Promise<User> {
  const [user] = await connection.query<User>(
    `insert into users (id, email, password_hash) values ($1, $2, $3)
     on conflict (email) do update set password_hash = $3 returning *`,
    [randomUUID(), email, passwordHash],
  );
  if (!user) throw new Error('The upsert into users returned no row');
  await connection.query(
    'delete from sessions where (org_id, member_id) in (select org_id, id from members where user_id = $1)',
    [user.id],
  );
  await connection.query('delete from password_resets where email = $1', [email]);
  await deletePasswordAttempts(connection, email);
  return user;
}

/** Consumes `reset`. The password changes even when the user has no organization, and so gets no session. */
export async function confirmPasswordReset(
  connection: Connection,
  reset: { mail_id: string; email: string },
  passwordHash: string,
  now: Timestamp,
): Promise<Session | undefined> {
  // The user is locked first, or two of their codes used at once would deadlock on each other's rows.
  await connection.query('select from users where email = $1 for no key update', [reset.email]);
  const deletedRows = await connection.query(
    'delete from password_resets where mail_id = $1 returning mail_id',
    [reset.mail_id],
  );
  if (deletedRows.length === 0) throw createInvalidCodeError();
  return createSession(connection, await replacePassword(connection, reset.email, passwordHash), now);
}
