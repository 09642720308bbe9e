import type { CommandContext } from '../decision/context';
import { Rejection } from '../decision/rejection';
import { chargeMovement } from '../jobs/charges';
import { recordJobChange } from '../jobs/job';
import { deriveId } from '../primitives/ids';
import { LIMITS } from '../primitives/limits';
import { addQuantities, subtractQuantities } from '../primitives/quantity';
import { getLaterTimestamp, type Timestamp } from '../primitives/time';
import { getCountLineState, type CountVariance } from '../rows/counts';
import type { RowOverlay } from '../rows/row-overlay';
import {
  CYCLE_COUNT_REASON,
  OPENING_STOCK_REASON,
  type Bin,
  type Movement,
  type MovementDetails,
  type MovementType,
} from '../rows/stock';
import { convertQuantity } from '../rows/unit-conversion';
import { findNextCount } from './balances';
import { getLedgerBin } from './bin-links';
import { offsetOpenCounts, putCountVariance } from './count-variances';
import { putCountLine } from './last-count';
import { getMovementPosition, MAX_LINE_ID } from './position';
import { getUnitCostAt } from './unit-cost';

const REPLACED_BIN_REASON = 'bin moved or merged';

export interface LedgerEntry extends Partial<MovementDetails> {
  /** Unique within the command. The movement's id is `deriveId(client_id, key)`. */
  key: string | number;
  type: MovementType;
  qty_delta: number;
  /** Defaults to the catalog cost at `occurred_at`. */
  unit_cost?: number;
  occurred_at: Timestamp;
}

function unarchiveParents(rows: RowOverlay, bin: Bin): void {
  const product = rows.getRow('products', bin.product_id);
  if (product?.archived) rows.putRow('products', { ...product, archived: false });
  const location = rows.getRow('locations', bin.location_id);
  if (location?.archived) rows.putRow('locations', { ...location, archived: false });
}

function applyToBin(rows: RowOverlay, bin: Bin, qtyDelta: number, occurredAt: Timestamp): void {
  const quantity = addQuantities(bin.quantity, qtyDelta);
  if (quantity > LIMITS.quantity) throw new Rejection('invalid', 'That is more than one bin can hold');
  rows.putRow('bins', {
    ...bin,
    quantity,
    archived: bin.archived && quantity === 0,
    last_movement_at: getLaterTimestamp(occurredAt, bin.last_movement_at),
  });
  if (quantity > 0) unarchiveParents(rows, bin);
}

/** Changes no balance, so another module may call it only for entries that cancel in one bin at one time. */
export function insertMovement(
  context: CommandContext,
  bin: Bin,
  { key, unit_cost: unitCost, ...input }: LedgerEntry,
): Movement {
  const issue = input.issue_id ? context.rows.getRow('issues', input.issue_id) : undefined;
  const movement = context.rows.putRow('movements', {
    id: deriveId(context.clientId, key),
    type: input.type,
    location_id: bin.location_id,
    bin_id: bin.id,
    product_id: bin.product_id,
    qty_delta: input.qty_delta,
    unit_cost: unitCost ?? getUnitCostAt(context.rows, bin.product_id, input.occurred_at),
    reason: input.reason ?? null,
    note: input.note ?? null,
    property_id: input.property_id ?? null,
    issue_id: input.issue_id ?? null,
    order_line_id: input.order_line_id ?? null,
    receipt_id: input.receipt_id ?? null,
    supplier_return_id: input.supplier_return_id ?? null,
    transfer_group: input.transfer_group ?? null,
    count_line_id: input.count_line_id ?? null,
    reverses_movement_id: input.reverses_movement_id ?? null,
    offsets_movement_id: input.offsets_movement_id ?? null,
    uncounted_until: input.uncounted_until ?? null,
    member_id: context.actor.memberId,
    client_id: context.clientId,
    occurred_at: input.occurred_at,
    received_at: context.receivedAt,
    synced: !context.isPrediction,
  });
  if (issue) {
    recordJobChange(context, issue);
    chargeMovement(context, issue, movement);
  }
  return movement;
}

function offsetAgainstCount(
  context: CommandContext,
  bin: Bin,
  movement: Movement,
  count: CountVariance,
): void {
  const { rows } = context;
  const variance = subtractQuantities(count.variance, movement.qty_delta);
  // A device may hold only the bin's copy of the line.
  const line = rows.getRow('count_lines', count.count_line_id ?? MAX_LINE_ID);
  const isOpeningStock = line !== undefined && getCountLineState(line) === 'opening_stock';
  insertMovement(context, bin, {
    key: `offset:${movement.id}`,
    type: isOpeningStock ? 'receive' : 'count_adjust',
    qty_delta: -movement.qty_delta,
    unit_cost: line?.unit_cost,
    occurred_at: count.counted_at,
    reason: isOpeningStock ? OPENING_STOCK_REASON : CYCLE_COUNT_REASON,
    count_line_id: count.count_line_id,
    offsets_movement_id: movement.id,
  });
  applyToBin(rows, bin, 0, count.counted_at);
  if (isOpeningStock) return;
  if (line) putCountLine(rows, { ...line, variance }, 'posted');
  else putCountVariance(rows, { ...count, variance });
}

/**
 * The transfer that emptied a replaced bin did not include `movement`, which arrived later. A second pair at
 * the time of the replacement transfers the difference, so both bins' books are right at every instant.
 */
function forwardToReplacement(context: CommandContext, bin: Bin, replacement: Bin, movement: Movement): void {
  const replacedAt = getLaterTimestamp(movement.occurred_at, bin.replaced_at);
  const buildLeg = ({ id }: Bin, qtyDelta: number): LedgerEntry => ({
    key: `forward:${movement.id}:${id}`,
    type: qtyDelta > 0 ? 'transfer_in' : 'transfer_out',
    qty_delta: qtyDelta,
    occurred_at: replacedAt,
    reason: REPLACED_BIN_REASON,
    transfer_group: deriveId(movement.id, 'forward'),
  });
  insertMovement(context, bin, buildLeg(bin, -movement.qty_delta));
  applyToBin(context.rows, bin, 0, replacedAt);
  const qtyDelta = convertQuantity(context.rows, movement.qty_delta, bin.product_id, replacement.product_id);
  if (qtyDelta !== 0) appendMovement(context, replacement.id, buildLeg(replacement, qtyDelta));
}

/**
 * Appends `input` to the ledger of the bin that held the stock at that time. No other code changes a bin's
 * quantity. An entry dated before a count is offset against that count, because the counted quantity includes
 * it. The caller has checked that the stock suffices.
 */
export function appendMovement(context: CommandContext, binId: string, input: LedgerEntry): Movement {
  const { rows } = context;
  const bin = getLedgerBin(rows, binId);
  const movement = insertMovement(context, bin, input);
  const nextCount = findNextCount(rows, bin, getMovementPosition(movement));
  const movesStock = movement.qty_delta !== 0;
  if (movesStock && nextCount) {
    offsetAgainstCount(context, bin, movement, nextCount);
  } else if (movesStock && bin.replaced_by !== null) {
    forwardToReplacement(context, bin, getLedgerBin(rows, bin.replaced_by), movement);
  } else {
    applyToBin(rows, bin, movement.qty_delta, movement.occurred_at);
  }
  if (!nextCount) offsetOpenCounts(rows, movement);
  return movement;
}
