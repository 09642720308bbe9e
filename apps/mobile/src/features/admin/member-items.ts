import { describeAccess } from '@fti/domain/accounts/members';
import { createLookup } from '@fti/domain/primitives/lookup';
import type { Location } from '@fti/domain/rows/locations';
import type { Invitation, InvitationStatus, MemberDirectory } from '@fti/domain/wire/members';
import { listLocations } from '@/data/queries/locations';
import type { Snapshot } from '@/data/replica/snapshot';
import { UNKNOWN_STATUS_BADGE, type BadgeProps } from '@/ui/badge';
import { listMembers } from './assignments';

type MemberStatus = InvitationStatus | 'active' | 'deactivated';

export const getStatusBadge = createLookup<MemberStatus, BadgeProps>(
  {
    active: { label: 'Active', tone: 'success' },
    deactivated: { label: 'Deactivated', tone: 'neutral' },
    sending: { label: 'Sending invitation', tone: 'accent' },
    sent: { label: 'Invited', tone: 'accent' },
    delayed: { label: 'Email delayed', tone: 'warning' },
    expired: { label: 'Invitation expired', tone: 'warning' },
  },
  UNKNOWN_STATUS_BADGE,
);

/** A member or an invitation, worded for the list. */
export interface MemberItem {
  id: string;
  name: string;
  /** The empty string until the directory has loaded. */
  email: string;
  access: string;
  locationNames: string;
  status: MemberStatus;
  invitation?: Invitation;
}

/** Returns the invitations, then the members. */
export function listMemberItems(snapshot: Snapshot, directory: MemberDirectory | undefined): MemberItem[] {
  const locations = listLocations(snapshot);
  const joinLocationNames = (isAssigned: (location: Location) => boolean): string =>
    locations
      .filter(isAssigned)
      .map(({ name }) => name)
      .join(', ');
  const invitationItems = (directory?.invitations ?? []).map((invitation): MemberItem => ({
    id: invitation.id,
    name: invitation.display_name,
    email: invitation.email,
    access: describeAccess(invitation),
    locationNames: joinLocationNames((location) => invitation.location_ids.includes(location.id)),
    status: invitation.status,
    invitation,
  }));
  const memberItems = listMembers(snapshot).map((member): MemberItem => ({
    id: member.id,
    name: member.id === snapshot.actor.memberId ? `${member.display_name} (you)` : member.display_name,
    email: directory?.emails_by_member_id[member.id] ?? '',
    access: describeAccess(member),
    locationNames: joinLocationNames((location) => location.assigned_member_ids.includes(member.id)),
    status: member.active ? 'active' : 'deactivated',
  }));
  return [...invitationItems, ...memberItems];
}
