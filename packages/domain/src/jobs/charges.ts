import type { CommandContext } from '../decision/context';
import { deriveId } from '../primitives/ids';
import type { BillingTarget, Charge } from '../rows/billing';
import { getCurrentRow } from '../rows/current-row';
import type { RowReader } from '../rows/row-store';
import type { SerialEntry } from '../rows/serial-numbers';
import type { Issue, Movement } from '../rows/stock';
import { convertQuantity } from '../rows/unit-conversion';

type Destination = Pick<Issue, 'job_number' | 'property_id'>;

/** Returns undefined for an issue with neither a job number nor a property. */
export function getBillingTarget({ job_number, property_id }: Destination): BillingTarget | undefined {
  if (job_number !== null) return { job_number, property_id: null };
  return property_id === null ? undefined : { job_number, property_id };
}

/** Properties that were merged are one target. */
export function isSameTarget(rows: RowReader, left: Destination, right: Destination): boolean {
  if (left.job_number !== null || right.job_number !== null) return left.job_number === right.job_number;
  const getCurrentId = (id: string | null): string | undefined =>
    id === null ? undefined : getCurrentRow(rows, 'properties', id)?.id;
  return getCurrentId(left.property_id) === getCurrentId(right.property_id);
}

/** Returns the serial numbers among `entries` of `productId`, or of a product that was merged with it. */
function selectSerialNumbers(rows: RowReader, entries: SerialEntry[], productId: string): string[] {
  const getCurrentId = (id: string): string | undefined => getCurrentRow(rows, 'products', id)?.id;
  return entries
    .filter((entry) => getCurrentId(entry.product_id) === getCurrentId(productId))
    .map((entry) => entry.serial_number);
}

/** `qty` is in the unit of `original`, the first movement of the issue's line. */
function putCharge(
  context: CommandContext,
  issue: Issue,
  original: Movement,
  { id, qty, serial_numbers }: Pick<Charge, 'id' | 'qty' | 'serial_numbers'>,
): void {
  const target = getBillingTarget(issue);
  if (!target || qty === 0 || context.isPrediction) return;
  context.rows.putRow('charges', {
    id,
    location_id: issue.location_id,
    ...target,
    movement_id: original.id,
    product_id: original.product_id,
    qty,
    unit_cost: original.unit_cost,
    serial_numbers,
    created_at: context.receivedAt,
    bill_id: null,
    unit_price: null,
  });
}

/** Charges the target of `issue` for `movement`, or credits it if `movement` puts parts back. */
export function chargeMovement(context: CommandContext, issue: Issue, movement: Movement): void {
  const { rows } = context;
  const { id, reverses_movement_id, qty_delta, product_id } = movement;
  const original = reverses_movement_id === null ? movement : rows.getRow('movements', reverses_movement_id);
  if (!original) return;
  const qty = convertQuantity(rows, -qty_delta, product_id, original.product_id);
  putCharge(context, issue, original, { id, qty, serial_numbers: [] });
}

/** If a correction changed the issue's target, credits the previous one for `lines` and charges the new one. */
export function moveCharges(
  context: CommandContext,
  previousIssue: Issue,
  issue: Issue,
  lines: { movement: Movement; issuedQuantity: number }[],
  serialEntries: SerialEntry[],
): void {
  if (isSameTarget(context.rows, previousIssue, issue)) return;
  for (const { movement, issuedQuantity } of lines) {
    const serial_numbers = selectSerialNumbers(context.rows, serialEntries, movement.product_id);
    const creditId = deriveId(context.clientId, 'credit', movement.id);
    putCharge(context, previousIssue, movement, { id: creditId, qty: -issuedQuantity, serial_numbers });
    const chargeId = deriveId(context.clientId, 'charge', movement.id);
    putCharge(context, issue, movement, { id: chargeId, qty: issuedQuantity, serial_numbers });
  }
}

/** Names `removedEntries` on the credits for what the command has put back from `issue`. */
export function creditSerialNumbers(
  { rows }: CommandContext,
  issue: Issue,
  removedEntries: SerialEntry[],
): void {
  for (const { id, qty_delta } of rows.changes.findRows('movements', { issue_id: issue.id })) {
    const credit = qty_delta > 0 && rows.changes.getRow('charges', id);
    if (!credit) continue;
    const serialNumbers = selectSerialNumbers(rows, removedEntries, credit.product_id);
    rows.putRow('charges', { ...credit, serial_numbers: [...credit.serial_numbers, ...serialNumbers] });
  }
}
