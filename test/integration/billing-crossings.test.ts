import { describe, expect } from 'vitest';
import { restoreBackup, takeBackup } from '../support/backup';
import { buildMark, issueToJob, JOB, markBilled, readBilling, readUnbilled } from '../support/billing';
import { buildIssue } from '../support/commands';
import { readAttentionItems } from '../support/fleet';
import { CATALOG, runImport, undoImport } from '../support/imports';
import { assignJob } from '../support/jobs';
import { buildCorrection, buildReversal } from '../support/movement-commands';
import { buildLaterCount, test } from '../support/purchases';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';

function setSettings(manager, settings) {
  return manager.applyCommand({ kind: 'set_billing_settings', ...settings });
}

describe('parts bought for a billed job', () => {
  /** Bills 2 valves from the van at $7.45, and then accepts 3 more at $9.97. The markup is 100%. */
  async function buyForBilledJob({ organization, manager, technician, bin, receipt }) {
    await setSettings(manager, { markup_percent: 100 });
    await issueToJob(organization, bin, 2);
    await markBilled(manager, JOB);
    const destination = { ...JOB, property_id: organization.propertyId };
    await technician.applyCommand(buildAcceptReceipt(receipt, destination, [{ product_id: bin.product_id }]));
  }

  test('bring it back at the price paid', async ({ organization, manager, technician, bin, receipt }) => {
    await buyForBilledJob({ organization, manager, technician, bin, receipt });
    expect((await readBilling(manager, 'unbilled')).rows).toMatchObject([
      { cost: 29.91, price: 59.82, was_billed: true },
    ]);
  });

  test('are credited when the purchase is reversed', async ({
    organization,
    manager,
    technician,
    bin,
    receipt,
  }) => {
    await buyForBilledJob({ organization, manager, technician, bin, receipt });
    await markBilled(manager, JOB);
    const [purchase] = await organization.findRows('movements', { type: 'receipt_scan' });
    await manager.applyCommand(buildReversal(purchase, 1));
    expect(await readUnbilled(manager)).toEqual([[-1, 19.94]]);
  });
});

describe('a receipt that was photographed for a job', () => {
  async function uploadReceipt(organization) {
    await assignJob(organization);
    return createReadReceipt(
      organization,
      { lines: [{ description: 'Ball valve', qty: 1, unit_cost: 8 }] },
      JOB,
    );
  }

  test('is named on the job', async ({ organization, manager }) => {
    const { id } = await uploadReceipt(organization);
    expect((await readBilling(manager, 'detail', JOB)).unaccepted_receipt_ids).toEqual([id]);
  });

  test('is not named once it is accepted', async ({ organization, manager, bin }) => {
    const receipt = await uploadReceipt(organization);
    await manager.applyCommand(buildAcceptReceipt(receipt, {}, [{ product_id: bin.product_id }]));
    expect((await readBilling(manager, 'detail', JOB)).unaccepted_receipt_ids).toEqual([]);
  });
});

test('an issue that syncs after a count is charged once', async ({ organization, manager, bin, clock }) => {
  const count = buildLaterCount(clock, bin, 3);
  const occurred_at = new Date(Date.parse(count.lines[0].counted_at) - 60_000).toISOString();
  await manager.applyCommand(count);
  await issueToJob(organization, bin, 2, { occurred_at });
  expect(await readUnbilled(manager)).toEqual([[2, 7.45]]);
});

test('a rejected issue is charged once it is resent', async ({ organization, manager, technician, bin }) => {
  const { client_id } = await technician.pushCommand(buildIssue(bin, 6, JOB));
  await issueToJob(organization, bin, 5, { replaces_client_id: client_id });
  expect(await readUnbilled(manager)).toEqual([[5, 7.45]]);
});

test('an issue from before billing existed shows only a correction', async ({
  organization,
  manager,
  technician,
  bin,
  server,
}) => {
  const movement = await issueToJob(organization, bin, 3);
  await server.query('delete from charges where org_id = $1', [organization.id]);
  await technician.applyCommand(buildCorrection(movement, 1));
  expect((await readBilling(manager, 'detail', JOB)).parts).toMatchObject([
    { qty: 1, billed_qty: 3, unbilled_qty: -2 },
  ]);
});

describe('a mark that is resent after a restore, before its issue', () => {
  /** Returns the issue, which is still to be resent. */
  async function restoreAndResendMark({ server, organization, manager, technician, bin }) {
    const backup = await takeBackup(server, organization.id);
    const issue = buildIssue(bin, 3, JOB);
    issue.client_id = await technician.applyCommand(issue);
    const mark = buildMark(await readBilling(manager, 'detail', JOB));
    mark.client_id = await manager.applyCommand(mark);
    await restoreBackup(server, organization, backup);
    await manager.applyCommand(mark);
    return issue;
  }

  test('is a credit while the issue is missing', async ({
    server,
    organization,
    manager,
    technician,
    bin,
  }) => {
    await restoreAndResendMark({ server, organization, manager, technician, bin });
    expect(await readUnbilled(manager)).toEqual([[-3, 7.45]]);
  });

  test('covers the issue, whatever the price is by then', async ({
    server,
    organization,
    manager,
    technician,
    bin,
  }) => {
    const issue = await restoreAndResendMark({ server, organization, manager, technician, bin });
    await setSettings(manager, { markup_percent: 50 });
    await technician.applyCommand(issue);
    expect(await readUnbilled(manager)).toEqual([]);
  });
});

describe('the attention list', () => {
  async function readReminders({ organization, bin, clock }, duration) {
    await issueToJob(organization, bin, 2);
    clock.advanceTime(duration);
    return readAttentionItems(organization, 'unbilled_jobs');
  }

  test('has a job that is unbilled for a week', async ({ organization, manager, bin, clock }) => {
    await setSettings(manager, { markup_percent: 100 });
    expect(await readReminders({ organization, bin, clock }, { days: 7 })).toMatchObject([
      { recordCount: 1, value: 29.8 },
    ]);
  });

  test("does not cancel one job's charge with another's credit", async ({
    organization,
    manager,
    technician,
    bin,
    clock,
  }) => {
    const movement = await issueToJob(organization, bin, 2, { job_number: 'WO-8' });
    await markBilled(manager, { job_number: 'WO-8' });
    await technician.applyCommand(buildCorrection(movement, 0));
    expect(await readReminders({ organization, bin, clock }, { days: 7 })).toMatchObject([
      { recordCount: 2, value: 29.8 },
    ]);
  });

  test('has no job before then', async ({ organization, manager, bin, clock }) => {
    await setSettings(manager, { markup_percent: 100 });
    expect(await readReminders({ organization, bin, clock }, { days: 6, hours: 23 })).toEqual([]);
  });

  test('has no job of a company that ignores billing', async ({ organization, bin, clock }) => {
    expect(await readReminders({ organization, bin, clock }, { days: 8 })).toEqual([]);
  });

  test('has no job when the reminder is off', async ({ organization, manager, bin, clock }) => {
    await setSettings(manager, { has_reminder: false });
    expect(await readReminders({ organization, bin, clock }, { days: 8 })).toEqual([]);
  });
});

describe('a sell price', () => {
  const FILE_HEADER = 'SKU,Name,Unit cost,Sell price';

  test('is imported with a new part', async ({ organization, manager }) => {
    await runImport(manager, `${FILE_HEADER}\nT1,Tee,2,$4.50`, CATALOG);
    expect(await organization.findRows('products')).toMatchObject([{ unit_cost: 2, sell_price: 4.5 }]);
  });

  test('is removed when the import that added it is undone', async ({ organization, manager }) => {
    await organization.createProduct({ sku: 'T1', name: 'Tee' });
    await undoImport(manager, await runImport(manager, `${FILE_HEADER}\nT1,Tee,2,4.5`, CATALOG));
    expect(await organization.findRows('products')).toMatchObject([{ sell_price: null }]);
  });

  test('cannot be set by a technician', async ({ technician }) => {
    const product = { product_id: crypto.randomUUID(), name: 'Tee', unit_cost: 2, off_catalog: true };
    const result = await technician.pushCommand({ kind: 'create_product', ...product, sell_price: 1 });
    expect(result).toMatchObject({ code: 'forbidden' });
  });
});
