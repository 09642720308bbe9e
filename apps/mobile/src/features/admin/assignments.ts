import { describeAccess } from '@fti/domain/accounts/members';
import { compareText } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import type { Member } from '@fti/domain/rows/organization';
import { createCachedSort } from '@/data/queries/cached-sort';
import { listLocations } from '@/data/queries/locations';
import type { Snapshot } from '@/data/replica/snapshot';
import { describeAssignees } from '@/shared/score/location-descriptions';

/** A member who can be assigned to a location, or a location that can be assigned to a member. */
export interface AssignmentOption {
  id: string;
  title: string;
  subtitle: string;
  /** The saved state. */
  isAssigned: boolean;
}

/** The checkboxes that the admin has changed, by option id. The others follow the saved state. */
export type AssignmentEdits = Record<string, boolean>;

const sortMembersByName = createCachedSort<Member>((left, right) =>
  compareText(left.display_name, right.display_name),
);

export function listMembers(snapshot: Snapshot): readonly Member[] {
  return sortMembersByName(snapshot.listRows('members'));
}

/** Includes a deactivated member only while they are assigned, so that they can be unassigned. */
export function listMemberOptions(snapshot: Snapshot, location?: Location): AssignmentOption[] {
  const assignedIds = new Set(location?.assigned_member_ids);
  return listMembers(snapshot)
    .filter((member) => member.active || assignedIds.has(member.id))
    .map((member) => ({
      id: member.id,
      title: member.display_name,
      subtitle: member.active ? describeAccess(member) : 'Deactivated',
      isAssigned: assignedIds.has(member.id),
    }));
}

export function listLocationOptions(snapshot: Snapshot, member?: Member): AssignmentOption[] {
  return listLocations(snapshot).map((location) => ({
    id: location.id,
    title: location.name,
    subtitle: describeAssignees(snapshot, location),
    isAssigned: member !== undefined && location.assigned_member_ids.includes(member.id),
  }));
}

export function diffAssignments(
  options: AssignmentOption[],
  edits: AssignmentEdits,
): { addedIds: string[]; removedIds: string[] } {
  const changedIds = options.filter(({ id, isAssigned }) => edits[id] === !isAssigned).map(({ id }) => id);
  return {
    addedIds: changedIds.filter((id) => edits[id]),
    removedIds: changedIds.filter((id) => !edits[id]),
  };
}
