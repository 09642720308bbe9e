import { expect, test } from 'vitest';
import { buildCatalog, buildProduct } from '../../../../dev/evaluate/title-catalog';
import { findCodeMatches } from './barcode-lookup';

const CATALOG = buildCatalog(
  [
    { id: 'ring', sku: '0017', barcode: '04252614', extra_barcodes: [{ barcode: 'BAG', pack_quantity: 25 }] },
    { id: 'old ring', sku: 'OLD-RING', archived: true, replaced_by: 'ring' },
    { id: 'retired', barcode: 'RETIRED-1', archived: true },
    { id: 'valve', barcode: '4 82070 00100 0' },
    { id: 'tee', barcode: 'SHARED' },
    { id: 'cap', barcode: 'SHARED' },
  ].map((fields) => buildProduct({ name: fields.id, ...fields })),
);

test.for([
  ['a UPC-E', '04252614', ['1 ring']],
  ['its 13-digit form', '0042100005264', ['1 ring']],
  ['its GS1 form', '(01)00042100005264(21)77', ['1 ring']],
  ['the code of a pack', 'BAG', ['25 ring']],
  ['a code in another case', 'bag', ['25 ring']],
  ['digits as they are printed', '0 42100 00526 4', ['1 ring']],
  ['a code that was stored with its gaps', '482070001000', ['1 valve']],
  ['a SKU', '0017', ['1 ring']],
  ['a SKU without its zeros', '17', []],
  ['the SKU of a merged product, in another case', 'old-ring', ['1 ring']],
  ['the code of an archived product', 'RETIRED-1', []],
  ['a code with two owners', 'SHARED', ['1 tee', '1 cap']],
  ['a blank code', ' ', []],
])('the matches of %s', ([, code, expected]) => {
  expect(findCodeMatches(CATALOG, code).map(({ product, quantity }) => `${quantity} ${product.id}`)).toEqual(
    expected,
  );
});
