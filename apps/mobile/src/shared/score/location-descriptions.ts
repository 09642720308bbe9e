import type { StockState } from '@fti/domain/fleet/stock-totals';
import { formatDate } from '@fti/domain/primitives/time';
import type { Location } from '@fti/domain/rows/locations';
import { getMemberName } from '@/data/queries/members';
import type { Snapshot } from '@/data/replica/snapshot';

/** Stands beside every score, because a location that is never counted loses no points for it. */
export function describeLastCount({ last_counted_at }: Location, { hasCountedBin }: StockState): string {
  if (last_counted_at) return `Counted ${formatDate(last_counted_at)}`;
  return hasCountedBin ? 'No full count' : 'Not counted';
}

export function describeAssignees(snapshot: Snapshot, { assigned_member_ids }: Location): string {
  // A deactivated member keeps their assignments, for the day they are reactivated.
  const activeIds = assigned_member_ids.filter((memberId) => snapshot.getRow('members', memberId)?.active);
  return activeIds.map((memberId) => getMemberName(snapshot, memberId)).join(', ') || 'Nobody assigned';
}
