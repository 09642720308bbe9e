import { randomUUID } from 'node:crypto';
import { findDuplicateQuestion } from '@fti/domain/commands/receipts/duplicate-check';
import { deriveId } from '@fti/domain/primitives/ids';
import { listOwnOpenRejections } from '@fti/mobile/data/queries/rejections';
import { describe, expect } from 'vitest';
import { unassignVan } from '../support/assignments';
import { buildCorrection, buildReversal } from '../support/movement-commands';
import { buildDelivery, createSentOrder } from '../support/orders';
import {
  buildFlagResolution,
  createValveReceipt,
  readReportTotals,
  test as baseTest,
} from '../support/purchases';
import { buildAcceptReceipt, createPhoto } from '../support/receipts';
import { queueDiscard, queueResend } from '../support/rejections';
import { readExplanation } from '../support/scores';
import { createSyncedDevice } from '../support/test-device';

const photo = await createPhoto();

function createOtherVanCopy(organization) {
  const { otherTechnician: member, otherVanId: location_id } = organization;
  return createValveReceipt(organization, 3, { photo, member, location_id });
}

const test = baseTest.extend({
  receipt: async ({ organization, bin: _bin }, provide) =>
    provide(await createValveReceipt(organization, 3, { photo })),
  device: async ({ technician, receipt: _receipt }, provide) => provide(await createSyncedDevice(technician)),
  /** The predicted issue of a queued acceptance of `receipt` for Unit 4B. Van 2 has accepted that photo meanwhile. */
  async issueMovement({ organization, device, receipt }, provide) {
    const client_id = randomUUID();
    await device.queueCommand(
      buildAcceptReceipt(receipt, { client_id, property_id: organization.propertyId }),
    );
    await organization.otherTechnician.applyCommand(
      buildAcceptReceipt(await createOtherVanCopy(organization)),
    );
    await provide({ id: deriveId(client_id, 0), issue_id: client_id });
  },
});

async function resendAnswer(device, duplicate_answer) {
  await device.synchronize();
  await queueResend(device, { duplicate_answer });
  await device.synchronize();
}

describe('a rejected receipt whose job was corrected', () => {
  test('is one change', async ({ device, issueMovement }) => {
    await device.queueCommand(buildCorrection(issueMovement, 2));

    await device.synchronize();

    expect(listOwnOpenRejections(device.snapshot)).toHaveLength(1);
  });

  test.for([
    [2, 19.94, 6],
    [0, 0, 8],
  ])(
    'to %d is resent with a charge of $%d',
    async ([qty, expectedCost, expectedQuantity], { organization, bin, device, issueMovement }) => {
      await device.queueCommand(buildCorrection(issueMovement, qty));

      await resendAnswer(device, 'separate');

      expect((await readReportTotals(organization)).usage).toBe(expectedCost);
      expect(await organization.getQuantity(bin)).toBe(expectedQuantity);
    },
  );

  test('is resent with its job number', async ({ organization, device, issueMovement }) => {
    await device.queueCommand(buildCorrection(issueMovement, 3, { lines: [], job_number: 'WO-7' }));

    await resendAnswer(device, 'separate');

    expect(await organization.findRows('issues')).toMatchObject([{ job_number: 'WO-7' }]);
  });

  test.for([
    [23, 0],
    [25, 1],
  ])(
    'after %d hours costs %d issue penalties',
    async ([hours, expectedCount], { organization, device, issueMovement, clock }) => {
      clock.advanceTime({ hours });
      await device.queueCommand(buildCorrection(issueMovement, 2));

      await resendAnswer(device, 'separate');

      expect((await readExplanation(organization)).issues).toHaveLength(expectedCount);
    },
  );
});

describe("a receipt that was rejected for another van's photo", () => {
  test('is not late when it is resent after 48 hours', async ({
    organization,
    device,
    issueMovement: _issueMovement,
    clock,
  }) => {
    await device.synchronize();
    clock.advanceTime({ hours: 60 });

    await resendAnswer(device, 'same');

    expect((await readExplanation(organization)).receipts).toEqual([]);
  });

  test('tells the phone nothing of that van', async ({
    organization,
    technician,
    device,
    issueMovement: _issueMovement,
  }) => {
    await resendAnswer(device, 'separate');

    expect(JSON.stringify(await technician.pullPage())).not.toContain(organization.otherVanId);
  });

  test('is still asked about once the rejection is discarded', async ({
    device,
    receipt,
    issueMovement: _issueMovement,
  }) => {
    await device.synchronize();

    await queueDiscard(device);

    const { snapshot } = device;
    expect(
      findDuplicateQuestion(snapshot, snapshot.getRow('receipts', receipt.id), receipt.lines),
    ).toMatchObject({ is_same_photo: true });
  });

  test('cannot be dismissed once that purchase is reversed', async ({
    organization,
    manager,
    device,
    receipt,
    issueMovement: _issueMovement,
  }) => {
    await device.synchronize();
    const [purchase] = await organization.findRows('movements', { type: 'receipt_scan' });
    await manager.applyCommand(buildReversal(purchase, 3));

    await resendAnswer(device, 'same');

    expect(await organization.getRow('receipts', receipt.id)).toMatchObject({
      status: 'review',
      duplicate_of: null,
    });
  });
});

test('"separate" from a look-alike does not cover the same photo in another van', async ({
  organization,
  technician,
  bin: _bin,
}) => {
  await technician.applyCommand(buildAcceptReceipt(await createValveReceipt(organization)));
  const receipt = await createValveReceipt(organization, 3, { photo });
  const copy = await createOtherVanCopy(organization);
  await technician.applyCommand(buildAcceptReceipt(receipt, { duplicate_answer: 'separate' }));

  await organization.otherTechnician.pushCommand(buildAcceptReceipt(copy, { duplicate_answer: 'separate' }));

  expect((await readReportTotals(organization)).purchases).toBe(59.82);
});

test('a delivery that followed a rejected one is checked too', async ({
  organization,
  technician,
  manager,
  bin,
}) => {
  const [line] = await createSentOrder(organization, [bin], 6);
  const device = await createSyncedDevice(technician);
  for (const qty of [4, 1]) await device.queueCommand(buildDelivery(line, qty));
  await manager.applyCommand(buildDelivery(line, 2));

  await device.synchronize();

  // Otherwise "Same parts" on the first would subtract the second as well.
  expect((await organization.getRow('order_lines', line.id)).qty_received).toBe(2);
});

test.for(['invoice', 'delivery'])(
  "a manager applies a reassigned technician's %s, and counts it once with the other",
  async (kind, { organization, technician, manager, bin, receipt }) => {
    const [line] = await createSentOrder(organization, [bin], 3);
    const invoice = buildAcceptReceipt(receipt, { order_answers: [], property_id: organization.propertyId });
    const delivery = { ...buildDelivery(line, 3), receipt_answers: [] };
    await unassignVan(organization);
    const { client_id } = await technician.pushCommand(kind === 'invoice' ? invoice : delivery);
    await manager.applyCommand(kind === 'invoice' ? delivery : invoice);

    await manager.applyCommand({ kind: 'apply_rejection', rejected_client_id: client_id });
    await manager.applyCommand(buildFlagResolution(receipt, line.order_id));

    expect(await organization.getQuantity(bin)).toBe(5);
    expect((await readReportTotals(organization)).usage).toBe(29.91);
  },
);

test('a second acceptance charges a line that filled two shelves', async ({
  organization,
  technician,
  manager,
  bin,
}) => {
  const otherBin = await organization.createBin({ product_id: bin.product_id, code: 'B', quantity: 5 });
  const [{ order_id }] = await createSentOrder(organization, [bin, otherBin], 2);
  const receipt = await createValveReceipt(organization, 4);
  await manager.applyCommand(
    buildAcceptReceipt(receipt, {
      order_answers: [{ order_id, answer: 'outstanding', seen_received_qty: 0 }],
    }),
  );

  await technician.applyCommand({
    kind: 'issue_receipt',
    receipt_id: receipt.id,
    property_id: organization.propertyId,
    lines: [{ receipt_line_id: receipt.lines[0].id, qty: 4 }],
  });

  expect([await organization.getQuantity(bin), await organization.getQuantity(otherBin)]).toEqual([5, 5]);
});

test("an answer about a drop-off location's order does not tell what it has received", async ({
  organization,
  technician,
  manager,
  bin,
  receipt,
}) => {
  const warehouseBin = await organization.createBin({
    product_id: bin.product_id,
    location_id: organization.warehouseId,
  });
  const [line] = await createSentOrder(organization, [warehouseBin], 6);
  await manager.applyCommand(buildDelivery(line, 3));
  const order_answers = [{ order_id: line.order_id, answer: 'outstanding', seen_received_qty: 0 }];

  const result = await technician.pushCommand(buildAcceptReceipt(receipt, { order_answers }));

  expect(result.status).toBe('applied');
});
