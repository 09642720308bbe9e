import { calculateMedian } from '../primitives/statistics';
import { countFilledCells, getCellText, isFilled, type Cell } from './cells';
import { NON_PART_TYPE_PATTERN } from './header-names';
import { getSourceCell, type Layout } from './layout';

const TOTAL_LABEL_PATTERN =
  /^((grand |sub-? ?)?totals?|sum|summe|gesamt|totale|totaal)( ?:.*| for .+| \(.*\))?$/i;
const TOTAL_WORD_PATTERN = /^(grand |sub-? ?)?totals?\b|\btotals?:?$/i;
/** When the typical row has this many values, a row with one value is not a record. */
const WIDE_ROW_CELL_COUNT = 3;

/** Returns why a non-blank row of `Layout.dataRows` is not a record, or undefined if it is one. */
type RowFilter = (cells: readonly Cell[], index: number) => string | undefined;

/** Returns the index of the blank row that follows the last row with several values. */
function findFooterIndex(filledCounts: readonly number[]): number {
  const lastRecordIndex = filledCounts.map((count) => count > 1).lastIndexOf(true);
  const blankIndex = lastRecordIndex < 0 ? -1 : filledCounts.indexOf(0, lastRecordIndex);
  return blankIndex < 0 ? Infinity : blankIndex;
}

function isTotalRow(cells: readonly Cell[], { sources }: Layout): boolean {
  const identitySources = [
    sources.sku,
    sources.name,
    sources.job_number,
    sources.label,
    sources.address,
  ].filter(Boolean);
  const filledCount = countFilledCells(identitySources.map((source) => getSourceCell(cells, source)));
  if (filledCount > 1) return false;
  const firstText = getCellText(cells.find(isFilled));
  // A part's name can start with "Total", so that word alone is evidence only in an incomplete row.
  const isIncomplete = filledCount < identitySources.length;
  return TOTAL_LABEL_PATTERN.test(firstText) || (isIncomplete && TOTAL_WORD_PATTERN.test(firstText));
}

export function createRowFilter(layout: Layout): RowFilter {
  const { dataRows, headerCells, sources } = layout;
  const headerTexts = headerCells.map(getCellText);
  const hasHeader = headerCells.some(isFilled);
  const filledCounts = dataRows.map(countFilledCells);
  const isWide = calculateMedian(filledCounts.filter((count) => count > 1)) >= WIDE_ROW_CELL_COUNT;
  const footerIndex = findFooterIndex(filledCounts);
  const typicalLength = calculateMedian(dataRows.map((cells) => cells.length).filter((length) => length > 1));

  function hasExtraCells(cells: readonly Cell[]): boolean {
    if (cells.length <= Math.max(headerCells.length, 1)) return false;
    return cells.length > typicalLength || (hasHeader && cells.slice(headerCells.length).some(isFilled));
  }

  return (cells, index) => {
    if (hasHeader && headerTexts.every((text, columnIndex) => text === getCellText(cells[columnIndex])))
      return 'Repeats the header';
    if (isTotalRow(cells, layout)) return 'Looks like a total';
    if (filledCounts[index] === 1 && (isWide || index > footerIndex)) return 'Looks like a heading or a note';
    if (hasExtraCells(cells))
      return 'Has more cells than there are columns. Put quotes around a value that contains the separator.';
    const itemType = getCellText(getSourceCell(cells, sources.item_type));
    return NON_PART_TYPE_PATTERN.test(itemType) ? `Not a part: its type is “${itemType}”` : undefined;
  };
}
