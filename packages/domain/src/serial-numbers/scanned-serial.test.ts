import { expect, test } from 'vitest';
import { RowStore } from '../rows/row-store';
import { extractSerialNumber } from './scanned-serial';

const catalog = new RowStore();
catalog.putRow('products', {
  id: 'heater',
  sku: 'XG50T06',
  archived: false,
  barcode: '036000291452',
  extra_barcodes: [],
  replaced_by: null,
});

test.for([
  ['q4126 01234', 'Q4126 01234'],
  [']C0Q412601234', 'Q412601234'],
  ['(01)00036000291452(10)L7(21)AB12', 'AB12'],
  [']d201000360002914521727010121AB12\u001d10L7', 'AB12'],
  ['010003600029145210L7\u001d21AB12', 'AB12'],
  ['https://id.example.com/01/00036000291452/21/AB12?17=270101', 'AB12'],
  ['4006381333931', '4006381333931'],
  ['2126A01234', '2126A01234'],
])('%j holds the serial number %s', ([code, expected]) => {
  expect(extractSerialNumber(catalog, code)).toBe(expected);
});

test.for([
  ["a part's UPC", '036000291452'],
  ['a GS1 code without one', '(01)00036000291452(10)L7'],
  ["a part's SKU", 'XG50T06'],
  ['a link', 'https://example.com/register'],
  ['a code over the length limit', 'A'.repeat(201)],
])('%s holds no serial number', ([, code]) => {
  expect(extractSerialNumber(catalog, code)).toBeUndefined();
});
