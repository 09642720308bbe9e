import { findGs1Gtin } from './barcode-gs1';

export const UPC_A_LENGTH = 12;
/** Digits as they are printed under the bars: "4 82070 00100 0". */
export const GROUPED_DIGITS_PATTERN = /^(?=\d+[ -])\d(?:[ -]*\d){7,}$/;
/** One word of six or more characters with a digit, other than a size such as 20x25x1 or 120-volt. */
const BARCODE_LIKE_PATTERN = /^(?=.*\d)(?!\d+x\d|\d+-?[a-z]+$)[\w-]{6,}$/i;

/** Returns the GS1 check digit for `digits`, which exclude it. */
export function calculateCheckDigit(digits: string): number {
  const weightedSum = Array.from(digits)
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (weightedSum % 10)) % 10;
}

export function isValidGtin(code: string): boolean {
  return (
    /^(\d{8}|\d{12,14})$/.test(code) && calculateCheckDigit(code.slice(0, -1)) === Number(code.slice(-1))
  );
}

/** Restores the zeros that an 8-digit UPC-E suppresses. Its seventh digit selects their position. */
function expandUpcE(code: string): string {
  const selector = Number(code.charAt(6));
  const checkDigit = code.charAt(7);
  if (selector <= 2) return `${code.slice(0, 3)}${selector}0000${code.slice(3, 6)}${checkDigit}`;
  if (selector <= 4) return `${code.slice(0, selector + 1)}00000${code.slice(selector + 1, 6)}${checkDigit}`;
  return `${code.slice(0, 6)}0000${selector}${checkDigit}`;
}

/** Some scanners prefix a code with its symbology, such as "]C1". */
export function removeSymbologyIdentifier(scannedText: string): string {
  return scannedText.trim().replace(/^\][A-Za-z]\d/, '');
}

/**
 * Returns the part of a scan that identifies the item: the GTIN of a GS1 code, whose lot and serial number
 * differ from box to box, else the whole code.
 */
export function extractItemCode(scannedText: string): string {
  const text = removeSymbologyIdentifier(scannedText);
  const gtin = findGs1Gtin(text);
  return gtin !== undefined && isValidGtin(gtin) ? gtin : text;
}

function toGtin14(code: string): string | undefined {
  const candidates = /^[01]\d{7}$/.test(code) ? [expandUpcE(code), code] : [code];
  return candidates.find(isValidGtin)?.padStart(14, '0');
}

/** Returns the form in which a barcode is stored: its item code, without the gaps printed between its digits. */
export function cleanBarcode(text: string): string {
  const code = extractItemCode(text);
  if (!GROUPED_DIGITS_PATTERN.test(code)) return code;
  const digits = code.replace(/[ -]/g, '');
  // Dashes may be part of a code that is not a GTIN.
  return toGtin14(digits) !== undefined || !code.includes('-') ? digits : code;
}

/** Returns the comparison key of a barcode: its GTIN-14 if it has one, else its stored form in upper case. */
export function normalizeBarcode(barcode: string): string {
  const code = cleanBarcode(barcode);
  return toGtin14(code) ?? code.toUpperCase();
}

export function hasGtin(barcode: string): boolean {
  return toGtin14(cleanBarcode(barcode)) !== undefined;
}

/** Whether text that was typed or scanned into a search field is more likely a barcode than a name. */
export function isBarcodeLike(text: string): boolean {
  return BARCODE_LIKE_PATTERN.test(cleanBarcode(text));
}
