import { listOwnOpenRejections } from '@fti/mobile/data/queries/rejections';
import { describe, expect } from 'vitest';
import { buildCount } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import {
  buildApproval,
  buildDelivery,
  createSentOrder,
  findOrder,
  LOW_BIN,
  proposeRestock,
} from '../support/orders';
import { createSyncedDevice } from '../support/test-device';
import { createTestOrganization } from '../support/test-organization';

const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin({ quantity: 5 })),
  line: async ({ organization, bin }, provide) =>
    provide((await createSentOrder(organization, [bin], 10))[0]),
});

describe('receiving', () => {
  test('a partial delivery adds stock and leaves the order open', async ({ organization, bin, line }) => {
    await organization.technician.applyCommand(buildDelivery(line, 7));

    expect(await organization.getQuantity(bin)).toBe(12);
    expect(await organization.getRow('orders', line.order_id)).toMatchObject({
      status: 'partially_received',
      closed_at: null,
    });
  });

  test('fractional deliveries close the order without a residue', async ({ organization, bin }) => {
    const [line] = await createSentOrder(organization, [bin], 0.3);

    await organization.technician.pushCommands(Array(3).fill(buildDelivery(line, 0.1)));

    expect(await findOrder(organization, { id: line.order_id })).toMatchObject({
      status: 'closed',
      lines: [{ qty_received: 0.3, closed_at: expect.any(String) }],
    });
  });

  test('the second of two phones that would exceed a line is flagged', async ({
    organization,
    bin,
    line,
  }) => {
    const devices = [
      await createSyncedDevice(organization.technician),
      await createSyncedDevice(organization.manager),
    ];
    for (const device of devices) await device.queueCommand(buildDelivery(line, 7));

    await Promise.all(devices.map((device) => device.synchronize()));

    expect(await organization.getQuantity(bin)).toBe(12);
    expect(devices.flatMap((device) => listOwnOpenRejections(device.snapshot))).toMatchObject([
      { result: { reason: expect.stringContaining('already received 7 × 1/2 in. PEX elbow') } },
    ]);
  });

  test('a delivery with one excessive line moves nothing', async ({ organization, bin }) => {
    const [first, second] = await createSentOrder(organization, [bin, await organization.createBin()], 10);
    const lines = [
      { order_line_id: first.id, qty: 10 },
      { order_line_id: second.id, qty: 11 },
    ];

    await organization.technician.pushCommand({ kind: 'receive_order', order_id: first.order_id, lines });

    expect(await organization.getQuantity(bin)).toBe(5);
  });

  test.for([
    ['a quantity of 0', 0, {}],
    ['a third decimal', 1.005, {}],
    ['a negative quantity with a write-off', -1, { write_off_reason: 'damaged' }],
    ['a blank write-off reason', 7, { write_off_reason: ' ' }],
    ['a negative surplus', 10, { surplus_qty: -1 }],
    ['a surplus on an incomplete line', 7, { surplus_qty: 1 }],
  ])('%s is refused', async ([_name, qty, fields], { organization, line }) => {
    expect(await organization.technician.pushCommand(buildDelivery(line, qty, fields))).toMatchObject({
      code: 'invalid',
    });
  });

  test('a line listed twice is refused', async ({ organization, line }) => {
    const delivery = buildDelivery(line, 2);

    const result = await organization.technician.pushCommand({
      ...delivery,
      lines: [...delivery.lines, ...delivery.lines],
    });

    expect(result.code).toBe('invalid');
  });

  test('a line of another order is refused', async ({ organization, bin, line }) => {
    const [{ order_id }] = await createSentOrder(organization, [bin], 1);

    expect(await organization.technician.pushCommand({ ...buildDelivery(line, 1), order_id })).toMatchObject({
      code: 'not_found',
    });
  });

  test('an approved order cannot be received before it is sent', async ({ organization }) => {
    await organization.createBin(LOW_BIN);
    const proposal = await proposeRestock(organization);
    await organization.manager.applyCommand(buildApproval(proposal));

    expect(await organization.technician.pushCommand(buildDelivery(proposal.lines[0], 8))).toMatchObject({
      code: 'conflict',
    });
  });

  test.for(['otherVanId', 'warehouseId'])(
    'a technician cannot receive for %s',
    async (name, { organization }) => {
      const bin = await organization.createBin({ location_id: organization[name] });
      const [line] = await createSentOrder(organization, [bin], 10);

      expect(await organization.technician.pushCommand(buildDelivery(line, 1))).toMatchObject({
        code: 'location_unavailable',
      });
    },
  );

  test('a write-off is a movement of 0 that links to its line', async ({ organization, bin, line }) => {
    await organization.technician.applyCommand(buildDelivery(line, 0, { write_off_reason: 'canceled' }));

    expect(await organization.getQuantity(bin)).toBe(5);
    expect(await organization.findRows('movements', { order_line_id: line.id })).toMatchObject([
      { type: 'write_off', qty_delta: 0, reason: 'canceled' },
    ]);
  });

  test('a surplus is a found adjustment outside the line', async ({ organization, line }) => {
    await organization.technician.applyCommand(buildDelivery(line, 10, { surplus_qty: 2 }));

    expect(await organization.getRow('order_lines', line.id)).toMatchObject({ qty_received: 10 });
    expect(await organization.findRows('movements', { type: 'adjust' })).toMatchObject([
      { qty_delta: 2, reason: 'found', order_line_id: null },
    ]);
  });

  test('a delivery that a count already found adds no stock', async ({ organization, clock, bin, line }) => {
    clock.advanceTime({ hours: 1 });
    await organization.technician.applyCommand(buildCount(bin, 15, clock.now().toISOString()));
    const [countLine] = await organization.findRows('count_lines');
    clock.advanceTime({ hours: 1 });

    await organization.technician.applyCommand({
      ...buildDelivery(line, 10),
      already_counted_line_ids: [countLine.id],
    });

    expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 15, last_count_variance: 0 });
  });
});

describe('reading online', () => {
  test('an order that devices no longer keep is still readable', async ({ organization, clock, line }) => {
    await organization.technician.applyCommand(buildDelivery(line, 10));
    clock.advanceTime({ days: 31 });

    const response = await organization.technician.request('GET', `/api/orders/${line.order_id}`);

    expect((await organization.technician.pullPage()).changes.orders).toEqual([]);
    expect(response.json()).toMatchObject({ order: { status: 'closed' }, lines: [{ qty_received: 10 }] });
  });

  test("another van's technician and another organization see no order", async ({
    server,
    organization,
    line,
  }) => {
    await organization.technician.applyCommand(buildDelivery(line, 10));

    for (const member of [organization.otherTechnician, (await createTestOrganization(server)).admin]) {
      expect((await member.request('GET', `/api/orders/${line.order_id}`)).statusCode).toBe(404);
      expect((await member.request('GET', '/api/past-orders')).json().orders).toEqual([]);
    }
  });

  test('paging lists each past order once, without opening stock', async ({ organization, bin }) => {
    const orderIds = [];
    for (let index = 0; index < 26; index++) {
      const [line] = await createSentOrder(organization, [bin], 1);
      await organization.technician.applyCommand(buildDelivery(line, 1));
      orderIds.push(line.order_id);
    }

    const firstPage = (await organization.manager.request('GET', '/api/past-orders')).json();
    const lastPage = (
      await organization.manager.request('GET', `/api/past-orders?before=${firstPage.next_before}`)
    ).json();

    expect([...firstPage.orders, ...lastPage.orders].map(({ order }) => order.id).sort()).toEqual(
      orderIds.sort(),
    );
    expect(lastPage.next_before).toBeNull();
  });
});
