import type { CommandDefinition } from '../../decision/definition';
import { requireProduct, requireValid } from '../../decision/guards';
import { requireUnchangedUnit } from '../../decision/product-guards';
import { Rejection } from '../../decision/rejection';
import { sumValues } from '../../primitives/money';
import { isSameUnit } from '../../primitives/units';
import type { Product, UnitConversion } from '../../rows/catalog';
import { describeProduct } from '../../rows/descriptions';
import { calculateProductStock } from '../../rows/product-stock';
import { validateConversion } from '../../rows/unit-conversion';
import { recordProductChange } from '../bins/record-product-change';
import { restoreProduct } from './archive-product';
import { replaceProduct } from './replace-product';

export interface MergeProductsPayload {
  duplicate_product_id: string;
  /** The product that stays. */
  product_id: string;
  /** From the duplicate's unit. Required exactly when the units differ. */
  conversion?: UnitConversion;
}

function requireMergeConversion(
  duplicate: Product,
  product: Product,
  conversion: UnitConversion | undefined,
): UnitConversion | null {
  if (isSameUnit(duplicate.unit, product.unit)) {
    if (conversion) throw new Rejection('conflict', `Both parts are counted in ${product.unit}`);
    return null;
  }
  if (!conversion) {
    throw new Rejection(
      'conflict',
      `One part is counted in ${duplicate.unit} and the other in ${product.unit}. Merge them in the latest app, which asks how they compare.`,
    );
  }
  requireValid(validateConversion(conversion));
  return conversion;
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
    requireUnchangedUnit(rows, command.product_id, product);
    const conversion = requireMergeConversion(duplicate, product, command.conversion);
    const previousValue = sumValues(
      [duplicate, product].map((each) => calculateProductStock(rows, each).value),
    );
    replaceProduct(context, duplicate, product.archived ? restoreProduct(rows, product) : product, {
      conversion,
      reason: 'merged duplicate',
    });
    recordProductChange(context, product.id, {
      kind: 'merge',
      duplicate_product_id: duplicate.id,
      value_change: previousValue.neg().plus(calculateProductStock(rows, product).value).toNumber(),
    });
  },

  describe: (command, rows) =>
    `Merge ${describeProduct(rows, command.duplicate_product_id)} into ${describeProduct(rows, command.product_id)}`,
};
