import { readJobParts } from '@fti/server/features/billing/read-job-parts';
import { describe, expect } from 'vitest';
import { buildMark, issueToJob, JOB, markBilled, readBilling, readUnbilled } from '../support/billing';
import { test as baseTest } from '../support/fixtures';
import { buildUnitChange } from '../support/units';

/** `bin` holds 20 valves that cost $10, and the markup is 50%. */
const test = baseTest.extend({
  manager: async ({ organization: { manager } }, provide) => {
    await manager.applyCommand({ kind: 'set_billing_settings', markup_percent: 50 });
    await provide(manager);
  },
  bin: async ({ organization }, provide) =>
    provide(await organization.createBin({ name: 'Ball valve', sku: 'BV-1', unit_cost: 10, quantity: 20 })),
});

function correctIssue({ technician }, { issue_id }, fields) {
  return technician.applyCommand({ kind: 'correct_issue', issue_id, lines: [], ...fields });
}

function lowerIssue(organization, movement, qty) {
  return correctIssue(organization, movement, { lines: [{ movement_id: movement.id, qty }] });
}

function setSellPrice(manager, { product_id }, sell_price) {
  return manager.applyCommand({ kind: 'update_product', product_id, sell_price });
}

async function readParts(server, manager) {
  return server.database.read(await manager.getCaller(), (transaction) => readJobParts(transaction, 'WO-7'));
}

describe('a price', () => {
  test.for([
    [4.25, 35, 5.74],
    [0.035, 35, 0.0473],
    [4.255, 0, 4.255],
  ])(
    'is a cost of %d plus %d percent',
    async ([unit_cost, markup_percent, price], { organization, manager }) => {
      await manager.applyCommand({ kind: 'set_billing_settings', markup_percent });
      await issueToJob(organization, await organization.createBin({ unit_cost }), 1);
      expect(await readUnbilled(manager)).toEqual([[1, price]]);
    },
  );

  test('is the sell price of a part that has one', async ({ organization, manager, bin }) => {
    await issueToJob(organization, bin, 2);
    await setSellPrice(manager, bin, 24.5);
    expect(await readUnbilled(manager)).toEqual([[2, 24.5]]);
  });

  test.for([-1, 1001, 12.345])('takes no markup of %d', async (markup_percent, { manager }) => {
    const result = await manager.pushCommand({ kind: 'set_billing_settings', markup_percent });
    expect(result).toMatchObject({ status: 'rejected', code: 'invalid' });
  });
});

describe('marking a job billed', () => {
  test('takes it off the list', async ({ organization, manager, bin }) => {
    await issueToJob(organization, bin, 3);
    await markBilled(manager, JOB);
    expect((await readBilling(manager, 'unbilled')).rows).toEqual([]);
  });

  test('leaves a late sync unbilled', async ({ organization, manager, bin }) => {
    await issueToJob(organization, bin, 3);
    const detail = await readBilling(manager, 'detail', JOB);
    await issueToJob(organization, bin, 1);
    await manager.applyCommand(buildMark(detail));
    expect(await readUnbilled(manager)).toEqual([[1, 15]]);
  });

  test('keeps the price that the manager saw', async ({ organization, manager, bin }) => {
    await issueToJob(organization, bin, 3);
    const detail = await readBilling(manager, 'detail', JOB);
    await setSellPrice(manager, bin, 99);
    await manager.applyCommand(buildMark(detail));
    expect(await readBilling(manager, 'detail', JOB)).toMatchObject({
      bills: [{ lines: [{ qty: 3, cost: 30, unit_price: 15, amount: 45 }] }],
      parts: [{ price: 45 }],
    });
  });

  test('succeeds for one of two managers', async ({ organization, manager, bin }) => {
    await issueToJob(organization, bin, 3);
    const command = buildMark(await readBilling(manager, 'detail', JOB));
    const results = await Promise.all([
      manager.pushCommand(command),
      organization.admin.pushCommand(command),
    ]);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: expect.stringContaining('has already marked these parts billed on invoice INV-1') },
    ]);
  });

  test('refuses the parts of another job', async ({ organization, manager, bin }) => {
    await issueToJob(organization, bin, 3);
    const command = { ...buildMark(await readBilling(manager, 'detail', JOB)), job_number: 'WO-8' };
    expect(await manager.pushCommand(command, { interactive: true })).toMatchObject({ code: 'conflict' });
  });

  test('can be undone', async ({ organization, manager, bin }) => {
    await issueToJob(organization, bin, 3);
    await manager.applyCommand({ kind: 'undo_bill', bill_id: await markBilled(manager, JOB) });
    expect(await readUnbilled(manager)).toEqual([[3, 15]]);
  });

  test('cannot be undone again after a new mark', async ({ organization, manager, bin }) => {
    await issueToJob(organization, bin, 3);
    const undo = { kind: 'undo_bill', bill_id: await markBilled(manager, JOB) };
    await manager.applyCommand(undo);
    await markBilled(manager, JOB);
    expect(await manager.pushCommand(undo)).toMatchObject({ code: 'conflict' });
  });
});

describe('after a job is billed', () => {
  test('a correction is a credit at the billed price', async ({ organization, manager, bin }) => {
    const movement = await issueToJob(organization, bin, 3);
    await markBilled(manager, JOB);
    await setSellPrice(manager, bin, 20);
    await issueToJob(organization, bin, 2);
    await markBilled(manager, JOB);
    await lowerIssue(organization, movement, 2);
    expect(await readUnbilled(manager)).toEqual([[-1, 15]]);
  });

  test('a moved issue credits it and charges the other job', async ({ organization, manager, bin }) => {
    const movement = await issueToJob(organization, bin, 3);
    await markBilled(manager, JOB);
    await correctIssue(organization, movement, {
      job_number: 'WO-8',
      lines: [{ movement_id: movement.id, qty: 2 }],
    });
    expect(await readUnbilled(manager)).toEqual([[-3, 15]]);
    expect(await readUnbilled(manager, { job_number: 'WO-8' })).toEqual([[2, 15]]);
  });

  test('an issue that is moved away and back is no difference', async ({ organization, manager, bin }) => {
    const movement = await issueToJob(organization, bin, 3);
    await markBilled(manager, JOB);
    await setSellPrice(manager, bin, 20);
    await correctIssue(organization, movement, { job_number: 'WO-8' });
    await correctIssue(organization, movement, { job_number: 'WO-7' });
    expect((await readBilling(manager, 'unbilled')).rows).toEqual([]);
  });

  test('another property on its issue is no difference', async ({ organization, manager, bin }) => {
    const movement = await issueToJob(organization, bin, 3);
    await markBilled(manager, JOB);
    await correctIssue(organization, movement, { property_id: await organization.createProperty('Bakery') });
    expect((await readBilling(manager, 'unbilled')).rows).toEqual([]);
  });

  test('a merged part is credited under the part that stayed', async ({ organization, manager, bin }) => {
    const movement = await issueToJob(organization, bin, 3);
    await markBilled(manager, JOB);
    const product_id = await organization.createProduct({ name: 'Valve', unit_cost: 30 });
    await manager.applyCommand({ kind: 'merge_products', duplicate_product_id: bin.product_id, product_id });
    await lowerIssue(organization, movement, 1);
    expect((await readBilling(manager, 'detail', JOB)).unbilled_lines).toMatchObject([
      { product_id, qty: -2, unit_price: 15, cost: -20 },
    ]);
  });

  test('a part with a new unit is credited in that unit', async ({
    organization,
    manager,
    bin,
    clock,
    server,
  }) => {
    const movement = await issueToJob(organization, bin, 3);
    await markBilled(manager, JOB);
    clock.advanceTime({ minutes: 1 });
    await manager.applyCommand(buildUnitChange(bin));
    clock.advanceTime({ minutes: 1 });
    await lowerIssue(organization, movement, 2);
    expect((await readParts(server, manager)).parts).toMatchObject([
      {
        unit: 'ft',
        qty: 200,
        billed_qty: 300,
        unbilled_qty: -100,
        unit_price: 0.15,
        cost: 20,
        unbilled_price: -15,
      },
    ]);
  });

  test('its parts have the billed and the current prices', async ({ organization, manager, bin, server }) => {
    await issueToJob(organization, bin, 3);
    await markBilled(manager, JOB);
    await setSellPrice(manager, bin, 19);
    await issueToJob(organization, bin, 1);
    expect(await readParts(server, manager)).toMatchObject({
      number: 'WO-7',
      cost: 40,
      price: 64,
      billed_price: 45,
      unbilled_price: 19,
      parts: [{ sku: 'BV-1', qty: 4, billed_qty: 3, unbilled_qty: 1, unit_cost: 10, unit_price: 16 }],
    });
  });
});

describe('an issue without a job number', () => {
  test('is listed under its property', async ({ organization, manager, bin }) => {
    await issueToJob(organization, bin, 2, { job_number: null });
    expect((await readBilling(manager, 'unbilled')).rows).toMatchObject([
      { job_number: null, property_id: organization.propertyId, property_label: 'Unit 4B', price: 30 },
    ]);
  });

  test('moves to the job whose number is added', async ({ organization, manager, bin }) => {
    await correctIssue(organization, await issueToJob(organization, bin, 2, { job_number: null }), JOB);
    expect((await readBilling(manager, 'unbilled')).rows).toMatchObject([{ ...JOB, price: 30 }]);
  });

  test('is billed with the property that its own was merged into', async ({ organization, manager, bin }) => {
    const property_id = await organization.createProperty('Unit 4-B');
    await issueToJob(organization, bin, 2, { job_number: null });
    await issueToJob(organization, bin, 1, { job_number: null, property_id });
    await manager.applyCommand({
      kind: 'merge_properties',
      duplicate_property_id: organization.propertyId,
      property_id,
    });
    await markBilled(manager, { property_id });
    expect((await readBilling(manager, 'bills')).rows).toMatchObject([{ property_id, price: 45 }]);
  });

  test('is only counted while it has no property either', async ({ organization, manager, bin }) => {
    await issueToJob(organization, bin, 2, { job_number: null, property_id: null });
    expect(await readBilling(manager, 'unbilled')).toMatchObject({ rows: [], unassigned_issue_count: 1 });
  });
});

describe('parts from before the first day to bill', () => {
  async function issueBeforeStart({ organization, manager, bin, clock }) {
    const movement = await issueToJob(organization, bin, 3);
    clock.advanceTime({ minutes: 1 });
    await manager.applyCommand({ kind: 'set_billing_settings', starts_at: clock.now().toISOString() });
    return movement;
  }

  test('count as billed', async ({ organization, manager, bin, clock, server }) => {
    await issueBeforeStart({ organization, manager, bin, clock });
    expect((await readParts(server, manager)).parts).toMatchObject([{ billed_qty: 3, unbilled_qty: 0 }]);
  });

  test('show a later correction', async ({ organization, manager, bin, clock }) => {
    await lowerIssue(organization, await issueBeforeStart({ organization, manager, bin, clock }), 1);
    expect(await readUnbilled(manager)).toEqual([[-2, 15]]);
  });
});

describe('the lists', () => {
  const listNumbers = async (manager, path, query) =>
    (await readBilling(manager, path, query)).rows.map((row) => row.job_number);

  test('put the largest job first, and total all', async ({ organization, manager, bin }) => {
    await issueToJob(organization, bin, 1);
    await issueToJob(organization, bin, 4, { job_number: 'WO-8' });
    expect(await readBilling(manager, 'unbilled')).toMatchObject({
      rows: [
        { job_number: 'WO-8', cost: 40, price: 60 },
        { job_number: 'WO-7', cost: 10, price: 15 },
      ],
      total: { job_count: 2, price: 75 },
    });
  });

  test.for(['unbilled', 'jobs'])(
    'of %s find a job by its address',
    async (path, { organization, manager, bin }) => {
      await issueToJob(organization, bin, 1);
      await issueToJob(organization, bin, 1, { job_number: 'WO-8', property_id: null });
      expect(await listNumbers(manager, path, { q: 'alder wo' })).toEqual(['WO-7']);
    },
  );

  test('find a billed job by its invoice number', async ({ organization, manager, bin }) => {
    for (const job_number of ['WO-7', 'WO-8']) {
      await issueToJob(organization, bin, 1, { job_number });
      await markBilled(manager, { job_number }, job_number === 'WO-7' ? 'Inv-1042' : null);
    }
    expect(await listNumbers(manager, 'bills', { q: 'inv-1042' })).toEqual(['WO-7']);
  });

  test('continue on a second page', async ({ organization, manager, bin }) => {
    const lines = [{ bin_id: bin.id, qty: 0.1 }];
    await organization.technician.pushCommands(
      Array.from({ length: 51 }, (_, index) => ({
        kind: 'issue',
        property_id: null,
        job_number: `J${100 + index}`,
        lines,
      })),
    );
    const { next_before } = await readBilling(manager, 'unbilled');
    expect(await listNumbers(manager, 'unbilled', { before: next_before })).toEqual(['J150']);
  });
});

describe('the CSV', () => {
  const readRows = async (manager, query) =>
    (await manager.request('GET', `/api/billing/lines?${query}`)).body.trim().split('\r\n').slice(1);

  test('has the unbilled lines, with text kept as text', async ({ organization, manager, bin }) => {
    await issueToJob(organization, bin, 2, { job_number: '=1+1' });
    expect(await readRows(manager, '')).toEqual([
      expect.stringMatching(/^"?'=1\+1"?,Unit 4B,210 Alder Court,BV-1,Ball valve,2,each,10,20,15,30,$/),
    ]);
  });

  test('has the lines of a bill', async ({ organization, manager, bin }) => {
    await issueToJob(organization, bin, 2);
    expect(await readRows(manager, `bill_id=${await markBilled(manager, JOB)}`)).toEqual([
      'WO-7,Unit 4B,210 Alder Court,BV-1,Ball valve,2,each,10,20,15,30,',
    ]);
  });
});
