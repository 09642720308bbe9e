import type Big from 'big.js';
import { calculateValue } from '../primitives/money';
import { sumQuantities } from '../primitives/quantity';
import type { Timestamp } from '../primitives/time';
import { getCountLineState, type CountLine } from '../rows/counts';
import type { RowReader } from '../rows/row-store';
import type { Issue, Movement } from '../rows/stock';
import { convertQuantity } from '../rows/unit-conversion';
import { getExpiryTime, getReceiptDeadline, getWindowStart } from './window';

/** A row that costs points. */
export interface PenaltyRecord {
  id: string;
  member_id: string;
  occurred_at: Timestamp;
  /** When the record leaves the score by itself. */
  expires_at: Timestamp;
}

/** A manual adjustment net of its reversals, or a count line net of its linked corrections. */
export interface AdjustmentRecord extends PenaltyRecord {
  /** Null for a manual adjustment, whose `id` is its movement's. */
  cycle_count_id: string | null;
  bin_id: string;
  product_id: string;
  reason: string | null;
  qty_delta: number;
  unit_cost: number;
}

export interface IssueRecord extends PenaltyRecord {
  property_id: string | null;
  product_ids: string[];
  is_missing_property: boolean;
  is_reduced_late: boolean;
}

export interface ReceiptRecord extends PenaltyRecord {
  vendor_text: string | null;
  accepted_at: Timestamp | null;
}

export function calculateAdjustmentValue(record: AdjustmentRecord): Big {
  return calculateValue(record.qty_delta, record.unit_cost).abs();
}

function buildManualRecord(rows: RowReader, movement: Movement): AdjustmentRecord {
  const reversals = rows.findRows('movements', { type: 'adjust', reverses_movement_id: movement.id });
  const deltas = [movement, ...reversals].map(({ qty_delta, product_id }) =>
    convertQuantity(rows, qty_delta, product_id, movement.product_id),
  );
  return {
    id: movement.id,
    member_id: movement.member_id,
    occurred_at: movement.occurred_at,
    expires_at: getExpiryTime(movement.received_at),
    cycle_count_id: null,
    bin_id: movement.bin_id,
    product_id: movement.product_id,
    reason: movement.reason,
    qty_delta: sumQuantities(deltas),
    unit_cost: movement.unit_cost,
  };
}

function buildCountRecord(line: CountLine): AdjustmentRecord {
  return {
    id: line.id,
    member_id: line.member_id,
    occurred_at: line.counted_at,
    expires_at: getExpiryTime(line.received_at),
    cycle_count_id: line.cycle_count_id,
    bin_id: line.bin_id,
    product_id: line.product_id,
    reason: null,
    qty_delta: line.variance,
    unit_cost: line.unit_cost,
  };
}

/** Lists the records behind penalty A. */
export function listAdjustmentRecords(
  rows: RowReader,
  locationId: string,
  now: Timestamp,
): AdjustmentRecord[] {
  const windowStart = getWindowStart(now);
  const manualRecords = rows
    .findRows('movements', { type: 'adjust', location_id: locationId })
    .filter((movement) => movement.received_at > windowStart && movement.reverses_movement_id === null)
    .map((movement) => buildManualRecord(rows, movement));
  const countRecords = rows
    .findRows('count_lines', { location_id: locationId })
    .filter((line) => line.received_at > windowStart && getCountLineState(line) === 'posted')
    .map(buildCountRecord);
  return [...manualRecords, ...countRecords].filter((record) => calculateAdjustmentValue(record).gt(0));
}

function buildIssueRecord(rows: RowReader, issue: Issue, windowStart: Timestamp): IssueRecord {
  const movements = rows.findRows('movements', { type: 'issue', issue_id: issue.id });
  return {
    id: issue.id,
    member_id: issue.member_id,
    occurred_at: issue.occurred_at,
    expires_at: getExpiryTime(issue.late_reduction_at ?? issue.received_at),
    property_id: issue.property_id,
    product_ids: Array.from(new Set(movements.map((movement) => movement.product_id))).sort(),
    is_missing_property:
      issue.property_id === null && issue.received_at > windowStart && issue.undone_at === null,
    is_reduced_late: issue.late_reduction_at !== null && issue.late_reduction_at > windowStart,
  };
}

/** Lists the records behind penalty B. An issue with both faults is one record. */
export function listIssueRecords(rows: RowReader, locationId: string, now: Timestamp): IssueRecord[] {
  const windowStart = getWindowStart(now);
  return rows
    .findRows('issues', { location_id: locationId })
    .map((issue) => buildIssueRecord(rows, issue, windowStart))
    .filter((record) => record.is_missing_property || record.is_reduced_late);
}

/** Lists the records behind penalty C. */
export function listReceiptRecords(rows: RowReader, locationId: string, now: Timestamp): ReceiptRecord[] {
  const windowStart = getWindowStart(now);
  return rows
    .findRows('receipts', { location_id: locationId })
    .filter((receipt) => receipt.uploaded_at > windowStart)
    .filter((receipt) => (receipt.accepted_at ?? now) > getReceiptDeadline(receipt.uploaded_at))
    .map((receipt) => ({
      id: receipt.id,
      member_id: receipt.member_id,
      occurred_at: receipt.uploaded_at,
      expires_at: getExpiryTime(receipt.uploaded_at),
      vendor_text: receipt.vendor_text,
      accepted_at: receipt.accepted_at,
    }));
}
