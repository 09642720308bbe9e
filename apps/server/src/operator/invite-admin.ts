import { INVITATION_LIFETIME } from '@fti/domain/wire/members';
import { displayNameField, emailField } from '../features/accounts/fields';
import { isActiveMember, upsertInvitation } from '../features/accounts/invitations';
import type { Connection } from '../infrastructure/db/connection';
import { StartupError } from '../infrastructure/runtime/startup-error';
import type { Subcommand } from './subcommand';

export type AdminOptions = Record<'admin-name' | 'admin-email', string>;

export const ADMIN_OPTIONS: Subcommand<AdminOptions>['options'] = {
  'admin-name': { description: "The admin's name", schema: displayNameField },
  'admin-email': { description: 'Where the invitation goes', schema: emailField },
};

/** Returns the text to print. */
export async function enqueueAdminInvitation(
  connection: Connection,
  orgId: string,
  options: AdminOptions,
): Promise<string> {
  const { 'admin-email': email, 'admin-name': display_name } = options;
  await upsertInvitation(connection, orgId, {
    email,
    display_name,
    role: 'manager',
    is_admin: true,
    location_ids: [],
  });
  return `The server mails the invitation to ${email} as soon as it is running. It is valid for ${INVITATION_LIFETIME.days} days from then.`;
}

export const inviteAdmin: Subcommand<AdminOptions & { organization: string }> = {
  summary:
    'Invites an admin to an existing organization, for example after the first invitation has expired.',
  options: {
    organization: { description: "The organization's name or id", schema: displayNameField },
    ...ADMIN_OPTIONS,
  },
  run: (options, { database }) =>
    database.runAsOwner(async (connection) => {
      const matches = await connection.query<{ id: string }>(
        'select id from organizations where $1 in (name, id::text)',
        [options.organization],
      );
      const [organization] = matches;
      if (!organization)
        throw new StartupError(`No organization has the name or id "${options.organization}".`);
      if (matches.length > 1) {
        const ids = matches.map(({ id }) => id).join(', ');
        throw new StartupError(`Several organizations have that name. Use one of their ids: ${ids}.`);
      }
      if (await isActiveMember(connection, organization.id, options['admin-email']))
        throw new StartupError(
          `${options['admin-email']} is already a member, and can use "Forgot password?".`,
        );
      return enqueueAdminInvitation(connection, organization.id, options);
    }),
};
