import { containsApproximately, toLetters } from '../layout/fuzzy-text';
import { isPrice, joinTokens, type Row, type Token } from './tokens';

export type SummaryLabel =
  'subtotal' | 'total' | 'tax' | 'rounding' | 'payment' | 'change' | 'count' | 'savings';

const TAX_PATTERN = /TAX|GST|HST|PST|VAT/;
const PAYMENT_PATTERN =
  /CASH(?!IER|BACK)|TEND|VISA|MASTERC|AMEX|DISCOVER|DEBIT|CREDIT|CARD|CHECK|CHEQUE|PAID|PAYMENT|RECEIVED/;
const COUNT_PATTERN = /(QTYS?|QUANTITY|ITEMS|(^|TOTAL|TOT|OF)ITEM|(QTY|QUANTITY|ITEM)S?(SOLD|COUNT|OUT))$/;
const TOTAL_PATTERN = /DUE|PAYABLE|TOPAY|BALANCE|^(TAX)?BAL$|^TO?TL?$|^(NETT?|INVOICE|SALE)?(AMOUNT|AMT)$/;
/** Basic cash registers abbreviate the taxable amount, the tax, the total and the change. */
const LABEL_BY_ABBREVIATION: Record<string, SummaryLabel> = {
  TA: 'subtotal',
  TX: 'tax',
  TL: 'total',
  CG: 'change',
};
const ABBREVIATED_ROW_PATTERN = /^[A-Z]{2} ?\d? \d*\.\d\d$/;
const SUMMARY_WORDS_PATTERN = new RegExp(
  'SUB|T[O0]TAL|TOT|GRAND|GROSS|NET(T(?!OT))?|SALES?|ORDER|INVOICE|PURCHASE|MERCHANDISE|AMOUNT|AMT|BALANCE|BAL|DUE|PAYABLE|' +
    'TOPAY|(IN|EX)CL(UDING|UDED|USIVE)?|BEFORE|AFTER|WITH|OF|STATE|TAX(ABLE)?|GST|HST|PST|VAT|ITEMS?|QTYS?|QUANTITY|COUNT|' +
    'ROUND(ING|ED)?|CASH|TEND(ER|ERED)?|CHANGE|VISA|MASTER|DEBIT|CREDIT|CARD|PAID|PAYMENT|USD|CAD|MYR|RM',
  'g',
);
const HEADING_WORDS_PATTERN =
  /[QAOG]TY|Q.Y|QUANTITY|ITE[MN]|SKU|PRODUCT|DESC(RIPTION)?|PRICE|A[MN].UNT|AMT|EXTEN(DED|SION)|(?<!^|SUB)TOTAL/g;
const MIN_HEADING_LETTER_RATIO = 1 / 3;

const DISCOUNT_PATTERN =
  /DISCOUNT|C.UPON|CO.PON|COU.ON|SAVING|PROMO|REBATE|MARKDOWN|PRICING|PRICE ?(CUT|ADJ|MATCH)|\b(CPN|DSC|PRM)\b|^\W*(ITEM |LESS )?DISC\b[^A-Z]*$|[\d%] ?OFF\b/i;
const NOTICE_PATTERN = new RegExp(
  [
    'REFUND ?VALUE|(YOU|^) ?SAVED?\\b|COMPAR(E|ABLE)|\\bMSRP|^\\W*(WAS\\b|REG\\b[^A-Z]*($|SALE|SAV|NOW|EA|FOR|PR))',
    '(REG(ULAR)?|ORIG(INAL)?|LIST|RETAIL|NORMAL)\\W*PRICE',
    'RETURN ?(BY|VALUE|POLICY)|RECEIPT|\\bTAX\\b|TAX$|^(NON\\W?)?TAXABLE|\\bPOINTS\\b|\\bVOID',
    '^(MANUFACTURER|MF[GR]|MODEL|SERIAL|P/?N|S/N|LOT|BIN) ?(PART|NO|NUMBER)?\\W?[#:]',
  ].join('|'),
  'i',
);
const CHARGE_PATTERN =
  /^(FREIGHT|SHIPPING|DELIVERY|HANDLING|FUELSURCHARGE|SERV(ICE)?(?=CH))(AND|HANDLING|CHA?R?GE?S?|FEE|INCL|TAX|GST|VAT)*$/;
const METADATA_PATTERN =
  /(?<![\w-])[0-3]?\d([/-])[0-3]\d\1(20)?\d\d\b(?! ?[/-])|\d:\d\d|CASHIER|SALES ?(PERSON|MAN)|INVOICE|CUSTOMER|THANK|WWW|\b(DATE|TEL|PHONE|STORE|MEMBER)\W*(NO\b|[:#\d]|$)|^\W*SALE\W*$|# ?:|,[A-Z ]*\b[A-Z]{2},? ?\d{5}\b|\b\d{3}\W{1,2}\d{3}-\d{4}\b/i;

const STREET_ADDRESS_PATTERN =
  /^\d{3,5}( [A-Z.]+){1,3} (ST|STREET|AVE|AVENUE|RD|ROAD|DR|DRIVE|BLVD|PKWY|HWY)\.?$/i;
const OPENING_DAYS_PATTERN = /\b(SUN|MON|FRI) ?- ?(THU|FRI|SAT|SUN)/i;

/** Classifies a row that is known to be below the items. */
export function getSummaryLabel(row: Row): SummaryLabel | undefined {
  const letters = toLetters(row.text);
  if (ABBREVIATED_ROW_PATTERN.test(row.text) && letters in LABEL_BY_ABBREVIATION)
    return LABEL_BY_ABBREVIATION[letters];
  const hasTotal = containsApproximately(letters, 'TOTAL', 1) || TOTAL_PATTERN.test(letters);
  if (/SAV(ING|ED?)|DISC(?!OVER)|COUPON|POINTS|REWARD/.test(letters) && !/AFTER/.test(letters))
    return 'savings';
  if (isSubtotal(letters) || /^GROSS|(EXC|BEFORE).*(TAX|GST|VAT)/.test(letters)) return 'subtotal';
  if (containsApproximately(letters, 'CHANGE', 1) && !/CHARGE|EXCHANGE/.test(letters)) return 'change';
  if (/^ROUND|ROUND.|ADJ/.test(letters)) return hasTotal ? 'total' : 'rounding';
  if (COUNT_PATTERN.test(letters) || (hasTotal && containsApproximately(letters, 'QUANTITY', 2)))
    return 'count';
  if (TAX_PATTERN.test(letters)) {
    return hasTotal && /INC|WITH|AFTER|BAL$/.test(letters) && !/INTOTAL|INCLUDES/.test(letters)
      ? 'total'
      : 'tax';
  }
  if (PAYMENT_PATTERN.test(letters)) return 'payment';
  return hasTotal ? 'total' : undefined;
}

function isSubtotal(letters: string): boolean {
  return (
    containsApproximately(letters, 'SUBTOTAL', /^.?UB|^S.B|^SU/.test(letters) ? 2 : 1) ||
    /^SUBT+L|^MDSEST$/.test(letters)
  );
}

/** True for a summary row that cannot be an item, as "TOTAL CARE SEALANT" or "OIL CHANGE KIT" could. */
export function isSummaryRow(row: Row): boolean {
  const letters = toLetters(row.text);
  if (isSubtotal(letters)) return true;
  const hasBarcode = /\b\d{11,14}/.test(row.text);
  if (hasBarcode) return false;
  if (letters.length === 'TOTAL'.length && containsApproximately(letters, 'TOTAL', 1)) return true;
  return getSummaryLabel(row) !== undefined && letters.replace(SUMMARY_WORDS_PATTERN, '').length <= 2;
}

export function isColumnHeading(row: Row): boolean {
  const letters = toLetters(row.text);
  const headings = letters.match(HEADING_WORDS_PATTERN) ?? [];
  const hasItemHeading = headings.some((heading) => !/TOTAL|ITE/.test(heading));
  const isSentence =
    headings.join('').length < MIN_HEADING_LETTER_RATIO * letters.length &&
    !row.tokens.some(({ isAlone }) => isAlone);
  return new Set(headings).size >= 2 && hasItemHeading && !isSentence && !row.tokens.some(isPrice);
}

/** True for the second row of a column heading, such as "CODE  UNIT  (USD)". */
export function isHeadingRemainder(row: Row): boolean {
  const letters = toLetters(row.text.replace(/\(.{1,3}\)/g, '')).replace(HEADING_WORDS_PATTERN, '');
  return !/\d/.test(row.text) && letters.replace(/NUMBER|CODE|UNIT|DISC|NET|TAX|GST|UOM|RM/g, '').length <= 2;
}

export function isDiscount(row: Row): boolean {
  return DISCOUNT_PATTERN.test(row.text) || containsApproximately(toLetters(row.text), 'DISCOUNT', 1);
}

/** True for a row that replaces the price of the item above it. */
export function isReducedPrice(tokens: Token[]): boolean {
  return /^(YOUPAY|(WAS)?NOW|(YOUR|SALE|NEW|NET)PRICE).?$/.test(toLetters(joinTokens(tokens)));
}

/** True for a remark about an item, whose figure is not part of the sum. */
export function isNotice(tokens: Token[]): boolean {
  return NOTICE_PATTERN.test(joinTokens(tokens)) && !isReducedPrice(tokens);
}

/** True for a charge that is part of the sum but buys no goods. */
export function isCharge(row: Row): boolean {
  return CHARGE_PATTERN.test(toLetters(row.text));
}

/** True for a row about the sale or the store, such as the date or the address. */
export function isMetadata(row: Row): boolean {
  return [METADATA_PATTERN, STREET_ADDRESS_PATTERN, OPENING_DAYS_PATTERN].some((pattern) =>
    pattern.test(row.text),
  );
}
