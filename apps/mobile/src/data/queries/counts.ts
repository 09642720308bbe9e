import { getCurrentRow } from '@fti/domain/commands/guards';
import type { Bin } from '@fti/domain/rows/stock';
import type { Snapshot } from '../replica/snapshot';

/** Returns the bins whose latest count could not be posted. Any later count of a bin clears its request. */
export function listRecountBins(snapshot: Snapshot, locationId: string): Bin[] {
  const bins = snapshot.findRows('count_lines', { location_id: locationId }).flatMap((line) => {
    const bin = line.needs_recount ? getCurrentRow(snapshot, 'bins', line.bin_id) : undefined;
    return bin && !bin.archived && (bin.last_counted_at ?? '') < line.counted_at ? bin : [];
  });
  return Array.from(new Set(bins));
}
