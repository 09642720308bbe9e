import { groupByKey, type Group } from '@fti/domain/primitives/group-by-key';
import { calculateUnitCost, calculateValue, sumAmounts, sumValues } from '@fti/domain/primitives/money';
import { subtractQuantities } from '@fti/domain/primitives/quantity';
import { compareText } from '@fti/domain/primitives/text';
import type { BillingTarget, BillLine } from '@fti/domain/rows/billing';
import type { SerialEntry } from '@fti/domain/rows/serial-numbers';
import type { JobPart, JobParts, UnbilledLine } from '@fti/domain/wire/billing';
import { QueryParameters } from '../../infrastructure/db/query-parameters';
import type { Transaction } from '../../infrastructure/db/transaction';
import { buildMergeQuery } from '../history/merges';
import {
  buildIssuedLinesQuery,
  buildTargetCondition,
  buildUnbilledLinesQuery,
  LINE_SERIAL_NUMBERS_SQL,
} from './priced-lines';

type PricedLine = Omit<BillLine, 'serial_numbers'>;

const PRICED_LINE_SQL = 'product_id, sku, name, unit, qty, line.unit_cost, cost, unit_price, amount';
const UNBILLED_LINE_SQL = `${PRICED_LINE_SQL}, ${LINE_SERIAL_NUMBERS_SQL} as serial_numbers, (
  select coalesce(json_agg(charge order by id), '[]') from (
    select id, movement_id, product_id, qty, unit_cost from charges where id = any (charge_ids)
  ) charge) as charges`;

async function readLines<Line extends PricedLine>(
  transaction: Transaction,
  target: BillingTarget,
  buildQuery: (conditionSql: string) => string,
  selectSql: string,
): Promise<Line[]> {
  const parameters = new QueryParameters();
  const conditionSql = await buildTargetCondition(transaction, target, parameters);
  const lines = await transaction.query<Line>(
    `with ${buildQuery(conditionSql)}
     select ${selectSql} from lines line join products on products.id = product_id order by sku, unit_price`,
    parameters.values,
  );
  return lines.sort((left, right) => compareText(left.name, right.name));
}

export function readUnbilledLines(transaction: Transaction, target: BillingTarget): Promise<UnbilledLine[]> {
  return readLines(transaction, target, buildUnbilledLinesQuery, UNBILLED_LINE_SQL);
}

function sumColumn<Column extends string>(rows: Record<Column, number>[], column: Column): number {
  return sumValues(rows.map((row) => row[column])).toNumber();
}

/** Weights by quantity. Dividing the rounded total instead would distort a small unit value. */
function averageColumn(lines: PricedLine[], column: 'unit_cost' | 'unit_price'): number {
  const total = sumValues(lines.map((line) => calculateValue(line.qty, line[column])));
  return calculateUnitCost(total.toNumber(), sumColumn(lines, 'qty'));
}

/** Names each part by its current product. */
async function readSerialEntries(transaction: Transaction, target: BillingTarget): Promise<SerialEntry[]> {
  const parameters = new QueryParameters();
  const conditionSql = await buildTargetCondition(transaction, target, parameters);
  return transaction.query<SerialEntry>(
    `with ${buildMergeQuery('products')}
     select coalesce(current_id, product_id) as product_id, serial_number
     from issues join serial_numbers on issue_id = issues.id left join merged_products on duplicate_id = product_id
     where ${conditionSql} and not is_removed order by occurred_at, issue_id, entry_index`,
    parameters.values,
  );
}

function buildPart(
  lines: Group<PricedLine>,
  issuedLines: Set<PricedLine>,
  serialEntries: SerialEntry[],
): JobPart {
  const { product_id, sku, name, unit } = lines[0];
  const issued = lines.filter((line) => issuedLines.has(line));
  const unbilled = lines.filter((line) => !issuedLines.has(line));
  const pricedLines = issued.length > 0 ? issued : [lines[0]];
  const qty = sumColumn(issued, 'qty');
  const unbilled_qty = sumColumn(unbilled, 'qty');
  return {
    product_id,
    sku,
    name,
    unit,
    qty,
    billed_qty: subtractQuantities(qty, unbilled_qty),
    unbilled_qty,
    unit_cost: averageColumn(pricedLines, 'unit_cost'),
    unit_price: averageColumn(pricedLines, 'unit_price'),
    cost: sumColumn(issued, 'cost'),
    price: sumAmounts(issued),
    unbilled_price: sumAmounts(unbilled),
    serial_numbers: serialEntries
      .filter((entry) => entry.product_id === product_id)
      .map((entry) => entry.serial_number),
  };
}

/** Returns the parts of `target`, given its `unbilledLines`. */
export async function readTargetParts(
  transaction: Transaction,
  target: BillingTarget,
  unbilledLines: PricedLine[],
): Promise<JobPart[]> {
  const issuedLines = new Set(await readLines(transaction, target, buildIssuedLinesQuery, PRICED_LINE_SQL));
  const lines = [...issuedLines, ...unbilledLines].filter((line) => line.qty !== 0);
  const serialEntries = await readSerialEntries(transaction, target);
  return groupByKey(lines, (line) => line.product_id)
    .map((productLines) => buildPart(productLines, issuedLines, serialEntries))
    .sort((left, right) => compareText(left.name, right.name));
}

/** `jobNumber` is as `normalizeJobNumber` returns it. An unknown job has no parts. It needs a manager's scope. */
export async function readJobParts(transaction: Transaction, jobNumber: string): Promise<JobParts> {
  const target = { job_number: jobNumber, property_id: null };
  const parts = await readTargetParts(transaction, target, await readUnbilledLines(transaction, target));
  const price = sumColumn(parts, 'price');
  const unbilled_price = sumColumn(parts, 'unbilled_price');
  return {
    number: jobNumber,
    cost: sumColumn(parts, 'cost'),
    price,
    billed_price: sumValues([price, -unbilled_price]).toNumber(),
    unbilled_price,
    parts,
  };
}
