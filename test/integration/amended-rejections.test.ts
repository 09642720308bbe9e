import { randomUUID } from 'node:crypto';
import { deriveId } from '@fti/domain/primitives/ids';
import { listOwnOpenRejections } from '@fti/mobile/data/queries/rejections';
import { describe, expect } from 'vitest';
import { unassignVan } from '../support/assignments';
import { buildIssue } from '../support/commands';
import { takeTimestamp } from '../support/counts';
import { buildCorrection, buildTransfer } from '../support/movement-commands';
import { createSentOrder } from '../support/orders';
import {
  buildLaterCount,
  createValveReceipt,
  readReportTotals,
  test as baseTest,
} from '../support/purchases';
import { buildAcceptReceipt, createPhoto } from '../support/receipts';
import { queueResend } from '../support/rejections';
import { createSyncedDevice } from '../support/test-device';

/** `queueWork` queues a command on the technician's `device`. It returns the first movement of the command's issue. */
const test = baseTest.extend({
  device: async ({ technician, receipt: _receipt }, provide) => provide(await createSyncedDevice(technician)),
  queueWork: ({ device, clock }, provide) =>
    provide(async (command) => {
      const client_id = randomUUID();
      takeTimestamp(clock);
      await device.queueCommand({ ...command, client_id });
      takeTimestamp(clock);
      return { id: deriveId(client_id, 0), issue_id: client_id };
    }),
  /** Reassigns the van, syncs `device`, and returns the result of applying its rejection. */
  applyRejection: ({ organization, manager, device }, provide) =>
    provide(async () => {
      await unassignVan(organization);
      await device.synchronize();
      const [{ result }] = listOwnOpenRejections(device.snapshot);
      return manager.pushCommand({ kind: 'apply_rejection', rejected_client_id: result.id });
    }),
});

describe('a manager applies an issue of 4 that was lowered to 2', () => {
  test('when the bin holds 3', async ({ organization, manager, bin, queueWork, applyRejection }) => {
    await queueWork(buildCorrection(await queueWork(buildIssue(bin, 4)), 2));
    await manager.applyCommand(buildIssue(bin, 2));

    expect((await applyRejection()).status).toBe('applied');
    expect(await organization.getQuantity(bin)).toBe(1);
  });

  test('but not when the bin holds 1', async ({ manager, bin, queueWork, applyRejection }) => {
    await queueWork(buildCorrection(await queueWork(buildIssue(bin, 4)), 2));
    await manager.applyCommand(buildIssue(bin, 4));

    expect((await applyRejection()).reason).toBe('Only 1 on hand');
  });

  test('when the books held 3 at a count before the correction', async ({
    organization,
    manager,
    bin,
    clock,
    queueWork,
    applyRejection,
  }) => {
    const movement = await queueWork(buildIssue(bin, 4));
    await manager.applyCommand(buildIssue(bin, 2));
    await manager.applyCommand(buildLaterCount(clock, bin, 1));
    await queueWork(buildCorrection(movement, 2));

    await applyRejection();

    expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 1, last_count_variance: 0 });
  });
});

test('a manager applies a transfer whose short line was undone', async ({
  organization,
  manager,
  bin,
  device,
  queueWork,
  applyRejection,
}) => {
  const otherBin = await organization.createBin({ name: 'Cap' });
  await device.synchronize();
  const lines = [bin, otherBin].map(({ id }) => ({ bin_id: id, qty: 4 }));
  const { issue_id: transfer_id } = await queueWork(
    buildTransfer(bin, 4, bin.location_id, { to_code: 'B', lines }),
  );
  await queueWork({ kind: 'undo_transfer', transfer_id, movement_ids: [deriveId(transfer_id, '0:out')] });
  await manager.applyCommand(buildIssue(bin, 2));

  await applyRejection();

  expect([await organization.getQuantity(bin), await organization.getQuantity(otherBin)]).toEqual([3, 1]);
});

describe('a manager applies a receipt that somebody has accepted since', () => {
  test.for([
    [3, 29.91, 5],
    [2, 19.94, 6],
    [0, 0, 8],
  ])(
    'with %d used on its job, which is charged $%d',
    async (
      [qty, expectedCost, expectedQuantity],
      { organization, manager, bin, receipt, queueWork, applyRejection },
    ) => {
      const movement = await queueWork(buildAcceptReceipt(receipt, { property_id: organization.propertyId }));
      if (qty < 3) await queueWork(buildCorrection(movement, qty));
      await manager.applyCommand(buildAcceptReceipt(receipt));

      expect((await applyRejection()).status).toBe('applied');
      expect(await readReportTotals(organization)).toEqual({ purchases: 29.91, usage: expectedCost });
      expect(await organization.getQuantity(bin)).toBe(expectedQuantity);
    },
  );

  test('for the same job, which is charged once', async ({
    organization,
    manager,
    receipt,
    queueWork,
    applyRejection,
  }) => {
    const acceptance = buildAcceptReceipt(receipt, { property_id: organization.propertyId });
    await queueWork(acceptance);
    await manager.applyCommand(acceptance);

    expect((await applyRejection()).status).toBe('applied');
    expect((await readReportTotals(organization)).usage).toBe(29.91);
  });

  test('unless they charged another job', async ({
    organization,
    manager,
    receipt,
    queueWork,
    applyRejection,
  }) => {
    await queueWork(buildAcceptReceipt(receipt, { property_id: organization.propertyId }));
    const property_id = await organization.createProperty('Unit 9');
    await manager.applyCommand(buildAcceptReceipt(receipt, { property_id }));

    expect((await applyRejection()).reason).toBe(
      'Max Manager had already accepted this receipt for Unit 9, so Unit 4B was not charged',
    );
  });
});

describe('a rejected issue of 4 that was lowered to 1 after a count', () => {
  /** The issue's other line is short. */
  async function queueCountedIssue({ organization, bin, clock, device, queueWork }, counted) {
    const shortBin = await organization.createBin({ name: 'Stop', quantity: 1 });
    await device.synchronize();
    const lines = [
      { bin_id: bin.id, qty: 4 },
      { bin_id: shortBin.id, qty: 1 },
    ];
    const movement = await queueWork(buildIssue(bin, 4, { lines }));
    await organization.manager.applyCommand(buildIssue(shortBin, 1));
    await queueWork(buildLaterCount(clock, bin, counted));
    return movement;
  }

  async function resendLine(device, bin, qty) {
    await device.synchronize();
    await queueResend(device, { lines: [{ bin_id: bin.id, qty }] });
    await device.synchronize();
  }

  test.for([
    ['missed 4', 1],
    ['missed only 1', 4],
  ])(
    'that %s is resent without a variance',
    async ([, counted], { organization, bin, clock, device, queueWork }) => {
      const movement = await queueCountedIssue({ organization, bin, clock, device, queueWork }, counted);
      await queueWork(buildCorrection(movement, 1));

      await resendLine(device, bin, 1);

      expect(await organization.getRow('bins', bin.id)).toMatchObject({
        quantity: 4,
        last_count_variance: 0,
      });
      expect((await readReportTotals(organization)).usage).toBe(7.45);
    },
  );

  test('puts the parts back when its first resend was rejected too', async ({
    organization,
    bin,
    clock,
    device,
    queueWork,
  }) => {
    const movement = await queueCountedIssue({ organization, bin, clock, device, queueWork }, 1);
    await queueWork(buildCorrection(movement, 1));
    await device.synchronize();
    await organization.technician.pushCommand(buildIssue(bin, 9, { replaces_client_id: movement.issue_id }));

    await resendLine(device, bin, 1);

    expect(await organization.getQuantity(bin)).toBe(4);
  });
});

describe('a rejected receipt whose job was corrected', () => {
  /** Returns a receipt for `qty` valves. Van 2 has accepted its photo. */
  async function createDuplicateReceipt(organization, qty) {
    const { otherTechnician: member, otherVanId: location_id } = organization;
    const photo = await createPhoto();
    const receipt = await createValveReceipt(organization, qty, { photo });
    await member.applyCommand(
      buildAcceptReceipt(await createValveReceipt(organization, qty, { photo, member, location_id })),
    );
    return receipt;
  }

  async function resendAsSeparate(device) {
    await device.synchronize();
    await queueResend(device, { duplicate_answer: 'separate' });
    await device.synchronize();
  }

  test('after a count puts the part back after that count', async ({
    organization,
    bin,
    clock,
    device,
    queueWork,
  }) => {
    const receipt = await createDuplicateReceipt(organization, 4);
    await device.synchronize();
    const movement = await queueWork(buildAcceptReceipt(receipt, { property_id: organization.propertyId }));
    await queueWork(buildLaterCount(clock, bin, 5));
    await queueWork(buildCorrection(movement, 3));

    await resendAsSeparate(device);

    expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 6, last_count_variance: 0 });
  });

  test.for([4, 3])(
    'is resent with that correction when it named an order for %d of its 4',
    async (orderedQuantity, { organization, bin, device, queueWork }) => {
      const [{ order_id }] = await createSentOrder(organization, [bin], orderedQuantity);
      const receipt = await createDuplicateReceipt(organization, 4);
      await device.synchronize();
      const order_answers = [{ order_id, answer: 'outstanding', seen_received_qty: 0 }];
      const movement = await queueWork(
        buildAcceptReceipt(receipt, { property_id: organization.propertyId, order_answers }),
      );
      await queueWork(buildCorrection(movement, orderedQuantity - 2));

      await resendAsSeparate(device);

      expect(listOwnOpenRejections(device.snapshot)).toEqual([]);
      expect((await readReportTotals(organization)).usage).toBe(19.94);
    },
  );
});
