import type { ProductSupplierLine } from '@fti/domain/commands/suppliers/set-product-suppliers';
import { validatePackSize } from '@fti/domain/orders/packs';
import { LIMITS } from '@fti/domain/primitives/limits';
import { parseOptionalDecimal } from '@fti/domain/primitives/quantity';
import type { Product } from '@fti/domain/rows/catalog';
import Papa from 'papaparse';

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
  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter: text.includes('\t') ? '\t' : ',' });
  const result: PastedParts = { lines: [], problems: [] };
  for (const [index, row] of rows.entries()) {
    const cells = row.map((cell) => cell.trim());
    const [sku = '', partNumber = '', packText = '', ...extraCells] = cells;
    const productId = productIdsBySku.get(sku.toUpperCase());
    const isHeader = index === 0 && productId === undefined && /\bsku\b/i.test(sku);
    if (cells.every((cell) => cell === '') || isHeader) continue;
    const packSize = parseOptionalDecimal(packText);
    const packProblem = validatePackSize(packSize);
    const addProblem = (message: string): number => result.problems.push(`Row ${index + 1}: ${message}`);
    if (errors.some((error) => error.row === index)) addProblem('A quotation mark is missing or misplaced');
    else if (productId === undefined) addProblem(`No part has the SKU "${sku.slice(0, LIMITS.codeLength)}"`);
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
