import { listOwnOpenRejections } from '@fti/mobile/data/queries/rejections';
import { expect } from 'vitest';
import { test as baseTest } from '../support/fixtures';
import { buildReversal } from '../support/movement-commands';
import { buildDelivery, createSentOrder } from '../support/orders';
import { createSyncedDevice } from '../support/test-device';

const OVERLAP_REASON = 'Max Manager already received 2 × 1/2 in. PEX elbow on this order';
const WRITE_OFF = { write_off_reason: 'short shipped' };

/** `line` orders 6 for the empty `bin`. */
const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin({ quantity: 0 })),
  line: async ({ organization, bin }, provide) => provide((await createSentOrder(organization, [bin], 6))[0]),
});

test("an offline delivery that missed a colleague's is rejected with their name", async ({
  organization,
  line,
}) => {
  const device = await createSyncedDevice(organization.technician);
  await device.queueCommand(buildDelivery(line, 2, WRITE_OFF));
  await organization.manager.applyCommand(buildDelivery(line, 2));

  await device.synchronize();

  expect(listOwnOpenRejections(device.snapshot)).toMatchObject([{ result: { reason: OVERLAP_REASON } }]);
  expect(await organization.getRow('order_lines', line.id)).toMatchObject({
    qty_received: 2,
    qty_written_off: 0,
  });
});

test('the rejection names only the delivery that was missed', async ({ organization, line, clock }) => {
  await organization.admin.applyCommand(buildDelivery(line, 1));
  clock.advanceTime({ hours: 1 });
  await organization.manager.applyCommand(buildDelivery(line, 2));

  const result = await organization.technician.pushCommand(buildDelivery(line, 2, { seen_received_qty: 1 }));

  expect(result.reason).toBe(OVERLAP_REASON);
});

test('a delivery from version 1.0.0 is compared with its last pull', async ({
  organization,
  line,
  clock,
}) => {
  const not_before = clock.now().toISOString();
  clock.advanceTime({ hours: 1 });
  await organization.manager.applyCommand(buildDelivery(line, 2));
  clock.advanceTime({ hours: 1 });

  const result = await organization.technician.pushCommand({
    ...buildDelivery(line, 2, WRITE_OFF),
    not_before,
  });

  expect(result.reason).toBe(OVERLAP_REASON);
});

test('two offline deliveries of one device both apply', async ({ organization, bin, line }) => {
  const device = await createSyncedDevice(organization.technician);
  await device.queueCommand(buildDelivery(line, 2));
  await device.queueCommand(buildDelivery(line, 3));

  await device.synchronize();

  expect(await organization.getQuantity(bin)).toBe(5);
});

test('a write-off does not grow because a delivery was reversed', async ({ organization, line }) => {
  await organization.technician.applyCommand(buildDelivery(line, 2));
  const [delivery] = await organization.findRows('movements', { order_line_id: line.id });
  await organization.manager.applyCommand(buildReversal(delivery, 2));

  const result = await organization.technician.pushCommand(
    buildDelivery(line, 0, { ...WRITE_OFF, seen_received_qty: 2 }),
  );

  expect(result.reason).toBe(
    'An earlier delivery of 1/2 in. PEX elbow no longer counts. Check what to write off.',
  );
});
