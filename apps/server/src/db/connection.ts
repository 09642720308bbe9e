import type pg from 'pg';

type RunQuery = <Row extends object>(sql: string, values?: unknown[]) => Promise<Row[]>;

export interface Connection {
  query: RunQuery;
  /** Like `query`, but prepared once per connection. `sql` must come from a small, fixed set. */
  queryPrepared: RunQuery;
}

const statementNames = new Map<string, string>();

function getStatementName(sql: string): string {
  const name = statementNames.get(sql) ?? `statement_${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

function wrapClient(client: pg.PoolClient): Connection {
  const runQuery = async <Row extends object>(config: pg.QueryConfig<unknown[]>): Promise<Row[]> =>
    (await client.query<Row, unknown[]>(config)).rows;
  return {
    query: (text, values) => runQuery({ text, values }),
    queryPrepared: (text, values) => runQuery({ text, values, name: getStatementName(text) }),
  };
}

/**
 * Runs `callback` between `beginSql` and COMMIT, and rolls back if it throws. `callback` may call `commit` as soon
 * as it has started its last statement, so that both share a round trip.
 */
export async function runTransaction<Result>(
  pool: pg.Pool,
  beginSql: string,
  callback: (connection: Connection, commit: () => Promise<unknown>) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let commitPromise: Promise<unknown> | undefined;
  const commit = (): Promise<unknown> => (commitPromise ??= client.query('commit'));
  try {
    const [, result] = await Promise.all([client.query(beginSql), callback(wrapClient(client), commit)]);
    await commit();
    client.release();
    return result;
  } catch (error) {
    const isBroken = await client.query('rollback').then(
      () => false,
      () => true,
    );
    client.release(isBroken);
    throw error;
  }
}
