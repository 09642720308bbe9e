import { randomUUID } from 'node:crypto';
import { EXPORT_KINDS } from '@fti/domain/wire/import-fields';
import { SPREADSHEET_FORMATS } from '@fti/domain/wire/spreadsheets';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { previewImport, runImport } from '../support/imports';
import { createEmptyOrganization } from '../support/test-organization';

const CASES = EXPORT_KINDS.flatMap((kind) => SPREADSHEET_FORMATS.map((format) => [kind, format]));

async function downloadExport({ manager }, path, format = 'csv') {
  return (await manager.request('GET', `/api/exports/${path}?format=${format}`)).rawPayload;
}

/** Adds values that a spreadsheet or a careless reader would change. */
async function addFragileValues(organization) {
  await organization.createBin({
    sku: '0017',
    name: '=1+1',
    barcode: '012345678905',
    unit_cost: 1.125,
    code: '01',
  });
  await organization.createBin({
    sku: '17',
    name: 'Tee, 1/2"; 90°',
    unit_cost: 3,
    quantity: 137.5,
    min_level: 2,
    max_level: 1500,
  });
  await organization.createBin({
    sku: '-5',
    name: "'@home",
    unit: '+ft',
    unit_cost: 0,
    quantity: 0,
    location_id: organization.warehouseId,
  });
  const product_id = await organization.createProduct({ name: 'Store-bought cap', off_catalog: true });
  const supplier_id = randomUUID();
  await organization.manager.applyCommand({
    kind: 'create_supplier',
    supplier_id,
    name: 'Harbor, Inc.',
    email: 'orders@example.com',
  });
  await organization.manager.applyCommand({
    kind: 'set_product_suppliers',
    supplier_id,
    lines: [{ product_id, part_number: '0090', pack_size: 25 }],
  });
  await organization.createProperty('@Café', '');
}

test.for(CASES)(
  '%s exported as %s imports again with nothing to change',
  async ([kind, format], { organization }) => {
    await addFragileValues(organization);
    const { preview } = await previewImport(
      organization.manager,
      await downloadExport(organization, kind, format),
      { kind },
    );
    expect(preview).toMatchObject({ blocked_reason: 'Nothing to change', problems: [], warnings: [] });
  },
);

test.for(CASES)(
  '%s exported as %s arrives unchanged in an empty organization',
  async ([kind, format], { server, organization }) => {
    await addFragileValues(organization);
    const emptyOrganization = await createEmptyOrganization(server);
    await runImport(emptyOrganization.admin, await downloadExport(organization, kind, format), {
      kind,
      create_locations: true,
    });
    expect(String(await downloadExport(emptyOrganization, kind))).toBe(
      String(await downloadExport(organization, kind)),
    );
  },
);

test.for(CASES)('the %s template as %s imports with no problem', async ([kind, format], { organization }) => {
  const template = await downloadExport(organization, `${kind}/template`, format);
  const { preview } = await previewImport(organization.manager, template, { kind });
  expect(preview).toMatchObject({ blocked_reason: null, problems: [], warnings: [] });
});

test('a bin is exported with its location, part, quantity and levels', async ({ organization }) => {
  await organization.createBin({ sku: '0017', name: 'Tee', unit_cost: 1.35, quantity: 7.5, min_level: 2 });
  expect(
    String(await downloadExport(organization, 'bins'))
      .trim()
      .split('\r\n'),
  ).toEqual([
    'Location,Location type,Shelf,SKU,Name,Barcode,Unit,Unit cost,Quantity,Minimum,Maximum',
    'Van 1,Van,A,0017,Tee,,each,1.35,7.5,2,',
  ]);
});

test('an archived part is not exported', async ({ organization }) => {
  const product_id = await organization.createProduct();
  await organization.manager.applyCommand({ kind: 'archive_product', product_id, archived: true });
  expect(String(await downloadExport(organization, 'catalog')).trim()).toBe(
    'SKU,Name,Barcode,Unit,Unit cost,Off-catalog,Supplier,Supplier email,Supplier part number,Pack size,Sell price',
  );
});
