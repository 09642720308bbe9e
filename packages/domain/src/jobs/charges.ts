import type { CommandContext } from '../decision/context';
import { deriveId } from '../primitives/ids';
import type { BillingTarget } from '../rows/billing';
import { getCurrentRow } from '../rows/current-row';
import type { RowReader } from '../rows/row-store';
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

/** `qty` is in the unit of `original`, the first movement of the issue's line. */
function putCharge(
  context: CommandContext,
  issue: Issue,
  original: Movement,
  { id, qty }: { id: string; qty: number },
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
  putCharge(context, issue, original, { id, qty });
}

/** If a correction changed the issue's target, credits the previous one for `lines` and charges the new one. */
export function moveCharges(
  context: CommandContext,
  previousIssue: Issue,
  issue: Issue,
  lines: { movement: Movement; issuedQuantity: number }[],
): void {
  if (isSameTarget(context.rows, previousIssue, issue)) return;
  for (const { movement, issuedQuantity } of lines) {
    const creditId = deriveId(context.clientId, 'credit', movement.id);
    putCharge(context, previousIssue, movement, { id: creditId, qty: -issuedQuantity });
    const chargeId = deriveId(context.clientId, 'charge', movement.id);
    putCharge(context, issue, movement, { id: chargeId, qty: issuedQuantity });
  }
}
