import type pg from 'pg';

export interface Connection {
  query<Row extends object>(sql: string, values?: unknown[]): Promise<Row[]>;
  /** Like `query`, but prepared once per connection. `sql` must come from a small, fixed set. */
  queryPrepared<Row extends object>(sql: string, values?: unknown[]): Promise<Row[]>;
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

/** Runs `callback` between `beginSql` and COMMIT, and rolls back if it throws. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  beginSql: string,
  callback: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const [, result] = await Promise.all([client.query(beginSql), callback(wrapClient(client))]);
    await client.query('commit');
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
