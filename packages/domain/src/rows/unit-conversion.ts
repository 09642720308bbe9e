import Big from 'big.js';
import type { RowReader } from './row-store';

/** How many units of the current product one unit equals, as a fraction, because 1/12 has no exact decimal. */
function calculateUnitSize(rows: RowReader, productId: string): { numerator: Big; denominator: Big } {
  const product = rows.getRow('products', productId);
  if (!product?.replaced_by) return { numerator: new Big(1), denominator: new Big(1) };
  const { numerator, denominator } = calculateUnitSize(rows, product.replaced_by);
  return {
    numerator: numerator.times(product.conversion?.replacement_qty ?? 1),
    denominator: denominator.times(product.conversion?.qty ?? 1),
  };
}

/** Converts `quantity` between the units of two products that have one current row. It does not round. */
export function convertExactly(
  rows: RowReader,
  quantity: number,
  fromProductId: string,
  toProductId: string,
): number {
  if (fromProductId === toProductId) return quantity;
  const from = calculateUnitSize(rows, fromProductId);
  const to = calculateUnitSize(rows, toProductId);
  return from.numerator
    .times(to.denominator)
    .times(quantity)
    .div(from.denominator.times(to.numerator))
    .toNumber();
}

/** Like `convertExactly`, rounded to 2 decimals. */
export function convertQuantity(
  rows: RowReader,
  quantity: number,
  fromProductId: string,
  toProductId: string,
): number {
  if (fromProductId === toProductId) return quantity;
  return new Big(convertExactly(rows, quantity, fromProductId, toProductId)).round(2).toNumber();
}

/** Converts the cost of one unit, rounded to 6 decimals. */
export function convertUnitCost(
  rows: RowReader,
  unitCost: number,
  fromProductId: string,
  toProductId: string,
): number {
  return new Big(convertExactly(rows, unitCost, toProductId, fromProductId)).round(6).toNumber();
}
