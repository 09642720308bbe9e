import assert from 'node:assert/strict';
import { SeededRandom } from '../../../dev/seeded-random';
import { readReportPreview, readReportRows } from '../../support/reports';
import { createTestOrganization } from '../../support/test-organization';
import { createRunError, startTrace } from '../run-simulation';
import { runShelfEvent } from './events';
import { completeTask, resolveFlags } from './paperwork';
import { Person } from './person';
import { CATALOG_COST, OPENING_QUANTITY, World } from './world';

const DEFAULT_STEP_COUNT = 200;
/** A later count corrects a wrong bin, so one check at the end would miss most faults. */
const STEPS_BETWEEN_CHECKS = 40;
const PRODUCT_NAMES = ['PEX elbow', 'Ball valve'];

async function createShelfSimulation(server, seed, trace) {
  const random = new SeededRandom(`shelf ${seed}`);
  const organization = await createTestOrganization(server, { generateId: () => random.nextId() });
  const { vanId, otherVanId } = organization;
  const world = new World(server.clock);
  for (const productName of PRODUCT_NAMES) {
    const productId = await organization.createProduct({ name: productName, unit_cost: CATALOG_COST });
    for (const locationId of [vanId, otherVanId]) {
      const { id, quantity } = await organization.createBin({
        location_id: locationId,
        product_id: productId,
        quantity: OPENING_QUANTITY,
      });
      world.shelves.push({ id, locationId, productId, productName, quantity });
    }
  }
  const locationIdsByName = {
    manager: [vanId, otherVanId],
    technician: [vanId],
    otherTechnician: [otherVanId],
  };
  const people = Object.entries(locationIdsByName).map(
    ([name, locationIds]) => new Person({ name, member: organization[name], locationIds, world, random }),
  );
  const propertyIds = [organization.propertyId, await organization.createProperty('Lopez house')];
  for (const person of people) await person.signIn();
  const paperwork = { papers: [], pendingTasks: [], tasksByClientId: new Map() };
  return {
    server,
    random,
    trace,
    organization,
    world,
    people,
    manager: people[0],
    propertyIds,
    ...paperwork,
  };
}

async function finishPaperwork(simulation) {
  for (const task of simulation.pendingTasks.splice(0)) await completeTask(simulation, task);
  for (const person of simulation.people) {
    if (person.openCount) await person.confirmCount();
  }
  await resolveFlags(simulation);
}

async function checkBooks({ organization, world }) {
  for (const shelf of world.shelves) {
    const quantity = await organization.getQuantity(shelf);
    assert.ok(
      quantity === shelf.quantity,
      `Bin ${shelf.id} is booked as ${quantity}, but its shelf holds ${shelf.quantity}`,
    );
  }
  const usageRows = await readReportRows(organization, 'usage', { group_by: 'property' });
  assert.deepEqual(new Map(usageRows.map((row) => [row.property_id, row.value])), world.costsByPropertyId);
  const { totals: spend } = await readReportPreview(organization, 'spend');
  const { totals: flows } = await readReportPreview(organization, 'reconciliation');
  assert.deepEqual(
    { spent: spend.value, bought: flows.bought_value, returned: 0 - flows.returned_value },
    { spent: world.spentAmount, bought: world.spentAmount, returned: world.returnedAmount },
  );
}

/** Like `runSimulation`, but lets people work on physical shelves, and compares the books with those. */
export async function runShelfSimulation(server, seed, { stepCount = DEFAULT_STEP_COUNT, onTraceLine } = {}) {
  const trace = startTrace(server, onTraceLine);
  const simulation = await createShelfSimulation(server, seed, trace);
  try {
    for (let step = 1; step <= stepCount; step++) {
      await runShelfEvent(simulation);
      if (step % STEPS_BETWEEN_CHECKS !== 0 && step < stepCount) continue;
      await finishPaperwork(simulation);
      await checkBooks(simulation);
    }
    return { trace };
  } catch (error) {
    throw createRunError(error, trace, `--model shelf --seed ${seed} --steps ${stepCount}`);
  }
}
