import { groupByKey, type Group } from '../primitives/group-by-key';
import { addQuantities, sumQuantities } from '../primitives/quantity';
import { compareTimestamps, getLaterTimestamp, type Timestamp } from '../primitives/time';
import { getCurrentRow } from '../rows/current-row';
import type { OrderLine } from '../rows/orders';
import type { LineRequest, RequestOutcome } from '../rows/part-requests';
import type { RowReader } from '../rows/row-store';
import { convertQuantity } from '../rows/unit-conversion';
import { isAwaitingDelivery } from './delivery';
import { listRequestShares, type RequestShare } from './line-requests';

/** In the order that a request passes them. */
const OPEN_STAGES = ['asked', 'approved', 'on_the_way'] as const;
type OpenStage = (typeof OPEN_STAGES)[number];
export type RequestStage = OpenStage | 'arrived' | RequestOutcome;

/** A request across all the lines that carry it. Its quantities are in the unit of `productId`. */
export interface PartRequest extends Pick<
  LineRequest,
  'id' | 'member_id' | 'requested_at' | 'received_at' | 'job_number' | 'is_urgent' | 'qty'
> {
  productId: string;
  /** The least advanced line that has yet to deliver for it, or else the one that ended last. */
  line: OrderLine;
  stage: RequestStage;
  arrivedQuantity: number;
  openQuantity: number;
  /** Why it was declined or cancelled, if somebody said so. */
  reason: string | null;
  /** Null while it is open. */
  endedAt: Timestamp | null;
}

export function getLineStage(rows: RowReader, line: OrderLine): OpenStage {
  const order = rows.getRow('orders', line.order_id);
  if (!order || order.status === 'proposed') return 'asked';
  return isAwaitingDelivery(order) ? 'on_the_way' : 'approved';
}

/** Sort comparator, least advanced first. */
export function compareLineStages(rows: RowReader, left: OrderLine, right: OrderLine): number {
  return OPEN_STAGES.indexOf(getLineStage(rows, left)) - OPEN_STAGES.indexOf(getLineStage(rows, right));
}

type Progress = Pick<PartRequest, 'line' | 'stage' | 'reason' | 'endedAt'>;

/** A line has no time of its own until its order closes. Its bin's last movement is no earlier than its last delivery. */
function getEndTime(rows: RowReader, { line, request }: RequestShare): Timestamp {
  const lineTime = line.closed_at ?? rows.getRow('bins', line.bin_id)?.last_movement_at ?? null;
  return request.closure?.closed_at ?? getLaterTimestamp(request.received_at, lineTime);
}

function findProgress(rows: RowReader, shares: Group<RequestShare>): Progress {
  const [openLine] = shares
    .filter(({ openQuantity }) => openQuantity > 0)
    .map(({ line }) => line)
    .sort((left, right) => compareLineStages(rows, left, right));
  if (openLine) return { line: openLine, stage: getLineStage(rows, openLine), reason: null, endedAt: null };

  const lastShare = shares.reduce((last, share) =>
    getEndTime(rows, share) > getEndTime(rows, last) ? share : last,
  );
  const { line } = lastShare;
  const endedAt = getEndTime(rows, lastShare);
  const closure = shares.find(({ request }) => request.closure)?.request.closure;
  if (closure) return { line, stage: closure.outcome, reason: closure.note, endedAt };
  const stage = shares.some((share) => share.arrivedQuantity > 0 || share.filledQuantity > 0)
    ? 'arrived'
    : 'declined';
  const reason = rows.getRow('orders', line.order_id)?.rejection_reason ?? line.write_off_reason;
  return { line, stage, reason, endedAt };
}

function combineShares(rows: RowReader, shares: Group<RequestShare>): PartRequest {
  const [{ request, line: firstLine }] = shares;
  const productId = getCurrentRow(rows, 'products', firstLine.product_id)?.id ?? firstLine.product_id;
  const sumShares = (field: 'arrivedQuantity' | 'filledQuantity' | 'openQuantity'): number =>
    sumQuantities(
      shares.map((share) => convertQuantity(rows, share[field], share.line.product_id, productId)),
    );
  const { id, member_id, requested_at, received_at, job_number, is_urgent } = request;
  return {
    id,
    member_id,
    requested_at,
    received_at,
    job_number,
    is_urgent,
    qty: convertQuantity(rows, request.qty, firstLine.product_id, productId),
    productId,
    arrivedQuantity: addQuantities(sumShares('arrivedQuantity'), sumShares('filledQuantity')),
    openQuantity: sumShares('openQuantity'),
    ...findProgress(rows, shares),
  };
}

/** Returns the requests on `lines`, which include removed ones, newest first. */
export function listPartRequests(rows: RowReader, lines: readonly OrderLine[]): PartRequest[] {
  const shares = lines.filter((line) => line.requests?.length).flatMap(listRequestShares);
  return groupByKey(shares, ({ request }) => request.id)
    .map((requestShares) => combineShares(rows, requestShares))
    .sort((left, right) => compareTimestamps(right.requested_at, left.requested_at));
}

/** For a device, which indexes lines by any column. */
export function findPartRequest(rows: RowReader, locationId: string, id: string): PartRequest | undefined {
  const lines = rows.findRows('order_lines', { location_id: locationId });
  return listPartRequests(rows, lines).find((request) => request.id === id);
}

export function isOpenRequest({ endedAt }: PartRequest): boolean {
  return endedAt === null;
}
