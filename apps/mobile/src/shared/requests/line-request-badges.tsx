import { listRequestShares, sumUrgentQuantity } from '@fti/domain/orders/line-requests';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import type { OrderLine } from '@fti/domain/rows/orders';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { Badge } from '@/ui/badge';

const MAX_NAMED_REQUESTS = 3;

export function hasOpenRequests(line: OrderLine): boolean {
  return listRequestShares(line).some(({ openQuantity }) => openQuantity > 0);
}

export function UrgentBadge(): ReactNode {
  return <Badge label="Needed today" tone="warning" />;
}

/** Who waits for how many of an order line. It belongs in a wrapping row. */
export function LineRequestBadges({ line }: { line: OrderLine }): ReactNode {
  const snapshot = useSnapshot();
  const shares = listRequestShares(line).filter(({ openQuantity }) => openQuantity > 0);
  const otherCount = shares.length - MAX_NAMED_REQUESTS;
  return (
    <>
      {sumUrgentQuantity(line) > 0 && <UrgentBadge />}
      {shares.slice(0, MAX_NAMED_REQUESTS).map(({ request, openQuantity }, index) => (
        <Badge
          key={index}
          tone="accent"
          label={joinDetails(
            `${formatQuantity(openQuantity)} requested by ${getMemberName(snapshot, request.member_id)}`,
            request.job_number && `Job ${request.job_number}`,
          )}
        />
      ))}
      {otherCount > 0 && <Badge label={formatCount(otherCount, 'more request')} tone="accent" />}
    </>
  );
}
