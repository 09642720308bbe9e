import type { CommandContext } from '../../decision/context';
import { mapLines, NO_LINES_MESSAGE, requireQuantity } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import type { RowReader } from '../../rows/row-store';
import { requireBinTarget, type BinTarget } from './bin-target';

/** A command line that takes `qty` out of a bin. */
export interface BinLine {
  bin_id: string;
  /** The bin's product as the device knew it. */
  product_id?: string;
  qty: number;
}

export interface SourceLines<Line extends BinLine = BinLine> {
  /** The location of the lines' bins as the device knew it. */
  location_id?: string;
  lines: Line[];
}

/** Adds the location and the products that `lines` take from. */
export function prepareSourceLines<Line extends BinLine>(
  { lines }: SourceLines<Line>,
  rows: RowReader,
): SourceLines<Line> {
  const bins = lines.map(({ bin_id }) => rows.getRow('bins', bin_id));
  const location_id = bins.find(Boolean)?.location_id;
  return {
    ...(location_id && { location_id }),
    lines: lines.map((line, index) => ({ ...line, product_id: bins[index]?.product_id ?? line.product_id })),
  };
}

/** Checks that `command` takes positive quantities from one location that the actor can access. */
export function requireSourceLines(
  context: CommandContext,
  command: SourceLines,
  commandNoun: 'issue' | 'transfer' | 'return',
): { locationId: string; lines: (BinTarget & { qty: number })[] } {
  const lines = mapLines(command.lines, ({ qty, ...line }) => {
    requireQuantity(qty, 'positive');
    return { ...requireBinTarget(context, { ...line, location_id: command.location_id }, -qty), qty };
  });
  const locationId = lines[0]?.bin.location_id;
  if (locationId === undefined) throw new Rejection('invalid', NO_LINES_MESSAGE);
  if (lines.some(({ bin }) => bin.location_id !== locationId)) {
    throw new Rejection('invalid', `All parts of one ${commandNoun} must come from the same location`);
  }
  return { locationId, lines };
}
