import { requestHourlyScoresJob } from '@fti/server/features/score/jobs';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { uploadPhoto, waitForReceiptStatus } from '../support/receipts';
import { readExplanation, waitForScore } from '../support/scores';

/** Uploads a photo with no readable lines to Van 1, and returns the receipt's id once it has failed. */
async function uploadUnreadablePhoto(server, organization, fields = {}) {
  server.receiptReader.reading = { vendor_text: null, lines: [] };
  const { upload, status } = await uploadPhoto(organization.technician, {
    location_id: organization.vanId,
    ...fields,
  });
  expect(status).toBeLessThan(300);
  return (await waitForReceiptStatus(organization, upload.receipt_id, 'failed')).id;
}

test.for([
  { age: { hours: 48 }, expected: 0 },
  { age: { hours: 48, milliseconds: 1 }, expected: 10 },
  { age: { days: 30, milliseconds: -1 }, expected: 10 },
  { age: { days: 30 }, expected: 0 },
])(
  'after $age an open receipt makes C $expected',
  async ({ age, expected }, { server, clock, organization }) => {
    await uploadUnreadablePhoto(server, organization);
    await waitForScore(server, organization);

    clock.advanceTime(age);
    await requestHourlyScoresJob.run(server.services);

    expect(await waitForScore(server, organization)).toMatchObject({ penalty_c: expected });
  },
);

test.for([
  { delay: { hours: 48 }, expected: 0 },
  { delay: { hours: 48, milliseconds: 1 }, expected: 10 },
])(
  'accepting after $delay leaves C at $expected',
  async ({ delay, expected }, { server, clock, organization }) => {
    const receipt_id = await uploadUnreadablePhoto(server, organization);
    clock.advanceTime(delay);

    await organization.technician.applyCommand({
      kind: 'accept_receipt',
      receipt_id,
      reason: 'Not a receipt',
      lines: [],
    });
    clock.advanceTime({ days: 1 });

    expect(await readExplanation(organization)).toMatchObject({ penalty_c: expected });
  },
);

test('a retake does not restart the 48 hours', async ({ server, clock, organization }) => {
  const receipt_id = await uploadUnreadablePhoto(server, organization);
  clock.advanceTime({ hours: 47 });

  await uploadUnreadablePhoto(server, organization, { receipt_id });
  clock.advanceTime({ hours: 2 });

  expect(await readExplanation(organization)).toMatchObject({
    penalty_c: 10,
    receipts: [{ id: receipt_id }],
  });
});
