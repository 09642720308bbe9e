import { buildReturn } from '../../support/returns';
import { pickWeighted } from '../pick-weighted';
import { completeTask, createDeliveryTask, createReceiptTask } from './paperwork';
import { CATALOG_COST } from './world';

const HOUR_MS = 3_600_000;
const LATE_PROBABILITY = 0.5;

/** Two unrecorded events on one shelf can cancel in a count, which then has no variance to ask about. */
function isRecorded({ pendingTasks }, shelf) {
  return !pendingTasks.some(({ event }) => event.shelves.includes(shelf));
}

/** Each task is done at once or left for later. */
async function scheduleTasks(simulation, ...tasks) {
  for (const task of tasks) {
    simulation.server.clock.advanceTime({ minutes: 1 });
    if (simulation.random.nextBoolean(LATE_PROBABILITY)) simulation.pendingTasks.push(task);
    else await completeTask(simulation, task);
  }
}

function pickPerson({ people, random }, shelf) {
  return random.pickItem(people.filter(({ locationIds }) => locationIds.includes(shelf.locationId)));
}

function pickTakenQuantity({ random }, shelf) {
  return random.nextInteger(1, Math.min(shelf.quantity, 6));
}

function installParts(simulation, shelf, person) {
  const { world, random, propertyIds } = simulation;
  const qty = pickTakenQuantity(simulation, shelf);
  const property_id = random.pickItem(propertyIds);
  world.chargeJob(property_id, qty * CATALOG_COST);
  const buildCommand = () => ({ kind: 'issue', property_id, lines: [{ bin_id: shelf.id, qty }] });
  return scheduleTasks(simulation, { person, event: world.moveParts([shelf, -qty]), buildCommand });
}

function damageParts(simulation, shelf, person) {
  const buildCommand = () => ({ kind: 'adjust', bin_id: shelf.id, qty_delta: -1, reason: 'damaged' });
  return scheduleTasks(simulation, { person, event: simulation.world.moveParts([shelf, -1]), buildCommand });
}

function returnParts(simulation, shelf, person) {
  const { world } = simulation;
  const qty = pickTakenQuantity(simulation, shelf);
  world.returnedAmount += qty * CATALOG_COST;
  const buildCommand = () => buildReturn(shelf, qty);
  return scheduleTasks(simulation, { person, event: world.moveParts([shelf, -qty]), buildCommand });
}

async function carryParts(simulation, shelf) {
  const { world, manager } = simulation;
  const destination = world.shelves.find(
    (other) => other !== shelf && other.productId === shelf.productId && isRecorded(simulation, other),
  );
  if (!destination) return;
  const qty = pickTakenQuantity(simulation, shelf);
  const buildCommand = () => ({
    kind: 'transfer',
    to_location_id: destination.locationId,
    lines: [{ bin_id: shelf.id, qty }],
  });
  await scheduleTasks(simulation, {
    person: manager,
    event: world.moveParts([shelf, -qty], [destination, qty]),
    buildCommand,
  });
}

/** Returns the supplier's document of a purchase, and the event in which its parts reach `shelf` or a job. */
function payForParts({ world, random, papers }, shelf, fields) {
  const qty = random.nextInteger(1, 9);
  const paper = {
    shelf,
    qty,
    vendor_text: random.pickItem(['Supply Depot', 'Northside Pipe', 'Ace']),
    receiptIds: [],
    ...fields,
  };
  papers.push(paper);
  world.spentAmount += qty * paper.unit_cost;
  if (paper.propertyId) world.chargeJob(paper.propertyId, qty * paper.unit_cost);
  return { paper, event: world.moveParts([shelf, paper.propertyId ? 0 : qty]) };
}

/** Half of the receipts are sent again, as the same picture or as another. */
function buyParts(simulation, shelf, person) {
  const { random, propertyIds } = simulation;
  const purchase = payForParts(simulation, shelf, {
    // Quarters are exact in the model's floating-point arithmetic.
    unit_cost: random.nextInteger(5, 400) / 4,
    propertyId: random.nextBoolean(0.4) ? random.pickItem(propertyIds) : undefined,
  });
  const photoId = random.nextId();
  const copy = {
    person: pickPerson(simulation, shelf),
    photoId: random.pickItem([photoId, random.nextId()]),
  };
  const senders = [{ person, photoId }, ...(random.nextBoolean(0.5) ? [copy] : [])];
  return scheduleTasks(
    simulation,
    ...senders.map((sender) => createReceiptTask(simulation, { ...purchase, ...sender })),
  );
}

/** An order arrives. Up to two people receive it, and somebody may accept its invoice as a receipt. */
async function deliverOrder(simulation, shelf) {
  const { organization, random } = simulation;
  const recordKinds = random.pickItems(['delivery', 'delivery', 'invoice'], random.nextInteger(1, 3));
  // Only an invoice can tell the app that the price differs from the order's.
  const unit_cost = CATALOG_COST + (recordKinds.includes('invoice') ? 0.25 : 0);
  const purchase = payForParts(simulation, shelf, { unit_cost, orderId: random.nextId() });
  await organization.admin.applyCommand({
    kind: 'create_external_order',
    client_id: random.nextId(),
    order_id: purchase.paper.orderId,
    location_id: shelf.locationId,
    lines: [{ product_id: shelf.productId, qty: purchase.paper.qty }],
  });
  const tasks = recordKinds.map((kind) => {
    const record = { ...purchase, person: pickPerson(simulation, shelf) };
    return kind === 'delivery'
      ? createDeliveryTask(record)
      : createReceiptTask(simulation, { ...record, photoId: random.nextId() });
  });
  await scheduleTasks(simulation, ...tasks);
}

/** Takes the next step of the person's count. */
function continueCount(_simulation, shelf, person) {
  if (!person.openCount) return person.enterCount(shelf);
  return person.openCount.isSubmitted ? person.confirmCount() : person.submitCount();
}

function recordLate(simulation) {
  const { pendingTasks, random } = simulation;
  const [task] = pendingTasks.splice(random.nextInteger(0, pendingTasks.length - 1), 1);
  return completeTask(simulation, task);
}

function synchronizePhone({ random }, _shelf, person) {
  person.losesNextPushReply = random.nextBoolean(0.2);
  return person.synchronize();
}

function changeClock({ random }, _shelf, person) {
  person.clockErrorMs += random.pickItem([-3, 3]) * HOUR_MS;
  person.hasUncorrectedJump = true;
}

const canTakeParts = (simulation, shelf) => shelf.quantity > 0 && isRecorded(simulation, shelf);

/** Each gets the simulation, a shelf and a person who may use that shelf. */
const SHELF_EVENTS = [
  { weight: 10, isPossible: canTakeParts, run: installParts },
  { weight: 1, isPossible: canTakeParts, run: damageParts },
  { weight: 2, isPossible: canTakeParts, run: returnParts },
  { weight: 2, isPossible: canTakeParts, run: carryParts },
  { weight: 3, isPossible: isRecorded, run: buyParts },
  { weight: 3, isPossible: isRecorded, run: deliverOrder },
  { weight: 16, run: continueCount },
  { weight: 7, isPossible: ({ pendingTasks }) => pendingTasks.length > 0, run: recordLate },
  { weight: 3, run: synchronizePhone },
  { weight: 8, isPossible: (_simulation, _shelf, person) => !person.hasUncorrectedJump, run: changeClock },
];

export async function runShelfEvent(simulation) {
  const { world, random, trace } = simulation;
  const shelf = random.pickItem(world.shelves);
  const person = pickPerson(simulation, shelf);
  const events = SHELF_EVENTS.filter(({ isPossible }) => isPossible?.(simulation, shelf, person) ?? true);
  const { run } = pickWeighted(random, events, ({ weight }) => weight);
  world.clock.advanceTime({ minutes: random.nextInteger(2, 40) });
  trace.recordEvent(run.name, person.name, `bin ${shelf.id} holds ${shelf.quantity}`);
  await run(simulation, shelf, person);
}
