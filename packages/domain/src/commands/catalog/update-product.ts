import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { requireProduct, requireText, requireValid } from '../../decision/guards';
import { deriveId } from '../../primitives/ids';
import { validateUnitCost } from '../../primitives/money';
import { trimToNull } from '../../primitives/text';
import type { Product } from '../../rows/catalog';
import { describeProduct } from '../../rows/descriptions';
import { requireUnusedSku } from './create-product';
import { addDistinctId, type DistinctFromField } from './distinct-ids';

export type ProductFields = Pick<Product, 'name' | 'sku' | 'barcode' | 'unit' | 'unit_cost' | 'off_catalog'>;

/** Carries only the fields that change. */
export type UpdateProductPayload = Partial<ProductFields> & DistinctFromField & { product_id: string };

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

export const updateProduct: CommandDefinition<UpdateProductPayload> = {
  access: 'manager',
  needsConnection: false,

  decide(command, context) {
    const product = requireProduct(context, command.product_id);
    const {
      name = product.name,
      barcode = product.barcode,
      unit = product.unit,
      unit_cost = product.unit_cost,
    } = command;
    const sku = requireText(command.sku ?? product.sku, 'Enter a SKU');
    if (sku !== product.sku) requireUnusedSku(context.rows, sku);
    context.rows.putRow('products', {
      ...product,
      sku,
      name: requireText(name, 'Enter a name for the part'),
      barcode: trimToNull(barcode),
      unit: requireText(unit, 'Enter a unit'),
      off_catalog: command.off_catalog ?? product.off_catalog,
      distinct_from_ids: addDistinctId(product.distinct_from_ids, command),
      ...(unit_cost !== product.unit_cost && recordCostChange(context, product, unit_cost)),
    });
  },

  describe: (command, rows) => `Edit ${describeProduct(rows, command.product_id)}`,
};
