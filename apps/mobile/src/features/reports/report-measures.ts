import { listMeasures, REPORTS, type ReportColumn, type ReportName } from '@fti/domain/reports/definitions';
import type { ReportPreview } from '@fti/domain/wire/reports';
import type { ReportView } from './report-view';

/** These flows are 0 in most months, and then only the download has them. */
const RARE_KEYS = ['opening_stock', 'opening_stock_value', 'other', 'other_value'];

function selectShownMeasures(
  name: ReportName,
  measures: ReportColumn[],
  { rows, totals }: ReportPreview,
): ReportColumn[] {
  const { shownKeys = measures.map(({ key }) => key) } = REPORTS[name];
  return shownKeys
    .flatMap((shownKey) => measures.filter(({ key }) => key === shownKey))
    .filter(({ key }) => !RARE_KEYS.includes(key) || [totals, ...rows].some((row) => row[key]));
}

export function listTotalMeasures(name: ReportName, preview: ReportPreview): ReportColumn[] {
  const moneyMeasures = REPORTS[name].measures.filter(({ kind }) => kind === 'money');
  return selectShownMeasures(name, moneyMeasures, preview);
}

/** Beside quantities there is room for only one money column. The download has them all. */
export function listRowMeasures({ name, query }: ReportView, preview: ReportPreview): ReportColumn[] {
  const measures = selectShownMeasures(name, listMeasures(name, query.group_by), preview);
  const hasQuantities = measures.some(({ kind }) => kind === 'quantity');
  return measures.filter(
    ({ key, kind }) => !hasQuantities || kind !== 'money' || key === REPORTS[name].rankingKey,
  );
}
