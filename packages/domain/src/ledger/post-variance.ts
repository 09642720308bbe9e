import type { CommandContext } from '../decision/context';
import type { CountLine, UndecidedCountLine } from '../rows/counts';
import { CYCLE_COUNT_REASON } from '../rows/stock';
import { appendMovement } from './append-movement';
import { putCountLine } from './last-count';
import { postOpeningVariance } from './opening-stock';

/** A variance belongs to the member who counted, whoever's command posts it. */
function createCounterContext(context: CommandContext, line: UndecidedCountLine): CommandContext {
  return { ...context, actor: { ...context.actor, memberId: line.member_id } };
}

function appendCountAdjustment(
  context: CommandContext,
  line: UndecidedCountLine,
  qtyDelta: number,
  key: string,
): void {
  if (qtyDelta === 0) return;
  appendMovement(createCounterContext(context, line), line.bin_id, {
    key,
    type: 'count_adjust',
    qty_delta: qtyDelta,
    unit_cost: line.unit_cost,
    occurred_at: line.counted_at,
    reason: CYCLE_COUNT_REASON,
    count_line_id: line.id,
  });
}

/** Brings the books to the counted quantity of a new or unposted `line`. `key` is unique within the command. */
export function postVariance(context: CommandContext, line: UndecidedCountLine, key: string): void {
  const { rows } = context;
  if (rows.getRow('cycle_counts', line.cycle_count_id)?.is_opening_stock) {
    postOpeningVariance(createCounterContext(context, line), line);
    putCountLine(rows, { ...line, variance: 0 }, 'opening_stock');
  } else {
    appendCountAdjustment(context, line, line.variance, key);
    putCountLine(rows, line, 'posted');
  }
}

/** Cancels the variance of a posted `line`. `key` is unique within the command. */
export function cancelVariance(context: CommandContext, line: CountLine, key: string): void {
  appendCountAdjustment(context, line, -line.variance, key);
  putCountLine(context.rows, line, 'unposted');
}
