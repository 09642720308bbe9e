import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildCount, buildIssue } from '../support/commands';
import { takeTimestamp } from '../support/counts';
import { applyMovement, buildReversal } from '../support/movement-commands';
import { buildDelivery, createSentOrder } from '../support/orders';
import { createSupplier } from '../support/purchasing';
import { readInvestigation } from '../support/reports';
import { readLostValue, readOwedAmount, test } from '../support/return-fixtures';
import { buildCredit, buildReturn, buildWarrantyReturn } from '../support/returns';
import { readExplanation } from '../support/scores';

const buildUndo = (return_id) => ({ kind: 'undo_return', return_id });

test('a return takes the stock out, and its cost is owed', async ({ organization, bin, technician }) => {
  await technician.applyCommand(buildReturn(bin, 1));

  expect(await organization.getQuantity(bin)).toBe(1);
  expect(await readOwedAmount(organization)).toBe(780);
});

test('a return is no loss and costs no points', async ({ organization, bin, technician }) => {
  await technician.applyCommand(buildReturn(bin, 1));

  expect((await readExplanation(organization)).score).toBe(100);
  expect(await readLostValue(organization)).toBe(0);
});

test("a return's movement has one of the specification's types", async ({ organization, bin }) => {
  const movement = await applyMovement(organization, bin, buildReturn(bin, 1));

  expect(movement).toMatchObject({ type: 'receive', qty_delta: -1, reason: 'returned to supplier' });
});

test('the Movements filter for returns lists no other delivery', async ({ organization, bin }) => {
  const { id } = await applyMovement(organization, bin, buildReturn(bin, 1));

  expect(await readInvestigation(organization, { type: 'returns' })).toMatchObject([{ id }]);
});

test.for([
  [{ lines: [] }, 'Add at least one part'],
  [{ supplier_id: randomUUID() }, 'That supplier was not found'],
])('a return with %j is rejected', async ([fields, reason], { bin, technician }) => {
  expect(await technician.pushCommand(buildReturn(bin, 1, fields))).toMatchObject({ reason });
});

test('a return of more than the bin holds records nothing', async ({ organization, bin, technician }) => {
  expect(await technician.pushCommand(buildReturn(bin, 3))).toMatchObject({ reason: 'Only 2 on hand' });
  expect(await organization.findRows('supplier_returns')).toEqual([]);
});

test("a technician gets a supplier's name and nothing else of it", async ({ organization, technician }) => {
  const id = await createSupplier(organization, [], { account_number: 'ACCOUNT-1' });
  await organization.manager.applyCommand({ kind: 'update_supplier', supplier_id: id, name: 'Ferguson' });

  const { changes } = await technician.pullPage();

  expect(changes.supplier_names).toMatchObject([{ id, name: 'Ferguson' }]);
  expect(JSON.stringify(changes)).not.toMatch(/ACCOUNT-1|supplier\.example/);
});

test('a technician can name a supplier', async ({ organization, bin, technician }) => {
  const fields = { supplier_id: await createSupplier(organization), return_number: 'RMA-1' };

  const id = await technician.applyCommand(buildReturn(bin, 1, fields));

  expect(await organization.getRow('supplier_returns', id)).toMatchObject(fields);
});

test('a failed part under warranty moves no stock, and its cost is owed', async ({
  organization,
  bin,
  technician,
}) => {
  const client_id = await technician.applyCommand(buildWarrantyReturn(bin, 3));

  expect(await organization.findRows('movements', { client_id })).toEqual([]);
  expect(await readOwedAmount(organization)).toBe(2340);
});

test('a return that a count had found clears its variance', async ({
  organization,
  clock,
  bin,
  technician,
}) => {
  await technician.applyCommand(buildCount(bin, 1, takeTimestamp(clock)));
  const [line] = await organization.findRows('count_lines');

  await technician.applyCommand(buildReturn(bin, 1, { already_counted_line_ids: [line.id] }));

  expect(await organization.getQuantity(bin)).toBe(1);
  expect((await readExplanation(organization)).score).toBe(100);
});

test('a return queued before a change of unit owes the same amount', async ({
  organization,
  clock,
  technician,
  manager,
}) => {
  const bin = await organization.createBin({ unit: 'box', unit_cost: 30 });
  takeTimestamp(clock);
  const conversion = { qty: 1, replacement_qty: 10 };
  await manager.applyCommand({ kind: 'change_unit', product_id: bin.product_id, unit: 'each', conversion });
  takeTimestamp(clock);

  await technician.applyCommand(buildReturn(bin, 2));

  expect(await organization.findRows('bins', { archived: false })).toMatchObject([{ quantity: 30 }]);
  expect(await readOwedAmount(organization)).toBe(60);
});

test('an undo puts the stock back, and nothing is owed', async ({ organization, bin, technician }) => {
  await technician.applyCommand(buildUndo(await technician.applyCommand(buildReturn(bin, 1))));

  expect(await organization.getQuantity(bin)).toBe(2);
  expect(await readOwedAmount(organization)).toBe(0);
});

test('a second undo puts nothing back', async ({ organization, bin, technician, manager }) => {
  const undo = buildUndo(await technician.applyCommand(buildReturn(bin, 1)));
  await technician.applyCommand(undo);

  expect(await manager.pushCommand(undo)).toMatchObject({ reason: 'This return was already undone' });
  expect(await organization.getQuantity(bin)).toBe(2);
});

test('an undo after a count that found the parts clears its variance', async ({
  organization,
  clock,
  bin,
  technician,
}) => {
  const id = await technician.applyCommand(buildReturn(bin, 1));
  takeTimestamp(clock);
  await technician.applyCommand(buildCount(bin, 2, takeTimestamp(clock)));

  await technician.applyCommand(buildUndo(id));

  expect(await organization.getQuantity(bin)).toBe(2);
  expect((await readExplanation(organization)).score).toBe(100);
});

test('an undo restores the variance that a late answer had cleared', async ({
  organization,
  clock,
  bin,
  technician,
}) => {
  await technician.applyCommand(buildCount(bin, 1, takeTimestamp(clock)));
  const [line] = await organization.findRows('count_lines');
  const { id, client_id } = await applyMovement(organization, bin, buildReturn(bin, 1, { not_counted: [] }));
  const answer = { count_line_id: line.id, lines: [{ movement_id: id }], was_counted: true };
  await technician.applyCommand({ kind: 'answer_count_question', ...answer });

  await technician.applyCommand(buildUndo(client_id));

  expect(await organization.getQuantity(bin)).toBe(1);
  expect((await organization.getRow('count_lines', line.id)).variance).toBe(-1);
});

test('a credited return cannot be undone', async ({ bin, technician, manager }) => {
  const id = await technician.applyCommand(buildReturn(bin, 1));
  await manager.applyCommand(buildCredit(id, 100));

  expect(await technician.pushCommand(buildUndo(id))).toMatchObject({
    reason: 'The supplier has already credited this return',
  });
});

test.for([
  ['stock', buildReturn],
  ['warranty', buildWarrantyReturn],
])(
  'a rejected %s return that was undone offline leaves no flag',
  async ([, buildCommand], { organization, bin }) => {
    const client_id = randomUUID();

    await organization.otherTechnician.pushCommands([
      { ...buildCommand(bin, 1), client_id },
      buildUndo(client_id),
    ]);

    const results = await organization.findRows('command_results', { status: 'rejected' });
    expect(results.map(({ resolution }) => resolution)).toEqual(['discarded', 'discarded']);
  },
);

test('a manager can apply a return that failed because its van was reassigned', async ({
  organization,
  bin,
  manager,
}) => {
  const { client_id } = await organization.otherTechnician.pushCommand(buildReturn(bin, 1));

  await manager.applyCommand({ kind: 'apply_rejection', rejected_client_id: client_id });

  expect(await organization.getQuantity(bin)).toBe(1);
  expect(await readOwedAmount(organization)).toBe(780);
});

test('a short return that is resent with less is owed once', async ({
  organization,
  bin,
  technician,
  manager,
}) => {
  await manager.applyCommand(buildIssue(bin, 1));
  const { client_id } = await technician.pushCommand(buildReturn(bin, 2));

  await technician.applyCommand(buildReturn(bin, 1, { replaces_client_id: client_id }));

  expect(await readOwedAmount(organization)).toBe(780);
});

test('reversing part of a return lowers what is owed', async ({ organization, bin, manager }) => {
  const movement = await applyMovement(organization, bin, buildReturn(bin, 2));

  await manager.applyCommand(
    buildReversal(movement, 1, { reason: 'other', note: 'The supplier refused one' }),
  );

  expect(await organization.getQuantity(bin)).toBe(1);
  expect(await readOwedAmount(organization)).toBe(780);
});

test('reversing a delivery as returned takes the stock once, and its cost is owed', async ({
  organization,
  bin,
  manager,
}) => {
  const [line] = await createSentOrder(organization, [bin], 3, 'Ferguson');
  const delivery = await applyMovement(organization, bin, buildDelivery(line, 3));

  await manager.applyCommand(buildReversal(delivery, 1, { reason: 'returned to supplier' }));

  expect(await organization.getQuantity(bin)).toBe(4);
  expect(await organization.findRows('supplier_returns')).toMatchObject([{ supplier_name: 'Ferguson' }]);
  expect(await readOwedAmount(organization)).toBe(780);
});

test('reversing a delivery as a mistake owes nothing', async ({ organization, bin, manager }) => {
  const [line] = await createSentOrder(organization, [bin], 3);
  const delivery = await applyMovement(organization, bin, buildDelivery(line, 3));

  await manager.applyCommand(buildReversal(delivery, 1));

  expect(await organization.findRows('supplier_returns')).toEqual([]);
});
