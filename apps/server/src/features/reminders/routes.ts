import { REMINDER_PREFERENCE_PATH, type ReminderPreference } from '@fti/domain/receipts/reminder';
import Joi from 'joi';
import type { Transaction } from '../../infrastructure/db/transaction';
import type { RouteGroup } from '../../infrastructure/http/route-group';

const preferenceSchema = Joi.object<ReminderPreference>({
  is_mail_enabled: Joi.boolean().optional(),
  is_morning_mail_enabled: Joi.boolean().optional(),
}).min(1);

async function readPreference(transaction: Transaction): Promise<ReminderPreference> {
  // Row-level security leaves only the caller's row.
  const [preference] = await transaction.query<ReminderPreference>(
    'select is_mail_enabled, is_morning_mail_enabled from reminder_preferences',
  );
  return preference ?? { is_mail_enabled: true, is_morning_mail_enabled: true };
}

export const registerReminderRoutes: RouteGroup = (app, { database }) => {
  app.get(REMINDER_PREFERENCE_PATH, ({ user }) => database.read(user, readPreference));

  app.post<{ Body: Partial<ReminderPreference> }>(
    REMINDER_PREFERENCE_PATH,
    { schema: { body: preferenceSchema } },
    ({ user, body }) =>
      database.write(user, async (transaction) => {
        const preference = { ...(await readPreference(transaction)), ...body };
        await transaction.query(
          `insert into reminder_preferences values ($1, $2, $3, $4)
           on conflict (org_id, member_id) do update set is_mail_enabled = $3, is_morning_mail_enabled = $4`,
          [
            transaction.orgId,
            transaction.actor.memberId,
            preference.is_mail_enabled,
            preference.is_morning_mail_enabled,
          ],
        );
        return preference;
      }),
  );
};
