import { buffer } from 'node:stream/consumers';
import { formatPacks } from '@fti/domain/orders/packs';
import { formatMoney, formatUnitCost } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import type { Timestamp } from '@fti/domain/primitives/time';
import type { Organization } from '@fti/domain/rows/organization';
import type { PurchaseOrder, PurchaseOrderLine } from '@fti/domain/rows/purchasing';
import type { PurchaseOrderFormat } from '@fti/domain/wire/purchase-orders';
import { DateTime } from 'luxon';
import type { PdfDocument } from '../../infrastructure/pdf/document';
import {
  drawBlock,
  drawTable,
  renderLetterheadPdf,
  type PdfCell,
  type PdfColumn,
} from '../../infrastructure/pdf/layout';
import { generateCsv } from '../../infrastructure/spreadsheets/write-csv';
import type { PurchaseOrderDocument } from './read-purchase-orders';

const LINE_COLUMNS: PdfColumn[] = [
  { title: 'Your part no.', weight: 19 },
  { title: 'Description', weight: 39 },
  { title: 'Quantity', weight: 17, align: 'right' },
  { title: 'Unit price', weight: 12, align: 'right' },
  { title: 'Amount', weight: 13, align: 'right' },
];

function buildLineCells(line: PurchaseOrderLine, currency: string): PdfCell[] {
  const units = `${formatQuantity(line.qty)} ${line.unit}`;
  const isPriced = line.unit_cost > 0;
  return [
    { text: line.part_number ?? '—', font: 'mono' },
    { text: line.product_name, details: [`Our SKU ${line.sku}`] },
    line.pack_size === null
      ? { text: units, font: 'semibold' }
      : { text: formatPacks(line.qty, line.pack_size), font: 'semibold', details: [`${units} in all`] },
    { text: isPriced ? formatUnitCost(line.unit_cost, currency) : '—' },
    { text: isPriced ? formatMoney(line.amount, currency) : '—' },
  ];
}

function formatLocalDate(time: Timestamp, { time_zone }: Organization): string {
  return DateTime.fromISO(time, { zone: time_zone }).toLocaleString(DateTime.DATE_MED);
}

/** Returns the number as every page, CSV row and file name shows it. */
export function getPrintedNumber({ number, status }: PurchaseOrder): string {
  return status === 'cancelled' ? `${number} WITHDRAWN` : number;
}

function drawWithdrawal(
  document: PdfDocument,
  { purchase_order: { status, settled_at }, organization }: PurchaseOrderDocument,
): void {
  if (status !== 'cancelled' || settled_at === null) return;
  const text = `Withdrawn on ${formatLocalDate(settled_at, organization)}. Do not fill this order.`;
  drawBlock(document, [{ text, font: 'semibold', fontSize: 16 }]);
}

function drawParties(
  document: PdfDocument,
  { purchase_order, organization, buyer }: PurchaseOrderDocument,
): void {
  const { supplier_name, account_number, created_at, instructions, note } = purchase_order;
  drawBlock(
    document,
    [
      {
        caption: 'To',
        text: supplier_name,
        font: 'semibold',
        details: [account_number && `Our account: ${account_number}`],
      },
      { caption: 'Ordered by', text: buyer.name, font: 'semibold', details: [buyer.email] },
      { caption: 'Date', text: formatLocalDate(created_at, organization), font: 'semibold' },
    ],
    [{ weight: 2 }, { weight: 2 }, { weight: 1, align: 'right' }],
  );
  if (instructions) drawBlock(document, [{ caption: 'Delivery', text: instructions }]);
  if (note) drawBlock(document, [{ caption: 'Note', text: note }]);
  drawBlock(document, [{ text: 'Quantities are single units, not packs, unless they say packs.' }]);
}

function renderPurchaseOrderPdf(content: PurchaseOrderDocument): Promise<Buffer> {
  const { purchase_order, sections, organization } = content;
  const { currency } = organization;
  const letterhead = { organization, title: 'Purchase order', reference: getPrintedNumber(purchase_order) };
  return renderLetterheadPdf(letterhead, async (document) => {
    drawWithdrawal(document, content);
    drawParties(document, content);
    for (const { location_name, lines, subtotal } of sections) {
      await drawTable(document, {
        title: `For ${location_name}`,
        summary: joinDetails(formatCount(lines.length, 'line'), formatMoney(subtotal, currency)),
        columns: LINE_COLUMNS,
        rows: lines.map((line) => buildLineCells(line, currency)),
      });
    }
    drawBlock(
      document,
      [
        {
          text: 'Please pack each section separately, marked with its name and this order number.',
          details: [
            'Prices are from our records, per single unit, before tax and freight. A dash means that we have no price.',
          ],
        },
        {
          caption: 'Estimated total',
          text: formatMoney(purchase_order.total, currency),
          font: 'semibold',
          fontSize: 16,
        },
      ],
      [{ weight: 2 }, { weight: 1, align: 'right' }],
    );
  });
}

function renderPurchaseOrderCsv({ purchase_order, sections }: PurchaseOrderDocument): Promise<Buffer> {
  return buffer(
    generateCsv<PurchaseOrderLine>({
      columns: [
        { header: 'Purchase order', getValue: () => getPrintedNumber(purchase_order) },
        { header: 'Account', getValue: () => purchase_order.account_number },
        { header: 'Pack for', getValue: (line) => line.location_name },
        { header: 'Supplier part number', getValue: (line) => line.part_number },
        { header: 'Our SKU', getValue: (line) => line.sku },
        { header: 'Description', getValue: (line) => line.product_name },
        { header: 'Packs', getValue: (line) => line.pack_size && line.qty / line.pack_size },
        { header: 'Units per pack', getValue: (line) => line.pack_size },
        { header: 'Total units', getValue: (line) => line.qty },
        { header: 'Unit', getValue: (line) => line.unit },
        { header: 'Unit price', getValue: (line) => (line.unit_cost > 0 ? line.unit_cost : null) },
        { header: 'Amount', getValue: (line) => (line.unit_cost > 0 ? line.amount : null) },
      ],
      rows: sections.flatMap((section) => section.lines),
    }),
  );
}

export function renderPurchaseOrder(
  content: PurchaseOrderDocument,
  format: PurchaseOrderFormat,
): Promise<Buffer> {
  return format === 'pdf' ? renderPurchaseOrderPdf(content) : renderPurchaseOrderCsv(content);
}
