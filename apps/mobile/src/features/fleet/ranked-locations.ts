import { isRated } from '@fti/domain/fleet/rated-locations';
import { EMPTY_STOCK, type StockTotals } from '@fti/domain/fleet/stock-totals';
import type { Timestamp } from '@fti/domain/primitives/time';
import type { Location } from '@fti/domain/rows/locations';
import { findLargestPenalty, formatPenalty, PENALTY_LABELS } from '@fti/domain/score/penalties';
import { listLocations } from '@/data/queries/locations';
import type { Snapshot } from '@/data/replica/snapshot';
import { describeAssignees } from '@/shared/score/location-descriptions';
import type { Fleet } from './use-fleet';

export interface RankedLocation extends Location {
  assignees: string;
  stock: StockTotals;
  /** Whether its score counts toward the fleet's. */
  isRated: boolean;
  /** Undefined until the server has been read. */
  lostValue: number | undefined;
  lastSyncedAt: Timestamp | undefined;
}

/** Returns the active locations, lowest score first, then by name. */
export function listRankedLocations(
  snapshot: Snapshot,
  { stockByLocation, activity }: Pick<Fleet, 'stockByLocation' | 'activity'>,
): RankedLocation[] {
  return listLocations(snapshot)
    .map((location) => {
      const stock = stockByLocation.get(location.id) ?? EMPTY_STOCK;
      return {
        ...location,
        assignees: describeAssignees(snapshot, location),
        stock,
        isRated: isRated(location, stock),
        lostValue: activity && (activity.losses.by_location[location.id] ?? 0),
        lastSyncedAt: activity?.last_syncs[location.id],
      };
    })
    .sort((left, right) => left.score - right.score);
}

/** Returns, for example, "Adjustments −18.2". */
export function describeMainCause(location: Location): string {
  const key = findLargestPenalty(location);
  return key ? `${PENALTY_LABELS[key]} ${formatPenalty(location[key])}` : 'No points lost';
}
