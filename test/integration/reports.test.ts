import { REPORT_NAMES } from '@fti/domain/reports/definitions';
import { expect } from 'vitest';
import { buildAdjust, buildCount, buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { applyMovement, buildCorrection, buildReversal, createIssuedBin } from '../support/movement-commands';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';
import { readReportRows, requestReport } from '../support/reports';
import { createTestOrganization } from '../support/test-organization';

// The organization is in America/Chicago, which is at UTC-5 from March 14, 2027.
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const APRIL = { from: '2027-04-01', to: '2027-04-30' };
const FIRST_INSTANT_OF_APRIL = new Date('2027-04-01T00:00:00-05:00');

test.beforeEach(({ clock }) => clock.setTime(new Date('2027-03-01T15:00:00Z')));

test.for([...REPORT_NAMES, 'movements'])(
  'a technician is refused the %s report',
  async (name, { organization }) => {
    expect((await requestReport(organization.technician, name)).statusCode).toBe(403);
  },
);

test.for(REPORT_NAMES)('a technician is refused the %s preview', async (name, { organization }) => {
  const response = await organization.technician.request(
    'GET',
    `/api/report-previews/${name}?${new URLSearchParams(MARCH)}`,
  );
  expect(response.statusCode).toBe(403);
});

test("no report shows another organization's rows", async ({ server, organization }) => {
  const { bin } = await createIssuedBin(organization);
  await organization.technician.applyCommand(buildAdjust(bin, -1));
  const otherOrganization = await createTestOrganization(server);
  for (const name of [...REPORT_NAMES, 'movements'])
    expect(await readReportRows(otherOrganization, name)).toEqual([]);
});

test.for([
  [{ from: '2027-02-30' }, 'from must be a date such as 2027-01-31'],
  [{ to: '03/31/2027' }, 'to must be a date such as 2027-01-31'],
  [{ from: '2027-04-01', to: '2027-03-31' }, 'The first day cannot be after the last day'],
  [{ format: 'pdf' }, 'format must be one of [json, xlsx, csv]'],
  [{ group_by: 'vendor' }, 'group_by must be one of [property, job, part]'],
])('the query %j is refused', async ([query, message], { organization }) => {
  const response = await requestReport(organization.manager, 'usage', query);
  expect([response.statusCode, response.json().message]).toEqual([400, message]);
});

test("23:30 on a month's last day stays in that month, and midnight starts the next", async ({
  organization,
  clock,
}) => {
  const bin = await organization.createBin({ quantity: 5 });
  clock.setTime(new Date('2027-03-31T23:30:00-05:00'));
  await organization.technician.applyCommand(buildIssue(bin, 1));
  clock.setTime(FIRST_INSTANT_OF_APRIL);
  await organization.technician.applyCommand(buildIssue(bin, 3));

  expect(await readReportRows(organization, 'reconciliation', MARCH)).toMatchObject([
    { location_id: bin.location_id, product_id: bin.product_id, opening: 0, in: 5, out: 1, closing: 4 },
  ]);
  expect(await readReportRows(organization, 'reconciliation', APRIL)).toMatchObject([
    { opening: 4, in: 0, out: 3, closing: 1 },
  ]);
});

test("an export shows times in the organization's zone on both sides of a clock change", async ({
  organization,
  clock,
}) => {
  const bin = await organization.createBin();
  clock.setTime(new Date('2027-03-31T23:30:00-05:00'));
  await organization.technician.applyCommand(buildIssue(bin, 1));
  const { body } = await requestReport(organization.manager, 'movements', { ...MARCH, format: 'csv' });
  expect(body.match(/^2027[^,]+/gm)).toEqual(['2027-03-01 09:00:00', '2027-03-31 23:30:00']);
});

test('an issue that syncs in the next month counts in the month when it happened', async ({
  organization,
  clock,
}) => {
  const bin = await organization.createBin();
  clock.setTime(new Date('2027-04-03T15:00:00Z'));
  await organization.technician.applyCommand(buildIssue(bin, 2, { occurred_at: '2027-03-30T15:00:00Z' }));
  expect(await readReportRows(organization, 'usage', MARCH)).toMatchObject([{ quantity: 2, value: 4 }]);
});

test('a correction in the next month is a credit in that month', async ({ organization, clock }) => {
  const { movement } = await createIssuedBin(organization);
  clock.setTime(FIRST_INSTANT_OF_APRIL);
  await organization.technician.applyCommand(buildCorrection(movement, 2));
  expect(await readReportRows(organization, 'usage', MARCH)).toMatchObject([{ quantity: 3, value: 6 }]);
  expect(await readReportRows(organization, 'usage', APRIL)).toMatchObject([{ quantity: -1, value: -2 }]);
});

test('stock is valued at the cost of the requested day', async ({ organization, clock }) => {
  const { product_id } = await organization.createBin({ quantity: 5, unit_cost: 2 });
  clock.setTime(FIRST_INSTANT_OF_APRIL);
  await organization.manager.pushCommands(
    [7, 3].map((unit_cost) => ({ kind: 'update_product', product_id, unit_cost })),
  );
  expect(await readReportRows(organization, 'stock-value', MARCH)).toMatchObject([{ value: 10 }]);
  expect(await readReportRows(organization, 'stock-value', APRIL)).toMatchObject([{ value: 15 }]);
});

test('a chain of merges reports under the last part, at the earlier value', async ({
  organization,
  clock,
}) => {
  const bin = await organization.createBin({ quantity: 5, unit_cost: 2 });
  const secondId = await organization.createProduct({ unit_cost: 3 });
  const thirdId = await organization.createProduct({ unit_cost: 4 });
  clock.setTime(new Date('2027-04-03T15:00:00Z'));
  await organization.manager.pushCommands([
    { kind: 'merge_products', duplicate_product_id: bin.product_id, product_id: secondId },
    { kind: 'merge_products', duplicate_product_id: secondId, product_id: thirdId },
  ]);
  expect(await readReportRows(organization, 'stock-value', MARCH)).toMatchObject([
    { product_id: thirdId, value: 10 },
  ]);
});

test("a manager's reversal lowers the technician's loss under its reason", async ({ organization }) => {
  const bin = await organization.createBin({ quantity: 5, unit_cost: 2 });
  const adjustment = await applyMovement(organization, bin, buildAdjust(bin, -4, { reason: 'damaged' }));
  await organization.manager.applyCommand(buildReversal(adjustment, 3));
  expect(await readReportRows(organization, 'losses')).toMatchObject([
    { person: 'Tess Technician', reason: 'damaged', lost_value: 2, found_value: 0 },
  ]);
});

test('a count variance that a late issue explains is not a loss', async ({ organization, clock }) => {
  const bin = await organization.createBin({ quantity: 12 });
  const occurred_at = clock.now().toISOString();
  clock.advanceTime({ minutes: 5 });
  await organization.manager.applyCommand(buildCount(bin, 10, clock.now().toISOString()));
  await organization.technician.applyCommand(buildIssue(bin, 2, { occurred_at }));
  expect(await readReportRows(organization, 'losses')).toEqual([]);
});

test('spellings and branches of a vendor share one row', async ({ organization }) => {
  const lines = [{ description: 'Tape', qty: 1, unit_cost: 1.1 }];
  for (const vendor_text of ['Supply Depot #12', 'Supply Depot #12', 'THE SUPPLYDEPOT']) {
    await organization.technician.applyCommand(
      buildAcceptReceipt(await createReadReceipt(organization, { vendor_text, lines })),
    );
  }
  expect(await readReportRows(organization, 'purchases', { group_by: 'vendor' })).toEqual([
    { vendor: 'Supply Depot', receipt_count: 3, value: 3.3 },
  ]);
});
