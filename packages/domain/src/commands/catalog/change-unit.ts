import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { requireProduct, requireText, requireValid } from '../../decision/guards';
import { requireUnchangedUnit, requireUnmergedProduct } from '../../decision/product-guards';
import { Rejection } from '../../decision/rejection';
import { deriveId } from '../../primitives/ids';
import { calculateUnitCost, calculateValue, validateUnitCost } from '../../primitives/money';
import { isSameUnit } from '../../primitives/units';
import type { Product, UnitConversion } from '../../rows/catalog';
import { describeProduct } from '../../rows/descriptions';
import { validateConversion } from '../../rows/unit-conversion';
import { recordProductChange } from '../bins/record-product-change';
import { replaceProduct } from './replace-product';
import { editProduct, type ProductEdits } from './update-product';

export const UNIT_CHANGE_REASON = 'unit changed';

/** The optional fields are the form's other edits. `unit_cost`, `sell_price` and `barcode` are those of one new unit. */
export interface ChangeUnitPayload extends ProductEdits {
  product_id: string;
  unit: string;
  conversion: UnitConversion;
}

/**
 * Returns a new row that takes over from `product`. The old row stays the product of past movements and of commands
 * that are queued on devices, so those keep their unit.
 */
function convertProduct(
  context: CommandContext,
  product: Product,
  unit: string,
  conversion: UnitConversion,
): Product {
  const unit_cost = calculateUnitCost(
    calculateValue(conversion.qty, product.unit_cost).toNumber(),
    conversion.replacement_qty,
  );
  requireValid(validateUnitCost(unit_cost));
  const id = deriveId(context.clientId, 'product');
  const replacement = {
    ...product,
    id,
    unit,
    unit_cost,
    cost_changed_at: null,
    sell_price: null,
    barcode: null,
    extra_barcodes: [],
  };
  replaceProduct(context, product, replacement, { conversion, reason: UNIT_CHANGE_REASON });
  return requireProduct(context, id);
}

/** A conversion of one to one only renames the unit, also in history. */
export const changeUnit: CommandDefinition<ChangeUnitPayload> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    const { conversion } = command;
    const product = requireUnmergedProduct(context, command.product_id);
    requireUnchangedUnit(context.rows, command.product_id, product);
    const unit = requireText(command.unit, 'Enter a unit');
    if (isSameUnit(product.unit, unit))
      throw new Rejection('conflict', `${product.name} is already counted in ${product.unit}`);
    requireValid(validateConversion(conversion));
    const isRenamed = conversion.qty === conversion.replacement_qty;
    const convertedProduct = isRenamed ? product : convertProduct(context, product, unit, conversion);
    editProduct(context, convertedProduct, command);
    recordProductChange(context, convertedProduct.id, {
      kind: 'unit',
      previous_unit: product.unit,
      unit,
      conversion,
    });
  },

  describe: ({ product_id, unit }, rows) => `Count ${describeProduct(rows, product_id)} in ${unit}`,
};
