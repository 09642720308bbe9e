import { formatMoney } from '@fti/domain/primitives/money';
import { formatSignedQuantity } from '@fti/domain/primitives/quantity';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { RowReader } from '@fti/domain/rows/row-store';
import { isAdjustmentGroup, type MovementFilter, type MovementTotals } from '@fti/domain/wire/history';
import type { ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useReportPreview } from '@/shared/use-report-preview';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useSortOrder } from '@/ui/use-sort-order';
import type { Investigation } from './use-investigation';

function describeQuantity(
  rows: RowReader,
  { product_id, bin_id }: MovementFilter,
  quantity: number,
): string | undefined {
  const product = getCurrentRow(
    rows,
    'products',
    product_id ?? rows.getRow('bins', bin_id ?? '')?.product_id ?? '',
  );
  return product && `${formatSignedQuantity(quantity)} ${product.unit}`;
}

/** For example "In $20.00 · Out $180.00". Undefined when the total is one of the two. */
function describeDirections(
  { type }: MovementFilter,
  { in_value, out_value }: MovementTotals,
  currency: string,
): string | undefined {
  if (in_value === 0 || out_value === 0) return undefined;
  const [inLabel, outLabel] = isAdjustmentGroup(type) ? ['Found', 'Lost'] : ['In', 'Out'];
  return joinDetails(
    `${inLabel} ${formatMoney(in_value, currency)}`,
    `${outLabel} ${formatMoney(out_value, currency)}`,
  );
}

function describeRowCount(loadedCount: number, hasMore: boolean, totalCount: number | undefined): string {
  if (!hasMore) return formatCount(loadedCount, 'movement');
  const loadedText = loadedCount.toLocaleString();
  return totalCount === undefined
    ? `The first ${loadedText}`
    : `${loadedText} of ${formatCount(totalCount, 'movement')}`;
}

interface TotalsFooterProps {
  filter: MovementFilter;
  investigation: Investigation;
}

/** Sums every movement that matches `filter`, loaded or not, and loads the next page. */
export function TotalsFooter({ filter, investigation }: TotalsFooterProps): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const isSorted = useSortOrder() !== undefined;
  const { data: entries = [], error, isLoadingMore, loadMore } = investigation;
  const { data: totals, error: totalsError } = useReportPreview<MovementTotals>('movements', { ...filter });
  const totalText =
    totals &&
    joinDetails(
      `Total ${formatMoney(totals.value, currency)}`,
      totals.quantity !== null && describeQuantity(snapshot, filter, totals.quantity),
    );
  return (
    <>
      <ErrorNotice message={error} />
      <Row justify="space-between">
        <Column fill role="group" aria-label="Totals">
          <Text variant="label">
            {totalText ?? (totalsError ? 'Could not load the total' : 'Adding up…')}
          </Text>
          <Text variant="detail" color="muted">
            {joinDetails(
              describeRowCount(entries.length, loadMore !== undefined, totals?.movement_count),
              totals && describeDirections(filter, totals, currency),
            )}
          </Text>
        </Column>
        {loadMore && (
          <Button
            label={isSorted ? 'Show more' : 'Show older'}
            variant="secondary"
            shape="compact"
            isBusy={isLoadingMore}
            onPress={loadMore}
          />
        )}
      </Row>
    </>
  );
}
