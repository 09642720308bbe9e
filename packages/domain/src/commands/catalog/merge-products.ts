import { normalizeBarcode } from '../../codes/barcode';
import { listBarcodes } from '../../codes/barcode-lookup';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireProduct } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import type { Product } from '../../rows/catalog';
import { describeProduct } from '../../rows/descriptions';
import { replaceBin } from '../bins/replace-bin';

export interface MergeProductsPayload {
  duplicate_product_id: string;
  /** The product that stays. */
  product_id: string;
}

function mergeBarcodes(product: Product, duplicate: Product): Pick<Product, 'barcode' | 'extra_barcodes'> {
  const barcode = product.barcode ?? duplicate.barcode;
  const knownKeys = new Set(
    listBarcodes({ ...product, barcode }).map((entry) => normalizeBarcode(entry.barcode)),
  );
  const newBarcodes = listBarcodes(duplicate).filter(
    (entry) => !knownKeys.has(normalizeBarcode(entry.barcode)),
  );
  return { barcode, extra_barcodes: [...product.extra_barcodes, ...newBarcodes] };
}

export const mergeProducts: CommandDefinition<MergeProductsPayload> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    const { rows } = context;
    const duplicate = requireProduct(context, command.duplicate_product_id);
    const product = requireProduct(context, command.product_id);
    if (duplicate.id !== command.duplicate_product_id || duplicate.id === product.id) {
      throw new Rejection('conflict', 'That part has already been merged');
    }
    if (duplicate.unit.toLowerCase() !== product.unit.toLowerCase()) {
      throw new Rejection(
        'conflict',
        `One part is counted in ${duplicate.unit} and the other in ${product.unit}. Give them the same unit first.`,
      );
    }
    rows.putRow('products', { ...product, ...mergeBarcodes(product, duplicate), archived: false });
    const bins = rows
      .findRows('bins', { product_id: duplicate.id })
      .filter((bin) => bin.replaced_by === null);
    mapLines(bins, (bin) =>
      replaceBin(context, bin, { product_id: product.id, code: bin.code }, 'merged duplicate'),
    );
    rows.putRow('products', {
      ...duplicate,
      barcode: null,
      extra_barcodes: [],
      archived: true,
      replaced_by: product.id,
    });
  },

  describe: (command, rows) =>
    `Merge ${describeProduct(rows, command.duplicate_product_id)} into ${describeProduct(rows, command.product_id)}`,
};
