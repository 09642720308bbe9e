import type { Command } from '../commands/registry';
import { hasBinLines } from '../commands/rejections/amendments';
import { getRejectedWork, isPartOfTarget } from '../commands/rejections/rejected-work';
import type { BinLine } from '../commands/stock/source-lines';
import { calculateValue, sumValues } from '../primitives/money';
import { addDuration, type Timestamp } from '../primitives/time';
import { listReceiptLines, sumLineAmounts } from '../receipts/receipt';
import { isOverdue, isReminderDue } from '../receipts/reminder';
import type { CommandResult } from '../rows/command-results';
import type { Location } from '../rows/locations';
import type { Receipt } from '../rows/receipts';
import { getSameUnitProduct } from '../rows/unit-conversion';
import { needsCountAfterChangeOfHands } from '../score/change-of-hands';
import { getWindowStart } from '../score/window';
import { FINDING_KINDS, type Finding, type FleetActivity } from '../wire/fleet';
import {
  ATTENTION_KINDS,
  groupRecords,
  type AttentionItem,
  type AttentionKind,
  type AttentionRecord,
  type FleetRows,
} from './attention-item';
import { listProductItems, listPropertyItems } from './catalog-attention';
import { listDocumentItems } from './document-attention';
import { listOrderItems } from './order-attention';
import { listDisputeItems, listUrgentRequestItems } from './request-attention';
import { listReturnItems } from './return-attention';
import type { StockByLocation } from './stock-totals';
import { UNSYNCED_AFTER_DAYS } from './thresholds';

export interface AttentionSources {
  rows: FleetRows;
  now: Timestamp;
  /** It reads whole tables, so the caller keeps it until those tables change. */
  stockByLocation: StockByLocation;
  /** Undefined until the server has been read. */
  activity: FleetActivity | undefined;
  /** Stands in for the `duplicate_candidate_ids` of an `activity` that could not be read. */
  deviceCandidateIds?: string[];
}

function buildReceiptRecord({ id, total, uploaded_at, location_id }: Receipt): AttentionRecord {
  return {
    id,
    value: Math.abs(total ?? 0),
    time: uploaded_at,
    groupKey: location_id,
    locationId: location_id,
  };
}

function listReceiptItems(rows: FleetRows, now: Timestamp): AttentionItem[] {
  const openReceipts = rows.listRows('receipts').filter((receipt) => receipt.accepted_at === null);
  const dueReceipts = openReceipts.filter((receipt) => isReminderDue(receipt, now));
  const overdueReceipts = openReceipts.filter((receipt) => isOverdue(receipt, now));
  // Each is resolved on its own screen, and may have no printed total.
  const flaggedRecords = rows
    .listRows('receipts')
    .filter((receipt) => receipt.flags.length > 0)
    .map((receipt) => ({
      ...buildReceiptRecord(receipt),
      groupKey: receipt.id,
      value: sumLineAmounts(listReceiptLines(rows, receipt).filter((line) => line.accepted)).toNumber(),
    }));
  return [
    ...groupRecords('flagged_receipts', flaggedRecords),
    ...groupRecords('due_receipts', dueReceipts.map(buildReceiptRecord)),
    ...groupRecords('overdue_receipts', overdueReceipts.map(buildReceiptRecord)),
  ];
}

function listStockLines(command: Command | undefined): BinLine[] {
  if (hasBinLines(command)) return command.lines;
  return command?.kind === 'adjust' ? [{ bin_id: command.bin_id, qty: command.qty_delta }] : [];
}

function buildRejectionRecord(rows: FleetRows, result: CommandResult): AttentionRecord {
  const values = listStockLines(getRejectedWork(rows, result).command).map(({ bin_id, qty }) => {
    const bin = rows.getRow('bins', bin_id);
    const product = bin && getSameUnitProduct(rows, bin.product_id);
    return calculateValue(qty, product?.unit_cost ?? 0).abs();
  });
  return {
    id: result.id,
    value: sumValues(values).toNumber(),
    time: result.received_at,
    groupKey: result.member_id,
  };
}

function listRejectionItems(rows: FleetRows): AttentionItem[] {
  const records = rows
    .findRows('command_results', { status: 'rejected' })
    .filter((result) => result.resolved_at === null && !isPartOfTarget(rows, result))
    .map((result) => buildRejectionRecord(rows, result));
  return groupRecords('rejected_changes', records);
}

/** The money at stake in a van that is not counted or not synced is its whole stock. */
function listVanItems({ rows, now, stockByLocation, activity }: AttentionSources): AttentionItem[] {
  const vans = rows.listRows('locations').filter(({ kind, archived }) => kind === 'van' && !archived);
  const buildItem = (kind: AttentionKind, { id }: Location, since: Timestamp | undefined): AttentionItem => ({
    kind,
    recordId: id,
    recordCount: 1,
    value: stockByLocation.get(id)?.value ?? 0,
    locationId: id,
    since,
  });
  const countCutoff = getWindowStart(now);
  const uncountedItems = vans
    .filter((van) => stockByLocation.get(van.id)?.hasStock)
    .flatMap((van) => {
      if (needsCountAfterChangeOfHands(van, now))
        return buildItem('changed_hands_van', van, van.changed_hands_at ?? undefined);
      const needsCount = van.last_counted_at === null || van.last_counted_at <= countCutoff;
      return needsCount ? buildItem('uncounted_van', van, van.last_counted_at ?? undefined) : [];
    });
  if (!activity) return uncountedItems;

  // Measured from the read, so vans do not appear unsynced because the manager's own device is offline.
  const syncCutoff = addDuration(activity.read_at, { days: -UNSYNCED_AFTER_DAYS });
  const unsyncedItems = vans
    .filter((van) => van.assigned_member_ids.some((id) => rows.getRow('members', id)?.active))
    .map((van) => buildItem('unsynced_van', van, activity.last_syncs[van.id]))
    .filter(({ since }) => since === undefined || since < syncCutoff);
  return [...uncountedItems, ...unsyncedItems];
}

function listUnbilledItems(activity: FleetActivity | undefined): AttentionItem[] {
  if (!activity?.unbilled?.overdue.job_count) return [];
  const { overdue, oldest_at } = activity.unbilled;
  return [
    {
      kind: 'unbilled_jobs',
      recordId: '',
      recordCount: overdue.job_count,
      value: overdue.price,
      since: oldest_at,
    },
  ];
}

function buildFindingItem(finding: Finding): AttentionItem {
  return {
    kind: finding.kind,
    recordId: finding.largest_record_id,
    recordCount: finding.record_count,
    value: finding.value,
    locationId: finding.location_id,
    since: finding.oldest_at,
  };
}

/** Sort comparator: parts that are needed today, and then largest money first. */
export function compareAttentionItems(
  left: Pick<AttentionItem, 'kind' | 'value'>,
  right: Pick<AttentionItem, 'kind' | 'value'>,
): number {
  const urgencyOrder = Number(right.kind === 'urgent_request') - Number(left.kind === 'urgent_request');
  return (
    urgencyOrder ||
    right.value - left.value ||
    ATTENTION_KINDS.indexOf(left.kind) - ATTENTION_KINDS.indexOf(right.kind)
  );
}

/** Lists everything that needs a manager's attention, in the order of `compareAttentionItems`. */
export function listAttentionItems(sources: AttentionSources): AttentionItem[] {
  const { rows, now, activity } = sources;
  // A newer server may send kinds that this version cannot describe.
  const findings = activity?.findings.filter(({ kind }) => FINDING_KINDS.includes(kind)) ?? [];
  const candidateIds = new Set(activity?.duplicate_candidate_ids ?? sources.deviceCandidateIds);
  return [
    ...listUrgentRequestItems(rows, now),
    ...listDisputeItems(rows),
    ...listOrderItems(rows, now),
    ...listReceiptItems(rows, now),
    ...listDocumentItems(rows, activity?.open_invoices),
    ...listRejectionItems(rows),
    ...listReturnItems(rows, now),
    ...listUnbilledItems(activity),
    ...listVanItems(sources),
    ...findings.map(buildFindingItem),
    ...listProductItems(rows.listRows('products'), candidateIds),
    ...listPropertyItems(rows.listRows('properties'), candidateIds),
  ].sort(compareAttentionItems);
}
