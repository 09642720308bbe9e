import type { ProductSupplierLine } from '@fti/domain/commands/suppliers/set-product-suppliers';
import { LIMITS } from '@fti/domain/limits';
import { validatePackSize } from '@fti/domain/orders/packs';
import { parseOptionalDecimal } from '@fti/domain/quantity';
import type { Product } from '@fti/domain/rows/catalog';

interface PastedParts {
  lines: ProductSupplierLine[];
  /** One message for each row that cannot be used. */
  problems: string[];
}

/** Parses rows copied from a spreadsheet: SKU, the supplier's part number, pack size. A blank cell changes nothing. */
export function parsePastedParts(
  text: string,
  products: readonly Pick<Product, 'id' | 'sku'>[],
): PastedParts {
  const productIdsBySku = new Map(products.map(({ id, sku }) => [sku.toUpperCase(), id]));
  const separator = text.includes('\t') ? '\t' : ',';
  const result: PastedParts = { lines: [], problems: [] };
  for (const [index, row] of text.split('\n').entries()) {
    const [sku = '', partNumber = '', packText = '', ...extraCells] = row
      .split(separator)
      .map((cell) => cell.trim());
    const productId = productIdsBySku.get(sku.toUpperCase());
    const isHeader = index === 0 && productId === undefined && /\bsku\b/i.test(sku);
    if (row.trim() === '' || isHeader) continue;
    const packSize = parseOptionalDecimal(packText);
    const packProblem = validatePackSize(packSize);
    const addProblem = (message: string): number => result.problems.push(`Row ${index + 1}: ${message}`);
    if (productId === undefined) addProblem(`No part has the SKU "${sku.slice(0, LIMITS.codeLength)}"`);
    else if (extraCells.some(Boolean)) addProblem('It has more than three columns');
    else if (partNumber.length > LIMITS.codeLength) addProblem('The part number is too long');
    else if (packProblem) addProblem(packProblem);
    else
      result.lines.push({
        product_id: productId,
        part_number: partNumber || undefined,
        pack_size: packSize ?? undefined,
      });
  }
  return result;
}
