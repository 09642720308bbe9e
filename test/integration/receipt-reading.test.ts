import { requeueStalledReadings } from '@fti/server/features/receipts/reading-queue';
import { afterEach, expect, onTestFinished, vi } from 'vitest';
import { buildAdjust } from '../support/commands';
import { test } from '../support/fixtures';
import { createReadReceipt, uploadPhoto, waitForReceiptStatus } from '../support/receipts';

const LINE = { description: '1/2in PEX elbow', qty: 4, unit_cost: 1.25 };
const READING = { vendor_text: 'Supply Depot', subtotal: 5, total: 5.41, lines: [LINE] };

afterEach(() => vi.restoreAllMocks());

async function uploadReceipt({ technician, vanId }) {
  return (await uploadPhoto(technician, { location_id: vanId })).upload.receipt_id;
}

/** Uploads a receipt whose first reading hangs. `finishReading` lets that job run to its end. */
async function startHungReading(server, organization) {
  let releaseReader;
  const reading = new Promise(
    (resolve) => (releaseReader = () => resolve({ ...READING, vendor_text: 'Late' })),
  );
  const readReceipt = vi.spyOn(server.receiptReader, 'readReceipt').mockClear().mockReturnValueOnce(reading);
  onTestFinished(releaseReader);
  const receiptId = await uploadReceipt(organization);
  await expect.poll(() => readReceipt.mock.calls).toHaveLength(1);

  async function finishReading() {
    releaseReader();
    await expect
      .poll(() => server.query("select from graphile_worker.jobs where task_identifier = 'read_receipt'"))
      .toEqual([]);
  }
  return { receiptId, finishReading };
}

test('a reading is stored with its lines matched to the catalog', async ({ organization }) => {
  const product_id = await organization.createProduct();

  expect(await createReadReceipt(organization, READING)).toMatchObject({
    ...READING,
    lines: [{ ...LINE, product_id, match_source: 'name', accepted: false }],
  });
});

test('a product created since the previous receipt is matched', async ({ organization }) => {
  await createReadReceipt(organization, READING);
  const product_id = await organization.createProduct();

  expect((await createReadReceipt(organization, READING)).lines).toMatchObject([{ product_id }]);
});

test('a line that the database cannot store loses no other line', async ({ organization }) => {
  const lines = [
    { ...LINE, unit_cost: 1e12 },
    { ...LINE, qty: NaN },
    { ...LINE, description: 'WAX\0RING' },
  ];

  expect((await createReadReceipt(organization, { lines })).lines).toMatchObject([
    { description: 'WAX RING' },
  ]);
});

test('a receipt fails after three attempts', async ({ server, organization }) => {
  const readReceipt = vi
    .spyOn(server.receiptReader, 'readReceipt')
    .mockRejectedValue(new Error('Unreadable'));

  await waitForReceiptStatus(organization, await uploadReceipt(organization), 'failed');

  expect(readReceipt).toHaveBeenCalledTimes(3);
});

test('a reading whose worker stops responding is started again', async ({ server, organization, clock }) => {
  const { receiptId, finishReading } = await startHungReading(server, organization);
  server.receiptReader.reading = READING;
  clock.advanceTime({ minutes: 5 });

  await requeueStalledReadings(server.services);

  expect(await waitForReceiptStatus(organization, receiptId, 'review')).toMatchObject({
    reading_attempt_count: 2,
  });
  await finishReading();
});

test('a late reading does not overwrite an accepted receipt', async ({ server, organization }) => {
  const { receiptId, finishReading } = await startHungReading(server, organization);
  await organization.technician.applyCommand({
    kind: 'accept_receipt',
    receipt_id: receiptId,
    lines: [],
    reason: 'Not a receipt',
  });

  await finishReading();

  expect(await organization.getRow('receipts', receiptId)).toMatchObject({
    status: 'accepted',
    vendor_text: null,
  });
  expect(await organization.findRows('receipt_lines')).toEqual([]);
});

test('a late reading does not overwrite a retake', async ({ server, organization }) => {
  const { receiptId, finishReading } = await startHungReading(server, organization);
  await createReadReceipt(organization, READING, { receipt_id: receiptId });

  await finishReading();

  expect((await organization.getRow('receipts', receiptId)).vendor_text).toBe('Supply Depot');
});

test('a backlog of readings does not hold up the score', async ({ server, organization }) => {
  const bin = await organization.createBin();
  vi.spyOn(server.receiptReader, 'readReceipt').mockReturnValue(
    new Promise((resolve) => onTestFinished(() => resolve(READING))),
  );
  for (let count = 0; count < 8; count++) await uploadReceipt(organization);

  await organization.technician.applyCommand(buildAdjust(bin, -1));

  await expect.poll(async () => (await organization.getRow('locations', organization.vanId)).score).toBe(75);
});
