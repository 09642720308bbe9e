import { canManagerApply } from '@fti/domain/commands/rejections/apply-rejection';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import { RETENTION_DAYS } from '@fti/domain/rows/tables';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { listRejectedChanges, type RejectedChange } from '@/data/queries/rejections';
import { RouteFilterChip } from '@/shared/route-filter-chip';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen, ScrollColumn } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { SplitView } from '@/ui/split-view';
import { useIsDesk } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';
import { ApplyButton, RejectionDetail } from './rejection-detail';
import { describeRejectionReason, RejectionStatus } from './rejection-status';

type RejectionView = 'all' | 'open' | 'discarded';

const VIEW_OPTIONS: ChoiceOption<RejectionView>[] = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'discarded', label: 'Discarded' },
];

interface RejectionListProps {
  changes: RejectedChange[];
  view: RejectionView;
  /** Narrows the list to one member's changes. */
  memberId: string | undefined;
  selectedId: string | undefined;
}

function RejectionList({ changes, view, memberId, selectedId }: RejectionListProps): ReactNode {
  const snapshot = useSnapshot();
  return (
    <>
      <Column padding="md">
        <Choice
          label="Status"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
      </Column>
      {memberId && <RouteFilterChip param="member" value={getMemberName(snapshot, memberId)} />}
      <Divider />
      <VirtualList
        items={changes
          .filter(({ result }) => !memberId || result.member_id === memberId)
          .filter(({ result }) => view === 'all' || view === (result.resolution ?? 'open'))}
        getKey={({ result }) => result.id}
        renderItem={({ result, description, occurredAt }) => (
          <ListRow
            title={description}
            subtitle={`${describeRejectionReason(result)}\n${joinDetails(getMemberName(snapshot, result.member_id), formatDateTime(occurredAt))}`}
            isSelected={result.id === selectedId}
            onPress={() => router.setParams({ selected: result.id })}
          >
            <RejectionStatus result={result} />
          </ListRow>
        )}
        empty={
          <EmptyState
            icon={CircleCheck}
            title={view === 'all' ? 'Nothing was rejected' : `No ${view} rejections`}
            message={`A change that could not be recorded appears here, and stays for ${RETENTION_DAYS} days after it is dealt with.`}
          />
        }
      />
    </>
  );
}

function clearSelection(): void {
  router.setParams({ selected: undefined });
}

export function RejectionsScreen(): ReactNode {
  const snapshot = useSnapshot();
  const isDesk = useIsDesk();
  const {
    view = 'all',
    member,
    selected,
  } = useLocalSearchParams<{ view?: RejectionView; member?: string; selected?: string }>();
  const changes = useMemo(() => listRejectedChanges(snapshot), [snapshot]);
  const openCount = changes.filter(({ result }) => result.resolution === null).length;
  const change = changes.find(({ result }) => result.id === selected);
  const applyButton = change && canManagerApply(change.result) && (
    <ApplyButton key={selected} result={change.result} />
  );
  const detail = change ? (
    <ScrollColumn>
      <RejectionDetail change={change} />
      {applyButton}
    </ScrollColumn>
  ) : (
    changes.length > 0 && (
      <EmptyState
        icon={TriangleAlert}
        title="Choose a change"
        message="See why it was rejected and what became of it."
      />
    )
  );
  return (
    <Screen isWide layout="fill" title="Rejected changes" subtitle={`${openCount} open`}>
      <SplitView
        list={<RejectionList changes={changes} view={view} memberId={member} selectedId={selected} />}
        detail={detail}
        onClose={clearSelection}
      />
      {change && !isDesk && (
        <Sheet title="Rejected change" footer={applyButton} onClose={clearSelection}>
          <RejectionDetail change={change} />
        </Sheet>
      )}
    </Screen>
  );
}
