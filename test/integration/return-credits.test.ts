import { listReturnItems } from '@fti/domain/fleet/return-attention';
import { addDuration } from '@fti/domain/primitives/time';
import { RowStore } from '@fti/domain/rows/row-store';
import { expect } from 'vitest';
import { buildCount } from '../support/commands';
import { takeTimestamp } from '../support/counts';
import { buildReversal } from '../support/movement-commands';
import { readReportRows } from '../support/reports';
import { test as baseTest, readLostValue, readOwedAmount } from '../support/return-fixtures';
import { buildCredit, buildReturn, buildReturnLoss, buildWarrantyReturn } from '../support/returns';
import { readExplanation } from '../support/scores';

/** One heater has gone back, so $780 is owed and the van's stock is worth $980. */
const test = baseTest.extend({
  returnId: async ({ bin, technician }, provide) =>
    provide(await technician.applyCommand(buildReturn(bin, 1))),
});

function buildCorrection(return_id, credit_id, amount) {
  return { kind: 'correct_return_credit', return_id, credit_id, amount };
}

function getToday(clock) {
  const date = clock.now().toLocaleDateString('en-CA', { timeZone: 'America/Chicago' });
  return { from: date, to: date };
}

async function listOverdueValues(organization, clock, days) {
  const rows = new RowStore();
  for (const row of await organization.findRows('supplier_returns')) rows.putRow('supplier_returns', row);
  return listReturnItems(rows, addDuration(clock.now().toISOString(), { days })).map(({ value }) => value);
}

test.for([
  { amounts: [780], expectedOwed: 0 },
  { amounts: [842.4], expectedOwed: 0 },
  { amounts: [700.1], expectedOwed: 79.9 },
  { amounts: [700.1, 79.9], expectedOwed: 0 },
])(
  'credits of $amounts leave $expectedOwed owed',
  async ({ amounts, expectedOwed }, { organization, returnId, manager }) => {
    for (const amount of amounts) await manager.applyCommand(buildCredit(returnId, amount));

    expect(await readOwedAmount(organization)).toBe(expectedOwed);
  },
);

test.for([700, 0])(
  'a final credit of %d closes the return without a loss',
  async (amount, { organization, returnId, manager }) => {
    await manager.applyCommand(buildCredit(returnId, amount, { is_final: true }));

    expect(await readOwedAmount(organization)).toBe(0);
    expect(await readLostValue(organization)).toBe(0);
  },
);

test.for([
  [0, 'Enter the amount credited'],
  [-1, 'The amount cannot be below 0'],
  [1.005, 'The amount can have at most 2 decimals'],
  [1e9, 'The amount is too large'],
])('a credit of %d is rejected', async ([amount, reason], { returnId, manager }) => {
  expect(await manager.pushCommand(buildCredit(returnId, amount))).toMatchObject({ reason });
});

test('two managers who enter one partial credit record it once', async ({
  organization,
  returnId,
  manager,
}) => {
  const credit = buildCredit(returnId, 300, { seen_credited_amount: 0 });
  await manager.applyCommand(credit);

  expect(await organization.admin.pushCommand(credit)).toMatchObject({ status: 'rejected' });
  expect(await readOwedAmount(organization)).toBe(480);
});

test('an unpriced part stays listed until its credit comes', async ({ organization, technician }) => {
  const id = await technician.applyCommand(buildReturn(await organization.createBin({ unit_cost: 0 }), 1));

  expect((await organization.getRow('supplier_returns', id)).settled_at).toBeNull();
});

test.for([
  { amount: 78, expectedOwed: 702 },
  { amount: 0, expectedOwed: 780 },
])(
  'correcting a full credit to $amount leaves $expectedOwed owed',
  async ({ amount, expectedOwed }, { organization, returnId, manager }) => {
    const creditId = await manager.applyCommand(buildCredit(returnId, 780));

    await manager.applyCommand(buildCorrection(returnId, creditId, amount));

    expect(await readOwedAmount(organization)).toBe(expectedOwed);
  },
);

test('a corrected credit stays in the history, and cannot be corrected again', async ({
  organization,
  returnId,
  manager,
}) => {
  const creditId = await manager.applyCommand(buildCredit(returnId, 7800));
  await manager.applyCommand(buildCorrection(returnId, creditId, 780));

  expect(await manager.pushCommand(buildCorrection(returnId, creditId, 780))).toMatchObject({
    status: 'rejected',
  });
  const { credits } = await organization.getRow('supplier_returns', returnId);
  expect(credits.map(({ amount }) => amount)).toEqual([7800, 780]);
});

test('a return needs attention after 30 days, for what is still owed', async ({
  organization,
  clock,
  returnId,
  manager,
}) => {
  await manager.applyCommand(buildCredit(returnId, 700));

  expect(await listOverdueValues(organization, clock, 29)).toEqual([]);
  expect(await listOverdueValues(organization, clock, 30)).toEqual([80]);
});

test('a loss moves no stock a second time', async ({ organization, bin, returnId, manager }) => {
  await manager.applyCommand(buildReturnLoss(returnId));

  expect(await organization.getQuantity(bin)).toBe(1);
  expect(await readOwedAmount(organization)).toBe(0);
});

test('a loss enters the Losses report on its own day', async ({ organization, clock, returnId, manager }) => {
  const returnDay = getToday(clock);
  clock.advanceTime({ days: 31 });

  await manager.applyCommand(buildReturnLoss(returnId));

  expect(await readLostValue(organization, returnDay)).toBe(0);
  expect(await readReportRows(organization, 'losses', getToday(clock))).toMatchObject([
    { location: 'Van 1', reason: 'return not credited', lost_quantity: 1, lost_value: 780, found_value: 0 },
  ]);
});

test('only the uncredited remainder enters the score, for 30 days from the loss', async ({
  organization,
  clock,
  returnId,
  manager,
}) => {
  await manager.applyCommand(buildCredit(returnId, 731));
  clock.advanceTime({ days: 31 });

  await manager.applyCommand(buildReturnLoss(returnId));

  const expires_at = addDuration(clock.now().toISOString(), { days: 30 });
  expect(await readExplanation(organization)).toMatchObject({
    stock_value: 980,
    adjusted_value: 49,
    adjustments: [{ reason: 'return not credited', expires_at }],
  });
});

test('a remainder is spread over the lines by value', async ({ organization, bin, technician, manager }) => {
  const valves = await organization.createBin({ name: 'Valve', unit_cost: 22, quantity: 10 });
  const lines = [
    { bin_id: bin.id, qty: 1 },
    { bin_id: valves.id, qty: 10 },
  ];
  const id = await technician.applyCommand(buildReturn(bin, 1, { lines }));
  await manager.applyCommand(buildCredit(id, 500));

  await manager.applyCommand(buildReturnLoss(id));

  expect(await readReportRows(organization, 'losses', { group_by: 'part' })).toMatchObject([
    { part: 'Valve', lost_quantity: 5, lost_value: 110 },
    { part: 'Water heater', lost_quantity: 1, lost_value: 390 },
  ]);
});

test('a count from before a loss, which syncs after it, finds no variance', async ({
  organization,
  clock,
  bin,
  returnId,
  technician,
  manager,
}) => {
  takeTimestamp(clock);
  const count = buildCount(bin, 1, takeTimestamp(clock));
  await manager.applyCommand(buildReturnLoss(returnId));

  await technician.applyCommand(count);

  expect(await organization.getQuantity(bin)).toBe(1);
  expect(await readLostValue(organization)).toBe(780);
});

test('a loss leaves the archived part that was returned archived', async ({
  organization,
  bin,
  technician,
  manager,
}) => {
  const id = await technician.applyCommand(buildReturn(bin, 2));
  await manager.applyCommand({ kind: 'archive_product', product_id: bin.product_id, archived: true });

  await manager.applyCommand(buildReturnLoss(id));

  expect(await organization.getRow('bins', bin.id)).toMatchObject({ archived: true, quantity: 0 });
  expect(await readLostValue(organization)).toBe(1560);
});

test('a return becomes a loss once', async ({ organization, returnId, manager }) => {
  await manager.applyCommand(buildReturnLoss(returnId));

  expect(await organization.admin.pushCommand(buildReturnLoss(returnId))).toMatchObject({
    status: 'rejected',
  });
  expect(await readLostValue(organization)).toBe(780);
});

test('no movement of a lost return can be reversed', async ({ organization, returnId, manager }) => {
  await manager.applyCommand(buildReturnLoss(returnId));
  const movements = await organization.findRows('movements', { supplier_return_id: returnId });

  const results = await manager.pushCommands(movements.map((movement) => buildReversal(movement, 1)));

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
});

test('reopening takes the loss back, and the credit is owed again', async ({
  organization,
  bin,
  returnId,
  manager,
}) => {
  await manager.applyCommand(buildReturnLoss(returnId));

  await manager.applyCommand({ kind: 'reopen_return', return_id: returnId });

  expect(await organization.getQuantity(bin)).toBe(1);
  expect((await readExplanation(organization)).score).toBe(100);
  expect(await readLostValue(organization)).toBe(0);
  expect(await readOwedAmount(organization)).toBe(780);
});

test('a failed part under warranty cannot become a loss', async ({ bin, technician, manager }) => {
  const id = await technician.applyCommand(buildWarrantyReturn(bin, 1));

  expect(await manager.pushCommand(buildReturnLoss(id))).toMatchObject({
    reason: 'A failed part was never in stock, so it cannot be a loss',
  });
});
