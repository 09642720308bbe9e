import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { requireMovement, requireValid } from '../../decision/guards';
import { validateReasonNote } from '../../decision/reason-note';
import { postTransfer, type LegDetails } from '../../ledger/post-transfer';
import { formatQuantity, validateQuantity } from '../../primitives/quantity';
import { trimToNull } from '../../primitives/text';
import { createReturnForReversal, isPurchaseMovement, reduceReturnedQuantity } from '../../returns/reversals';
import { getCurrentRow } from '../../rows/current-row';
import { describeProduct } from '../../rows/descriptions';
import type { RowReader } from '../../rows/row-store';
import { RETURNED_REASON, UNCREDITED_REASON, type Movement, type MovementType } from '../../rows/stock';
import { convertUnitCost } from '../../rows/unit-conversion';
import { reopenRequests } from '../orders/request-fills';
import { buildOppositeDetails, getUnreversedQuantity, postOppositeMovement } from './opposite-movement';
import { reduceReceivedQuantity } from './reduce-received-quantity';
import { INVOICED_REASON } from './replace-deliveries';
import { refillRequests } from './request-arrivals';
import { reversePurchase } from './reverse-purchase';

export const REVERSAL_REASONS = ['mistake', RETURNED_REASON, 'other'] as const;
export type ReversalReason = (typeof REVERSAL_REASONS)[number];

export interface ReverseMovementPayload {
  /** For a transfer, either leg. */
  movement_id: string;
  qty: number;
  /** The unreversed quantity that the manager saw. When given, the command fails if it has changed. */
  seen_qty?: number;
  reason: ReversalReason;
  note?: string | null;
}

const IRREVERSIBLE_TYPE_MESSAGES: Partial<Record<MovementType, string>> = {
  issue: 'An issue is corrected, not reversed',
  count_adjust: 'A count cannot be reversed. Count the bin again.',
  write_off: 'A write-off moved no stock, so there is nothing to reverse',
};

export function getPairedMovement(rows: RowReader, movement: Movement): Movement | undefined {
  return movement.paired_movement_id ? rows.getRow('movements', movement.paired_movement_id) : undefined;
}

/** Whether `movement` carried the stock of a merged or moved bin to its replacement. */
function isBinReplacement(rows: RowReader, movement: Movement): boolean {
  if (movement.transfer_group !== null && !movement.paired_movement_id) return true;
  const pairedMovement = getPairedMovement(rows, movement);
  const pairedBin = pairedMovement && getCurrentRow(rows, 'bins', pairedMovement.bin_id);
  return pairedBin !== undefined && pairedBin.id === getCurrentRow(rows, 'bins', movement.bin_id)?.id;
}

/** Returns why no part of `movement` can be reversed, or undefined. */
export function validateReversible(rows: RowReader, movement: Movement): string | undefined {
  const typeMessage = IRREVERSIBLE_TYPE_MESSAGES[movement.count_line_id ? 'count_adjust' : movement.type];
  if (typeMessage) return typeMessage;
  if (movement.reason === UNCREDITED_REASON) return 'To take this loss back, reopen its return';
  if (movement.reverses_movement_id !== null) return 'A reversal cannot be reversed';
  if (getUnreversedQuantity(rows, movement) === 0) {
    const opposites = rows.findRows('movements', { reverses_movement_id: movement.id });
    return opposites.some(({ reason }) => reason === INVOICED_REASON)
      ? 'Its invoice has replaced this delivery. Reverse that store receipt.'
      : 'All of this has been reversed';
  }
  return isBinReplacement(rows, movement) ? 'Both sides of this transfer are now the same bin' : undefined;
}

/** Returns the message for the user, or undefined when `reversal` is valid for `movement`. */
export function validateReversal(
  rows: RowReader,
  movement: Movement,
  { qty, seen_qty, reason, note }: Pick<ReverseMovementPayload, 'qty' | 'seen_qty' | 'reason' | 'note'>,
): string | undefined {
  const message = validateReversible(rows, movement) ?? validateQuantity(qty, 'positive');
  if (message) return message;
  const unreversedQuantity = getUnreversedQuantity(rows, movement);
  if (seen_qty !== undefined && seen_qty !== unreversedQuantity) {
    return 'Part of this was just reversed. Go back and check.';
  }
  if (qty > unreversedQuantity) return `Only ${formatQuantity(unreversedQuantity)} left to reverse`;
  return validateReasonNote(reason, note);
}

/** Posts a new pair in the opposite direction. Each new leg reverses the original leg of its bin. */
function reverseTransfer(context: CommandContext, leg: Movement, command: ReverseMovementPayload): void {
  const otherLeg = requireMovement(getPairedMovement(context.rows, leg));
  const [outbound, inbound] = leg.type === 'transfer_out' ? [leg, otherLeg] : [otherLeg, leg];
  // The legs have different units when only one was dated before a change of unit.
  const buildLegDetails = (original: Movement): LegDetails => ({
    ...buildOppositeDetails(context, original, command.reason),
    unit_cost: convertUnitCost(context.rows, original.unit_cost, original.product_id, leg.product_id),
  });
  postTransfer(context, {
    key: outbound.id,
    from_bin_id: inbound.bin_id,
    to_bin_id: outbound.bin_id,
    qty: command.qty,
    product_id: leg.product_id,
    reason: command.reason,
    note: trimToNull(command.note),
    order_line_id: leg.order_line_id,
    outboundDetails: buildLegDetails(inbound),
    inboundDetails: buildLegDetails(outbound),
  });
  reopenRequests(context, inbound, getUnreversedQuantity(context.rows, inbound));
}

export const reverseMovement: CommandDefinition<ReverseMovementPayload> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    const original = requireMovement(context.rows.getRow('movements', command.movement_id));
    requireValid(validateReversal(context.rows, original, command));
    const details = { reason: command.reason, note: trimToNull(command.note) };
    if (original.type === 'receipt_scan') reversePurchase(context, original, command.qty, details);
    else if (original.transfer_group === null) postOppositeMovement(context, original, command.qty, details);
    else reverseTransfer(context, original, command);
    if (original.order_line_id !== null)
      reduceReceivedQuantity(context, original.order_line_id, {
        ...command,
        product_id: original.product_id,
      });
    const inbound = original.type === 'transfer_out' ? getPairedMovement(context.rows, original) : original;
    if (inbound?.type === 'transfer_in' || inbound?.type === 'receive') refillRequests(context, inbound);
    if (original.supplier_return_id !== null)
      reduceReturnedQuantity(context, original.supplier_return_id, original.id, command.qty);
    if (command.reason === RETURNED_REASON && isPurchaseMovement(original))
      createReturnForReversal(context, original);
  },

  describe: ({ movement_id, qty }, rows) =>
    `Reverse ${formatQuantity(qty)} × ${describeProduct(rows, rows.getRow('movements', movement_id)?.product_id ?? '')}`,
};
