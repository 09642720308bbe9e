import { addQuantities, subtractQuantities, sumQuantities } from '../primitives/quantity';
import type { OrderLine } from '../rows/orders';
import type { LineRequest } from '../rows/part-requests';
import type { RowReader } from '../rows/row-store';
import { convertQuantity } from '../rows/unit-conversion';
import { isOpenLine } from './order-lines';

// A line's units are numbered in the order that they arrive. Its requests take the first free ones, oldest first, so a
// short delivery or a lowered quantity costs the restock before it costs a request.

/** What one line has delivered for a request, and has yet to deliver. */
export interface RequestShare {
  line: OrderLine;
  request: LineRequest;
  arrivedQuantity: number;
  /** What direct transfers and store purchases supplied instead. */
  filledQuantity: number;
  openQuantity: number;
}

/** The units from `start` up to, but not including, `end`. */
interface UnitRange {
  start: number;
  end: number;
}

function calculateOverlap(left: UnitRange, right: UnitRange): number {
  return Math.max(subtractQuantities(Math.min(left.end, right.end), Math.max(left.start, right.start)), 0);
}

function listRequestRanges(line: OrderLine): (UnitRange & { request: LineRequest })[] {
  let end = 0;
  return (line.requests ?? []).map((request) => {
    const start = Math.max(end, request.qty_received_before);
    end = addQuantities(start, request.line_qty);
    return { request, start, end };
  });
}

export function listRequestShares(line: OrderLine): RequestShare[] {
  const receivedUnits = { start: 0, end: line.qty_received };
  const openUnits = {
    start: line.qty_received,
    end: subtractQuantities(line.qty_ordered, line.qty_written_off),
  };
  return listRequestRanges(line).map((range) => ({
    line,
    request: range.request,
    arrivedQuantity: calculateOverlap(range, receivedUnits),
    filledQuantity: sumQuantities((range.request.fills ?? []).map(({ qty }) => qty)),
    openQuantity: isOpenLine(line) ? calculateOverlap(range, openUnits) : 0,
  }));
}

/** Returns what `line` has yet to deliver for its requests, leaving out those with `exceptIds`. */
export function sumRequestedQuantity(line: OrderLine, exceptIds: readonly string[] = []): number {
  const shares = listRequestShares(line).filter(({ request }) => !exceptIds.includes(request.id));
  return sumQuantities(shares.map(({ openQuantity }) => openQuantity));
}

/** Returns what `line` has yet to deliver that is needed today. `sum_urgent_quantity` is its twin in the database. */
export function sumUrgentQuantity(line: OrderLine): number {
  const shares = listRequestShares(line).filter(({ request }) => request.is_urgent);
  return sumQuantities(shares.map(({ openQuantity }) => openQuantity));
}

export function listRequestIds(lines: readonly OrderLine[]): string[] {
  return lines.flatMap((line) => line.requests ?? []).map(({ id }) => id);
}

/**
 * Returns the requests of `line` followed by `addedRequests`. One that a lowered quantity has cut stays cut, so that it
 * does not take the units that are added for the others.
 */
export function appendRequests(line: OrderLine, addedRequests: LineRequest[]): LineRequest[] {
  const requests = listRequestShares(line).map(({ request, arrivedQuantity, openQuantity }) => ({
    ...request,
    line_qty: addQuantities(arrivedQuantity, openQuantity),
  }));
  return [...requests, ...addedRequests];
}

/** Returns how many units of `line`, from `firstUnit` on, are left for a request that is appended to it. */
export function calculateUnclaimedQuantity(line: OrderLine, firstUnit: number): number {
  const claimedEnd = listRequestRanges({ ...line, requests: appendRequests(line, []) }).at(-1)?.end ?? 0;
  const end = subtractQuantities(line.qty_ordered, line.qty_written_off);
  return calculateOverlap({ start: firstUnit, end }, { start: claimedEnd, end });
}

/** Returns the requests of a line that takes over the units of `line` from `firstUnit` on, in the unit of `productId`. */
export function splitOffRequests(
  rows: RowReader,
  line: OrderLine,
  firstUnit: number,
  productId = line.product_id,
): LineRequest[] {
  const convert = (quantity: number): number => convertQuantity(rows, quantity, line.product_id, productId);
  return listRequestRanges(line)
    .map((range) => ({
      ...range.request,
      qty: convert(range.request.qty),
      line_qty: convert(calculateOverlap(range, { start: firstUnit, end: line.qty_ordered })),
      qty_received_before: 0,
      fills: [],
    }))
    .filter(({ line_qty }) => line_qty > 0);
}
