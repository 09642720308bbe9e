import { isLowBin } from '../ledger/bins';
import { LIMITS } from '../primitives/limits';
import { subtractQuantities } from '../primitives/quantity';
import type { Order } from '../rows/orders';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';
import { findOpenBinLines } from './order-lines';

/** Returns (`max_level` or 2 × `min_level`) − `quantity`, rounded up, or 0 for a bin that is not low. */
export function calculateRestockQuantity(bin: Bin): number {
  if (!isLowBin(bin)) return 0;
  const shortfall = subtractQuantities(bin.max_level ?? 2 * bin.min_level, bin.quantity);
  return Math.min(Math.ceil(shortfall), Math.floor(LIMITS.quantity));
}

/** Whether a proposal would add a line for `bin`. */
export function needsProposalLine(rows: RowReader, bin: Bin): boolean {
  if (calculateRestockQuantity(bin) === 0) return false;
  const product = rows.getRow('products', bin.product_id);
  return findOpenBinLines(rows, bin.id).length === 0 && product?.archived === false;
}

/** Returns the location's order that waits for approval. The database allows at most one. */
export function findProposal(rows: RowReader, locationId: string): Order | undefined {
  return rows.findRows('orders', { location_id: locationId, status: 'proposed' })[0];
}

export function isProposalLine(rows: RowReader, lineId: string): boolean {
  const line = rows.getRow('order_lines', lineId);
  return line !== undefined && rows.getRow('orders', line.order_id)?.status === 'proposed';
}
