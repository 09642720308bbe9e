import type { CommandContext } from '../../decision/context';
import { requireProduct, requireValid } from '../../decision/guards';
import { deriveId } from '../../primitives/ids';
import { formatQuantity } from '../../primitives/quantity';
import {
  deriveCodeAliasId,
  deriveNewProductId,
  deriveWordingAliasId,
  isPrintedBarcode,
} from '../../receipts/line-identity';
import { isPlausiblePrice, isStockedByPack } from '../../receipts/prices';
import { convertToStockUnits } from '../../receipts/receipt';
import { getCurrentRow } from '../../rows/current-row';
import type { RowReader } from '../../rows/row-store';
import { convertUnitCost, getSameUnitProduct } from '../../rows/unit-conversion';
import { createProduct } from '../catalog/create-product';
import type { ReviewedLine } from './reviewed-line';

export interface LineProduct {
  line: ReviewedLine;
  productId: string;
}

function createOffCatalogProduct(context: CommandContext, productId: string, line: ReviewedLine): void {
  const { unit_cost } = convertToStockUnits(line);
  createProduct.decide(
    { product_id: productId, name: line.description, unit_cost, off_catalog: true },
    context,
  );
  const product = requireProduct(context, productId);
  const { code: barcode, pack_quantity } = line;
  if (!barcode || !isPrintedBarcode(barcode)) return;
  context.rows.putRow(
    'products',
    pack_quantity === 1
      ? { ...product, barcode }
      : { ...product, extra_barcodes: [{ barcode, pack_quantity }] },
  );
}

/** Returns what one unit of `productId` costs now, or undefined when there is no such product. */
function findUnitCost(rows: RowReader, productId: string): number | undefined {
  const product = getCurrentRow(rows, 'products', productId);
  return product && convertUnitCost(rows, product.unit_cost, product.id, productId);
}

/**
 * Returns, for each line, the product id that it names or derives, without following merges. The line's
 * `pack_quantity` is in that product's unit. Wording without a code, such as "Fitting", means one part only
 * at a similar price. At another price it derives a further id.
 */
export function resolveLineProducts(
  rows: RowReader,
  vendorText: string | null,
  lines: readonly ReviewedLine[],
): LineProduct[] {
  const newProductCosts = new Map<string, number>();

  function resolveProductId(line: ReviewedLine, productId: string): string {
    const unitCost = newProductCosts.get(productId) ?? findUnitCost(rows, productId);
    if (unitCost === undefined) {
      if (line.accepted) newProductCosts.set(productId, convertToStockUnits(line).unit_cost);
      return productId;
    }
    return line.code || isPlausiblePrice(line, unitCost)
      ? productId
      : resolveProductId(line, deriveId(productId, 'other-price'));
  }

  return lines.map((line) => ({
    line,
    productId: line.product_id ?? resolveProductId(line, deriveNewProductId(vendorText, line)),
  }));
}

/** Returns the message for the user when the line splits a pack that is the stock unit of `productId`. */
export function validatePackQuantity(
  rows: RowReader,
  line: ReviewedLine,
  productId: string,
): string | undefined {
  const product = getSameUnitProduct(rows, productId);
  if (!line.accepted || !product || !isStockedByPack(product, line)) return undefined;
  return `${product.name} is stocked by the pack. Untick “Pack of ${formatQuantity(line.pack_quantity)}”.`;
}

/** Creates the product of an unmatched line, unless an earlier one has. An existing product is never modified. */
export function ensureLineProduct(context: CommandContext, line: ReviewedLine, productId: string): void {
  if (line.product_id === null && !context.rows.getRow('products', productId)) {
    createOffCatalogProduct(context, productId, line);
  }
  requireProduct(context, productId);
  requireValid(validatePackQuantity(context.rows, line, productId));
}

/** Records the line's product under its printed code and wording, for the vendor's next receipt. */
export function recordAliases(
  { rows }: CommandContext,
  vendorText: string | null,
  { code, printed_description, pack_quantity }: ReviewedLine,
  productId: string,
): void {
  const alias = { code: code ?? null, product_id: productId, pack_quantity };
  if (code) rows.putRow('receipt_aliases', { id: deriveCodeAliasId(vendorText, code), ...alias });
  if (printed_description) {
    rows.putRow('receipt_aliases', { id: deriveWordingAliasId(vendorText, printed_description), ...alias });
  }
}
