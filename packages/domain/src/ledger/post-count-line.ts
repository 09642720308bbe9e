import type { CommandContext } from '../decision/context';
import type { CountLine } from '../rows/counts';
import { postVariance } from './count-variance';
import { evaluateCount, type BinCount } from './evaluate-count';
import { reconcileCounts } from './reconcile-counts';

/**
 * Records one counted bin of a stored count, and posts `counted` minus the book quantity at `counted_at`. The
 * caller checks permissions.
 */
export function postCountLine(
  context: CommandContext,
  input: BinCount & Pick<CountLine, 'id' | 'cycle_count_id'>,
): void {
  const { id, cycle_count_id } = input;
  const { bin, bookQuantity, variance, unitCost, target, needsRecount } = evaluateCount(
    context.rows,
    input,
    id,
  );
  const line = context.rows.putRow('count_lines', {
    id,
    cycle_count_id,
    location_id: bin.location_id,
    bin_id: bin.id,
    product_id: bin.product_id,
    member_id: context.actor.memberId,
    counted: input.counted,
    counted_at: input.counted_at,
    received_at: context.receivedAt,
    unit_cost: unitCost,
    first_variance: variance,
    variance,
    needs_recount: true,
    is_opening_stock: false,
  });
  if (!needsRecount) postVariance(context, line, id);
  // A negative book quantity means that more went out after the preceding count than it found.
  if (needsRecount || target.mayHaveUnpostedCount || bookQuantity < 0) reconcileCounts(context, bin.id, id);
}
