import Big from 'big.js';
import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireMovement, requireValid } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { insertMovement } from '../../ledger/append-movement';
import { getLedgerBin } from '../../ledger/bin-links';
import { calculateUnitCost } from '../../primitives/money';
import { trimToNull } from '../../primitives/text';
import {
  calculateLineValue,
  calculateReturnValue,
  calculateUncreditedAmount,
  getReturnedQuantity,
  putReturn,
  requireReturn,
} from '../../returns/supplier-return';
import type { SupplierReturn } from '../../rows/returns';
import { UNCREDITED_REASON, type Movement } from '../../rows/stock';
import { requireSeenCredits } from './credit-return';
import { describeReturn } from './return-details';

// A loss is an ordinary `adjust`, which the score and the reports of every release understand. The stock has already
// left, so a `receive` in the same bin at the same time cancels it: the value moves from returned to lost.

interface LostLot {
  movementId: string;
  qty: number;
  unit_cost: number;
}

/** Returns why the remainder of `supplierReturn` cannot become a loss, or undefined. */
export function validateLoss(supplierReturn: SupplierReturn): string | undefined {
  if (supplierReturn.settled_at !== null) return 'This return is already closed';
  if (supplierReturn.source === 'warranty') return 'A failed part was never in stock, so it cannot be a loss';
  return calculateUncreditedAmount(supplierReturn) === 0 ? 'These parts have no cost to lose' : undefined;
}

/** Spreads the uncredited amount over the lines by value, each over the fewest whole units that cover its share. */
function listLostLots(supplierReturn: SupplierReturn): LostLot[] {
  let remainingAmount = new Big(calculateUncreditedAmount(supplierReturn));
  let remainingValue = new Big(calculateReturnValue(supplierReturn));
  return supplierReturn.lines.flatMap((line) => {
    const value = calculateLineValue(line);
    if (line.movement_id === null || value === 0) return [];
    const share = remainingAmount.times(value).div(remainingValue).round(2);
    remainingAmount = remainingAmount.minus(share);
    remainingValue = remainingValue.minus(value);
    if (share.eq(0)) return [];
    const wholeLot = {
      movementId: line.movement_id,
      qty: getReturnedQuantity(line),
      unit_cost: line.unit_cost,
    };
    if (share.eq(value)) return wholeLot;
    const qty = Math.min(share.div(line.unit_cost).round(0, Big.roundUp).toNumber(), wholeLot.qty);
    return { ...wholeLot, qty, unit_cost: calculateUnitCost(share.toNumber(), qty) };
  });
}

/** Inserts `adjustment` in the bin of `source`, with the `receive` that cancels it. Returns the adjustment. */
function insertAdjustmentPair(
  context: CommandContext,
  source: Movement,
  adjustment: Pick<Movement, 'qty_delta' | 'unit_cost' | 'note' | 'reverses_movement_id'>,
): Movement {
  const bin = getLedgerBin(context.rows, source.bin_id);
  const entry = {
    ...adjustment,
    reason: UNCREDITED_REASON,
    occurred_at: context.occurredAt,
    supplier_return_id: source.supplier_return_id,
  };
  insertMovement(context, bin, {
    ...entry,
    key: `receive:${source.id}`,
    type: 'receive',
    qty_delta: -adjustment.qty_delta,
    reverses_movement_id: null,
  });
  return insertMovement(context, bin, { ...entry, key: `adjust:${source.id}`, type: 'adjust' });
}

export interface RecordReturnLossPayload {
  return_id: string;
  note?: string | null;
  /** The credited amount that the manager saw. When given, the command fails if it has changed. */
  seen_credited_amount?: number;
}

/** Closes a return, and makes its uncredited remainder a loss of that day. */
export const recordReturnLoss: CommandDefinition<RecordReturnLossPayload> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    const supplierReturn = requireReturn(context, command.return_id);
    requireSeenCredits(supplierReturn, command.seen_credited_amount);
    requireValid(validateLoss(supplierReturn));
    const losses = mapLines(listLostLots(supplierReturn), ({ movementId, qty, unit_cost }) =>
      insertAdjustmentPair(context, requireMovement(context.rows.getRow('movements', movementId)), {
        qty_delta: -qty,
        unit_cost,
        note: trimToNull(command.note),
        reverses_movement_id: null,
      }),
    );
    const closure = {
      member_id: context.actor.memberId,
      closed_at: context.occurredAt,
      loss_movement_ids: losses.map(({ id }) => id),
    };
    putReturn(context, { ...supplierReturn, closure });
  },

  describe: ({ return_id }, rows) => `Record ${describeReturn(rows, return_id)} as a loss`,
};

/** Makes a closed return's remainder owed again, for example because its credit came after all. It reverses any loss. */
export const reopenReturn: CommandDefinition<{ return_id: string }> = {
  access: 'manager',
  needsConnection: true,

  decide({ return_id }, context) {
    const supplierReturn = requireReturn(context, return_id);
    if (!supplierReturn.closure) throw new Rejection('conflict', 'This return is not closed');
    mapLines(supplierReturn.closure.loss_movement_ids, (movementId) => {
      const loss = requireMovement(context.rows.getRow('movements', movementId));
      insertAdjustmentPair(context, loss, {
        qty_delta: -loss.qty_delta,
        unit_cost: loss.unit_cost,
        note: null,
        reverses_movement_id: loss.id,
      });
    });
    putReturn(context, { ...supplierReturn, closure: null });
  },

  describe: ({ return_id }, rows) => `Reopen ${describeReturn(rows, return_id)}`,
};
