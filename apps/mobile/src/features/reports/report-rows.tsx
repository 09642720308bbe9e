import { formatMoney } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import {
  DIMENSIONS,
  getRowName,
  listDimensions,
  listMeasures,
  REPORTS,
  type Dimension,
  type ReportColumn,
  type ReportRow,
} from '@fti/domain/reports/definitions';
import { buildRowFilter } from '@fti/domain/wire/report-row-filter';
import { calculateShareTotal, type ReportPreview } from '@fti/domain/wire/reports';
import { router } from 'expo-router';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import type { ReactElement, ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { buildInvestigationHref } from '@/shared/stock/investigation-link';
import { DataTable, type TableColumn } from '@/ui/data-table';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useIsDesk } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';
import { ReportTotals } from './report-totals';
import type { ReportView } from './report-view';

interface ReportRowsProps {
  view: ReportView;
  preview: ReportPreview;
}

const MONEY_COLUMN_WEIGHT = 1.3;
const COLUMN_WEIGHTS: Record<string, number> = {
  part: 2.6,
  address: 2,
  property: 1.6,
  vendor: 1.6,
  unit: 0.6,
};

const NO_ROWS = (
  <EmptyState
    icon={FileChartColumn}
    title="Nothing to report"
    message="Choose other dates or another location."
  />
);

function formatMeasure(row: ReportRow, { key, kind }: ReportColumn, currency: string): string {
  return kind === 'money' ? formatMoney(Number(row[key]), currency) : formatQuantity(Number(row[key]));
}

/** Beside quantities there is room for only one money column. The download has them all. */
function listShownMeasures({ name, query }: ReportView): ReportColumn[] {
  const measures = listMeasures(name, query.group_by);
  const hasQuantities = measures.some(({ kind }) => kind === 'quantity');
  return measures.filter(
    ({ key, kind }) => !hasQuantities || kind !== 'money' || key === REPORTS[name].rankingKey,
  );
}

function listTextColumns(dimension: Dimension, showsDetails: boolean): TableColumn<ReportRow>[] {
  return DIMENSIONS[dimension].columns
    .slice(0, showsDetails ? undefined : 1)
    .map(({ key, label }, index) => ({
      title: label,
      weight: COLUMN_WEIGHTS[key],
      getValue: (row) => (index === 0 ? getRowName(row, dimension) : (row[key] ?? '')),
    }));
}

/** Shows each row's percentage of the total, with a bar that is full for the first row, which is the largest. */
function buildShareColumn({ view, preview }: ReportRowsProps): TableColumn<ReportRow> {
  const { rankingKey } = REPORTS[view.name];
  const getValue = (row: ReportRow | undefined): number => Number(row?.[rankingKey]);
  const total = calculateShareTotal(preview, rankingKey);
  return {
    title: 'Share',
    weight: 1.6,
    getValue,
    render: (row) =>
      getValue(row) > 0 && (
        <Column fill gap="xs">
          <Text variant="caption" color="muted">
            {(getValue(row) / total).toLocaleString(undefined, { style: 'percent' })}
          </Text>
          <ProgressBar
            label="Compared with the largest"
            fraction={getValue(row) / getValue(preview.rows[0])}
          />
        </Column>
      ),
  };
}

/** Stock is valued at the catalog cost and movements at their own, so a location's value opens its parts instead. */
function openRow({ name, query }: ReportView, row: ReportRow): void {
  if (name === 'stock-value' && query.group_by === 'location')
    router.push(`/reporting?report=${name}&to=${query.to}&group_by=part&location_id=${row.location_id}`);
  else router.push(buildInvestigationHref(buildRowFilter(name, query, row)));
}

function ReportTable({ view, preview }: ReportRowsProps): ReactNode {
  const { currency } = useOrganization();
  const { name, query } = view;
  const isGrouped = query.group_by !== undefined;
  const hasRoomForShare = isGrouped && query.group_by !== 'part' && name !== 'reconciliation';
  const columns: TableColumn<ReportRow>[] = [
    ...listDimensions(name, query.group_by).flatMap((dimension) => listTextColumns(dimension, isGrouped)),
    ...(hasRoomForShare ? [buildShareColumn({ view, preview })] : []),
    ...listShownMeasures(view).map((measure) => ({
      title: measure.label,
      weight: measure.kind === 'money' ? MONEY_COLUMN_WEIGHT : undefined,
      isNumeric: true,
      getValue: (row: ReportRow) => Number(row[measure.key]),
      render: (row: ReportRow) => formatMeasure(row, measure, currency),
    })),
  ];
  return (
    <>
      <ReportTotals name={name} preview={preview} />
      <DataTable
        label={REPORTS[name].title}
        columns={columns}
        items={preview.rows}
        getKey={(row) => JSON.stringify(row)}
        empty={NO_ROWS}
        onPressItem={(row) => openRow(view, row)}
      />
    </>
  );
}

function ReportList({ view, preview }: ReportRowsProps): ReactNode {
  const { currency } = useOrganization();
  const { rankingKey } = REPORTS[view.name];
  const dimensions = listDimensions(view.name, view.query.group_by);
  const detailMeasures = listShownMeasures(view).filter(({ key }) => key !== rankingKey);

  function renderRow(row: ReportRow): ReactElement {
    const names = dimensions.map((dimension) => getRowName(row, dimension));
    const details = [
      joinDetails(...names.slice(0, -1), String(row.address ?? '')),
      ...detailMeasures.map((measure) => `${measure.label}: ${formatMeasure(row, measure, currency)}`),
    ];
    return (
      <ListRow
        title={names.at(-1) ?? ''}
        subtitle={details.filter(Boolean).join('\n')}
        trailing={<Text variant="heading">{formatMoney(Number(row[rankingKey]), currency)}</Text>}
        onPress={() => openRow(view, row)}
      />
    );
  }

  return (
    <VirtualList
      header={<ReportTotals name={view.name} preview={preview} />}
      items={preview.rows}
      getKey={(row) => JSON.stringify(row)}
      renderItem={renderRow}
      empty={NO_ROWS}
    />
  );
}

/** A report's totals and rows. A row opens the movements behind it. */
export function ReportRows(props: ReportRowsProps): ReactNode {
  return useIsDesk() ? <ReportTable {...props} /> : <ReportList {...props} />;
}
