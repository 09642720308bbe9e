import { createBarcodeMatcher, listBarcodes } from '../../barcode-lookup';
import type { Product } from '../../rows/catalog';
import type { RowReader } from '../../rows/row-store';
import type { CommandDefinition } from '../definition';
import { requireManager, requireProduct } from '../guards';

export interface UnlinkBarcodePayload {
  product_id: string;
  barcode: string;
}

/** Returns `product` and every product merged into it, whose barcodes also lead to it. */
function listMergedProducts(rows: RowReader, product: Product): Product[] {
  const predecessors = rows.findRows('products', { replaced_by: product.id });
  return [product, ...predecessors.flatMap((predecessor) => listMergedProducts(rows, predecessor))];
}

export const unlinkBarcode: CommandDefinition<UnlinkBarcodePayload> = {
  decide(command, context) {
    requireManager(context);
    const matchesBarcode = createBarcodeMatcher(command.barcode);
    for (const product of listMergedProducts(context.rows, requireProduct(context, command.product_id))) {
      if (!listBarcodes(product).some(({ barcode }) => matchesBarcode(barcode))) continue;
      context.rows.putRow('products', {
        ...product,
        barcode: product.barcode !== null && matchesBarcode(product.barcode) ? null : product.barcode,
        extra_barcodes: product.extra_barcodes.filter(({ barcode }) => !matchesBarcode(barcode)),
      });
    }
  },

  describe: (command, rows) =>
    `Unlink barcode ${command.barcode} from ${rows.getRow('products', command.product_id)?.name ?? 'a part'}`,
};
