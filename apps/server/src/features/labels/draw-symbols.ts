import type { Rectangle } from '@fti/domain/labels/label-formats';
import bwipjs from 'bwip-js/node';
import type { PdfDocument } from '../../infrastructure/pdf/document';

// Lengths are in points. The symbols are vectors, so they stay sharp at any printer's resolution.
const CODE_128_QUIET_ZONE_MODULES = 10;
/** 0.33 mm. Narrower bars are unreliable on a 203 dpi thermal printer. */
const MIN_MODULE_WIDTH = 0.94;
const MAX_MODULE_WIDTH = 1.44;
const QR_QUIET_ZONE_MODULES = 4;

/**
 * Returns the alternating bar and space widths of `text` as Code 128, in points. Returns undefined when `text`
 * is not printable ASCII, or when it does not fit in `availableWidth` with its quiet zones.
 */
export function fitCode128(text: string, availableWidth: number): number[] | undefined {
  if (!/^[ -~]+$/.test(text)) return undefined;
  const [symbol] = bwipjs.raw({ bcid: 'code128', text });
  if (!symbol || !('sbs' in symbol)) throw new Error(`bwip-js returned no bars for text "${text}"`);
  const moduleCount = symbol.sbs.reduce((total, width) => total + width, 2 * CODE_128_QUIET_ZONE_MODULES);
  const moduleWidth = Math.min(MAX_MODULE_WIDTH, availableWidth / moduleCount);
  return moduleWidth < MIN_MODULE_WIDTH ? undefined : symbol.sbs.map((width) => width * moduleWidth);
}

/** Draws the result of `fitCode128`, centred in `area`. */
export function drawCode128(document: PdfDocument, elementWidths: number[], area: Rectangle): void {
  const symbolWidth = elementWidths.reduce((total, width) => total + width, 0);
  let x = area.x + (area.width - symbolWidth) / 2;
  for (const [index, width] of elementWidths.entries()) {
    if (index % 2 === 0) document.rect(x, area.y, width, area.height);
    x += width;
  }
  document.fill();
}

/** Draws `text` as a QR code. The square of side `size` includes the quiet zone. */
export function drawQrCode(
  document: PdfDocument,
  text: string,
  { x, y, size }: { x: number; y: number; size: number },
): void {
  const [symbol] = bwipjs.raw({ bcid: 'qrcode', text });
  if (!symbol || !('pixs' in symbol)) throw new Error(`bwip-js returned no modules for text "${text}"`);
  const { pixs: modules, pixx: columnCount, pixy: rowCount } = symbol;
  document
    .save()
    .translate(x, y)
    .scale(size / (columnCount + 2 * QR_QUIET_ZONE_MODULES))
    .translate(QR_QUIET_ZONE_MODULES, QR_QUIET_ZONE_MODULES);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const row = modules.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).join('');
    for (const darkRun of row.matchAll(/1+/g)) document.rect(darkRun.index, rowIndex, darkRun[0].length, 1);
  }
  document.fill().restore();
}
