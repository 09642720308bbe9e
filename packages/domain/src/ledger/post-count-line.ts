import type { CommandContext } from '../decision/context';
import type { CountLine, UndecidedCountLine } from '../rows/counts';
import { getBinAt } from './bin-links';
import { evaluateCount, type BinCount } from './evaluate-count';
import { putCountLine } from './last-count';
import { movePaperEntriesBeforeCount } from './paper-entries';
import { getLinePosition } from './position';
import { postVariance } from './post-variance';
import { affectsUnpostedCount, reconcileCounts } from './reconcile-counts';

/**
 * Records one counted bin of a stored count, and posts `counted` minus the book quantity at `counted_at`. The
 * caller checks permissions.
 */
export function postCountLine(
  context: CommandContext,
  input: BinCount & Pick<CountLine, 'id' | 'cycle_count_id' | 'is_partial'>,
): void {
  const { id, cycle_count_id, counted_at, is_partial } = input;
  movePaperEntriesBeforeCount(
    context,
    getBinAt(context.rows, input.bin_id, counted_at),
    getLinePosition(input),
  );
  const { bin, counted, bookQuantity, variance, unitCost, target, needsRecount } = evaluateCount(
    context.rows,
    input,
    id,
  );
  const line: UndecidedCountLine = {
    id,
    cycle_count_id,
    location_id: bin.location_id,
    bin_id: bin.id,
    product_id: bin.product_id,
    member_id: context.actor.memberId,
    counted,
    counted_at,
    received_at: context.receivedAt,
    unit_cost: unitCost,
    first_variance: variance,
    variance,
    is_partial,
  };
  // A negative book quantity means that more went out after the preceding count than it found.
  const affectsOtherCounts = bookQuantity < 0 || affectsUnpostedCount(context.rows, bin.id, target);
  const isUnposted = needsRecount || is_partial;
  if (isUnposted) putCountLine(context.rows, line, 'unposted');
  else postVariance(context, line, id);
  if (isUnposted || affectsOtherCounts) reconcileCounts(context, bin.id, id);
}
