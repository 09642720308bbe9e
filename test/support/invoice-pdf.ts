import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

const FONT_SIZE = 9;
const CHARACTER_WIDTH = 0.6 * FONT_SIZE;
const ROW_HEIGHT = 13;
const MARGIN = 30;
const PAGE_WIDTH = 612;
const PAGE_HEIGHT = 792;

export const INVOICE_TEXT = `
  BIRCHWOOD SUPPLY CO                                      INVOICE
  1400 Industrial Parkway                                  Invoice No: 55120
                                                           Customer PO: PO-2701-7K4

  ORDERED   SHIPPED   ITEM      DESCRIPTION                  PRICE   PER     AMOUNT
       10         6   TA15      1 1/2 X 1 1/2 TRAP ADAPTER    3.25   EA       19.50
                                WITH NUT
      200       200   ST12      1/2 PIPE STRAP               18.40   C        36.80
                                                          SUBTOTAL            56.30`;

export const INVOICE_LINES = [
  { description: '1 1/2 X 1 1/2 TRAP ADAPTER WITH NUT', qty: 6, unit_cost: 3.25 },
  { description: '1/2 PIPE STRAP', qty: 200, unit_cost: 0.184 },
];

/**
 * Returns a PDF that prints the monospaced `text`. `pattern` matches the pieces that are drawn one at a time, last
 * first, since suppliers' PDFs are seldom in reading order.
 */
export function drawTextPdf(text: string, { pattern = /\S+( \S+)*/g, isSideways = false } = {}) {
  const document = new PDFDocument({ margin: 0 }).font('Courier').fontSize(FONT_SIZE);
  if (isSideways) document.translate(PAGE_WIDTH, 0).rotate(90);
  const pieces = text
    .split('\n')
    .flatMap((row, rowIndex) =>
      Array.from(row.matchAll(pattern), ({ 0: piece, index }) => ({ piece, index, rowIndex })),
    );
  for (const { piece, index, rowIndex } of pieces.reverse()) {
    document.text(piece, MARGIN + index * CHARACTER_WIDTH, MARGIN + rowIndex * ROW_HEIGHT, {
      lineBreak: false,
    });
  }
  document.end();
  return buffer(document);
}

/** Returns a PDF whose page is only `image`, as a scanner makes it. */
export function drawScannedPdf(image: Buffer) {
  const document = new PDFDocument({ margin: 0 }).image(image, 0, 0, { fit: [PAGE_WIDTH, PAGE_HEIGHT] });
  document.end();
  return buffer(document);
}
