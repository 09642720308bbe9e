import { expect, test } from 'vitest';
import { buildProduct } from '../../../../dev/evaluate/title-catalog';
import { listProductItems, listPropertyItems } from '../fleet/catalog-attention';
import { findDuplicateProperties } from './duplicate-properties';
import { findDuplicateProducts, findDuplicateSuppliers } from './duplicates';

const ELBOW = buildProduct({
  id: 'elbow',
  sku: 'PEX-EL-10',
  name: '1/2 in. PEX elbow',
  barcode: '042100005264',
  extra_barcodes: [{ barcode: 'BOX-777', pack_quantity: 10 }],
  unit_cost: 1,
});

function buildProperty(label, address_text) {
  return { id: label, label, address_text, distinct_from_ids: [], archived: false };
}

test.for([
  [{ sku: 'pex-el-10' }, 'SKU'],
  [{ sku: 'PEXEL10' }, 'SKU'],
  [{ sku: 'PEX-EL-100' }, undefined],
  [{ barcode: '0 425261 4' }, 'barcode'],
  [{ barcode: 'box-777' }, 'barcode'],
  [{ barcode: 'pex-el-10' }, 'code as its SKU'],
  [{ name: '½ in pex Elbow' }, 'name'],
  [{ name: '1-1/2 in. PEX elbow' }, undefined],
  [{}, undefined],
])('a part with %j shares %s', ([fields, expectedField]) => {
  const [duplicate] = findDuplicateProducts([ELBOW], { name: '', sku: '', barcode: '', ...fields });

  expect(duplicate?.field).toBe(expectedField);
});

test.for([
  ['Apt #4b', '210 alder ct.', 'label and address'],
  ['4B', '', 'label'],
  ['210 Alder Ct', '', 'address'],
  ['OBrien house', '9 Birch Road', 'label'],
  ['Ana Ruiz', '210 Alder Ct #4B, Dayton', 'address'],
  ['Unit 4B', '9 Birch Road', undefined],
  ['Unit 4A', '210 Alder Court', undefined],
  ['', '', undefined],
])('the property "%s" at "%s" shares %s', ([label, address_text, expectedField]) => {
  const properties = [buildProperty('Unit 4B', '210 Alder Court'), buildProperty('O’Brien house', '')];

  expect(findDuplicateProperties(properties, { label, address_text })[0]?.field).toBe(expectedField);
});

test.for([
  ['the pena and sons, inc.', '', 'name'],
  ['Other', ' Orders@Example.com', 'email'],
  ['Peña & Sons North', 'north@example.com', undefined],
])('the supplier "%s" at "%s" shares %s', ([name, email, expectedField]) => {
  const suppliers = [{ name: 'Peña & Sons', email: 'orders@example.com' }];

  expect(findDuplicateSuppliers(suppliers, { name, email })[0]?.field).toBe(expectedField);
});

test('the attention list has a part whose SKU differs only in case', () => {
  const product = buildProduct({ id: 'ell', sku: 'pex-el-10', name: 'Ell', unit_cost: 1 });

  expect(listProductItems([ELBOW, product])).toMatchObject([{ recordId: 'ell', mergeIntoId: 'elbow' }]);
});

test('the attention list has a property whose address is abbreviated', () => {
  const properties = [buildProperty('Unit 4B', '210 Alder Court'), buildProperty('#4b', '210 Alder Ct')];

  expect(listPropertyItems(properties)).toMatchObject([{ recordId: '#4b', mergeIntoId: 'Unit 4B' }]);
});

test.for([
  ['Ana Ruiz', '8 Elm Street, Dayton', 1],
  ['8 elm st', '', 1],
  ['Ana Ruiz', '8 Elm Avenue', 0],
  ['Ana Ruiz', '8 Elm St, Akron', 0],
  ['Ana Ruiz', '8 Elm St, Apt 2', 0],
  ['2B', '8 Elm St', 0],
])('"%s" at "%s" has %i duplicates in a house at 8 Elm St, Dayton', ([label, address, expectedCount]) => {
  const properties = [buildProperty('Ruiz house', '8 Elm St, Dayton'), buildProperty(label, address)];

  expect(listPropertyItems(properties)).toHaveLength(expectedCount);
});

test("the attention list leaves out a building's tenants", () => {
  const labels = ['Bakery', 'Dentist', 'Florist', 'Laundry'];

  expect(listPropertyItems(labels.map((label) => buildProperty(label, '75 Commerce Way')))).toEqual([]);
});
