import { addDuration } from '@fti/domain/primitives/time';
import type { PurchaseOrder, Supplier } from '@fti/domain/rows/purchasing';
import type { Database } from '../../infrastructure/db/database';
import { createJobCaller, type Transaction } from '../../infrastructure/db/transaction';
import type { Job } from '../../infrastructure/jobs/job';
import { MailError } from '../../infrastructure/mail/mailer';
import { deliverMail } from '../../infrastructure/services/deliver-mail';
import type { Services } from '../../infrastructure/services/services';
import {
  changeMailState,
  enqueuePurchaseOrderMail,
  MAIL_JOB_NAME,
  recordMailAccepted,
  type PurchaseOrderKey,
} from './mail-state';
import { buildPurchaseOrderMail } from './purchase-order-mail';
import { readPurchaseOrderDocument } from './read-purchase-orders';

/** Far longer than the mailer's timeouts allow one attempt to take. */
const SENDING_TIMEOUT_MINUTES = 10;

type PendingMail = PurchaseOrderKey & Pick<PurchaseOrder, 'status'> & { mail_attempted_at: string };

/** Returns the supplier's current address, so a corrected one applies, or undefined unless the mail is queued. */
async function findQueuedRecipient(transaction: Transaction, id: string): Promise<string | undefined> {
  const [supplier] = await transaction.query<Pick<Supplier, 'email'>>(
    "select email from suppliers where id = (select supplier_id from purchase_orders where id = $1 and status = 'queued')",
    [id],
  );
  return supplier?.email;
}

/** Any number of these may run for one purchase order: only the one that changes it to `sending` mails it. */
const mailPurchaseOrderJob: Job = {
  name: MAIL_JOB_NAME,
  isLongRunning: true,
  async run(services, payload, { job, logger }) {
    const { database } = services;
    const { org_id, id } = payload as PurchaseOrderKey;
    const caller = createJobCaller(org_id);
    const recipient = await database.read(caller, (transaction) => findQueuedRecipient(transaction, id));
    if (recipient === undefined) return;
    const content = await database.read(caller, (transaction) => readPurchaseOrderDocument(transaction, id));
    const mail = await buildPurchaseOrderMail(content, recipient);
    const isClaimed = await database.write(caller, (transaction) =>
      changeMailState(transaction, id, 'queued', { status: 'sending', mail_attempted_at: transaction.now }),
    );
    if (!isClaimed) return;
    try {
      await deliverMail(services, org_id, mail);
    } catch (error) {
      const mail_failure = error instanceof MailError ? error.failure : 'unreachable';
      const status = mail_failure === 'unreachable' ? 'queued' : 'unsent';
      await database.write(caller, (transaction) =>
        changeMailState(transaction, id, 'sending', { status, mail_failure }),
      );
      // Throwing on the last attempt would leave a failed job behind for every retry of a long outage.
      if (status === 'queued' && job.attempts < job.max_attempts) throw error;
      logger.warn(`Purchase order ${id} was not mailed: ${String(error)}`);
      return;
    }
    await database.write(caller, (transaction) => recordMailAccepted(transaction, id, recipient));
  },
};

function listPendingMails(database: Database): Promise<PendingMail[]> {
  return database.runAsOwner((connection) =>
    connection.query<PendingMail>(
      "select org_id, id, status, mail_attempted_at from purchase_orders where status in ('queued', 'sending')",
    ),
  );
}

/** Leaves it to a manager to find out whether the supplier has the mail. */
function markUnconfirmed(database: Database, { org_id, id, status }: PendingMail): Promise<boolean> {
  return database.write(createJobCaller(org_id), (transaction) =>
    changeMailState(transaction, id, status, { status: 'unsent', mail_failure: 'unconfirmed' }),
  );
}

/** For a restored backup, whose pending mails may have gone out after it was taken. */
export async function holdPendingPurchaseOrders(database: Database): Promise<void> {
  for (const pendingMail of await listPendingMails(database)) await markUnconfirmed(database, pendingMail);
}

/** Retries each queued mail, and marks as unconfirmed those that exceeded `SENDING_TIMEOUT_MINUTES`. */
export async function retryPendingPurchaseOrders({ database, clock }: Services): Promise<void> {
  const timeoutStart = addDuration(clock.now().toISOString(), { minutes: -SENDING_TIMEOUT_MINUTES });
  for (const pendingMail of await listPendingMails(database)) {
    if (pendingMail.status === 'queued') {
      await database.runAsOwner((connection) => enqueuePurchaseOrderMail(connection, pendingMail, 1));
    } else if (pendingMail.mail_attempted_at < timeoutStart) {
      await markUnconfirmed(database, pendingMail);
    }
  }
}

export const PURCHASING_JOBS: Job[] = [
  mailPurchaseOrderJob,
  { name: 'retry_purchase_orders', schedule: '*/5 * * * *', run: retryPendingPurchaseOrders },
];
