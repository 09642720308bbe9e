import { recordPurchaseOrderSent } from '@fti/domain/commands/orders/settle-purchase-order';
import { validateMailAllowance } from '@fti/domain/orders/mail-allowance';
import type { PurchaseOrder, PurchaseOrderStatus } from '@fti/domain/rows/purchasing';
import type { Connection } from '../../infrastructure/db/connection';
import { decideWithRows } from '../../infrastructure/db/row-loader';
import type { WriteTransaction } from '../../infrastructure/db/transaction';
import { updateRows } from '../../infrastructure/db/update-rows';
import { HttpError } from '../../infrastructure/http/http-error';
import { requirePurchaseOrder } from './read-purchase-orders';

/** The trigger `enqueue_purchase_order_mail` repeats this name and `QUICK_ATTEMPT_COUNT`. */
export const MAIL_JOB_NAME = 'mail_purchase_order';

/** These span about a minute and a half. After them, the recurring job keeps trying. */
const QUICK_ATTEMPT_COUNT = 5;

export interface PurchaseOrderKey {
  org_id: string;
  id: string;
}

type MailState = Pick<PurchaseOrder, 'status'> &
  Partial<Pick<PurchaseOrder, 'mail_failure' | 'mail_attempted_at'>>;

export async function enqueuePurchaseOrderMail(
  connection: Connection,
  { org_id, id }: PurchaseOrderKey,
  maxAttempts: number,
): Promise<void> {
  await connection.query('select enqueue_job($1, $2, $3)', [
    MAIL_JOB_NAME,
    JSON.stringify({ org_id, id }),
    maxAttempts,
  ]);
}

/** Applies `state` only if the purchase order has `expectedStatus`, and returns whether it did. */
export async function changeMailState(
  transaction: WriteTransaction,
  id: string,
  expectedStatus: PurchaseOrderStatus,
  state: MailState,
): Promise<boolean> {
  const purchaseOrder = await requirePurchaseOrder(transaction, id);
  if (purchaseOrder.status !== expectedStatus) return false;
  const { status, mail_failure, mail_attempted_at } = { ...purchaseOrder, ...state };
  await transaction.query(
    'update purchase_orders set version = $2, status = $3, mail_failure = $4, mail_attempted_at = $5 where id = $1',
    [id, transaction.writeVersion, status, mail_failure, mail_attempted_at],
  );
  return true;
}

export async function recordMailAccepted(
  transaction: WriteTransaction,
  id: string,
  sentTo: string,
): Promise<void> {
  const purchaseOrder = await requirePurchaseOrder(transaction, id);
  if (purchaseOrder.settled_at !== null) return;
  await updateRows(transaction, (rows) => {
    recordPurchaseOrderSent(rows, purchaseOrder, { sentAt: transaction.now, sentTo });
  });
}

async function requireMailAllowance(transaction: WriteTransaction): Promise<void> {
  const { decision: message } = await decideWithRows(transaction, (rows) =>
    validateMailAllowance(rows, 1, transaction.now),
  );
  if (message) throw new HttpError(429, 'too_many_requests', message);
}

/** Queues the mail, or retries a queued one now. Repeating the request never sends a second mail. */
export async function requestMail(transaction: WriteTransaction, id: string): Promise<void> {
  const { status } = await requirePurchaseOrder(transaction, id);
  if (status === 'cancelled') throw new HttpError(409, 'conflict', 'This purchase order was withdrawn');
  if (status === 'sending' || status === 'sent') return;
  if (status === 'unsent') {
    await requireMailAllowance(transaction);
    await changeMailState(transaction, id, status, {
      status: 'queued',
      mail_failure: null,
      mail_attempted_at: transaction.now,
    });
  }
  await enqueuePurchaseOrderMail(transaction, { org_id: transaction.orgId, id }, QUICK_ATTEMPT_COUNT);
}
