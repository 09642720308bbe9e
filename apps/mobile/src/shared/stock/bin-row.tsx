import { isLowBin } from '@fti/domain/ledger/bins';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { BinView } from '@/data/queries/bins';
import { Badge, PendingBadge, ShelfTag } from '@/ui/badge';
import { Figure } from '@/ui/figure';
import { ListRow } from '@/ui/list-row';

/** A bin with its shelf, minimum and quantity. It opens the bin. */
export function BinRow({ view, titleBy }: { view: BinView; titleBy: 'product' | 'location' }): ReactNode {
  const { bin, product, isPending } = view;
  const isLow = isLowBin(bin);
  return (
    <ListRow
      leading={<ShelfTag code={bin.code} />}
      title={view[titleBy].name}
      subtitle={joinDetails(titleBy === 'product' && product.sku, `min ${formatQuantity(bin.min_level)}`)}
      trailing={
        <Figure
          value={formatQuantity(bin.quantity)}
          label={product.unit}
          color={isLow ? 'warning' : 'text'}
        />
      }
      onPress={() => router.push(`/bins/${bin.id}`)}
    >
      {isLow && <Badge label="Low" tone="warning" />}
      {isPending && <PendingBadge />}
    </ListRow>
  );
}
