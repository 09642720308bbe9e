import type { Clock } from '@fti/domain/primitives/time';
import type { RowReader, RowStore } from '@fti/domain/rows/row-store';
import type { TableName } from '@fti/domain/rows/tables';
import { createBoundedQueue, type EnqueueTask } from '../runtime/bounded-queue';
import { runTransaction, type Connection } from './connection';
import { openConnector, type Connector } from './connector';
import { DecisionError, StaleReadError } from './errors';
import { createPool } from './pool';
import { decideWithRows } from './row-loader';
import { buildOverwriteKey, commitRowsUnlessStale } from './row-writer';
import { readTableCatalog } from './table-catalog';
import {
  beginRequest,
  runWithNextVersion,
  type Caller,
  type RequestMode,
  type Transaction,
  type WriteTransaction,
} from './transaction';

export const MAX_WAITING_WRITES = 2000;
/** The rest of an organization's writes wait without a connection, so that it cannot exhaust the pool. */
export const MAX_RUNNING_WRITES = 4;

const BEGIN_READ_SQL = 'begin isolation level repeatable read read only';
/** After waiting for the write lock, a transaction must see what the previous holder committed. */
const BEGIN_WRITE_SQL = 'begin isolation level read committed';

type Decide<Result> = (rows: RowReader, transaction: Transaction) => { result: Result; changes: RowStore };

/** Adds locations to those that row-level security lets `transaction` read and write. */
export type ExtendScope = (transaction: Transaction) => Promise<void>;

export interface Database {
  /** Runs `callback` on one read-only snapshot. */
  read<Result>(caller: Caller, callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /**
   * Runs `callback` while it holds the organization's write lock, so keep it short. Every concurrent
   * `decideAndWrite` then runs again. With `derivedTable`, only those that write to that table do, and
   * `callback` must change no business row but that table's, and no column that a decision or a scope depends on.
   */
  write<Result>(
    caller: Caller,
    callback: (transaction: WriteTransaction) => Promise<Result>,
    derivedTable?: TableName,
  ): Promise<Result>;
  /**
   * Runs the pure function `decide` without the write lock, and takes the lock only to store its changes. If
   * another write has changed what it read, it runs again under the lock.
   */
  decideAndWrite<Result>(caller: Caller, decide: Decide<Result>, extendScope?: ExtendScope): Promise<Result>;
  /** Bypasses row-level security. Only for accounts, operator commands and job fan-out. */
  runAsOwner<Result>(callback: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** For the worker, which needs connections of its own. */
  connector: Connector;
  close(): Promise<void>;
}

/** Connects to a migrated database. */
export async function openDatabase(databaseUrl: string, clock: Clock): Promise<Database> {
  const connector = await openConnector(databaseUrl);
  const pool = createPool(connector);
  const tableCatalog = await runTransaction(pool, 'begin', readTableCatalog);
  const writeQueues = new Map<string, EnqueueTask>();

  function runRequest<Result>(
    caller: Caller,
    mode: RequestMode,
    callback: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const beginSql = mode.isWrite ? BEGIN_WRITE_SQL : BEGIN_READ_SQL;
    return runTransaction(pool, beginSql, async (connection) =>
      callback(await beginRequest(connection, caller, mode, { clock, tableCatalog })),
    );
  }

  function enqueueWrite<Result>({ org_id }: Caller, runWrite: () => Promise<Result>): Promise<Result> {
    const enqueueTask =
      writeQueues.get(org_id) ??
      createBoundedQueue({ maxRunning: MAX_RUNNING_WRITES, maxWaiting: MAX_WAITING_WRITES });
    writeQueues.set(org_id, enqueueTask);
    return enqueueTask(runWrite);
  }

  function attemptDecision<Result>(
    caller: Caller,
    { takesLock }: Pick<RequestMode, 'takesLock'>,
    decide: Decide<Result>,
    extendScope?: ExtendScope,
  ): Promise<Result> {
    return runRequest(caller, { isWrite: true, takesLock }, async (transaction) => {
      await extendScope?.(transaction);
      const { decision, readKeys } = await decideWithRows(transaction, (rows) => decide(rows, transaction));
      const isWritten = await commitRowsUnlessStale(transaction, decision.changes, readKeys);
      if (!isWritten) throw new StaleReadError();
      return decision.result;
    });
  }

  return {
    read: (caller, callback) => runRequest(caller, { isWrite: false, takesLock: false }, callback),
    write: (caller, callback, derivedTable) =>
      enqueueWrite(caller, () =>
        runRequest(caller, { isWrite: true, takesLock: true }, (transaction) =>
          runWithNextVersion(transaction, derivedTable && [buildOverwriteKey(derivedTable)], callback),
        ),
      ),
    decideAndWrite: (caller, decide, extendScope) =>
      enqueueWrite(caller, () =>
        attemptDecision(caller, { takesLock: false }, decide, extendScope).catch((error: unknown) => {
          // Rows from before and after another write can contradict each other, which makes `decide` throw.
          if (error instanceof StaleReadError || error instanceof DecisionError)
            return attemptDecision(caller, { takesLock: true }, decide, extendScope);
          throw error;
        }),
      ),
    runAsOwner: (callback) => runTransaction(pool, 'begin', callback),
    connector,
    close: () => pool.end().then(() => connector.close()),
  };
}
