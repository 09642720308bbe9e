import { expect, test } from 'vitest';
import { normalizeBarcode } from './barcode';

test.for(['04252614', '042100005264', '0042100005264', '00042100005264'])('%s is one GTIN', (barcode) => {
  expect(normalizeBarcode(barcode)).toBe('00042100005264');
});

test.for([
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('UPC-E %s equals UPC-A %s', ([upcE, upcA]) => {
  expect(normalizeBarcode(upcE)).toBe(`00${upcA}`);
});

test('digits with a wrong check digit are compared as text', () => {
  expect(normalizeBarcode(' 042100005265 ')).toBe('042100005265');
});
