import {
  allocateStock,
  buildPickList,
  countHandovers,
  findPickLines,
  type Allocation,
  type PickListEntry,
} from '@fti/domain/orders/pick-list';
import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import type { Timestamp } from '@fti/domain/primitives/time';
import type { RowStore } from '@fti/domain/rows/row-store';
import { DateTime } from 'luxon';
import { HttpError } from '../../infrastructure/http/http-error';
import type { PdfDocument } from '../../infrastructure/pdf/document';
import {
  drawBlock,
  drawTable,
  renderLetterheadPdf,
  type PdfCell,
  type PdfColumn,
} from '../../infrastructure/pdf/layout';

const SHORTFALL_COLUMNS: PdfColumn[] = [
  { title: 'Part', weight: 76 },
  { title: 'Short by', weight: 24, align: 'right' },
];

const PICK_COLUMNS: PdfColumn[] = [
  { title: 'Shelf', weight: 14 },
  { title: 'Part', weight: 54 },
  { title: 'Quantity', weight: 20, align: 'right' },
  { title: 'Done', weight: 12, align: 'right' },
];

function buildPartCells({ product, qty, isUrgent }: PickListEntry): PdfCell[] {
  return [
    { text: product.name, details: [joinDetails(product.sku, isUrgent && 'NEEDED TODAY')] },
    { text: `${formatQuantity(qty)} ${product.unit}`, font: 'semibold' },
  ];
}

/** Draws the picks in shelf order, then the shortfalls. */
async function drawAllocations(
  document: PdfDocument,
  allocations: Allocation[],
  { verb, recipientName }: { verb: string; recipientName: string },
): Promise<void> {
  const { picks, shortfalls } = buildPickList(allocations);
  await drawTable(document, {
    title: `${verb} for ${recipientName}`,
    summary: formatCount(picks.length, 'bin'),
    columns: PICK_COLUMNS,
    rows: picks.map((entry) => [
      { text: entry.bin?.code ?? '', font: 'mono' },
      ...buildPartCells(entry),
      { text: '______' },
    ]),
  });
  await drawTable(document, {
    title: `Shortfalls for ${recipientName}`,
    summary: formatCount(shortfalls.length, 'part'),
    columns: SHORTFALL_COLUMNS,
    rows: shortfalls.map(buildPartCells),
  });
}

/** Lists one walk through the warehouse for all locations, then each location's share of it. */
export function renderPickList(rows: RowStore, warehouseId: string, now: Timestamp): Promise<Buffer> {
  const [organization] = rows.listRows('organizations');
  const warehouse = rows.getRow('locations', warehouseId);
  if (!organization || !warehouse) throw new HttpError(404, 'not_found', 'That warehouse was not found');
  const lines = findPickLines(rows, warehouseId);
  const allocations = allocateStock(rows, warehouseId, lines);
  const shares = groupByKey(allocations, ({ line }) => line.recipient_id);
  const isShared = shares.length > 1;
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
        text: formatCount(countHandovers(lines), 'handover'),
        font: 'semibold',
      },
      { caption: 'Stock as of', text: localTime.toLocaleString(DateTime.TIME_SIMPLE), font: 'semibold' },
    ]);
    if (isShared)
      await drawAllocations(document, allocations, { verb: 'Pick', recipientName: 'all locations' });
    for (const share of shares) {
      const recipientName = share[0].line.recipient_name;
      await drawAllocations(document, share, { verb: isShared ? 'Set aside' : 'Pick', recipientName });
    }
  });
}
