import type { CommandContext } from '../commands/definition';
import { requireBin } from '../commands/guards';
import { deriveId } from '../ids';
import { subtractQuantities, sumQuantities } from '../quantity';
import type { CountLine } from '../rows/counts';
import type { RowReader } from '../rows/row-store';
import type { Bin } from '../rows/stock';
import type { Timestamp } from '../time';
import { buildLedgerKey, wasCountedAfter } from './ledger-order';
import { CYCLE_COUNT_REASON, findPostingTarget, postMovement } from './post-movement';
import { getUnitCostAt } from './unit-cost';

type CountLineInput = Pick<CountLine, 'cycle_count_id' | 'bin_id' | 'counted' | 'counted_at'>;

/** Follows the `replaced_by` links that existed at `time`. */
function getBinAt(context: CommandContext, binId: string, time: Timestamp): Bin {
  const bin = requireBin(context, binId);
  const wasReplaced = bin.replaced_at !== null && bin.replaced_at <= time;
  return bin.replaced_by !== null && wasReplaced ? getBinAt(context, bin.replaced_by, time) : bin;
}

function calculateBookQuantity(rows: RowReader, bin: Bin, countedAt: Timestamp, ledgerKey: string): number {
  if (bin.last_movement_at === null || bin.last_movement_at < countedAt) return bin.quantity;
  const laterDeltas = rows
    .findRows('movements', { bin_id: bin.id })
    .filter((movement) => buildLedgerKey(movement.occurred_at, movement.count_line_id) > ledgerKey)
    .map((movement) => movement.qty_delta);
  return subtractQuantities(bin.quantity, sumQuantities(laterDeltas));
}

/** Records one counted bin and posts `counted` minus the book quantity at `counted_at`. */
export function postCountLine(context: CommandContext, input: CountLineInput, lineIndex: number): CountLine {
  const { rows } = context;
  const id = deriveId(context.clientId, 'count-line', lineIndex);
  const ledgerKey = buildLedgerKey(input.counted_at, id);
  const bin = getBinAt(context, input.bin_id, input.counted_at);
  const variance = subtractQuantities(
    input.counted,
    calculateBookQuantity(rows, bin, input.counted_at, ledgerKey),
  );
  const { nextCount, availableQuantity } = findPostingTarget(rows, bin.id, ledgerKey);
  const line = rows.putRow('count_lines', {
    id,
    cycle_count_id: input.cycle_count_id,
    location_id: bin.location_id,
    bin_id: bin.id,
    product_id: bin.product_id,
    member_id: context.actor.memberId,
    counted: input.counted,
    counted_at: input.counted_at,
    received_at: context.receivedAt,
    unit_cost: getUnitCostAt(rows, bin.product_id, input.counted_at),
    first_variance: variance,
    variance,
    needs_recount: !nextCount && -variance > availableQuantity,
  });
  if (line.needs_recount) return line;

  if (!wasCountedAfter(bin, ledgerKey)) {
    rows.putRow('bins', {
      ...bin,
      last_counted_at: line.counted_at,
      last_count_line_id: id,
      last_count_variance: variance,
    });
  }
  if (variance !== 0) {
    postMovement(context, {
      key: id,
      type: 'count_adjust',
      bin_id: bin.id,
      qty_delta: variance,
      unit_cost: line.unit_cost,
      occurred_at: line.counted_at,
      reason: CYCLE_COUNT_REASON,
      count_line_id: id,
    });
  }
  return line;
}
