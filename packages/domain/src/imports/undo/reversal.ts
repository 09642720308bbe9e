import type Big from 'big.js';
import type { CommandContext } from '../../decision/context';

/** How to take back one entry of an import's journal, as far as nobody has touched its row since. */
export interface Reversal {
  /** Absent when nothing can be taken back. Like a command's `decide`, it may throw a `Rejection`. */
  apply?: (context: CommandContext) => void;
  /** What `apply` does. */
  describe: (currency: string) => string;
  /** What has to be left, and why. */
  problems: string[];
  /** What `apply` adds to the value of stock by changing opening stock. */
  openingStockValue?: Big;
}

export function leaveRow(...problems: string[]): Reversal {
  return { describe: () => '', problems };
}

export function reverseWith(description: string, apply: Reversal['apply']): Reversal {
  return { apply, describe: () => description, problems: [] };
}

/** Whether `row` has every one of `values`. */
export function hasValues<Values extends object>(row: Values, values: Values): boolean {
  return (Object.keys(values) as (keyof Values)[]).every((column) => row[column] === values[column]);
}

/** Splits the columns that an import changed into those to restore, and those that somebody has changed again. */
export function compareColumns<Values extends object>(
  row: Values,
  before: Values,
  after: Values,
): { restoredValues: Partial<Values>; touchedColumns: (keyof Values)[] } {
  const restoredValues: Partial<Values> = {};
  const touchedColumns: (keyof Values)[] = [];
  for (const column of Object.keys(after) as (keyof Values)[]) {
    if (before[column] === after[column] || before[column] === row[column]) continue;
    if (row[column] === after[column]) restoredValues[column] = before[column];
    else touchedColumns.push(column);
  }
  return { restoredValues, touchedColumns };
}
