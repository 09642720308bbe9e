import { randomUUID } from 'node:crypto';
import { OutboxPusher } from '@fti/mobile/data/sync/outbox-pusher';
import { describe, expect, vi } from 'vitest';
import { ManualClock } from '../../dev/stand-ins/manual-clock';
import { buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { createSyncedDevice } from '../support/test-device';

const test = baseTest.extend({
  bin: async ({ organization }, provide) => provide(await organization.createBin({ quantity: 5 })),
  deviceClock: ({ clock }, provide) => provide(new ManualClock(clock.now())),
  device: async ({ organization, deviceClock, bin: _bin }, provide) =>
    provide(await createSyncedDevice(organization.manager, { clock: deviceClock })),
});

function pushWithoutPull({ client }) {
  return new OutboxPusher(client.api, client.replica).pushQueuedCommands();
}

describe('a change is shown once', () => {
  test('when its result expired before the device pulled it', async ({
    organization,
    clock,
    device,
    bin,
  }) => {
    await device.queueCommand(buildIssue(bin, 2));
    await pushWithoutPull(device);
    await device.client.signOut();
    clock.advanceTime({ days: 31 });
    await device.signIn(organization.manager);
    const shownQuantities = new Set();
    device.client.replica.snapshot.subscribe(() => shownQuantities.add(device.getQuantity(bin)));

    await device.synchronize();

    expect([...shownQuantities]).toEqual([3]);
  });

  test('to a reader that runs while a pull is being applied', async ({ device, bin }) => {
    await device.queueCommand(buildIssue(bin, 2));
    await pushWithoutPull(device);
    const { pulledRows } = device.client.replica.shownRows;
    const putRow = pulledRows.putRow.bind(pulledRows);
    const pendingCounts = new Set();
    vi.spyOn(pulledRows, 'putRow').mockImplementation((table, row) => {
      putRow(table, row);
      // React renders a store update in a microtask.
      queueMicrotask(() => pendingCounts.add(device.snapshot.pendingCommands.length));
    });

    await device.synchronize();

    expect([...pendingCounts]).toEqual([0]);
  });
});

describe("a device's commands keep their order", () => {
  /** Queues an issue while the device's clock is 90 s ahead, which is too little for the server to correct. */
  async function queueWithFastClock({ clock, deviceClock, device, bin }, qty) {
    const client_id = randomUUID();
    deviceClock.advanceTime({ seconds: 90 });
    await device.queueCommand(buildIssue(bin, qty, { client_id }));
    deviceClock.advanceTime({ seconds: -80 });
    clock.advanceTime({ seconds: 100 });
    await device.restart();
    await pushWithoutPull(device);
    return client_id;
  }

  async function expectLaterTime(organization, laterId, earlierId) {
    const getTimeMs = async (id) =>
      Date.parse((await organization.getRow('command_results', id)).occurred_at);
    expect(await getTimeMs(laterId)).toBeGreaterThan(await getTimeMs(earlierId));
  }

  test('when one needs a connection', async ({ organization, clock, deviceClock, device, bin }) => {
    const earlierId = await queueWithFastClock({ clock, deviceClock, device, bin }, 1);
    const client_id = randomUUID();

    await device.client.sendCommand({
      kind: 'update_property',
      client_id,
      property_id: organization.propertyId,
      archived: true,
    });

    await expectLaterTime(organization, client_id, earlierId);
  });

  test('when the earlier one has left the outbox', async ({
    organization,
    clock,
    deviceClock,
    device,
    bin,
  }) => {
    await organization.technician.applyCommand(buildIssue(bin, 3));
    const rejectedId = await queueWithFastClock({ clock, deviceClock, device, bin }, 4);
    const client_id = randomUUID();
    await device.queueCommand(buildIssue(bin, 1, { client_id }));
    await organization.manager.applyCommand({ kind: 'discard_rejection', rejected_client_id: rejectedId });

    await device.synchronize();

    await expectLaterTime(organization, client_id, rejectedId);
  });
});
