import { ACCOUNT_JOBS } from './features/accounts/jobs';
import { IMPORT_JOBS } from './features/imports/jobs';
import { deliverWebhooksJob } from './features/integrations/deliver-webhooks';
import { priceLateDeliveriesJob } from './features/invoices/price-late-deliveries';
import { verifyLedgerJob } from './features/ledger/verify-ledger';
import { ORDER_JOBS } from './features/orders/jobs';
import { PURCHASING_JOBS } from './features/purchasing/jobs';
import { RECEIPT_JOBS } from './features/receipts/jobs';
import { mailManagersJob } from './features/reminders/mail-managers';
import { mailRemindersJob } from './features/reminders/mail-reminders';
import { deleteExpiredAccountRowsJob, deleteExpiredNoncesJob } from './features/retention/jobs';
import { linkRefundsJob } from './features/returns/link-refunds';
import { SCORE_JOBS } from './features/score/jobs';
import type { Job } from './infrastructure/jobs/job';

export const JOBS: Job[] = [
  ...ACCOUNT_JOBS,
  ...IMPORT_JOBS,
  ...ORDER_JOBS,
  ...PURCHASING_JOBS,
  ...RECEIPT_JOBS,
  ...SCORE_JOBS,
  deleteExpiredAccountRowsJob,
  deleteExpiredNoncesJob,
  deliverWebhooksJob,
  linkRefundsJob,
  mailManagersJob,
  mailRemindersJob,
  priceLateDeliveriesJob,
  verifyLedgerJob,
];
