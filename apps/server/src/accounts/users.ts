import { randomUUID } from 'node:crypto';
import { normalizeEmail } from '@fti/domain/accounts/credentials';
import type { Member, Organization } from '@fti/domain/rows/organization';
import type { Connection } from '../db/connection';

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

/** Returns the new user's id. */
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

/** Inserts an organization with its first members, all at version 1. */
export async function insertOrganization(
  connection: Connection,
  organization: Organization,
  members: Member[],
): Promise<void> {
  const stampRow = (row: object): object => ({ ...row, org_id: organization.id, version: 1 });
  await connection.query(
    'insert into organizations select * from json_populate_record(null::organizations, $1)',
    [JSON.stringify(stampRow(organization))],
  );
  await connection.query('insert into members select * from json_populate_recordset(null::members, $1)', [
    JSON.stringify(members.map(stampRow)),
  ]);
}
