import { validateQuantity } from '../primitives/quantity';
import { describeProduct } from '../rows/descriptions';
import type { RowReader } from '../rows/row-store';
import { convertExactly } from '../rows/unit-conversion';
import { Rejection } from './rejection';

/** Converts `quantity` between two units of a part. It never rounds: it rejects, and names `subject`. */
export function requireConvertedQuantity(
  rows: RowReader,
  quantity: number,
  fromProductId: string,
  toProductId: string,
  subject?: string,
): number {
  if (fromProductId === toProductId) return quantity;
  const convertedQuantity = convertExactly(rows, quantity, fromProductId, toProductId);
  const message = validateQuantity(Math.abs(convertedQuantity), 'nonNegative');
  if (message === undefined) return convertedQuantity;
  const describeQuantity = (value: number, productId: string): string =>
    `${Number(Math.abs(value).toFixed(4))} ${rows.getRow('products', productId)?.unit}`;
  const comparison = `${describeQuantity(quantity, fromProductId)} would be ${describeQuantity(convertedQuantity, toProductId)}`;
  throw new Rejection(
    'invalid',
    `${subject ?? describeProduct(rows, toProductId)}: ${comparison}. ${message}.`,
  );
}
