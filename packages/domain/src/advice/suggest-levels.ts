import { sumQuantities } from '../primitives/quantity';
import type { Bin } from '../rows/stock';

export const USAGE_WINDOW_WEEKS = 13;
export const MIN_USAGE_WEEKS = 4;
/** One busy week is a single job, not a pattern. */
const MIN_ACTIVE_WEEKS = 2;
const WEEKS_BETWEEN_RESTOCKS = 2;
/** A smaller change to the minimum is not worth a manager's time. */
const MIN_RELATIVE_CHANGE = 0.25;

export interface LocationUsage {
  /** The weeks since the location first used stock, at most `USAGE_WINDOW_WEEKS`. */
  week_count: number;
  /** For each product, its net usage in every week in which it had any. */
  products: { product_id: string; weekly_quantities: number[] }[];
}

export interface LevelSuggestion {
  min_level: number;
  max_level: number;
  totalUsage: number;
  busiestWeekUsage: number;
}

/** The minimum covers the busiest week while an order is on its way. The maximum adds two average weeks. */
export function suggestLevels(
  bin: Pick<Bin, 'min_level'>,
  weeklyQuantities: number[],
  weekCount: number,
): LevelSuggestion | undefined {
  if (weekCount < MIN_USAGE_WEEKS || weeklyQuantities.length < MIN_ACTIVE_WEEKS) return undefined;
  const totalUsage = sumQuantities(weeklyQuantities);
  const busiestWeekUsage = Math.max(...weeklyQuantities);
  const min_level = Math.ceil(busiestWeekUsage);
  if (Math.abs(min_level - bin.min_level) < Math.max(bin.min_level * MIN_RELATIVE_CHANGE, 1))
    return undefined;
  const max_level = min_level + Math.ceil((totalUsage * WEEKS_BETWEEN_RESTOCKS) / weekCount);
  return { min_level, max_level, totalUsage, busiestWeekUsage };
}
