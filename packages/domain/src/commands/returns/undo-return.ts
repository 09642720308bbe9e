import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireMovement, requireValid } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { getDatedEntry } from '../../ledger/dated-entry';
import { MISTAKE_REASON } from '../../ledger/paper-entries';
import { postMovement } from '../../ledger/post-movement';
import {
  calculateCreditedAmount,
  getReturnedQuantity,
  getReturnStatus,
  putReturn,
  requireReturn,
} from '../../returns/supplier-return';
import type { ReturnLine, SupplierReturn } from '../../rows/returns';
import { describeReturn } from './return-details';

/** Returns why `supplierReturn` cannot be undone, or undefined. */
export function validateUndoable(supplierReturn: SupplierReturn): string | undefined {
  if (supplierReturn.source === 'reversal') return 'A reversal cannot be undone';
  if (getReturnStatus(supplierReturn) === 'undone') return 'This return was already undone';
  if (calculateCreditedAmount(supplierReturn) > 0) return 'The supplier has already credited this return';
  return supplierReturn.closure ? 'A manager has already closed this return' : undefined;
}

/** No parts moved. Cancelling the movement at its own time is right for every count since, open ones included. */
function undoLine(context: CommandContext, line: ReturnLine): void {
  const qty = getReturnedQuantity(line);
  if (line.movement_id === null || qty === 0) return;
  const movement = requireMovement(context.rows.getRow('movements', line.movement_id));
  const { bin_id, occurred_at } = getDatedEntry(context.rows, movement);
  postMovement(context, {
    key: movement.id,
    type: movement.type,
    bin_id,
    occurred_at,
    notBefore: occurred_at,
    product_id: movement.product_id,
    qty_delta: qty,
    unit_cost: movement.unit_cost,
    reason: MISTAKE_REASON,
    reverses_movement_id: movement.id,
    supplier_return_id: movement.supplier_return_id,
  });
}

/** Cancels a return that was entered by mistake. Unlike a reversal, a technician can queue it. */
export const undoReturn: CommandDefinition<{ return_id: string }> = {
  access: 'member',
  // A device holds only the recent movements of its own locations, and cannot predict the undo without them.
  needsConnection: ({ return_id }, rows) =>
    rows
      .getRow('supplier_returns', return_id)
      ?.lines.some(({ movement_id }) => movement_id !== null && !rows.getRow('movements', movement_id)) ??
    true,

  decide({ return_id }, context) {
    const { actor } = context;
    const supplierReturn = requireReturn(context, return_id);
    if (supplierReturn.member_id !== actor.memberId && actor.role !== 'manager') {
      throw new Rejection('forbidden', 'Only the person who made a return, or a manager, can undo it');
    }
    requireValid(validateUndoable(supplierReturn));
    mapLines(supplierReturn.lines, (line) => undoLine(context, line));
    const lines = supplierReturn.lines.map((line) => ({ ...line, qty_reversed: line.qty }));
    putReturn(context, { ...supplierReturn, lines });
  },

  describe: ({ return_id }, rows) => `Undo ${describeReturn(rows, return_id)}`,
};
