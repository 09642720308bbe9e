import { extractItemCode, removeSymbologyIdentifier } from '../codes/barcode';
import { findGs1SerialNumber } from '../codes/barcode-gs1';
import { findCodeMatches, type Catalog } from '../codes/barcode-lookup';
import { parseShelfLabel } from '../codes/shelf-label';
import { LIMITS } from '../primitives/limits';
import { normalizeSerialNumber } from './serial-entries';

/**
 * Returns the serial number that a scanned `code` holds. A label usually has further codes, so it returns undefined for
 * a known product's code, a GS1 code without a serial number, a shelf label and a link.
 */
export function extractSerialNumber(catalog: Catalog, code: string): string | undefined {
  const text = removeSymbologyIdentifier(code);
  const isOtherCode =
    extractItemCode(text) !== text ||
    /^https?:/i.test(text) ||
    parseShelfLabel(text) !== undefined ||
    findCodeMatches(catalog, text).length > 0;
  const serialNumber = normalizeSerialNumber(findGs1SerialNumber(text) ?? (isOtherCode ? '' : text));
  return serialNumber !== '' && serialNumber.length <= LIMITS.barcodeLength ? serialNumber : undefined;
}
