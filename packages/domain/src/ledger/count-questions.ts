import { groupByKey, type Group } from '../primitives/group-by-key';
import { subtractQuantities, sumQuantities } from '../primitives/quantity';
import type { CountReference } from '../rows/counts';
import { getCurrentRow } from '../rows/current-row';
import { RowOverlay } from '../rows/row-overlay';
import type { RowReader, RowStore } from '../rows/row-store';
import { OPENING_STOCK_REASON, type Bin, type Movement } from '../rows/stock';
import { convertQuantity } from '../rows/unit-conversion';
import { findPostingTarget } from './balances';
import { getLedgerBin } from './bin-links';
import { findProductBins } from './bins';
import { isOpenCount, isRecentCount, isSameCount, toCountVariance } from './count-variances';
import { getDatedEntry } from './dated-entry';
import { evaluateCount, type BinCount } from './evaluate-count';
import { compareCounts, getMovementPosition } from './position';

/** "Was this already in the count?" */
export interface CountQuestion {
  count: CountReference;
  /** The bin in which the command moves stock. */
  binId: string;
  /** Whether `count` is of another shelf of the product. A yes posts the movement there. */
  isOtherShelf: boolean;
  productId: string;
  /** What the command changes in the bin, in the unit of `productId`. */
  qtyDelta: number;
  /** What the count found beyond the books. Undefined when that must not be shown, or is not why it is asked. */
  variance: number | undefined;
  /** Set when the question is about movements that are already recorded. */
  recordedMovements?: Group<Movement>;
}

/** What a device knows to have happened, although the books lack it. */
export interface UnpostedWork {
  /** The entries of the counts that are open on the device. */
  draftEntries: BinCount[];
  /** What the rejected commands that nobody has resolved would have posted. */
  rejectedMovements: Movement[];
}

type Candidate = CountReference & { variance: number; isBlind?: boolean };

/** Whether the command itself asked for `movement`. The ledger adds the others. */
function isRequestedMovement(movement: Movement): boolean {
  const isForwarded = movement.transfer_group !== null && !movement.paired_movement_id;
  return movement.count_line_id === null && movement.reason !== OPENING_STOCK_REASON && !isForwarded;
}

/** Whether dating `qtyDelta` before a count would reduce its `variance`. */
export function explainsVariance(variance: number, qtyDelta: number): boolean {
  return Math.abs(subtractQuantities(variance, qtyDelta)) < Math.abs(variance);
}

/** Returns the counts of `bin` that may differ from the books, latest first, with variances in its unit. */
function listCandidates(rows: RowReader, bin: Bin, draftEntries: BinCount[]): Candidate[] {
  const draftCounts = draftEntries.map((entry): Candidate => {
    const { bin: countedBin, variance } = evaluateCount(rows, entry);
    const count = { count_line_id: null, bin_id: countedBin.id, counted_at: entry.counted_at };
    return { ...count, variance, isBlind: !bin.count_variances.some((other) => isSameCount(other, count)) };
  });
  // A bin that was pulled from an older server has no `count_variances`.
  const lastLine = rows.getRow('count_lines', bin.last_count_line_id ?? '');
  return [...draftCounts, ...bin.count_variances, ...(lastLine ? [toCountVariance(lastLine)] : [])]
    .filter((count, index, counts) => counts.findIndex((other) => isSameCount(other, count)) === index)
    .map((count) => {
      const { product_id } = rows.getRow('bins', count.bin_id) ?? bin;
      return { ...count, variance: convertQuantity(rows, count.variance, product_id, bin.product_id) };
    })
    .sort((left, right) => compareCounts(right, left));
}

/** Omits the counts whose variance later posted counts have cancelled. `counts` are latest first. */
function filterStandingCounts(counts: Candidate[]): Candidate[] {
  return counts.filter(({ variance }, index) => {
    const laterCounts = counts.slice(0, index).filter((later) => !isOpenCount(later));
    return (
      Math.sign(sumQuantities([variance, ...laterCounts.map((later) => later.variance)])) ===
      Math.sign(variance)
    );
  });
}

/**
 * Returns the counts that `qtyDelta` explains together with the rejected movements that they have found as well. An
 * issue of 6 that was rejected for lack of an unrecorded purchase of 8 leaves a variance of only 2.
 */
function filterMaskedCounts(
  counts: Candidate[],
  rejectedMovements: Movement[],
  qtyDelta: number,
): Candidate[] {
  return counts.filter(({ counted_at, variance }, index) => {
    const previousCountTime = counts[index + 1]?.counted_at ?? '';
    const rejectedDeltas = rejectedMovements
      .filter(({ occurred_at }) => occurred_at > previousCountTime && occurred_at <= counted_at)
      .map(({ qty_delta }) => qty_delta);
    return (
      rejectedDeltas.length > 0 &&
      explainsVariance(subtractQuantities(variance, sumQuantities(rejectedDeltas)), qtyDelta)
    );
  });
}

/** Returns the movements that were requested in `bin` or in a bin that it replaces, in its unit. */
function listBinMovements(rows: RowReader, movements: Movement[], bin: Bin): Movement[] {
  return movements
    .filter((movement) => isRequestedMovement(movement) && getCurrentBinId(rows, movement.bin_id) === bin.id)
    .map((movement) => ({
      ...movement,
      qty_delta: convertQuantity(rows, movement.qty_delta, movement.product_id, bin.product_id),
    }));
}

/** Returns the most that can be taken from `bin`: its quantity, or more if a count has already found that missing. */
export function calculateTakeableQuantity(rows: RowReader, bin: Bin): number {
  const counts = filterStandingCounts(listCandidates(rows, bin, []));
  return Math.max(bin.quantity, ...counts.map(({ variance }) => -variance));
}

/** Returns the count whose variance `original` explained. Cancelling `original` may have to restore that variance. */
function findExplainedCount(
  rows: RowReader,
  original: Movement,
  candidates: Candidate[],
): CountReference | undefined {
  const [offset] = rows.findRows('movements', { offsets_movement_id: original.id });
  if (offset)
    return { count_line_id: offset.count_line_id, bin_id: offset.bin_id, counted_at: offset.occurred_at };
  // A movement that explained a count while it was open has that count's time, and no offset.
  const { nextCount } = findPostingTarget(rows, original.bin_id, getMovementPosition(original));
  return [nextCount, ...candidates].find((count) => count?.counted_at === original.occurred_at);
}

/** Returns the questions about the counts of `bin` for `movements`, which share a bin. */
export function listBinQuestions(
  rows: RowReader,
  movements: Group<Movement>,
  bin: Bin,
  { draftEntries, rejectedMovements }: UnpostedWork,
): CountQuestion[] {
  const [{ bin_id, occurred_at, reverses_movement_id }] = movements;
  const binId = getCurrentBinId(rows, bin_id);
  const qtyDelta = sumQuantities(
    movements.map((movement) =>
      convertQuantity(rows, movement.qty_delta, movement.product_id, bin.product_id),
    ),
  );
  if (qtyDelta === 0) return [];
  const reversed = rows.getRow('movements', reverses_movement_id ?? '');
  const original = reversed && getDatedEntry(rows, reversed);
  const toQuestion = (
    { count_line_id, bin_id, counted_at }: CountReference,
    variance?: number,
  ): CountQuestion => ({
    count: { count_line_id, bin_id, counted_at },
    binId,
    isOtherShelf: binId !== bin.id,
    productId: bin.product_id,
    qtyDelta,
    variance,
  });

  const candidates = listCandidates(rows, bin, draftEntries);
  const explainedCounts = filterStandingCounts(candidates).filter((count) =>
    explainsVariance(count.variance, qtyDelta),
  );
  const maskedCounts = filterMaskedCounts(
    candidates,
    listBinMovements(rows, rejectedMovements, bin),
    qtyDelta,
  );
  const questions = candidates
    .filter((count) => explainedCounts.includes(count) || maskedCounts.includes(count))
    .filter((count) => count.counted_at === bin.last_counted_at || isRecentCount(count, occurred_at))
    .map((count) =>
      toQuestion(count, explainedCounts.includes(count) && !count.isBlind ? count.variance : undefined),
    );
  const explainedCount = original && findExplainedCount(rows, original, candidates);
  if (explainedCount && !questions.some(({ count }) => isSameCount(count, explainedCount)))
    questions.push(toQuestion(explainedCount));
  return questions.filter(
    ({ count }) => count.counted_at < occurred_at && count.counted_at >= (original?.occurred_at ?? ''),
  );
}

function getCurrentBinId(rows: RowReader, binId: string): string {
  return getCurrentRow(rows, 'bins', binId)?.id ?? binId;
}

function groupByCurrentBin<Row extends { bin_id: string }>(
  rows: RowReader,
  binRows: Row[],
): Map<string, Group<Row>> {
  const getBinId = (row: Row): string => getCurrentBinId(rows, row.bin_id);
  return new Map(groupByKey(binRows, getBinId).map((group) => [getBinId(group[0]), group]));
}

/** Whether `movement` is a leg of a move or a merge, which carries a bin's counts along with its stock. */
export function isReplacementLeg(changes: RowReader, { bin_id, paired_movement_id }: Movement): boolean {
  const otherLeg = changes.getRow('movements', paired_movement_id ?? '');
  return (
    otherLeg !== undefined && getCurrentBinId(changes, otherLeg.bin_id) === getCurrentBinId(changes, bin_id)
  );
}

/** Whether the user opened `movement`'s own bin to record it. For the others, a form proposes a shelf. */
function isBoundToBin({ type, reverses_movement_id }: Movement): boolean {
  return type === 'adjust' || reverses_movement_id !== null;
}

/**
 * Returns, for each bin in which `changes` move stock, the counts that may already have found that, latest first:
 * its own or, without any, those of the product's other shelves. A no for one count is also a no for those before it.
 */
export function listCountQuestions(
  storedRows: RowReader,
  changes: RowStore,
  { draftEntries, rejectedMovements }: UnpostedWork,
): CountQuestion[][] {
  const movements = changes
    .listRows('movements')
    .filter((movement) => isRequestedMovement(movement) && !isReplacementLeg(changes, movement));
  if (movements.length === 0) return [];
  // An open count can have an entry for a bin that the command creates.
  const rows = new RowOverlay(storedRows);
  for (const bin of changes.listRows('bins')) {
    if (!rows.getRow('bins', bin.id)) rows.putRow('bins', { ...bin, quantity: 0 });
  }
  const entriesByBinId = groupByCurrentBin(rows, draftEntries);
  const movementsByBinId = groupByCurrentBin(rows, movements);
  return Array.from(movementsByBinId, ([binId, binMovements]) => {
    const bin = getLedgerBin(rows, binId);
    const listQuestions = (countedBin: Bin): CountQuestion[] =>
      listBinQuestions(rows, binMovements, countedBin, {
        draftEntries: entriesByBinId.get(countedBin.id) ?? [],
        rejectedMovements,
      });
    const questions = listQuestions(bin);
    if (questions.length > 0 || binMovements.every(isBoundToBin)) return questions;
    return findProductBins(rows, bin.location_id, bin.product_id)
      .filter(({ id }) => !movementsByBinId.has(id))
      .flatMap(listQuestions)
      .sort((left, right) => compareCounts(right.count, left.count));
  }).filter((questions) => questions.length > 0);
}
