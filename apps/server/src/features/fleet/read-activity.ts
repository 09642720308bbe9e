import type { FleetActivity } from '@fti/domain/wire/fleet';
import type { Transaction } from '../../infrastructure/db/transaction';
import { createSummaryReader } from '../billing/read-unbilled';
import { readFindings } from '../history/read-findings';
import { readOpenInvoices } from '../invoices/read-open-invoices';
import { createCandidateReader } from './duplicate-candidates';
import { readLastSyncs } from './read-last-syncs';
import { readLosses } from './read-losses';

/** Returns a function that reads what the overview needs beyond a device's rows. It caches the duplicates. */
export function createActivityReader(): (transaction: Transaction) => Promise<FleetActivity> {
  const readDuplicateCandidates = createCandidateReader();
  const readUnbilledSummary = createSummaryReader();
  return async (transaction) => ({
    losses: await readLosses(transaction),
    last_syncs: await readLastSyncs(transaction),
    findings: await readFindings(transaction),
    duplicate_candidate_ids: await readDuplicateCandidates(transaction),
    open_invoices: await readOpenInvoices(transaction),
    unbilled: await readUnbilledSummary(transaction),
    read_at: transaction.now,
  });
}
