import type { BillingTarget, BillLine } from '@fti/domain/rows/billing';
import type { LineDownloadQuery, PropertyNames } from '@fti/domain/wire/billing';
import { QueryParameters } from '../../infrastructure/db/query-parameters';
import type { Transaction } from '../../infrastructure/db/transaction';
import type { SpreadsheetColumn } from '../../infrastructure/spreadsheets/spreadsheet';
import { buildMergeQuery } from '../history/merges';
import { buildSearchCondition, PROPERTY_NAMES_SQL, TARGET_JOINS } from './list-query';
import { buildTargetCondition, buildUnbilledLinesQuery, LINE_SERIAL_NUMBERS_SQL } from './priced-lines';

type LineRow = BillLine & PropertyNames & Pick<BillingTarget, 'job_number'>;

export const LINE_COLUMNS: SpreadsheetColumn<LineRow>[] = [
  { header: 'Job', getValue: (row) => row.job_number },
  { header: 'Property', width: 32, getValue: (row) => row.property_label },
  { header: 'Address', width: 40, getValue: (row) => row.address_text },
  { header: 'SKU', getValue: (row) => row.sku },
  { header: 'Part', width: 48, getValue: (row) => row.name },
  { header: 'Quantity', getValue: (row) => row.qty },
  { header: 'Unit', getValue: (row) => row.unit },
  { header: 'Unit cost', getValue: (row) => row.unit_cost },
  { header: 'Cost', getValue: (row) => row.cost },
  { header: 'Unit price', getValue: (row) => row.unit_price },
  { header: 'Total', getValue: (row) => row.amount },
  { header: 'Serial numbers', width: 32, getValue: (row) => row.serial_numbers.join(', ') },
];

export function readBillRows(transaction: Transaction, billId: string): Promise<LineRow[]> {
  return transaction.query<LineRow>(
    `with ${buildMergeQuery('properties')}
     select job_number, ${PROPERTY_NAMES_SQL}, line.* from bills target ${TARGET_JOINS}
     cross join jsonb_to_recordset(lines) line (
       sku text, name text, unit text, qty numeric, unit_cost numeric, cost numeric, unit_price numeric, amount numeric,
       serial_numbers text[])
     where target.id = $1`,
    [billId],
  );
}

/** Returns the unbilled lines of `target`, or without one, of every job that matches `q`. */
export async function readUnbilledRows(
  transaction: Transaction,
  target: BillingTarget | undefined,
  { q, version = transaction.version }: LineDownloadQuery,
): Promise<LineRow[]> {
  const parameters = new QueryParameters();
  const targetSql = target ? await buildTargetCondition(transaction, target, parameters) : 'true';
  const conditionSql = `${targetSql} and version <= ${parameters.bindValue(version)}`;
  return transaction.query<LineRow>(
    `with ${buildUnbilledLinesQuery(conditionSql)}
     select job_number, ${PROPERTY_NAMES_SQL}, sku, name, unit, qty, target.unit_cost, cost, unit_price, amount,
       serial_numbers
     from (select *, ${LINE_SERIAL_NUMBERS_SQL} as serial_numbers from lines line) target
     ${TARGET_JOINS} join products on products.id = product_id
     where qty <> 0 and ${buildSearchCondition(q, ['job_number'], parameters)}
     order by job_number, property_label, target.property_id, name, unit_price`,
    parameters.values,
  );
}
