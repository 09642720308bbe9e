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
  inch: 'in "',
  foot: "'",
  amp: 'a',
  volt: 'v vac',
  watt: 'w',
  gauge: 'ga',
  degree: '°',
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
  microfarad: 'uf mfd',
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

/** Other names for a query term, as space-separated terms. They rank below the term itself. */
export const SYNONYMS: ReadonlyMap<string, readonly string[]> = new Map(
  Object.entries({
    ac: ['air conditioner'],
    awg: ['gauge'],
    bath: ['bathroom'],
    bathroom: ['bath'],
    bathtub: ['tub'],
    cable: ['wire'],
    connector: ['coupling', 'terminal'],
    coupler: ['coupling'],
    coupling: ['coupler'],
    cover: ['plate'],
    cu: ['copper'],
    exterior: ['outdoor'],
    female: ['fpt'],
    fitting: ['adapter', 'bushing', 'coupling', 'elbow', 'tee', 'union'],
    fpt: ['female'],
    gauge: ['awg'],
    gfci: ['ground fault'],
    grill: ['grille'],
    lp: ['propane'],
    lt: ['light'],
    male: ['mpt'],
    metal: ['steel', 'iron'],
    mpt: ['male'],
    npt: ['mpt', 'fpt'],
    outdoor: ['exterior', 'weatherproof'],
    outlet: ['receptacle'],
    panel: ['load center'],
    plate: ['cover'],
    propane: ['lp'],
    prv: ['pressure reducing'],
    receptacle: ['outlet'],
    romex: ['nm b'],
    shutoff: ['stop'],
    sillcock: ['bibb'],
    spigot: ['bibb', 'sillcock'],
    ss: ['stainless'],
    swamp: ['evaporative'],
    tapping: ['drilling'],
    teflon: ['ptfe'],
    tube: ['tubing', 'pipe'],
    tubing: ['tube', 'pipe'],
    txv: ['expansion valve'],
    vent: ['register', 'grille'],
    wire: ['cable'],
  }),
);

export const NUMBER_WORDS: ReadonlyMap<string, string> = new Map(
  'one two three four five six seven eight nine ten eleven twelve'
    .split(' ')
    .map((word, index) => [word, String(index + 1)]),
);

export const STOP_WORDS: ReadonlySet<string> = new Set('and by for in my of or the to with x'.split(' '));
