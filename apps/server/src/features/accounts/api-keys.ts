import { randomBytes, randomUUID } from 'node:crypto';
import { addDuration, type Timestamp } from '@fti/domain/primitives/time';
import { INTEGRATION_LIMITS, type ApiKey, type CreatedApiKey } from '@fti/domain/wire/integrations';
import type { Connection } from '../../infrastructure/db/connection';
import type { Transaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';
import { hashToken } from './sessions';

export const API_KEY_PREFIX = 'fti_';
const KEY_SUFFIX_LENGTH = 4;

export function listApiKeys(transaction: Transaction): Promise<ApiKey[]> {
  return transaction.query(
    'select id, name, key_suffix, created_by, created_at, last_used_at from api_keys order by created_at, name',
  );
}

export async function createApiKey(transaction: Transaction, name: string): Promise<CreatedApiKey> {
  if ((await listApiKeys(transaction)).length >= INTEGRATION_LIMITS.apiKeys)
    throw new HttpError(
      409,
      'conflict',
      `There can be ${INTEGRATION_LIMITS.apiKeys} keys. Revoke one first.`,
    );
  const id = randomUUID();
  const key = API_KEY_PREFIX + randomBytes(32).toString('hex');
  const { orgId, actor, now } = transaction;
  await transaction.query(
    `insert into api_keys (org_id, id, name, key_hash, key_suffix, created_by, created_at)
     values ($1, $2, $3, $4, $5, $6, $7)`,
    [orgId, id, name, hashToken(key), key.slice(-KEY_SUFFIX_LENGTH), actor.memberId, now],
  );
  return { id, key };
}

export async function revokeApiKey(transaction: Transaction, id: string): Promise<void> {
  const rows = await transaction.query('delete from api_keys where id = $1 returning id', [id]);
  if (rows.length === 0)
    throw new HttpError(404, 'not_found', 'That key was not found. It may already be revoked.');
}

/** Looks `key` up as the owner, and notes its use. Returns undefined for an unknown or revoked one. */
export async function verifyApiKey(
  connection: Connection,
  key: string,
  now: Timestamp,
): Promise<{ id: string; org_id: string } | undefined> {
  const [row] = await connection.queryPrepared<{ id: string; org_id: string }>(
    `with noted as (
       update api_keys set last_used_at = $2 where key_hash = $1 and (last_used_at is null or last_used_at < $3))
     select id, org_id from api_keys where key_hash = $1`,
    [hashToken(key), now, addDuration(now, { minutes: -1 })],
  );
  return row;
}
