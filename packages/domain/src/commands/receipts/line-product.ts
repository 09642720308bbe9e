import type { CommandContext } from '../../decision/context';
import { requireProduct } from '../../decision/guards';
import {
  deriveCodeAliasId,
  deriveNewProductId,
  deriveWordingAliasId,
  isPrintedBarcode,
} from '../../receipts/line-identity';
import { convertToStockUnits } from '../../receipts/receipt';
import type { Product } from '../../rows/catalog';
import { getCurrentRow } from '../../rows/current-row';
import { createProduct } from '../catalog/create-product';
import type { ReviewedLine } from './reviewed-line';

function createOffCatalogProduct(context: CommandContext, productId: string, line: ReviewedLine): Product {
  const { unit_cost } = convertToStockUnits(line);
  createProduct.decide(
    { product_id: productId, name: line.description, unit_cost, off_catalog: true },
    context,
  );
  const product = requireProduct(context, productId);
  const { code: barcode, pack_quantity } = line;
  if (!barcode || !isPrintedBarcode(barcode)) return product;
  return context.rows.putRow(
    'products',
    pack_quantity === 1
      ? { ...product, barcode }
      : { ...product, extra_barcodes: [{ barcode, pack_quantity }] },
  );
}

/** Returns the id that the line names or derives, without following merges. */
export function getLineProductId(vendorText: string | null, line: ReviewedLine): string {
  return line.product_id ?? deriveNewProductId(vendorText, line);
}

/** Returns the product that an accepted line adds stock of. An existing product is never modified. */
export function getOrCreateLineProduct(
  context: CommandContext,
  vendorText: string | null,
  line: ReviewedLine,
): Product {
  if (line.product_id !== null) return requireProduct(context, line.product_id);
  const productId = deriveNewProductId(vendorText, line);
  return (
    getCurrentRow(context.rows, 'products', productId) ?? createOffCatalogProduct(context, productId, line)
  );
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
