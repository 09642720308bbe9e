import { RowStore } from '@fti/domain/rows/row-store';
import type { TableName, Tables } from '@fti/domain/rows/tables';
import type { Transaction } from '../../infrastructure/db/transaction';

const PICK_ROWS_CLAUSE = 'with open_lines as (select * from pick_lines where location_id = $1 and qty > 0)';

const PICK_ROW_QUERIES: [TableName, string][] = [
  ['organizations', 'select * from organizations'],
  ['locations', 'select * from locations where id = $1'],
  ['pick_lines', 'select * from open_lines'],
  ['products', 'select * from products where id in (select product_id from open_lines)'],
  ['bins', 'select * from bins where location_id = $1 and product_id in (select product_id from open_lines)'],
];

/** Loads the rows from which the domain builds the same pick list as a device. */
export async function readPickRows(transaction: Transaction, warehouseId: string): Promise<RowStore> {
  const rows = new RowStore();
  for (const [table, sql] of PICK_ROW_QUERIES) {
    for (const row of await transaction.query<Tables[TableName]>(`${PICK_ROWS_CLAUSE} ${sql}`, [
      warehouseId,
    ])) {
      rows.putRow(table, row);
    }
  }
  return rows;
}
