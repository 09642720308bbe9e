import { readFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';

const MIGRATION_URL = new URL('../../apps/server/migrations/0211_receipt_links.sql', import.meta.url);

test('the migration gives two lines of one part and quantity their own movements', async ({
  server,
  organization,
}) => {
  const lines = [9, 11].map((unit_cost) => ({ description: 'BALL VALVE', qty: 2, unit_cost }));
  const receipt = await createReadReceipt(organization, { lines });
  await organization.technician.applyCommand(
    buildAcceptReceipt(receipt, { property_id: organization.propertyId }, [{ issued: false }]),
  );
  const expectedLines = await organization.findRows('receipt_lines');
  await server.query("update receipt_lines set movement_ids = '{}'");
  const migration = await readFile(MIGRATION_URL, 'utf8');

  await server.query(migration.slice(migration.indexOf('with line as')));

  expect(await organization.findRows('receipt_lines')).toEqual(expectedLines);
});
