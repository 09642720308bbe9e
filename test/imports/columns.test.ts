import { expect, test } from 'vitest';
import { listWarnings, previewFile } from '../support/import-files';

async function guessHeaders(content, kind = 'bins') {
  const { sources, columns } = await previewFile(content, { kind });
  const mappedFields = Object.keys(sources).filter((field) => sources[field]);
  return Object.fromEntries(
    mappedFields.map((field) => [field, columns[sources[field].column_index].header]),
  );
}

test.for([
  [
    'Part #,Desc.,Our Cost ($),QOH\nT1,Tee,1,2',
    { sku: 'Part #', name: 'Desc.', unit_cost: 'Our Cost ($)', quantity: 'QOH' },
  ],
  ['item_no,ITEM NAME,unitCost\nT1,Tee,1', { sku: 'item_no', name: 'ITEM NAME', unit_cost: 'unitCost' }],
  [
    'Art.-Nr.;Bezeichnung;EK-Preis;VK-Preis\nT1;Tee;1;2',
    { sku: 'Art.-Nr.', name: 'Bezeichnung', unit_cost: 'EK-Preis' },
  ],
  [
    'Title,Variant SKU,Variant Price,Variant Barcode,Cost per item\nTee,T1,2,X,1',
    { name: 'Title', sku: 'Variant SKU', barcode: 'Variant Barcode', unit_cost: 'Cost per item' },
  ],
  [
    'Truck #,Bin Location,Material,Reorder Point,Par\n7,A1,Tee,2,6',
    { location: 'Truck #', shelf: 'Bin Location', name: 'Material', min: 'Reorder Point', max: 'Par' },
  ],
  [
    'Entry Name,Entry Type,SID,Quantity,Unit,Min Level,Primary Folder,Subfolder-level1,Barcode/QR1-Type,Barcode/QR1-Data\nTee,Item,S1,4,each,2,Van 1,A1,ean,X',
    {
      name: 'Entry Name',
      sku: 'SID',
      quantity: 'Quantity',
      unit: 'Unit',
      min: 'Min Level',
      location: 'Primary Folder',
      shelf: 'Subfolder-level1',
      barcode: 'Barcode/QR1-Data',
    },
  ],
  [
    'Name,Vendor,Vendor Part No,Case Qty\nTee,Harbor,HS-9,25',
    {
      name: 'Name',
      supplier: 'Vendor',
      sku: 'Vendor Part No',
      supplier_part_number: 'Vendor Part No',
      pack_size: 'Case Qty',
    },
  ],
])('the columns of %j are guessed', async ([content, expectedHeaders]) => {
  expect(await guessHeaders(content)).toEqual(expectedHeaders);
});

test('"Item" is the SKU when it holds codes', async () => {
  expect(await guessHeaders('Item,Description\nT-1,Brass tee')).toEqual({ sku: 'Item', name: 'Description' });
});

test('"Item" is the name when it holds words', async () => {
  expect(await guessHeaders('Item,Description\nBrass tee,For cold water')).toEqual({ name: 'Item' });
});

test('a model number that rows share is not taken for a SKU', async () => {
  expect(await guessHeaders('Name,Model\nIgniter,G40\nBlower,G40')).toEqual({ name: 'Name' });
});

test.for(['Price', 'Unit Price', 'Sales Price', 'List', 'MSRP', 'Total Cost', 'Cost (total)', 'Cost Center'])(
  '"%s" is not taken for the cost',
  async (header) => {
    expect(await guessHeaders(`Name,${header}\nTee,4.50`)).toEqual({ name: 'Name' });
  },
);

test('a price column is offered as the cost', async () => {
  expect((await previewFile('Name,Retail Price,Net Price\nTee,9,4')).price_column_index).toBe(2);
});

test('a selling price that is chosen as the cost gets a warning', async () => {
  const preview = await previewFile('Name,Retail\nTee,9', { sources: { unit_cost: { column_index: 1 } } });
  expect(listWarnings(preview)).toEqual(['“Retail” looks like a selling price']);
});

test('the header is found under title rows that name a field', async () => {
  expect(
    (await previewFile('Inventory\nLocation,Depot\n\nSKU,Name,Qty\nT1,Tee,1', { kind: 'bins' })).header_row,
  ).toBe(4);
});

test('a title row that names the supplier and the date is not the header', async () => {
  expect((await previewFile('Supplier,Harbor,Date,March\nName,Cost,,\nTee,1,,')).header_row).toBe(2);
});

test('a file with no header keeps its first row', async () => {
  const { records } = await previewFile('Tee,1.5\nCap,2', { sources: { name: { column_index: 0 } } });
  expect(records.map((record) => record.name)).toEqual(['Tee', 'Cap']);
});

test('unknown headers block the import until a column is chosen', async () => {
  expect(await previewFile('Foo,Bar\nTee,1')).toMatchObject({
    header_row: 1,
    blocked_reason: 'Set Name first',
  });
});

test('bins with no location column are blocked until one is set', async () => {
  expect((await previewFile('Name,Qty\nTee,1', { kind: 'bins' })).blocked_reason).toBe('Set Location first');
});

test('a fixed value applies to every row', async () => {
  const { records } = await previewFile('Name\nWire\nTube', { sources: { unit: { value: 'ft' } } });
  expect(records.map((record) => record.unit)).toEqual(['ft', 'ft']);
});

test('a column chosen for one field is no longer guessed for another', async () => {
  const { sources } = await previewFile('Code,Name\n123,Tee', { sources: { barcode: { column_index: 0 } } });
  expect(sources.sku).toBeNull();
});
