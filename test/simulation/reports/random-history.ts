import { addDuration } from '@fti/domain/primitives/time';
import { buildAdjust, buildCount, buildIssue } from '../../support/commands';
import { buildCorrection, buildReversal, buildTransfer } from '../../support/movement-commands';
import { buildDelivery, createSentOrder } from '../../support/orders';
import { uploadPhoto } from '../../support/receipts';
import { buildCredit, buildReturn, buildReturnLoss } from '../../support/returns';
import { readCurrentRow } from '../../support/units';

const PRODUCT_COUNT = 6;
const PROPERTY_COUNT = 5;
const JOB_NUMBERS = [null, 'WO-1', 'wo-1', 'WO-2'];
/** The spellings of each vendor. */
export const VENDORS = { depot: ['The Supply Depot #12', 'SUPPLY DEPOT'], ace: ['Ace'] };

function drawQuantity({ random }, maximum = 4) {
  return random.nextInteger(1, Math.max(1, Math.floor(maximum * 100))) / 100;
}

function drawUnitCost({ random }) {
  return random.nextInteger(1, 20_000_000) / 1e6;
}

function drawVendor({ random }) {
  return random.pickItem([null, ...Object.values(VENDORS).flat()]);
}

function drawMember({ random, organization }, locationId) {
  const { technician, otherTechnician, manager, vanId, otherVanId } = organization;
  const assignedMember = { [vanId]: technician, [otherVanId]: otherTechnician }[locationId];
  return assignedMember && random.nextBoolean(0.7) ? assignedMember : manager;
}

/** A third of the commands sync up to three days late. */
function drawTime({ random, clock }) {
  const minutes = random.nextBoolean(0.33) ? -random.nextInteger(1, 3 * 24 * 60) : 0;
  return addDuration(clock.now().toISOString(), { minutes });
}

async function drawRow({ random, organization }, table, filter, isEligible = () => true) {
  const rows = (await organization.findRows(table, filter)).filter(isEligible);
  return random.pickItems(rows, 1)[0];
}

function pushCommand({ random }, member, command) {
  return member.pushCommand({ client_id: random.nextId(), ...command });
}

/** Returns an action that pushes `buildCommand` for a random bin, which may have been replaced by then. */
function defineBinAction(buildCommand) {
  return async (history) => {
    const bin = await drawRow(history, 'bins', {});
    const occurred_at = drawTime(history);
    const command = { occurred_at, ...(await buildCommand(history, bin, occurred_at)) };
    return pushCommand(history, drawMember(history, bin.location_id), command);
  };
}

async function drawJob(history) {
  const { random } = history;
  return {
    property_id: (await drawRow(history, 'properties', {})).id,
    job_number: random.pickItem(JOB_NUMBERS),
  };
}

const issueParts = defineBinAction(async (history, bin) =>
  buildIssue(bin, drawQuantity(history), history.random.nextBoolean(0.8) ? await drawJob(history) : {}),
);

const adjustBin = defineBinAction((history, bin) =>
  buildAdjust(bin, history.random.pickItem([-1, -1, 1]) * drawQuantity(history), {
    reason: history.random.pickItem(['damaged', 'lost', 'correction']),
  }),
);

const countBin = defineBinAction((history, bin, countedAt) =>
  buildCount(bin, drawQuantity(history, 60), countedAt),
);

const transferParts = defineBinAction((history, bin) => {
  const { warehouseId, vanId } = history.organization;
  return buildTransfer(bin, drawQuantity(history), bin.location_id === warehouseId ? vanId : warehouseId);
});

const acceptReceipt = defineBinAction(async (history, { location_id, product_id }) => {
  const { random, organization } = history;
  const { upload } = await uploadPhoto(organization.manager, { location_id, receipt_id: random.nextId() });
  const line = { description: 'Part', product_id, pack_quantity: 1, accepted: true, issued: true };
  return {
    kind: 'accept_receipt',
    receipt_id: upload.receipt_id,
    vendor_text: drawVendor(history),
    property_id: random.pickItem([null, organization.propertyId]),
    lines: [{ ...line, qty: drawQuantity(history), unit_cost: drawUnitCost(history) }],
  };
});

const returnParts = defineBinAction((history, bin) =>
  buildReturn(bin, drawQuantity(history), { supplier_name: drawVendor(history) }),
);

async function settleReturn(history) {
  const { random, organization } = history;
  const supplierReturn = await drawRow(history, 'supplier_returns', {});
  if (!supplierReturn) return undefined;
  const { id, closure } = supplierReturn;
  const commands = closure
    ? [{ kind: 'reopen_return', return_id: id }]
    : [buildCredit(id, drawQuantity(history)), buildReturnLoss(id)];
  return pushCommand(history, organization.manager, random.pickItem(commands));
}

async function receiveDelivery(history) {
  const bin = await drawRow(history, 'bins', { archived: false });
  const [line] = await createSentOrder(history.organization, [bin], 10, drawVendor(history));
  const delivery = buildDelivery(line, drawQuantity(history), { write_off_reason: 'short shipped' });
  return pushCommand(history, drawMember(history, bin.location_id), delivery);
}

async function correctIssue(history) {
  const movement = await drawRow(history, 'movements', { type: 'issue' }, ({ qty_delta }) => qty_delta < 0);
  if (!movement) return undefined;
  const job = history.random.nextBoolean(0.5) ? await drawJob(history) : {};
  const qty = history.random.pickItem([0, drawQuantity(history, -movement.qty_delta)]);
  return pushCommand(history, drawMember(history, movement.location_id), buildCorrection(movement, qty, job));
}

async function reverseMovement(history) {
  const type = history.random.pickItem(['adjust', 'adjust', 'receipt_scan', 'receive', 'transfer_out']);
  const movement = await drawRow(history, 'movements', { type });
  if (!movement) return undefined;
  const qty = drawQuantity(history, Math.abs(movement.qty_delta));
  const isReturned = ['receipt_scan', 'receive'].includes(type) && history.random.nextBoolean(0.5);
  const reason = isReturned ? 'returned to supplier' : 'mistake';
  return pushCommand(history, history.organization.admin, buildReversal(movement, qty, { reason }));
}

async function changeCost(history) {
  const { id } = await drawRow(history, 'products', { archived: false });
  const change = { product_id: id, unit_cost: drawUnitCost(history) };
  history.costs.push({ ...change, changed_at: history.clock.now().toISOString() });
  return pushCommand(history, history.organization.manager, { kind: 'update_product', ...change });
}

async function moveBin(history) {
  const { id } = await drawRow(history, 'bins', { archived: false });
  const code = history.random.pickItem(['A', 'B', 'C']);
  return pushCommand(history, history.organization.manager, { kind: 'move_bin', bin_id: id, code });
}

async function changeUnit(history) {
  const { random, organization } = history;
  const { id, unit } = await drawRow(history, 'products', { archived: false });
  const conversion = { qty: 1, replacement_qty: random.pickItem([2, 10]) };
  await pushCommand(history, organization.manager, {
    kind: 'change_unit',
    product_id: id,
    unit: `part of ${unit}`,
    conversion,
  });
  const { id: product_id, unit_cost } = await readCurrentRow(organization, 'products', id);
  history.costs.push({ product_id, unit_cost, changed_at: null });
}

/** Returns an action that merges two rows of `table`, as long as two would remain. */
function defineMergeAction(table, idField) {
  return async (history) => {
    const rows = await history.organization.findRows(table, { archived: false });
    if (rows.length <= 2) return undefined;
    const [duplicate, survivor] = history.random.pickItems(rows, 2);
    const command = {
      kind: `merge_${table}`,
      [`duplicate_${idField}`]: duplicate.id,
      [idField]: survivor.id,
      conversion: duplicate.unit === survivor.unit ? undefined : { qty: 1, replacement_qty: 4 },
    };
    return pushCommand(history, history.organization.manager, command);
  };
}

const WEIGHTED_ACTIONS = [
  [issueParts, 8],
  [adjustBin, 5],
  [countBin, 6],
  [transferParts, 3],
  [acceptReceipt, 3],
  [receiveDelivery, 2],
  [returnParts, 2],
  [settleReturn, 3],
  [correctIssue, 4],
  [reverseMovement, 5],
  [changeCost, 3],
  [moveBin, 1],
  [changeUnit, 1],
  [defineMergeAction('products', 'product_id'), 1],
  [defineMergeAction('properties', 'property_id'), 1],
];

async function stockLocations(history) {
  const { organization } = history;
  for (let index = 0; index < PRODUCT_COUNT; index++) {
    const unit_cost = drawUnitCost(history);
    const product_id = await organization.createProduct({ name: `Part ${index}`, unit_cost });
    history.costs.push({ product_id, unit_cost, changed_at: null });
    for (const location_id of [organization.vanId, organization.otherVanId]) {
      await organization.createBin({ location_id, product_id, quantity: 30 });
    }
  }
  for (let index = 1; index < PROPERTY_COUNT; index++) await organization.createProperty(`Property ${index}`);
}

/**
 * Runs every action `roundCount` times its weight, in random order and hours apart. Some commands are rejected.
 * Returns each catalog cost that was set, oldest first.
 */
export async function generateHistory({ organization, clock, random }, roundCount) {
  const history = { organization, clock, random, costs: [] };
  await stockLocations(history);
  const actions = WEIGHTED_ACTIONS.flatMap(([action, weight]) => new Array(weight * roundCount).fill(action));
  for (const runAction of random.pickItems(actions, actions.length)) {
    clock.advanceTime({ minutes: random.nextBoolean(0.2) ? random.nextInteger(60, 24 * 60) : 1 });
    await runAction(history);
  }
  return history.costs;
}
