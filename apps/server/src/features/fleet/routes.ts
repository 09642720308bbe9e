import type { FleetActivity } from '@fti/domain/wire/fleet';
import type { Transaction } from '../../infrastructure/db/transaction';
import { createManagerHook } from '../../infrastructure/http/manager-hook';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { createBoundedQueue } from '../../infrastructure/runtime/bounded-queue';
import { readUnbilledSummary } from '../billing/read-unbilled';
import { readFindings } from '../history/read-findings';
import { readOpenInvoices } from '../invoices/read-open-invoices';
import { createCandidateReader } from './duplicate-candidates';
import { readLastSyncs } from './read-last-syncs';
import { readLosses } from './read-losses';

export const registerFleetRoutes: RouteGroup = (app, { database }) => {
  // Reads wait without a connection, so open overviews cannot take the pool from technicians' syncs.
  const enqueueRead = createBoundedQueue({ maxRunning: 2, maxWaiting: 50 });
  const readDuplicateCandidates = createCandidateReader();

  async function readFleetActivity(transaction: Transaction): Promise<FleetActivity> {
    return {
      losses: await readLosses(transaction),
      last_syncs: await readLastSyncs(transaction),
      findings: await readFindings(transaction),
      duplicate_candidate_ids: await readDuplicateCandidates(transaction),
      open_invoices: await readOpenInvoices(transaction),
      unbilled: await readUnbilledSummary(transaction),
      read_at: transaction.now,
    };
  }

  app.get('/api/fleet', { onRequest: createManagerHook(database) }, ({ user }) =>
    enqueueRead(() => database.read(user, readFleetActivity)),
  );
};
