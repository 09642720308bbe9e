import { SYSTEM_ACTOR, type Actor } from '@fti/domain/decision/context';
import type { Clock, Timestamp } from '@fti/domain/primitives/time';
import type { Role } from '@fti/domain/rows/organization';
import type { Connection } from './connection';
import { isInvalidAuthorization, SessionRefusedError } from './errors';
import type { TableCatalog } from './table-catalog';

/** Whose scope a transaction has: a verified JWT's claims, or a background job's organization. */
export interface Caller {
  org_id: string;
  /** The session id. Null for a background job or an API key. */
  sid: string | null;
}

/** A transaction under the request role. Row-level security limits it to the caller's scope. */
export interface Transaction extends Connection {
  orgId: string;
  actor: Actor;
  assignedLocationIds: string[];
  /** The organization's version when the transaction began. */
  version: number;
  nonce: string;
  /** The business time of the transaction. */
  now: Timestamp;
  tableCatalog: TableCatalog;
}

/** A transaction that holds the organization's write lock. */
export interface WriteTransaction extends Transaction {
  /** The version that it stamps its rows with. */
  writeVersion: number;
}

export interface RequestMode {
  /** A write's scope includes the drop-off locations. */
  isWrite: boolean;
  /** Whether it takes the organization's write lock before its first read. */
  takesLock: boolean;
}

interface RequestScope {
  member_id: string | null;
  role: Role;
  is_admin: boolean;
  assigned_location_ids: string[];
  version: number;
  nonce: string;
}

export function createJobCaller(orgId: string): Caller {
  return { org_id: orgId, sid: null };
}

/** Limits the transaction that is open on `connection` to the scope of `caller`. */
export async function beginRequest(
  connection: Connection,
  caller: Caller,
  { isWrite, takesLock }: RequestMode,
  { clock, tableCatalog }: { clock: Clock; tableCatalog: TableCatalog },
): Promise<Transaction> {
  const [row] = await connection
    .queryPrepared<{ scope: RequestScope }>('select begin_request($1, $2, $3, $4) as scope', [
      caller.org_id,
      caller.sid,
      isWrite,
      takesLock,
    ])
    .catch((error: unknown) => {
      if (isInvalidAuthorization(error)) return [];
      throw error;
    });
  if (!row)
    throw new SessionRefusedError(`Session ${caller.sid} is not valid in organization ${caller.org_id}`);
  const { member_id, role, is_admin, assigned_location_ids, version, nonce } = row.scope;
  return {
    orgId: caller.org_id,
    actor: member_id ? { memberId: member_id, role, isAdmin: is_admin } : SYSTEM_ACTOR,
    assignedLocationIds: assigned_location_ids,
    version,
    nonce,
    // Read after `begin_request`, so that no write up to `version` is dated later.
    now: clock.now().toISOString(),
    tableCatalog,
    ...connection,
  };
}

/** Runs `callback` with the next version, in a `transaction` that began with the lock. */
export async function runWithNextVersion<Result>(
  transaction: Transaction,
  writeKeys: string[] | undefined,
  callback: (transaction: WriteTransaction) => Promise<Result>,
): Promise<Result> {
  const [, result] = await Promise.all([
    transaction.queryPrepared('select claim_version($1, $2, null, $3)', [
      transaction.now,
      transaction.version,
      writeKeys,
    ]),
    callback({ ...transaction, writeVersion: transaction.version + 1 }),
  ]);
  return result;
}
