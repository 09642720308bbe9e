import type { IssuePayload } from '@fti/domain/commands/stock/issue';
import { findLocationName, type TransferPayload } from '@fti/domain/commands/transfers/transfer';
import { formatUnitCost } from '@fti/domain/primitives/money';
import { formatQuantity, sumQuantities } from '@fti/domain/primitives/quantity';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime, type Timestamp } from '@fti/domain/primitives/time';
import { isSameUnit } from '@fti/domain/primitives/units';
import type { Product } from '@fti/domain/rows/catalog';
import { describeProperty } from '@fti/domain/rows/descriptions';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Bin } from '@fti/domain/rows/stock';

/** For example "min 3 · max 10". */
export function describeLevels({ min_level, max_level }: Pick<Bin, 'min_level' | 'max_level'>): string {
  return joinDetails(
    `min ${formatQuantity(min_level)}`,
    max_level !== null && `max ${formatQuantity(max_level)}`,
  );
}

export function describeUnitCost({ unit_cost }: Product, currency: string): string {
  return unit_cost === 0 ? 'Not priced' : formatUnitCost(unit_cost, currency);
}

/** Returns one line of text for each filled field of an issue or a transfer, other than its parts. */
export function listFieldEntries(
  rows: RowReader,
  {
    property_id,
    to_location_id,
    job_number,
    serial_numbers = [],
    note,
  }: Partial<Omit<IssuePayload & TransferPayload, 'lines'>>,
): string[] {
  return [
    property_id && `For ${describeProperty(rows, property_id)}`,
    to_location_id && `To ${findLocationName(rows, to_location_id) ?? 'another location'}`,
    job_number && `Job ${job_number}`,
    serial_numbers.length > 0 && `Serial ${serial_numbers.map((entry) => entry.serial_number).join(', ')}`,
    note && `Note: ${note}`,
  ].flatMap((entry) => entry || []);
}

/** Adds the time at which a resend is recorded to a form's `subtitle`. */
export function addBackdatedTime(subtitle: string, backdatedTo: Timestamp | null): string {
  return joinDetails(subtitle, backdatedTo && `as of ${formatDateTime(backdatedTo)}`);
}

/** Returns the sum of `quantities`, or for example "2 parts" when their units differ. */
export function describeQuantitySum(quantities: { qty: number; unit: string }[]): string {
  const firstUnit = quantities[0]?.unit ?? '';
  return quantities.every(({ unit }) => isSameUnit(unit, firstUnit))
    ? formatQuantity(sumQuantities(quantities.map(({ qty }) => qty)))
    : formatCount(quantities.length, 'part');
}
