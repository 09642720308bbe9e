import { describePacks } from '@fti/domain/orders/packs';
import { findStaleLine } from '@fti/domain/orders/stale-lines';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { Badge, PendingBadge, ShelfTag } from '@/ui/badge';
import { Figure } from '@/ui/figure';
import { ListRow } from '@/ui/list-row';
import { describeBinLevels } from './order-text';
import type { LineView } from './order-views';
import { FlaggedRow } from './stale-lines';

interface OrderLineRowProps {
  view: LineView;
  /** Given for a proposal's line, which shows the bin's levels in place of the SKU. */
  onEdit?: () => void;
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
        {packs !== undefined && <Badge label={packs} />}
        {line.qty_received > 0 && (
          <Badge label={`Received ${formatQuantity(line.qty_received)}`} tone="success" />
        )}
        {line.qty_written_off > 0 && (
          <Badge
            label={`Written off ${formatQuantity(line.qty_written_off)}: ${line.write_off_reason}`}
            tone="warning"
          />
        )}
        {isPending && <PendingBadge />}
      </ListRow>
    </FlaggedRow>
  );
}
