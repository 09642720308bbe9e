import type { Location } from '@fti/domain/rows/locations';
import { findLargestPenalty, formatPenalty, PENALTY_LABELS } from '@fti/domain/score/penalties';
import { listLocations } from '@/data/queries/locations';
import type { Snapshot } from '@/data/replica/snapshot';
import { describeAssignees } from '@/shared/score/location-descriptions';

export interface RankedLocation extends Location {
  assignees: string;
}

/** Returns the active locations, lowest score first, then by name. */
export function listRankedLocations(snapshot: Snapshot): RankedLocation[] {
  return listLocations(snapshot)
    .map((location) => ({ ...location, assignees: describeAssignees(snapshot, location) }))
    .sort((left, right) => left.score - right.score);
}

/** Returns, for example, "Adjustments −18.2". */
export function describeMainCause(location: Location): string {
  const key = findLargestPenalty(location);
  return key ? `${PENALTY_LABELS[key]} ${formatPenalty(location[key])}` : 'No points lost';
}
