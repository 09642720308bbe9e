import pg from 'pg';
import type { Connector } from './connector';

const { INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

// Rows come back in the domain's representation: numbers and ISO 8601 strings.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(INT8, Number);
typeParsers.setTypeParser(NUMERIC, Number);
typeParsers.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());

export function createPool(connector: Connector): pg.Pool {
  const pool = connector.createPool({
    types: typeParsers,
    // Queries that are started together share one round trip.
    pipeline: true,
  });
  // JIT compilation takes longer than any query here. PgBouncer refuses this as a startup option.
  pool.on('connect', (client) => void client.query('set jit = off').catch(() => undefined));
  return pool;
}
