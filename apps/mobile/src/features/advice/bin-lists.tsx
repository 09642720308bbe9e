import { filterIdleBins, IDLE_AFTER_DAYS } from '@fti/domain/advice/idle-stock';
import { calculateValue, formatMoney, sumValues } from '@fti/domain/primitives/money';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { useBinsToCount } from '@/data/hooks/use-bins-to-count';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { getBinView, type BinView } from '@/data/queries/bins';
import { BinRow } from '@/shared/stock/bin-row';
import { EmptyState } from '@/ui/empty-state';
import { StatisticStrip } from '@/ui/figure';
import { Divider } from '@/ui/layout';
import { VirtualList } from '@/ui/virtual-list';

const BIN_LIST_PROPS = {
  getKey: ({ bin }: BinView): string => bin.id,
  renderItem: (view: BinView): ReactElement => <BinRow view={view} titleBy="product" />,
};

/** The bins that have not moved, the most valuable first. */
export function IdleStock({ locationId }: { locationId: string }): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const now = useNow();
  const views = filterIdleBins(snapshot.findRows('bins', { location_id: locationId }), now)
    .flatMap(({ id }) => getBinView(snapshot, id) ?? [])
    .map((view) => ({ ...view, value: calculateValue(view.bin.quantity, view.product.unit_cost) }))
    .sort((left, right) => right.value.cmp(left.value));
  const statistics = [
    { label: 'Bins', value: views.length.toLocaleString() },
    { label: 'Tied up', value: formatMoney(sumValues(views.map(({ value }) => value)), currency) },
  ];
  return (
    <>
      <StatisticStrip statistics={statistics} />
      <Divider />
      <VirtualList
        {...BIN_LIST_PROPS}
        items={views}
        empty={
          <EmptyState
            icon={CircleCheck}
            title="Everything moves"
            message={`Stock appears here after ${IDLE_AFTER_DAYS} days without a movement.`}
          />
        }
      />
    </>
  );
}

export function BinsToCount({ locationId }: { locationId: string }): ReactNode {
  return (
    <VirtualList
      {...BIN_LIST_PROPS}
      items={useBinsToCount(locationId)}
      empty={
        <EmptyState
          icon={CircleCheck}
          title="Nothing to count today"
          message="A new list appears tomorrow."
        />
      }
    />
  );
}
