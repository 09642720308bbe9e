import { createRequire } from 'node:module';
import type { ReadLine, ReceiptReading } from '@fti/domain/receipts/reading';
import { sumLineAmounts } from '@fti/domain/receipts/receipt';
import sharp, { type ExtendOptions } from 'sharp';

const COLUMN_COUNT = 34;
const TAX_RATE = 0.0825;
const PAPER_COLOR = '#f7f5ee';
const COUNTER_COLOR = '#6f655a';
// The app's own font, so that the picture does not depend on the fonts installed on the machine.
const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf',
);

interface PrintedReceipt extends ReceiptReading {
  vendor_text: string;
  subtotal: number;
  total: number;
}

/** Adds the subtotal and the total, with sales tax. */
export function buildPrintedReceipt(vendorText: string, lines: ReadLine[]): PrintedReceipt {
  const subtotal = sumLineAmounts(lines);
  const total = subtotal.plus(subtotal.times(TAX_RATE).round(2));
  return { vendor_text: vendorText, lines, subtotal: subtotal.toNumber(), total: total.toNumber() };
}

function centerText(text: string): string {
  return text.padStart(Math.floor((COLUMN_COUNT + text.length) / 2));
}

function formatAmountRow(label: string, amount: number): string {
  const amountText = `${Math.abs(amount).toFixed(2)}${amount < 0 ? '-' : ''}`;
  return label.padEnd(COLUMN_COUNT - amountText.length) + amountText;
}

function formatLineRows({ description, code, qty, unit_cost }: ReadLine): string[] {
  const quantityText = `${Math.abs(qty)} @ ${unit_cost.toFixed(2)}`;
  return [
    description,
    formatAmountRow(code ? `${code}  ${quantityText}` : `  ${quantityText}`, qty * unit_cost),
  ];
}

function buildMargins(pixels: number, background: string): ExtendOptions {
  return { top: pixels, bottom: pixels, left: pixels, right: pixels, background };
}

/** Returns a JPEG of the receipt lying on a counter. */
export async function drawReceipt({
  vendor_text,
  purchase_date,
  lines,
  subtotal,
  total,
}: PrintedReceipt): Promise<Buffer> {
  const rows = [
    centerText(vendor_text.toUpperCase()),
    centerText('1400 INDUSTRIAL PARKWAY'),
    ...(purchase_date ? [centerText(purchase_date)] : []),
    '',
    ...lines.flatMap(formatLineRows),
    '',
    formatAmountRow('SUBTOTAL', subtotal),
    formatAmountRow('SALES TAX', total - subtotal),
    formatAmountRow('TOTAL', total),
    '',
    centerText('THANK YOU'),
  ];
  const markup = rows.join('\n').replace(/&/g, '&amp;').replace(/</g, '&lt;');
  const paper = await sharp({
    text: { text: markup, font: 'IBM Plex Mono Medium 30', fontfile: FONT_PATH, rgba: true },
  })
    .flatten({ background: PAPER_COLOR })
    .extend(buildMargins(48, PAPER_COLOR))
    .png()
    .toBuffer();
  return sharp(paper).extend(buildMargins(36, COUNTER_COLOR)).jpeg().toBuffer();
}
