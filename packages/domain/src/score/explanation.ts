import Big from 'big.js';
import { sumValues } from '../primitives/money';
import { compareText } from '../primitives/text';
import { compareTimestamps, type Timestamp } from '../primitives/time';
import type { RowReader } from '../rows/row-store';
import { calculateScore } from './formula';
import type { Score } from './penalties';
import {
  calculateAdjustmentValue,
  listAdjustmentRecords,
  listIssueRecords,
  listReceiptRecords,
  type AdjustmentRecord,
  type IssueRecord,
  type PenaltyRecord,
  type ReceiptRecord,
} from './records';

/** A score with every record that it was calculated from. */
export interface ScoreExplanation extends Score {
  stock_value: number;
  adjusted_value: number;
  /** Highest value first. */
  adjustments: AdjustmentRecord[];
  /** Newest first. */
  issues: IssueRecord[];
  /** Newest first. */
  receipts: ReceiptRecord[];
}

interface ScoreQuery {
  locationId: string;
  /** The exact sum of quantity × catalog cost over the location's bins. */
  stockValue: Big | string;
  now: Timestamp;
}

function compareNewestFirst(left: PenaltyRecord, right: PenaltyRecord): number {
  return compareTimestamps(right.occurred_at, left.occurred_at) || compareText(left.id, right.id);
}

/** Calculates a location's score. `rows` may also hold rows that cost no points. */
export function explainScore(rows: RowReader, { locationId, stockValue, now }: ScoreQuery): ScoreExplanation {
  const adjustments = listAdjustmentRecords(rows, locationId, now)
    .map((record) => ({ record, value: calculateAdjustmentValue(record) }))
    .sort((left, right) => right.value.cmp(left.value) || compareNewestFirst(left.record, right.record));
  const issues = listIssueRecords(rows, locationId, now).sort(compareNewestFirst);
  const receipts = listReceiptRecords(rows, locationId, now).sort(compareNewestFirst);
  const totals = {
    adjustedValue: sumValues(adjustments.map(({ value }) => value)),
    stockValue: new Big(stockValue),
    issueCount: issues.length,
    receiptCount: receipts.length,
  };
  return {
    ...calculateScore(totals),
    stock_value: totals.stockValue.toNumber(),
    adjusted_value: totals.adjustedValue.toNumber(),
    adjustments: adjustments.map(({ record }) => record),
    issues,
    receipts,
  };
}
