import type { CommandDefinition } from '../../decision/definition';
import { mapLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { postOpeningVariance } from '../../ledger/opening-stock';
import type { CycleCount } from '../../rows/counts';
import { requireDistinctBins } from './count-entries';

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
    const lines = rows.findRows('count_lines', { cycle_count_id }).filter((line) => !line.needs_recount);
    if (!cycleCount) throw new Rejection('not_found', 'That count was not found');
    const locationCounts = rows.findRows('cycle_counts', { location_id: cycleCount.location_id });
    const message = validateOpeningCount(cycleCount, locationCounts);
    if (message) throw new Rejection('conflict', message);
    requireDistinctBins(lines);

    rows.putRow('cycle_counts', { ...cycleCount, is_opening_stock: true });
    mapLines(lines, (line) => {
      postOpeningVariance(context, line);
      rows.putRow('count_lines', {
        ...(rows.getRow('count_lines', line.id) ?? line),
        is_opening_stock: true,
      });
    });
  },

  describe: () => 'Mark a count as opening stock',
};
