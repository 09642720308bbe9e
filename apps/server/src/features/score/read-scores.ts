import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Product } from '@fti/domain/rows/catalog';
import { RowStore } from '@fti/domain/rows/row-store';
import type { TableName, Tables } from '@fti/domain/rows/tables';
import { explainScore, type ScoreExplanation } from '@fti/domain/score/explanation';
import { getWindowStart } from '@fti/domain/score/window';
import type { Transaction } from '../../infrastructure/db/transaction';

/** Bounds the rows in memory. */
const LOCATIONS_PER_BATCH = 25;

/**
 * Selects one index range per location. With `location_id = any ($1)`, or without `offset 0`, the planner may
 * scan the index entries of the organization's whole history.
 */
function buildRangeQuery(table: TableName, condition: string): string {
  return `
    select candidate.* from unnest($1::uuid[]) as requested_id,
    lateral (select * from ${table} where location_id = requested_id and ${condition} offset 0) candidate`;
}

const CANDIDATE_ISSUES_SQL = [
  buildRangeQuery('issues', 'received_at > $2 and property_id is null'),
  buildRangeQuery('issues', 'late_reduction_at > $2'),
].join(' union ');

/** A superset of the rows that cost points. $1 is the location ids, and $2 the start of the window. */
const CANDIDATE_QUERIES: [TableName, string][] = [
  ['movements', buildRangeQuery('movements', "received_at > $2 and type = 'adjust'")],
  ['count_lines', buildRangeQuery('count_lines', 'received_at > $2 and variance <> 0')],
  ['issues', CANDIDATE_ISSUES_SQL],
  [
    'movements',
    `select movement.* from (${CANDIDATE_ISSUES_SQL}) issue,
     lateral (select * from movements where issue_id = issue.id offset 0) movement`,
  ],
  ['receipts', buildRangeQuery('receipts', 'uploaded_at > $2')],
];

async function readCandidateRows(transaction: Transaction, locationIds: string[]): Promise<RowStore> {
  const rows = new RowStore();
  const values = [locationIds, getWindowStart(transaction.now)];
  for (const [table, sql] of CANDIDATE_QUERIES) {
    for (const row of await transaction.query<Tables[TableName]>(sql, values)) rows.putRow(table, row);
  }
  // A reversal can be in another unit than its adjustment.
  if (rows.findRows('movements', { type: 'adjust' }).some((movement) => movement.reverses_movement_id)) {
    const products = await transaction.query<Product>('select * from products where replaced_by is not null');
    for (const product of products) rows.putRow('products', product);
  }
  return rows;
}

/** `stock_value` is text, because a double would round it. A join in place of the subqueries reads the whole catalog. */
function readStockValues(
  transaction: Transaction,
  locationIds: string[],
): Promise<{ id: string; stock_value: string }[]> {
  return transaction.query(
    `select id, (
       select coalesce(sum(quantity * (select unit_cost from products where id = product_id)), 0)::text
       from bins where location_id = locations.id and quantity > 0
     ) as stock_value
     from locations where id = any ($1)`,
    [locationIds],
  );
}

/** Calculates scores at `transaction.now`, by location id. A location outside its scope has no entry. */
export async function readScores(
  transaction: Transaction,
  locationIds: string[],
): Promise<Map<string, ScoreExplanation>> {
  const scores = new Map<string, ScoreExplanation>();
  const locations = await readStockValues(transaction, locationIds);
  for (let offset = 0; offset < locations.length; offset += LOCATIONS_PER_BATCH) {
    const batch = locations.slice(offset, offset + LOCATIONS_PER_BATCH);
    const batchIds = batch.map((location) => location.id);
    const rows = await readCandidateRows(transaction, batchIds);
    for (const { id, stock_value } of batch) {
      scores.set(id, explainScore(rows, { locationId: id, stockValue: stock_value, now: transaction.now }));
      await yieldToEventLoop();
    }
  }
  return scores;
}
