import { isValidGtin, normalizeBarcode, UPC_A_LENGTH } from '../codes/barcode';
import { deriveId } from '../primitives/ids';

/** Returns a comparison key that ignores what text recognition confuses: case, spacing, O with 0, I with 1. */
export function normalizeWording(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\s'"*#:_-]|[.,](?!\d)/g, '')
    .replace(/o/g, '0')
    .replace(/i/g, '1');
}

/**
 * Branches of one vendor share a key: "The Home Depot #0456" equals "HOMEDEPOT". Stored alias and product ids
 * derive from it and from `normalizeWording`, so neither may ever change.
 */
function normalizeVendorForIds(vendorText: string | null): string {
  return normalizeWording((vendorText ?? '').replace(/^\s*the|#\s*\d+/gi, ''));
}

/** Whether a printed code is a UPC, EAN or ITF-14, which the package also carries, rather than a store SKU. */
export function isPrintedBarcode(code: string): boolean {
  return code.length >= UPC_A_LENGTH && isValidGtin(code);
}

/** A barcode means the same at every vendor. A store SKU does not. */
export function deriveCodeAliasId(vendorText: string | null, code: string): string {
  return isPrintedBarcode(code)
    ? deriveId('receipt-barcode', normalizeBarcode(code))
    : deriveId('receipt-store-sku', normalizeVendorForIds(vendorText), normalizeWording(code));
}

export function deriveWordingAliasId(vendorText: string | null, description: string): string {
  return deriveId('receipt-wording', normalizeVendorForIds(vendorText), normalizeWording(description));
}

/**
 * Returns the id of the off-catalog product that a line creates. It is the same for every purchase of the
 * item, so receipts that were read before any of them was accepted create one product.
 */
export function deriveNewProductId(
  vendorText: string | null,
  { code, description }: { code?: string | null; description: string },
): string {
  return code && isPrintedBarcode(code)
    ? deriveId('receipt-product', normalizeBarcode(code))
    : deriveId(
        'receipt-product',
        deriveWordingAliasId(vendorText, description),
        normalizeWording(code ?? ''),
      );
}
