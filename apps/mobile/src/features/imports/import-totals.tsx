import { formatMoney } from '@fti/domain/primitives/money';
import type { ImportPreview } from '@fti/domain/wire/imports';
import type { ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { StatisticStrip, type Statistic } from '@/ui/figure';
import { DetailRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';
import { useIsDesk } from '@/ui/theme';

/** A longer number does not fit in a quarter of a phone's width. */
const MAX_COUNT_IN_PHONE_ROW = 9999;

export function ImportTotals({ preview }: { preview: ImportPreview }): ReactNode {
  const { currency } = useOrganization();
  const { row_counts: counts, options, new_product_count, opening_stock_value } = preview;
  const newLocationCount = options.create_locations ? preview.unknown_locations.length : 0;
  const statistics: Statistic[] = [
    { label: 'New', value: counts.created.toLocaleString() },
    { label: 'Changed', value: counts.changed.toLocaleString() },
    { label: 'Same', value: counts.unchanged.toLocaleString() },
    {
      label: 'Skipped',
      value: counts.skipped.toLocaleString(),
      color: counts.skipped > 0 ? 'warning' : undefined,
    },
  ];
  const fitsOneRow = useIsDesk() || Math.max(...Object.values(counts)) <= MAX_COUNT_IN_PHONE_ROW;
  return (
    <RowGroup>
      <StatisticStrip statistics={fitsOneRow ? statistics : statistics.slice(0, 2)} />
      {!fitsOneRow && <StatisticStrip statistics={statistics.slice(2)} />}
      {options.kind === 'bins' && new_product_count > 0 && (
        <DetailRow label="New parts" value={new_product_count.toLocaleString()} />
      )}
      {newLocationCount > 0 && <DetailRow label="New locations" value={newLocationCount.toLocaleString()} />}
      {opening_stock_value !== 0 && (
        <DetailRow label="Opening stock" value={formatMoney(opening_stock_value, currency)} />
      )}
    </RowGroup>
  );
}
