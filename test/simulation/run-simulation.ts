import assert from 'node:assert/strict';
import { SeededRandom } from '../../dev/seeded-random';
import { buildAdjust, buildIssue } from '../support/commands';
import { createSyncedDevice } from '../support/test-device';
import { createTestOrganization } from '../support/test-organization';
import { FaultyNetwork } from './faulty-network';

const STEP_COUNT = 120;
const OPENING_QUANTITY = 12;

async function queueRandomCommand({ random, bins, actions }, device) {
  const bin = random.pickItem(bins);
  const delta = random.pickItem([-3, -2, -1, -1, 2]);
  const clientId = random.nextId();
  const command = delta < 0 ? buildIssue(bin, -delta) : buildAdjust(bin, delta);
  try {
    await device.queueCommand({ ...command, client_id: clientId });
    actions.push({ clientId, binId: bin.id, delta });
  } catch (error) {
    if (error.code !== 'insufficient_stock') throw error;
  }
}

async function verifyOutcome({ organization, bins, devices, actions }) {
  const statuses = new Map(
    (await organization.findRows('command_results')).map((result) => [result.id, result.status]),
  );
  for (const { clientId } of actions) {
    assert.ok(statuses.has(clientId), `Command ${clientId} was neither applied nor flagged`);
    const movements = await organization.findRows('movements', { client_id: clientId });
    assert.equal(
      movements.length,
      statuses.get(clientId) === 'applied' ? 1 : 0,
      `Movement count of command ${clientId}`,
    );
  }
  for (const bin of bins) {
    const expectedQuantity = actions
      .filter((action) => action.binId === bin.id && statuses.get(action.clientId) === 'applied')
      .reduce((quantity, action) => quantity + action.delta, OPENING_QUANTITY);
    assert.equal(await organization.getQuantity(bin), expectedQuantity, `Server quantity of bin ${bin.id}`);
    for (const device of devices)
      assert.equal(device.getQuantity(bin), expectedQuantity, `Device quantity of bin ${bin.id}`);
  }
}

/** Runs one seeded schedule against `server`, which needs a manual clock. Returns the number of confirmed actions. */
export async function runSimulation(server, seed) {
  const random = new SeededRandom(seed);
  const network = new FaultyNetwork(random);
  const organization = await createTestOrganization(server, { generateId: () => random.nextId() });
  const bins = [
    await organization.createBin({ quantity: OPENING_QUANTITY }),
    await organization.createBin({ quantity: OPENING_QUANTITY }),
  ];
  const devices = [];
  for (const member of [organization.technician, organization.technician, organization.manager]) {
    devices.push(await createSyncedDevice(member, { fetch: network.fetch }));
  }
  const state = { random, organization, bins, devices, actions: [] };

  network.isReliable = false;
  for (let step = 0; step < STEP_COUNT; step++) {
    server.clock.advanceTime({ seconds: random.nextInteger(1, 40) });
    const device = random.pickItem(devices);
    const operation = random.pickItem(['queue', 'queue', 'queue', 'sync', 'sync', 'restart']);
    if (operation === 'queue') await queueRandomCommand(state, device);
    else if (operation === 'sync') await device.synchronize();
    else await device.restart();
  }

  network.isReliable = true;
  for (const device of [...devices, ...devices]) assert.equal(await device.synchronize(), undefined);
  await verifyOutcome(state);
  return state.actions.length;
}
