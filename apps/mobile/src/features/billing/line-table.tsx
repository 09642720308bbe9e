import { formatMoney, formatUnitCost, sumAmounts, sumValues } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import type { BillLine } from '@fti/domain/rows/billing';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';
import { Text } from '@/ui/text';

/** `note` is a further line under the part's name. */
type NotedLine = BillLine & { note?: string };

/** Parts with their quantities, costs and prices, and the total. A row opens its part. */
export function LineTable({ lines, onLeave }: { lines: NotedLine[]; onLeave?: () => void }): ReactNode {
  const { currency } = useOrganization();

  function openPart(productId: string): void {
    onLeave?.();
    router.push(`/products/${productId}`);
  }

  return (
    <RowGroup>
      {lines.map(({ product_id, name, qty, unit, cost, unit_price, amount, serial_numbers, note }) => (
        <ListRow
          key={`${product_id}:${unit_price}`}
          title={name}
          subtitle={[
            joinDetails(
              `${formatQuantity(qty)} ${unit} × ${formatUnitCost(unit_price, currency)}`,
              `cost ${formatMoney(cost, currency)}`,
            ),
            joinDetails(note, serial_numbers.length > 0 && `Serial ${serial_numbers.join(', ')}`),
          ]
            .filter(Boolean)
            .join('\n')}
          trailing={<Text variant="label">{formatMoney(amount, currency)}</Text>}
          onPress={() => openPart(product_id)}
        >
          {qty < 0 && <Badge label="Customer credit" tone="accent" />}
          {unit_price === 0 && <Badge label="No price" tone="warning" />}
        </ListRow>
      ))}
      <ListRow
        title="Total"
        subtitle={`Cost ${formatMoney(sumValues(lines.map(({ cost }) => cost)), currency)}`}
        trailing={<Text variant="heading">{formatMoney(sumAmounts(lines), currency)}</Text>}
      />
    </RowGroup>
  );
}
