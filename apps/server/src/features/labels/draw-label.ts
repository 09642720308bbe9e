import { encodeShelfLabel } from '@fti/domain/codes/shelf-label';
import type { Rectangle } from '@fti/domain/labels/label-formats';
import { joinDetails } from '@fti/domain/primitives/text';
import type { PdfDocument, PdfFont } from '../../infrastructure/pdf/document';
import { drawCode128, drawQrCode, fitCode128 } from './draw-symbols';
import { drawTextBlock, fitText, getLineHeight, type TextBlock } from './fit-text';
import type { Label } from './read-labels';

// Lengths and font sizes are in points.
/** Tolerates a sheet that feeds 2 mm out of position. */
const PADDING = 6;
const MAX_QR_SIZE = 76;
/** The share of a label's height that a Code 128 symbol takes, with the gaps above and below it. */
const BAR_HEIGHT_RATIO = 0.36;
const BAR_GAP = 1;
const MAX_CODE_LINES = 3;
/** The length of line that a location's name is given. A longer one must leave room for the part's name. */
const LOCATION_WIDTH = 150;

const NAME_FONT_SIZES = [12, 10.5, 9, 8, 7, 6, 5];
const SHELF_FONT_SIZES = [28, 20, 14, 10, 8, 7];
const CAPTION_FONT_SIZE = 7.5;
const SMALL_CAPTION_FONT_SIZES = [6, 5];

type PartLabel = Label & { product: NonNullable<Label['product']> };

/** A block at the left, and optionally one at the right. */
type TextRow = [left: TextBlock, right?: TextBlock];

interface PartLayout {
  name: TextBlock;
  captionRows: TextRow[];
  captionHeight: number;
}

function removePadding({ x, y, width, height }: Rectangle): Rectangle {
  return { x: x + PADDING, y: y + PADDING, width: width - 2 * PADDING, height: height - 2 * PADDING };
}

/** Draws a QR code at the left of `bounds`, and returns the area for text beside it. */
function drawLeadingQrCode(document: PdfDocument, text: string, bounds: Rectangle): Rectangle {
  const size = Math.min(MAX_QR_SIZE, bounds.height);
  drawQrCode(document, text, { x: bounds.x, y: bounds.y + (bounds.height - size) / 2, size });
  return { ...removePadding(bounds), x: bounds.x + size, width: bounds.width - size - PADDING };
}

function drawRows(document: PdfDocument, rows: TextRow[], area: Rectangle): void {
  let { y } = area;
  for (const [left, right] of rows) {
    drawTextBlock(document, left, { ...area, y });
    if (right) drawTextBlock(document, right, { ...area, y }, 'right');
    y += left.height;
  }
}

function drawShelfLabel(document: PdfDocument, label: Label, bounds: Rectangle): void {
  const area = drawLeadingQrCode(document, encodeShelfLabel(label.location_id, label.shelf_code), bounds);
  const fitCaption = (text: string): TextBlock =>
    fitText(document, text, {
      font: 'regular',
      fontSizes: [CAPTION_FONT_SIZE, ...SMALL_CAPTION_FONT_SIZES],
      width: area.width,
      height: 2 * getLineHeight(CAPTION_FONT_SIZE),
    });
  const heading = fitCaption('SHELF');
  const location = fitCaption(label.location_name);
  const codeHeight = area.height - heading.height - location.height;
  const code = fitText(document, label.shelf_code, {
    font: 'semibold',
    fontSizes: SHELF_FONT_SIZES,
    width: area.width,
    height: codeHeight,
  });
  drawRows(document, [[heading], [code], [location]], {
    ...area,
    y: area.y + (codeHeight - code.height) / 2,
  });
}

/** Puts the SKU, the shelf and the location on as few rows as hold them whole. */
function fitCaptionRows(document: PdfDocument, label: PartLabel, width: number, fontSize: number): TextRow[] {
  const fitCaption = (text: string, font: PdfFont, lineCount: number): TextBlock =>
    fitText(document, text, {
      font,
      fontSizes: [fontSize],
      width,
      height: lineCount * getLineHeight(fontSize),
    });
  const measureText = (text: string, font: PdfFont): number =>
    document.font(font, fontSize).widthOfString(text);
  const addressText = joinDetails(label.shelf_code, label.location_name);
  const spareWidth = width - measureText(addressText, 'regular');
  const sku = fitCaption(label.product.sku, 'semibold', MAX_CODE_LINES);
  if (spareWidth < 0)
    return [
      [sku],
      [fitCaption(label.shelf_code, 'regular', MAX_CODE_LINES)],
      [fitCaption(label.location_name, 'regular', Math.ceil(LOCATION_WIDTH / width))],
    ];
  const address = fitCaption(addressText, 'regular', 1);
  return measureText(label.product.sku, 'semibold') + PADDING <= spareWidth
    ? [[sku, address]]
    : [[sku], [address]];
}

/** Shrinks the captions until nothing is truncated and the name is no smaller than they are. */
function fitPartTexts(document: PdfDocument, label: PartLabel, width: number, height: number): PartLayout {
  function buildLayout(captionFontSize: number): PartLayout & { isComplete: boolean } {
    const captionRows = fitCaptionRows(document, label, width, captionFontSize);
    const captionHeight = captionRows.reduce((total, [block]) => total + block.height, 0);
    const name = fitText(document, label.product.name, {
      font: 'semibold',
      fontSizes: NAME_FONT_SIZES,
      width,
      height: height - captionHeight,
    });
    const isTruncated = name.isTruncated || captionRows.some(([block]) => block.isTruncated);
    return { name, captionRows, captionHeight, isComplete: !isTruncated && name.fontSize >= captionFontSize };
  }

  let layout = buildLayout(CAPTION_FONT_SIZE);
  for (const fontSize of SMALL_CAPTION_FONT_SIZES) if (!layout.isComplete) layout = buildLayout(fontSize);
  return layout;
}

/** Prefers Code 128, which laser scanners also read. A SKU that does not fit in one gets a QR code. */
function drawPartLabel(document: PdfDocument, label: PartLabel, bounds: Rectangle): void {
  const elementWidths = fitCode128(label.product.sku, bounds.width);
  const area = elementWidths ? removePadding(bounds) : drawLeadingQrCode(document, label.product.sku, bounds);
  const barHeight = elementWidths ? bounds.height * BAR_HEIGHT_RATIO : 0;
  const { name, captionRows, captionHeight } = fitPartTexts(
    document,
    label,
    area.width,
    area.height - barHeight,
  );
  const captionY = area.y + area.height - captionHeight;
  drawTextBlock(document, name, area);
  if (elementWidths)
    drawCode128(document, elementWidths, {
      ...area,
      y: captionY - barHeight + BAR_GAP,
      height: barHeight - 2 * BAR_GAP,
    });
  drawRows(document, captionRows, { ...area, y: captionY });
}

export function drawLabel(document: PdfDocument, label: Label, bounds: Rectangle): void {
  if (label.product) drawPartLabel(document, { ...label, product: label.product }, bounds);
  else drawShelfLabel(document, label, bounds);
}
