import { listMovementsAfter } from '../ledger/balances';
import { findProductBins } from '../ledger/bins';
import { MAX_LINE_ID } from '../ledger/position';
import { isAwaitingDelivery } from '../orders/delivery';
import { findOpenBinLines, getRemainingQuantity } from '../orders/order-lines';
import { listPackSizes } from '../orders/packs';
import { subtractQuantities, sumQuantities } from '../primitives/quantity';
import { addDuration, type Timestamp } from '../primitives/time';
import { listReceiptLines } from '../receipts/receipt';
import type { Role } from '../rows/organization';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';

/** Two counts further apart than this are unlikely to have found the same parts. */
const MAX_DAYS_BETWEEN_COUNTS = 14;
/** Packs of 2 would explain every small shortage. */
const MIN_EXPLAINING_PACK_SIZE = 3;

export interface CountedBin {
  binId: string;
  counted: number;
  /** What is still unexplained: counted minus the book quantity. */
  variance: number;
  /** For a count that is not confirmed: who counted the bin, and when. */
  openEntry?: { memberId: string; countedAt: Timestamp };
}

export type VarianceCause =
  /** A colleague has recorded the variance since, and could not be asked about a count that was not submitted. */
  | { kind: 'later_entry'; memberId: string }
  | { kind: 'delivery'; orderId: string; quantity: number }
  | { kind: 'receipt'; receiptId: string; quantity: number }
  | { kind: 'pack'; packSize: number; packCount: number; correctedCount: number }
  /** `otherBin`, on another shelf or in another location, was counted with the opposite variance. */
  | { kind: 'opposite_variance'; otherBin: Bin }
  | { kind: 'uncounted_shelf'; otherBin: Bin };

export interface VarianceExplanation extends CountedBin {
  bin: Bin;
  cause: VarianceCause;
}

export interface ExplainedCount {
  lines: readonly CountedBin[];
  countedAt: Timestamp;
  /** Only a manager is told about other locations. */
  viewerRole: Role;
}

interface Evidence extends CountedBin, Omit<ExplainedCount, 'lines'> {
  rows: RowReader;
  bin: Bin;
  /** The product's bins in the counted location, `bin` included. */
  productBins: Bin[];
  variancesByBinId: Map<string, number>;
}

/** Whether unrecorded stock of `quantity` is within a factor of two of a surplus. */
function fitsSurplus(quantity: number, variance: number): boolean {
  return variance > 0 && quantity * 2 >= variance && quantity < variance * 2;
}

function findLaterEntry({ rows, bin, variance, openEntry }: Evidence): VarianceCause | undefined {
  if (!openEntry) return undefined;
  const movements = listMovementsAfter(rows, bin, {
    time: openEntry.countedAt,
    countLineId: MAX_LINE_ID,
  }).filter((movement) => movement.member_id !== openEntry.memberId && movement.count_line_id === null);
  const movement = movements.find(({ qty_delta }) => qty_delta === variance);
  return movement && { kind: 'later_entry', memberId: movement.member_id };
}

function findDelivery({ rows, productBins, variance, countedAt }: Evidence): VarianceCause | undefined {
  for (const line of productBins.flatMap(({ id }) => findOpenBinLines(rows, id))) {
    const order = rows.getRow('orders', line.order_id);
    const couldHaveArrived =
      order && isAwaitingDelivery(order) && (order.sent_at ?? order.created_at) <= countedAt;
    const quantity = getRemainingQuantity(line);
    if (couldHaveArrived && fitsSurplus(quantity, variance))
      return { kind: 'delivery', orderId: order.id, quantity };
  }
  return undefined;
}

function findReceipt({ rows, bin, variance }: Evidence): VarianceCause | undefined {
  for (const receipt of rows.findRows('receipts', { location_id: bin.location_id, status: 'review' })) {
    const lines = listReceiptLines(rows, receipt).filter(
      (line) => (line.product_id ?? line.suggested_product_ids[0]) === bin.product_id,
    );
    const quantity = sumQuantities(lines.map((line) => line.qty * line.pack_quantity));
    if (fitsSurplus(quantity, variance)) return { kind: 'receipt', receiptId: receipt.id, quantity };
  }
  return undefined;
}

function hasOppositeVariance({ variance, variancesByBinId, countedAt }: Evidence, otherBin: Bin): boolean {
  if (variancesByBinId.has(otherBin.id)) return variancesByBinId.get(otherBin.id) === -variance;
  return (
    otherBin.last_count_variance === -variance &&
    otherBin.last_counted_at !== null &&
    otherBin.last_counted_at >= addDuration(countedAt, { days: -MAX_DAYS_BETWEEN_COUNTS }) &&
    otherBin.last_counted_at <= addDuration(countedAt, { days: MAX_DAYS_BETWEEN_COUNTS })
  );
}

function findOppositeShelf(evidence: Evidence): VarianceCause | undefined {
  const otherBin = evidence.productBins.find((candidate) => hasOppositeVariance(evidence, candidate));
  return otherBin && { kind: 'opposite_variance', otherBin };
}

function findOppositeLocation(evidence: Evidence): VarianceCause | undefined {
  if (evidence.viewerRole !== 'manager') return undefined;
  const otherBin = evidence.rows
    .findRows('bins', { product_id: evidence.bin.product_id })
    .find((candidate) => candidate.replaced_by === null && hasOppositeVariance(evidence, candidate));
  return otherBin && { kind: 'opposite_variance', otherBin };
}

function findPack({ rows, bin, counted, variance }: Evidence): VarianceCause | undefined {
  const product = rows.getRow('products', bin.product_id);
  for (const packSize of product ? listPackSizes(rows, product) : []) {
    // Each pack that is counted as one leaves the count short by the rest of the pack.
    const packCount = -variance / (packSize - 1);
    if (
      packSize >= MIN_EXPLAINING_PACK_SIZE &&
      Number.isInteger(packCount) &&
      packCount >= 1 &&
      packCount <= counted
    ) {
      return { kind: 'pack', packSize, packCount, correctedCount: subtractQuantities(counted, variance) };
    }
  }
  return undefined;
}

function findUncountedShelf({
  productBins,
  variance,
  variancesByBinId,
}: Evidence): VarianceCause | undefined {
  const otherBin = productBins.find(
    ({ id, archived, quantity }) => !archived && !variancesByBinId.has(id) && quantity >= variance,
  );
  return otherBin && { kind: 'uncounted_shelf', otherBin };
}

/** Tries the causes from the strongest evidence to the weakest. */
function findCause(evidence: Evidence): VarianceCause | undefined {
  return (
    findLaterEntry(evidence) ??
    findOppositeShelf(evidence) ??
    findDelivery(evidence) ??
    findReceipt(evidence) ??
    findPack(evidence) ??
    findOppositeLocation(evidence) ??
    findUncountedShelf(evidence)
  );
}

/** Returns the most likely cause of each variance that has one, in the order of `lines`. */
export function explainVariances(
  rows: RowReader,
  { lines, ...count }: ExplainedCount,
): VarianceExplanation[] {
  const variancesByBinId = new Map(lines.map((line) => [line.binId, line.variance]));
  return lines.flatMap(({ binId, counted, variance, openEntry }) => {
    const bin = variance === 0 ? undefined : rows.getRow('bins', binId);
    if (!bin) return [];
    const productBins = findProductBins(rows, bin.location_id, bin.product_id);
    const cause = findCause({
      ...count,
      rows,
      bin,
      binId,
      counted,
      variance,
      openEntry,
      productBins,
      variancesByBinId,
    });
    // Two shelves of one count explain each other. Only the surplus side is listed.
    const isShortSideOfPair =
      cause?.kind === 'opposite_variance' && variancesByBinId.has(cause.otherBin.id) && variance < 0;
    return cause && !isShortSideOfPair ? { binId, counted, variance, bin, cause } : [];
  });
}
