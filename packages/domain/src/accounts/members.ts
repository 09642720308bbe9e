import type { Member } from '../rows/organization';

export type MemberAccess = Pick<Member, 'role' | 'is_admin'>;

export function describeAccess({ role, is_admin }: MemberAccess): string {
  if (is_admin) return 'Manager and admin';
  return role === 'manager' ? 'Manager' : 'Technician';
}

/** Collapses whitespace and control characters, so that a name cannot add a line to a mail or its headers. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function validateDisplayName(displayName: string): string | undefined {
  return toSingleLine(displayName) === '' ? 'Enter a name' : undefined;
}

export function validateAccess({ role, is_admin }: MemberAccess): string | undefined {
  return is_admin && role !== 'manager' ? 'Only a manager can be an admin' : undefined;
}

/** Returns a message if replacing its row in `members` with `updatedMember` would leave no active admin. */
export function validateAdminRemains(members: readonly Member[], updatedMember: Member): string | undefined {
  const hasAdmin = members
    .map((member) => (member.id === updatedMember.id ? updatedMember : member))
    .some((member) => member.active && member.is_admin);
  return hasAdmin ? undefined : 'Make someone else an admin first';
}
