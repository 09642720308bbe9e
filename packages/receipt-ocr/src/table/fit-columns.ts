import { calculateMedian, calculateSum } from '@fti/domain/primitives/statistics';
import { countLetters, joinWords, splitPhrases, type Phrase } from '../layout/printed-rows';
import { getSpan, type Span } from '../text-box';
import type { Cell, TableRow } from './cells';
import { isUsual, LINE_NUMBER_PATTERN, type Column } from './column';
import { isRemark } from './labels';

const MAX_CODE_WORDS = 2;
const EDGE_TOLERANCE_TEXT_HEIGHTS = 0.6;

function listCells(column: Column, rows: TableRow[]): Cell[] {
  return rows.flatMap(({ cells }) => cells.filter((cell) => cell.column === column));
}

function getMedianSpan(spans: Span[]): Span {
  return {
    left: calculateMedian(spans.map(({ left }) => left)),
    right: calculateMedian(spans.map(({ right }) => right)),
  };
}

const startsAt = (phrase: Phrase, left: number): boolean =>
  Math.abs(phrase.left - left) < EDGE_TOLERANCE_TEXT_HEIGHTS * phrase.height;

/** Returns where `cells` start. Centred ones have no such edge. */
function findLeftEdge(cells: Cell[]): number | undefined {
  const { left } = getMedianSpan(cells);
  return isUsual(cells.filter((cell) => startsAt(cell, left)).length, cells.length) ? left : undefined;
}

/** Returns the column that describes the items: without such a heading, the one with the most letters. */
function selectDescriptionColumn(columns: Column[], itemRows: TableRow[]): Column | undefined {
  const countColumnLetters = (column: Column): number =>
    calculateSum(listCells(column, itemRows).map(countLetters));
  const headed = columns.filter(({ role }) => role === 'description');
  return (
    headed.length > 0 ? headed : columns.filter(({ role }) => role === 'code' || role === 'other')
  ).sort((first, second) => countColumnLetters(second) - countColumnLetters(first))[0];
}

/**
 * Splits off a line number or a code that has no heading of its own. It shows as a short phrase at the start of the
 * description's cells, with a gap after it that the next row leaves blank too.
 */
function splitUnheadedColumn(column: Column, itemRows: TableRow[], rows: TableRow[]): Column[] | undefined {
  const splits = itemRows.flatMap((row) => {
    const [first, ...others] = splitPhrases(listCells(column, [row]).flatMap(({ words }) => words));
    if (!first || others.length === 0 || first.words.length > MAX_CODE_WORDS) return [];
    const text = joinWords(others.flatMap(({ words }) => words));
    const crossesGap = (phrase: Phrase): boolean =>
      phrase.left < first.right && phrase.right > text.left && !isRemark(phrase.text);
    const isCrossed = rows[rows.indexOf(row) + 1]?.phrases.some(crossesGap);
    return isCrossed || countLetters(text) <= countLetters(first) / 2 ? [] : [{ first, text }];
  });
  const textSpan = getMedianSpan(splits.map(({ text }) => text));
  const aligned = splits.filter(({ text }) => startsAt(text, textSpan.left));
  if (!isUsual(aligned.length, itemRows.length)) return undefined;
  const isLineNumber = aligned.every(({ first }) => LINE_NUMBER_PATTERN.test(first.text));
  const right = Math.max(column.right, textSpan.right);
  return [
    { ...getMedianSpan(aligned.map(({ first }) => first)), role: isLineNumber ? 'other' : 'code' },
    {
      role: 'description',
      left: textSpan.left,
      right,
      textLeft: textSpan.left,
      includesCode: isLineNumber && column.includesCode,
    },
  ];
}

/** Widens each column to its cells in `itemRows`, which a heading's position only approximates. */
export function fitColumns(columns: Column[], itemRows: TableRow[], rows: TableRow[]): Column[] {
  const description = selectDescriptionColumn(columns, itemRows);
  const textLeft = description && findLeftEdge(listCells(description, itemRows));
  // Two headings over cells that start in the same position head one column: "Product and Description".
  const codeColumn = columns.find((column) => {
    if (column === description || column.role !== 'code') return false;
    const cells = listCells(column, itemRows);
    return isUsual(cells.filter((cell) => startsAt(cell, textLeft ?? NaN)).length, cells.length);
  });
  return columns.flatMap((column): Column[] => {
    if (column === codeColumn) return [];
    const cells = listCells(column, itemRows);
    const span = cells.length > 0 ? getSpan([column, getMedianSpan(cells)]) : column;
    const fitted = { ...column, left: span.left, right: span.right };
    if (column !== description)
      return [{ ...fitted, role: column.role === 'description' ? 'other' : column.role }];
    const includesCode = codeColumn !== undefined || column.includesCode;
    return (
      splitUnheadedColumn(column, itemRows, rows) ?? [
        { ...fitted, role: 'description', textLeft, includesCode },
      ]
    );
  });
}
