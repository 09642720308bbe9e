import { findCell, type TableRow } from './cells';
import { isLabelledValue, isNote } from './labels';
import { isSumRow, type Table } from './read-table';

/** An item's row of figures, with the other rows that belong to it, top to bottom. */
export interface ItemBlock {
  table: Table;
  rowsAbove: TableRow[];
  row: TableRow;
  rowsBelow: TableRow[];
}

interface Spacing {
  table: Table;
  rowsBeforeFirst: TableRow[];
  /** For each item, the rows up to the next item's figures. */
  rowsAfter: TableRow[][];
}

/** The space between two items is at least this many times that between the rows of one. */
const MIN_ITEM_GAP_RATIO = 1.15;
/** The centre of a detected box moves with its letters' ascenders and descenders. */
const MIN_PICTURE_ITEM_GAP_RATIO = 1.3;
const MIN_PADDING_RATIO = 1.08;
const MIN_WRAPPED_LENGTH = 24;
const MAX_ROW_PITCH_TEXT_HEIGHTS = 2.4;
const CENTERING_TOLERANCE_TEXT_HEIGHTS = 0.3;

/** Figures that are centred in a tall cell are not level with any row of its text. */
const getTextY = (row: TableRow): number => (findCell(row, 'description') ?? row).y;

const getFigureY = (row: TableRow): number => (row.cells.findLast(({ figure }) => figure) ?? row).y;

function isText(row: TableRow): boolean {
  return /[A-Z]{2}/i.test(row.text) && !isNote(row.text) && !isLabelledValue(row.text) && !isSumRow(row);
}

/** True when the row's description has several words, and so is more than a code. */
function hasOwnText(row: TableRow): boolean {
  return /[A-Z]{2}.*[ ,]|[ ,].*[A-Z]{2}/i.test(findCell(row, 'description')?.text ?? '');
}

/** Returns the leading `rows` that follow one another closely from `start`, which may be above or below them. */
function takeAdjacent(start: TableRow, rows: TableRow[]): TableRow[] {
  const endIndex = rows.findIndex(
    (row, index) =>
      isSumRow(row) ||
      Math.abs(row.y - (rows[index - 1] ?? start).y) >
        MAX_ROW_PITCH_TEXT_HEIGHTS * Math.max(row.height, start.height),
  );
  return endIndex < 0 ? rows : rows.slice(0, endIndex);
}

function takeAdjacentAbove(start: TableRow, rows: TableRow[]): TableRow[] {
  return takeAdjacent(start, rows.toReversed()).reverse();
}

/** Returns the index of the row that the one clearly widest gap between `rows` follows. */
function findWidestGap(rows: TableRow[], minRatio: number): number | undefined {
  const positions = rows.map(getTextY);
  const gaps = positions.slice(1).map((y, index) => y - (positions[index] ?? y));
  const [widest = 0, second = Infinity] = gaps.toSorted((first, next) => next - first);
  return widest > minRatio * second ? gaps.indexOf(widest) : undefined;
}

/** True when the last of `rowsAbove` is the start of a description that wraps onto `row`, or is centred around it. */
function wrapsOnto(rowsAbove: TableRow[], row: TableRow): boolean {
  const [own, above] = [row, rowsAbove.at(-1)].map((other) => other && findCell(other, 'description'));
  if (!own || !above || !hasOwnText(row) || !isText(row)) return true;
  const isOffset = Math.abs(own.y - getFigureY(row)) > CENTERING_TOLERANCE_TEXT_HEIGHTS * row.height;
  const hasFigures = rowsAbove.some((other) => other.cells.some(({ figure }) => figure));
  // A section's title is short, and a remark is rarely set like the description.
  const isFull = above.text.length >= MIN_WRAPPED_LENGTH && !above.text.includes(':');
  return isOffset || hasFigures || isFull;
}

/** Evenly spaced rows are symmetric by chance, so a cell's `rows` must be set off from `previous` by some padding. */
function startsCell(previous: ItemBlock | undefined, [first, second]: TableRow[]): boolean {
  // A row by itself must be a whole item, and not only the code under a name.
  if (!first || !second) return !/^(\S*\d\S*)?$/.test((first && findCell(first, 'description')?.text) ?? '');
  if (isNote(first.text) || isLabelledValue(first.text)) return false;
  if (!previous) return true;
  const gap = getTextY(first) - getTextY(previous.rowsBelow.at(-1) ?? previous.row);
  return gap > MIN_PADDING_RATIO * (getTextY(second) - getTextY(first));
}

/** Returns the blocks if every item's text extends equally far above and below its figures, as in a web page. */
function listCenteredBlocks({ table, rowsBeforeFirst, rowsAfter }: Spacing): ItemBlock[] | undefined {
  const blocks: ItemBlock[] = [];
  let rowsAbove = rowsBeforeFirst;
  for (const [index, row] of table.itemRows.entries()) {
    const center = getFigureY(row);
    const tolerance = CENTERING_TOLERANCE_TEXT_HEIGHTS * row.height;
    const bottom = 2 * center - Math.min(center, ...[...rowsAbove, row].map(getTextY));
    const followingRows = rowsAfter[index] ?? [];
    const rowsBelow = followingRows.filter((other) => getTextY(other) < bottom + tolerance);
    const reachesBottom = Math.max(center, ...[row, ...rowsBelow].map(getTextY)) > bottom - tolerance;
    if (!reachesBottom || !startsCell(blocks.at(-1), [...rowsAbove, row]) || !wrapsOnto(rowsAbove, row))
      return undefined;
    blocks.push({ table, rowsAbove, row, rowsBelow });
    rowsAbove = followingRows.slice(rowsBelow.length);
  }
  return blocks.some((block) => block.rowsAbove.some(isText)) ? blocks : undefined;
}

/**
 * Returns, for each item, how many of the rows after its figures are its own. Text that precedes the figures shows
 * by the space above it, or by there being text before the first item and none after the last.
 */
function findBlockEnds(
  { table: { itemRows }, rowsBeforeFirst, rowsAfter }: Spacing,
  minGapRatio: number,
): number[] | undefined {
  const innerGroups = rowsAfter.slice(0, -1);
  const gapIndexes = innerGroups.map((group, index) =>
    findWidestGap(itemRows.slice(index, index + 2).toSpliced(1, 0, ...group), minGapRatio),
  );
  const spacedCount = innerGroups.filter((group, index) =>
    group.slice(gapIndexes[index] ?? group.length).some(isText),
  ).length;
  const isSpacedAbove = 2 * spacedCount > innerGroups.filter((group) => group.some(isText)).length;

  const [lastRow, rowsAfterLast = []] = [itemRows.at(-1), rowsAfter.at(-1)];
  const endsWithText = lastRow && takeAdjacent(lastRow, rowsAfterLast).slice(0, 1).some(isText);
  const isTextFirst =
    rowsBeforeFirst.some(isText) &&
    !endsWithText &&
    2 * itemRows.filter(hasOwnText).length <= itemRows.length;
  if (!isSpacedAbove && !isTextFirst) return undefined;
  const ends = innerGroups.map((group, index) => {
    const textIndex = isTextFirst ? Math.max(0, group.findIndex(isText)) : group.length;
    return isSpacedAbove ? (gapIndexes[index] ?? textIndex) : textIndex;
  });
  return [...ends, rowsAfterLast.length];
}

/** Divides a table's rows among its items. Most tables print an item's figures on its first row, but not all. */
export function listItemBlocks(table: Table, isPicture: boolean): ItemBlock[] {
  const { rows, itemRows } = table;
  const [firstRow] = itemRows;
  if (!firstRow) return [];
  const rowsAfter = itemRows.map((row, index) => {
    const next = itemRows[index + 1];
    return rows.slice(rows.indexOf(row) + 1, next && rows.indexOf(next));
  });
  const rowsBeforeFirst = takeAdjacentAbove(firstRow, rows.slice(0, rows.indexOf(firstRow)));
  const spacing = { table, rowsBeforeFirst, rowsAfter };
  const centeredBlocks = listCenteredBlocks(spacing);
  if (centeredBlocks) return centeredBlocks;

  const ends = findBlockEnds(spacing, isPicture ? MIN_PICTURE_ITEM_GAP_RATIO : MIN_ITEM_GAP_RATIO);
  return itemRows.map((row, index) => {
    const precedingRows =
      index === 0 ? rowsBeforeFirst : (rowsAfter[index - 1]?.slice(ends?.[index - 1]) ?? []);
    const rowsAbove = ends ? takeAdjacentAbove(row, precedingRows) : [];
    const rowsBelow = takeAdjacent(row, rowsAfter[index]?.slice(0, ends?.[index]) ?? []);
    return { table, rowsAbove: wrapsOnto(rowsAbove, row) ? rowsAbove : [], row, rowsBelow };
  });
}
