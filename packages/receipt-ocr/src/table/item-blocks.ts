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

/** The space between two items is at least this many times that between the rows of one. */
const MIN_ITEM_GAP_RATIO = 1.15;
const MIN_WRAPPED_LENGTH = 24;
const MAX_ROW_PITCH_TEXT_HEIGHTS = 2.4;
const MIN_CENTERING_OFFSET_TEXT_HEIGHTS = 0.25;

/** Figures that are centred in a tall cell are not level with any row of its text. */
const getTextY = (row: TableRow): number => (findCell(row, 'description') ?? row).y;

function isText(row: TableRow): boolean {
  return /[A-Z]{2}/i.test(row.text) && !isNote(row.text) && !isLabelledValue(row.text) && !isSumRow(row);
}

function hasOwnText(row: TableRow): boolean {
  return /[A-Z]{2}.* | .*[A-Z]{2}/i.test(findCell(row, 'description')?.text ?? '');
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

/** Returns how many of `rows` are above the one clearly widest gap between `upper` and `lower`. */
function findWidestGap(upper: TableRow, rows: TableRow[], lower: TableRow): number | undefined {
  const gaps = [...rows, lower].map((row, index) => getTextY(row) - getTextY(rows[index - 1] ?? upper));
  const [widest = 0, second = Infinity] = gaps.toSorted((first, next) => next - first);
  return widest > MIN_ITEM_GAP_RATIO * second ? gaps.indexOf(widest) : undefined;
}

/** True when the rows above an item's figures can be its own, as opposed to the title of a section. */
function canStartAbove({ rowsAbove, row, rowsBelow }: ItemBlock): boolean {
  const [own, above] = [row, rowsAbove.at(-1)].map((other) => other && findCell(other, 'description'));
  const isAligned = own && above && Math.abs(own.left - above.left) < row.height;
  const isWrapped =
    above && above.right > above.column.right - row.height && above.text.length >= MIN_WRAPPED_LENGTH;
  const figureY = row.cells.find(({ figure }) => figure)?.y ?? row.y;
  return (
    !hasOwnText(row) ||
    Boolean(isAligned && (isWrapped || rowsBelow.length >= rowsAbove.length)) ||
    getTextY(row) - figureY > MIN_CENTERING_OFFSET_TEXT_HEIGHTS * row.height ||
    rowsAbove.some((other) => findCell(other, 'description') && other.cells.some(({ figure }) => figure))
  );
}

/**
 * Divides a table's rows among its items. Most tables print an item's figures on its first row. Those that print
 * them last or centred show it by their spacing, or by text before the first item and none after the last.
 */
export function listItemBlocks(table: Table): ItemBlock[] {
  const { rows, itemRows } = table;
  const [firstRow, lastRow] = [itemRows[0], itemRows.at(-1)];
  if (!firstRow || !lastRow) return [];
  const rowsAfter = itemRows.map((row, index) => {
    const next = itemRows[index + 1];
    return rows.slice(rows.indexOf(row) + 1, next && rows.indexOf(next));
  });
  const rowsBeforeFirst = takeAdjacent(firstRow, rows.slice(0, rows.indexOf(firstRow)).reverse()).reverse();
  const gapIndexes = itemRows.map((row, index) => {
    const next = itemRows[index + 1];
    return next && findWidestGap(row, rowsAfter[index] ?? [], next);
  });

  const innerGroups = rowsAfter.slice(0, -1);
  const spacedAboveCount = innerGroups.filter((group, index) =>
    group.slice(gapIndexes[index] ?? group.length).some(isText),
  ).length;
  const isSpacedAbove = 2 * spacedAboveCount > innerGroups.filter((group) => group.some(isText)).length;
  const endsWithFigures = !takeAdjacent(lastRow, rowsAfter.at(-1) ?? [])
    .slice(0, 1)
    .some(isText);
  const startsWithText = rowsBeforeFirst.some(isText);
  const isTextFirst =
    startsWithText && endsWithFigures && 2 * itemRows.filter(hasOwnText).length <= itemRows.length;

  const splitIndexes = rowsAfter.map((group, index) => {
    if (index === rowsAfter.length - 1) return group.length;
    const fallbackIndex = isTextFirst ? Math.max(0, group.findIndex(isText)) : group.length;
    return isSpacedAbove ? (gapIndexes[index] ?? fallbackIndex) : fallbackIndex;
  });
  const startsAbove = isSpacedAbove || isTextFirst || (itemRows.length === 1 && startsWithText);
  return itemRows.map((row, index) => {
    const precedingRows =
      index === 0 ? rowsBeforeFirst : (rowsAfter[index - 1]?.slice(splitIndexes[index - 1]) ?? []);
    const block = {
      table,
      rowsAbove: startsAbove ? takeAdjacent(row, precedingRows.toReversed()).reverse() : [],
      row,
      rowsBelow: takeAdjacent(row, rowsAfter[index]?.slice(0, splitIndexes[index]) ?? []),
    };
    return canStartAbove(block) ? block : { ...block, rowsAbove: [] };
  });
}
