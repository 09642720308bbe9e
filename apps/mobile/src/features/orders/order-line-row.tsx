import { describePacks } from '@fti/domain/orders/packs';
import { findStaleLine } from '@fti/domain/orders/stale-lines';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import type { OrderLine } from '@fti/domain/rows/orders';
import type { SettledQuantities } from '@fti/domain/wire/purchase-orders';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { hasOpenRequests, LineRequestBadges } from '@/shared/requests/line-request-badges';
import { Badge, PendingBadge, ShelfTag } from '@/ui/badge';
import { Figure } from '@/ui/figure';
import { ListRow } from '@/ui/list-row';
import { describeBinLevels } from './order-text';
import type { LineView } from './order-views';
import { FlaggedRow } from './stale-lines';

interface OrderLineRowProps {
  view: LineView;
  /** Given for a line that can be changed, which shows the bin's levels in place of the SKU. */
  onEdit?: () => void;
}

/** An array, because a `ListRow` leaves out its row of badges only when it has no children. */
export function buildDeliveryBadges({
  qty_received,
  qty_written_off,
  write_off_reason,
}: SettledQuantities & Partial<Pick<OrderLine, 'write_off_reason'>>): ReactNode[] {
  const writeOff = `Written off ${formatQuantity(qty_written_off)}${write_off_reason ? `: ${write_off_reason}` : ''}`;
  return [
    qty_received > 0 && (
      <Badge key="received" label={`Received ${formatQuantity(qty_received)}`} tone="success" />
    ),
    qty_written_off > 0 && <Badge key="writtenOff" label={writeOff} tone="warning" />,
  ];
}

export function OrderLineRow({ view: { line, product, bin }, onEdit }: OrderLineRowProps): ReactNode {
  const snapshot = useSnapshot();
  const isPending = snapshot.isPending('order_lines', line.id);
  const packs = describePacks(snapshot, product, line.qty_ordered);
  return (
    <FlaggedRow staleLine={findStaleLine(snapshot, line)}>
      <ListRow
        leading={<ShelfTag code={bin.code} />}
        title={product.name}
        subtitle={onEdit ? describeBinLevels(bin) : product.sku}
        trailing={
          <Figure
            value={formatQuantity(line.qty_ordered)}
            label={product.unit}
            color={onEdit ? 'accent' : 'text'}
          />
        }
        onPress={onEdit}
      >
        {hasOpenRequests(line) && <LineRequestBadges line={line} />}
        {packs !== undefined && <Badge label={packs} />}
        {buildDeliveryBadges(line)}
        {isPending && <PendingBadge />}
      </ListRow>
    </FlaggedRow>
  );
}
