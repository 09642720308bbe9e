import { expect, test } from 'vitest';
import { TitleIndex } from './title-index';

const TITLES = [
  '1-1/2 in. PEX elbow',
  '1/2 in. PEX elbow',
  '3/4 in. PEX elbow',
  '3/4 in. x 1/2 in. copper reducing coupling',
  '3/4 in. copper coupling',
  '35/5 MFD dual run capacitor',
  'Float switch for drain pan',
  'Galvanized drain pan, round',
  'Brass tailpiece',
  'Wire nut, yellow',
  'Heat pump thermostat',
  'Gas ball valve',
];

function buildIndex(titles = TITLES) {
  const index = new TitleIndex();
  for (const title of titles) index.putTitle(title, title);
  return index;
}

function searchIds(index, query, priorities) {
  return index.searchTitles(query, { limit: 10, priorities }).map(({ id }) => id);
}

test.for([
  ['half inch pex ell', '1/2 in. PEX elbow'],
  ['1 1/2 elbows', '1-1/2 in. PEX elbow'],
  ['elbow pex .75', '3/4 in. PEX elbow'],
  ['3/4x1/2 cplg', '3/4 in. x 1/2 in. copper reducing coupling'],
  ['reducer', '3/4 in. x 1/2 in. copper reducing coupling'],
  ['35uf', '35/5 MFD dual run capacitor'],
  ['capac', '35/5 MFD dual run capacitor'],
  ['drain pan', 'Galvanized drain pan, round'],
  ['tail piece', 'Brass tailpiece'],
  ['wirenuts', 'Wire nut, yellow'],
  ['thermastat', 'Heat pump thermostat'],
  ['brasstailpiece', 'Brass tailpiece'],
  ['couplingcopper', '3/4 in. copper coupling'],
  ['capasiter', '35/5 MFD dual run capacitor'],
  ['thurmastet', 'Heat pump thermostat'],
  ['wiring', 'Wire nut, yellow'],
  ['vavle', 'Gas ball valve'],
  ['kapacitor', '35/5 MFD dual run capacitor'],
])('"%s" finds %s first', ([query, expected]) => {
  expect(searchIds(buildIndex(), query)[0]).toBe(expected);
});

test('another size does not match every term', () => {
  const matches = buildIndex().searchTitles('1/2 pex elbow', { limit: 10 });

  expect(matches.filter((match) => match.matchesEveryTerm)).toMatchObject([{ id: '1/2 in. PEX elbow' }]);
});

test.for([
  ['an empty query', ''],
  ['symbols', '(*[\\'],
  ['a property of Object', 'constructor'],
  ['the prototype key', '__proto__'],
  ['a huge query', 'zq9 '.repeat(500_000)],
])('%s finds nothing', ([, query]) => {
  expect(searchIds(buildIndex(), query)).toEqual([]);
});

test('priority orders thousands of equally good matches', () => {
  const index = buildIndex(Array.from({ length: 3000 }, (_, number) => `Gasket ${number}`));
  const priorities = new Map([
    ['Gasket 2500', 1],
    ['Gasket 2900', 2],
  ]);

  expect(searchIds(index, 'gasket', priorities).slice(0, 2)).toEqual(['Gasket 2900', 'Gasket 2500']);
});

test('among equal matches, the commonest kind of part comes first', () => {
  const index = buildIndex(['Brass polish', 'Brass tee', 'Brass reducing tee']);

  expect(searchIds(index, 'brass')[0]).toBe('Brass tee');
});

test('priority does not lift the wrong size', () => {
  const priorities = new Map([['3/4 in. PEX elbow', 100]]);

  expect(searchIds(buildIndex(), '1/2 pex elbow', priorities)[0]).toBe('1/2 in. PEX elbow');
});

test('a replaced title is found only by its new words', () => {
  const index = buildIndex();

  index.putTitle('Brass tailpiece', 'Chrome trap');

  expect([searchIds(index, 'tailpiece'), searchIds(index, 'trap')]).toEqual([[], ['Brass tailpiece']]);
});

test('a title that is added after a search is found by the same search', () => {
  const index = buildIndex();
  searchIds(index, 'ballcock');

  index.putTitle('Fill valve', 'Fill valve');

  expect(searchIds(index, 'ballcock')[0]).toBe('Fill valve');
});

test('a removed title is not found', () => {
  const index = buildIndex();

  index.removeTitle('Gas ball valve');

  expect(searchIds(index, 'valve')).toEqual([]);
});

test.for([
  ['four ton hard start', 'Hard start kit, 3-1/2 to 5 ton'],
  ['hard start dos toneladas y media', 'Hard start kit, 1 to 3 ton'],
  ['100 mfd start cap', '88-108 MFD start capacitor'],
  ['150 mfd start cap', '145-174 MFD start capacitor'],
  ['quarter horse motor', '1/6 HP - 1/3 HP motor'],
])('"%s" finds the range that includes it', ([query, expectedTitle]) => {
  const index = buildIndex([
    'Hard start kit, 1 to 3 ton',
    'Hard start kit, 3-1/2 to 5 ton',
    '88-108 MFD start capacitor',
    '145-174 MFD start capacitor',
    '1-1/2 HP motor',
    '1/6 HP - 1/3 HP motor',
  ]);

  expect(index.searchTitles(query, { limit: 1 })).toEqual([{ id: expectedTitle, matchesEveryTerm: true }]);
});
