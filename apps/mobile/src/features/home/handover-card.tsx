import { describeParts } from '@fti/domain/orders/request-descriptions';
import { formatCount } from '@fti/domain/primitives/text';
import { addDuration } from '@fti/domain/primitives/time';
import { describeLocation } from '@fti/domain/rows/descriptions';
import { router } from 'expo-router';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { listHandovers } from '@/data/queries/handovers';
import { getMemberName } from '@/data/queries/members';
import { HandoverButtons } from '@/shared/requests/handover-buttons';
import { Badge } from '@/ui/badge';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';

const SHOWN_DAYS = 7;

/** The newest handover that nobody has answered. The next one takes its place. */
export function HandoverCard(): ReactNode {
  const snapshot = useSnapshot();
  const cutoff = addDuration(useNow(), { days: -SHOWN_DAYS });
  const [handover, ...otherHandovers] = listHandovers(snapshot).filter(
    ({ answer, movement }) => !answer && movement.received_at > cutoff,
  );
  if (!handover) return null;
  const { id, movement, lines } = handover;
  const sender = getMemberName(snapshot, movement.member_id);
  return (
    <RowGroup>
      <ListRow
        icon={PackageOpen}
        title={describeParts(snapshot, lines)}
        subtitle={`${sender} put this on ${describeLocation(snapshot, movement.location_id)}`}
        onPress={() => router.push(`/handovers?selected=${id}`)}
      >
        {otherHandovers.length > 0 && (
          <Badge label={`${formatCount(otherHandovers.length, 'more handover')} to check`} />
        )}
      </ListRow>
      <Column padding="sm" gap="sm">
        <HandoverButtons key={id} handover={handover} />
      </Column>
    </RowGroup>
  );
}
