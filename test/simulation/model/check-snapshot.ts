import assert from 'node:assert/strict';
import { SYNCED_TABLES } from '@fti/domain/rows/tables';
import { addExactly, sumColumn } from './quantities';
import { checkStockChanges } from './stock-changes';

export function canReadRow({ role, memberId, assignedLocationIds }, table, row) {
  if (role === 'manager') return true;
  if (table === 'command_results') return row.member_id === memberId;
  const locationId = table === 'locations' ? row.id : row.location_id;
  return !locationId || assignedLocationIds.includes(locationId);
}

/** Checks that a technician has no row of an unassigned location, and no other member's command result. */
export function checkScope(serverState, listRows, holderName) {
  for (const table of SYNCED_TABLES) {
    const leakedRow = listRows(table).find((row) => !canReadRow(serverState, table, row));
    assert.ok(
      !leakedRow,
      `${holderName} holds ${table} row ${leakedRow?.id}, which is outside its member's scope`,
    );
  }
}

/** A pending command that no longer applies locally has no movements. Any other has each of its own once. */
function checkPredictions(serverState, snapshot, predictedMovements, actions, phoneName) {
  for (const clientId of new Set(predictedMovements.map((movement) => movement.client_id))) {
    const { command, stockChanges } = actions.get(clientId);
    assert.ok(
      !serverState.postedClientIds.has(clientId),
      `${phoneName} counts ${command.kind} ${clientId} twice: it is predicted on rows that already include it`,
    );
    const visibleChanges = stockChanges.filter(
      ({ location_id }) => !location_id || snapshot.getRow('locations', location_id),
    );
    checkStockChanges(snapshot, command, visibleChanges, phoneName);
  }
}

/** Checks that `snapshot` shows `serverState`, which its phone last pulled, plus its pending changes once each. */
export function checkSnapshot(serverState, snapshot, actions, phoneName) {
  checkScope(serverState, (table) => snapshot.listRows(table), phoneName);
  const predictedMovements = snapshot.listRows('movements').filter((movement) => !movement.synced);
  checkPredictions(serverState, snapshot, predictedMovements, actions, phoneName);
  for (const bin of snapshot.listRows('bins')) {
    const pulledQuantity = serverState.quantitiesByBinId[bin.id] ?? 0;
    const binMovements = predictedMovements.filter((movement) => movement.bin_id === bin.id);
    const pendingDelta = sumColumn(binMovements, 'qty_delta');
    assert.ok(
      bin.quantity >= 0 && bin.quantity === addExactly(pulledQuantity, pendingDelta),
      `${phoneName} shows ${bin.quantity} in bin ${bin.id}; the server had ${pulledQuantity} at its last pull and ${pendingDelta} is pending`,
    );
  }
}
