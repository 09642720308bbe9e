import type { RowReader } from '../../rows/row-store';
import type { Movement } from '../../rows/stock';
import type { IssuedQuantity } from '../../serial-numbers/serial-entries';
import { getUnreversedQuantity } from './opposite-movement';

export interface IssueLine {
  movement: Movement;
  /** What is still issued after every correction. */
  issuedQuantity: number;
}

export function listIssueLines(rows: RowReader, issueId: string): IssueLine[] {
  return rows
    .findRows('movements', { issue_id: issueId })
    .filter((movement) => movement.reverses_movement_id === null)
    .map((movement) => ({ movement, issuedQuantity: getUnreversedQuantity(rows, movement) }));
}

export function listIssuedQuantities(rows: RowReader, issueId: string): IssuedQuantity[] {
  return listIssueLines(rows, issueId).map(({ movement, issuedQuantity }) => ({
    product_id: movement.product_id,
    qty: issuedQuantity,
  }));
}
