import { describe, expect } from 'vitest';
import { JOB, markBilled, readBilling } from '../support/billing';
import { test as baseTest } from '../support/fixtures';
import { buildCorrection, buildReversal } from '../support/movement-commands';
import { buildAcceptReceipt, createReadReceipt } from '../support/receipts';
import { buildSerialEntries, createHeaterBin, issueUnits } from '../support/serial-numbers';

const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await createHeaterBin(organization)),
  installHeaters: ({ organization, bin }, provide) =>
    provide((...serialNumbers) => issueUnits(organization, bin, serialNumbers.length, serialNumbers, JOB)),
});

async function readLineSerials({ manager }) {
  return (await readBilling(manager, 'detail', JOB)).unbilled_lines.map((line) => line.serial_numbers);
}

async function readCsv({ manager }, query = '') {
  return (await manager.request('GET', `/api/billing/lines?${query}`)).body.trim();
}

test("a job's parts have the serial numbers of all trips", async ({ organization, installHeaters }) => {
  await installHeaters('A1');
  await markBilled(organization.manager, JOB);
  await installHeaters('B2');
  const { parts } = await readBilling(organization.manager, 'detail', JOB);
  expect(parts.flatMap((part) => part.serial_numbers).sort()).toEqual(['A1', 'B2']);
});

test('an issue says that it lacks a serial number', async ({ organization, bin }) => {
  await issueUnits(organization, bin, 2, ['A1'], JOB);
  const { issues } = await readBilling(organization.manager, 'detail', JOB);
  expect(issues).toMatchObject([{ lacks_serial_numbers: true }]);
});

describe('an unbilled line', () => {
  test('has only the serial numbers of the difference', async ({ organization, installHeaters }) => {
    await installHeaters('A1');
    await markBilled(organization.manager, JOB);
    await installHeaters('B2', 'C3');
    expect(await readLineSerials(organization)).toEqual([['B2', 'C3']]);
  });

  test('loses those of an issue that moved to another job', async ({ organization, installHeaters }) => {
    const { issue_id } = await installHeaters('A1');
    await installHeaters('B2');
    await organization.technician.applyCommand({
      kind: 'correct_issue',
      issue_id,
      job_number: 'WO-8',
      lines: [],
    });
    expect(await readLineSerials(organization)).toEqual([['B2']]);
  });

  test('keeps them after its part is merged', async ({ organization, bin, installHeaters }) => {
    await installHeaters('A1');
    await organization.manager.applyCommand({
      kind: 'merge_products',
      duplicate_product_id: bin.product_id,
      product_id: await organization.createProduct({ name: 'Heater, 50 gal.' }),
    });
    expect(await readLineSerials(organization)).toEqual([['A1']]);
  });
});

describe('a credit', () => {
  function moveIssue({ technician }, { issue_id }, job_number) {
    return technician.applyCommand({ kind: 'correct_issue', issue_id, job_number, lines: [] });
  }

  function changeSerials({ technician }, bin, command, { removed = [], added = [] }) {
    return technician.applyCommand({
      ...command,
      removed_serial_numbers: buildSerialEntries(bin, ...removed),
      added_serial_numbers: buildSerialEntries(bin, ...added),
    });
  }

  test('names the unit that went back', async ({ organization, bin, installHeaters }) => {
    const movement = await installHeaters('A1', 'B2');
    await markBilled(organization.manager, JOB);
    await changeSerials(organization, bin, buildCorrection(movement, 1), { removed: ['A1'] });
    expect(await readLineSerials(organization)).toEqual([['A1']]);
  });

  test('does not name a serial number that was mistyped', async ({ organization, bin, installHeaters }) => {
    const movement = await installHeaters('AI', 'B2');
    await markBilled(organization.manager, JOB);
    await changeSerials(organization, bin, buildCorrection(movement, 2), { removed: ['AI'], added: ['A1'] });
    await changeSerials(organization, bin, buildCorrection(movement, 1), { removed: ['B2'] });
    expect(await readLineSerials(organization)).toEqual([['B2']]);
  });

  test('does not name the unit of an earlier credit', async ({ organization, installHeaters }) => {
    const movement = await installHeaters('A1', 'B2');
    for (const qty of [1, 0]) {
      await markBilled(organization.manager, JOB);
      await organization.technician.applyCommand(buildCorrection(movement, qty));
    }
    expect(await readLineSerials(organization)).toEqual([['A1']]);
  });

  test('does not name a unit that was never billed', async ({ organization, installHeaters }) => {
    const billedMovement = await installHeaters('A1');
    await markBilled(organization.manager, JOB);
    for (const movement of [billedMovement, await installHeaters('B2')])
      await organization.technician.applyCommand(buildCorrection(movement, 0));
    expect(await readLineSerials(organization)).toEqual([['A1']]);
  });

  test('names the unit of a purchase that was reversed', async ({ organization, bin }) => {
    const { manager, technician, propertyId } = organization;
    const receipt = await createReadReceipt(organization, {
      lines: [{ description: 'Water heater', qty: 2, unit_cost: 640 }],
    });
    const fields = { ...JOB, property_id: propertyId, serial_numbers: buildSerialEntries(bin, 'A1', 'B2') };
    await technician.applyCommand(buildAcceptReceipt(receipt, fields, [{ product_id: bin.product_id }]));
    await markBilled(manager, JOB);
    const [purchase] = await organization.findRows('movements', { type: 'receipt_scan' });
    await manager.applyCommand(buildReversal(purchase, 1));
    expect(await readLineSerials(organization)).toEqual([['B2']]);
  });

  test('names the units that moved to another job', async ({ organization, installHeaters }) => {
    const movement = await installHeaters('A1', 'B2');
    await markBilled(organization.manager, JOB);
    await moveIssue(organization, movement, 'WO-8');
    expect(await readLineSerials(organization)).toEqual([['A1', 'B2']]);
  });

  test('does not name a unit that moved away and back', async ({ organization, installHeaters }) => {
    const movement = await installHeaters('A1', 'B2');
    await markBilled(organization.manager, JOB);
    for (const jobNumber of ['WO-8', 'WO-7']) await moveIssue(organization, movement, jobNumber);
    await organization.technician.applyCommand(buildCorrection(movement, 1));
    expect(await readLineSerials(organization)).toEqual([['B2']]);
  });
});

describe('the CSV', () => {
  test('has the unbilled serial numbers', async ({ organization, installHeaters }) => {
    await installHeaters('A1', 'B2');
    expect(await readCsv(organization)).toMatch(/,1200,"A1, B2"$/);
  });

  test('of a bill has those that were billed', async ({ organization, installHeaters }) => {
    await installHeaters('A1');
    const billId = await markBilled(organization.manager, JOB);
    await installHeaters('B2');
    expect(await readCsv(organization, `bill_id=${billId}`)).toMatch(/,600,A1$/);
  });
});
