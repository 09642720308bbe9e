import type { ReportRow } from '@fti/domain/reports/definitions';
import { MISSING_VALUE } from '@fti/domain/wire/history';
import { buildInvestigationHref } from '@fti/domain/wire/investigation-link';
import { buildRowFilter } from '@fti/domain/wire/report-row-filter';
import type { Href } from 'expo-router';
import { UNGROUPED, type ReportParams, type ReportView } from './report-view';

function buildReportHref({ name, query }: ReportView, changes: ReportParams): Href {
  const params = Object.entries({ report: name, ...query, ...changes }).filter(([, value]) => value);
  return { pathname: '/reporting', params: Object.fromEntries(params) };
}

/** Credits and open orders are not movements, so a supplier or a location opens its documents. */
function buildSpendHref(view: ReportView, row: ReportRow): Href {
  if (row.document_type === 'purchase_order') return `/orders?purchase_order=${row.document_id}`;
  if ('document_id' in row) return `/${row.document_type}s/${row.document_id}`;
  return 'supplier' in row
    ? buildReportHref(view, { group_by: 'document', supplier: String(row.supplier ?? MISSING_VALUE) })
    : buildReportHref(view, { group_by: UNGROUPED, location_id: String(row.location_id) });
}

/** Returns the address of the records behind `row`. */
export function buildRowHref(view: ReportView, row: ReportRow): Href {
  const { name, query } = view;
  if (name === 'spend') return buildSpendHref(view, row);
  // Stock is valued at the catalog cost and movements at their own, so a location's value opens its parts instead.
  if (name === 'stock-value' && query.group_by === 'location')
    return buildReportHref(view, { group_by: 'part', location_id: String(row.location_id) });
  return buildInvestigationHref(buildRowFilter(name, query, row));
}
