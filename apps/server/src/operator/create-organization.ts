import { randomUUID } from 'node:crypto';
import Joi from 'joi';
import { IANAZone } from 'luxon';
import { displayNameField } from '../features/accounts/fields';
import { insertOrganization } from '../features/accounts/organizations';
import type { Connection } from '../infrastructure/db/connection';
import { StartupError } from '../infrastructure/runtime/startup-error';
import { ADMIN_OPTIONS, enqueueAdminInvitation, type AdminOptions } from './invite-admin';
import type { Subcommand } from './subcommand';

const timeZoneField = Joi.string().custom((timeZone: string, helpers) => {
  // Intl also accepts offsets and abbreviations such as EST, which ignore daylight saving time.
  const isValid = IANAZone.isValidZone(timeZone) && (timeZone.includes('/') || timeZone === 'UTC');
  if (!isValid) return helpers.message({ custom: 'must be an IANA time zone such as America/Chicago' });
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
});

const currencyField = Joi.string()
  .uppercase()
  .valid(...Intl.supportedValuesOf('currency'))
  .messages({ 'any.only': 'must be an ISO 4217 code such as USD' });

/** Two companies can share a name, but the same name with the same admin is a repeated command. */
async function isDuplicate(connection: Connection, name: string, adminEmail: string): Promise<boolean> {
  const rows = await connection.query(
    `select from organizations where name = $1 and id in (
       select org_id from invitations where email = $2
       union select org_id from members join users on users.id = user_id where email = $2)`,
    [name, adminEmail],
  );
  return rows.length > 0;
}

export const createOrganization: Subcommand<
  AdminOptions & Record<'name' | 'time-zone' | 'currency', string>
> = {
  summary: 'Creates an organization and invites its first admin.',
  options: {
    name: { description: "The company's name", schema: displayNameField },
    'time-zone': { description: 'An IANA time zone, such as America/Chicago', schema: timeZoneField },
    currency: { description: 'An ISO 4217 code, such as USD', schema: currencyField },
    ...ADMIN_OPTIONS,
  },
  run: (options, { database, clock }) =>
    database.runAsOwner(async (connection) => {
      const { name, 'time-zone': time_zone, currency } = options;
      if (await isDuplicate(connection, name, options['admin-email']))
        throw new StartupError(
          `${name} already exists with that admin. To resend the invitation, use invite-admin.`,
        );
      const organization = {
        id: randomUUID(),
        name,
        time_zone,
        currency,
        created_at: clock.now().toISOString(),
      };
      await insertOrganization(connection, organization, []);
      const invitationText = await enqueueAdminInvitation(connection, organization.id, options);
      return `Created ${name} (id ${organization.id}).\n${invitationText}`;
    }),
};
