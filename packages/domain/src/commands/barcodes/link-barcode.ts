import { cleanBarcode } from '../../codes/barcode';
import { createBarcodeMatcher, listBarcodes } from '../../codes/barcode-lookup';
import { parseShelfLabel } from '../../codes/shelf-label';
import { requireConvertedQuantity } from '../../decision/conversion-guard';
import type { CommandDefinition } from '../../decision/definition';
import { requireProduct, requireQuantity, requireText } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { formatQuantity } from '../../primitives/quantity';
import type { ExtraBarcode } from '../../rows/catalog';
import { describeProduct } from '../../rows/descriptions';
import { toTechnicianBarcodes } from '../catalog/create-product';
import { canUnlinkBarcode } from './unlink-barcode';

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
    const barcode = requireText(cleanBarcode(command.barcode), 'Enter a barcode');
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
      const advice = canUnlinkBarcode(context.actor, product, barcode)
        ? 'Unlink it first'
        : 'A manager can unlink it';
      throw new Rejection('conflict', `That barcode already counts as ${quantityText}. ${advice}.`);
    }
    if (barcodes.length >= MAX_BARCODES_PER_PRODUCT) {
      throw new Rejection('invalid', `A part can have at most ${MAX_BARCODES_PER_PRODUCT} barcodes`);
    }

    const isMainBarcode = product.barcode === null && pack_quantity === 1;
    context.rows.putRow('products', {
      ...product,
      ...(isMainBarcode
        ? { barcode }
        : { extra_barcodes: [...product.extra_barcodes, { barcode, pack_quantity }] }),
      // A barcode that was removed by an edit of the product has left its entry behind.
      technician_barcodes: product.technician_barcodes
        .filter((link) => !matchesBarcode(link.barcode))
        .concat(toTechnicianBarcodes(context.actor, barcode)),
    });
  },

  describe: (command, rows) =>
    `Link barcode ${command.barcode} to ${describeProduct(rows, command.product_id)}`,
};
