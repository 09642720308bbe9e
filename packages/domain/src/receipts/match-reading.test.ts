import { describe, expect, test } from 'vitest';
import { RowStore } from '../rows/row-store';
import { deriveCodeAliasId, deriveWordingAliasId } from './line-identity';
import { MatchCatalog } from './match-catalog';
import { matchReading, rematchByBarcode } from './match-reading';

const VENDOR = 'The Home Depot #0456';
const BARCODE = '036000291452';
const PRODUCTS = [
  { id: 'half-elbow', name: '1/2 in. PEX brass 90° elbow', sku: '100234' },
  { id: 'three-quarter-tee', name: '3/4 in. copper tee', barcode: BARCODE },
  { id: 'copper-coupling', name: '1/2 in. copper coupling' },
  { id: 'press-coupling', name: '1/2 in. copper press coupling' },
  { id: 'pex-coupling', name: '1/2 in. PEX coupling' },
  { id: 'trap', name: '1-1/2 in. PVC trap' },
  { id: 'adapter', name: '3/4 x 1/2 in. brass adapter' },
  { id: 'cement', name: 'PVC cement, 8 oz' },
];

function matchLine(description, { code = null, products = PRODUCTS, aliases = [], vendor = VENDOR } = {}) {
  const catalog = new MatchCatalog();
  const defaults = {
    unit_cost: 1,
    nicknames: [],
    barcode: null,
    extra_barcodes: [],
    archived: false,
    replaced_by: null,
  };
  for (const product of products) catalog.putProduct({ ...defaults, sku: product.id, ...product });
  const reading = { vendor_text: vendor, lines: [{ description, code, qty: 1, unit_cost: 1 }] };
  return matchReading(reading, catalog, aliases).lines[0];
}

function buildWordingAlias(description, fields) {
  return { id: deriveWordingAliasId(VENDOR, description), code: null, pack_quantity: 1, ...fields };
}

describe('by code', () => {
  test.for([BARCODE, `0${BARCODE}`, '003600029145'])('%s finds the barcode, whatever the wording', (code) => {
    expect(matchLine('1/2 PEX ELBOW', { code })).toMatchObject({
      product_id: 'three-quarter-tee',
      match_source: 'code',
    });
  });

  test("a pack's barcode brings its quantity", () => {
    const products = [
      { id: 'ring', name: 'Ring', extra_barcodes: [{ barcode: BARCODE, pack_quantity: 25 }] },
    ];

    expect(matchLine('RINGS', { code: BARCODE, products })).toMatchObject({
      product_id: 'ring',
      pack_quantity: 25,
    });
  });

  test('a barcode with two owners offers both', () => {
    const products = ['first', 'second'].map((id) => ({ id, name: id, barcode: BARCODE }));

    expect(matchLine('PART', { code: BARCODE, products })).toMatchObject({
      product_id: null,
      suggested_product_ids: ['first', 'second'],
    });
  });

  test('a product that gets the barcode after the reading is found at review', () => {
    const unmatchedLine = matchLine('STRAINER', { code: BARCODE, products: [] });
    const rows = new RowStore();
    rows.putRow('products', { id: 'strainer', sku: 'OC-1', barcode: BARCODE });

    expect(rematchByBarcode(unmatchedLine, rows).product_id).toBe('strainer');
  });

  test('a SKU is chosen when the wording agrees', () => {
    expect(matchLine('PEX ELL', { code: '100234' })).toMatchObject({
      product_id: 'half-elbow',
      match_source: 'code',
    });
  });

  test('a SKU on unrelated wording is only offered', () => {
    expect(matchLine('COLA', { code: '100234' })).toMatchObject({
      product_id: null,
      suggested_product_ids: ['half-elbow'],
    });
  });
});

describe('by history', () => {
  const aliases = [
    buildWordingAlias('SB COUPLING', { product_id: 'pex-coupling', pack_quantity: 5, code: '555' }),
  ];

  test('the earlier product and pack are found through dropped spaces, a 0 for an O and another branch', () => {
    expect(matchLine('SBC0UPLING', { aliases, vendor: 'HOMEDEP0T #12' })).toMatchObject({
      product_id: 'pex-coupling',
      match_source: 'history',
      pack_quantity: 5,
    });
  });

  test("another vendor's wording is not used", () => {
    expect(matchLine('SB COUPLING', { aliases, vendor: "Lowe's" }).product_id).toBeNull();
  });

  test('the same wording under another code is only offered', () => {
    expect(matchLine('SB COUPLING', { aliases, code: '556' })).toMatchObject({
      product_id: null,
      suggested_product_ids: ['pex-coupling'],
    });
  });

  test('a store SKU is found under new wording', () => {
    const alias = { id: deriveCodeAliasId(VENDOR, '555'), code: '555', product_id: 'trap', pack_quantity: 1 };

    expect(matchLine('NEW WORDING', { aliases: [alias], code: '555' }).product_id).toBe('trap');
  });

  test('a store SKU that was misread as that of another size is not used', () => {
    const alias = {
      id: deriveCodeAliasId(VENDOR, '555'),
      code: '555',
      product_id: 'pex-coupling',
      pack_quantity: 1,
    };

    expect(matchLine('3/4 PEX COUPLING', { aliases: [alias], code: '555' }).product_id).toBeNull();
  });

  test('it outranks the name', () => {
    const alias = buildWordingAlias('1/2 COPPER COUPLING', { product_id: 'press-coupling' });

    expect(matchLine('1/2 COPPER COUPLING', { aliases: [alias] }).product_id).toBe('press-coupling');
  });

  test('a merged product stands for its successor', () => {
    const products = [...PRODUCTS, { id: 'merged', name: 'Merged', archived: true, replaced_by: 'trap' }];
    const alias = buildWordingAlias('WIDGET', { product_id: 'merged' });

    expect(matchLine('WIDGET', { aliases: [alias], products }).product_id).toBe('trap');
  });
});

describe('by trade words and nicknames', () => {
  const products = [
    ...PRODUCTS,
    { id: 'push-coupling', name: '1/2 in. push-fit coupling' },
    { id: 'rubber-coupling', name: '2 in. flexible rubber coupling' },
    { id: 'thermocouple', name: 'Water heater thermocouple' },
    { id: 'fill-valve', name: 'Toilet fill valve' },
    { id: 'ring', name: '1/2 in. PEX crimp ring', nicknames: ['blue band'] },
  ];

  test.for([
    ['1/2 SHARKBITE CPLG', 'push-coupling'],
    ['2" FERNCO COUPLING', 'rubber-coupling'],
    ['BALLCOCK', 'fill-valve'],
    ['TE COBRE 3/4', 'three-quarter-tee'],
    ['BLUE BAND', 'ring'],
    ['1/2 BLUEBAND', 'ring'],
  ])('%s is chosen as %s', ([description, expectedId]) => {
    expect(matchLine(description, { products }).product_id).toBe(expectedId);
  });

  test('a trade word for only the start of a name does not choose the part', () => {
    expect(matchLine('HOT WATER', { products }).product_id).toBeNull();
  });

  test('one trade word in an unrelated line offers nothing', () => {
    expect(matchLine('GV WH MLK', { products }).suggested_product_ids).toEqual([]);
  });

  test('a related word only offers the part', () => {
    expect(matchLine('3/4 SWEAT TEE', { products })).toMatchObject({
      product_id: null,
      suggested_product_ids: ['three-quarter-tee'],
    });
  });

  test.for(['3/4 BLUE BAND', '3 FERNCO'])('%s is another size, and offers nothing', (description) => {
    expect(matchLine(description, { products })).toMatchObject({
      product_id: null,
      suggested_product_ids: [],
    });
  });
});

describe('by name', () => {
  test.for([
    ['1/2in PEX elbow', 'half-elbow'],
    ['1/2" PEX BRS 9O ELL', 'half-elbow'],
    ['1/2INPEXBRASSELB0W', 'half-elbow'],
    ['PEXELBOW1/290', 'half-elbow'],
    ['3/4C0PPERTEE', 'three-quarter-tee'],
    ['1/2 COPPER CPLG', 'copper-coupling'],
    ['11/2 PVC TRAP', 'trap'],
    ['8OZ PVC CEMENT', 'cement'],
  ])('%s is chosen as %s', ([description, expectedId]) => {
    expect(matchLine(description)).toMatchObject({ product_id: expectedId, match_source: 'name' });
  });

  test.for([
    ['3/4 PEX BRASS 90 ELBOW', 'half-elbow'],
    ['1/2 COPPER TEE', 'three-quarter-tee'],
    ['1/2 PVC TRAP', 'trap'],
  ])('%s neither chooses nor offers %s', ([description, productId]) => {
    const { product_id, suggested_product_ids } = matchLine(description);

    expect([product_id, ...suggested_product_ids]).not.toContain(productId);
  });

  test.for([
    ['1/2 COUPLING', 'pex-coupling'],
    ['COPPER TEE', 'three-quarter-tee'],
    ['1/2 PEX 45 ELBOW', 'half-elbow'],
    ['1/2 PEX POLY ELBOW', 'half-elbow'],
    ['1/2 X 3/4 BRASS ADAPTER', 'adapter'],
    ['1/2 PEX COUPLING 10PK', 'pex-coupling'],
  ])('%s only offers %s', ([description, productId]) => {
    expect(matchLine(description)).toMatchObject({
      product_id: null,
      suggested_product_ids: expect.arrayContaining([productId]),
    });
  });

  test.for(['TURKEY SANDWICH', 'COPPER MUG', ''])('"%s" offers nothing', (description) => {
    expect(matchLine(description)).toMatchObject({ product_id: null, suggested_product_ids: [] });
  });
});
