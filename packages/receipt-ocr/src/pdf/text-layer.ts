import { calculateSum } from '@fti/domain/primitives/statistics';
import type { PDFPageProxy } from 'pdfjs-dist';
import { getSpan, type Span, type TextBox } from '../text-box';

/** Text that the PDF draws in one piece, positioned in a frame that is rotated to its direction. */
interface TextRun extends Span {
  text: string;
  baseline: number;
  font: string;
  fontSize: number;
  /** The reading direction, clockwise from the x axis. */
  degrees: number;
  isMonospaced: boolean;
}

/** Gives a box about the height that OCR detects around the same text. */
const HEIGHT_EMS = 1.2;
const CENTER_ABOVE_BASELINE_EMS = 0.35;
const MAX_LETTER_GAP_EMS = 0.12;
const MAX_WORD_GAP_EMS = 0.7;
const MAX_BASELINE_OFFSET_EMS = 0.2;
/** The text layer of a tilted scan varies by a few degrees. A watermark or a side label differs by more. */
const MAX_TILT_DEGREES = 5;
const MAX_RUNS = 20_000;
/** Barcode fonts and fonts without a Unicode map yield control, private-use and block characters. */
const NON_TEXT_PATTERN = /[\p{Control}\p{Private_Use}\p{Format}\u2500-\u259f\ufffd]/gu;

async function listRuns(page: PDFPageProxy): Promise<TextRun[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items, styles } = await page.getTextContent();
  if (items.length > MAX_RUNS)
    throw new Error(`Page ${page.pageNumber} has more than ${MAX_RUNS} runs of text`);
  return items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '' || item.height === 0) return [];
    const [a = 1, b = 0, , , e = 0, f = 0] = item.transform as number[];
    const [x = 0, y = 0] = viewport.convertToViewportPoint(e, f) as number[];
    const [nextX = 0, nextY = 0] = viewport.convertToViewportPoint(e + a, f + b) as number[];
    const quarterTurns = Math.atan2(nextY - y, nextX - x) / (Math.PI / 2);
    if (Math.abs(quarterTurns - Math.round(quarterTurns)) * 90 > MAX_TILT_DEGREES) return [];
    const angle = (Math.round(quarterTurns) * Math.PI) / 2;
    const left = x * Math.cos(angle) + y * Math.sin(angle);
    return {
      text: item.str.replace(NON_TEXT_PATTERN, ' '),
      left,
      right: left + item.width,
      baseline: y * Math.cos(angle) - x * Math.sin(angle),
      font: item.fontName,
      fontSize: item.height,
      degrees: ((Math.round(quarterTurns) + 4) % 4) * 90,
      isMonospaced: styles[item.fontName]?.fontFamily === 'monospace',
    };
  });
}

/** Returns the runs that read in the same direction as most of the page's characters. */
function selectMainDirection(runs: TextRun[]): TextRun[] {
  const countCharacters = (group: TextRun[]): number => calculateSum(group.map(({ text }) => text.length));
  return [0, 90, 180, 270]
    .map((degrees) => runs.filter((run) => run.degrees === degrees))
    .reduce((best, group) => (countCharacters(group) > countCharacters(best) ? group : best));
}

/** pdf.js gives only a run's width, so the widths of its characters are estimated, in ems. */
function estimateWidth(text: string, isMonospaced: boolean): number {
  if (isMonospaced) return text.length;
  const widths = Array.from(text, (character) => {
    if (` .,:;'"!|/()-Iijlftr`.includes(character)) return 0.3;
    return character === character.toLowerCase() ? 0.56 : 0.7;
  });
  return calculateSum(widths);
}

function splitRun(run: TextRun): TextRun[] {
  const scale = (run.right - run.left) / estimateWidth(run.text, run.isMonospaced);
  const getX = (offset: number): number =>
    run.left + scale * estimateWidth(run.text.slice(0, offset), run.isMonospaced);
  return Array.from(run.text.matchAll(/\S+/g), ({ 0: text, index }) => ({
    ...run,
    text,
    left: getX(index),
    right: getX(index + text.length),
  }));
}

/** Returns the words on each baseline, left to right, whatever order they were drawn in. */
function groupByBaseline(words: TextRun[]): TextRun[][] {
  const groups: TextRun[][] = [];
  for (const word of words.toSorted((first, second) => first.baseline - second.baseline)) {
    const group = groups.at(-1);
    const offset = word.baseline - (group?.[0]?.baseline ?? -Infinity);
    if (group && offset < MAX_BASELINE_OFFSET_EMS * word.fontSize) group.push(word);
    else groups.push([word]);
  }
  return groups.map((group) => group.sort((first, second) => first.left - second.left));
}

/** Joins the pieces of a word, and splits a baseline's words at wide gaps. */
function groupPhrases(words: TextRun[]): TextRun[][] {
  const phrases: TextRun[][] = [];
  for (const word of words) {
    const previous = phrases.at(-1)?.at(-1);
    const gapEms = previous ? (word.left - previous.right) / word.fontSize : Infinity;
    // Bold type is sometimes imitated by drawing the text twice.
    if (previous?.text === word.text && word.left < (previous.left + previous.right) / 2) continue;
    if (previous && Math.abs(gapEms) < MAX_LETTER_GAP_EMS) {
      previous.text += word.text;
      previous.right = word.right;
    } else if (gapEms < MAX_WORD_GAP_EMS) {
      phrases.at(-1)?.push(word);
    } else {
      phrases.push([word]);
    }
  }
  return phrases;
}

function toTextBox(words: TextRun[]): TextBox {
  const { left, right } = getSpan(words);
  const { baseline, fontSize } = words.reduce((largest, word) =>
    word.fontSize > largest.fontSize ? word : largest,
  );
  const width = Math.max(right - left, Number.EPSILON);
  return {
    text: words.map(({ text }) => text).join(' '),
    center: { x: left + width / 2, y: baseline - CENTER_ABOVE_BASELINE_EMS * fontSize },
    width,
    height: HEIGHT_EMS * fontSize,
    angle: 0,
    // A symbol may come from another font than the words around it.
    font: words.reduce((longest, word) => (word.text.length > longest.text.length ? word : longest)).font,
    wordSpans: words.map((word) => ({
      left: (word.left - left) / width,
      right: (word.right - left) / width,
    })),
  };
}

/** Returns a page's text as the upright boxes that OCR would find, in points. A scan has none. */
export async function readTextLayer(page: PDFPageProxy): Promise<TextBox[]> {
  const words = selectMainDirection(await listRuns(page)).flatMap(splitRun);
  return groupByBaseline(words).flatMap(groupPhrases).map(toTextBox);
}
