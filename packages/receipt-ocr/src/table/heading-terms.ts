import type { Word } from '../layout/printed-rows';
import { containsApproximately, toLetters } from '../layout/fuzzy-text';
import type { Span } from '../text-box';

/** The words of column headings, by meaning. */
const SPELLINGS = {
  quantity: 'QTY QUANTITY QUANTITIES QNTY QUAN QUANT QT OTY UNITS PCS PIECES COUNT',
  ordered: 'ORDERED ORDER ORD ORDR ORDD REQUESTED REQUIRED REQ REQD',
  shipped:
    'SHIPPED SHIP SHP SHPD SHIPD SHIPMENT DELIVERED DELV SUPPLIED INVOICED INV BILLED RETURNED RETURN CREDITED PICKED PICK FILLED SOLD SENT PACKED',
  backordered:
    'BO BACKORDERED BACKORDER BACKORD BACK BKORD BKO BCK BK REMAINING REMAIN OPEN BALANCE BAL OUTSTANDING FOLLOW PENDING CANCELLED CANCELED PREVIOUSLY PREVIOUS PREV PRIOR',
  item: 'ITEM ITEMS PRODUCT PRODUCTS PART PARTS MATERIAL ARTICLE GOODS SERVICE SERVICES ACTIVITY',
  code: 'SKU MODEL CATALOG CATALOGUE CAT STOCK UPC MPN PN MFG MFR MANUFACTURER CODE',
  number: 'NUMBER NUM NBR NO ID',
  description: 'DESCRIPTION DESCRIPTIONS DESCR DESC DETAILS NAME PARTICULARS DESIGNATION',
  unit: 'UNIT',
  measure: 'UOM UM MEASURE MEAS',
  per: 'PER',
  hundred: 'HUNDRED',
  thousand: 'THOUSAND',
  price: 'PRICE PRC COST RATE EACH EA',
  modifier:
    'NET LIST YOUR OUR SELL SELLING SALE SALES RETAIL GROSS DISCOUNTED CUSTOMER CUST SUPPLIER VENDOR THIS TO OF AND USD EXCL INCL',
  amount: 'AMOUNT AMT TOTAL SUBTOTAL VALUE SUM',
  extended: 'EXTENDED EXTENSION EXTEND EXTN EXT',
  discount: 'DISCOUNT DISC DSC MULTIPLIER MULT SAVINGS',
  line: 'LINE LN POS POSITION SEQ',
  /** These change what the word before them means: "Ship Date", "Total Weight". */
  attribute: 'DATE VIA TERMS METHOD FROM WEIGHT WT WGT LBS',
  other: `BIN LOCATION LOC WHSE WAREHOUSE TAX TAXES TAXABLE TX VAT GST STATUS SERIAL LOT IMAGE BRAND SIZE ORIGIN NOTES
    COMMENTS CARTON CARTONS PRICING CONTROL RECEIVED PO LENGTH WIDTH COLOR TYPE CLASS GRADE CURRENCY REV`,
} as const;

export type Meaning = keyof typeof SPELLINGS;

/** A heading's word. `meaning` is undefined for a word outside the vocabulary. */
export interface Term extends Span {
  meaning: Meaning | undefined;
}

const MEANING_BY_SPELLING = new Map(
  Object.entries(SPELLINGS).flatMap(([meaning, spellings]) =>
    spellings.split(/\s+/).map((spelling) => [spelling, meaning as Meaning] as const),
  ),
);
const MIN_FUZZY_LENGTH = 5;
const MAX_WORD_LENGTH = 40;
const FUZZY_SPELLINGS = [...MEANING_BY_SPELLING.keys()].filter(({ length }) => length >= MIN_FUZZY_LENGTH);

/** Splits `letters` into known words, since OCR drops spaces: "QTYSHIPPED". */
function splitSpellings(letters: string): string[] | undefined {
  if (MEANING_BY_SPELLING.has(letters)) return [letters];
  for (let length = letters.length - 2; length >= 2; length--) {
    const first = letters.slice(0, length);
    const rest = MEANING_BY_SPELLING.has(first) && splitSpellings(letters.slice(length));
    if (rest) return [first, ...rest];
  }
  return undefined;
}

function findMisreadSpelling(letters: string): string[] | undefined {
  const spelling = FUZZY_SPELLINGS.find(
    (known) => Math.abs(known.length - letters.length) <= 1 && containsApproximately(known, letters, 1),
  );
  return letters.length >= MIN_FUZZY_LENGTH && spelling ? [spelling] : undefined;
}

export function readTerms({ text, left, right }: Word): Term[] {
  const letters = toLetters(text.replaceAll('#', 'NO').replace(/^%$/, 'DISC')).slice(0, MAX_WORD_LENGTH);
  if (letters === '') return /\d/.test(text) ? [{ meaning: undefined, left, right }] : [];
  const spellings = splitSpellings(letters) ?? findMisreadSpelling(letters) ?? [letters];
  const getX = (count: number): number =>
    left + ((right - left) * spellings.slice(0, count).join('').length) / spellings.join('').length;
  return spellings.map((spelling, index) => ({
    meaning: MEANING_BY_SPELLING.get(spelling),
    left: getX(index),
    right: getX(index + 1),
  }));
}
