import { describe, expect } from 'vitest';
import { JOB, markBilled, readBilling } from '../support/billing';
import { test as baseTest } from '../support/fixtures';
import { buildCorrection } from '../support/movement-commands';
import { createHeaterBin, issueUnits } from '../support/serial-numbers';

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

  test('does not name the unit that stays when it is a credit', async ({ organization, installHeaters }) => {
    const movement = await installHeaters('A1', 'B2');
    await markBilled(organization.manager, JOB);
    await organization.technician.applyCommand(buildCorrection(movement, 1));
    expect(await readLineSerials(organization)).toEqual([[]]);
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
