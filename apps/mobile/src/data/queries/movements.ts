import { listIssueLines, type IssueLine } from '@fti/domain/commands/corrections/issue-lines';
import { getUnreversedQuantity } from '@fti/domain/commands/corrections/opposite-movement';
import { compareText } from '@fti/domain/primitives/text';
import { compareTimestamps } from '@fti/domain/primitives/time';
import { describeProduct } from '@fti/domain/rows/descriptions';
import { RowOverlay } from '@fti/domain/rows/row-overlay';
import type { RowFilter, RowReader } from '@fti/domain/rows/row-store';
import type { Issue, Movement } from '@fti/domain/rows/stock';
import type { RowsByTable, TableName } from '@fti/domain/rows/tables';
import type { Snapshot } from '../replica/snapshot';

export interface MovementEntry {
  movement: Movement;
  issue: Issue | undefined;
  /** What no correction or reversal has cancelled. Absent when those were not read. */
  unreversedQuantity?: number;
}

/** Adds rows read online to the device's. The device's version of a row wins, because it shows pending changes. */
export function mergeServerRows(snapshot: Snapshot, serverRows: RowsByTable = {}): RowReader {
  const rows = new RowOverlay(snapshot);
  for (const table of Object.keys(serverRows) as TableName[]) {
    for (const row of serverRows[table] ?? []) {
      if (!snapshot.getRow(table, row.id)) rows.putRow(table, row);
    }
  }
  return rows;
}

export function toMovementEntry(rows: RowReader, movement: Movement): MovementEntry {
  return {
    movement,
    issue: movement.issue_id ? rows.getRow('issues', movement.issue_id) : undefined,
    unreversedQuantity: getUnreversedQuantity(rows, movement),
  };
}

/** Returns the movements that match `filter`, or one of several, newest first. */
export function listMovementEntries(
  rows: RowReader,
  filter: RowFilter<'movements'> | RowFilter<'movements'>[],
  limit?: number,
): MovementEntry[] {
  return [filter]
    .flat()
    .flatMap((each) => rows.findRows('movements', each))
    .sort((left, right) => compareTimestamps(right.occurred_at, left.occurred_at))
    .slice(0, limit)
    .map((movement) => toMovementEntry(rows, movement));
}

/** Returns the member's own latest movements, newest first. */
export function listRecentMovements(snapshot: Snapshot, limit: number): MovementEntry[] {
  return listMovementEntries(snapshot, { member_id: snapshot.actor.memberId }, limit);
}

export interface NamedIssueLine extends IssueLine {
  productName: string;
}

/** Returns an issue's lines by product name. */
export function listNamedIssueLines(rows: RowReader, issueId: string): NamedIssueLine[] {
  return listIssueLines(rows, issueId)
    .map((line) => ({ ...line, productName: describeProduct(rows, line.movement.product_id) }))
    .sort((left, right) => compareText(left.productName, right.productName));
}
