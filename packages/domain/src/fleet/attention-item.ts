import { groupByKey } from '../primitives/group-by-key';
import { sumValues } from '../primitives/money';
import { compareTimestamps, type Timestamp } from '../primitives/time';
import type { RowReader } from '../rows/row-store';
import type { TableName, Tables } from '../rows/tables';
import { FINDING_KINDS } from '../wire/fleet';

/** Items of equal value are listed in this order. */
export const ATTENTION_KINDS = [
  'urgent_request',
  'disputed_handover',
  'stuck_purchase_order',
  'rejected_changes',
  'flagged_receipts',
  'overdue_receipts',
  'due_receipts',
  'unchecked_invoices',
  'disputed_invoices',
  'unapplied_credit_memos',
  'proposals',
  'unplaced_orders',
  'late_orders',
  'overdue_credits',
  'unbilled_jobs',
  ...FINDING_KINDS,
  'unsynced_van',
  'changed_hands_van',
  'uncounted_van',
  'cost_differences',
  'unpriced_parts',
  'duplicate_part',
  'duplicate_property',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

/** One or more records of one kind that a manager should act on. */
export interface AttentionItem {
  kind: AttentionKind;
  /** The most valuable record. With `kind`, it identifies the item. */
  recordId: string;
  recordCount: number;
  /** The money at stake. 0 when it has no price. */
  value: number;
  /** Set when the records belong to one location. */
  locationId?: string;
  /** The time of the oldest record, or a van's last count or sync. */
  since?: Timestamp;
  /** For a duplicate: the row to merge it into. */
  mergeIntoId?: string;
}

export interface AttentionRecord {
  id: string;
  value: number;
  time: Timestamp;
  /** Records with equal keys become one item. */
  groupKey: string;
  locationId?: string;
}

/** The rows of a manager's device. */
export interface FleetRows extends RowReader {
  listRows<Table extends TableName>(table: Table): readonly Tables[Table][];
}

export function sumItemValues(items: readonly { value: number }[]): number {
  return sumValues(items.map(({ value }) => value)).toNumber();
}

export function groupRecords(kind: AttentionKind, records: AttentionRecord[]): AttentionItem[] {
  const largestFirst = records.slice().sort((left, right) => right.value - left.value);
  return groupByKey(largestFirst, (record) => record.groupKey).map((group) => {
    const { id, locationId } = group[0];
    return {
      kind,
      recordId: id,
      recordCount: group.length,
      value: sumItemValues(group),
      locationId: group.every((record) => record.locationId === locationId) ? locationId : undefined,
      since: group.map((record) => record.time).sort(compareTimestamps)[0],
    };
  });
}
