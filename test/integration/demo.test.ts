import { readUnbilledSummary } from '@fti/server/features/billing/read-unbilled';
import { verifyLedger } from '@fti/server/features/ledger/verify-ledger';
import { createJobCaller } from '@fti/server/infrastructure/db/transaction';
import { DateTime } from 'luxon';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { DEMO_ORGANIZATION, DEMO_TECHNICIAN, DEMO_VANS } from '../../dev/demo/company';
import { seedDemo } from '../../dev/demo/seed-demo';
import { ManualClock } from '../../dev/stand-ins/manual-clock';
import { createEmptyOrganization } from '../support/test-organization';
import { startTestServer } from '../support/test-server';

describe('a seeded demo', () => {
  let server;

  beforeAll(async () => {
    server = await startTestServer();
    await seedDemo(server.services, 'demo-password');
  }, 180_000);

  afterAll(() => server.stop());

  test('has six vans', async () => {
    expect(await server.query("select from locations where kind = 'van'")).toHaveLength(6);
  });

  test('has a water heater kit of 15 parts that the first van holds', async () => {
    const lines = await server.query(
      `select from kits, jsonb_to_recordset(lines) line (product_id uuid, qty numeric) join bins using (product_id)
       where name = 'Water heater install' and location_id = $1 and quantity >= qty`,
      [DEMO_VANS[0].id],
    );
    expect(lines).toHaveLength(15);
  });

  test.for([0, 40])("has today's jobs when it is started %i days after it was seeded", async (days) => {
    const now = DateTime.now().plus({ days });
    await seedDemo({ ...server.services, clock: new ManualClock(now.toJSDate()) }, 'demo-password');
    const assignments = await server.query(
      'select from job_assignments where member_id = $1 and $2 = any (dates)',
      [DEMO_TECHNICIAN.id, now.toISODate()],
    );
    expect(assignments).toHaveLength(3);
  });

  test('has a consistent ledger', async () => {
    expect(await verifyLedger(server.database)).toEqual([]);
  });

  test('has jobs that have waited a week to be billed', async () => {
    const { overdue } = await server.database.read(
      createJobCaller(DEMO_ORGANIZATION.id),
      readUnbilledSummary,
    );
    expect(overdue.job_count).toBe(2);
  });

  test('has an order in every status', async () => {
    const rows = await server.query('select distinct status from orders order by status');
    expect(rows.map(({ status }) => status)).toEqual([
      'approved',
      'closed',
      'partially_received',
      'proposed',
      'rejected',
      'sent',
    ]);
  });

  test('proposes only bins at or below their minimum', async () => {
    const rows = await server.query(
      `select distinct quantity <= min_level as is_low
       from orders join order_lines on order_id = orders.id join bins on bins.id = bin_id
       where status = 'proposed'`,
    );
    expect(rows).toEqual([{ is_low: true }]);
  });
});

test('the demo is never seeded beside a real organization', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  await createEmptyOrganization(server);

  expect(await seedDemo(server.services, 'demo-password')).toBe(false);
  expect(await server.query('select name from organizations')).toEqual([{ name: 'Test Plumbing' }]);
});
