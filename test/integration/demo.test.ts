import { expect, onTestFinished, test } from 'vitest';
import { seedDemo } from '../../dev/demo/seed-demo';
import { createEmptyOrganization } from '../support/test-organization';
import { startTestServer } from '../support/test-server';

async function startEmptyServer() {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  return server;
}

test(
  'the demo is seeded into an empty database, and each bin equals its ledger',
  { timeout: 180_000 },
  async () => {
    const server = await startEmptyServer();

    await seedDemo(server.services, 'demo-password');

    expect(await server.query("select from locations where kind = 'van'")).toHaveLength(6);
    expect(
      await server.query(`select id from bins where quantity <>
      (select coalesce(sum(qty_delta), 0) from movements where org_id = bins.org_id and bin_id = bins.id)`),
    ).toEqual([]);
  },
);

test('the demo is never seeded beside a real organization', async () => {
  const server = await startEmptyServer();
  await createEmptyOrganization(server);

  expect(await seedDemo(server.services, 'demo-password')).toBe(false);
  expect(await server.query('select name from organizations')).toEqual([{ name: 'Test Plumbing' }]);
});
