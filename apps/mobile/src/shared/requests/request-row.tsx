import { isOpenRequest, listPartRequests, type PartRequest } from '@fti/domain/orders/part-requests';
import { describeRequestedPart } from '@fti/domain/orders/request-descriptions';
import { addQuantities, formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import { describeLocation } from '@fti/domain/rows/descriptions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { Badge, PendingBadge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { PagedRowGroup } from '@/ui/paged-row-group';
import { Section } from '@/ui/panel';
import { UrgentBadge } from './line-request-badges';
import { getStageBadge } from './request-text';

/** Returns undefined while the stage is true of the whole quantity. */
function describeShortfall({ qty, arrivedQuantity, openQuantity }: PartRequest): string | undefined {
  const describeShare = (quantity: number): string => `${formatQuantity(quantity)} of ${formatQuantity(qty)}`;
  if (arrivedQuantity > 0 && arrivedQuantity < qty) return `${describeShare(arrivedQuantity)} arrived`;
  const orderedQuantity = addQuantities(arrivedQuantity, openQuantity);
  return orderedQuantity > 0 && orderedQuantity < qty
    ? `Lowered to ${describeShare(orderedQuantity)}`
    : undefined;
}

export function RequestBadges({ request }: { request: PartRequest }): ReactNode {
  const isPending = useSnapshot().pendingCommands.some(({ client_id }) => client_id === request.id);
  const shortfall = describeShortfall(request);
  return (
    <>
      <Badge {...getStageBadge(request.stage)} />
      {request.is_urgent && isOpenRequest(request) && <UrgentBadge />}
      {shortfall && <Badge label={shortfall} tone="warning" />}
      {isPending && <PendingBadge />}
    </>
  );
}

export function RequestRow({ request, onPress }: { request: PartRequest; onPress: () => void }): ReactNode {
  const snapshot = useSnapshot();
  return (
    <ListRow
      title={describeRequestedPart(snapshot, request)}
      subtitle={joinDetails(
        describeLocation(snapshot, request.line.location_id),
        request.member_id !== snapshot.actor.memberId && getMemberName(snapshot, request.member_id),
        request.job_number && `Job ${request.job_number}`,
        formatDateTime(request.requested_at),
      )}
      onPress={onPress}
    >
      <RequestBadges request={request} />
    </ListRow>
  );
}

/** The open requests for a part. It renders nothing without any. */
export function OpenRequests({ productId }: { productId: string }): ReactNode {
  const snapshot = useSnapshot();
  const requests = listPartRequests(snapshot, snapshot.listRows('order_lines')).filter(
    (request) => request.productId === productId && isOpenRequest(request),
  );
  if (requests.length === 0) return null;
  return (
    <Section title="Already requested">
      <PagedRowGroup>
        {requests.map((request) => (
          <RequestRow
            key={request.id}
            request={request}
            onPress={() => router.push(`/requests?selected=${request.id}`)}
          />
        ))}
      </PagedRowGroup>
    </Section>
  );
}
