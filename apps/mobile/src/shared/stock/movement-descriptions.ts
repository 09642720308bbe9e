import { UNIT_CHANGE_REASON } from '@fti/domain/commands/catalog/change-unit';
import { describeReturnSupplier } from '@fti/domain/commands/returns/return-details';
import { findLocationName } from '@fti/domain/commands/transfers/transfer';
import { createLookup } from '@fti/domain/primitives/lookup';
import { formatQuantity, formatSignedQuantity, subtractQuantities } from '@fti/domain/primitives/quantity';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { RowReader } from '@fti/domain/rows/row-store';
import {
  ALREADY_COUNTED_REASON,
  getMovementTypeLabel,
  MOVEMENT_TYPE_LABELS,
  OPENING_STOCK_REASON,
  RETURNED_REASON,
  UNCREDITED_REASON,
  type Movement,
  type MovementType,
} from '@fti/domain/rows/stock';
import { appendUnit } from '@fti/domain/rows/unit-conversion';
import type { MovementEntry } from '@/data/queries/movements';

const getTypeNoun = createLookup<MovementType, string>(
  {
    issue: 'Issue',
    receive: 'Delivery',
    receipt_scan: 'Store receipt',
    adjust: 'Adjustment',
    count_adjust: 'Cycle count',
    transfer_out: 'Transfer',
    transfer_in: 'Transfer',
    write_off: 'Write-off',
  },
  'Stock change',
);

/** For example "Delivery" or "Opening stock". */
export function getMovementNoun(
  rows: RowReader,
  { type, reason, order_line_id, supplier_return_id }: Movement,
): string {
  if (supplier_return_id && type !== 'adjust') return 'Return';
  const order = rows.getRow('orders', rows.getRow('order_lines', order_line_id ?? '')?.order_id ?? '');
  return reason === OPENING_STOCK_REASON || order?.is_opening_stock ? 'Opening stock' : getTypeNoun(type);
}

function describeIssueMovement(rows: RowReader, { movement, issue }: MovementEntry): string {
  const property = getCurrentRow(rows, 'properties', issue?.property_id ?? movement.property_id ?? '');
  if (movement.reverses_movement_id)
    return property ? `Put back from ${property.label}` : 'Put back from an issue';
  return property ? `Issued to ${property.label}` : MOVEMENT_TYPE_LABELS.issue;
}

function describeReturnMovement(rows: RowReader, movement: Movement, returnId: string): string {
  const { type, reason, qty_delta } = movement;
  if (reason === RETURNED_REASON && qty_delta < 0)
    return `Returned to ${describeReturnSupplier(rows, rows.getRow('supplier_returns', returnId))}`;
  if (reason !== UNCREDITED_REASON) return `Return reversed: ${reason}`;
  if (type === 'adjust')
    return qty_delta < 0 ? 'Lost: return not credited' : 'Loss reversed: return reopened';
  return qty_delta > 0 ? 'Return changed to a loss' : 'Loss changed back to a return';
}

/** Names a transfer's other location, or its other shelf when both legs are in one location. */
export function describeOtherSide(rows: RowReader, movement: Movement): string {
  if (movement.paired_location_id && movement.paired_location_id !== movement.location_id) {
    return findLocationName(rows, movement.paired_location_id) ?? 'another location';
  }
  const pairedMovement = rows.getRow('movements', movement.paired_movement_id ?? '');
  const bin = pairedMovement && rows.getRow('bins', pairedMovement.bin_id);
  return bin ? `shelf ${bin.code}` : 'another bin';
}

function describeAction(rows: RowReader, movement: Movement): string {
  const isReversal = movement.reverses_movement_id !== null;
  if (movement.transfer_group === null) {
    return isReversal ? `${getMovementNoun(rows, movement)} reversed` : getMovementTypeLabel(movement.type);
  }
  const direction = `${movement.type === 'transfer_out' ? 'to' : 'from'} ${describeOtherSide(rows, movement)}`;
  return isReversal ? `Transfer reversed, back ${direction}` : `Transferred ${direction}`;
}

/** For example "Issued to Unit 4B" or "Delivery reversed: mistake". */
export function describeMovement(rows: RowReader, entry: MovementEntry): string {
  const { movement } = entry;
  if (movement.type === 'issue') return describeIssueMovement(rows, entry);
  if (movement.supplier_return_id) return describeReturnMovement(rows, movement, movement.supplier_return_id);
  if (movement.reason === UNIT_CHANGE_REASON) {
    const unit = rows.getRow('products', movement.product_id)?.unit ?? 'another unit';
    return `Unit changed ${movement.qty_delta < 0 ? 'from' : 'to'} ${unit}`;
  }
  if (movement.reason === ALREADY_COUNTED_REASON) {
    const original = rows.getRow('movements', movement.offsets_movement_id ?? '');
    return `${original ? getMovementNoun(rows, original) : 'Late entry'} moved before a count`;
  }
  if (movement.offsets_movement_id) return 'Count updated for a late entry';
  const action = describeAction(rows, movement);
  return movement.reason && movement.type !== 'count_adjust' ? `${action}: ${movement.reason}` : action;
}

/** For example "−2" or "−2 roll", in the unit that the part had at the time. */
export function describeMovedQuantity(
  rows: RowReader,
  { product_id, qty_delta }: Pick<Movement, 'product_id' | 'qty_delta'>,
): string {
  return appendUnit(rows, product_id, formatSignedQuantity(qty_delta));
}

/** For example "2 put back" or "Reversed". Undefined when nothing of the movement was cancelled. */
export function describeReversedQuantity({
  movement,
  unreversedQuantity,
}: MovementEntry): string | undefined {
  const quantity = Math.abs(movement.qty_delta);
  const reversedQuantity = subtractQuantities(quantity, unreversedQuantity ?? quantity);
  if (reversedQuantity === 0) return undefined;
  const isIssue = movement.type === 'issue';
  if (reversedQuantity === quantity) return isIssue ? 'Undone' : 'Reversed';
  return `${formatQuantity(reversedQuantity)} ${isIssue ? 'put back' : 'reversed'}`;
}
