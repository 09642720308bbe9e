import { expect, test } from 'vitest';
import { isBarcodeLike, normalizeBarcode } from './barcode';

test.for(['04252614', '042100005264', '0042100005264', '00042100005264', '0 42100 00526 4', '0-425261-4'])(
  '%s is one GTIN',
  (barcode) => {
    expect(normalizeBarcode(barcode)).toBe('00042100005264');
  },
);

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

test.for([
  '(01)00042100005264(10)LOT7',
  '(10)LOT7(01)00042100005264',
  '010004210000526417270131',
  ']C1010004210000526410LOT7',
  '\u001d0100042100005264',
  '10LOT7\u001d0100042100005264',
  '112701080100042100005264',
  ']E00042100005264',
  'https://example.com/01/00042100005264/10/LOT7?17=270131',
  'HTTPS://EXAMPLE.COM/PARTS/01/042100005264',
])('%j holds a GTIN', (text) => {
  expect(normalizeBarcode(text)).toBe('00042100005264');
});

test.for([
  ['a wrong check digit', '(01)00042100005265'],
  ['a lot number that looks like a GTIN field', '100100042100005264'],
  ['a link with the digits in its query', 'https://example.com/?next=/01/00042100005264'],
])('%s gives no GTIN', ([, text]) => {
  expect(normalizeBarcode(text)).toBe(text.toUpperCase());
});

test.for(['482070001000', '4 82070 00100 0', '(01)00042100005264(10)LOT7', 'box-777'])(
  '%s looks like a barcode',
  (text) => {
    expect(isBarcodeLike(text)).toBe(true);
  },
);

test.for(['elbow', 'p-trap', '1-1/2', '20x25x1', '120-volt', 'r410a', '3 4 pex'])(
  '%s does not look like a barcode',
  (text) => {
    expect(isBarcodeLike(text)).toBe(false);
  },
);
