import { joinWords, type PrintedRow } from '../layout/printed-rows';
import { assignCells, findCell, listFigures, type Cell, type TableRow } from './cells';
import { isFigureRole, isQuantityRole, isUsual, QUANTITY_ROLES, type Column } from './column';
import { isUnitName, parseFigure } from './figures';
import { fitColumns } from './fit-columns';
import { getSumLabel, isDiscountLabel } from './labels';
import { findVerifiedPricing } from './pricings';

/** The rows under one header, up to the next. */
export interface Table {
  columns: Column[];
  rows: TableRow[];
  /** The rows that hold an item's or a charge's figures. The others continue them, or lie outside the table. */
  itemRows: TableRow[];
  hasPrices: boolean;
}

/** Blank space of this height ends a table, unless a later row multiplies out. */
const MAX_BLANK_TEXT_HEIGHTS = 7;
const MAX_FIGURE_ROW_DISTANCE = 3;
const EDGE_TOLERANCE_TEXT_HEIGHTS = 1.5;

const hasQuantity = (row: TableRow): boolean => listFigures(row, ...QUANTITY_ROLES).length > 0;
const hasAmount = (row: TableRow): boolean => listFigures(row, 'amount').length > 0;
const hasMoney = (row: TableRow): boolean =>
  listFigures(row, 'price', 'amount').some(({ decimalCount }) => decimalCount >= 2);
const hasName = (row: TableRow): boolean => Boolean(findCell(row, 'description') ?? findCell(row, 'code'));

export function isSumRow({ phrases }: PrintedRow): boolean {
  return phrases.some(({ text }) => getSumLabel(text) !== undefined);
}

/** Returns the rows above the first sum or blank space. */
function takeLeadingRows(rows: TableRow[]): TableRow[] {
  const endIndex = rows.findIndex((row, index) => endsTable(row, rows[index - 1]));
  return endIndex < 0 ? rows : rows.slice(0, endIndex);
}

function endsTable(row: TableRow, rowAbove: TableRow | undefined): boolean {
  return (
    rowAbove !== undefined && (isSumRow(row) || row.y - rowAbove.y > MAX_BLANK_TEXT_HEIGHTS * row.height)
  );
}

/** Returns the rows that are most surely items. They show where the columns are, and which an item fills. */
function selectModelRows(rows: TableRow[]): TableRow[] {
  const verifiedRows = rows.filter(findVerifiedPricing);
  if (verifiedRows.length > 0) return verifiedRows;
  const leadingRows = takeLeadingRows(rows).filter((row) => !isSumRow(row));
  const namedRows = leadingRows.filter((row) => hasName(row) && (hasQuantity(row) || hasMoney(row)));
  const countedRows = namedRows.some(hasQuantity) ? namedRows.filter(hasQuantity) : namedRows;
  const candidates = countedRows.length > 0 ? countedRows : leadingRows.filter(hasQuantity);
  // A sentence can be split into cells too, but it has no gaps between them.
  const maxPhraseCount = Math.max(...candidates.map(({ phrases }) => phrases.length));
  return candidates.filter(({ phrases }) => isUsual(phrases.length, maxPhraseCount));
}

/** Moves an item's figures to its first row, where they are spread over several and multiply out together. */
function gatherFigures(tableRows: TableRow[]): TableRow[] {
  const rows = [...tableRows];
  for (const [index, row] of rows.entries()) {
    if (!row.cells.some(({ figure }) => figure) || findVerifiedPricing(row)) continue;
    for (const [offset, lower] of rows.slice(index + 1, index + 1 + MAX_FIGURE_ROW_DISTANCE).entries()) {
      if (findVerifiedPricing(lower) || (hasAmount(row) && hasAmount(lower))) break;
      const figureCells = lower.cells.filter(({ figure }) => figure);
      const gathered = { ...row, cells: [...row.cells, ...figureCells] };
      if (!findVerifiedPricing(gathered)) continue;
      rows[index] = gathered;
      rows[index + 1 + offset] = { ...lower, cells: lower.cells.filter(({ figure }) => !figure) };
      break;
    }
  }
  return rows;
}

/** Takes the back-ordered quantity out of a description that starts right after it. */
function separateBackorder(row: TableRow, columns: Column[]): TableRow {
  const description = findCell(row, 'description');
  const column = description && columns[columns.indexOf(description.column) - 1];
  const [ordered, shipped] = listFigures(row, 'ordered', 'shipped');
  const [first, ...words] = description?.words ?? [];
  if (column?.role !== 'backordered' || findCell(row, 'backordered') || !ordered || !shipped || !first)
    return row;
  const figure = parseFigure(first.text);
  if (figure?.value !== ordered.value - shipped.value || words.length === 0) return row;
  const splitCell = (cell: Cell): Cell[] =>
    cell === description
      ? [
          { ...joinWords([first]), column, figure },
          { ...cell, ...joinWords(words) },
        ]
      : [cell];
  return { ...row, cells: row.cells.flatMap(splitCell) };
}

/** Returns the columns that most of `modelRows` fill. */
function findPattern(columns: Column[], modelRows: TableRow[]): Column[] {
  return columns.filter((column) =>
    isUsual(modelRows.filter((row) => fillsColumn(row, column)).length, modelRows.length),
  );
}

function fillsColumn({ cells }: TableRow, column: Column): boolean {
  return cells.some(
    (cell) => cell.column === column && (cell.figure !== undefined || !isFigureRole(column.role)),
  );
}

/** True for text that ignores the columns, such as an address or "3 BOXES ON 1 PALLET". */
function ignoresColumns(row: TableRow): boolean {
  const description = findCell(row, 'description');
  const offset = Math.abs((description?.left ?? NaN) - (description?.column.textLeft ?? NaN));
  const strayCount = row.words.length - row.cells.flatMap(({ words }) => words).length;
  const isOneRun = row.phrases.length === 1;
  return offset > EDGE_TOLERANCE_TEXT_HEIGHTS * row.height || (isOneRun && (strayCount > 0 || !description));
}

/** True when a row that does not multiply out still repeats the items' `pattern`. */
function fitsPattern(row: TableRow, pattern: Column[], hasPrices: boolean): boolean {
  if (isSumRow(row) || (isDiscountLabel(row.text) && !hasQuantity(row))) return false;
  const printsOnlyPrices = !pattern.some(({ role }) => role === 'amount' || isQuantityRole(role));
  if (
    hasPrices &&
    hasMoney(row) &&
    (hasAmount(row) || (hasName(row) && (hasQuantity(row) || printsOnlyPrices)))
  )
    return true;
  // A back-ordered item leaves its price and amount blank.
  const expected = pattern.filter(({ role }) => role !== 'price' && role !== 'amount');
  const filled = expected.filter((column) => fillsColumn(row, column));
  if (ignoresColumns(row)) return false;
  if (!hasQuantity(row)) {
    const hasFigure = row.cells.some(({ figure, text }) => figure ?? isUnitName(text));
    return hasFigure && filled.length > 1 && isUsual(filled.length, expected.length);
  }
  if (!hasPrices) return 2 * filled.length > expected.length;
  // A lone quantity under an item restates it in another unit.
  const keyCount = filled.filter(
    ({ role }) => isQuantityRole(role) || role === 'line' || role === 'code',
  ).length;
  return keyCount > 1 || filled.length === expected.length;
}

function selectItemRows(rows: TableRow[], pattern: Column[], hasPrices: boolean): TableRow[] {
  let hasEnded = false;
  return rows.filter((row, index) => {
    const isVerified = findVerifiedPricing(row) !== undefined;
    // A sum may close only a page or a section, so a row that is plainly an item reopens the table.
    const isComplete =
      pattern.length > 2 &&
      pattern.every((column) => fillsColumn(row, column)) &&
      /[A-Z]{3}/i.test(findCell(row, 'description')?.text ?? '') &&
      (hasPrices || pattern.length > 3) &&
      !ignoresColumns(row) &&
      !isSumRow(row);
    hasEnded = !isVerified && !isComplete && (hasEnded || endsTable(row, rows[index - 1]));
    return isVerified || (!hasEnded && fitsPattern(row, pattern, hasPrices));
  });
}

/** Gives every word under a header its column, and finds the rows on which the items' figures are. */
export function readTable(printedRows: PrintedRow[], headedColumns: Column[]): Table {
  const splitRows = (columns: Column[]): TableRow[] =>
    gatherFigures(printedRows.map((row) => separateBackorder(assignCells(row, columns), columns)));
  const draftRows = splitRows(headedColumns);
  const columns = fitColumns(headedColumns, selectModelRows(draftRows), draftRows);
  const rows = splitRows(columns);
  const modelRows = selectModelRows(rows);
  const hasPrices = modelRows.some((row) =>
    listFigures(row, 'price', 'amount').some(({ value }) => value !== 0),
  );
  const itemRows =
    modelRows.length > 0 ? selectItemRows(rows, findPattern(columns, modelRows), hasPrices) : [];
  return { columns, rows, itemRows, hasPrices };
}
