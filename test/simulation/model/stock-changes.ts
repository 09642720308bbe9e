import assert from 'node:assert/strict';
import { BACKDATED_NOTE } from '@fti/domain/commands/corrections/backdate-arrivals';
import { PUT_BACK_NOTE } from '@fti/domain/commands/rejections/repeat-put-backs';
import { RETURN_FOLLOW_UP_KINDS } from './check-returns';
import { sumInCurrentUnit } from './units';

/** These set or carry a whole balance, so their payloads do not determine their movements. */
const BALANCE_KINDS = [
  'count',
  'mark_opening_count',
  'move_bin',
  'merge_products',
  'change_unit',
  'apply_template',
];

/**
 * Whether a user asked for `movement`, which a command of `kind` posted. The other movements keep the ledger
 * consistent with counts and replaced bins, and the model recalculates their effect.
 */
export function isRequestedMovement(movement, kind) {
  const isForwarded = movement.transfer_group && !movement.paired_movement_id;
  // The commands that set up the organization are not recorded, so they have no `kind`.
  const setsUpBins = kind === undefined || kind === 'set_bins';
  // Any command that adds stock can post the variance of a count that was waiting for it.
  const isVariance = movement.count_line_id || (movement.reason === 'opening stock' && !setsUpBins);
  return movement.qty_delta !== 0 && !isVariance && !isForwarded && !BALANCE_KINDS.includes(kind);
}

export function getCurrentId(rows, table, id) {
  const replacementId = rows.getRow(table, id)?.replaced_by;
  return replacementId ? getCurrentId(rows, table, replacementId) : id;
}

/** A receipt line for a new part does not name it, so it may be in any unit that the part has had. */
function hasQuantity(rows, movement, change) {
  const currentId = getCurrentId(rows, 'products', movement.product_id);
  const readings =
    change.product_id === null
      ? rows
          .listRows('products')
          .filter(({ id }) => getCurrentId(rows, 'products', id) === currentId)
          .map(({ id }) => ({ ...change, product_id: id }))
      : [change];
  const quantity = sumInCurrentUnit(rows, [movement], 'qty_delta');
  return readings.some((reading) => sumInCurrentUnit(rows, [reading], 'qty_delta') === quantity);
}

/** A stock change names a bin, or a location and optionally a product. */
function matchesChange(rows, movement, change) {
  const isSameRow = (table, column) =>
    !change[column] ||
    getCurrentId(rows, table, change[column]) === getCurrentId(rows, table, movement[column]);
  return (
    movement.type === change.type &&
    hasQuantity(rows, movement, change) &&
    isSameRow('bins', 'bin_id') &&
    isSameRow('locations', 'location_id') &&
    isSameRow('products', 'product_id')
  );
}

/** Checks that `rows` has exactly one movement of `command` for each of `stockChanges`, and no other. */
export function checkStockChanges(rows, command, stockChanges, holderName) {
  // Their movements depend on earlier corrections and reversals, so `checkActions` checks the totals.
  if (['correct_issue', 'undo_transfer', 'settle_handover'].includes(command.kind)) return;
  if (RETURN_FOLLOW_UP_KINDS.includes(command.kind)) return;
  const label = `${command.kind} ${command.client_id} on ${holderName}`;
  const unmatchedMovements = rows
    .findRows('movements', { client_id: command.client_id })
    .filter((movement) => isRequestedMovement(movement, command.kind))
    // The same holds for the issues that the reversal of a purchase takes off a job.
    .filter((movement) => movement.type !== 'issue' || command.kind !== 'reverse_movement')
    // Backdating a colleague's record of an arrival posts a pair that sums to 0, as does a resend's put-back.
    .filter((movement) => ![BACKDATED_NOTE, PUT_BACK_NOTE].includes(movement.note));
  // A change without a bin matches any shelf, and one without a product any product, so they go last.
  const countWildcards = ({ bin_id, product_id }) => Number(!bin_id) + Number(product_id === null);
  const sortedChanges = stockChanges.toSorted((left, right) => countWildcards(left) - countWildcards(right));
  for (const change of sortedChanges) {
    const index = unmatchedMovements.findIndex((movement) => matchesChange(rows, movement, change));
    assert.ok(index >= 0, `${label} has no movement for ${JSON.stringify(change)}`);
    unmatchedMovements.splice(index, 1);
  }
  assert.ok(
    unmatchedMovements.length === 0,
    `${label} has extra movements: ${JSON.stringify(unmatchedMovements)}`,
  );
}
