import { capitalizeText, joinDetails } from '@fti/domain/primitives/text';
import { formatLocalDate, formatPeriod, isLocalDate } from '@fti/domain/reports/period';
import { describeLocation, describeProduct, describeProperty } from '@fti/domain/rows/descriptions';
import { MOVEMENT_TYPE_LABELS } from '@fti/domain/rows/stock';
import type { FindingKind } from '@fti/domain/wire/fleet';
import { MISSING_VALUE, type MovementFilter, type MovementTypeFilter } from '@fti/domain/wire/history';
import { getMemberName } from '@/data/queries/members';
import type { Snapshot } from '@/data/replica/snapshot';

export const TYPE_FILTER_LABELS: Record<MovementTypeFilter, string> = {
  adjustments: 'Adjusted or counted',
  losses: 'Losses',
  finds: 'Finds',
  ...MOVEMENT_TYPE_LABELS,
  transfers: 'Transferred in or out',
  returns: 'Returned to supplier',
};

/** The findings on Home that consist of movements. */
const FINDING_LABELS: Partial<Record<FindingKind, string>> = {
  issues_without_property: 'Recent issues with no property',
  large_adjustments: 'Large adjustments to review',
  large_drop_offs: 'Large drop-offs to count',
};

/** The filters that have a picker. */
export type FilterName = 'Location' | 'Person' | 'Part' | 'Property' | 'Job' | 'Type' | 'Dates';

interface FilterDefinition<Name> {
  /** The label of the filter's chip. */
  name: Name;
  fields: (keyof MovementFilter)[];
  /** Returns the chip's value, or undefined when the filter is not set. */
  describeValue: (filter: MovementFilter, snapshot: Snapshot) => string | undefined;
}

function describeBin(snapshot: Snapshot, binId: string): string {
  const bin = snapshot.getRow('bins', binId);
  return bin ? joinDetails(`Bin ${bin.code}`, describeLocation(snapshot, bin.location_id)) : 'One bin';
}

function describeDates({ from, to }: MovementFilter): string | undefined {
  if (from && to) return formatPeriod({ from, to });
  if (from) return `From ${formatLocalDate(from)}`;
  return to && `Until ${formatLocalDate(to)}`;
}

/** Only a link from a movement, a report or Home sets these. */
export const LINK_FILTERS: FilterDefinition<string>[] = [
  {
    name: 'Bin',
    fields: ['bin_id'],
    describeValue: ({ bin_id }, snapshot) => bin_id && describeBin(snapshot, bin_id),
  },
  {
    name: 'Vendor',
    fields: ['vendor'],
    describeValue: ({ vendor }) => (vendor === MISSING_VALUE ? 'No vendor' : vendor),
  },
  {
    name: 'Attention',
    fields: ['finding'],
    describeValue: ({ finding }) => finding && FINDING_LABELS[finding],
  },
  { name: 'Reason', fields: ['reason'], describeValue: ({ reason }) => reason && capitalizeText(reason) },
];

export const PICKER_FILTERS: FilterDefinition<FilterName>[] = [
  {
    name: 'Location',
    fields: ['location_id'],
    describeValue: ({ location_id }, snapshot) => location_id && describeLocation(snapshot, location_id),
  },
  {
    name: 'Person',
    fields: ['member_id'],
    describeValue: ({ member_id }, snapshot) => member_id && getMemberName(snapshot, member_id),
  },
  {
    name: 'Part',
    fields: ['product_id'],
    describeValue: ({ product_id }, snapshot) => product_id && describeProduct(snapshot, product_id),
  },
  {
    name: 'Property',
    fields: ['property_id'],
    describeValue: ({ property_id }, snapshot) =>
      property_id === MISSING_VALUE ? 'No property' : property_id && describeProperty(snapshot, property_id),
  },
  {
    name: 'Job',
    fields: ['job_number'],
    describeValue: ({ job_number }) =>
      job_number === MISSING_VALUE ? 'No job number' : job_number && `Job ${job_number}`,
  },
  { name: 'Type', fields: ['type'], describeValue: ({ type }) => type && TYPE_FILTER_LABELS[type] },
  { name: 'Dates', fields: ['from', 'to'], describeValue: describeDates },
];

export const FILTER_FIELDS = [...LINK_FILTERS, ...PICKER_FILTERS].flatMap(({ fields }) => fields);

/** Returns the changes that remove `fields` from a filter. */
export function buildClearedFields(fields: (keyof MovementFilter)[]): MovementFilter {
  return Object.fromEntries(fields.map((field) => [field, undefined]));
}

/** Reads the filter from the screen's address. It ignores a date or a type that is not valid. */
export function parseFilter(params: Partial<Record<string, string>>): MovementFilter {
  const isValid = (field: keyof MovementFilter, value: string): boolean => {
    if (field === 'from' || field === 'to') return isLocalDate(value);
    if (field === 'finding') return Object.keys(FINDING_LABELS).includes(value);
    return field !== 'type' || Object.keys(TYPE_FILTER_LABELS).includes(value);
  };
  return Object.fromEntries(
    FILTER_FIELDS.flatMap((field) => {
      const value = params[field];
      return value && isValid(field, value) ? [[field, value]] : [];
    }),
  );
}
