import type { ReceiptReading } from '@fti/domain/receipts/reading';
import { parseDocument } from '@fti/receipt-ocr/parse-document';
import { parseReceipt } from '@fti/receipt-ocr/parsing/parse-receipt';
import type { TextBox } from '@fti/receipt-ocr/text-box';

const CHARACTER_WIDTH = 12;
const ROW_HEIGHT = 24;

/** Returns the boxes that recognition would find in monospaced `text`. Two spaces separate boxes. */
export function layOutBoxes(text: string): TextBox[] {
  return text.split('\n').flatMap((row, rowIndex) =>
    Array.from(row.matchAll(/\S+( \S+)*/g), ({ 0: boxText, index }) => ({
      text: boxText,
      center: { x: (index + boxText.length / 2) * CHARACTER_WIDTH, y: rowIndex * ROW_HEIGHT },
      width: boxText.length * CHARACTER_WIDTH,
      height: ROW_HEIGHT,
      angle: 0,
    })),
  );
}

export function parseText(text: string) {
  return parseReceipt(layOutBoxes(text));
}

/** Returns each line as "quantity x unit cost description". */
export function formatLines({ lines }: ReceiptReading): string[] {
  return lines.map((line) => `${line.qty} x ${line.unit_cost} ${line.description}`);
}

export function parseLines(text: string): string[] {
  return formatLines(parseText(text));
}

/** Reads `text` as the text layer of a PDF. */
export function parseSheet(...pageTexts: string[]) {
  return parseDocument(pageTexts.map((text) => ({ boxes: layOutBoxes(text), isPicture: false }))).reading;
}

/** Reads each of `pageBoxes` as what recognition found in one photo. */
export function parsePhotos(...pageBoxes: TextBox[][]) {
  return parseDocument(pageBoxes.map((boxes) => ({ boxes, isPicture: true }))).reading;
}

export function parseSheetLines(...pageTexts: string[]): string[] {
  return formatLines(parseSheet(...pageTexts));
}
