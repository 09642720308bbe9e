import type { Timestamp } from '../primitives/time';
import type { Location } from '../rows/locations';

export type Custody = Pick<Location, 'custodian_ids' | 'changed_hands_at'>;

/**
 * Returns a location's custody after its assignees have changed. A van changes hands once a custodian has left and
 * somebody else has joined, in either order. A deactivated member has left, although they stay assigned.
 */
export function updateCustody(
  { kind, custodian_ids, changed_hands_at }: Custody & Pick<Location, 'kind'>,
  activeAssigneeIds: string[],
  now: Timestamp,
): Custody {
  if (custodian_ids.length === 0) return { custodian_ids: activeAssigneeIds, changed_hands_at };
  const hasLeaver = custodian_ids.some((id) => !activeAssigneeIds.includes(id));
  const hasNewcomer = activeAssigneeIds.some((id) => !custodian_ids.includes(id));
  if (!hasLeaver || !hasNewcomer) return { custodian_ids, changed_hands_at };
  return { custodian_ids: activeAssigneeIds, changed_hands_at: kind === 'van' ? now : null };
}
