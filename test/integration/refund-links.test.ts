import { expect } from 'vitest';
import { buildAttachment } from '../support/documents';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';
import { readReportPreview } from '../support/reports';
import { test as baseTest } from '../support/return-fixtures';
import { buildCredit, buildReturn } from '../support/returns';
import { waitForJobs } from '../support/worker';

function returnHeater({ technician }, bin) {
  return technician.applyCommand(buildReturn(bin, 1, { supplier_name: 'Supply Depot' }));
}

/** Van 1 has returned one heater of $780 to Supply Depot. */
const test = baseTest.extend({
  returnId: async ({ organization, bin }, provide) => provide(await returnHeater(organization, bin)),
});

/** Van 2's technician, who cannot read Van 1's returns, accepts a document that refunds `unit_cost`. */
async function acceptRefund(organization, { unit_cost = 780, description = 'Water heater', ...fields } = {}) {
  const { otherTechnician: member, otherVanId: location_id } = organization;
  member.server.clock.advanceTime({ minutes: 1 });
  const lines = [{ description, qty: -1, unit_cost }];
  const receipt = await createReadReceipt(organization, { lines, ...fields }, { member, location_id });
  await member.applyCommand(
    fields.document_kind === 'credit_memo'
      ? buildAttachment(receipt)
      : buildAcceptReceipt(receipt, { reason: 'A refund' }, [{ accepted: false }]),
  );
  return receipt.id;
}

async function readCreditValue(organization, period) {
  await waitForJobs(organization.manager.server, 'link_refunds');
  return (await readReportPreview(organization, 'spend', period)).totals.credit_value;
}

test.for([
  ['the same amount', { description: 'RETURN' }, 780],
  ['the same part at the price paid', { unit_cost: 812.5 }, 812.5],
  ['a credit memo', { document_kind: 'credit_memo' }, 780],
  ['part and amount under another name', { vendor_text: 'SD Wholesale' }, 780],
  ['another part and amount', { description: 'TORCH KIT', unit_cost: 45 }, 825],
  ['the same amount from another store', { description: 'RETURN', vendor_text: 'Ace' }, 1560],
])(
  'a credit of 780 and then a refund of %s, %j, lower spend by %d',
  async ([, refund, expectedValue], { organization, manager, returnId }) => {
    await manager.applyCommand(buildCredit(returnId, 780));

    await acceptRefund(organization, refund);

    expect(await readCreditValue(organization)).toBe(expectedValue);
  },
);

test('a credit counts once with a refund that devices have dropped', async ({
  organization,
  manager,
  returnId,
  clock,
}) => {
  await acceptRefund(organization);
  clock.advanceTime({ days: 45 });

  await manager.applyCommand(buildCredit(returnId, 780));

  expect(await readCreditValue(organization)).toBe(780);
});

test('two equal credits count once with their two refunds', async ({
  organization,
  manager,
  bin,
  returnId,
}) => {
  for (const id of [returnId, await returnHeater(organization, bin)])
    await manager.applyCommand(buildCredit(id, 780));

  await acceptRefund(organization);
  await acceptRefund(organization);

  expect(await readCreditValue(organization)).toBe(1560);
});

test('a refund is left to a return that still awaits its credit', async ({
  organization,
  manager,
  bin,
  returnId,
}) => {
  await manager.applyCommand(buildCredit(returnId, 780));
  await returnHeater(organization, bin);

  await acceptRefund(organization);

  expect(await readCreditValue(organization)).toBe(1560);
});

test('a refund that a manager has declined stays apart', async ({ organization, manager, returnId }) => {
  await acceptRefund(organization);

  await manager.applyCommand(buildCredit(returnId, 780, { receipt_id: null }));

  expect(await readCreditValue(organization)).toBe(1560);
});

test('a correction undoes a link for good', async ({ organization, manager, returnId, server }) => {
  await acceptRefund(organization);
  const credit_id = await manager.applyCommand(buildCredit(returnId, 780));
  await waitForJobs(server, 'link_refunds');

  await manager.applyCommand({
    kind: 'correct_return_credit',
    return_id: returnId,
    credit_id,
    amount: 780,
    receipt_id: null,
  });

  expect(await readCreditValue(organization)).toBe(1560);
});

test('a later refund leaves the credit on its own day', async ({
  organization,
  manager,
  returnId,
  clock,
}) => {
  await manager.applyCommand(buildCredit(returnId, 780));
  const to = clock.now().toLocaleDateString('en-CA', { timeZone: 'America/Chicago' });
  clock.advanceTime({ days: 10 });

  await acceptRefund(organization);

  expect(await readCreditValue(organization, { to })).toBe(780);
});
