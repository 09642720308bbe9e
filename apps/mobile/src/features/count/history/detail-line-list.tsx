import { formatSignedQuantity } from '@fti/domain/primitives/quantity';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { Badge } from '@/ui/badge';
import { DataTable, type TableColumn } from '@/ui/data-table';
import { Text } from '@/ui/text';
import { useIsDesk } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';
import { VarianceRow } from '../variance-row';
import { formatSignedMoney, getVarianceColor, getVarianceValue } from '../variances';
import type { DetailLine } from './detail-lines';

function renderVariance({ variance, needsRecount }: DetailLine): ReactElement {
  if (needsRecount) return <Badge label="Recount" tone="warning" />;
  return (
    <Text variant="label" color={getVarianceColor(variance)}>
      {formatSignedQuantity(variance)}
    </Text>
  );
}

function buildColumns(currency: string): TableColumn<DetailLine>[] {
  return [
    { title: 'Shelf', weight: 0.8, getValue: (line) => line.shelfCode },
    { title: 'Part', weight: 3, getValue: (line) => line.productName },
    { title: 'Expected', weight: 1.2, isNumeric: true, getValue: (line) => line.expected },
    { title: 'Counted', weight: 1.1, isNumeric: true, getValue: (line) => line.counted },
    {
      title: 'First variance',
      weight: 1.2,
      isNumeric: true,
      getValue: (line) => line.firstVariance,
      render: (line) => formatSignedQuantity(line.firstVariance),
    },
    {
      title: 'Variance now',
      weight: 1.2,
      isNumeric: true,
      getValue: (line) => line.variance,
      render: renderVariance,
    },
    {
      title: 'Value',
      weight: 1.2,
      isNumeric: true,
      getValue: getVarianceValue,
      render: (line) => (line.needsRecount ? '' : formatSignedMoney(getVarianceValue(line), currency)),
    },
    {
      title: 'What happened later',
      weight: 3.5,
      getValue: (line) => line.notes.join(),
      render: (line) => (
        <Text variant="detail" color="muted">
          {line.notes.join('\n')}
        </Text>
      ),
    },
  ];
}

function openBin({ binId }: DetailLine): void {
  router.push(`/bins/${binId}`);
}

function renderLineRow(line: DetailLine): ReactElement {
  const firstVarianceNotes =
    line.firstVariance === line.variance
      ? []
      : [`First variance ${formatSignedQuantity(line.firstVariance)}`];
  return (
    <VarianceRow line={line} notes={[...firstVarianceNotes, ...line.notes]} onPress={() => openBin(line)} />
  );
}

/** Rows on a phone, a sortable table at desk size. A count always has a line. */
export function DetailLineList({ lines, header }: { lines: DetailLine[]; header: ReactElement }): ReactNode {
  const { currency } = useOrganization();
  const isDesk = useIsDesk();
  const listProps = { items: lines, getKey: (line: DetailLine) => line.key, empty: <></> };
  if (!isDesk) return <VirtualList {...listProps} header={header} renderItem={renderLineRow} />;
  return (
    <>
      {header}
      <DataTable {...listProps} label="Counted bins" columns={buildColumns(currency)} onPressItem={openBin} />
    </>
  );
}
