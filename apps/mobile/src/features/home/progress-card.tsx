import { listPartRequests, type PartRequest } from '@fti/domain/orders/part-requests';
import { describeRequestedPart, describeMissingLines } from '@fti/domain/orders/request-descriptions';
import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { formatCount } from '@fti/domain/primitives/text';
import { addDuration, type Timestamp } from '@fti/domain/primitives/time';
import type { HandoverAnswer } from '@fti/domain/rows/handovers';
import { router } from 'expo-router';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import PackageX from 'lucide-react-native/icons/package-x';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { listDisputes } from '@/data/queries/handovers';
import { listInstalledParts } from '@/data/queries/installations';
import { getAnswerBadge } from '@/shared/requests/handover-text';
import { RequestBadges } from '@/shared/requests/request-row';
import { getStageBadge } from '@/shared/requests/request-text';
import { Badge, type BadgeProps } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';

/** Longer than a weekend, so that Friday's answer is still there on Monday. */
const ENDED_SHOWN_DAYS = 3;

/** One badge for each label, as in "Asked: 2". */
function CountedBadges({ badges }: { badges: BadgeProps[] }): ReactNode {
  return groupByKey(badges, ({ label }) => label).map((group) => (
    <Badge key={group[0].label} {...group[0]} label={`${group[0].label}: ${group.length}`} />
  ));
}

function RequestsRow({ requests }: { requests: PartRequest[] }): ReactNode {
  const snapshot = useSnapshot();
  const [request] = requests;
  if (request && requests.length === 1) {
    return (
      <ListRow
        icon={HandHelping}
        title={`Requested ${describeRequestedPart(snapshot, request)}`}
        onPress={() => router.push(`/requests?selected=${request.id}`)}
      >
        <RequestBadges request={request} />
      </ListRow>
    );
  }
  return (
    <ListRow
      icon={HandHelping}
      title={formatCount(requests.length, 'request')}
      onPress={() => router.push('/requests')}
    >
      <CountedBadges badges={requests.map(({ stage }) => getStageBadge(stage))} />
    </ListRow>
  );
}

function DisputesRow({ disputes }: { disputes: HandoverAnswer[] }): ReactNode {
  const snapshot = useSnapshot();
  const [dispute] = disputes;
  if (dispute && disputes.length === 1) {
    return (
      <ListRow
        icon={PackageX}
        title={describeMissingLines(snapshot, dispute)}
        onPress={() => router.push(`/handovers?selected=${dispute.id}`)}
      >
        <Badge {...getAnswerBadge(dispute)} />
      </ListRow>
    );
  }
  return (
    <ListRow
      icon={PackageX}
      title={`${disputes.length} handovers with missing parts`}
      onPress={() => router.push('/handovers')}
    >
      <CountedBadges badges={disputes.map(getAnswerBadge)} />
    </ListRow>
  );
}

/** The serial numbers to add, and what the technician has asked of the managers, until a while after its answer. */
export function ProgressCard(): ReactNode {
  const snapshot = useSnapshot();
  const cutoff = addDuration(useNow(), { days: -ENDED_SHOWN_DAYS });
  const isCurrent = (endedAt: Timestamp | null): boolean => endedAt === null || endedAt > cutoff;
  const requests = listPartRequests(snapshot, snapshot.listRows('order_lines')).filter(({ endedAt }) =>
    isCurrent(endedAt),
  );
  const disputes = listDisputes(snapshot).filter(({ closed_at }) => isCurrent(closed_at));
  const missingSerialCount = listInstalledParts(snapshot, { missing: 'serial_numbers' }).reduce(
    (sum, part) => sum + part.missingCount,
    0,
  );
  if (missingSerialCount + requests.length + disputes.length === 0) return null;
  return (
    <RowGroup>
      {missingSerialCount > 0 && (
        <ListRow
          icon={ScanBarcode}
          title={`${formatCount(missingSerialCount, 'serial number')} to add`}
          onPress={() => router.push('/serial-numbers')}
        />
      )}
      {requests.length > 0 && <RequestsRow requests={requests} />}
      {disputes.length > 0 && <DisputesRow disputes={disputes} />}
    </RowGroup>
  );
}
