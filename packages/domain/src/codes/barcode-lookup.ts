import type { ExtraBarcode, Product } from '../rows/catalog';
import { getCurrentRow } from '../rows/current-row';
import type { RowReader } from '../rows/row-store';
import { convertQuantity } from '../rows/unit-conversion';
import { extractItemCode, GROUPED_DIGITS_PATTERN, hasGtin, normalizeBarcode } from './barcode';

const UPC_E_LENGTH = 8;
const SYMBOLOGY_IDENTIFIER_LENGTH = 3;

export interface Catalog extends RowReader {
  listRows(table: 'products'): readonly Product[];
}

export interface CodeMatch {
  product: Product;
  /** The number of units that the code stands for. */
  quantity: number;
}

/** Returns the main barcode, which stands for one unit, and then the extra ones. */
export function listBarcodes({
  barcode,
  extra_barcodes,
}: Pick<Product, 'barcode' | 'extra_barcodes'>): ExtraBarcode[] {
  return barcode === null ? extra_barcodes : [{ barcode, pack_quantity: 1 }, ...extra_barcodes];
}

/** Returns a predicate for the barcodes that equal `code`. It rejects most without normalizing them. */
export function createBarcodeMatcher(code: string): (barcode: string) => boolean {
  const key = normalizeBarcode(code);
  const significantText = key.replace(/^0+/, '');
  const checkDigit = key.slice(-1);
  // A GTIN may be inside a GS1 code of any length.
  const maxLength = hasGtin(code) ? Infinity : key.length + SYMBOLOGY_IDENTIFIER_LENGTH;
  return (barcode) =>
    ((barcode.length <= maxLength && barcode.toUpperCase().includes(significantText)) ||
      (barcode.endsWith(checkDigit) &&
        (barcode.length === UPC_E_LENGTH || GROUPED_DIGITS_PATTERN.test(barcode)))) &&
    normalizeBarcode(barcode) === key;
}

/**
 * Returns every active product that has `code` as a barcode or, ignoring case, as its SKU. A merged product
 * stands for its successor. By default it reads every row, so it does not depend on the search index.
 */
export function findCodeMatches(
  catalog: Catalog,
  code: string,
  possibleOwners = catalog.listRows('products'),
): CodeMatch[] {
  const sku = extractItemCode(code).toLowerCase();
  if (sku === '') return [];
  const matchesBarcode = createBarcodeMatcher(code);
  const matchesExtraBarcode = ({ barcode }: ExtraBarcode): boolean => matchesBarcode(barcode);

  function getQuantity(product: Product): number | undefined {
    if (product.barcode !== null && matchesBarcode(product.barcode)) return 1;
    const matchesSku = product.sku.length === sku.length && product.sku.toLowerCase() === sku;
    return product.extra_barcodes.find(matchesExtraBarcode)?.pack_quantity ?? (matchesSku ? 1 : undefined);
  }

  const matchesById = new Map<string, CodeMatch>();
  for (const owner of possibleOwners) {
    const quantity = getQuantity(owner);
    if (quantity === undefined) continue;
    const product = getCurrentRow(catalog, 'products', owner.id);
    if (!product || product.archived) continue;
    // A successor's own pack quantity overrides that of a product merged into it.
    if (product.id === owner.id || !matchesById.has(product.id))
      matchesById.set(product.id, {
        product,
        quantity: convertQuantity(catalog, quantity, owner.id, product.id),
      });
  }
  return Array.from(matchesById.values());
}
