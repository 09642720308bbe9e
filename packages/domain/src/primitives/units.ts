import { collapseSpaces } from './text';

/** The spellings of each unit, in the singular. An abbreviation that two units share, such as "ct", is not listed. */
const UNIT_SPELLINGS: Record<string, string[]> = {
  each: ['ea', 'piece', 'pc', 'pce', 'unit', 'item'],
  foot: ['ft', 'feet', "'", 'lf', 'lin ft', 'linear ft', 'linear foot', 'linear feet'],
  inch: ['in', '"'],
  yard: ['yd'],
  meter: ['m', 'metre', 'mtr'],
  'square foot': ['sf', 'sq ft', 'sqft', 'square feet'],
  pound: ['lb'],
  ounce: ['oz'],
  kilogram: ['kg', 'kilo'],
  gallon: ['gal'],
  quart: ['qt'],
  pint: ['pt'],
  liter: ['l', 'litre', 'ltr'],
  bag: ['bg'],
  bottle: ['btl'],
  box: ['bx'],
  bundle: ['bdl', 'bndl'],
  carton: ['ctn'],
  case: ['cs'],
  cylinder: ['cyl'],
  dozen: ['doz', 'dz'],
  length: ['len', 'lgth'],
  pack: ['pk', 'pkg', 'package'],
  pair: ['pr'],
  roll: ['rl'],
  sheet: ['sht'],
};

const UNITS_BY_SPELLING = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    spellings.map((spelling): [string, string] => [spelling, unit]),
  ),
);

/** Returns the same text for every spelling of one unit. It is for comparison, not for display. */
function normalizeUnit(unit: string): string {
  const spelling = collapseSpaces(unit.toLowerCase().replace(/\(e?s\)|\./g, ' '));
  const singular = spelling.replace(/(ch|sh|x|ss)es$|([^s])s$/, '$1$2');
  return UNITS_BY_SPELLING.get(spelling) ?? UNITS_BY_SPELLING.get(singular) ?? singular;
}

/** Whether two spellings name one unit, such as "EA" and "each", or "Feet" and "ft.". */
export function isSameUnit(left: string, right: string): boolean {
  return normalizeUnit(left) === normalizeUnit(right);
}
