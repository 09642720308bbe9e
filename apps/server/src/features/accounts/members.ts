import { validateAccess, validateAdminRemains } from '@fti/domain/accounts/members';
import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { addDuration, type Timestamp } from '@fti/domain/primitives/time';
import type { Member } from '@fti/domain/rows/organization';
import { RowStore } from '@fti/domain/rows/row-store';
import type { MemberUpdate } from '@fti/domain/wire/members';
import { SIGN_IN_LIFETIME } from '@fti/domain/wire/session';
import pg from 'pg';
import { runWithOwnerRole } from '../../infrastructure/db/owner-role';
import { writeRows } from '../../infrastructure/db/row-writer';
import type { Transaction, WriteTransaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';
import { assignLocations, refreshCustody, requireLocationsExist, unassignLocations } from './assignments';
import { requireValidRequest } from './fields';

export async function readMemberEmails(transaction: Transaction): Promise<Record<string, string>> {
  const rows = await runWithOwnerRole(transaction, () =>
    transaction.query<{ id: string; email: string }>(
      'select members.id, email from members join users on users.id = user_id where org_id = $1',
      [transaction.orgId],
    ),
  );
  return Object.fromEntries(rows.map(({ id, email }) => [id, email]));
}

/** A syncing device renews its session with each new JWT, so the expiry tells its last contact. */
export async function readDeviceSyncs(transaction: Transaction): Promise<Record<string, Timestamp[]>> {
  const sessions = await runWithOwnerRole(transaction, () =>
    transaction.query<{ member_id: string; expires_at: Timestamp }>(
      'select member_id, expires_at from sessions where org_id = $1 and not is_revoked order by expires_at desc',
      [transaction.orgId],
    ),
  );
  return Object.fromEntries(
    groupByKey(sessions, (session) => session.member_id).map((memberSessions) => [
      memberSessions[0].member_id,
      memberSessions.map(({ expires_at }) => addDuration(expires_at, { days: -SIGN_IN_LIFETIME.days })),
    ]),
  );
}

/** Throws a 409 error with `conflictMessage` when the member's user is active in another organization. */
export async function writeMember(
  transaction: WriteTransaction,
  member: Member,
  conflictMessage: string,
): Promise<void> {
  const changes = new RowStore();
  changes.putRow('members', member);
  await writeRows(transaction, changes).catch((error: unknown) => {
    const isConflict =
      error instanceof pg.DatabaseError && error.constraint === 'members_one_active_per_user';
    throw isConflict ? new HttpError(409, 'conflict', conflictMessage) : error;
  });
}

/** Accepting an invitation that predates a reactivation would overwrite the role, even the last admin's. */
async function deleteInvitation(transaction: Transaction, { user_id }: Member): Promise<void> {
  await transaction.query(
    'delete from invitations where org_id = $1 and email = (select email from users where id = $2)',
    [transaction.orgId, user_id],
  );
}

/** A later reactivation must not revive the session of a lost phone. The new id also ends the session's JWTs. */
async function revokeSessions(transaction: Transaction, { id }: Member): Promise<void> {
  await transaction.query(
    'update sessions set is_revoked = true, id = gen_random_uuid() where org_id = $1 and member_id = $2',
    [transaction.orgId, id],
  );
}

/** The organization's write lock orders concurrent calls, so two admins cannot each remove the other. */
export async function updateMember(
  transaction: WriteTransaction,
  memberId: string,
  update: MemberUpdate,
): Promise<void> {
  const { add_location_ids = [], remove_location_ids = [], ...fields } = update;
  const members = await transaction.query<Member>('select * from members where id = $1 or is_admin', [
    memberId,
  ]);
  const member = members.find(({ id }) => id === memberId);
  if (!member) throw new HttpError(404, 'not_found', 'That member was not found');
  const updatedMember: Member = {
    ...member,
    is_admin: member.is_admin && fields.role !== 'technician',
    ...fields,
  };
  requireValidRequest(validateAccess(updatedMember));
  const lastAdminMessage = validateAdminRemains(members, updatedMember);
  if (lastAdminMessage) throw new HttpError(409, 'last_admin', lastAdminMessage);
  await requireLocationsExist(transaction, add_location_ids);

  await writeMember(
    transaction,
    updatedMember,
    `${member.display_name} can't be reactivated. Invite them again instead.`,
  );
  await assignLocations(transaction, memberId, add_location_ids);
  await unassignLocations(transaction, memberId, remove_location_ids);
  await refreshCustody(transaction);
  await runWithOwnerRole(transaction, () =>
    updatedMember.active ? deleteInvitation(transaction, member) : revokeSessions(transaction, member),
  );
}
