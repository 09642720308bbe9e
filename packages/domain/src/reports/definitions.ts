import { capitalizeText } from '../primitives/text';

/** Holds the `key` of each column, and the ids of its location, part, property or person. */
export type ReportRow = Record<string, string | number | null>;

export interface ReportColumn {
  /** The field of a JSON row. */
  key: string;
  label: string;
  kind: 'text' | 'quantity' | 'count' | 'money';
}

export type Dimension =
  'location' | 'property' | 'job' | 'person' | 'reason' | 'vendor' | 'part' | 'supplier' | 'document';

interface DimensionDefinition {
  /** The first column names a row. */
  columns: [ReportColumn, ...ReportColumn[]];
  /** Stands for null in that column. */
  missingLabel?: string;
}

function defineColumn(key: string, label: string, kind: ReportColumn['kind'] = 'text'): ReportColumn {
  return { key, label, kind };
}

export const DIMENSIONS: Record<Dimension, DimensionDefinition> = {
  location: { columns: [defineColumn('location', 'Location')] },
  property: {
    columns: [defineColumn('property', 'Property'), defineColumn('address', 'Address')],
    missingLabel: 'No property',
  },
  job: { columns: [defineColumn('job_number', 'Job number')], missingLabel: 'No job number' },
  person: { columns: [defineColumn('person', 'Person')] },
  reason: { columns: [defineColumn('reason', 'Reason')] },
  vendor: { columns: [defineColumn('vendor', 'Vendor')], missingLabel: 'No vendor' },
  part: { columns: [defineColumn('part', 'Part'), defineColumn('sku', 'SKU'), defineColumn('unit', 'Unit')] },
  supplier: { columns: [defineColumn('supplier', 'Supplier')], missingLabel: 'No supplier' },
  document: { columns: [defineColumn('document', 'Document'), defineColumn('document_date', 'Date')] },
};

/** For example "Van 1", "Damaged" or "No property". */
export function getRowName(row: ReportRow, dimension: Dimension): string {
  const { columns, missingLabel = '' } = DIMENSIONS[dimension];
  const name = String(row[columns[0].key] ?? missingLabel);
  return dimension === 'reason' ? capitalizeText(name) : name;
}

export interface ReportDefinition {
  title: string;
  /** By default a report has one row per combination of these. `group_by` selects one of them. */
  dimensions: [Dimension, ...Dimension[]];
  measures: ReportColumn[];
  /** The key of the measure that ranks rows on screen. */
  rankingKey: string;
  /** The keys of the measures on screen, in their order there. Defaults to every measure. */
  shownKeys?: string[];
  /** Whether the report describes the end of the `to` day instead of a period. */
  isPointInTime?: boolean;
}

export const REPORT_NAMES = [
  'usage',
  'stock-value',
  'losses',
  'spend',
  'purchases',
  'reconciliation',
] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

const QUANTITY_COLUMN = defineColumn('quantity', 'Quantity', 'quantity');

/** What moved stock in or out. The reconciliation has a signed quantity and a signed value for each. */
const FLOW_LABELS = {
  opening_stock: 'Setup',
  bought: 'Bought',
  used: 'Used',
  returned: 'Returned',
  lost: 'Lost',
  transferred: 'Transferred',
  other: 'Other',
} as const;
export type Flow = keyof typeof FLOW_LABELS;
export const FLOWS = Object.keys(FLOW_LABELS) as Flow[];

export const REPORTS: Record<ReportName, ReportDefinition> = {
  usage: {
    title: 'Parts used',
    dimensions: ['property', 'job', 'part'],
    measures: [QUANTITY_COLUMN, defineColumn('value', 'Cost', 'money')],
    rankingKey: 'value',
  },
  'stock-value': {
    title: 'Stock value',
    dimensions: ['location', 'part'],
    measures: [QUANTITY_COLUMN, defineColumn('value', 'Value', 'money')],
    rankingKey: 'value',
    isPointInTime: true,
  },
  losses: {
    title: 'Losses',
    dimensions: ['location', 'person', 'reason', 'part'],
    measures: [
      defineColumn('lost_quantity', 'Quantity lost', 'quantity'),
      defineColumn('found_quantity', 'Quantity found', 'quantity'),
      defineColumn('lost_value', 'Lost', 'money'),
      defineColumn('found_value', 'Found', 'money'),
      defineColumn('net_loss_value', 'Net loss', 'money'),
    ],
    rankingKey: 'lost_value',
  },
  spend: {
    title: 'Spend',
    dimensions: ['supplier', 'location', 'document'],
    measures: [
      defineColumn('order_value', 'Orders received', 'money'),
      defineColumn('receipt_value', 'Receipts', 'money'),
      defineColumn('credit_value', 'Credits', 'money'),
      defineColumn('value', 'Spent', 'money'),
      defineColumn('open_order_value', 'Still on order', 'money'),
    ],
    rankingKey: 'value',
  },
  purchases: {
    title: 'Store purchases',
    dimensions: ['vendor', 'location', 'part'],
    measures: [
      defineColumn('receipt_count', 'Receipts', 'count'),
      QUANTITY_COLUMN,
      defineColumn('value', 'Spent', 'money'),
    ],
    rankingKey: 'value',
  },
  reconciliation: {
    title: 'Reconciliation',
    dimensions: ['location', 'part'],
    measures: [
      defineColumn('opening', 'Opening', 'quantity'),
      defineColumn('in', 'In', 'quantity'),
      defineColumn('out', 'Out', 'quantity'),
      defineColumn('closing', 'Closing', 'quantity'),
      defineColumn('opening_value', 'Opening value', 'money'),
      defineColumn('in_value', 'Value in', 'money'),
      defineColumn('out_value', 'Value out', 'money'),
      defineColumn('revaluation', 'Cost changes', 'money'),
      defineColumn('closing_value', 'Closing value', 'money'),
      ...FLOWS.map((flow) => defineColumn(flow, FLOW_LABELS[flow], 'quantity')),
      ...FLOWS.map((flow) => defineColumn(`${flow}_value`, `${FLOW_LABELS[flow]} value`, 'money')),
    ],
    shownKeys: [
      ...['opening', ...FLOWS, 'closing'],
      ...['opening_value', ...FLOWS.map((flow) => `${flow}_value`), 'revaluation', 'closing_value'],
    ],
    rankingKey: 'closing_value',
  },
};

export function listDimensions(name: ReportName, groupBy: Dimension | undefined): Dimension[] {
  return groupBy ? [groupBy] : REPORTS[name].dimensions;
}

/** Leaves out quantities unless each row is one part, because feet and pieces cannot be summed. */
export function listMeasures(name: ReportName, groupBy: Dimension | undefined): ReportColumn[] {
  const hasPart = listDimensions(name, groupBy).includes('part');
  return REPORTS[name].measures.filter(({ kind }) => hasPart || kind !== 'quantity');
}
