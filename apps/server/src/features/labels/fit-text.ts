import { toPrintableLine, type PdfDocument, type PdfFont } from '../../infrastructure/pdf/document';

// Lengths and font sizes are in points.
const LINE_HEIGHT_RATIO = 1.2;
const ROUNDING_TOLERANCE = 1e-9;
const ELLIPSIS = '…';

/** Text that has been broken into lines. */
export interface TextBlock {
  font: PdfFont;
  fontSize: number;
  lines: string[];
  height: number;
  /** Whether the middle of the text is replaced with an ellipsis. */
  isTruncated: boolean;
}

export interface TextConstraints {
  font: PdfFont;
  /** In descending order. */
  fontSizes: number[];
  width: number;
  height: number;
}

export function getLineHeight(fontSize: number): number {
  return fontSize * LINE_HEIGHT_RATIO;
}

/** Returns the largest count from 1 to `maxCount` that `fits`, or 1, by binary search. */
function findLargestCount(maxCount: number, fits: (count: number) => boolean): number {
  let [low, high] = [1, maxCount];
  while (low < high) {
    const count = Math.ceil((low + high) / 2);
    if (fits(count)) low = count;
    else high = count - 1;
  }
  return low;
}

/** Breaks after a dash where it can. */
function splitLongWord(document: PdfDocument, word: string, width: number): string[] {
  if (document.widthOfString(word) <= width) return [word];
  const characters = Array.from(word);
  const getStart = (count: number): string => characters.slice(0, count).join('');
  const start = getStart(
    findLargestCount(characters.length, (count) => document.widthOfString(getStart(count)) <= width),
  );
  const breakIndex = start.includes('-') ? start.lastIndexOf('-') + 1 : start.length;
  return [word.slice(0, breakIndex), ...splitLongWord(document, word.slice(breakIndex), width)];
}

/** Breaks `text` at spaces, and inside the words that are wider than `width`, in the current font. */
function wrapText(document: PdfDocument, text: string, width: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && document.widthOfString(extendedLine) <= width) lines.splice(-1, 1, extendedLine);
    else lines.push(...splitLongWord(document, word, width));
  }
  return lines;
}

/** Drops the middle of `text`, because similar names and codes differ at their ends. */
function truncateText(document: PdfDocument, text: string, width: number, maxLineCount: number): string[] {
  const characters = Array.from(text);
  const wrapEnds = (count: number): string[] =>
    wrapText(
      document,
      [...characters.slice(0, count), ELLIPSIS, ...characters.slice(-count)].join(''),
      width,
    );
  return wrapEnds(
    findLargestCount(Math.floor(characters.length / 2), (count) => wrapEnds(count).length <= maxLineCount),
  );
}

/** Uses the largest font size at which `text` fits with breaks only at spaces and dashes, else the smallest. */
export function fitText(
  document: PdfDocument,
  text: string,
  { font, fontSizes, width, height }: TextConstraints,
): TextBlock {
  const line = toPrintableLine(text);
  const countLines = (fontSize: number): number =>
    Math.floor(height / getLineHeight(fontSize) + ROUNDING_TOLERANCE);
  const fitsWhole = (fontSize: number): boolean => {
    document.font(font, fontSize);
    return (
      line.split(/ |(?<=-)/).every((word) => document.widthOfString(word) <= width) &&
      wrapText(document, line, width).length <= countLines(fontSize)
    );
  };
  const fontSize = fontSizes.find(fitsWhole) ?? Math.min(...fontSizes);
  const wholeLines = wrapText(document.font(font, fontSize), line, width);
  const isTruncated = wholeLines.length > countLines(fontSize);
  const lines = isTruncated ? truncateText(document, line, width, countLines(fontSize)) : wholeLines;
  return { font, fontSize, lines, height: lines.length * getLineHeight(fontSize), isTruncated };
}

/** Draws `block` from `y` down, at the left or the right of the span from `x` to `x + width`. */
export function drawTextBlock(
  document: PdfDocument,
  { font, fontSize, lines }: TextBlock,
  { x, y, width }: Record<'x' | 'y' | 'width', number>,
  align: 'left' | 'right' = 'left',
): void {
  document.font(font, fontSize);
  for (const [index, line] of lines.entries()) {
    const indent = align === 'right' ? width - document.widthOfString(line) : 0;
    document.text(line, x + indent, y + index * getLineHeight(fontSize), { lineBreak: false });
  }
}
