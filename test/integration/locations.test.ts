import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildAdjust } from '../support/commands';
import { test } from '../support/fixtures';

function buildCreateLocation(name) {
  return {
    kind: 'create_location',
    location_id: randomUUID(),
    name,
    location_kind: 'van',
    assigned_member_ids: [],
  };
}

test.for(['create_location', 'update_location', 'archive_location', 'restore_location'])(
  'only an admin can run %s',
  async (kind, { organization }) => {
    const command = { ...buildCreateLocation('Van 9'), kind, location_id: organization.vanId };

    for (const member of [organization.manager, organization.technician])
      expect(await member.pushCommand(command)).toMatchObject({ status: 'rejected', code: 'forbidden' });
  },
);

test('a duplicate name is refused, whatever its case, spacing or kind', async ({ organization }) => {
  const results = await organization.admin.pushCommands([' van  1 ', 'WAREHOUSE'].map(buildCreateLocation));

  expect(results.map((result) => result.reason)).toEqual(Array(2).fill('Another location has that name'));
});

test('renaming to the name of an archived location is refused', async ({ organization }) => {
  const { admin, vanId, otherVanId } = organization;
  await admin.applyCommand({ kind: 'archive_location', location_id: otherVanId });

  const result = await admin.pushCommand({ kind: 'update_location', location_id: vanId, name: 'Van 2' });

  expect(result.reason).toBe('An archived location has that name');
});

test('adding and removing members keeps the other assignments', async ({ organization }) => {
  const { admin, manager, technician, otherTechnician, vanId } = organization;
  const update = { kind: 'update_location', location_id: vanId };
  await admin.applyCommand({ ...update, add_member_ids: [manager.id] });

  await admin.applyCommand({
    ...update,
    add_member_ids: [otherTechnician.id],
    remove_member_ids: [technician.id],
  });

  expect((await organization.getRow('locations', vanId)).assigned_member_ids).toEqual([
    manager.id,
    otherTechnician.id,
  ]);
});

test('a location that holds stock cannot be archived', async ({ organization }) => {
  await organization.createBin({ quantity: 0.01 });

  const result = await organization.admin.pushCommand({
    kind: 'archive_location',
    location_id: organization.vanId,
  });

  expect(result.reason).toBe('1 bin still holds stock. Transfer it out first.');
});

test('a location with an open order cannot be archived', async ({ organization }) => {
  const { admin, vanId } = organization;
  await organization.createBin({ quantity: 0, min_level: 2 });
  await admin.applyCommand({ kind: 'propose_restock', location_id: vanId });

  const result = await admin.pushCommand({ kind: 'archive_location', location_id: vanId });

  expect(result.reason).toMatch(/^1 order is still open/);
});

test('archiving closes a drop-off location, and restoring reopens it', async ({ organization }) => {
  const { admin, warehouseId } = organization;

  await admin.applyCommand({ kind: 'archive_location', location_id: warehouseId });
  expect((await organization.getRow('drop_offs', warehouseId)).is_open).toBe(false);
  await admin.applyCommand({ kind: 'restore_location', location_id: warehouseId });
  expect((await organization.getRow('drop_offs', warehouseId)).is_open).toBe(true);
});

test('queued stock restores an archived location', async ({ organization }) => {
  const bin = await organization.createBin({ quantity: 1 });
  await organization.technician.applyCommand(buildAdjust(bin, -1));
  await organization.admin.applyCommand({ kind: 'archive_location', location_id: organization.vanId });

  await organization.technician.applyCommand(buildAdjust(bin, 2));

  expect((await organization.getRow('locations', organization.vanId)).archived).toBe(false);
});
