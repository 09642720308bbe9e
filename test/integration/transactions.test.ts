import {
  MAX_PREPARED_STATEMENTS,
  ROWS_BETWEEN_REPLANS,
  runTransaction,
} from '@fti/server/infrastructure/db/connection';
import { createPool } from '@fti/server/infrastructure/db/pool';
import { expect, vi } from 'vitest';
import { test as baseTest } from '../support/fixtures';

// A test's transactions run one after another, so they reuse one connection of this pool.
const test = baseTest.extend({
  async pool({ server }, provide) {
    const pool = createPool(server.database.connector);
    await provide(pool);
    await pool.end();
  },
});

function runPrepared(pool, sql) {
  return runTransaction(pool, 'begin', (connection) => connection.queryPrepared(sql));
}

async function countPreparedStatements(pool) {
  return (await pool.query('select from pg_prepared_statements')).rowCount;
}

test('a transaction that PostgreSQL rolled back is not reported as committed', async ({ pool }) => {
  const resultPromise = runTransaction(pool, 'begin', (connection) =>
    connection.query('select 1 / 0').catch(() => 'ignored'),
  );

  await expect(resultPromise).rejects.toThrow('COMMIT was answered with ROLLBACK');
});

test('a query that starts after its transaction has ended is refused', async ({ pool }) => {
  const endedConnection = await runTransaction(pool, 'begin', async (connection) => connection);

  await expect(endedConnection.query('select from users')).rejects.toThrow('transaction has ended');
});

test('a repeated statement is prepared once', async ({ pool }) => {
  await runPrepared(pool, 'select 1');
  await runPrepared(pool, 'select 1');

  expect(await countPreparedStatements(pool)).toBe(1);
});

test('a connection holds a bounded number of prepared statements', async ({ pool }) => {
  for (let index = 0; index < 2 * MAX_PREPARED_STATEMENTS; index++)
    await runPrepared(pool, `select ${index}`);

  expect(await countPreparedStatements(pool)).toBeLessThanOrEqual(MAX_PREPARED_STATEMENTS);
});

test('queryAndCommit commits its statement although other work was awaited first', async ({ pool }) => {
  await runTransaction(pool, 'begin', async (connection) => {
    await connection.query('create temporary table numbers (value integer)');
    await connection.queryAndCommit('insert into numbers values (1)');
  });

  expect((await pool.query('select value from numbers')).rows).toEqual([{ value: 1 }]);
});

test('a query after queryAndCommit is refused', async ({ pool }) => {
  const resultPromise = runTransaction(pool, 'begin', async (connection) => {
    await connection.queryAndCommit('select');
    await connection.query('select from users');
  });

  await expect(resultPromise).rejects.toThrow('transaction has ended');
});

test('queryAndCommit reports the error of its statement', async ({ pool }) => {
  const resultPromise = runTransaction(pool, 'begin', (connection) =>
    connection.queryAndCommit('select 1 / 0'),
  );

  await expect(resultPromise).rejects.toThrow('division by zero');
});

test('a connection discards its plans once its writes add up to the limit', async ({ pool }) => {
  let querySpy;
  pool.once('connect', (client) => (querySpy = vi.spyOn(client, 'query')));

  for (let index = 0; index < 3; index++)
    await runTransaction(pool, 'begin', (connection) =>
      connection.discardOutgrownPlans(ROWS_BETWEEN_REPLANS / 2),
    );

  expect(querySpy.mock.calls.filter(([{ text }]) => text === 'discard plans')).toHaveLength(1);
});

test('a connection has JIT compilation off', async ({ pool }) => {
  expect(await runPrepared(pool, 'show jit')).toEqual([{ jit: 'off' }]);
});
