import { isCancelledOrder, isEmptiedOrder, isLateOrder } from '@fti/domain/orders/delivery';
import { sumUrgentQuantity } from '@fti/domain/orders/line-requests';
import { calculateOrderValue } from '@fti/domain/orders/order-lines';
import { listStaleLines } from '@fti/domain/orders/stale-lines';
import { createLookup } from '@fti/domain/primitives/lookup';
import { formatMoney } from '@fti/domain/primitives/money';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Order, OrderStatus } from '@fti/domain/rows/orders';
import type { OrderWithLines } from '@fti/domain/wire/orders';
import type { ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { UrgentBadge } from '@/shared/requests/line-request-badges';
import { Badge, PendingBadge, UNKNOWN_STATUS_BADGE, type BadgeProps } from '@/ui/badge';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { describeLatestEvent, getOrderName } from './order-text';
import { describeStaleCount } from './stale-lines';

export const getOrderStatusBadge = createLookup<OrderStatus, BadgeProps>(
  {
    proposed: { label: 'Proposed', tone: 'neutral' },
    approved: { label: 'Approved', tone: 'success' },
    sent: { label: 'Sent', tone: 'neutral' },
    partially_received: { label: 'Partially received', tone: 'warning' },
    closed: { label: 'Closed', tone: 'success' },
    rejected: { label: 'Rejected', tone: 'danger' },
  },
  UNKNOWN_STATUS_BADGE,
);

function getOrderBadge(order: Order): BadgeProps {
  if (isEmptiedOrder(order)) return { label: 'Emptied' };
  return isCancelledOrder(order) ? { label: 'Cancelled' } : getOrderStatusBadge(order.status);
}

export function OrderBadges({ order }: { order: Order }): ReactNode {
  const now = useNow();
  const isPending = useSnapshot().isPending('orders', order.id);
  return (
    <>
      <Badge {...getOrderBadge(order)} />
      {isLateOrder(order, now) && <Badge label="Late" tone="danger" />}
      {isPending && <PendingBadge />}
    </>
  );
}

/** The order's value over its line count. */
export function OrderTotals({ lines }: Pick<OrderWithLines, 'lines'>): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  return (
    <Column align="flex-end">
      <Text variant="heading">{formatMoney(calculateOrderValue(snapshot, lines), currency)}</Text>
      <Text variant="caption" color="muted">
        {formatCount(lines.length, 'part')}
      </Text>
    </Column>
  );
}

interface OrderRowProps extends OrderWithLines {
  isSelected: boolean;
  onPress: () => void;
}

export function OrderRow({ order, lines, isSelected, onPress }: OrderRowProps): ReactNode {
  const snapshot = useSnapshot();
  const staleCount = listStaleLines(snapshot, lines).length;
  return (
    <ListRow
      title={joinDetails(describeLocation(snapshot, order.location_id), getOrderName(order))}
      subtitle={describeLatestEvent(order)}
      trailing={<OrderTotals lines={lines} />}
      isSelected={isSelected}
      onPress={onPress}
    >
      <OrderBadges order={order} />
      {lines.some((line) => sumUrgentQuantity(line) > 0) && <UrgentBadge />}
      {staleCount > 0 && <Badge label={describeStaleCount(staleCount)} tone="warning" />}
    </ListRow>
  );
}
