import { subtractQuantities, sumQuantities } from '../primitives/quantity';

/** One count of a bin. All the quantities of a tree are in one unit. */
export interface CountNode {
  lineId: string;
  /** The count's index in ledger order. */
  index: number;
  counted: number;
  /** `counted` minus what the books would hold at its time if no count were posted. */
  cumulativeVariance: number;
  /** Received opening stock is never taken back. */
  isOpeningStock: boolean;
  /** The counts that this one directly supersedes: the bin's previous one, and one for each bin merged in since. */
  previousCounts: CountNode[];
}

/** Returns the most that any choice among `counts` and their predecessors can add to the books. */
function calculateMaxVariance(counts: CountNode[]): number {
  return sumQuantities(
    counts.map(({ cumulativeVariance, isOpeningStock, previousCounts }) =>
      isOpeningStock
        ? cumulativeVariance
        : Math.max(cumulativeVariance, calculateMaxVariance(previousCounts)),
    ),
  );
}

/** Returns the latest of `counts` whose omission can raise the books, or else the latest. */
function findCountToOmit(counts: CountNode[]): CountNode | undefined {
  const candidates = counts
    .filter((count) => !count.isOpeningStock)
    .sort((left, right) => right.index - left.index);
  if (candidates.length < 2) return candidates[0];
  return (
    candidates.find((count) => count.cumulativeVariance < calculateMaxVariance(count.previousCounts)) ??
    candidates[0]
  );
}

/** Replaces counts by their predecessors until they no longer make `uncountedBalance` negative. */
function selectFittingCounts(latestCounts: CountNode[], uncountedBalance: number): CountNode[] {
  const balance = sumQuantities([uncountedBalance, ...latestCounts.map((count) => count.cumulativeVariance)]);
  const omittedCount = balance < 0 ? findCountToOmit(latestCounts) : undefined;
  if (!omittedCount) return latestCounts;
  const otherCounts = latestCounts.filter((count) => count !== omittedCount);
  return selectFittingCounts([...otherCounts, ...omittedCount.previousCounts], uncountedBalance);
}

/**
 * Returns the ids of the lines to post. A count is posted unless it leaves the books negative at the next posted
 * count or, without one, now. `uncountedBalance` is what the bin would hold now if no count were posted. The
 * input says nothing of what is posted so far, so the result cannot depend on arrival order.
 */
export function selectPostedCounts(latestCounts: CountNode[], uncountedBalance: number): Set<string> {
  const postedIds = new Set<string>();
  const pendingCounts = [...selectFittingCounts(latestCounts, uncountedBalance)];
  for (let count = pendingCounts.pop(); count; count = pendingCounts.pop()) {
    postedIds.add(count.lineId);
    const balanceAtCount = subtractQuantities(count.counted, count.cumulativeVariance);
    pendingCounts.push(...selectFittingCounts(count.previousCounts, balanceAtCount));
  }
  return postedIds;
}
