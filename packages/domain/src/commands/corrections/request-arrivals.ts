import type { CommandContext } from '../../decision/context';
import { getCurrentBin, listMergedBins } from '../../ledger/bin-links';
import { findProductBins } from '../../ledger/bins';
import { groupByKey } from '../../primitives/group-by-key';
import { subtractQuantities } from '../../primitives/quantity';
import { compareTimestamps, type Timestamp } from '../../primitives/time';
import { sumLots } from '../../receipts/pair-lots';
import type { RowReader } from '../../rows/row-store';
import type { Bin, Movement } from '../../rows/stock';
import { claimUnits, type NewRequest } from '../orders/place-request';
import { fillRequests, findFillableLines, listOpenShares } from '../orders/request-fills';
import { findPurchaseLine, listLineLots, toMovementLots, type MovementLot } from './movement-lots';

// Parts can reach a location while a request for them waits in an outbox, or counts as filled by a movement that is
// cancelled later. They fill it as if it had been open all along.

/** Returns what the location of `bin` has got of its product since `time`, oldest first. */
export function listArrivals(rows: RowReader, bin: Bin, time: Timestamp): MovementLot[] {
  const movements = findProductBins(rows, bin.location_id, bin.product_id)
    .flatMap((productBin) => listMergedBins(rows, productBin))
    .flatMap(({ id }) => rows.findRows('movements', { bin_id: id }, { column: 'occurred_at', from: time }))
    .filter(({ occurred_at }) => occurred_at > time)
    .filter(({ qty_delta, reverses_movement_id }) => qty_delta > 0 && reverses_movement_id === null)
    .sort((left, right) => compareTimestamps(left.occurred_at, right.occurred_at));
  return toMovementLots(rows, movements);
}

/** Puts `request` on the order lines of `productId` that delivered `arrivals`. Returns the quantity that they do not cover. */
export function claimDeliveries(
  context: CommandContext,
  arrivals: MovementLot[],
  request: NewRequest,
  productId: string,
): number {
  const { rows } = context;
  let neededQuantity = request.qty;
  for (const lots of groupByKey(arrivals, ({ movement }) => movement.order_line_id ?? '')) {
    const { order_line_id } = lots[0].movement;
    const line = order_line_id === null ? undefined : rows.getRow('order_lines', order_line_id);
    if (line?.product_id !== productId) continue;
    const firstUnit = subtractQuantities(line.qty_received, sumLots(rows, lots, productId));
    neededQuantity = subtractQuantities(
      neededQuantity,
      claimUnits(context, line, request, neededQuantity, firstUnit),
    );
  }
  return neededQuantity;
}

/** Whether `movement` is a direct transfer from another location, or a store purchase that was for no order. */
function isUnorderedSupply(rows: RowReader, movement: Movement): boolean {
  const { type, location_id, paired_location_id, order_line_id } = movement;
  if (type === 'receipt_scan') return findPurchaseLine(rows, movement)?.order_links.length === 0;
  return (
    type === 'transfer_in' && (paired_location_id ?? location_id) !== location_id && order_line_id === null
  );
}

/** Returns the number of the job that a store purchase went straight to. */
function findJobNumber(rows: RowReader, movement: Movement): string | null | undefined {
  const line = findPurchaseLine(rows, movement);
  const issueId = line && listLineLots(rows, line, 'issue')[0]?.movement.issue_id;
  return issueId && rows.getRow('issues', issueId)?.job_number;
}

/** Returns how much of `movement` has filled requests, in its unit. */
function sumFills(rows: RowReader, movement: Movement): number {
  const lots = findFillableLines(rows, movement).flatMap(({ product_id, requests }) =>
    (requests ?? [])
      .flatMap(({ fills = [] }) => fills)
      .filter(({ movement_id }) => movement_id === movement.id)
      .map(({ qty }) => ({ product_id, qty })),
  );
  return sumLots(rows, lots, movement.product_id);
}

/** Counts what other requests have left of the transfers and store purchases among `arrivals` toward the open ones. */
export function fillFromArrivals(context: CommandContext, arrivals: MovementLot[]): void {
  const { rows } = context;
  for (const { movement, qty } of arrivals.filter((lot) => isUnorderedSupply(rows, lot.movement))) {
    const quantity = subtractQuantities(qty, sumFills(rows, movement));
    if (quantity > 0) fillRequests(context, movement, { quantity, jobNumber: findJobNumber(rows, movement) });
  }
}

/** Call it after cancelling `movement`, which may have reopened requests whose parts have since come another way. */
export function refillRequests(context: CommandContext, movement: Movement): void {
  const { rows } = context;
  const bin = getCurrentBin(rows, movement.bin_id);
  const [earliestTime] = listOpenShares(rows, bin.location_id, bin.product_id)
    .map(({ request }) => request.requested_at)
    .sort(compareTimestamps);
  if (earliestTime) fillFromArrivals(context, listArrivals(rows, bin, earliestTime));
}
