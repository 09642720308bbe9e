import { formatMoney } from '@fti/domain/primitives/money';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { CountSummary } from '@fti/domain/wire/counts';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement, ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { getMemberName } from '@/data/queries/members';
import { Badge } from '@/ui/badge';
import { DataTable, type TableColumn } from '@/ui/data-table';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useIsDesk } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';
import { getCountStatus, type CountStatus } from './count-status';

interface CountView extends CountSummary {
  locationName: string;
  memberName: string;
  timeText: string;
  valueText: string;
  status: CountStatus;
}

const EMPTY_STATE = (
  <EmptyState
    icon={ClipboardList}
    title="No counts yet"
    message="Start one, or ask a technician to count their van. It appears here once it is submitted."
  />
);

function renderBadges({ status, recount_count, revised_count }: CountView): ReactElement {
  return (
    <Row wrap fill gap="xs">
      <Badge {...status} />
      {recount_count > 0 && <Badge label={formatCount(recount_count, 'recount')} tone="warning" />}
      {revised_count > 0 && <Badge label={`${revised_count} changed`} tone="warning" />}
    </Row>
  );
}

function openCount({ id }: CountView): void {
  router.push(`/counts/${id}`);
}

const COLUMNS: TableColumn<CountView>[] = [
  {
    title: 'Counted',
    weight: 1.4,
    getValue: (count) => count.started_at,
    render: (count) => count.timeText,
  },
  { title: 'Location', weight: 1.4, getValue: (count) => count.locationName },
  { title: 'By', weight: 1.4, getValue: (count) => count.memberName },
  { title: 'Status', weight: 2, getValue: (count) => count.status.label, render: renderBadges },
  { title: 'Bins', weight: 0.7, isNumeric: true, getValue: (count) => count.line_count },
  { title: 'Variances', isNumeric: true, getValue: (count) => count.variance_count },
  {
    title: 'Value',
    isNumeric: true,
    getValue: (count) => count.variance_value,
    render: (count) => count.valueText,
  },
];

function renderCountRow(count: CountView): ReactElement {
  const author = joinDetails(count.memberName, count.timeText);
  const totals = joinDetails(
    formatCount(count.line_count, 'bin'),
    formatCount(count.variance_count, 'variance'),
  );
  return (
    <ListRow
      title={count.locationName}
      subtitle={`${author}\n${totals}`}
      trailing={
        <Text variant="heading" color={count.variance_count > 0 ? 'text' : 'muted'}>
          {count.valueText}
        </Text>
      }
      onPress={() => openCount(count)}
    >
      {renderBadges(count)}
    </ListRow>
  );
}

/** Rows on a phone, a sortable table at desk size. It fills its parent. */
export function CountList({
  counts,
  empty = EMPTY_STATE,
}: {
  counts: CountSummary[];
  empty?: ReactElement;
}): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const now = useNow();
  const isDesk = useIsDesk();
  const items = counts.map((count): CountView => ({
    ...count,
    locationName: describeLocation(snapshot, count.location_id),
    memberName: getMemberName(snapshot, count.member_id),
    timeText: formatDateTime(count.started_at),
    valueText: formatMoney(count.variance_value, currency),
    status: getCountStatus(count, now),
  }));
  const listProps = { items, getKey: (count: CountView) => count.id, empty };
  return isDesk ? (
    <DataTable {...listProps} label="Counts" columns={COLUMNS} onPressItem={openCount} />
  ) : (
    <VirtualList {...listProps} renderItem={renderCountRow} />
  );
}
