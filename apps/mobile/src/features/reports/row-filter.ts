import { REPORTS, type ReportName, type ReportRow } from '@fti/domain/reports/definitions';
import { NO_PROPERTY, type MovementFilter, type MovementTypeFilter } from '@fti/domain/wire/history';
import type { ReportView } from './report-view';

const ROW_FIELDS = [
  'location_id',
  'member_id',
  'product_id',
  'property_id',
  'job_number',
  'reason',
  'vendor',
] as const;

const TYPES_BY_REPORT: Partial<Record<ReportName, MovementTypeFilter>> = {
  usage: 'issue',
  losses: 'adjustments',
  purchases: 'receipt_scan',
};

/** Returns the filter that lists the movements behind `row`. */
export function buildRowFilter({ name, query }: ReportView, row: ReportRow): MovementFilter {
  const rowFields = ROW_FIELDS.filter((field) => row[field]).map(
    (field) => [field, String(row[field])] as const,
  );
  return {
    location_id: query.location_id,
    ...Object.fromEntries(rowFields),
    ...(row.property_id === null && { property_id: NO_PROPERTY }),
    type: TYPES_BY_REPORT[name],
    from: REPORTS[name].isPointInTime ? undefined : query.from,
    to: query.to,
  };
}
