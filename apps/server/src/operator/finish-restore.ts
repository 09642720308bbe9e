import type { Subcommand } from './subcommand';

/** A backup brings back sign-ins and codes that were revoked or used after it was taken. */
export const finishRestore: Subcommand = {
  summary:
    'After restoring a backup and before starting the server: ends every sign-in and voids every mailed code.',
  options: {},
  run: (_options, { database }) =>
    database.runAsOwner(async (connection) => {
      await connection.query('truncate sessions, invitations, password_resets');
      // The workers that held jobs when the backup was taken no longer exist.
      await connection.query(
        'select graphile_worker.force_unlock_workers(array(select distinct locked_by from graphile_worker.jobs where locked_by is not null))',
      );
      const admins = await connection.query<{ name: string; email: string }>(
        `select name, email from members join users on users.id = user_id join organizations using (org_id)
         where is_admin and active order by name, email`,
      );
      return [
        'Every sign-in has ended. Ask these admins to recheck their members and resend open invitations:',
        ...admins.map(({ name, email }) => `  ${name}: ${email}`),
      ].join('\n');
    }),
};
