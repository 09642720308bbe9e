import assert from 'node:assert/strict';
import { sumInCurrentUnit } from './units';

/** These follow from the state of their return, so `checkReturns` checks their movements. */
export const RETURN_FOLLOW_UP_KINDS = ['undo_return', 'record_return_loss', 'reopen_return'];

/** Checks that each return has taken out exactly what its lines say, and that only a recorded loss is an adjustment. */
export function checkReturns(rows, appliedCommands) {
  const undoneIds = appliedCommands
    .filter(({ kind }) => kind === 'undo_return')
    .map(({ return_id }) => return_id);
  for (const { id, lines, closure } of rows.listRows('supplier_returns')) {
    const movements = rows.findRows('movements', { supplier_return_id: id });
    const stockLines = lines.filter(({ movement_id }) => movement_id !== null);
    const expectedChanges = stockLines.flatMap(({ product_id, qty, qty_reversed }) => [
      { product_id, qty_delta: qty },
      { product_id, qty_delta: undoneIds.includes(id) ? -qty : -qty_reversed },
    ]);
    const difference = sumInCurrentUnit(rows, [...movements, ...expectedChanges], 'qty_delta');
    assert.ok(difference === 0, `The movements of return ${id} differ from its lines by ${difference}`);

    const adjustments = movements.filter(({ type }) => type === 'adjust');
    const isLost = sumInCurrentUnit(rows, adjustments, 'qty_delta') < 0;
    assert.equal(isLost, closure?.loss_movement_ids.length > 0, `Return ${id} and its adjustments disagree`);
  }
}
