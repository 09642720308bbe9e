import Big from 'big.js';
import { sumValues } from '../primitives/money';
import { addDuration, type Timestamp } from '../primitives/time';
import type { Location } from '../rows/locations';
import type { ScoreExplanation } from './explanation';
import { calculateScore } from './formula';
import { calculateAdjustmentValue, type AdjustmentRecord, type PenaltyRecord } from './records';
import { getWindowStart } from './window';

/** A count this soon after a van changed hands mostly finds what was wrong before. */
const FIRST_COUNT_DURATION = { days: 3 };

/** Returns when the van changed hands, if that is within the score's window. */
export function findRecentChangeOfHands(
  { changed_hands_at }: Location,
  now: Timestamp,
): Timestamp | undefined {
  return changed_hands_at !== null && changed_hands_at > getWindowStart(now) ? changed_hands_at : undefined;
}

/** Whether the van has recently changed hands, and has had no full count since. */
export function needsCountAfterChangeOfHands(location: Location, now: Timestamp): boolean {
  const changedAt = findRecentChangeOfHands(location, now);
  return changedAt !== undefined && (location.last_counted_at ?? '') < changedAt;
}

export function isInheritedRecord({ occurred_at }: PenaltyRecord, { changed_hands_at }: Location): boolean {
  return changed_hands_at !== null && occurred_at < changed_hands_at;
}

export function isFirstCountRecord(record: PenaltyRecord | AdjustmentRecord, location: Location): boolean {
  const { changed_hands_at } = location;
  const isCountLine = 'cycle_count_id' in record && record.cycle_count_id !== null;
  if (changed_hands_at === null || !isCountLine || isInheritedRecord(record, location)) return false;
  return record.occurred_at < addDuration(changed_hands_at, FIRST_COUNT_DURATION);
}

export interface InheritedRecords {
  recordCount: number;
  /** What the score would be without them. It is only shown: the location's score includes them. */
  scoreWithout: number;
}

export function summarizeInheritedRecords(
  explanation: ScoreExplanation,
  location: Location,
): InheritedRecords {
  const { adjustments, issues, receipts } = explanation;
  const isOwn = (record: PenaltyRecord): boolean => !isInheritedRecord(record, location);
  const { score } = calculateScore({
    adjustedValue: sumValues(adjustments.filter(isOwn).map(calculateAdjustmentValue)),
    stockValue: new Big(explanation.stock_value),
    issueCount: issues.filter(isOwn).length,
    receiptCount: receipts.filter(isOwn).length,
  });
  const inheritedRecords = [...adjustments, ...issues, ...receipts].filter((record) => !isOwn(record));
  return { recordCount: inheritedRecords.length, scoreWithout: score };
}
