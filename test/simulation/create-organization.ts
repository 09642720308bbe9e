import { createTestOrganization } from '../support/test-organization';

const PRODUCT_NAMES = ['PEX elbow', 'Ball valve', 'Wax ring', 'Run capacitor'];
/** Every bin starts at its minimum, so a restock can be proposed at once. */
const BIN_SETTINGS = { code: 'A', min_level: 12, max_level: 20, opening_qty: 12 };

async function createStock({ organization, supplier_id, applyCommand }) {
  const { manager, vanId, otherVanId, warehouseId } = organization;
  const lines = [];
  for (const name of PRODUCT_NAMES) lines.push({ product_id: await organization.createProduct({ name }) });
  await applyCommand({
    kind: 'create_supplier',
    supplier_id,
    name: 'Supply Depot',
    email: 'orders@example.com',
  });
  await applyCommand({ kind: 'set_product_suppliers', supplier_id, lines });
  for (const location_id of [vanId, otherVanId, warehouseId]) {
    await applyCommand({
      kind: 'set_bins',
      location_id,
      lines: lines.map((line) => ({ ...line, ...BIN_SETTINGS })),
    });
    await applyCommand({ kind: 'propose_restock', location_id });
  }
  // A manager's phone holds the history of assigned locations only, and reversals are picked from it.
  for (const location_id of [vanId, warehouseId]) {
    await applyCommand({ kind: 'update_location', location_id, add_member_ids: [manager.id] });
  }
  // This technician is the warehouse's clerk, and the other one can only drop off there.
  await applyCommand({
    kind: 'update_location',
    location_id: warehouseId,
    add_member_ids: [organization.otherTechnician.id],
  });
}

/** Splits one van's proposal between two purchase orders and the warehouse's pick list. */
async function placeOrders({ organization, random, supplier_id, applyCommand }) {
  const lines = await organization.findRows('order_lines', {
    location_id: organization.vanId,
    qty_received: 0,
  });
  const approvedLines = lines.map((line) => ({ bin_id: line.bin_id, qty: line.qty_ordered }));
  await applyCommand({ kind: 'approve_order', order_id: lines[0].order_id, lines: approvedLines });
  for (const { id } of lines.slice(0, 2)) {
    const purchase_order_id = random.nextId();
    await applyCommand({
      kind: 'create_purchase_order',
      purchase_order_id,
      supplier_id,
      order_line_ids: [id],
    });
  }
  const order_line_ids = lines.slice(2).map((line) => line.id);
  await applyCommand({ kind: 'pick_from_warehouse', warehouse_id: organization.warehouseId, order_line_ids });
}

/** Creates rows that can be archived, restored or merged. */
async function createUnusedRows({ organization, applyCommand }) {
  await organization.createProduct({ name: 'Pilot tube' });
  await organization.createProperty('Unit 4-B');
  await organization.createLocation('Job site', [], 'site');
  const location_id = await organization.createLocation('Finished site', [], 'site');
  await applyCommand({ kind: 'archive_location', location_id });
}

/** Creates an organization in which most command kinds can apply from the first step. `random` gives its ids. */
export async function createSimulationOrganization(server, random) {
  const organization = await createTestOrganization(server, { generateId: () => random.nextId() });
  const applyCommand = (command) =>
    organization.admin.applyCommand({ ...command, client_id: random.nextId() });
  const setup = { organization, random, supplier_id: random.nextId(), applyCommand };
  await createStock(setup);
  await placeOrders(setup);
  await createUnusedRows(setup);
  return organization;
}
