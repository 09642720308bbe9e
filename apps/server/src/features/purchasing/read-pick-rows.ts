import { RowStore } from '@fti/domain/rows/row-store';
import type { TableName, Tables } from '@fti/domain/rows/tables';
import type { Transaction } from '../../infrastructure/db/transaction';

const PICK_ROWS_CLAUSE = `with
  pick_orders as (select * from orders where warehouse_id = $1 and status in ('approved', 'partially_received')),
  pick_lines as (select * from order_lines where order_id in (select id from pick_orders))`;

const PICK_ROW_QUERIES: [TableName, string][] = [
  ['organizations', 'select * from organizations'],
  ['locations', 'select * from locations where id = $1 or id in (select location_id from pick_orders)'],
  ['orders', 'select * from pick_orders'],
  ['order_lines', 'select * from pick_lines'],
  ['products', 'select * from products where id in (select product_id from pick_lines)'],
  ['bins', 'select * from bins where location_id = $1 and product_id in (select product_id from pick_lines)'],
];

/** Loads the rows from which the domain builds the same pick list as a manager's device. */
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
