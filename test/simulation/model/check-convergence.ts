import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { SYNCED_TABLES } from '@fti/domain/rows/tables';
import { canReadRow } from './check-snapshot';

/** A phone keeps every readable row of these tables, however old. */
const COMPLETE_TABLES = ['members', 'locations', 'products', 'properties', 'bins'];

function checkHasRows(phone, table, expectedRows) {
  const missingRow = expectedRows.find((row) => !phone.snapshot.getRow(table, row.id));
  assert.ok(!missingRow, `${phone.name} lacks ${table} row ${missingRow?.id}`);
}

/** Checks that the phone has nothing pending, and holds the server's value of the rows that a new phone gets. */
export function checkConvergence(phone, { serverRows, serverState, newPhoneSnapshot }) {
  const { snapshot, name } = phone;
  assert.ok(
    snapshot.pendingCommands.length === 0,
    `${name} has ${snapshot.pendingCommands.length} pending commands`,
  );
  for (const table of SYNCED_TABLES) {
    checkHasRows(phone, table, newPhoneSnapshot.listRows(table));
    for (const row of snapshot.listRows(table)) {
      const serverRow = serverRows.getRow(table, row.id);
      const staleColumn = Object.keys(row).find(
        (column) => !isDeepStrictEqual(row[column], serverRow?.[column]),
      );
      assert.ok(!staleColumn, `${name} differs from the server in ${table}.${staleColumn} of row ${row.id}`);
      assert.ok(
        newPhoneSnapshot.getRow(table, row.id),
        `${name} keeps ${table} row ${row.id}, unlike a new phone`,
      );
    }
  }
  for (const table of COMPLETE_TABLES) {
    const readableRows = serverRows.listRows(table).filter((row) => canReadRow(serverState, table, row));
    checkHasRows(phone, table, readableRows);
  }
  const flaggedResults = serverRows.findRows('command_results', {
    member_id: phone.member.id,
    resolved_at: null,
  });
  checkHasRows(phone, 'command_results', flaggedResults);
}

/** Checks that each of `uploads` is on its receipt once, or flagged on the phone. */
export function checkPhotos(phone, uploads, serverRows) {
  const refusedIds = phone.client.photoStore.listPhotos('refused').map((photo) => photo.upload.photo_id);
  for (const { receipt_id, photo_id } of uploads) {
    const receipt = serverRows.getRow('receipts', receipt_id);
    const photoIds = receipt ? [receipt.photo_id, ...receipt.replaced_photo_ids] : [];
    const storedCount = photoIds.filter((id) => id === photo_id).length;
    assert.ok(storedCount <= 1, `Photo ${photo_id} is stored ${storedCount} times`);
    assert.ok(
      storedCount === 1 || refusedIds.includes(photo_id),
      `Photo ${photo_id} is neither stored nor flagged`,
    );
  }
}
