import { sumUrgentQuantity } from '@fti/domain/orders/line-requests';
import { allocateStock, findPickLines } from '@fti/domain/orders/pick-list';
import { expect } from 'vitest';
import { test as baseTest } from '../support/fixtures';
import { createApprovedLines, readPageTexts } from '../support/purchasing';
import { buildRequest } from '../support/requests';
import { createSyncedDevice } from '../support/test-device';

/** The warehouse's `bin` holds 6. Van 2 is listed for 5, and then Van 1, on `line`, for 8. */
const test = baseTest.extend({
  bin: async ({ organization }, provide) =>
    provide(await organization.createBin({ location_id: organization.warehouseId, quantity: 6 })),
  async line({ organization, bin: { product_id, location_id: warehouse_id }, clock }, provide) {
    async function listLine(locationId, qty) {
      const [line] = await createApprovedLines(organization, [{ product_id, qty }], locationId);
      await organization.manager.applyCommand({
        kind: 'pick_from_warehouse',
        warehouse_id,
        order_line_ids: [line.id],
      });
      clock.advanceTime({ minutes: 1 });
      return line;
    }
    await listLine(organization.otherVanId, 5);
    await provide(await listLine(organization.vanId, 8));
  },
});

async function readAllocations({ manager, warehouseId }) {
  const { snapshot } = await createSyncedDevice(manager);
  return allocateStock(snapshot, warehouseId, findPickLines(snapshot, warehouseId)).map(
    ({ line, bin, qty, isUrgent }) => [line.recipient_name, bin ? qty : -qty, isUrgent],
  );
}

test('only the units that are needed today go before an earlier order', async ({ organization, line }) => {
  await organization.technician.applyCommand(buildRequest(line, 2, { is_urgent: true }));

  expect(await readAllocations(organization)).toEqual([
    ['Van 1', 2, true],
    ['Van 2', 4, false],
    ['Van 2', -1, false],
    ['Van 1', -6, false],
  ]);
});

test('the printed list marks a part that is needed today', async ({ organization, line }) => {
  const { technician, manager, warehouseId } = organization;
  await technician.applyCommand(buildRequest(line, 2, { is_urgent: true }));

  const response = await manager.request('GET', `/api/locations/${warehouseId}/pick-list`);

  expect((await readPageTexts(response.rawPayload)).join(' ')).toContain('NEEDED TODAY');
});

test.for([
  [1, 3],
  [3, 2],
  [5, 0],
])(
  'a handover of %i leaves %i urgent, in the database and on a device, after requests for 2 and for 3 today',
  async ([qty, expectedQuantity], { organization, bin, line: { id, order_id, ...line } }) => {
    await organization.technician.pushCommands([
      buildRequest(line, 2),
      buildRequest(line, 3, { is_urgent: true }),
    ]);

    await organization.manager.applyCommand({
      kind: 'hand_over_order',
      order_id,
      lines: [{ order_line_id: id, from_bin_id: bin.id, qty, seen_remaining_qty: 8 }],
    });

    expect(await organization.findRows('pick_lines', { order_id })).toMatchObject([
      { urgent_qty: expectedQuantity },
    ]);
    expect(sumUrgentQuantity(await organization.getRow('order_lines', id))).toBe(expectedQuantity);
  },
);
