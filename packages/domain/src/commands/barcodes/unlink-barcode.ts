import { createBarcodeMatcher } from '../../barcode-lookup';
import type { CommandDefinition } from '../definition';
import { describeProduct } from '../descriptions';
import { requireManager, requireProduct } from '../guards';

export interface UnlinkBarcodePayload {
  product_id: string;
  barcode: string;
}

export const unlinkBarcode: CommandDefinition<UnlinkBarcodePayload> = {
  decide(command, context) {
    requireManager(context);
    const product = requireProduct(context, command.product_id);
    const matchesBarcode = createBarcodeMatcher(command.barcode);
    context.rows.putRow('products', {
      ...product,
      barcode: product.barcode !== null && matchesBarcode(product.barcode) ? null : product.barcode,
      extra_barcodes: product.extra_barcodes.filter(({ barcode }) => !matchesBarcode(barcode)),
    });
  },

  describe: (command, rows) =>
    `Unlink barcode ${command.barcode} from ${describeProduct(rows, command.product_id)}`,
};
