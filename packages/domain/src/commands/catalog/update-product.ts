import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { requireText, requireValid } from '../../decision/guards';
import { requireUnchangedUnit, requireUnmergedProduct } from '../../decision/product-guards';
import { Rejection } from '../../decision/rejection';
import { deriveId } from '../../primitives/ids';
import { validateUnitCost, validateUnitPrice } from '../../primitives/money';
import { trimToNull } from '../../primitives/text';
import { isSameUnit } from '../../primitives/units';
import type { Product } from '../../rows/catalog';
import { describeProduct } from '../../rows/descriptions';
import type { RowReader } from '../../rows/row-store';
import type { Bin } from '../../rows/stock';
import { convertUnitCost } from '../../rows/unit-conversion';
import { hasBinHistory } from '../bins/set-bins';
import { requireUnusedSku } from './create-product';
import { addDistinctId, type DistinctFromField } from './distinct-ids';
import { normalizeNicknames } from './nicknames';

export type ProductFields = Pick<
  Product,
  'name' | 'sku' | 'barcode' | 'unit' | 'unit_cost' | 'sell_price' | 'off_catalog'
>;
/** The fields that a form may leave out. */
export type ProductDetails = Pick<Product, 'is_serialized' | 'nicknames'>;
export type ProductEdits = Partial<ProductFields & ProductDetails>;

/** Carries only the fields that change. */
export type UpdateProductPayload = ProductEdits & DistinctFromField & { product_id: string };

/**
 * A cost takes effect when the server gets it. If it took effect at the device's time, the cost frozen in a
 * movement would depend on which of the two arrived first.
 */
function recordCostChange(context: CommandContext, product: Product, unitCost: number): Partial<Product> {
  requireValid(validateUnitCost(unitCost));
  context.rows.putRow('cost_changes', {
    id: deriveId(context.clientId, 'cost-change', product.id),
    product_id: product.id,
    previous_unit_cost: product.unit_cost,
    unit_cost: unitCost,
    member_id: context.actor.memberId,
    changed_at: context.receivedAt,
  });
  return { unit_cost: unitCost, cost_changed_at: context.receivedAt };
}

/** Whether quantities of `product` are on record, which `unit` would give another meaning. */
export function needsConversion(rows: RowReader, product: Product, unit: string): boolean {
  if (isSameUnit(product.unit, unit)) return false;
  const hasQuantities = (bin: Bin): boolean =>
    hasBinHistory(bin) ||
    Math.max(bin.min_level, bin.max_level ?? 0) > 0 ||
    rows.findRows('order_lines', { bin_id: bin.id }).length > 0;
  return (
    rows.findRows('products', { replaced_by: product.id }).length > 0 ||
    rows.findRows('bins', { product_id: product.id }).some(hasQuantities)
  );
}

/** Saves `changes` as they are. The caller has checked that the unit needs no conversion. */
export function editProduct(
  context: CommandContext,
  product: Product,
  changes: ProductEdits & DistinctFromField,
): void {
  const { rows } = context;
  const { barcode = product.barcode, unit = product.unit, unit_cost = product.unit_cost } = changes;
  const sku = requireText(changes.sku ?? product.sku, 'Enter a SKU');
  const name = requireText(changes.name ?? product.name, 'Enter a name for the part');
  const { sell_price = product.sell_price } = changes;
  if (sell_price !== null) requireValid(validateUnitPrice(sell_price));
  if (sku !== product.sku) requireUnusedSku(rows, sku);
  if (sku !== product.sku || name !== product.name) {
    // The rows of the part's earlier units share its SKU, and name its history.
    for (const row of rows.findRows('products', { sku: product.sku }))
      rows.putRow('products', { ...row, sku, name });
  }
  rows.putRow('products', {
    ...product,
    sku,
    name,
    barcode: trimToNull(barcode),
    unit: requireText(unit, 'Enter a unit'),
    off_catalog: changes.off_catalog ?? product.off_catalog,
    sell_price,
    is_serialized: changes.is_serialized ?? product.is_serialized,
    nicknames: normalizeNicknames(changes.nicknames ?? product.nicknames),
    distinct_from_ids: addDistinctId(product.distinct_from_ids, changes),
    ...(unit_cost !== product.unit_cost && recordCostChange(context, product, unit_cost)),
  });
}

export const updateProduct: CommandDefinition<UpdateProductPayload> = {
  access: 'manager',
  needsConnection: false,

  decide(command, context) {
    const { rows } = context;
    const { product_id, unit, unit_cost, sell_price } = command;
    const product = requireUnmergedProduct(context, product_id);
    // The main barcode stands for one unit.
    if (unit !== undefined || command.barcode !== undefined) requireUnchangedUnit(rows, product_id, product);
    if (unit !== undefined && needsConversion(rows, product, requireText(unit, 'Enter a unit'))) {
      throw new Rejection(
        'conflict',
        `${product.name} has stock, levels or history in ${product.unit}. Change its unit on Edit part in the latest app, which asks how many ${unit} make one ${product.unit}.`,
      );
    }
    editProduct(context, product, {
      ...command,
      unit_cost: unit_cost && convertUnitCost(rows, unit_cost, product_id, product.id),
      sell_price: sell_price && convertUnitCost(rows, sell_price, product_id, product.id),
    });
  },

  describe: (command, rows) => `Edit ${describeProduct(rows, command.product_id)}`,
};
