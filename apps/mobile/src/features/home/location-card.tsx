import { isRated } from '@fti/domain/fleet/rated-locations';
import { isLowBin } from '@fti/domain/ledger/bins';
import { isAwaitingDelivery } from '@fti/domain/orders/delivery';
import { formatCount } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import { needsCountAfterChangeOfHands } from '@fti/domain/score/change-of-hands';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useBinsToCount } from '@/data/hooks/use-bins-to-count';
import { useClient, useSnapshot, useSnapshotSelector } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { hasUnfinishedCount, listRecountBins } from '@/data/queries/counts';
import { getLocationGlyph } from '@/shared/pickers/location-picker';
import { describeLastCount } from '@/shared/score/location-descriptions';
import { useStockState } from '@/shared/score/use-stock-state';
import { StatisticStrip } from '@/ui/figure';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';
import { ScoreBadge } from '@/ui/score-badge';

interface CountState {
  isCounting: boolean;
  isNewlyAssigned: boolean;
  dueCount: number;
}

function describeCountPrompt({
  isCounting,
  isNewlyAssigned,
  dueCount,
}: CountState): { title: string; subtitle?: string } | undefined {
  if (isCounting) return { title: 'Finish your count' };
  if (isNewlyAssigned) return { title: 'Count what you took over', subtitle: 'This van has changed hands' };
  return dueCount > 0 ? { title: `${formatCount(dueCount, 'bin')} to count today` } : undefined;
}

export function LocationCard({ location }: { location: Location }): ReactNode {
  const snapshot = useSnapshot();
  const { replica } = useClient();
  // Drafts are not in the snapshot, but the selector also runs whenever Home is shown again.
  const isCounting = useSnapshotSelector(() => hasUnfinishedCount(replica, location.id));
  const stock = useStockState(location.id);
  const filter = { location_id: location.id };
  const lowBinCount = snapshot.findRows('bins', filter).filter(isLowBin).length;
  const deliveryCount = snapshot.findRows('orders', filter).filter(isAwaitingDelivery).length;
  const receiptCount = snapshot
    .findRows('receipts', filter)
    .filter(({ status }) => status !== 'accepted').length;
  const dueCount = new Set([
    ...listRecountBins(snapshot, location.id),
    ...useBinsToCount(location.id).map(({ bin }) => bin),
  ]).size;
  const isNewlyAssigned = needsCountAfterChangeOfHands(location, useNow()) && stock.hasStock;
  const countPrompt = describeCountPrompt({ isCounting, isNewlyAssigned, dueCount });
  return (
    <RowGroup>
      <ListRow
        icon={getLocationGlyph(location.kind)}
        title={location.name}
        subtitle={describeLastCount(location, stock)}
        trailing={<ScoreBadge score={location.score} isRated={isRated(location, stock)} />}
        onPress={() => router.push(`/locations/${location.id}`)}
      />
      <StatisticStrip
        statistics={[
          {
            label: lowBinCount === 1 ? 'Low bin' : 'Low bins',
            value: String(lowBinCount),
            color: lowBinCount > 0 ? 'warning' : 'text',
            onPress: () => router.push(`/locations/${location.id}?view=low`),
          },
          {
            label: deliveryCount === 1 ? 'Pending delivery' : 'Pending deliveries',
            value: String(deliveryCount),
            onPress: () => router.push('/receive'),
          },
          {
            label: receiptCount === 1 ? 'Unparsed receipt' : 'Unparsed receipts',
            value: String(receiptCount),
            color: receiptCount > 0 ? 'warning' : 'text',
            onPress: () => router.push(`/receipts?location=${location.id}`),
          },
        ]}
      />
      {countPrompt && (
        <ListRow
          icon={ClipboardList}
          {...countPrompt}
          onPress={() => router.push(`/count?location=${location.id}`)}
        />
      )}
    </RowGroup>
  );
}
