import { createBarcodeMatcher } from '../../codes/barcode-lookup';
import type { CommandDefinition } from '../../decision/definition';
import { requireProduct } from '../../decision/guards';
import { describeProduct } from '../../rows/descriptions';

export interface UnlinkBarcodePayload {
  product_id: string;
  barcode: string;
}

export const unlinkBarcode: CommandDefinition<UnlinkBarcodePayload> = {
  access: 'manager',
  needsConnection: false,

  decide(command, context) {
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
