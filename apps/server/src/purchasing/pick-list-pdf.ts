import { describeLocation } from '@fti/domain/commands/descriptions';
import {
  allocateStock,
  buildPickList,
  describeShares,
  findPickLines,
  findPickOrders,
  type PickListEntry,
} from '@fti/domain/orders/pick-list';
import { formatQuantity } from '@fti/domain/quantity';
import { RowStore, type RowReader } from '@fti/domain/rows/row-store';
import type { TableName, Tables } from '@fti/domain/rows/tables';
import { formatCount } from '@fti/domain/text';
import type { Timestamp } from '@fti/domain/time';
import { DateTime } from 'luxon';
import type { Transaction } from '../db/database';
import { HttpError } from '../http/http-error';
import { drawBlock, drawTable, renderLetterheadPdf, type PdfCell, type PdfColumn } from './pdf-layout';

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

const SHORTFALL_COLUMNS: PdfColumn[] = [
  { title: 'Part', weight: 48 },
  { title: 'For', weight: 28 },
  { title: 'Short by', weight: 24, align: 'right' },
];

const PICK_COLUMNS: PdfColumn[] = [
  { title: 'Shelf', weight: 10 },
  { title: 'Part', weight: 38 },
  { title: 'For', weight: 28 },
  { title: 'Pick', weight: 14, align: 'right' },
  { title: 'Picked', weight: 10, align: 'right' },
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

function buildEntryCells(rows: RowReader, { product, qty, allocations }: PickListEntry): PdfCell[] {
  return [
    { text: product.name, details: [product.sku] },
    { text: describeShares(rows, allocations) },
    { text: `${formatQuantity(qty)} ${product.unit}`, font: 'semibold' },
  ];
}

export function renderPickList(rows: RowStore, warehouseId: string, now: Timestamp): Promise<Buffer> {
  const [organization] = rows.listRows('organizations');
  const warehouse = rows.getRow('locations', warehouseId);
  if (!organization || !warehouse) throw new HttpError(404, 'not_found', 'That warehouse was not found');
  const { picks, shortfalls } = buildPickList(
    allocateStock(rows, warehouseId, findPickLines(rows, warehouseId)),
  );
  const localTime = DateTime.fromISO(now, { zone: organization.time_zone });
  const letterhead = {
    organization,
    title: 'Pick list',
    reference: localTime.toLocaleString(DateTime.DATE_MED),
  };
  return renderLetterheadPdf(letterhead, async (document) => {
    drawBlock(document, [
      { caption: 'Pick from', text: warehouse.name, font: 'semibold' },
      {
        caption: 'Waiting',
        text: formatCount(findPickOrders(rows, warehouseId).length, 'order'),
        font: 'semibold',
      },
      { caption: 'Stock as of', text: localTime.toLocaleString(DateTime.TIME_SIMPLE), font: 'semibold' },
    ]);
    await drawTable(document, {
      title: 'Pick in shelf order',
      summary: formatCount(picks.length, 'bin'),
      columns: PICK_COLUMNS,
      rows: picks.map((entry) => [
        { text: entry.bin?.code ?? '', font: 'mono' },
        ...buildEntryCells(rows, entry),
        { text: '______' },
      ]),
    });
    await drawTable(document, {
      title: 'Shortfalls',
      summary: formatCount(shortfalls.length, 'part'),
      columns: SHORTFALL_COLUMNS,
      rows: shortfalls.map((entry) => buildEntryCells(rows, entry)),
    });
  });
}
