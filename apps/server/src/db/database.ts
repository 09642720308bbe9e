import { SYSTEM_ACTOR, type Actor } from '@fti/domain/commands/definition';
import type { Role } from '@fti/domain/rows/organization';
import type { Clock, Timestamp } from '@fti/domain/time';
import pLimit, { type LimitFunction } from 'p-limit';
import { runTransaction, type Connection } from './connection';
import { isInvalidAuthorization, SessionRefusedError, WriteQueueFullError } from './errors';
import { createPool } from './pool';
import { readTableCatalog, type TableCatalog } from './table-catalog';

export const MAX_WAITING_WRITES = 2000;
/** The timeout frees an organization's write lock when its holder freezes or its host loses power. */
const BEGIN_WRITE_SQL = `begin; set local idle_in_transaction_session_timeout = '30s'`;

/** Whose scope a transaction has: a verified JWT's claims, or a background job's organization. */
export interface Caller {
  org_id: string;
  /** The session id. Null for a background job. */
  sid: string | null;
}

/** A transaction under the request role. Row-level security limits it to the caller's scope. */
export interface Transaction extends Connection {
  orgId: string;
  actor: Actor;
  assignedLocationIds: string[];
  /** The organization's version. A write transaction has incremented it, and stamps its rows with it. */
  version: number;
  nonce: string;
  /** The business time of the transaction. */
  now: Timestamp;
}

export interface WriteTransaction extends Transaction {
  tableCatalog: TableCatalog;
}

export interface Database {
  /** Runs `callback` on one read-only snapshot. */
  read<Result>(caller: Caller, callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Runs `callback` while it holds the organization's write lock, so keep it short. */
  write<Result>(
    caller: Caller,
    callback: (transaction: WriteTransaction) => Promise<Result>,
  ): Promise<Result>;
  /** Bypasses row-level security. Only for accounts, operator commands and job fan-out. */
  runAsOwner<Result>(callback: (connection: Connection) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

interface RequestScopeRow {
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

async function beginRequest(
  connection: Connection,
  caller: Caller,
  isWrite: boolean,
  clock: Clock,
): Promise<Transaction> {
  const now = clock.now().toISOString();
  const [scope] = await connection
    .queryPrepared<RequestScopeRow>('select * from begin_request($1, $2, $3, $4)', [
      caller.org_id,
      caller.sid,
      isWrite,
      now,
    ])
    .catch((error: unknown) => {
      if (isInvalidAuthorization(error)) return [];
      throw error;
    });
  if (!scope)
    throw new SessionRefusedError(`Session ${caller.sid} is not valid in organization ${caller.org_id}`);
  return {
    ...connection,
    orgId: caller.org_id,
    actor: scope.member_id
      ? { memberId: scope.member_id, role: scope.role, isAdmin: scope.is_admin }
      : SYSTEM_ACTOR,
    assignedLocationIds: scope.assigned_location_ids,
    version: scope.version,
    nonce: scope.nonce,
    now,
  };
}

/** Connects to a migrated database. */
export async function openDatabase(databaseUrl: string, clock: Clock): Promise<Database> {
  const pool = createPool(databaseUrl);
  const tableCatalog = await runTransaction(pool, 'begin', readTableCatalog);
  // Writers wait here, without a connection, so one busy organization cannot exhaust the pool. Two run at
  // once so that the next is already waiting for the row lock when the first commits.
  const writeQueues = new Map<string, LimitFunction>();

  return {
    read: (caller, callback) =>
      runTransaction(pool, 'begin isolation level repeatable read read only', async (connection) =>
        callback(await beginRequest(connection, caller, false, clock)),
      ),
    async write(caller, callback) {
      const enqueueWrite = writeQueues.get(caller.org_id) ?? pLimit(2);
      writeQueues.set(caller.org_id, enqueueWrite);
      if (enqueueWrite.pendingCount >= MAX_WAITING_WRITES) {
        throw new WriteQueueFullError(
          `${MAX_WAITING_WRITES} writes of organization ${caller.org_id} are waiting`,
        );
      }
      return enqueueWrite(() =>
        runTransaction(pool, BEGIN_WRITE_SQL, async (connection) =>
          callback({ ...(await beginRequest(connection, caller, true, clock)), tableCatalog }),
        ),
      );
    },
    runAsOwner: (callback) => runTransaction(pool, 'begin', callback),
    close: () => pool.end(),
  };
}
