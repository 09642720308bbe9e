import { FREE_REDUCTION_HOURS } from '@fti/domain/commands/corrections/correct-issue';
import { formatMoney } from '@fti/domain/primitives/money';
import { capitalizeText, joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import { describeProduct } from '@fti/domain/rows/descriptions';
import { UNCREDITED_REASON } from '@fti/domain/rows/stock';
import type { ScoreExplanation } from '@fti/domain/score/explanation';
import { POINTS_PER_ISSUE, POINTS_PER_RECEIPT, type PenaltyKey } from '@fti/domain/score/penalties';
import {
  calculateAdjustmentValue,
  type AdjustmentRecord,
  type IssueRecord,
  type PenaltyRecord,
  type ReceiptRecord,
} from '@fti/domain/score/records';
import type { Snapshot } from '@/data/replica/snapshot';
import { describeMovedQuantity } from '@/shared/stock/movement-descriptions';

/** A record that costs points, in the user's words. */
export interface PenaltyEntry {
  record: PenaltyRecord;
  title: string;
  cause: string;
  /** What would clear the record before it expires. */
  remedy: string;
  points: number;
  href: string;
  /** Set for a count that found parts missing. */
  shortage?: { binId: string; quantity: number };
}

const NO_REMEDY = 'Only time clears it';

function describeAdjustment(
  snapshot: Snapshot,
  record: AdjustmentRecord,
  explanation: ScoreExplanation,
  currency: string,
): PenaltyEntry {
  const value = calculateAdjustmentValue(record);
  const amount = `${describeMovedQuantity(snapshot, record)}, worth ${formatMoney(value, currency)}`;
  const entry = {
    record,
    title: describeProduct(snapshot, record.product_id),
    points: (explanation.penalty_a * value.toNumber()) / explanation.adjusted_value,
  };
  if (record.cycle_count_id !== null) {
    return {
      ...entry,
      cause: `Count variance: ${amount}`,
      remedy: 'Clears if late paperwork explains it',
      href: `/counts/${record.cycle_count_id}`,
      shortage: record.qty_delta < 0 ? { binId: record.bin_id, quantity: -record.qty_delta } : undefined,
    };
  }
  return {
    ...entry,
    cause: `${capitalizeText(record.reason ?? 'adjusted')}: ${amount}`,
    remedy:
      record.reason === UNCREDITED_REASON
        ? 'Clears if a manager reopens the return for its credit'
        : 'Clears if a manager reverses it',
    href: `/movements/${record.id}`,
  };
}

function describeIssue(snapshot: Snapshot, record: IssueRecord): PenaltyEntry {
  const [firstName = 'Issue', ...otherNames] = record.product_ids.map((id) => describeProduct(snapshot, id));
  return {
    record,
    title: otherNames.length > 0 ? `${firstName} and ${otherNames.length} more` : firstName,
    cause: joinDetails(
      record.property_id && snapshot.getRow('properties', record.property_id)?.label,
      record.is_missing_property && 'No property',
      record.is_reduced_late && `Lowered after ${FREE_REDUCTION_HOURS} hours`,
    ),
    remedy: record.is_reduced_late ? NO_REMEDY : 'Add the property to clear it',
    points: POINTS_PER_ISSUE,
    href: `/issues/${record.id}`,
  };
}

function describeReceipt(record: ReceiptRecord): PenaltyEntry {
  return {
    record,
    title: record.vendor_text || 'Store receipt',
    cause: record.accepted_at ? `Accepted late, ${formatDateTime(record.accepted_at)}` : 'Still not accepted',
    remedy: NO_REMEDY,
    points: POINTS_PER_RECEIPT,
    href: `/receipts/${record.id}`,
  };
}

export function listPenaltyEntries(
  snapshot: Snapshot,
  explanation: ScoreExplanation,
  penaltyKey: PenaltyKey,
  currency: string,
): PenaltyEntry[] {
  switch (penaltyKey) {
    case 'penalty_a':
      return explanation.adjustments.map((record) =>
        describeAdjustment(snapshot, record, explanation, currency),
      );
    case 'penalty_b':
      return explanation.issues.map((record) => describeIssue(snapshot, record));
    case 'penalty_c':
      return explanation.receipts.map(describeReceipt);
  }
}
