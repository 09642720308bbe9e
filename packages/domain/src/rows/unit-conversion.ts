import Big from 'big.js';
import { formatQuantity, validateQuantity } from '../primitives/quantity';
import { isSameUnit } from '../primitives/units';
import type { Product, UnitConversion } from './catalog';
import { getCurrentRow } from './current-row';
import type { BinLevels } from './product-changes';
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
  if (fromProductId === toProductId) return unitCost;
  return new Big(convertExactly(rows, unitCost, toProductId, fromProductId)).round(6).toNumber();
}

/** Converts the levels that are given, rounded to 2 decimals. */
export function convertLevels<Levels extends Partial<BinLevels>>(
  rows: RowReader,
  levels: Levels,
  fromProductId: string,
  toProductId: string,
): Levels {
  const { min_level, max_level } = levels;
  return {
    ...levels,
    min_level: min_level && convertQuantity(rows, min_level, fromProductId, toProductId),
    max_level: max_level && convertQuantity(rows, max_level, fromProductId, toProductId),
  };
}

/** Like `getCurrentRow`, but stops before a conversion. Quantities of `productId` are in the result's unit. */
export function getSameUnitProduct(rows: RowReader, productId: string): Product | undefined {
  const product = rows.getRow('products', productId);
  return product?.replaced_by && !product.conversion
    ? getSameUnitProduct(rows, product.replaced_by)
    : product;
}

/** Returns the message for the user, or undefined when `conversion` is valid. */
export function validateConversion({ qty, replacement_qty }: UnitConversion): string | undefined {
  return validateQuantity(qty, 'positive') ?? validateQuantity(replacement_qty, 'positive');
}

/** For example "1 roll = 100 ft". */
export function formatConversion(conversion: UnitConversion, unit: string, replacementUnit: string): string {
  return `${formatQuantity(conversion.qty)} ${unit} = ${formatQuantity(conversion.replacement_qty)} ${replacementUnit}`;
}

/** Adds its unit to a recorded quantity, as in "−2 roll". It omits "each" while the part is still counted in that. */
export function appendUnit(rows: RowReader, productId: string, quantityText: string): string {
  const product = getSameUnitProduct(rows, productId);
  if (!product || (!product.conversion && isSameUnit(product.unit, 'each'))) return quantityText;
  return `${quantityText} ${product.unit}`;
}

/** A change of unit also replaces the row, but keeps the SKU. */
export function isMergedProduct(rows: RowReader, productId: string): boolean {
  return rows.getRow('products', productId)?.sku !== getCurrentRow(rows, 'products', productId)?.sku;
}
