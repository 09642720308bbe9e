import type { CommandContext } from '../decision/context';
import { addQuantities, subtractQuantities, sumQuantities } from '../primitives/quantity';
import { getCountLineState, type CountLine } from '../rows/counts';
import type { RowOverlay } from '../rows/row-overlay';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';
import { convertQuantity } from '../rows/unit-conversion';
import { findPostingTarget, type PostingTarget } from './balances';
import { getBinAt, getCurrentBin, getLedgerBin, listMergedBins } from './bin-links';
import { evaluateCount } from './evaluate-count';
import { NO_LAST_COUNT, recordLastCount } from './last-count';
import { comparePositions, getLinePosition } from './position';
import { cancelVariance, postVariance } from './post-variance';
import { selectPostedCounts, type CountNode } from './select-posted-counts';

interface CountBranch {
  node: CountNode;
  binId: string;
  /** What `node` and its predecessors have added to the books so far. */
  postedVariance: number;
}

function sumPostedVariances(branches: CountBranch[]): number {
  return sumQuantities(branches.map((branch) => branch.postedVariance));
}

/** Returns the branches of the `lines` that no later line supersedes, in the unit of `bin`. */
function buildCountTree(rows: RowReader, bin: Bin, lines: CountLine[]): CountBranch[] {
  let branches: CountBranch[] = [];
  for (const [index, line] of lines.entries()) {
    const state = getCountLineState(line);
    const toBinUnit = (quantity: number): number =>
      convertQuantity(rows, quantity, line.product_id, bin.product_id);
    const variance = state === 'unposted' ? evaluateCount(rows, line, line.id).variance : line.variance;
    const superseded = branches.filter(
      ({ binId }) => getBinAt(rows, binId, line.counted_at).id === line.bin_id,
    );
    const node: CountNode = {
      lineId: line.id,
      index,
      counted: toBinUnit(line.counted),
      cumulativeVariance: addQuantities(sumPostedVariances(superseded), toBinUnit(variance)),
      isOpeningStock: state === 'opening_stock',
      previousCounts: superseded.map((branch) => branch.node),
    };
    const postedVariance = state === 'unposted' ? sumPostedVariances(superseded) : node.cumulativeVariance;
    branches = [
      ...branches.filter((branch) => !superseded.includes(branch)),
      { node, binId: line.bin_id, postedVariance },
    ];
  }
  return branches;
}

/** Returns the count lines of `bins`, in ledger order. */
function listCountLines(rows: RowReader, bins: Bin[]): CountLine[] {
  return bins
    .flatMap(({ id }) => rows.findRows('count_lines', { bin_id: id }))
    .sort((left, right) => comparePositions(getLinePosition(left), getLinePosition(right)));
}

/** Returns, for each unposted line of `bins`, the id of the next posted line, or undefined when there is none. */
function listSupersedingLineIds(rows: RowReader, bins: Bin[]): (string | null | undefined)[] {
  return bins
    .flatMap(({ id }) => rows.findRows('count_lines', { bin_id: id, needs_recount: true }))
    .map((line) => findPostingTarget(rows, line.bin_id, getLinePosition(line)).nextCount?.count_line_id);
}

/** Whether an entry of the bin that changes `target` can change which counts are posted. */
export function affectsUnpostedCount(rows: RowReader, binId: string, { nextCount }: PostingTarget): boolean {
  const bin = getCurrentBin(rows, binId);
  if (bin.needs_recount) return true;
  if (!nextCount) return false;
  const bins = listMergedBins(rows, bin);
  // Among merged bins, one bin's older counts can decide whether another's is posted.
  return listSupersedingLineIds(rows, bins).some(
    (lineId) => bins.length > 1 || lineId === nextCount.count_line_id,
  );
}

function refreshLastCounts(rows: RowOverlay, bins: Bin[]): void {
  for (const { id } of bins) rows.putRow('bins', { ...getLedgerBin(rows, id), ...NO_LAST_COUNT });
  const postedLines = listCountLines(rows, bins).filter((line) => getCountLineState(line) !== 'unposted');
  for (const line of postedLines.reverse()) recordLastCount(rows, line);
}

/**
 * Posts and cancels the counts of a bin until they are those of `selectPostedCounts`. It reads all of the bin's
 * count lines, so call it only when one is unposted or a balance is negative. `causeId` is the row that changed
 * the books, and is unique within the command.
 */
export function reconcileCounts(context: CommandContext, binId: string, causeId: string): void {
  const { rows } = context;
  const bin = getCurrentBin(rows, binId);
  const bins = listMergedBins(rows, bin);
  const lines = listCountLines(rows, bins).filter((line) => !line.is_partial);
  const branches = buildCountTree(rows, bin, lines);
  const postedIds = selectPostedCounts(
    branches.map((branch) => branch.node),
    subtractQuantities(bin.quantity, sumPostedVariances(branches)),
  );
  // Latest first, because posting or cancelling a line changes the variance of the next.
  for (const line of lines.reverse()) {
    const key = `reconcile:${causeId}:${line.id}`;
    const isPosted = getCountLineState(line) !== 'unposted';
    if (isPosted === postedIds.has(line.id)) continue;
    if (isPosted) cancelVariance(context, line, key);
    else postVariance(context, { ...line, variance: evaluateCount(rows, line, line.id).variance }, key);
  }
  refreshLastCounts(rows, bins);
  rows.putRow('bins', {
    ...getLedgerBin(rows, bin.id),
    needs_recount: listSupersedingLineIds(rows, bins).includes(undefined),
  });
}
