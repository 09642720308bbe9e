import { normalizeBarcode } from '../../codes/barcode';
import { listBarcodes } from '../../codes/barcode-lookup';
import type { CommandContext } from '../../decision/context';
import { requireConvertedQuantity } from '../../decision/conversion-guard';
import { mapLines } from '../../decision/guards';
import { convertPackSize } from '../../orders/packs';
import { findProductSupplier } from '../../orders/product-suppliers';
import type { Product, UnitConversion } from '../../rows/catalog';
import type { RowOverlay } from '../../rows/row-overlay';
import { convertUnitCost } from '../../rows/unit-conversion';
import { replaceBin } from '../bins/replace-bin';
import { normalizeNicknames } from './nicknames';

/** Gives `replacement` the barcodes of `product` that it lacks. A roll's barcode then stands for 100 ft. */
function moveBarcodes(rows: RowOverlay, product: Product, replacement: Product): void {
  const knownKeys = new Set(listBarcodes(replacement).map(({ barcode }) => normalizeBarcode(barcode)));
  const isKnown = ({ barcode }: { barcode: string }): boolean => knownKeys.has(normalizeBarcode(barcode));
  const links = listBarcodes(product)
    .filter((link) => !isKnown(link))
    .map(({ barcode, pack_quantity }) => ({
      barcode,
      pack_quantity: requireConvertedQuantity(
        rows,
        pack_quantity,
        product.id,
        replacement.id,
        `Barcode ${barcode}`,
      ),
    }));
  const mainLink = replacement.barcode === null ? links.find((link) => link.pack_quantity === 1) : undefined;
  rows.putRow('products', {
    ...replacement,
    barcode: mainLink?.barcode ?? replacement.barcode,
    extra_barcodes: [...replacement.extra_barcodes, ...links.filter((link) => link !== mainLink)],
    technician_barcodes: [
      ...replacement.technician_barcodes.filter(isKnown),
      ...product.technician_barcodes.filter((link) => !isKnown(link)),
    ],
  });
}

/** Returns `replacement` with the nicknames of `product`, and with its sell price and serial numbers if it has none. */
function inheritDetails(rows: RowOverlay, product: Product, replacement: Product): Product {
  const { sell_price } = product;
  return {
    ...replacement,
    sell_price:
      replacement.sell_price ?? (sell_price && convertUnitCost(rows, sell_price, product.id, replacement.id)),
    is_serialized: replacement.is_serialized || product.is_serialized,
    nicknames: normalizeNicknames([...replacement.nicknames, ...product.nicknames]),
  };
}

/** Moves the stock, levels, open order lines, barcodes and supplier of `product` to `replacement`, in its unit. */
export function replaceProduct(
  context: CommandContext,
  product: Product,
  replacement: Product,
  { conversion, reason }: { conversion: UnitConversion | null; reason: string },
): void {
  const { rows } = context;
  // Without a conversion, `findProductSupplier` inherits the row through the link.
  const productSupplier =
    conversion && (findProductSupplier(rows, replacement.id) ?? findProductSupplier(rows, product.id));
  // Every conversion below reads this link.
  rows.putRow('products', {
    ...product,
    barcode: null,
    extra_barcodes: [],
    archived: true,
    replaced_by: replacement.id,
    conversion,
  });
  rows.putRow('products', replacement);
  moveBarcodes(rows, product, inheritDetails(rows, product, replacement));
  if (productSupplier) {
    const pack_size = convertPackSize(rows, productSupplier.pack_size, productSupplier.id, replacement.id);
    rows.putRow('product_suppliers', { ...productSupplier, id: replacement.id, pack_size });
  }
  const bins = rows.findRows('bins', { product_id: product.id }).filter((bin) => bin.replaced_by === null);
  mapLines(bins, (bin) => replaceBin(context, bin, { product_id: replacement.id, code: bin.code }, reason));
}
