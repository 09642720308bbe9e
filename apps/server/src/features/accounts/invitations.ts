import { randomUUID } from 'node:crypto';
import { validateAccess } from '@fti/domain/accounts/members';
import type { Member } from '@fti/domain/rows/organization';
import type { Invitation, InvitationRequest } from '@fti/domain/wire/members';
import type { Connection } from '../../infrastructure/db/connection';
import { runWithOwnerRole } from '../../infrastructure/db/owner-role';
import type { Transaction, WriteTransaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';
import { replaceAssignments, requireLocationsExist } from './assignments';
import { createInvalidCodeError } from './codes';
import { requireValidRequest } from './fields';
import { enqueueCodeMail, sendInvitationJob } from './jobs';
import { writeMember } from './members';
import { replacePassword } from './password-resets';
import { createSession, type Session } from './sessions';
import { countAttempt } from './throttle';

const ACTIVE_ELSEWHERE_MESSAGE =
  'This email is in use at another organization. Ask its admin to deactivate you and try again, or ask for an invitation to another email.';

/** `connection` must have the owner's role, and `email` must be normalized. */
export async function isActiveMember(connection: Connection, orgId: string, email: string): Promise<boolean> {
  const rows = await connection.query(
    'select from members join users on users.id = user_id where org_id = $1 and email = $2 and active',
    [orgId, email],
  );
  return rows.length > 0;
}

/** Stores the invitation and enqueues its mail. It replaces the organization's earlier one to the same email. */
export async function upsertInvitation(
  connection: Connection,
  orgId: string,
  request: InvitationRequest,
): Promise<void> {
  const { email, display_name, role, is_admin, location_ids } = request;
  const mailId = randomUUID();
  await connection.query(
    `insert into invitations (org_id, id, email, display_name, role, is_admin, location_ids, mail_id)
     values ($1, $2, $3, $4, $5, $6, $7, $8)
     on conflict (email, org_id) do update
       set display_name = $4, role = $5, is_admin = $6, location_ids = $7, mail_id = $8,
           code_hash = null, expires_at = null, sent_at = null, has_mail_failed = false`,
    [orgId, randomUUID(), email, display_name, role, is_admin, location_ids, mailId],
  );
  await enqueueCodeMail(connection, sendInvitationJob, mailId);
}

export async function inviteMember(transaction: WriteTransaction, request: InvitationRequest): Promise<void> {
  const { orgId, now } = transaction;
  requireValidRequest(validateAccess(request));
  await requireLocationsExist(transaction, request.location_ids);
  await runWithOwnerRole(transaction, async () => {
    if (await isActiveMember(transaction, orgId, request.email))
      throw new HttpError(409, 'conflict', 'A member already has that email');
    await countAttempt(transaction, { action: 'invite', email: request.email, source: orgId }, now);
  });
  await upsertInvitation(transaction, orgId, request);
}

function createInvitationNotFoundError(): HttpError {
  return new HttpError(404, 'not_found', 'That invitation was already accepted or cancelled');
}

export async function resendInvitation(transaction: WriteTransaction, invitationId: string): Promise<void> {
  const [invitation] = await transaction.query<InvitationRequest>('select * from invitations where id = $1', [
    invitationId,
  ]);
  if (!invitation) throw createInvitationNotFoundError();
  await inviteMember(transaction, invitation);
}

export async function cancelInvitation(transaction: WriteTransaction, invitationId: string): Promise<void> {
  const deletedRows = await transaction.query('delete from invitations where id = $1 returning id', [
    invitationId,
  ]);
  if (deletedRows.length === 0) throw createInvitationNotFoundError();
}

export function listInvitations(transaction: Transaction): Promise<Invitation[]> {
  return transaction.query<Invitation>(
    `select id, email, display_name, role, is_admin, location_ids, sent_at,
            case when sent_at is null and has_mail_failed then 'delayed'
                 when sent_at is null then 'sending'
                 when expires_at > $1 then 'sent'
                 else 'expired' end as status
     from invitations order by display_name, email`,
    [transaction.now],
  );
}

/** A former member keeps their id, and thereby the unsent work on their phone. Needs the owner's role. */
async function activateMember(
  transaction: WriteTransaction,
  userId: string,
  invitation: InvitationRequest,
): Promise<void> {
  const { display_name, role, is_admin, location_ids } = invitation;
  const [formerMember] = await transaction.query<Member>(
    'select * from members where org_id = $1 and user_id = $2',
    [transaction.orgId, userId],
  );
  const id = formerMember?.id ?? randomUUID();
  await writeMember(
    transaction,
    { id, user_id: userId, display_name, role, is_admin, active: true },
    ACTIVE_ELSEWHERE_MESSAGE,
  );
  await replaceAssignments(transaction, id, location_ids);
}

/**
 * Consumes the invitation with `mailId`. Its code proves control of the mailbox, as a reset code does, so it
 * sets the password of an existing account too.
 */
export function acceptInvitation(
  transaction: WriteTransaction,
  mailId: string,
  passwordHash: string,
): Promise<Session | undefined> {
  return runWithOwnerRole(transaction, async () => {
    const [invitation] = await transaction.query<InvitationRequest>(
      'delete from invitations where mail_id = $1 returning *',
      [mailId],
    );
    if (!invitation) throw createInvalidCodeError();
    const user = await replacePassword(transaction, invitation.email, passwordHash);
    await activateMember(transaction, user.id, invitation);
    return createSession(transaction, user, transaction.now);
  });
}
