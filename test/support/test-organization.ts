import { randomUUID } from 'node:crypto';
import { normalizeShelfCode } from '@fti/domain/codes/shelf-code';
import { deriveBinId } from '@fti/domain/primitives/ids';
import { insertOrganization } from '@fti/server/features/accounts/organizations';
import argon2 from 'argon2';
import { insertUser } from '../../dev/insert-user';
import { TEST_PASSWORD, TestMember } from './test-member';

/** A hash records its cost. At the production cost, signing in would take most of each test's time. */
const passwordHash = argon2.hash(TEST_PASSWORD, { memoryCost: 1024, timeCost: 1, parallelism: 1 });

const MEMBER_PROFILES = {
  admin: { display_name: 'Ada Admin', role: 'manager', is_admin: true },
  manager: { display_name: 'Max Manager', role: 'manager', is_admin: false },
  technician: { display_name: 'Tess Technician', role: 'technician', is_admin: false },
  otherTechnician: { display_name: 'Otto Technician', role: 'technician', is_admin: false },
};

/** Creates a user who belongs to no organization. */
export async function createTestUser(server) {
  const email = `${randomUUID()}@example.com`;
  const user_id = await server.database.runAsOwner(async (connection) =>
    insertUser(connection, email, await passwordHash),
  );
  return { email, user_id };
}

/** Creates an organization with an `admin`, a `manager`, a `technician` and an `otherTechnician`, and nothing else. */
export async function createEmptyOrganization(server, { generateId = randomUUID, ...overrides } = {}) {
  const id = generateId();
  const memberRows = [];
  for (const profile of Object.values(MEMBER_PROFILES))
    memberRows.push({ id: generateId(), active: true, ...profile, ...(await createTestUser(server)) });
  const created_at = server.clock.now().toISOString();
  const organization = {
    id,
    name: 'Test Plumbing',
    time_zone: 'America/Chicago',
    currency: 'USD',
    created_at,
    ...overrides,
  };
  await server.database.runAsOwner((connection) => insertOrganization(connection, organization, memberRows));
  return openOrganization(server, id, generateId);
}

async function readProfileMembers(server, orgId) {
  const rows = await server.query(
    'select members.id, display_name, email from members join users on users.id = user_id where org_id = $1',
    [orgId],
  );
  const members = {};
  for (const [name, { display_name }] of Object.entries(MEMBER_PROFILES)) {
    const memberRow = rows.find((row) => row.display_name === display_name);
    members[name] = new TestMember(server, memberRow);
  }
  return members;
}

/** Returns the members and methods of an organization that `createEmptyOrganization` has stored. */
export async function openOrganization(server, id, generateId = randomUUID) {
  const members = await readProfileMembers(server, id);

  async function createRow(idField, command) {
    const rowId = generateId();
    await members.admin.applyCommand({ client_id: generateId(), ...command, [idField]: rowId });
    return rowId;
  }

  return {
    id,
    ...members,
    createLocation: (name, assignedMembers = [], location_kind = 'van') =>
      createRow('location_id', {
        kind: 'create_location',
        name,
        location_kind,
        assigned_member_ids: assignedMembers.map((member) => member.id),
      }),
    createProperty: (label, address_text = '') =>
      createRow('property_id', { kind: 'create_property', label, address_text }),
    createProduct: (fields = {}) =>
      createRow('product_id', {
        kind: 'create_product',
        name: '1/2 in. PEX elbow',
        unit_cost: 2,
        off_catalog: false,
        ...fields,
      }),

    /** Creates a bin with opening stock, and its product from `productFields` unless `product_id` is given. */
    async createBin({
      location_id = this.vanId,
      product_id,
      code = 'A',
      quantity = 5,
      min_level,
      max_level,
      ...productFields
    } = {}) {
      product_id ??= await this.createProduct(productFields);
      const lines = [{ product_id, code, min_level, max_level, opening_qty: quantity }];
      await members.admin.applyCommand({ client_id: generateId(), kind: 'set_bins', location_id, lines });
      return this.getRow('bins', deriveBinId(location_id, normalizeShelfCode(code), product_id));
    },

    /** Returns the organization's rows whose columns equal `filter`, in the order of their last write. */
    findRows(table, filter = {}) {
      const conditions = Object.keys(filter).map((column, index) => `and ${column} = $${index + 2}`);
      return server.query(
        `select * from ${table} where org_id = $1 ${conditions.join(' ')} order by version, id`,
        [id, ...Object.values(filter)],
      );
    },
    async getRow(table, rowId) {
      return (await this.findRows(table, { id: rowId }))[0];
    },
    async getQuantity(bin) {
      return (await this.getRow('bins', bin.id)).quantity;
    },
  };
}

/** Adds "Van 1" for `technician`, "Van 2" for `otherTechnician`, a drop-off "Warehouse" and the property "Unit 4B". */
export async function createTestOrganization(server, options) {
  const organization = await createEmptyOrganization(server, options);
  return Object.assign(organization, {
    vanId: await organization.createLocation('Van 1', [organization.technician]),
    otherVanId: await organization.createLocation('Van 2', [organization.otherTechnician]),
    warehouseId: await organization.createLocation('Warehouse', [], 'warehouse'),
    propertyId: await organization.createProperty('Unit 4B', '210 Alder Court'),
  });
}
