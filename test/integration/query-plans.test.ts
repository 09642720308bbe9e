import { readMovementPage } from '@fti/server/features/history/read-pages';
import { readPullPage } from '@fti/server/features/sync/pull';
import { createJobCaller } from '@fti/server/infrastructure/db/transaction';
import { expect } from 'vitest';
import { createBulkCompany } from '../support/bulk-company';
import { buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';

const COMPANY_SIZE = {
  vanCount: 4,
  binsPerVan: 100,
  partCount: 500,
  propertyCount: 50,
  movementCount: 10_000,
};

const test = baseTest.extend({
  company: [
    async ({ server }, provide) => provide(await createBulkCompany(server, COMPANY_SIZE)),
    { scope: 'file' },
  ],
});

async function countFetchedMovements(transaction) {
  const [{ row_count }] = await transaction.query(
    "select seq_tup_read + idx_tup_fetch as row_count from pg_stat_xact_user_tables where relname = 'movements'",
  );
  return row_count;
}

test.for([
  { reason: 'other' },
  { reason: 'other', type: 'adjustments' },
  { reason: 'lost', type: 'issue' },
  { type: 'write_off' },
])(
  'the history filter %j, which matches nothing, fetches no movement',
  async (filter, { server, company }) => {
    await server.database.read(createJobCaller(company.id), async (transaction) => {
      const initialCount = await countFetchedMovements(transaction);
      await readMovementPage(transaction, filter);
      expect(await countFetchedMovements(transaction)).toBe(initialCount);
    });
  },
);

test("a poll does not fetch a van's earlier movements", async ({ server, company }) => {
  const [{ id: vanId, technician }] = company.vans;
  const { cursor } = await technician.pullPage();
  const [bin] = await company.findRows('bins', { location_id: vanId });
  await technician.applyCommand(buildIssue(bin, 1));

  await server.database.read(await technician.getCaller(), async (transaction) => {
    const initialCount = await countFetchedMovements(transaction);
    expect((await readPullPage(transaction, { since: cursor })).changes.movements).toHaveLength(1);
    expect((await countFetchedMovements(transaction)) - initialCount).toBeLessThan(10);
  });
});
