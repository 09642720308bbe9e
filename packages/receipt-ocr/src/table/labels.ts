import { toLetters } from '../layout/fuzzy-text';

export type SumLabel = 'subtotal' | 'total';
export type ChargeLabel = 'tax' | 'charge';

const toAlternatives = (words: string): string => words.trim().split(/\s+/).join('|');

/** These words never occur in the name of a part. */
const CHARGE_WORDS =
  toAlternatives(`\\w*FREIGHT\\w* FRT FRGHT \\w*SURCHARGES? SURCHG FEES? RENT RENTAL LEASE DEMURRAGE TARIFFS?
  HAZMAT RESTOCK(ING)? POSTAGE LABOU?R S&H S/H`);
/** These also occur in "AIR HANDLING UNIT" or "CHARGE HOSE", so they count only when no other noun follows. */
const AMBIGUOUS_CHARGE_WORDS =
  toAlternatives(`SHIPPING DELIVERY (?<!AIR.)HANDLING (?<!PRE.)CHARGES? CHGS? CHRG DEPOSIT
  INSURANCE (CUSTOMS|IMPORT).DUTY TRANSPORTATION`);
const LABEL_END = String.raw`\s*($|[-:(&/,@]|[\d.]+ ?%|(AND|TO|VIA|FOR|COSTS?|TOTAL|AMT|AMOUNT|UPS|FEDEX|GROUND)\b)`;
const CHARGE_PATTERN = new RegExp(
  String.raw`\b(${CHARGE_WORDS})\b|\b(${AMBIGUOUS_CHARGE_WORDS})${LABEL_END}|^(UPS|FEDEX|USPS) (GROUND|NEXT|2ND|PRIORITY)|^MISC\w*\W*$`,
  'i',
);
/** A charge is named within this many characters. A long name may mention one: "..., includes freight". */
const MAX_CHARGE_OFFSET = 36;
const TAX_PATTERN = new RegExp(
  String.raw`(\b|SALES)TAX(ES)?\b|\b([GHPQ]ST|VAT|STATE|COUNTY|CITY)${LABEL_END}`,
  'i',
);
const DISCOUNT_PATTERN =
  /DISCOUNT|\b(COUPON|PROMO(TION)?|REBATE|SAVINGS)\b|^\W*(LESS )?DISC\W*([\d.]+ ?%|$)|% OFF\b/i;

const SUM_QUALIFIERS =
  toAlternatives(`UNTAXED INVOICE ORDER GRAND NET GROSS PAGE SALES? ITEMS? LINES? PARTS PRODUCTS? MATERIALS?
  GOODS CREDIT MEMO TICKET QUOTE SHIPMENT AMOUNT AMT PRICE VALUE PLEASE THIS TO WITH BEFORE EXCL INCL TAX OF USD CAD US
  BROUGHT CARRIED QTY QUANTITY PIECES UNITS WEIGHT SHIPPED NOW`);
const SUM_WORDS = 'SUB|TOTALS?|MERCHANDISE|MDSE|BALANCE|DUE|PAY|FORWARD';
const SUM_PATTERN = new RegExp(`^(?=.*(${SUM_WORDS}|.AMOUNT))(${SUM_WORDS}|${SUM_QUALIFIERS})+$`);
const SUBTOTAL_PATTERN =
  /SUB|MERCHANDISE|MDSE|GOODS|PARTS|PRODUCT|MATERIAL|ITEM|LINE|PAGE|FORWARD|BEFORE|EXCL|GROSS|UNTAXED/;

/** These start a remark about an item. */
const NOTE_WORDS =
  toAlternatives(`SERIAL S/N UPC EAN GTIN SKU MPN P/N TRACKING ECCN HTSU?S? COO ROHS UNSPSC WARNING NOTES? RMA
  ETA WHSE WAREHOUSE BACK.?ORDER(ED)? B/O SHIPPED SHIPS SHIP.(DATE|FROM|VIA) SOLD.BY EXPECTED ESTIMATED COUNTRY.OF
  MADE.IN PROP.65 CONTINUED THANKS? PLEASE NON.?RETURNABLE NON.?CANCELL?ABLE SPECIAL.ORDER ORDERED.AS CUSTOMER REPLACE[SD] SUPERSEDES SUBSTITUTED
  ORIG(INAL)?.(INV|SALE|ORDER)\\w* BIN.LOC\\w* PAGE.\\d+ (LOT|BATCH|HEAT|REF|BIN|SN|INV|PO)\\W+(NO\\W+)?[A-Z]*\\d{3}\\w*`);
/** No part's name holds a web or mail address, a date with its year, or a phone number. */
const NOTE_CONTENT = String.raw`www\.|https?:|\w@\w+\.|\b[01]?\d/[0-3]?\d/(20)?[23]\d\b(?!/)|\b\d\d?[,.] 20\d\d\b|\b\d{3}\W{1,2}\d{3}-\d{4}\b`;
const NOTE_PATTERN = new RegExp(String.raw`^\W*(${NOTE_WORDS})(?![A-Z])|^(\*\*|<<|>>)|${NOTE_CONTENT}`, 'i');
/** "Bin: 14-C", "Inv# 3619" or "Your Part No. 77". The gauge in "WIRE #10" has no space after its sign. */
const LABELLED_VALUE_PATTERN =
  /^[A-Z][A-Z\d ./#'&()-]{0,30}(?<!\d):|^([A-Z.]+ ){0,2}[A-Z.]+ ?# |^([A-Z.]+ ){0,2}(PART|ITEM|MODEL|CAT|MF[GR]|MANUFACTURER|INV|INVOICE|ORDER|PO|QUOTE)\.? ?(#|NO\b|NUM|NBR)|:$/i;

/** Classifies the name of a charge that buys no goods. */
export function getChargeLabel(text: string): ChargeLabel | undefined {
  if ((CHARGE_PATTERN.exec(text)?.index ?? Infinity) <= MAX_CHARGE_OFFSET) return 'charge';
  return TAX_PATTERN.test(text) ? 'tax' : undefined;
}

export function isDiscountLabel(text: string): boolean {
  return DISCOUNT_PATTERN.test(text);
}

/** Classifies text that names a sum and nothing else, so not "TOTAL CARE SEALANT" or "TOTAL TAX". */
export function getSumLabel(text: string): SumLabel | undefined {
  const letters = toLetters(text);
  if (!SUM_PATTERN.test(letters) || (letters.includes('TAX') && !/WITH|BEFORE|CL|UNTAXED/.test(letters)))
    return undefined;
  return SUBTOTAL_PATTERN.test(letters) ? 'subtotal' : 'total';
}

/** True for a remark that is recognised by its first words. */
export function isNote(text: string): boolean {
  return NOTE_PATTERN.test(text);
}

/** True for text under an item that is not part of its name. */
export function isRemark(text: string): boolean {
  return isNote(text) || isLabelledValue(text) || isDiscountLabel(text) || getChargeLabel(text) !== undefined;
}

export function isLabelledValue(text: string): boolean {
  return LABELLED_VALUE_PATTERN.test(text);
}
