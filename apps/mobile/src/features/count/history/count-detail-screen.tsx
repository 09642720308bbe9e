import { joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { CountDetail } from '@fti/domain/wire/counts';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { getMemberName } from '@/data/queries/members';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { StatisticStrip } from '@/ui/figure';
import { Column, Row } from '@/ui/layout';
import { RowGroup } from '@/ui/panel';
import { QueryState } from '@/ui/query-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { summarizeVariances } from '../variances';
import { getCountStatus } from './count-status';
import { DetailCauses } from './detail-causes';
import { DetailLineList } from './detail-line-list';
import { listDetailLines } from './detail-lines';
import { MarkOpeningStockRow } from './mark-opening-stock-row';
import { useCountDetail } from './use-count-detail';

function CountDetails({ detail, onChange }: { detail: CountDetail; onChange: () => void }): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const now = useNow();
  const lines = useMemo(() => listDetailLines(snapshot, detail), [snapshot, detail]);
  const { count } = detail;
  const header = (
    <Column padding="lg" gap="md">
      <Row>
        <Badge {...getCountStatus(count, now)} />
        <Text variant="detail" color="muted">
          {count.confirmed_at
            ? formatDateTime(count.confirmed_at)
            : 'The variances were seen, but no stock changed.'}
        </Text>
      </Row>
      <RowGroup>
        <StatisticStrip statistics={summarizeVariances(lines, currency)} />
        {detail.can_mark_opening_stock && <MarkOpeningStockRow countId={count.id} onMarked={onChange} />}
      </RowGroup>
      <DetailCauses detail={detail} lines={lines} />
    </Column>
  );
  return <DetailLineList lines={lines} header={header} />;
}

export function CountDetailScreen(): ReactNode {
  const snapshot = useSnapshot();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch } = useCountDetail(id);
  const count = data?.count;
  return (
    <Screen
      title={count ? `Count of ${describeLocation(snapshot, count.location_id)}` : 'Count'}
      subtitle={
        count && joinDetails(getMemberName(snapshot, count.member_id), formatDateTime(count.started_at))
      }
      layout="fill"
      isWide
      footer={
        count?.confirmed_at === null && (
          <Button label="Count again" onPress={() => router.push(`/count?location=${count.location_id}`)} />
        )
      }
    >
      {data ? (
        <CountDetails detail={data} onChange={refetch} />
      ) : (
        <QueryState subject="the count" error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
