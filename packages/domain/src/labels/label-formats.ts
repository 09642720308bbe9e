const POINTS_PER_INCH = 72;
const POINTS_PER_MM = POINTS_PER_INCH / 25.4;

/** The geometry of a label stock, in PDF points. The grid is centred on the page, and its rows touch. */
export interface LabelFormat {
  name: string;
  description: string;
  pageWidth: number;
  pageHeight: number;
  labelWidth: number;
  labelHeight: number;
  columnGap: number;
  columnCount: number;
  rowCount: number;
}

export const LABEL_FORMATS = {
  avery_5160: {
    name: 'Avery 5160',
    description: 'US Letter sheet, 30 labels of 2⅝ × 1 in.',
    pageWidth: 8.5 * POINTS_PER_INCH,
    pageHeight: 11 * POINTS_PER_INCH,
    labelWidth: 2.625 * POINTS_PER_INCH,
    labelHeight: POINTS_PER_INCH,
    columnGap: 0.125 * POINTS_PER_INCH,
    columnCount: 3,
    rowCount: 10,
  },
  avery_l7160: {
    name: 'A4 sheet',
    description: 'Avery L7160 or alike, 21 labels of 63.5 × 38.1 mm',
    pageWidth: 210 * POINTS_PER_MM,
    pageHeight: 297 * POINTS_PER_MM,
    labelWidth: 63.5 * POINTS_PER_MM,
    labelHeight: 38.1 * POINTS_PER_MM,
    columnGap: 2.54 * POINTS_PER_MM,
    columnCount: 3,
    rowCount: 7,
  },
  single_label: {
    name: 'Label printer',
    description: 'One label of 2¼ × 1¼ in. (57 × 32 mm) at a time',
    pageWidth: 2.25 * POINTS_PER_INCH,
    pageHeight: 1.25 * POINTS_PER_INCH,
    labelWidth: 2.25 * POINTS_PER_INCH,
    labelHeight: 1.25 * POINTS_PER_INCH,
    columnGap: 0,
    columnCount: 1,
    rowCount: 1,
  },
} satisfies Record<string, LabelFormat>;

export type LabelFormatId = keyof typeof LABEL_FORMATS;
export const LABEL_FORMAT_IDS = Object.keys(LABEL_FORMATS) as LabelFormatId[];

/** In points, from the top left corner of the page. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function countLabelsPerPage({ columnCount, rowCount }: LabelFormat): number {
  return columnCount * rowCount;
}

/** `startPosition` is the 1-based position of the first label on the first page. */
export function countPages(format: LabelFormat, labelCount: number, startPosition: number): number {
  return Math.ceil((startPosition - 1 + labelCount) / countLabelsPerPage(format));
}

/** `index` is 0-based, and runs left to right, then top to bottom. */
export function getLabelRectangle(format: LabelFormat, index: number): Rectangle {
  const { pageWidth, pageHeight, labelWidth, labelHeight, columnGap, columnCount, rowCount } = format;
  const leftMargin = (pageWidth - columnCount * labelWidth - (columnCount - 1) * columnGap) / 2;
  const topMargin = (pageHeight - rowCount * labelHeight) / 2;
  return {
    x: leftMargin + (index % columnCount) * (labelWidth + columnGap),
    y: topMargin + Math.floor(index / columnCount) * labelHeight,
    width: labelWidth,
    height: labelHeight,
  };
}
