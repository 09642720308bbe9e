import { describe, expect, test } from 'vitest';
import { findAliases } from './aliases';
import { TitleIndex } from './title-index';
import { tokenizeQuery } from './tokenizer';
import { parseRules } from './vocabulary/rules';
import { filterByWords } from './word-filter';

const TITLES = [
  '1/2 in. copper 45° elbow',
  '1/2 in. copper 90° elbow',
  '1/2 in. copper press coupling',
  '1/2 in. copper coupling',
  '1/2 in. push-fit elbow',
  '3/4 in. push-fit elbow',
  'Coupling, flexible, 2 in.',
  'Fernco 3 in. cap',
  '40/5 MFD dual run capacitor',
  '45/5 MFD dual run capacitor',
  '5 MFD run capacitor',
  'Wire connector, red',
  '60 A non-fused disconnect',
  '60 A fused disconnect',
  'Duplex outlet',
  '48 in. gas connector',
];

function searchTitles(query) {
  const index = new TitleIndex();
  for (const title of TITLES) index.putTitle(title, title);
  return index.searchTitles(query, { limit: 10 });
}

describe.for([
  ['Search', (query) => searchTitles(query).flatMap((match) => (match.matchesEveryTerm ? match.id : []))],
  ['a list filter', (query) => filterByWords(TITLES, query, (title) => title)],
])('%s', ([, findTitles]) => {
  test.for([
    ['a brand', 'half inch sharkbite', '1/2 in. push-fit elbow'],
    ['a brand in two words', '3/4 shark bite', '3/4 in. push-fit elbow'],
    ['an unfinished brand', '3/4 sharkb', '3/4 in. push-fit elbow'],
    ['a misspelled brand', '3/4 sharkbyte', '3/4 in. push-fit elbow'],
    ['an unfinished phrase', 'wire nu', 'Wire connector, red'],
    ['a meaning in another order', 'fernco 2', 'Coupling, flexible, 2 in.'],
    ['a brand by its plain name', '3 in. rubber coupling', 'Fernco 3 in. cap'],
    ['an angle that the name omits', 'three quarter ninety', '3/4 in. push-fit elbow'],
    ['a 90 and not a 45', 'copper 90', '1/2 in. copper 90° elbow'],
    ['a dictated size', 'forty five five cap', '45/5 MFD dual run capacitor'],
    ['a meaning with an exclusion', 'single cap', '5 MFD run capacitor'],
    ['inches by feet', 'four foot gas flex', '48 in. gas connector'],
    ['a negation', 'unfused', '60 A non-fused disconnect'],
    ['Spanish', 'codo de cobre de noventa', '1/2 in. copper 90° elbow'],
    ['the synonym of a translation', 'tomacorriente', 'Duplex outlet'],
  ])('finds %s: "%s"', ([, query, expected]) => {
    expect(findTitles(query)).toEqual([expected]);
  });
});

test.for([
  ['copper elbow', '1/2 in. copper 90° elbow'],
  ['copper coupling', '1/2 in. copper coupling'],
  ['5 mfd', '5 MFD run capacitor'],
  ['fused disconnect', '60 A fused disconnect'],
])('"%s" ranks the ordinary kind first', ([query, expected]) => {
  expect(searchTitles(query)[0].id).toBe(expected);
});

test('the typed word outranks what it may stand for', () => {
  expect(searchTitles('cap')[0].id).toBe('Fernco 3 in. cap');
});

test('every source in the vocabulary is found as an alias', () => {
  const isFound = (source) => {
    const terms = tokenizeQuery(source);
    return findAliases(terms).some(({ start, end }) => start === 0 && end === terms.length);
  };

  expect(parseRules().flatMap(({ sources }) => sources.filter((source) => !isFound(source)))).toEqual([]);
});
