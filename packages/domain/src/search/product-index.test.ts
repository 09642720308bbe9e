import { describe, expect, test } from 'vitest';
import { buildCatalog, buildProduct } from '../../../../dev/evaluate/title-catalog';
import { ProductIndex } from './product-index';

const OTHER_PRODUCTS = Array.from({ length: 1000 }, (_, number) =>
  buildProduct({
    id: `other${number}`,
    sku: `KIT${number}`,
    name: `3/4 in. PEX elbow kit for CV-204, type ${number}`,
  }),
);
const ELBOW = buildProduct({ id: 'elbow', sku: 'PX-ELB-050', name: '1/2 in. PEX elbow' });
const VALVE = buildProduct({ id: 'valve', sku: 'CV-204', name: 'Check valve', barcode: '042100005264' });
const PRODUCTS = [...OTHER_PRODUCTS, ELBOW, VALVE];

function searchIds(index, products, query) {
  return index.searchProducts(buildCatalog(products), query, { limit: 10 }).map(({ product }) => product.id);
}

function buildIndex(rowCount = Infinity) {
  const index = new ProductIndex();
  index.indexNextRows(buildCatalog(PRODUCTS), rowCount);
  return index;
}

describe.for([
  ['with a complete index', Infinity],
  ['while the index is building', 100],
])('%s', ([, rowCount]) => {
  test.for([
    ['cv-204', 'valve'],
    ['cv204', 'valve'],
    ['0042100005264', 'valve'],
    ['05264', 'valve'],
    ['ELB-05', 'elbow'],
    ['elb05', 'elbow'],
    ['pxelb', 'elbow'],
    ['pex ells 1/2', 'elbow'],
    ['chek vlv', 'valve'],
    ['non return valve', 'valve'],
  ])('"%s" finds the %s first', ([query, expected]) => {
    expect(searchIds(buildIndex(rowCount), PRODUCTS, query)[0]).toBe(expected);
  });
});

describe.for([
  ['after indexing a change', Infinity],
  ['before indexing a change', 0],
])('%s', ([, rowCount]) => {
  test.for([
    ['a new name is found', [{ ...VALVE, name: 'Strainer' }], 'strainer', ['valve']],
    ['an old name is not found', [{ ...VALVE, name: 'Strainer' }], 'check', []],
    ['an archived product is not found', [{ ...VALVE, archived: true }], 'check', []],
    ['a deleted product is not found', [], 'check', []],
  ])('%s', ([, changedProducts, query, expected]) => {
    const index = buildIndex();
    const products = [...OTHER_PRODUCTS, ...changedProducts];

    index.indexNextRows(buildCatalog(products), rowCount);

    expect(searchIds(index, products, query)).toEqual(expected);
  });
});

describe('a restored index', () => {
  function restoreIndex(products) {
    const index = new ProductIndex();
    index.restore(JSON.parse(JSON.stringify(buildIndex().toStored())));
    index.indexNextRows(buildCatalog(structuredClone(products)), Infinity);
    return index;
  }

  test.for(['pex ells 1/2', 'chek vlv', 'cv-204', '05264', 'k'])(
    'answers "%s" like the original',
    (query) => {
      expect(searchIds(restoreIndex(PRODUCTS), PRODUCTS, query)).toEqual(
        searchIds(buildIndex(), PRODUCTS, query),
      );
    },
  );

  test('indexes no unchanged row, in whatever order they come', () => {
    expect(restoreIndex(PRODUCTS.toReversed()).indexedRowCount).toBe(0);
  });

  test.for([
    [{ name: 'Strainer' }, 'strainer', ['valve']],
    [{ name: 'Strainer' }, 'check', []],
    [{ sku: 'ZZ-9' }, 'zz9', ['valve']],
    [{ barcode: null }, '05264', []],
    [{ extra_barcodes: [{ barcode: 'CASEQ', pack_quantity: 5 }] }, 'caseq', ['valve']],
  ])('follows the change %j in a search for "%s"', ([change, query, expected]) => {
    const products = PRODUCTS.with(-1, { ...VALVE, ...change });

    expect(searchIds(restoreIndex(products), products, query)).toEqual(expected);
  });

  test('of an earlier version is built again', () => {
    const index = new ProductIndex();
    index.restore({ ...buildIndex().toStored(), version: undefined });

    index.indexNextRows(buildCatalog(PRODUCTS), Infinity);

    expect(index.indexedRowCount).toBe(PRODUCTS.length);
  });

  test('forgets the rows of a replaced catalog', () => {
    expect(restoreIndex([VALVE]).toStored().titles.ids).toEqual(['valve']);
  });
});

test('another size is a partial match, after the right size however that is worded', () => {
  const catalog = buildCatalog([
    buildProduct({ id: 'large', name: '3/4 in. PEX elbow' }),
    buildProduct({ id: 'small', name: 'Fitting, elbow, PEX, 1/2' }),
  ]);

  expect(new ProductIndex().searchProducts(catalog, '1/2 pex elbow', { limit: 10 })).toMatchObject([
    { product: { id: 'small' }, isPartial: false },
    { product: { id: 'large' }, isPartial: true },
  ]);
});

test.for(['VL-BL-30', 'vl bl 30', 'BOX-30'])('the exact code "%s" has no partial matches', (query) => {
  const products = [
    buildProduct({ id: 'valve', sku: 'VL-BL-30', name: 'Stop cock', barcode: 'BOX-30' }),
    buildProduct({ id: 'fuse', sku: 'FUS-20', name: '30 A cartridge fuse' }),
  ];
  const index = new ProductIndex();
  index.indexNextRows(buildCatalog(products), Infinity);

  expect(searchIds(index, products, query)).toEqual(['valve']);
});

describe('nicknames', () => {
  const RING = buildProduct({
    id: 'ring',
    name: '1/2 in. PEX crimp ring',
    nicknames: ['blue band', 'Joe special'],
  });
  const products = [
    ...OTHER_PRODUCTS,
    buildProduct({ id: 'saw', name: 'Blue band saw blade' }),
    buildProduct({ id: 'large-ring', name: '3/4 in. PEX crimp ring', nicknames: ['blue band'] }),
    RING,
  ];

  test.for([
    ['joe special', 'ring'],
    ['joe spec', 'ring'],
    ['half inch blue band', 'ring'],
    ['3/4 blue bands', 'large-ring'],
  ])('"%s" finds the %s first, before any indexing', ([query, expected]) => {
    expect(searchIds(new ProductIndex(), products, query)[0]).toBe(expected);
  });

  test('a whole nickname outranks a name that has the same words', () => {
    expect(searchIds(new ProductIndex(), products, 'blue band').at(-1)).toBe('saw');
  });

  test.for([
    ['a removed nickname', { nicknames: [] }],
    ['the nickname of an archived product', { archived: true }],
  ])('%s is not found', ([, change]) => {
    const index = new ProductIndex();
    index.indexNextRows(buildCatalog([RING]), Infinity);

    expect(searchIds(index, [{ ...RING, ...change }], 'joe')).toEqual([]);
  });
});
