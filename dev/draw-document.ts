import { buffer } from 'node:stream/consumers';
import { calculateAmount } from '@fti/domain/primitives/money';
import type { ReceiptReading } from '@fti/domain/receipts/reading';
import { getDocumentName } from '@fti/domain/receipts/receipt';
import PDFDocument from 'pdfkit';

const MARGIN = 50;
const COLUMN_WIDTHS = [70, 252, 50, 70, 70];

/** Draws `reading` as a supply house's PDF. Lines without prices leave those columns empty. */
export function drawDocument(reading: ReceiptReading): Promise<Buffer> {
  const { document_kind = 'invoice', vendor_text, invoice_number, po_number, purchase_date, total } = reading;
  const pdf = new PDFDocument({ margin: MARGIN });
  const formatAmount = (amount: number): string => (amount === 0 ? '' : amount.toFixed(2));

  function drawRow(cells: string[]): void {
    const { y } = pdf;
    let x = MARGIN;
    for (const [index, width] of COLUMN_WIDTHS.entries()) {
      pdf.text(cells[index] ?? '', x, y, { width, align: index < 2 ? 'left' : 'right' });
      x += width;
    }
    pdf.y = y + 20;
  }

  pdf.fontSize(20).text(vendor_text ?? '');
  pdf.fontSize(14).text(getDocumentName(document_kind).toUpperCase()).moveDown().fontSize(10);
  pdf.text(`Number: ${invoice_number}`).text(`Date: ${purchase_date}`);
  if (po_number) pdf.text(`Customer PO: ${po_number}`);
  pdf.moveDown(2).font('Helvetica-Bold');
  drawRow(['Item', 'Description', 'Shipped', 'Unit price', 'Amount']);
  pdf.font('Helvetica');
  for (const { code, description, qty, unit_cost } of reading.lines) {
    drawRow([
      code ?? '',
      description,
      String(qty),
      formatAmount(unit_cost),
      formatAmount(calculateAmount(qty, unit_cost)),
    ]);
  }
  if (total) drawRow(['', '', '', 'Total', formatAmount(total)]);
  pdf.end();
  return buffer(pdf);
}
