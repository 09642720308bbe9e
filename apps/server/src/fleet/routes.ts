import type { FleetActivity } from '@fti/domain/wire/fleet';
import pLimit from 'p-limit';
import type { Transaction } from '../db/database';
import { createBusyError } from '../http/http-error';
import { createManagerHook } from '../http/manager-hook';
import type { RouteGroup } from '../http/route-group';
import { readFindings } from './read-findings';
import { readLastSyncs } from './read-last-syncs';
import { readLosses } from './read-losses';

const MAX_RUNNING_READS = 2;
const MAX_WAITING_READS = 50;

async function readFleetActivity(transaction: Transaction): Promise<FleetActivity> {
  return {
    losses: await readLosses(transaction),
    last_syncs: await readLastSyncs(transaction),
    findings: await readFindings(transaction),
    read_at: transaction.now,
  };
}

export const registerFleetRoutes: RouteGroup = (app, { database }) => {
  // Reads wait without a connection, so open overviews cannot take the pool from technicians' syncs.
  const enqueueRead = pLimit(MAX_RUNNING_READS);

  app.get('/api/fleet', { onRequest: createManagerHook(database) }, async ({ user }) => {
    if (enqueueRead.pendingCount >= MAX_WAITING_READS) throw createBusyError();
    return enqueueRead(() => database.read(user, readFleetActivity));
  });
};
