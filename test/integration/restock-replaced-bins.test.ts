import { expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { buildApproval, buildDelivery, listActiveLines, LOW_BIN, proposeRestock } from '../support/orders';

/** Proposes, approves and sends a restock, and returns its first line. */
async function sendRestock(organization) {
  const proposal = await proposeRestock(organization);
  await organization.manager.applyCommand(buildApproval(proposal));
  await organization.manager.applyCommand({ kind: 'mark_order_sent', order_id: proposal.id });
  return proposal.lines[0];
}

function buildMerge(duplicateBin, bin) {
  return {
    kind: 'merge_products',
    duplicate_product_id: duplicateBin.product_id,
    product_id: bin.product_id,
  };
}

test('a queued edit finds its line after the bin moves to another shelf', async ({ organization }) => {
  const bin = await organization.createBin(LOW_BIN);
  await proposeRestock(organization);
  await organization.manager.applyCommand({ kind: 'move_bin', bin_id: bin.id, code: 'B' });

  await organization.technician.applyCommand({ kind: 'edit_proposal_line', bin_id: bin.id, qty: 12 });

  const [movedBin] = await organization.findRows('bins', { code: 'B' });
  expect(await listActiveLines(organization)).toMatchObject([{ bin_id: movedBin.id, qty_ordered: 12 }]);
});

test('a merge combines two lines of one proposal', async ({ organization }) => {
  const [duplicateBin, bin] = [await organization.createBin(LOW_BIN), await organization.createBin(LOW_BIN)];
  await proposeRestock(organization);

  await organization.manager.applyCommand(buildMerge(duplicateBin, bin));

  expect(await listActiveLines(organization)).toMatchObject([{ bin_id: bin.id, qty_ordered: 16 }]);
});

test('the sent lines of two merged bins can both be received', async ({ organization }) => {
  const duplicateBin = await organization.createBin(LOW_BIN);
  const firstLine = await sendRestock(organization);
  const bin = await organization.createBin(LOW_BIN);
  const secondLine = await sendRestock(organization);
  await organization.manager.applyCommand(buildMerge(duplicateBin, bin));

  await organization.technician.pushCommands([buildDelivery(firstLine, 8), buildDelivery(secondLine, 8)]);

  expect(await organization.getQuantity(bin)).toBe(20);
});

test('a reversal reopens a line although its bin has been proposed again', async ({ organization }) => {
  const bin = await organization.createBin(LOW_BIN);
  const line = await sendRestock(organization);
  await organization.technician.pushCommands([buildDelivery(line, 8), buildIssue(bin, 7)]);
  await proposeRestock(organization);
  const [delivery] = await organization.findRows('movements', { order_line_id: line.id });

  await organization.manager.applyCommand({
    kind: 'reverse_movement',
    movement_id: delivery.id,
    qty: 1,
    reason: 'mistake',
  });

  expect(await organization.getRow('orders', line.order_id)).toMatchObject({ status: 'partially_received' });
  expect(await listActiveLines(organization)).toHaveLength(2);
});
