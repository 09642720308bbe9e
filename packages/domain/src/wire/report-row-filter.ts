import { REPORTS, type ReportName, type ReportRow } from '../reports/definitions';
import { MISSING_VALUE, type MovementFilter, type MovementTypeFilter } from './history';
import type { ReportQuery } from './reports';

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
export function buildRowFilter(name: ReportName, query: ReportQuery, row: ReportRow): MovementFilter {
  const rowFields = ROW_FIELDS.filter((field) => field in row).map(
    (field) => [field, String(row[field] ?? MISSING_VALUE)] as const,
  );
  return {
    location_id: query.location_id,
    ...Object.fromEntries(rowFields),
    type: TYPES_BY_REPORT[name],
    from: REPORTS[name].isPointInTime ? undefined : query.from,
    to: query.to,
  };
}
