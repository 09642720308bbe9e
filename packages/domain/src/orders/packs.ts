import { LIMITS } from '../primitives/limits';
import { formatQuantity } from '../primitives/quantity';
import { formatCount } from '../primitives/text';
import type { Product } from '../rows/catalog';
import type { RowReader } from '../rows/row-store';
import { convertExactly } from '../rows/unit-conversion';
import { findProductSupplier } from './product-suppliers';

const MAX_PACK_SIZE = 100_000;

/** Returns the message for the user, or undefined. Null means that the supplier's pack size is unknown. */
export function validatePackSize(packSize: number | null): string | undefined {
  const isValid =
    packSize === null || (Number.isInteger(packSize) && packSize >= 1 && packSize <= MAX_PACK_SIZE);
  return isValid ? undefined : `Enter the pack size as a whole number from 1 to ${MAX_PACK_SIZE}`;
}

/** Returns the supplier's pack size or, when that is unknown, those of the pack barcodes, smallest first. */
export function listPackSizes(rows: RowReader, product: Product): number[] {
  const supplierPackSize = findProductSupplier(rows, product.id)?.pack_size;
  const packSizes = supplierPackSize
    ? [supplierPackSize]
    : product.extra_barcodes.map((barcode) => barcode.pack_quantity);
  return packSizes
    .filter((packSize) => packSize > 1 && Number.isInteger(packSize))
    .sort((left, right) => left - right);
}

/** Returns the largest pack size of which `quantity` is a whole number. */
export function findWholePackSize(rows: RowReader, product: Product, quantity: number): number | undefined {
  return listPackSizes(rows, product)
    .reverse()
    .find((packSize) => quantity % packSize === 0);
}

/** Returns `quantity` when it is whole packs already, or else the next multiple of the smallest pack. */
export function roundUpToPacks(rows: RowReader, product: Product, quantity: number): number {
  const [packSize] = listPackSizes(rows, product);
  if (packSize === undefined || findWholePackSize(rows, product, quantity)) return quantity;
  const roundedQuantity = Math.ceil(quantity / packSize) * packSize;
  return roundedQuantity <= LIMITS.quantity ? roundedQuantity : quantity;
}

/** For example "4 packs of 10". */
export function formatPacks(quantity: number, packSize: number): string {
  return `${formatCount(quantity / packSize, 'pack')} of ${formatQuantity(packSize)}`;
}

/** Like `formatPacks`, or undefined when `quantity` is not a whole number of the product's packs. */
export function describePacks(rows: RowReader, product: Product, quantity: number): string | undefined {
  const packSize = findWholePackSize(rows, product, quantity);
  return packSize === undefined ? undefined : formatPacks(quantity, packSize);
}

/** Converts between two units of a part. A pack that is no whole number of the new unit becomes unknown. */
export function convertPackSize(
  rows: RowReader,
  packSize: number | null,
  fromProductId: string,
  toProductId: string,
): number | null {
  const convertedSize = packSize && convertExactly(rows, packSize, fromProductId, toProductId);
  return validatePackSize(convertedSize) ? null : convertedSize;
}
