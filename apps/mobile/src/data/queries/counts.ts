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

function countDraftEntries(replica: Replica, draftKey: string): number {
  const values = replica.drafts.getDraft(draftKey)?.values as { entries: object } | undefined;
  return Object.keys(values?.entries ?? {}).length;
}

/** Whether this device holds counted quantities for the location that have not been confirmed. */
export function hasUnfinishedCount(replica: Replica, locationId: string): boolean {
  return countDraftEntries(replica, buildCountDraftKey(locationId)) > 0;
}

export interface UnassignedCount {
  draftKey: string;
  binCount: number;
}

/** Returns the unfinished counts of locations that the member no longer has. A reopened count has its rejection. */
export function listUnassignedCounts(replica: Replica, snapshot: Snapshot): UnassignedCount[] {
  const keyPrefix = buildCountDraftKey('');
  return replica.drafts.listKeys(keyPrefix).flatMap((draftKey) => {
    const id = draftKey.slice(keyPrefix.length);
    const isReachable = snapshot.getRow('locations', id) ?? snapshot.getRow('command_results', id);
    const binCount = isReachable ? 0 : countDraftEntries(replica, draftKey);
    return binCount > 0 ? { draftKey, binCount } : [];
  });
}

/** Returns the entries of every count on this device that has not been confirmed. */
export function listDraftCountEntries(replica: Replica): BinCount[] {
  return replica.drafts.listDrafts(buildCountDraftKey('')).flatMap(({ values }) => {
    const { entries } = values as { entries: Record<string, Omit<BinCount, 'bin_id'>> };
    return Object.entries(entries).map(([bin_id, entry]) => ({ bin_id, ...entry }));
  });
}
