import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireDistinctLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { putCountLine } from '../../ledger/last-count';
import { postOpeningVariance } from '../../ledger/opening-stock';
import { getCountLineState, type CycleCount } from '../../rows/counts';

export const NOT_FIRST_COUNT_MESSAGE = "Only a location's first count can be its opening stock";

export type CountHeader = Pick<CycleCount, 'id' | 'confirmed_at' | 'is_opening_stock'>;

/** Returns why `cycleCount` cannot become opening stock. `locationCounts` are all the counts of its location. */
export function validateOpeningCount(
  { confirmed_at: confirmedAt }: CountHeader,
  locationCounts: readonly CountHeader[],
): string | undefined {
  if (confirmedAt === null) return 'That count was never confirmed';
  if (locationCounts.some((other) => other.confirmed_at !== null && other.confirmed_at < confirmedAt)) {
    return NOT_FIRST_COUNT_MESSAGE;
  }
  return locationCounts.some((other) => other.is_opening_stock)
    ? 'This location already has an opening count'
    : undefined;
}

/** Turns a location's first count, already confirmed, into opening stock: a receipt explains each variance. */
export const markOpeningCount: CommandDefinition<{ cycle_count_id: string }> = {
  access: 'manager',
  needsConnection: true,

  decide({ cycle_count_id }, context) {
    const { rows } = context;
    const cycleCount = rows.getRow('cycle_counts', cycle_count_id);
    const lines = rows
      .findRows('count_lines', { cycle_count_id })
      .filter((line) => getCountLineState(line) === 'posted');
    if (!cycleCount) throw new Rejection('not_found', 'That count was not found');
    const locationCounts = rows.findRows('cycle_counts', { location_id: cycleCount.location_id });
    const message = validateOpeningCount(cycleCount, locationCounts);
    if (message) throw new Rejection('conflict', message);
    requireDistinctLines(lines, 'bin_id', 'Opening stock can list each bin only once');

    rows.putRow('cycle_counts', { ...cycleCount, is_opening_stock: true });
    mapLines(lines, (line) => {
      postOpeningVariance(context, line);
      putCountLine(rows, { ...line, variance: 0 }, 'opening_stock');
    });
  },

  describe: () => 'Mark a count as opening stock',
};
