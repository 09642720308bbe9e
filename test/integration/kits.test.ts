import { listKits, toCurrentKitLines } from '@fti/mobile/data/queries/kits';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { buildKit, createKit } from '../support/kits';
import { createSyncedDevice } from '../support/test-device';
import { buildUnitChange } from '../support/units';

/** Returns the lines of each kit, as another technician's device shows them. */
async function readKitLines({ otherTechnician }) {
  const { snapshot } = await createSyncedDevice(otherTechnician);
  return listKits(snapshot).map((kit) => toCurrentKitLines(snapshot, kit.lines));
}

test("a technician's kit reaches their colleagues", async ({ organization }) => {
  const { lines } = await createKit(organization);
  expect(await readKitLines(organization)).toEqual([lines]);
});

test('two kits that got one name offline are both kept', async ({ organization }) => {
  await createKit(organization);
  await createKit(organization);
  expect(await readKitLines(organization)).toHaveLength(2);
});

test('merged parts become one line', async ({ organization }) => {
  const [product_id, duplicate_product_id] = [
    await organization.createProduct(),
    await organization.createProduct(),
  ];
  const lines = [
    { product_id: duplicate_product_id, qty: 2 },
    { product_id, qty: 3 },
  ];
  await createKit(organization, { lines });
  await organization.manager.applyCommand({ kind: 'merge_products', duplicate_product_id, product_id });
  expect(await readKitLines(organization)).toEqual([[{ product_id, qty: 5 }]]);
});

test('a line follows a change of unit', async ({ organization }) => {
  const { lines } = await createKit(organization);
  await organization.manager.applyCommand(buildUnitChange(lines[0]));
  expect(await readKitLines(organization)).toMatchObject([[{ qty: 200 }]]);
});

test('a removed kit is not offered, and cannot be changed', async ({ organization }) => {
  const command = await createKit(organization);
  await organization.manager.applyCommand({ kind: 'remove_kit', kit_id: command.kit_id });
  expect(await readKitLines(organization)).toEqual([]);
  expect((await organization.manager.pushCommand({ ...command, kind: 'update_kit' })).reason).toBe(
    'That kit has been removed',
  );
});

test('a technician cannot overwrite a kit by creating it again', async ({ organization }) => {
  const command = await createKit(organization);
  expect((await organization.technician.pushCommand({ ...command, name: 'Mine' })).status).toBe('rejected');
});

test.for([
  [{ name: ' ' }, 'Enter a name for the kit'],
  [{ lines: [] }, 'Add at least one part'],
])('a kit with %j is refused', async ([fields, reason], { organization }) => {
  const command = buildKit(await organization.createProduct(), fields);
  expect(await organization.technician.pushCommand(command)).toMatchObject({ status: 'rejected', reason });
});
