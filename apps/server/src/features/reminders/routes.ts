import type { ReminderPreference } from '@fti/domain/receipts/reminder';
import Joi from 'joi';
import type { RouteGroup } from '../../infrastructure/http/route-group';

const preferenceSchema = Joi.object<ReminderPreference>({ is_mail_enabled: Joi.boolean() });

export const registerReminderRoutes: RouteGroup = (app, { database }) => {
  app.get('/api/reminder-preference', ({ user }) =>
    database.read(user, async (transaction): Promise<ReminderPreference> => {
      // Row-level security leaves only the caller's row.
      const [preference] = await transaction.query<ReminderPreference>(
        'select is_mail_enabled from reminder_preferences',
      );
      return preference ?? { is_mail_enabled: true };
    }),
  );

  app.post<{ Body: ReminderPreference }>(
    '/api/reminder-preference',
    { schema: { body: preferenceSchema } },
    ({ user, body }) =>
      database.write(user, async (transaction) => {
        await transaction.query(
          'insert into reminder_preferences values ($1, $2, $3) on conflict (org_id, member_id) do update set is_mail_enabled = $3',
          [transaction.orgId, transaction.actor.memberId, body.is_mail_enabled],
        );
        return body;
      }),
  );
};
