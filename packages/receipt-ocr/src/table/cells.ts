import { joinWords, type Phrase, type PrintedRow, type Word } from '../layout/printed-rows';
import { getGap } from '../text-box';
import { isFigureRole, type Column, type ColumnRole } from './column';
import { isUnitName, parseFigure, type Figure } from './figures';

export interface Cell extends Phrase {
  column: Column;
  /** The number, in a column of figures. */
  figure: Figure | undefined;
}

export interface TableRow extends PrintedRow {
  cells: Cell[];
}

interface ParsedWord extends Word {
  figure: Figure | undefined;
}

interface Assignment {
  cost: number;
  cells: { column: Column; words: ParsedWord[] }[];
}

/** Costs are comparable with a distance from the column, in text heights. A negative one is a good fit. */
const COST = {
  figure: -1.5,
  /** Blank on most rows, so weaker evidence. */
  optionalFigure: -0.8,
  text: -0.8,
  extraWord: 0.35,
  wrongType: 1.2,
  unassignedWord: 1.5,
  splitPhrase: 0.9,
  crossedEdge: 3,
} as const;
/** A description's heading is often centred far from its text. */
const DESCRIPTION_DISTANCE_WEIGHT = 0.3;
/** Decides between two columns that a cell overlaps. */
const OVERLAP_WEIGHT = 0.1;
const MAX_FREE_GAP_TEXT_HEIGHTS = 1.2;
const EDGE_TOLERANCE_TEXT_HEIGHTS = 0.4;
const MAX_FIGURE_WORDS = 3;
/** A row with more words is prose. */
const MAX_ROW_WORDS = 40;

/** True for a word that may share a cell with a figure: a currency, a sign, a unit or a flag. */
function isFigureMark({ text }: Word): boolean {
  return /^([^\d]|USD|CAD|CR|PER|\/\w+)$/i.test(text) || isUnitName(text);
}

function getTypeCost(role: ColumnRole, words: ParsedWord[]): number {
  const extraCost = COST.extraWord * (words.length - 1);
  if (role === 'description') return words.some(({ text }) => /[A-Z]{2}/i.test(text)) ? COST.figure : 0;
  if (role === 'code') return COST.text + extraCost;
  if (role === 'other') return COST.text + 2 * extraCost;
  if (role === 'unit') {
    const isUnit = words.some(({ text }) => isUnitName(text) || /^10{0,3}$/.test(text));
    return words.length > 2 ? Infinity : (isUnit ? COST.text : COST.wrongType) + 3 * extraCost;
  }
  const [first, ...others] = words.filter((word) => !isFigureMark(word));
  if (others.length > 0 || words.length > MAX_FIGURE_WORDS) return Infinity;
  if (!first?.figure) return COST.wrongType + 3 * extraCost;
  const isOptional = role === 'backordered' || role === 'discount';
  return (isOptional ? COST.optionalFigure : COST.figure) + 2 * extraCost;
}

function readFigure(words: ParsedWord[]): Figure | undefined {
  const figure = words.find((word) => word.figure)?.figure;
  if (!figure) return undefined;
  const isCredit = words.some(({ text }) => /^(-|\(|CR)$/.test(text));
  const unit = words.find((word) => !word.figure && isUnitName(word.text))?.text;
  return {
    ...figure,
    value: isCredit ? -Math.abs(figure.value) : figure.value,
    suffix: unit?.toUpperCase().replace('/', '') ?? figure.suffix,
  };
}

/** Returns the cost of making `words`, which follow `previous`, the cell of `column`. */
function getCellCost(
  column: Column,
  words: ParsedWord[],
  previous: Word | undefined,
  { height, description }: { height: number; description: Column | undefined },
): number {
  const [first, last] = [words[0], words.at(-1)];
  const typeCost = getTypeCost(column.role, words);
  if (!first || !last || typeCost === Infinity) return Infinity;
  const gapToColumn = getGap(column, { left: first.left, right: last.right }) / height;
  const distanceWeight = column === description ? DESCRIPTION_DISTANCE_WEIGHT : 1;
  let cost = typeCost + Math.max(gapToColumn * distanceWeight, Math.max(-1, gapToColumn) * OVERLAP_WEIGHT);
  for (const [index, word] of words.entries()) {
    const gap = (word.left - (words[index - 1]?.right ?? word.left)) / height;
    cost += Math.max(0, gap - MAX_FREE_GAP_TEXT_HEIGHTS) * (column === description ? 0.5 : 1);
  }
  const edge = description?.textLeft ?? NaN;
  const tolerance = EDGE_TOLERANCE_TEXT_HEIGHTS * height;
  if (description && column.left < description.left && last.left > edge - tolerance) cost += COST.crossedEdge;
  if (column === description && first.right < edge - tolerance / 2) cost += COST.wrongType;
  const startsAtEdge = Math.abs(first.left - edge) < tolerance;
  const gapBefore = (first.left - (previous?.right ?? -Infinity)) / height;
  if (!startsAtEdge) cost += Math.min(COST.splitPhrase, Math.max(0, 2 * (1 - gapBefore)));
  return cost;
}

/**
 * Gives each word of `row` its column. The columns take consecutive words from left to right, and the split with
 * the lowest cost is found by dynamic programming.
 */
export function assignCells(row: PrintedRow, columns: Column[]): TableRow {
  if (row.words.length > MAX_ROW_WORDS) return { ...row, cells: [] };
  const words = row.words.map((word) => ({ ...word, figure: parseFigure(word.text) }));
  const context = { height: row.height, description: columns.find(({ role }) => role === 'description') };
  // The best assignment of the first `index` words to the columns so far.
  let assignments: Assignment[] = Array.from({ length: words.length + 1 }, (_value, index) => ({
    cost: index * COST.unassignedWord,
    cells: [],
  }));
  for (const column of columns) {
    const extended: Assignment[] = [];
    for (const [end, withoutColumn] of assignments.entries()) {
      let best = withoutColumn;
      const shorter = extended[end - 1];
      if (shorter && shorter.cost + COST.unassignedWord < best.cost) {
        best = { ...shorter, cost: shorter.cost + COST.unassignedWord };
      }
      const firstStart = isFigureRole(column.role) ? Math.max(0, end - MAX_FIGURE_WORDS) : 0;
      for (let start = firstStart; start < end; start++) {
        const { cost: costBefore = Infinity, cells = [] } = assignments[start] ?? {};
        const cellWords = words.slice(start, end);
        const cost = costBefore + getCellCost(column, cellWords, words[start - 1], context);
        if (cost < best.cost) best = { cost, cells: [...cells, { column, words: cellWords }] };
      }
      extended.push(best);
    }
    assignments = extended;
  }
  const cells = (assignments.at(-1)?.cells ?? []).map(({ column, words: cellWords }) => ({
    ...joinWords(cellWords),
    column,
    figure: isFigureRole(column.role) ? readFigure(cellWords) : undefined,
  }));
  return { ...row, cells };
}

export function findCell({ cells }: TableRow, role: ColumnRole): Cell | undefined {
  return cells.find(({ column }) => column.role === role);
}

/** Returns the figures in the columns that have one of `roles`, in the order of `roles`. */
export function listFigures({ cells }: TableRow, ...roles: ColumnRole[]): Figure[] {
  return roles.flatMap((role) =>
    cells.flatMap(({ column, figure }) => (column.role === role && figure) || []),
  );
}
