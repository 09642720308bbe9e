import { isLowBin } from '@fti/domain/ledger/bins';
import type { Location } from '@fti/domain/rows/locations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { LOCATION_GLYPHS } from '@/shared/pickers/location-picker';
import { describeLastCount } from '@/shared/score/location-descriptions';
import { StatisticStrip } from '@/ui/figure';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';
import { ScoreBadge } from '@/ui/score-badge';

export function LocationCard({ location }: { location: Location }): ReactNode {
  const snapshot = useSnapshot();
  const filter = { location_id: location.id };
  const lowBinCount = snapshot.findRows('bins', filter).filter(isLowBin).length;
  const deliveryCount = snapshot
    .findRows('orders', filter)
    .filter(({ status }) => status === 'sent' || status === 'partially_received').length;
  const receiptCount = snapshot
    .findRows('receipts', filter)
    .filter(({ status }) => status !== 'accepted').length;
  return (
    <RowGroup>
      <ListRow
        icon={LOCATION_GLYPHS[location.kind]}
        title={location.name}
        subtitle={describeLastCount(location)}
        trailing={<ScoreBadge score={location.score} />}
        onPress={() => router.push(`/locations/${location.id}`)}
      />
      <StatisticStrip
        statistics={[
          {
            label: 'Low bins',
            value: String(lowBinCount),
            color: lowBinCount > 0 ? 'warning' : 'text',
            onPress: () => router.push(`/locations/${location.id}?view=low`),
          },
          {
            label: 'Pending deliveries',
            value: String(deliveryCount),
            onPress: () => router.push('/receive'),
          },
          {
            label: 'Unparsed receipts',
            value: String(receiptCount),
            color: receiptCount > 0 ? 'warning' : 'text',
            onPress: () => router.push('/receipts'),
          },
        ]}
      />
    </RowGroup>
  );
}
