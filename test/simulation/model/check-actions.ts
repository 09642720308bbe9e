import assert from 'node:assert/strict';
import { checkReturns } from './check-returns';
import { addExactly } from './quantities';
import { checkStockChanges, isRequestedMovement } from './stock-changes';
import { sumInCurrentUnit, toCurrentUnit } from './units';

function isApplied(rows, { command }) {
  const result = rows.getRow('command_results', command.client_id);
  return result?.status === 'applied' || result?.resolution === 'applied_by_manager';
}

export function listAppliedCommands(rows, actions) {
  return [...actions.values()].filter((action) => isApplied(rows, action)).map((action) => action.command);
}

/** Checks the server's decision against what the user was told. */
function checkOutcome(rows, { command, outcome, needsConnection, memberId }) {
  const label = `${command.kind} ${command.client_id}`;
  const result = rows.getRow('command_results', command.client_id);
  assert.ok(!result || result.member_id === memberId, `${label} was sent as another member`);
  if (outcome === 'refused') assert.ok(result?.status !== 'applied', `${label} was refused, but is applied`);
  if (outcome !== 'confirmed') return;
  assert.ok(result, `${label} was confirmed, but is neither applied nor flagged`);
  assert.ok(
    !needsConnection || result.status === 'applied',
    `${label} was reported as applied, but is rejected`,
  );
}

/** Returns the id of the command that a correction, an undo or a count's confirmation changes. */
function getTargetId({ kind, issue_id, transfer_id, return_id, cycle_count_id }) {
  return kind === 'undo_return' ? return_id : (issue_id ?? transfer_id ?? cycle_count_id);
}

/** Whether other `commands` take back every line of `command`. */
function isUndone(command, commands) {
  const amendments = commands.filter((other) => getTargetId(other) === command.client_id);
  if (amendments.some(({ kind }) => kind === 'undo_return')) return true;
  const undoneIds = amendments.flatMap(
    ({ movement_ids, lines = [] }) =>
      movement_ids ?? lines.filter(({ qty }) => qty === 0).map((line) => line.movement_id),
  );
  return new Set(undoneIds).size === command.lines?.length;
}

/** Checks that a flag was cleared only by the action that its `resolution` names, on the command or on its target. */
function checkResolution(rows, { command, needsConnection }, commands) {
  const clientId = command.client_id;
  const resolution = rows.getRow('command_results', clientId)?.resolution;
  if (!resolution) return;
  const workIds = [clientId, getTargetId(command)].filter(Boolean);
  const hasCommand = (kind) =>
    commands.some((other) => other.kind === kind && workIds.includes(other.rejected_client_id));
  const isRequested = {
    reported: needsConnection,
    replaced: commands.some((other) => workIds.includes(other.replaces_client_id)),
    discarded:
      hasCommand('discard_rejection') ||
      commands.some((other) => workIds.includes(other.client_id) && isUndone(other, commands)),
    applied_by_manager: hasCommand('apply_rejection'),
  }[resolution];
  assert.ok(isRequested, `The rejection of ${clientId} is marked ${resolution}, which nobody requested`);
}

/** A rejected command and all its resent copies are one piece of work. */
function checkResends(actions, appliedCommands) {
  const getOriginalId = ({ client_id, replaces_client_id }) =>
    replaces_client_id ? getOriginalId(actions.get(replaces_client_id).command) : client_id;
  const originalIds = appliedCommands.map(getOriginalId);
  const repeatedId = originalIds.find((id, index) => originalIds.indexOf(id) !== index);
  assert.ok(!repeatedId, `The work of rejected command ${repeatedId} was applied twice`);
}

/** A correction states the quantity that stays issued, so the lowest applied one holds. */
function checkIssueCorrections(rows, appliedCommands) {
  const lines = appliedCommands
    .filter(({ kind }) => kind === 'correct_issue')
    .flatMap((command) => command.lines);
  for (const movement of rows.findRows('movements', { type: 'issue', reverses_movement_id: null })) {
    const opposites = rows.findRows('movements', { reverses_movement_id: movement.id });
    const reversals = opposites.filter((opposite) => opposite.reason !== null);
    const correctedQuantities = lines
      .filter((line) => line.movement_id === movement.id)
      .map((line) => line.qty);
    const expectedQuantity = toCurrentUnit(
      rows,
      movement.product_id,
      Math.min(-movement.qty_delta, ...correctedQuantities),
    );
    const quantity = -sumInCurrentUnit(rows, [movement, ...opposites], 'qty_delta');
    // The reversal of a purchase lowers its issue too, before or after a correction.
    const minQuantity = Math.max(
      addExactly(expectedQuantity, -sumInCurrentUnit(rows, reversals, 'qty_delta')),
      0,
    );
    assert.ok(
      quantity >= minQuantity && quantity <= expectedQuantity,
      `Movement ${movement.id} has ${quantity} issued, expected ${expectedQuantity}`,
    );
  }
}

function checkUndoneTransfers(rows, appliedCommands) {
  const legIds = appliedCommands
    .filter(({ kind }) => kind === 'undo_transfer')
    .flatMap((command) => command.movement_ids)
    .flatMap((id) => [id, rows.getRow('movements', id).paired_movement_id]);
  for (const id of legIds) {
    const opposites = rows.findRows('movements', { reverses_movement_id: id });
    const quantity = sumInCurrentUnit(rows, [rows.getRow('movements', id), ...opposites], 'qty_delta');
    assert.ok(quantity === 0, `Movement ${id} was undone, but ${quantity} of it remains`);
  }
}

/** A settlement takes back what did not arrive and no more. A loss removes that from the source too. */
function checkSettledHandovers(rows, appliedCommands) {
  const settlements = appliedCommands.filter(({ kind }) => kind === 'settle_handover');
  for (const { client_id, handover_id, settlement } of settlements) {
    const movements = rows
      .findRows('movements', { client_id })
      .filter((movement) => isRequestedMovement(movement, 'settle_handover'));
    const sumType = (type) =>
      sumInCurrentUnit(
        rows,
        movements.filter((row) => row.type === type),
        'qty_delta',
      );
    const expectedLoss = settlement === 'lost' ? sumType('transfer_out') : 0;
    assert.ok(
      sumType('adjust') === expectedLoss,
      `Settlement ${client_id} lost ${sumType('adjust')}, expected ${expectedLoss}`,
    );
    for (const line of rows.getRow('handover_answers', handover_id).missing_lines) {
      const opposites = rows.findRows('movements', { reverses_movement_id: line.movement_id });
      const remainder = sumInCurrentUnit(
        rows,
        [rows.getRow('movements', line.movement_id), ...opposites],
        'qty_delta',
      );
      const takenBack = -sumInCurrentUnit(
        rows,
        opposites.filter((row) => row.client_id === client_id),
        'qty_delta',
      );
      const isSettled =
        settlement === 'arrived'
          ? takenBack === 0
          : remainder <= toCurrentUnit(rows, line.product_id, line.qty_received) &&
            takenBack <= toCurrentUnit(rows, line.product_id, line.qty_missing);
      assert.ok(
        isSettled,
        `Settlement ${client_id} took back ${takenBack} and left ${remainder} of ${line.movement_id}`,
      );
    }
  }
}

/** Entries of merged bins are stored as one line, so the totals are compared. */
function checkCountLines(rows, appliedCommands) {
  const counts = appliedCommands.filter(({ kind }) => kind === 'count');
  const confirmedCounts = rows.listRows('cycle_counts').filter((count) => count.confirmed_at);
  assert.ok(
    confirmedCounts.length === counts.length,
    `${confirmedCounts.length} counts are confirmed, but ${counts.length} were applied`,
  );
  for (const { client_id, cycle_count_id = client_id, lines } of counts) {
    const total = sumInCurrentUnit(rows, rows.findRows('count_lines', { cycle_count_id }), 'counted');
    const expectedTotal = sumInCurrentUnit(rows, lines, 'counted');
    assert.ok(
      total === expectedTotal,
      `The lines of count ${client_id} total ${total}, expected ${expectedTotal}`,
    );
  }
}

/** A manager can apply the acceptance of a receipt that is accepted by then. That at most charges its job. */
function isSecondAcceptance(rows, { kind, client_id, receipt_id }, appliedCommands) {
  const acceptances = appliedCommands.filter(
    (other) => other.kind === 'accept_receipt' && other.receipt_id === receipt_id,
  );
  const isAppliedByManager = rows.getRow('command_results', client_id).resolution === 'applied_by_manager';
  return kind === 'accept_receipt' && isAppliedByManager && acceptances.length > 1;
}

/** Checks that every confirmed action was applied once or flagged, and that nothing else moved stock. */
export function checkActions(rows, actions, setupClientIds) {
  const allActions = [...actions.values()];
  const commands = allActions.map((action) => action.command);
  const appliedCommands = listAppliedCommands(rows, actions);
  for (const action of allActions) {
    checkOutcome(rows, action);
    checkResolution(rows, action, commands);
    if (isApplied(rows, action) && !isSecondAcceptance(rows, action.command, appliedCommands))
      checkStockChanges(rows, action.command, action.stockChanges, 'the server');
  }
  const appliedIds = new Set([...setupClientIds, ...appliedCommands.map((command) => command.client_id)]);
  for (const { id, client_id } of rows.listRows('movements')) {
    assert.ok(
      appliedIds.has(client_id),
      `Movement ${id} belongs to command ${client_id}, which was not applied`,
    );
  }
  checkResends(actions, appliedCommands);
  checkIssueCorrections(rows, appliedCommands);
  checkUndoneTransfers(rows, appliedCommands);
  checkReturns(rows, appliedCommands);
  checkSettledHandovers(rows, appliedCommands);
  checkCountLines(rows, appliedCommands);
}

/** Checks that each confirmed one of `actions`, which a restore erased, has been applied again or is flagged. */
export function checkLostActions(rows, actions) {
  for (const { command } of actions.filter(({ outcome }) => outcome === 'confirmed')) {
    assert.ok(
      rows.getRow('command_results', command.client_id),
      `${command.kind} ${command.client_id} was lost in the restore`,
    );
  }
}
