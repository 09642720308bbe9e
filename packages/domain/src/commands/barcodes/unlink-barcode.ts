import { createBarcodeMatcher, listBarcodes } from '../../codes/barcode-lookup';
import type { Actor } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { requireProduct } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import type { Product } from '../../rows/catalog';
import { describeProduct } from '../../rows/descriptions';

export interface UnlinkBarcodePayload {
  product_id: string;
  barcode: string;
}

/** A manager may unlink any barcode, and a technician those that they added. */
export function canUnlinkBarcode(actor: Actor, product: Product, barcode: string): boolean {
  const matchesBarcode = createBarcodeMatcher(barcode);
  return (
    actor.role === 'manager' ||
    product.technician_barcodes.some(
      (link) => link.member_id === actor.memberId && matchesBarcode(link.barcode),
    )
  );
}

export const unlinkBarcode: CommandDefinition<UnlinkBarcodePayload> = {
  access: 'member',
  needsConnection: false,

  decide(command, context) {
    const product = requireProduct(context, command.product_id);
    const matchesBarcode = createBarcodeMatcher(command.barcode);
    if (!listBarcodes(product).some(({ barcode }) => matchesBarcode(barcode))) return;
    if (!canUnlinkBarcode(context.actor, product, command.barcode))
      throw new Rejection('forbidden', 'Only a manager can unlink a barcode that someone else added');
    context.rows.putRow('products', {
      ...product,
      barcode: product.barcode !== null && matchesBarcode(product.barcode) ? null : product.barcode,
      extra_barcodes: product.extra_barcodes.filter(({ barcode }) => !matchesBarcode(barcode)),
      technician_barcodes: product.technician_barcodes.filter(({ barcode }) => !matchesBarcode(barcode)),
    });
  },

  describe: (command, rows) =>
    `Unlink barcode ${command.barcode} from ${describeProduct(rows, command.product_id)}`,
};
