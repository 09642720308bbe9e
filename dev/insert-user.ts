import { randomUUID } from 'node:crypto';
import { normalizeEmail } from '@fti/domain/accounts/credentials';
import type { Connection } from '@fti/server/infrastructure/db/connection';

/** Creates a user without an invitation, and returns its id. `connection` must have the owner's role. */
export async function insertUser(
  connection: Connection,
  email: string,
  passwordHash: string | null,
): Promise<string> {
  const id = randomUUID();
  await connection.query('insert into users (id, email, password_hash) values ($1, $2, $3)', [
    id,
    normalizeEmail(email),
    passwordHash,
  ]);
  return id;
}
