import { formatMoney } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import {
  DIMENSIONS,
  getRowName,
  listDimensions,
  REPORTS,
  type Dimension,
  type ReportColumn,
  type ReportRow,
} from '@fti/domain/reports/definitions';
import { calculateShareTotal, type ReportPreview } from '@fti/domain/wire/reports';
import { router } from 'expo-router';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import type { ReactElement, ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { DataTable, type TableColumn } from '@/ui/data-table';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useIsDesk } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';
import { listRowMeasures } from './report-measures';
import { ReportTotals } from './report-totals';
import type { ReportView } from './report-view';
import { buildRowHref } from './row-href';

interface ReportRowsProps {
  view: ReportView;
  preview: ReportPreview;
}

const MAX_MEASURES_WITH_SHARE = 3;
const MONEY_COLUMN_WEIGHT = 1.3;
const COLUMN_WEIGHTS: Record<string, number> = {
  part: 2.6,
  address: 2,
  property: 1.6,
  vendor: 1.6,
  supplier: 1.8,
  document: 2,
  document_date: 1.3,
  unit: 0.6,
  location: 1.35,
  transferred: 1.45,
  transferred_value: 1.4,
  returned: 1.15,
  used: 0.8,
  lost: 0.8,
  opening_stock: 0.85,
  other: 0.85,
  opening_value: 1.45,
  opening_stock_value: 1.45,
  closing_value: 1.45,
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

function ReportTable({ view, preview }: ReportRowsProps): ReactNode {
  const { currency } = useOrganization();
  const { name, query } = view;
  const measures = listRowMeasures(view, preview);
  const isGrouped = query.group_by !== undefined;
  const hasRoomForShare =
    isGrouped && query.group_by !== 'part' && measures.length <= MAX_MEASURES_WITH_SHARE;
  const columns: TableColumn<ReportRow>[] = [
    ...listDimensions(name, query.group_by).flatMap((dimension) => listTextColumns(dimension, isGrouped)),
    ...(hasRoomForShare ? [buildShareColumn({ view, preview })] : []),
    ...measures.map((measure) => ({
      title: measure.label,
      weight: COLUMN_WEIGHTS[measure.key] ?? (measure.kind === 'money' ? MONEY_COLUMN_WEIGHT : undefined),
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
        onPressItem={(row) => router.push(buildRowHref(view, row))}
      />
    </>
  );
}

function ReportList({ view, preview }: ReportRowsProps): ReactNode {
  const { currency } = useOrganization();
  const { rankingKey } = REPORTS[view.name];
  const dimensions = listDimensions(view.name, view.query.group_by);
  const detailMeasures = listRowMeasures(view, preview).filter(({ key }) => key !== rankingKey);

  function renderRow(row: ReportRow): ReactElement {
    const names = dimensions.map((dimension) => getRowName(row, dimension));
    const details = [
      joinDetails(...names.slice(0, -1), String(row.address ?? row.document_date ?? '')),
      ...detailMeasures
        .filter(({ key }) => row[key] !== 0)
        .map((measure) => `${measure.label}: ${formatMeasure(row, measure, currency)}`),
    ];
    return (
      <ListRow
        title={names.at(-1) ?? ''}
        subtitle={details.filter(Boolean).join('\n')}
        trailing={<Text variant="heading">{formatMoney(Number(row[rankingKey]), currency)}</Text>}
        onPress={() => router.push(buildRowHref(view, row))}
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

/** A report's totals and rows. A row opens the records behind it. */
export function ReportRows(props: ReportRowsProps): ReactNode {
  return useIsDesk() ? <ReportTable {...props} /> : <ReportList {...props} />;
}
