import { groupByKey } from '../primitives/group-by-key';
import { sumQuantities } from '../primitives/quantity';
import { collapseSpaces } from '../primitives/text';
import type { Product } from '../rows/catalog';
import { getCurrentRow } from '../rows/current-row';
import type { RowReader } from '../rows/row-store';
import type { SerialEntry, SerialNumber } from '../rows/serial-numbers';

/** What a line of an issue takes, after corrections, in the unit of `product_id`. */
export interface IssuedQuantity {
  product_id: string;
  qty: number;
}

/** The units of one product on an issue. */
export interface IssuedUnits<Entry extends SerialEntry = SerialEntry> {
  /** The current row. */
  product: Product;
  /** Counted in the unit that was issued, so that a later change of unit neither asks for serial numbers nor drops any. */
  unitCount: number;
  /** At most `unitCount`, in the order of entry. */
  entries: Entry[];
  /** 0 unless the product is serialized. */
  missingCount: number;
}

export function normalizeSerialNumber(text: string): string {
  return collapseSpaces(text).toUpperCase();
}

/** Keeps only letters and digits, so that a search for "ab 12" finds "AB-12". `to_serial_key` does the same in PostgreSQL. */
export function toSerialKey(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Assigns `entries` to the products of `quantities`. It leaves out blank, repeated and surplus entries. */
export function listIssuedUnits<Entry extends SerialEntry>(
  rows: RowReader,
  quantities: IssuedQuantity[],
  entries: Entry[],
): IssuedUnits<Entry>[] {
  const findProduct = ({ product_id }: { product_id: string }): Product | undefined =>
    getCurrentRow(rows, 'products', product_id);
  const entriesByProductId = new Map(
    groupByKey(entries, (entry) => findProduct(entry)?.id ?? '').map((group) => [
      findProduct(group[0])?.id,
      group,
    ]),
  );
  return groupByKey(quantities, (quantity) => findProduct(quantity)?.id ?? '').flatMap((group) => {
    const product = findProduct(group[0]);
    if (!product) return [];
    const unitCount = Math.ceil(sumQuantities(group.map(({ qty }) => qty)));
    const productEntries = groupByKey(entriesByProductId.get(product.id) ?? [], (entry) =>
      normalizeSerialNumber(entry.serial_number),
    )
      .map(([entry]) => entry)
      .filter((entry) => entry.serial_number.trim() !== '')
      .slice(0, unitCount);
    const missingCount = product.is_serialized ? unitCount - productEntries.length : 0;
    return { product, unitCount, entries: productEntries, missingCount };
  });
}

export function isSameSerialEntry(left: SerialEntry, right: SerialEntry): boolean {
  return (
    left.product_id === right.product_id &&
    normalizeSerialNumber(left.serial_number) === normalizeSerialNumber(right.serial_number)
  );
}

export interface SerialChanges {
  /** Each names the product as its entry does. */
  removed_serial_numbers?: SerialEntry[];
  added_serial_numbers?: SerialEntry[];
}

export function applySerialChanges(
  entries: SerialEntry[] = [],
  { removed_serial_numbers = [], added_serial_numbers = [] }: SerialChanges,
): SerialEntry[] {
  return entries
    .filter((entry) => !removed_serial_numbers.some((removed) => isSameSerialEntry(entry, removed)))
    .concat(added_serial_numbers);
}

/** Returns the changes that turn `previousEntries` into `entries`. */
export function diffSerialEntries(previousEntries: SerialEntry[], entries: SerialEntry[]): SerialChanges {
  const subtractEntries = (left: SerialEntry[], right: SerialEntry[]): SerialEntry[] =>
    left
      .filter((entry) => !right.some((other) => isSameSerialEntry(entry, other)))
      .map(({ product_id, serial_number }) => ({ product_id, serial_number }));
  return {
    removed_serial_numbers: subtractEntries(previousEntries, entries),
    added_serial_numbers: subtractEntries(entries, previousEntries),
  };
}

/** Returns the serial numbers that an issue has now, in the order of entry. */
export function listSerialNumbers(rows: RowReader, issueId: string): SerialNumber[] {
  return rows
    .findRows('serial_numbers', { issue_id: issueId })
    .filter(({ is_removed }) => !is_removed)
    .sort((left, right) => left.entry_index - right.entry_index);
}
