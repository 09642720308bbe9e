import { SYNCED_TABLES } from '@fti/domain/rows/tables';
import { expect } from 'vitest';
import { updateMember } from '../support/accounts';
import { buildDispute, buildSettlement, loadVan } from '../support/handovers';
import { createApprovedLines } from '../support/purchasing';
import { buildRequest } from '../support/requests';
import { createSyncedDevice } from '../support/test-device';
import { createTestOrganization } from '../support/test-organization';
import { listIdentifiers, readAllRows, test as baseTest } from './support/company';
import { ROUTE_ROWS } from './support/table';

/** No id, time or other figure contains it. */
const OTHER_QUANTITY = 7391.37;

/** The part is on two shelves of Van 2, which holds 8, and in the warehouse, which holds 24. */
const test = baseTest.extend({
  organization: async ({ server }, provide) => provide(await createTestOrganization(server)),
  async productId({ organization }, provide) {
    const { otherVanId, warehouseId } = organization;
    const { product_id } = await organization.createBin({ location_id: warehouseId, quantity: 24 });
    await organization.createBin({ location_id: otherVanId, product_id, quantity: 5 });
    await organization.createBin({ location_id: otherVanId, product_id, code: 'B', quantity: 3 });
    await provide(product_id);
  },
});

function setSharing({ admin }, location_id, shares_stock = true) {
  return admin.applyCommand({ kind: 'update_location', location_id, shares_stock });
}

async function readSharedStock({ technician }, productId) {
  return (await technician.request('GET', `/api/products/${productId}/shared-stock`)).json();
}

test('no location is shared by default', async ({ organization, productId }) => {
  expect(await readSharedStock(organization, productId)).toEqual({ locations: [] });
});

test('a shared location shows its name, its assignees and its quantity, and nothing more', async ({
  organization,
  productId,
}) => {
  await setSharing(organization, organization.otherVanId);
  await setSharing(organization, organization.warehouseId);

  expect(await readSharedStock(organization, productId)).toEqual({
    locations: [
      { location_name: 'Warehouse', assignee_names: [], quantity: 24 },
      { location_name: 'Van 2', assignee_names: ['Otto Technician'], quantity: 8 },
    ],
  });
});

test('turning sharing off applies at once', async ({ organization, productId }) => {
  await setSharing(organization, organization.otherVanId);

  await setSharing(organization, organization.otherVanId, false);

  expect(await readSharedStock(organization, productId)).toEqual({ locations: [] });
});

test("the technician's own location is not listed", async ({ organization, productId }) => {
  await organization.createBin({ product_id: productId });
  await setSharing(organization, organization.vanId);

  expect(await readSharedStock(organization, productId)).toEqual({ locations: [] });
});

test('a deactivated assignee is not named', async ({ organization, productId }) => {
  await setSharing(organization, organization.otherVanId);

  await updateMember(organization.admin, organization.otherTechnician, { active: false });

  expect((await readSharedStock(organization, productId)).locations).toMatchObject([{ assignee_names: [] }]);
});

/**
 * Gives the other technician a warehouse that is closed to drop-offs, with stock, an issue, a request and a count. It hands
 * some stock to Van 1, and has more for it on its pick list.
 */
async function createBusyLocation(organization) {
  const { admin, otherTechnician, technician, manager } = organization;
  const location_id = await organization.createLocation('Secret depot', [otherTechnician], 'warehouse');
  await admin.applyCommand({ kind: 'update_location', location_id, accepts_drop_offs: false });
  const bin = await organization.createBin({ location_id, code: 'Secret shelf', quantity: 9000 });
  await technician.applyCommand(buildDispute(await loadVan(organization, bin, 4), 1));
  await manager.applyCommand(buildSettlement((await organization.findRows('handover_answers'))[0], 'lost'));
  const [line] = await createApprovedLines(organization, [{ product_id: bin.product_id, qty: 2 }]);
  await manager.applyCommand({
    kind: 'pick_from_warehouse',
    warehouse_id: location_id,
    order_line_ids: [line.id],
  });
  await technician.applyCommand(buildRequest({ ...bin, location_id: organization.vanId }, 1));
  await otherTechnician.applyCommand(buildRequest(bin, 2, { job_number: 'Secret job', is_urgent: true }));
  await otherTechnician.applyCommand({
    kind: 'issue',
    property_id: organization.propertyId,
    note: 'Secret note',
    lines: [{ bin_id: bin.id, qty: 1 }],
  });
  const counted_at = admin.server.clock.now().toISOString();
  await otherTechnician.applyCommand({
    kind: 'count',
    location_id,
    lines: [{ bin_id: bin.id, counted: OTHER_QUANTITY, system: 8995, counted_at }],
  });
  return location_id;
}

/** Returns the bodies of every GET route that has at most an `id` parameter, for each of `ids`. */
async function readEveryRoute(member, ids) {
  const paths = ROUTE_ROWS.flatMap(([route]) => route.match(/^GET (\S+)$/)?.[1] ?? []).flatMap((path) =>
    path.includes('{id}') ? ids.map((id) => path.replace('{id}', id)) : path,
  );
  const bodies = [];
  for (const path of paths.filter((each) => !each.includes('{')))
    bodies.push((await member.request('GET', path)).body);
  return bodies;
}

/** Leaves out the ids that Van 1's own rows have: a pick line's, and that of a transfer's other leg, which opens nothing. */
function listHiddenTexts(rows, locationId, vanId) {
  const ownIds = rows
    .filter((row) => row.location_id === vanId)
    .flatMap((row) => [row.id, row.paired_movement_id]);
  const ids = rows
    .filter((row) => row.location_id === locationId && !ownIds.includes(row.id))
    .map(({ id }) => id);
  return [...ids, 'Secret shelf', 'SECRET SHELF', 'Secret job', 'Secret note'];
}

test.for([
  ['off', []],
  ['on', ['Secret depot', String(OTHER_QUANTITY)]],
])(
  "with sharing %s, a technician's device and every route tell only %j of another location",
  async ([sharing, expectedTexts], { server, organization }) => {
    const { technician, vanId } = organization;
    const locationId = await createBusyLocation(organization);
    await setSharing(organization, locationId, sharing === 'on');
    const rows = await readAllRows({ server, id: organization.id });
    const { snapshot } = await createSyncedDevice(technician);

    const ids = listIdentifiers(rows.map(({ id }) => id));
    const deviceRows = SYNCED_TABLES.map((table) => snapshot.listRows(table));
    const text = JSON.stringify([deviceRows, await readEveryRoute(technician, ids)]);

    const candidates = [...listHiddenTexts(rows, locationId, vanId), 'Secret depot', String(OTHER_QUANTITY)];
    expect(candidates.filter((candidate) => text.includes(candidate))).toEqual(expectedTexts);
  },
);
