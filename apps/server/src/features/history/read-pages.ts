import { compareTimestamps } from '@fti/domain/primitives/time';
import type { Issue, Movement, MovementReview } from '@fti/domain/rows/stock';
import {
  selectsBins,
  type InvestigationPage,
  type MovementPage,
  type MovementQuery,
  type MovementSort,
} from '@fti/domain/wire/history';
import { QueryParameters } from '../../infrastructure/db/query-parameters';
import type { Transaction } from '../../infrastructure/db/transaction';
import { buildPage } from '../../infrastructure/http/page';
import { resolveMovementFilter } from './movement-filter';

const PAGE_SIZE = 50;

const TIME_ORDER = ['occurred_at', 'id'];
/**
 * The order of a bin's running balance. At one instant movements precede counts, as in the ledger, and within
 * one write stock arrives before it leaves.
 */
const BALANCE_ORDER = [
  'occurred_at',
  `coalesce(count_line_id::text, '') collate "C"`,
  'version',
  'qty_delta < 0',
  'id',
];

/** A join adds only `sort_name`, so the filter's columns stay unambiguous. */
const SORT_SOURCES: Record<MovementSort, { keys: string[]; join?: string }> = {
  time: { keys: [] },
  part: {
    keys: ['sort_name'],
    join: 'join (select id, lower(name) from products) names (product_id, sort_name) using (product_id)',
  },
  location: {
    keys: ['sort_name'],
    // Numbers are padded, so that Van 2 precedes Van 10.
    join: String.raw`join (
      select id, regexp_replace(regexp_replace(lower(name), '\d+', '000000\&', 'g'), '0+(\d{6})', '\1', 'g')
      from locations offset 0
    ) names (location_id, sort_name) using (location_id)`,
  },
  quantity: { keys: ['qty_delta'] },
  value: { keys: ['qty_delta * unit_cost'] },
};

function buildOrder(sortKeys: string[], direction: MovementQuery['direction']): string {
  return sortKeys.map((key) => `${key} ${direction === 'ascending' ? 'asc' : 'desc'}`).join();
}

export async function readMovementPage(
  transaction: Transaction,
  query: MovementQuery,
): Promise<MovementPage> {
  const { keys, join = '' } = SORT_SOURCES[query.sort ?? 'time'];
  const sortKeys = [...keys, ...(selectsBins(query) ? BALANCE_ORDER : TIME_ORDER)];
  const parameters = new QueryParameters();
  const buildCondition = await resolveMovementFilter(transaction, query);
  const conditions = [buildCondition(parameters)];
  if (query.before) {
    const cursorId = parameters.bindValue(query.before);
    const cursorKeys = sortKeys.map((key) => `(select ${key} from movements ${join} where id = ${cursorId})`);
    conditions.push(
      `(${sortKeys.join()}) ${query.direction === 'ascending' ? '>' : '<'} (${cursorKeys.join()})`,
    );
  }
  const rows = await transaction.query<Movement>(
    `select movements.* from movements ${join} where ${conditions.join(' and ')}
     order by ${buildOrder(sortKeys, query.direction)} limit ${PAGE_SIZE + 1}`,
    parameters.values,
  );
  const { rows: movements, next_before } = buildPage(rows, PAGE_SIZE);
  const issues = await transaction.query<Issue>('select * from issues where id = any ($1)', [
    movements.map((movement) => movement.issue_id),
  ]);
  return { movements, issues, next_before };
}

/** Subtracts every later movement of the bin from its quantity, so the filter does not affect a balance. */
async function readBalances(
  transaction: Transaction,
  movements: Movement[],
): Promise<Record<string, number>> {
  const [earliestTime] = movements.map(({ occurred_at }) => occurred_at).sort(compareTimestamps);
  const rows = await transaction.query<{ id: string; balance: number }>(
    `select entry.id, quantity - later_delta as balance from bins, lateral (
       select id, sum(qty_delta) over (order by ${buildOrder(BALANCE_ORDER, 'descending')}) - qty_delta as later_delta
       from movements where bin_id = bins.id and occurred_at >= $1
     ) entry
     where bins.id = any ($2) and entry.id = any ($3)`,
    [earliestTime, movements.map(({ bin_id }) => bin_id), movements.map(({ id }) => id)],
  );
  return Object.fromEntries(rows.map(({ id, balance }) => [id, balance]));
}

export async function readInvestigationPage(
  transaction: Transaction,
  query: MovementQuery,
): Promise<InvestigationPage> {
  const page = await readMovementPage(transaction, query);
  const ids = page.movements.map(({ id }) => id);
  const [reversals, movement_reviews, balances] = await Promise.all([
    transaction.query<Movement>('select * from movements where reverses_movement_id = any ($1)', [ids]),
    transaction.query<MovementReview>('select * from movement_reviews where id = any ($1)', [ids]),
    selectsBins(query) ? readBalances(transaction, page.movements) : {},
  ]);
  return { ...page, reversals, movement_reviews, balances };
}
