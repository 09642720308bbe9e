import { findGs1Gtin } from './barcode-gs1';

export const UPC_A_LENGTH = 12;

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

/**
 * Returns the part of a scan that identifies the item: the GTIN of a GS1 code, whose lot and serial number
 * differ from box to box, else the text without the symbology identifier that some scanners prefix.
 */
export function extractItemCode(scannedText: string): string {
  const text = scannedText.trim().replace(/^\][A-Za-z]\d/, '');
  const gtin = findGs1Gtin(text);
  return gtin !== undefined && isValidGtin(gtin) ? gtin : text;
}

/** Returns the comparison key of a barcode: its GTIN-14 if it has one, else its item code. */
export function normalizeBarcode(barcode: string): string {
  const code = extractItemCode(barcode);
  const candidates = /^[01]\d{7}$/.test(code) ? [expandUpcE(code), code] : [code];
  return candidates.find(isValidGtin)?.padStart(14, '0') ?? code;
}
