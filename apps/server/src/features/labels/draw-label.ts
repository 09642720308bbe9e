import { encodeShelfLabel } from '@fti/domain/codes/shelf-label';
import type { Rectangle } from '@fti/domain/labels/label-formats';
import { joinDetails } from '@fti/domain/primitives/text';
import { toPrintableLine, type PdfDocument, type PdfFont } from '../../infrastructure/pdf/document';
import { drawCode128, drawQrCode, fitCode128 } from './draw-symbols';
import type { Label } from './read-labels';

// Lengths and font sizes are in points.
/** Tolerates a sheet that feeds 2 mm out of position. */
const PADDING = 6;
const CAPTION_HEIGHT = 10;
const MAX_QR_SIZE = 76;
/** The share of a label's height that a Code 128 symbol takes. */
const BAR_HEIGHT_RATIO = 0.34;

interface TextStyle {
  font: PdfFont;
  /** In descending order. Text that does not fit at the last size ends in an ellipsis. */
  fontSizes: number[];
  align?: 'right';
}

const NAME_STYLE: TextStyle = { font: 'semibold', fontSizes: [12, 9, 7, 6] };
const SHELF_STYLE: TextStyle = { font: 'semibold', fontSizes: [28, 20, 14, 10, 7] };
const SKU_STYLE: TextStyle = { font: 'semibold', fontSizes: [7.5, 6] };
const CAPTION_STYLE: TextStyle = { font: 'regular', fontSizes: [7.5] };

/** Whether `text` fits in `area` in the current font, without a break inside a word. */
function canFitText(document: PdfDocument, text: string, { width, height }: Rectangle): boolean {
  return (
    text.split(' ').every((word) => document.widthOfString(word) <= width) &&
    document.heightOfString(text, { width }) <= height
  );
}

function drawText(document: PdfDocument, text: string, area: Rectangle, style: TextStyle): void {
  const line = toPrintableLine(text);
  for (const fontSize of style.fontSizes) {
    document.font(style.font, fontSize);
    if (canFitText(document, line, area)) break;
  }
  const { x, y, width, height } = area;
  document.text(line, x, y, { width, height, align: style.align, ellipsis: true });
}

/** Splits `area` into the part above its last `bottomHeight` points, and those points. */
function splitBottom(area: Rectangle, bottomHeight: number): [top: Rectangle, bottom: Rectangle] {
  const topHeight = area.height - bottomHeight;
  return [
    { ...area, height: topHeight },
    { ...area, y: area.y + topHeight, height: bottomHeight },
  ];
}

function removePadding({ x, y, width, height }: Rectangle): Rectangle {
  return { x: x + PADDING, y: y + PADDING, width: width - 2 * PADDING, height: height - 2 * PADDING };
}

/** Draws a QR code at the left of `bounds`, and returns the area for text beside it. */
function drawLeadingQrCode(document: PdfDocument, text: string, bounds: Rectangle): Rectangle {
  const size = Math.min(MAX_QR_SIZE, bounds.height);
  const y = bounds.y + (bounds.height - size) / 2;
  drawQrCode(document, text, { x: bounds.x, y, size });
  return {
    x: bounds.x + size,
    y: y + PADDING,
    width: bounds.width - size - PADDING,
    height: size - 2 * PADDING,
  };
}

function drawShelfLabel(document: PdfDocument, label: Label, bounds: Rectangle): void {
  const textArea = drawLeadingQrCode(document, encodeShelfLabel(label.location_id, label.shelf_code), bounds);
  const [upperArea, locationArea] = splitBottom(textArea, CAPTION_HEIGHT);
  const [headingArea, codeArea] = splitBottom(upperArea, upperArea.height - CAPTION_HEIGHT);
  drawText(document, 'SHELF', headingArea, CAPTION_STYLE);
  drawText(document, label.shelf_code, codeArea, SHELF_STYLE);
  drawText(document, label.location_name, locationArea, CAPTION_STYLE);
}

interface PartTexts {
  name: string;
  sku: string;
  /** Where the label belongs. */
  address: string;
}

function drawQrPartLabel(document: PdfDocument, { name, sku, address }: PartTexts, bounds: Rectangle): void {
  const [upperArea, addressArea] = splitBottom(drawLeadingQrCode(document, sku, bounds), CAPTION_HEIGHT);
  const [nameArea, skuArea] = splitBottom(upperArea, CAPTION_HEIGHT);
  drawText(document, name, nameArea, NAME_STYLE);
  drawText(document, sku, skuArea, SKU_STYLE);
  drawText(document, address, addressArea, CAPTION_STYLE);
}

/** Prefers Code 128, which laser scanners also read. A SKU that does not fit in one gets a QR code. */
function drawPartLabel(document: PdfDocument, texts: PartTexts, bounds: Rectangle): void {
  const elementWidths = fitCode128(texts.sku, bounds.width);
  if (!elementWidths) return drawQrPartLabel(document, texts, bounds);
  const [upperArea, captionArea] = splitBottom(removePadding(bounds), CAPTION_HEIGHT);
  const [nameArea, barArea] = splitBottom(upperArea, bounds.height * BAR_HEIGHT_RATIO);
  const skuArea = { ...captionArea, width: captionArea.width / 2 };
  const addressArea = { ...skuArea, x: skuArea.x + skuArea.width };
  drawText(document, texts.name, nameArea, NAME_STYLE);
  drawCode128(document, elementWidths, barArea);
  drawText(document, texts.sku, skuArea, SKU_STYLE);
  drawText(document, texts.address, addressArea, { ...CAPTION_STYLE, align: 'right' });
}

export function drawLabel(document: PdfDocument, label: Label, bounds: Rectangle): void {
  if (!label.product) return drawShelfLabel(document, label, bounds);
  const address = joinDetails(label.shelf_code, label.location_name);
  drawPartLabel(document, { ...label.product, address }, bounds);
}
