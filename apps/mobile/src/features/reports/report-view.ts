import {
  getRowName,
  REPORT_NAMES,
  REPORTS,
  type Dimension,
  type ReportName,
} from '@fti/domain/reports/definitions';
import { formatLocalDate, formatPeriod, validatePeriod, type Period } from '@fti/domain/reports/period';
import { MISSING_VALUE } from '@fti/domain/wire/history';
import type { ReportQuery } from '@fti/domain/wire/reports';

/** The `group_by` parameter for one row per combination of the report's dimensions. */
export const UNGROUPED = 'none';

export type ReportParams = Partial<Record<keyof ReportQuery | 'report', string>>;

export interface ReportView {
  name: ReportName;
  query: ReportQuery;
}

/** Reads the screen's address. A parameter that is absent or not valid gets its default. */
export function parseReportView(params: ReportParams, defaultPeriod: Period): ReportView {
  const name = REPORT_NAMES.find((reportName) => reportName === params.report) ?? 'usage';
  const { dimensions } = REPORTS[name];
  const period = { from: params.from ?? params.to ?? '', to: params.to ?? '' };
  const dimension = dimensions.find((candidate) => candidate === params.group_by) ?? dimensions[0];
  return {
    name,
    query: {
      ...(validatePeriod(period) ? defaultPeriod : period),
      group_by: params.group_by === UNGROUPED ? undefined : dimension,
      location_id: params.location_id,
      supplier: dimensions.includes('supplier') ? params.supplier : undefined,
    },
  };
}

export function describeDates({ name, query }: ReportView): string {
  return REPORTS[name].isPointInTime ? `On ${formatLocalDate(query.to)}` : formatPeriod(query);
}

export function describeGrouping(groupBy: Dimension | undefined): string {
  return groupBy ? `By ${groupBy}` : 'Full detail';
}

export function describeSupplierFilter({ query: { supplier } }: ReportView): string | undefined {
  return supplier && getRowName({ supplier: supplier === MISSING_VALUE ? null : supplier }, 'supplier');
}
