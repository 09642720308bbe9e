/** Maps each space-separated spelling in `spellingsByTerm` to its key. */
function invertSpellings(spellingsByTerm: Record<string, string>): ReadonlyMap<string, string> {
  return new Map(
    Object.entries(spellingsByTerm).flatMap(([term, spellings]) =>
      spellings.split(' ').map((spelling) => [spelling, term] as const),
    ),
  );
}

/** Spellings that are a unit only directly after a number: "15A" is amps, and "type A" is not. */
export const UNIT_SUFFIXES = invertSpellings({
  inch: 'in " pulgada pulg',
  foot: "' pie",
  hp: 'horse caballo',
  microfarad: 'mf mic micro mike',
  amp: 'a amperio',
  volt: 'v vac voltio',
  watt: 'w vatio',
  gauge: 'ga',
  degree: '° grado',
  gallon: 'galon galone',
  ton: 'tonelada',
});

/** Shorthand with one meaning. Titles and queries both store the full term. */
export const ABBREVIATIONS = invertSpellings({
  adapter: 'adaptor adpt adptr adap adp',
  aluminum: 'alum aluminium',
  amp: 'ampere',
  assembly: 'assy',
  bibb: 'bib',
  black: 'blk',
  brass: 'brs',
  breaker: 'brkr bkr',
  bushing: 'bushg bshg',
  cleanout: 'clnout',
  coaxial: 'coax',
  connector: 'conn',
  copper: 'cop cpr',
  coupling: 'cplg cpl coup cplng',
  degree: 'deg',
  diameter: 'dia diam',
  double: 'dbl',
  elbow: 'ell elb',
  female: 'fem',
  filter: 'fltr',
  fitting: 'ftg',
  foot: 'ft feet',
  fpt: 'fip fnpt fipt',
  gallon: 'gal',
  galvanized: 'galv galvanised',
  gasket: 'gskt',
  gauge: 'gage',
  gfci: 'gfi',
  gray: 'grey gry',
  heater: 'htr',
  high: 'hi',
  hp: 'horsepower',
  microfarad: 'uf mfd microfaradio',
  mpt: 'mip mnpt mipt',
  nipple: 'nip nipl npl',
  ounce: 'oz',
  pack: 'pk',
  piece: 'pc pcs',
  pound: 'lb lbs',
  receptacle: 'recept rcpt',
  reducer: 'rdcr',
  schedule: 'sch sched',
  square: 'sq',
  steel: 'stl',
  sweat: 'swt',
  temperature: 'temp',
  thermostat: 'tstat',
  threaded: 'thd thrd',
  valve: 'vlv',
  washer: 'wshr',
  water: 'wtr',
  white: 'wht',
});

/** A title with one of these is a special kind of its part, and ranks lower unless the query asks for that kind. */
export const SPECIALTY_TERMS: ReadonlySet<string> = new Set(
  '45 22.5 acr afci blank dual gas gfci press reducing repair street tandem'.split(' '),
);

export const STOP_WORDS: ReadonlySet<string> = new Set('and by for in my of or the to with x'.split(' '));
