import { holdPendingPurchaseOrders } from '../features/purchasing/jobs';
import type { Subcommand } from './subcommand';

/** A backup brings back sign-ins, codes, keys and webhooks that were revoked or used after it was taken. */
export const finishRestore: Subcommand = {
  summary:
    'After restoring a backup and before starting the server: ends every sign-in, voids every mailed code and API key, turns webhooks off and holds unsent purchase orders.',
  options: {},
  async run(_options, { database }) {
    await holdPendingPurchaseOrders(database);
    return database.runAsOwner(async (connection) => {
      await connection.query('truncate sessions, invitations, password_resets, api_keys');
      await connection.query(`update webhooks set disabled_reason = 'restored'`);
      const admins = await connection.query<{ name: string; email: string }>(
        `select name, email from members join users on users.id = user_id join organizations using (org_id)
         where is_admin and active order by name, email`,
      );
      return [
        'Every sign-in has ended. Ask these admins to recheck their members, resend open invitations, and set up API keys and webhooks again:',
        ...admins.map(({ name, email }) => `  ${name}: ${email}`),
      ].join('\n');
    });
  },
};
