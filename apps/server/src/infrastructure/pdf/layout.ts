import { setImmediate } from 'node:timers/promises';
import type { Organization } from '@fti/domain/rows/organization';
import { renderPdf, toPrintableLine, type PdfDocument, type PdfFont } from './document';

// Lengths are in points.
const MARGINS = { top: 48, left: 48, right: 48, bottom: 60 };
const CELL_PADDING = 4;
const BLOCK_GAP = 16;
const BODY_FONT_SIZE = 9.5;
const DETAIL_FONT_SIZE = 8;
const COLORS = { text: '#0B1B2E', muted: '#38495F', rule: '#CBD7E4', band: '#EEF3F8' };
const LETTER_PAPER_CURRENCIES = ['USD', 'CAD', 'MXN'];

export interface PdfColumn {
  title?: string;
  /** The column's share of the width. */
  weight: number;
  align?: 'left' | 'right';
}

export interface PdfCell {
  /** A small line above `text`. */
  caption?: string;
  text: string;
  /** Small lines under `text`. */
  details?: (string | null | undefined | false)[];
  font?: PdfFont;
  fontSize?: number;
}

interface Paragraph {
  text: string;
  font: PdfFont;
  fontSize: number;
  color: string;
}

interface PositionedParagraph extends Paragraph {
  left: number;
  /** From the top of the row. */
  top: number;
  options: PDFKit.Mixins.TextOptions;
}

interface RowLayout {
  paragraphs: PositionedParagraph[];
  height: number;
}

function getContentWidth({ page }: PdfDocument): number {
  return page.width - MARGINS.left - MARGINS.right;
}

function listParagraphs({
  caption,
  text,
  details = [],
  font = 'regular',
  fontSize = BODY_FONT_SIZE,
}: PdfCell): Paragraph[] {
  const detailStyle = { font: 'regular', fontSize: DETAIL_FONT_SIZE, color: COLORS.muted } as const;
  return [
    { ...detailStyle, text: caption?.toUpperCase() },
    { text, font, fontSize, color: COLORS.text },
    ...details.map((detail) => ({ ...detailStyle, text: detail })),
  ].flatMap((paragraph) => (paragraph.text ? { ...paragraph, text: toPrintableLine(paragraph.text) } : []));
}

function layOutRow(document: PdfDocument, columns: PdfColumn[], cells: PdfCell[]): RowLayout {
  const widthPerWeight = getContentWidth(document) / columns.reduce((total, { weight }) => total + weight, 0);
  const layout: RowLayout = { paragraphs: [], height: 0 };
  let left = MARGINS.left + CELL_PADDING;
  for (const [index, { weight, align }] of columns.entries()) {
    const options = { width: weight * widthPerWeight - 2 * CELL_PADDING, align };
    let top = CELL_PADDING;
    for (const paragraph of listParagraphs(cells[index] ?? { text: '' })) {
      layout.paragraphs.push({ ...paragraph, left, top, options });
      top += document
        .font(paragraph.font)
        .fontSize(paragraph.fontSize)
        .heightOfString(paragraph.text, options);
    }
    layout.height = Math.max(layout.height, top + CELL_PADDING);
    left += weight * widthPerWeight;
  }
  return layout;
}

function fitsOnPage(document: PdfDocument, rows: RowLayout[]): boolean {
  return rows.reduce((bottom, row) => bottom + row.height, document.y) <= document.page.maxY();
}

function paintRow(
  document: PdfDocument,
  { paragraphs, height }: RowLayout,
  decoration?: 'band' | 'rule',
): void {
  const rowTop = document.y;
  const width = getContentWidth(document);
  if (decoration === 'band') document.rect(MARGINS.left, rowTop, width, height).fill(COLORS.band);
  if (decoration === 'rule') document.rect(MARGINS.left, rowTop + height, width, 0.5).fill(COLORS.rule);
  for (const { text, font, fontSize, color, left, top, options } of paragraphs) {
    document
      .font(font)
      .fontSize(fontSize)
      .fillColor(color)
      .text(text, left, rowTop + top, options);
  }
  document.y = rowTop + height;
}

/** Draws `cells` side by side, on the next page if they do not fit on this one. */
export function drawBlock(
  document: PdfDocument,
  cells: PdfCell[],
  columns: PdfColumn[] = cells.map(() => ({ weight: 1 })),
): void {
  const row = layOutRow(document, columns, cells);
  if (!fitsOnPage(document, [row])) document.addPage();
  paintRow(document, row);
  document.y += BLOCK_GAP / 2;
}

interface PdfTable {
  title: string;
  /** Stands opposite the title. */
  summary: string;
  columns: PdfColumn[];
  rows: PdfCell[][];
}

/** Never splits a row, and repeats the title and the column titles on each page, which pdfkit's tables cannot. */
export async function drawTable(
  document: PdfDocument,
  { title, summary, columns, rows }: PdfTable,
): Promise<void> {
  if (rows.length === 0) return;
  const layOutTitle = (text: string): RowLayout =>
    layOutRow(
      document,
      [{ weight: 2 }, { weight: 1, align: 'right' }],
      [
        { text, font: 'semibold', fontSize: 12 },
        { text: summary, fontSize: 11 },
      ],
    );
  const header = layOutRow(
    document,
    columns,
    columns.map((column) => ({ caption: column.title, text: '' })),
  );
  for (const [index, cells] of rows.entries()) {
    const row = layOutRow(document, columns, cells);
    if (index === 0 || !fitsOnPage(document, [row])) {
      const titleRow = layOutTitle(index === 0 ? title : `${title} (continued)`);
      if (!fitsOnPage(document, [titleRow, header, row])) document.addPage();
      paintRow(document, titleRow);
      paintRow(document, header, 'band');
    }
    paintRow(document, row, 'rule');
    // A long table takes seconds, so other requests run between its rows.
    await setImmediate();
  }
  document.y += BLOCK_GAP;
}

function drawPageFooters(document: PdfDocument, label: string): void {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    document.y = document.page.maxY() + BLOCK_GAP;
    // pdfkit starts a new page for text inside the bottom margin.
    document.page.margins = { ...MARGINS, bottom: 0 };
    drawBlock(
      document,
      [
        { text: '', details: [label] },
        { text: '', details: [`Page ${pageIndex + 1} of ${pageCount}`] },
      ],
      [{ weight: 4 }, { weight: 1, align: 'right' }],
    );
  }
}

/** Renders a document with the organization's letterhead and numbered pages. */
export function renderLetterheadPdf(
  { organization, title, reference }: { organization: Organization; title: string; reference: string },
  drawBody: (document: PdfDocument) => Promise<void>,
): Promise<Buffer> {
  const label = `${title} ${reference}`;
  const size = LETTER_PAPER_CURRENCIES.includes(organization.currency) ? 'LETTER' : 'A4';
  return renderPdf(
    { size, margins: MARGINS, bufferPages: true, info: { Title: label } },
    async (document) => {
      drawBlock(
        document,
        [
          { caption: 'From', text: organization.name, font: 'semibold', fontSize: 18 },
          { caption: title, text: reference, font: 'semibold', fontSize: 18 },
        ],
        [{ weight: 3 }, { weight: 2, align: 'right' }],
      );
      await drawBody(document);
      drawPageFooters(document, label);
    },
  );
}
