import { findPartRequest } from '../orders/part-requests';
import {
  REQUEST_STAGE_LABELS,
  describeRequestedPart,
  describeMissingLines,
} from '../orders/request-descriptions';
import { formatCount, joinDetails } from '../primitives/text';
import { formatAge, formatZonedDateTime, type Timestamp } from '../primitives/time';
import { findReturnSupplierName } from '../returns/supplier-return';
import { describeLocation, describeProduct, describeProperty } from '../rows/descriptions';
import type { RowReader } from '../rows/row-store';
import { getReceiptDeadline, RECEIPT_DEADLINE_HOURS } from '../score/window';
import type { FindingKind } from '../wire/fleet';
import { buildInvestigationHref } from '../wire/investigation-link';
import type { AttentionItem, AttentionKind } from './attention-item';

export interface Description {
  title: string;
  subtitle: string;
  /** The screen on which it is fixed. */
  href: string;
}

interface ItemFacts extends AttentionItem {
  rows: RowReader;
  timeZone: string;
  /** Empty when the item spans locations. */
  locationName: string;
  /** Empty when the item has no `since`. */
  age: string;
}

function buildReceiptsHref(
  deadline: 'overdue' | 'due',
  { recordCount, recordId, locationId }: ItemFacts,
): string {
  return recordCount === 1
    ? `/receipts/${recordId}`
    : `/receipts?location=${locationId}&deadline=${deadline}`;
}

function buildInvoicesHref({ recordCount, recordId }: ItemFacts): string {
  return recordCount === 1 ? `/receipts/${recordId}` : '/receipts?status=invoices';
}

/** A single record opens at `recordPath`, and several open as the movements that the finding sums. */
function buildFindingHref(
  finding: FindingKind,
  recordPath: string,
  { recordCount, recordId, locationId }: ItemFacts,
): string {
  return recordCount === 1
    ? `${recordPath}/${recordId}`
    : buildInvestigationHref({ finding, location_id: locationId });
}

function describeOldest({ recordCount, age }: Pick<ItemFacts, 'recordCount' | 'age'>): string {
  return recordCount === 1 ? age : `oldest ${age}`;
}

const DESCRIBERS: Record<AttentionKind, (facts: ItemFacts) => Description> = {
  urgent_request({ rows, recordId, locationId = '', locationName, age }) {
    const request = findPartRequest(rows, locationId, recordId);
    return {
      title: `Needed today: ${request ? describeRequestedPart(rows, request) : 'a part'}`,
      subtitle: joinDetails(locationName, request && REQUEST_STAGE_LABELS[request.stage], age),
      href: `/requests?selected=${recordId}`,
    };
  },
  disputed_handover({ rows, recordId, locationName, age }) {
    const answer = rows.getRow('handover_answers', recordId);
    return {
      title: `${locationName} did not get its parts`,
      subtitle: joinDetails(answer && describeMissingLines(rows, answer), age),
      href: `/handovers?selected=${recordId}`,
    };
  },
  stuck_purchase_order({ rows, recordId }) {
    const purchaseOrder = rows.getRow('purchase_orders', recordId);
    return {
      title: 'Purchase order not sent',
      subtitle: joinDetails(purchaseOrder?.number, purchaseOrder?.supplier_name),
      href: `/orders?purchase_order=${recordId}`,
    };
  },
  rejected_changes({ rows, recordId, recordCount, age }) {
    const result = rows.getRow('command_results', recordId);
    const memberQuery = recordCount > 1 && result ? `&member=${result.member_id}` : '';
    return {
      title: formatCount(recordCount, 'rejected change'),
      subtitle: joinDetails(
        result && rows.getRow('members', result.member_id)?.display_name,
        describeOldest({ recordCount, age }),
      ),
      href: `/rejections?view=open${memberQuery}&selected=${recordId}`,
    };
  },
  flagged_receipts: ({ rows, recordId, locationName }) => ({
    title: 'Purchase may be recorded twice',
    subtitle: joinDetails(locationName, rows.getRow('receipts', recordId)?.vendor_text),
    href: `/receipts/${recordId}`,
  }),
  overdue_receipts: (facts) => ({
    title: formatCount(facts.recordCount, 'overdue receipt'),
    subtitle: joinDetails(facts.locationName, `scanned ${facts.age}`),
    href: buildReceiptsHref('overdue', facts),
  }),
  due_receipts: (facts) => ({
    title: `${formatCount(facts.recordCount, 'receipt')} nearing ${RECEIPT_DEADLINE_HOURS} h`,
    subtitle: joinDetails(
      facts.locationName,
      facts.since && `due ${formatZonedDateTime(getReceiptDeadline(facts.since), facts.timeZone)}`,
    ),
    href: buildReceiptsHref('due', facts),
  }),
  unchecked_invoices: (facts) => ({
    title: `${formatCount(facts.recordCount, 'invoice')} to check`,
    subtitle: facts.value > 0 ? 'Overcharged against the order' : 'Nothing differs from the order',
    href: buildInvoicesHref(facts),
  }),
  disputed_invoices: (facts) => ({
    title: formatCount(facts.recordCount, 'disputed invoice'),
    subtitle: joinDetails('Waiting for the supplier', describeOldest(facts)),
    href: buildInvoicesHref(facts),
  }),
  unapplied_credit_memos: ({ rows, recordId, age }) => ({
    title: 'Credit memo for a return',
    subtitle: joinDetails(rows.getRow('receipts', recordId)?.vendor_text, age),
    href: `/receipts/${recordId}`,
  }),
  cost_differences: ({ recordCount }) => ({
    title: formatCount(recordCount, 'cost difference'),
    subtitle: 'The price paid is not the catalog cost',
    href: '/cost-differences',
  }),
  proposals: ({ recordCount, locationName, age }) => ({
    title: `${formatCount(recordCount, 'proposal')} to approve`,
    subtitle: locationName ? joinDetails(locationName, age) : `Oldest ${age}`,
    href: '/orders',
  }),
  unplaced_orders: ({ recordCount, locationName }) => ({
    title: `${formatCount(recordCount, 'order')} to send`,
    subtitle: locationName ? joinDetails(locationName, 'approved') : 'Approved, not yet ordered',
    href: '/orders?stage=send',
  }),
  late_orders: ({ recordCount, recordId, locationId, locationName, age }) => ({
    title: formatCount(recordCount, 'late order'),
    subtitle: joinDetails(locationName, `sent ${age}`),
    href: recordCount === 1 ? `/orders/${recordId}` : `/receive?late=${locationId}`,
  }),
  overdue_credits({ rows, recordCount, recordId, age }) {
    const supplierReturn = rows.getRow('supplier_returns', recordId);
    return {
      title: `${formatCount(recordCount, 'return')} not credited`,
      subtitle: joinDetails(
        supplierReturn && findReturnSupplierName(rows, supplierReturn),
        describeOldest({ recordCount, age }),
      ),
      href: `/returns?selected=${recordId}`,
    };
  },
  unbilled_jobs: (facts) => ({
    title: `${formatCount(facts.recordCount, 'job')} unbilled for a week`,
    subtitle: joinDetails('To bill', describeOldest(facts)),
    href: '/billing?sort=oldest',
  }),
  issues_without_property: (facts) => ({
    title: `${formatCount(facts.recordCount, 'issue')} with no property`,
    subtitle: joinDetails(facts.locationName, describeOldest(facts)),
    href: buildFindingHref('issues_without_property', '/issues', facts),
  }),
  large_adjustments: (facts) => ({
    title: formatCount(facts.recordCount, 'large adjustment'),
    subtitle: joinDetails(facts.locationName, 'not reviewed'),
    href: buildFindingHref('large_adjustments', '/movements', facts),
  }),
  large_drop_offs: (facts) => ({
    title: formatCount(facts.recordCount, 'large drop-off'),
    subtitle: joinDetails(`From ${facts.locationName}`, 'count the bin it went to'),
    href: buildFindingHref('large_drop_offs', '/movements', facts),
  }),
  abandoned_counts: ({ recordCount, recordId, locationId, locationName }) => ({
    title: formatCount(recordCount, 'abandoned count'),
    subtitle: joinDetails(locationName, 'needs a recount'),
    href: recordCount === 1 ? `/counts/${recordId}` : `/counts?location=${locationId}&view=abandoned`,
  }),
  unsynced_van: ({ locationId, locationName, age }) => ({
    title: `${locationName} has not synced`,
    subtitle: age ? `Last synced ${age}` : 'No sync on record',
    href: `/locations/${locationId}`,
  }),
  changed_hands_van: ({ locationId, locationName, age }) => ({
    title: `${locationName} needs a count`,
    subtitle: `Changed hands ${age}`,
    href: `/count?location=${locationId}`,
  }),
  uncounted_van: ({ locationId, locationName, age }) => ({
    title: `${locationName} needs a count`,
    subtitle: age ? `Last full count ${age}` : 'No full count on record',
    href: `/count?location=${locationId}`,
  }),
  unpriced_parts: ({ recordCount }) => ({
    title: formatCount(recordCount, 'unpriced part'),
    subtitle: 'Left out of stock value and losses',
    href: '/products?view=unpriced',
  }),
  duplicate_part: ({ rows, recordId, mergeIntoId }) => ({
    title: 'Likely duplicate part',
    subtitle: describeProduct(rows, recordId),
    href: `/products/${recordId}/edit?merge_into=${mergeIntoId}`,
  }),
  duplicate_property: ({ rows, recordId, mergeIntoId }) => ({
    title: 'Likely duplicate property',
    subtitle: joinDetails(
      `${describeProperty(rows, recordId)} and ${describeProperty(rows, mergeIntoId ?? '')}`,
      rows.getRow('properties', recordId)?.address_text,
    ),
    href: `/properties/${recordId}/edit?merge_into=${mergeIntoId}`,
  }),
};

export function describeAttentionItem(
  rows: RowReader,
  item: AttentionItem,
  now: Timestamp,
  timeZone: string,
): Description {
  const { kind, locationId, since } = item;
  const locationName = locationId ? describeLocation(rows, locationId) : '';
  return DESCRIBERS[kind]({ ...item, rows, timeZone, locationName, age: since ? formatAge(since, now) : '' });
}
