import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

const { INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

// Rows come back in the domain's representation: numbers and ISO 8601 strings.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(INT8, Number);
typeParsers.setTypeParser(NUMERIC, Number);
typeParsers.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());

export function createPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
    // Queries that are started together share one round trip.
    pipeline: true,
    // JIT compilation takes longer than any query here.
    options: '-c jit=off',
  });
  // A broken connection fails its pending queries and leaves the pool. Without listeners it would also
  // terminate the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}
