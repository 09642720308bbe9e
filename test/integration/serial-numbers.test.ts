import { describe, expect } from 'vitest';
import { unassignVan } from '../support/assignments';
import { buildAdjust, buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { buildCorrection, buildReversal } from '../support/movement-commands';
import { createReadReceipt, buildAcceptReceipt } from '../support/receipts';
import { queueResend } from '../support/rejections';
import {
  buildSerialEntries,
  createHeaterBin,
  issueUnits,
  readSerialNumbers,
} from '../support/serial-numbers';
import { createSyncedDevice } from '../support/test-device';
import { buildUnitChange } from '../support/units';

const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await createHeaterBin(organization)),
});

function buildAddition({ issue_id, product_id }, ...serialNumbers) {
  const added_serial_numbers = buildSerialEntries({ product_id }, ...serialNumbers);
  return { kind: 'correct_issue', issue_id, lines: [], added_serial_numbers };
}

async function lacksSerialNumbers(organization, { issue_id }) {
  return (await organization.getRow('issues', issue_id)).lacks_serial_numbers;
}

describe('an issue', () => {
  test('stores one serial number for each unit, in upper case', async ({ organization, bin }) => {
    const movement = await issueUnits(organization, bin, 2, [' a1 ', 'B2']);
    expect(await readSerialNumbers(organization)).toEqual(['A1', 'B2']);
    expect(await lacksSerialNumbers(organization, movement)).toBe(false);
  });

  test('is applied and marked when a serial number is missing', async ({ organization, bin }) => {
    const movement = await issueUnits(organization, bin, 2, ['A1']);
    expect(await lacksSerialNumbers(organization, movement)).toBe(true);
  });

  test('leaves out blank, repeated and surplus serial numbers', async ({ organization, bin }) => {
    await issueUnits(organization, bin, 2, ['', 'A1', 'a1', 'B2', 'C3']);
    expect(await readSerialNumbers(organization)).toEqual(['A1', 'B2']);
  });

  test('may have the serial number of another issue', async ({ organization, bin }) => {
    await issueUnits(organization, bin, 1, ['A1']);
    await issueUnits(organization, bin, 1, ['A1']);
    expect(await readSerialNumbers(organization)).toEqual(['A1', 'A1']);
  });

  test('counts the units of two shelves together', async ({ organization, bin }) => {
    const otherBin = await organization.createBin({ product_id: bin.product_id, code: 'B' });
    const lines = [bin, otherBin].map(({ id }) => ({ bin_id: id, qty: 1 }));
    await issueUnits(organization, bin, 1, ['A1', 'B2'], { lines });
    expect(await readSerialNumbers(organization)).toEqual(['A1', 'B2']);
  });

  test('of a part that is not serialized lacks nothing', async ({ organization }) => {
    const movement = await issueUnits(organization, await organization.createBin(), 2, []);
    expect(await lacksSerialNumbers(organization, movement)).toBe(false);
  });
});

describe('a serial number added later', () => {
  test('completes the issue and changes its job', async ({ organization, bin }) => {
    const movement = await issueUnits(organization, bin, 1, [], { job_number: 'WO-7' });
    const parts_change_id = await organization.technician.applyCommand(buildAddition(movement, 'A1'));
    expect(await readSerialNumbers(organization)).toEqual(['A1']);
    expect(await lacksSerialNumbers(organization, movement)).toBe(false);
    expect(await organization.findRows('jobs')).toMatchObject([{ parts_change_id }]);
  });

  test('is stored once when two people add it', async ({ organization, bin }) => {
    const movement = await issueUnits(organization, bin, 1, []);
    await organization.manager.applyCommand(buildAddition(movement, 'A1'));
    await organization.technician.applyCommand(buildAddition(movement, 'a1'));
    expect(await readSerialNumbers(organization)).toEqual(['A1']);
  });

  test('is flagged when somebody gave the unit another one', async ({ organization, bin }) => {
    const movement = await issueUnits(organization, bin, 1, ['A1']);
    expect(await organization.technician.pushCommand(buildAddition(movement, 'B2'))).toMatchObject({
      status: 'rejected',
      reason: 'The issue has no unit left for the serial number B2',
    });
  });

  test('replaces a mistyped one', async ({ organization, bin }) => {
    const movement = await issueUnits(organization, bin, 1, ['A1']);
    const removed_serial_numbers = buildSerialEntries(bin, 'A1');
    await organization.technician.applyCommand({ ...buildAddition(movement, 'A7'), removed_serial_numbers });
    expect(await readSerialNumbers(organization)).toEqual(['A7']);
  });
});

describe('lowering an issue', () => {
  test('removes the serial number that it names', async ({ organization, bin }) => {
    const movement = await issueUnits(organization, bin, 2, ['A1', 'B2']);
    const removed_serial_numbers = buildSerialEntries(bin, 'A1');
    await organization.technician.applyCommand(buildCorrection(movement, 1, { removed_serial_numbers }));
    expect(await readSerialNumbers(organization)).toEqual(['B2']);
  });

  test('removes the one entered last when it names none', async ({ organization, bin }) => {
    const movement = await issueUnits(organization, bin, 2, ['B2', 'A1']);
    await organization.technician.applyCommand(buildCorrection(movement, 1));
    expect(await readSerialNumbers(organization)).toEqual(['B2']);
  });

  test('to nothing leaves no serial number, and none missing', async ({ organization, bin }) => {
    const movement = await issueUnits(organization, bin, 2, ['A1']);
    await organization.technician.applyCommand(buildCorrection(movement, 0));
    expect(await readSerialNumbers(organization)).toEqual([]);
    expect(await lacksSerialNumbers(organization, movement)).toBe(false);
  });
});

describe('a rejected issue', () => {
  async function queueIssueAndAddition(organization, bin) {
    const device = await createSyncedDevice(organization.technician);
    await device.queueCommand(buildIssue(bin, 2, { serial_numbers: buildSerialEntries(bin, 'A1') }));
    const [{ id: issue_id }] = device.snapshot.listRows('issues');
    await device.queueCommand(buildAddition({ issue_id, product_id: bin.product_id }, 'B2'));
    return { device, issue_id };
  }

  test('is resent with the serial numbers that were added to it', async ({ organization, bin }) => {
    const { device } = await queueIssueAndAddition(organization, bin);
    await organization.manager.applyCommand(buildAdjust(bin, -5));
    await device.synchronize();
    expect(await readSerialNumbers(organization)).toEqual([]);

    await organization.manager.applyCommand(buildAdjust(bin, 5));
    await device.synchronize();
    await queueResend(device);
    await device.synchronize();
    expect(await readSerialNumbers(organization)).toEqual(['A1', 'B2']);
  });

  test('keeps them when a manager applies it', async ({ organization, bin }) => {
    const { device, issue_id } = await queueIssueAndAddition(organization, bin);
    await unassignVan(organization);
    await device.synchronize();
    await organization.manager.applyCommand({ kind: 'apply_rejection', rejected_client_id: issue_id });
    expect(await readSerialNumbers(organization)).toEqual(['A1', 'B2']);
  });
});

describe('a changed part', () => {
  async function mergeIntoNewProduct(organization, bin) {
    const product_id = await organization.createProduct({ name: 'Heater, 50 gal' });
    await organization.manager.applyCommand({
      kind: 'merge_products',
      duplicate_product_id: bin.product_id,
      product_id,
    });
    return product_id;
  }

  test('keeps the serial numbers of an issue that was queued before a merge', async ({
    organization,
    bin,
  }) => {
    await mergeIntoNewProduct(organization, bin);
    await organization.technician.applyCommand(
      buildIssue(bin, 1, { serial_numbers: buildSerialEntries(bin, 'A1') }),
    );
    expect(await readSerialNumbers(organization)).toEqual(['A1']);
  });

  test('takes a missing serial number under the part that was kept', async ({ organization, bin }) => {
    const movement = await issueUnits(organization, bin, 2, ['A1']);
    const product_id = await mergeIntoNewProduct(organization, bin);
    await organization.technician.applyCommand(buildAddition({ ...movement, product_id }, 'B2'));
    expect(await readSerialNumbers(organization)).toEqual(['A1', 'B2']);
    expect(await lacksSerialNumbers(organization, movement)).toBe(false);
  });

  test('needs as many serial numbers after a change of unit as before', async ({ organization, bin }) => {
    const movement = await issueUnits(organization, bin, 2, ['A1']);
    await organization.manager.applyCommand(buildUnitChange(bin));
    await organization.technician.applyCommand(buildAddition(movement, 'B2'));
    expect(await lacksSerialNumbers(organization, movement)).toBe(false);
  });
});

describe('parts bought for a job', () => {
  async function buyTwoHeaters(organization, bin) {
    const receipt = await createReadReceipt(organization, {
      lines: [{ description: 'WATER HEATER', qty: 2, unit_cost: 640 }],
    });
    const fields = {
      property_id: organization.propertyId,
      serial_numbers: buildSerialEntries(bin, 'A1', 'B2'),
    };
    await organization.technician.applyCommand(
      buildAcceptReceipt(receipt, fields, [{ product_id: bin.product_id }]),
    );
  }

  test('get the serial numbers of the review', async ({ organization, bin }) => {
    await buyTwoHeaters(organization, bin);
    expect(await readSerialNumbers(organization)).toEqual(['A1', 'B2']);
  });

  test('lose them when the purchase is reversed', async ({ organization, bin }) => {
    await buyTwoHeaters(organization, bin);
    const [purchase] = await organization.findRows('movements', { type: 'receipt_scan' });
    await organization.manager.applyCommand(buildReversal(purchase, 2));
    expect(await readSerialNumbers(organization)).toEqual([]);
  });
});
