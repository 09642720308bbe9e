import type { CommandContext } from '../decision/context';
import { findAccessibleRow } from '../decision/guards';
import { Rejection } from '../decision/rejection';
import { calculateAmount, sumAmounts, sumValues } from '../primitives/money';
import { subtractQuantities } from '../primitives/quantity';
import { addDuration, type Timestamp } from '../primitives/time';
import type { ReturnCredit, ReturnLine, SupplierName, SupplierReturn } from '../rows/returns';
import type { RowReader } from '../rows/row-store';
import type { Movement } from '../rows/stock';

/** A return whose credit is still owed after this many days needs a manager's attention. */
export const CREDIT_DUE_DAYS = 30;

export type ReturnStatus = 'owed' | 'credited' | 'closed' | 'lost' | 'undone';

export type ReturnSupplier = Pick<SupplierReturn, 'supplier_id' | 'supplier_name'>;

export function getReturnedQuantity(line: ReturnLine): number {
  return subtractQuantities(line.qty, line.qty_reversed);
}

export function calculateLineValue(line: ReturnLine): number {
  return calculateAmount(getReturnedQuantity(line), line.unit_cost);
}

/** Returns what the parts cost, each line rounded to cents. */
export function calculateReturnValue({ lines }: SupplierReturn): number {
  return sumValues(lines.map(calculateLineValue)).toNumber();
}

/** Omits the credits that a correction has replaced or removed. */
export function listCurrentCredits({ credits }: SupplierReturn): ReturnCredit[] {
  return credits.filter(({ replaced_by, amount }) => replaced_by === null && amount > 0);
}

export function calculateCreditedAmount(supplierReturn: SupplierReturn): number {
  return sumAmounts(listCurrentCredits(supplierReturn));
}

/** Returns the value that no credit covers, whether or not the return is closed. It is never negative. */
export function calculateUncreditedAmount(supplierReturn: SupplierReturn): number {
  const amounts = [calculateReturnValue(supplierReturn), -calculateCreditedAmount(supplierReturn)];
  return Math.max(sumValues(amounts).toNumber(), 0);
}

export function getReturnStatus(supplierReturn: SupplierReturn): ReturnStatus {
  const { lines, closure } = supplierReturn;
  if (lines.every((line) => getReturnedQuantity(line) === 0)) return 'undone';
  if (closure?.loss_movement_ids.length) return 'lost';
  // An unpriced part is worth 0, and still waits for its credit.
  if (calculateUncreditedAmount(supplierReturn) === 0 && calculateCreditedAmount(supplierReturn) > 0)
    return 'credited';
  return closure ? 'closed' : 'owed';
}

export function isCreditOverdue({ settled_at, occurred_at }: SupplierReturn, now: Timestamp): boolean {
  return settled_at === null && addDuration(occurred_at, { days: CREDIT_DUE_DAYS }) <= now;
}

/** A manager's device also holds a supplier whose command is still queued, which has no `supplier_names` row yet. */
export function findSupplierName(rows: RowReader, supplierId: string): SupplierName | undefined {
  return rows.getRow('suppliers', supplierId) ?? rows.getRow('supplier_names', supplierId);
}

/** Returns undefined when nobody has said where the parts went. */
export function findReturnSupplierName(
  rows: RowReader,
  { supplier_id, supplier_name }: Partial<ReturnSupplier>,
): string | undefined {
  return (supplier_id ? findSupplierName(rows, supplier_id)?.name : supplier_name) ?? undefined;
}

/** Returns the line for `movement`, which took the returned stock out. */
export function buildReturnLine({ id, product_id, qty_delta, unit_cost }: Movement): ReturnLine {
  return { product_id, qty: -qty_delta, qty_reversed: 0, unit_cost, movement_id: id };
}

/** Writes `supplierReturn` with the `settled_at` that its lines, credits and closure imply. */
export function putReturn({ rows, receivedAt }: CommandContext, supplierReturn: SupplierReturn): void {
  const isOwed = getReturnStatus(supplierReturn) === 'owed';
  rows.putRow('supplier_returns', {
    ...supplierReturn,
    settled_at: isOwed ? null : (supplierReturn.settled_at ?? receivedAt),
  });
}

/** Writes the return that the command of `context` records. */
export function createReturn(
  context: CommandContext,
  fields: ReturnSupplier &
    Pick<SupplierReturn, 'location_id' | 'source' | 'return_number' | 'note' | 'lines'>,
): void {
  putReturn(context, {
    ...fields,
    id: context.clientId,
    credits: [],
    closure: null,
    member_id: context.actor.memberId,
    occurred_at: context.occurredAt,
    received_at: context.receivedAt,
    settled_at: null,
  });
}

/** An unknown return and one of an unassigned location get the same rejection. */
export function requireReturn(context: CommandContext, returnId: string): SupplierReturn {
  const supplierReturn = findAccessibleRow(context, 'supplier_returns', returnId);
  if (!supplierReturn) {
    throw new Rejection('location_unavailable', 'That return is not in a location assigned to you');
  }
  return supplierReturn;
}

/** Like `requireReturn`, but rejects a return that was undone or made a loss. */
export function requireCreditableReturn(context: CommandContext, returnId: string): SupplierReturn {
  const supplierReturn = requireReturn(context, returnId);
  const status = getReturnStatus(supplierReturn);
  if (status === 'undone') throw new Rejection('conflict', 'This return was undone');
  if (status === 'lost')
    throw new Rejection('conflict', 'This return was recorded as a loss. Reopen it first.');
  return supplierReturn;
}
