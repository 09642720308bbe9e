import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { tokenizeText } from './tokenizer';
import { filterByWords, WordFilter } from './word-filter';

function filterTexts(texts, query) {
  return filterByWords(texts, query, (text) => text);
}

describe('parts', () => {
  const NAMES = [
    '1/2 in. PEX elbow',
    '1-1/2 in. PEX elbow',
    '2 in. PVC ELL',
    '3/4" copper reducing cplg',
    '45/5 MFD capacitor',
    '30 Amp single-pole breaker',
    '20 in. x 25 in. air filter',
    'Brass tailpiece',
    'Wire nuts, yellow',
    'Heat pump thermostat',
    'Copeland compressor',
    '9V batteries',
  ];

  test.for([
    ['1/2 pex ell', ['1/2 in. PEX elbow']],
    ['1/2" pex', ['1/2 in. PEX elbow']],
    ['half inch elbows', ['1/2 in. PEX elbow']],
    ['1 1/2', ['1-1/2 in. PEX elbow']],
    ['2 elbow', ['2 in. PVC ELL']],
    ['.75 coupling', ['3/4" copper reducing cplg']],
    ['reducer', ['3/4" copper reducing cplg']],
    ['45uf', ['45/5 MFD capacitor']],
    ['30a 1 pole', ['30 Amp single-pole breaker']],
    ['20x25', ['20 in. x 25 in. air filter']],
    ['tail piece', ['Brass tailpiece']],
    ['wirenut', ['Wire nuts, yellow']],
    ['9 volt battery', ['9V batteries']],
    ['cop', ['3/4" copper reducing cplg', 'Copeland compressor']],
    ['ell', ['1/2 in. PEX elbow', '1-1/2 in. PEX elbow', '2 in. PVC ELL']],
    ['stat', ['Heat pump thermostat']],
    ['thermastat', ['Heat pump thermostat']],
    ['3/4 pex', []],
  ])('"%s" finds %j', ([query, expected]) => {
    expect(filterTexts(NAMES, query)).toEqual(expected);
  });

  test('a missing size does not fall back to a larger one that ends in it', () => {
    expect(filterTexts(['1-1/2 in. trap', '1 1/2 in. trap', '11/2 trap'], '1/2 trap')).toEqual([]);
  });

  const SIZES =
    '1/2|½|.5|0.50|10.5|1-1/2|1 1/2|1½|1.5|11-1/2|1|2|12|2.0|1/3|3/8|#8 1/2|sch 40 1/2|12/2|60,000'.split(
      '|',
    );

  test.for(['1/2', '1.5', '1', '2', '8', '40', '1/3', '.375', '60000'])(
    'the number %s matches the sizes that the tokenizer reads as it',
    (query) => {
      const [term] = tokenizeText(query);

      expect(filterTexts(SIZES, query)).toEqual(SIZES.filter((size) => tokenizeText(size).includes(term)));
    },
  );
});

describe('properties', () => {
  const ALDER = 'Unit 4B\n210 Alder Court';
  const MAIN = 'Unit 14B\n7 W Main St';
  const CANADA = 'Davies house\n4 La Cañada Blvd';
  const OBRIEN = 'O’Brien house\n2100 Birch Lane';

  test.for([
    ['canada', [CANADA]],
    ["O'Brien", [OBRIEN]],
    ['obrien', [OBRIEN]],
    ['o brien', [OBRIEN]],
    ['#4b', [ALDER]],
    ['apt 4-B', [ALDER]],
    ['210 alder ct', [ALDER]],
    ['main street', [MAIN]],
    ['7 west main', [MAIN]],
    ['davies boulevard', [CANADA]],
    ['210', [ALDER]],
    ['21', [ALDER, OBRIEN]],
    ['4b main', []],
  ])('"%s" finds %j', ([query, expected]) => {
    expect(filterTexts([ALDER, MAIN, CANADA, OBRIEN], query)).toEqual(expected);
  });
});

describe('codes', () => {
  const ITEMS = [
    { text: 'A1\nElbow', skus: ['PEX-EL-10', 'OLD-77'], barcodes: ['042100005264', 'BOX-777'] },
    { text: 'A10\nValve, 4 in.', skus: ['V9'], barcodes: ['482070001000'] },
  ];

  test.for([
    ['pexel10', 0],
    ['el-1', 0],
    ['old-77', 0],
    ['box-777', 0],
    ['04252614', 0],
    ['(01)00042100005264(10)L7', 0],
    ['5264', 0],
    ['a1', 0],
    ['a1 pex-el-10', 0],
    ['4 82070 00100 0', 1],
    ['4', 1],
    ['v9', 1],
  ])('"%s" finds only item %i', ([query, expectedIndex]) => {
    expect(new WordFilter(ITEMS, (item) => item).filterItems(query)).toEqual([ITEMS[expectedIndex]]);
  });
});

test('a size does not match a larger one inside a SKU', () => {
  const filter = new WordFilter(['EL-1/2', 'EL-1-1/2', '1-1/2-EL'], (sku) => ({ text: '', skus: [sku] }));

  expect(filter.filterItems('1/2')).toEqual(['EL-1/2']);
});

test('any text is found by itself', () => {
  const texts = fc.oneof(
    fc.string(),
    fc.string({ unit: 'grapheme' }),
    fc.stringMatching(/^[\d ./#x-]{1,40}$/),
  );
  fc.assert(
    fc.property(texts, (text) => {
      expect(filterTexts([text], text)).toEqual([text]);
    }),
  );
});

test('earlier queries do not change a result', () => {
  const texts = ['1/2 PEX elbow', '1/2 PEX tee', '3/4 PVC elbow', 'Thermostat'];
  const queries = fc
    .array(fc.constantFrom('1/2', '3/4', 'pex', 'pvc', 'ell', 'tee', 'stat', 'elbwo'), { maxLength: 3 })
    .map((words) => words.join(' '));
  const filter = new WordFilter(texts, (text) => ({ text }));
  fc.assert(
    fc.property(queries, (query) => {
      expect(filter.filterItems(query)).toEqual(filterTexts(texts, query));
    }),
  );
});
