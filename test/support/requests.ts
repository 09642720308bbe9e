import { listPartRequests } from '@fti/domain/orders/part-requests';
import { RowStore } from '@fti/domain/rows/row-store';

export function buildRequest({ location_id, product_id }, qty, fields = {}) {
  return { kind: 'request_part', location_id, product_id, qty, ...fields };
}

/** Returns the requests as a device would show them, oldest first. */
export async function readRequests(organization) {
  const rows = new RowStore();
  for (const table of ['products', 'orders', 'order_lines'])
    for (const row of await organization.findRows(table)) rows.putRow(table, row);
  return listPartRequests(rows, rows.listRows('order_lines')).reverse();
}
