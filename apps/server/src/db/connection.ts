import type pg from 'pg';

/**
 * Each combination of tables that a push reads or writes is a statement of its own, and PostgreSQL keeps a prepared
 * statement until its connection closes. A connection that has more than this many is replaced.
 */
export const MAX_PREPARED_STATEMENTS = 200;

type RunQuery = <Row extends object>(sql: string, values?: unknown[]) => Promise<Row[]>;

export interface Connection {
  query: RunQuery;
  /** Like `query`, but prepared once per connection. Use it only for `sql` that recurs. */
  queryPrepared: RunQuery;
}

/** Sends COMMIT without waiting for the statements in progress, so that they share a round trip. */
export type SendCommit = () => Promise<pg.QueryResult>;

/** The name of each prepared statement, by its SQL. */
type StatementNames = Map<string, string>;

const statementNamesByClient = new WeakMap<pg.PoolClient, StatementNames>();

function getStatementNames(client: pg.PoolClient): StatementNames {
  const statementNames = statementNamesByClient.get(client) ?? new Map<string, string>();
  statementNamesByClient.set(client, statementNames);
  return statementNames;
}

function getStatementName(client: pg.PoolClient, sql: string): string {
  const statementNames = getStatementNames(client);
  const name = statementNames.get(sql) ?? `statement_${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

function wrapClient(client: pg.PoolClient, isTransactionOpen: () => boolean): Connection {
  async function runQuery<Row extends object>(config: pg.QueryConfig<unknown[]>): Promise<Row[]> {
    // The query would run as the owner, or in the transaction of whichever caller has `client` by now.
    if (!isTransactionOpen()) throw new Error('Cannot run a query after its transaction has ended');
    return (await client.query<Row, unknown[]>(config)).rows;
  }
  return {
    query: (text, values) => runQuery({ text, values }),
    queryPrepared: (text, values) => runQuery({ text, values, name: getStatementName(client, text) }),
  };
}

/**
 * Runs `callback` between `beginSql` and COMMIT, and rolls back if it throws. `callback` may call `sendCommit` as
 * soon as it has started its last statement.
 */
export async function runTransaction<Result>(
  pool: pg.Pool,
  beginSql: string,
  callback: (connection: Connection, sendCommit: SendCommit) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let commitPromise: Promise<pg.QueryResult> | undefined;
  let hasFailed = false;
  let isBroken = false;
  const sendCommit: SendCommit = () => (commitPromise ??= client.query('commit'));
  const connection = wrapClient(client, () => !commitPromise && !hasFailed);
  try {
    const [, result] = await Promise.all([client.query(beginSql), callback(connection, sendCommit)]);
    // After a statement has failed, COMMIT rolls back and raises no error.
    const { command } = await sendCommit();
    if (command !== 'COMMIT') throw new Error(`COMMIT was answered with ${command}`);
    return result;
  } catch (error) {
    hasFailed = true;
    isBroken = await client.query('rollback').then(
      () => false,
      () => true,
    );
    throw error;
  } finally {
    const shouldClose = isBroken || getStatementNames(client).size > MAX_PREPARED_STATEMENTS;
    client.release(shouldClose);
  }
}
