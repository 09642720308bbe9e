import type { Bin } from '@fti/domain/rows/stock';
import type { Snapshot } from '../replica/snapshot';

/** Returns the bins whose latest count could not be posted. Any later count of a bin clears its request. */
export function listRecountBins(snapshot: Snapshot, locationId: string): Bin[] {
  return snapshot
    .findRows('bins', { location_id: locationId })
    .filter((bin) => bin.needs_recount && !bin.archived);
}
