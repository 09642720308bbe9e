import type { Connection } from '../db/connection';
import { MailError, type Mail } from '../mail/mailer';
import { deliverMail } from './deliver-mail';
import type { Services } from './services';

/**
 * Sends `mail` if `claim`, which records it as sent, changes a row. That row is committed only if the mail may have
 * been accepted, and its lock makes a concurrent call wait.
 */
export function deliverMailOnce(
  services: Services,
  orgId: string,
  mail: Mail,
  claim: (connection: Connection) => Promise<object[]>,
): Promise<void> {
  return services.database.runAsOwner(async (connection) => {
    if ((await claim(connection)).length === 0) return;
    await deliverMail(services, orgId, mail).catch((error: unknown) => {
      if (!(error instanceof MailError && error.failure === 'unconfirmed')) throw error;
    });
  });
}
