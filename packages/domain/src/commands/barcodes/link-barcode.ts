import { extractItemCode } from '../../codes/barcode';
import { createBarcodeMatcher, listBarcodes } from '../../codes/barcode-lookup';
import { parseShelfLabel } from '../../codes/shelf-label';
import { requireConvertedQuantity } from '../../decision/conversion-guard';
import type { CommandDefinition } from '../../decision/definition';
import { requireProduct, requireQuantity, requireText } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { formatQuantity } from '../../primitives/quantity';
import type { ExtraBarcode } from '../../rows/catalog';
import { describeProduct } from '../../rows/descriptions';

export const MAX_BARCODES_PER_PRODUCT = 50;

export interface LinkBarcodePayload extends ExtraBarcode {
  product_id: string;
}

/** Any member may link. Another product may have the same barcode, and a scan then asks which is meant. */
export const linkBarcode: CommandDefinition<LinkBarcodePayload> = {
  access: 'member',
  needsConnection: false,

  decide(command, context) {
    const product = requireProduct(context, command.product_id);
    const barcode = requireText(extractItemCode(command.barcode), 'Enter a barcode');
    requireQuantity(command.pack_quantity, 'positive');
    const pack_quantity = requireConvertedQuantity(
      context.rows,
      command.pack_quantity,
      command.product_id,
      product.id,
    );
    if (parseShelfLabel(barcode))
      throw new Rejection('invalid', 'That is a shelf label, not a barcode of a part');

    const barcodes = listBarcodes(product);
    const matchesBarcode = createBarcodeMatcher(barcode);
    const existingLink = barcodes.find((link) => matchesBarcode(link.barcode));
    if (existingLink?.pack_quantity === pack_quantity) return;
    if (existingLink) {
      const quantityText = formatQuantity(existingLink.pack_quantity);
      throw new Rejection(
        'conflict',
        `That barcode already counts as ${quantityText}. A manager can unlink it.`,
      );
    }
    if (barcodes.length >= MAX_BARCODES_PER_PRODUCT) {
      throw new Rejection('invalid', `A part can have at most ${MAX_BARCODES_PER_PRODUCT} barcodes`);
    }

    const isMainBarcode = product.barcode === null && pack_quantity === 1;
    context.rows.putRow(
      'products',
      isMainBarcode
        ? { ...product, barcode }
        : { ...product, extra_barcodes: [...product.extra_barcodes, { barcode, pack_quantity }] },
    );
  },

  describe: (command, rows) =>
    `Link barcode ${command.barcode} to ${describeProduct(rows, command.product_id)}`,
};
