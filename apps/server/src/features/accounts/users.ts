import { normalizeEmail } from '@fti/domain/accounts/credentials';
import type { Connection } from '../../infrastructure/db/connection';

// These functions run as the database owner.

export interface User {
  id: string;
  email: string;
  password_hash: string | null;
}

export async function findUserByEmail(connection: Connection, email: string): Promise<User | undefined> {
  const [user] = await connection.query<User>('select * from users where email = $1', [
    normalizeEmail(email),
  ]);
  return user;
}

/** Returns the user's password hash, which then cannot change until the transaction ends. */
export async function lockPasswordHash(connection: Connection, userId: string): Promise<string | null> {
  const [user] = await connection.query<User>('select * from users where id = $1 for share', [userId]);
  return user?.password_hash ?? null;
}
