import type { BinCount } from '@fti/domain/ledger/evaluate-count';
import type { Bin } from '@fti/domain/rows/stock';
import type { Replica } from '../replica/replica';
import type { Snapshot } from '../replica/snapshot';

/** Returns the bins whose latest count could not be posted. Any later count of a bin clears its request. */
export function listRecountBins(snapshot: Snapshot, locationId: string): Bin[] {
  return snapshot
    .findRows('bins', { location_id: locationId })
    .filter((bin) => bin.needs_recount && !bin.archived);
}

export function buildCountDraftKey(locationOrCommandId: string): string {
  return `count.${locationOrCommandId}`;
}

/** Whether this device holds counted quantities for the location that have not been confirmed. */
export function hasUnfinishedCount(replica: Replica, locationId: string): boolean {
  const values = replica.drafts.getDraft(buildCountDraftKey(locationId))?.values as
    { entries: object } | undefined;
  return Object.keys(values?.entries ?? {}).length > 0;
}

/** Returns the entries of every count on this device that has not been confirmed. */
export function listDraftCountEntries(replica: Replica): BinCount[] {
  return replica.drafts.listDrafts(buildCountDraftKey('')).flatMap(({ values }) => {
    const { entries } = values as { entries: Record<string, Omit<BinCount, 'bin_id'>> };
    return Object.entries(entries).map(([bin_id, entry]) => ({ bin_id, ...entry }));
  });
}
