import { formatMoney } from '@fti/domain/primitives/money';
import { formatQuantity, formatSignedQuantity } from '@fti/domain/primitives/quantity';
import { convertToStockUnits, isReturnLine, sumLineAmounts } from '@fti/domain/receipts/receipt';
import type { ReceiptLine } from '@fti/domain/rows/receipts';
import { getSameUnitProduct } from '@fti/domain/rows/unit-conversion';
import type { ReceiptDetail } from '@fti/domain/wire/receipts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { Badge } from '@/ui/badge';
import { Figure } from '@/ui/figure';
import { DetailRow, ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { ReceiptLayout } from '../receipt-layout';
import { describeLinePrice } from '../receipt-text';
import { AcceptanceRows, AcceptedHeading } from './acceptance';

function AcceptedLineRow({ line }: { line: ReceiptLine }): ReactNode {
  const snapshot = useSnapshot();
  const price = describeLinePrice(line, useOrganization().currency);
  const product = line.accepted ? getSameUnitProduct(snapshot, line.product_id ?? '') : undefined;
  if (!product) {
    return (
      <ListRow title={line.description} subtitle={price}>
        <Badge label={isReturnLine(line) ? 'Return, adds no stock' : 'Left out'} />
      </ListRow>
    );
  }
  return (
    <ListRow
      title={product.name}
      subtitle={price}
      trailing={<Figure value={formatSignedQuantity(convertToStockUnits(line).qty)} label={product.unit} />}
      onPress={() => router.push(`/products/${product.id}`)}
    >
      {product.off_catalog && <Badge label="Off-catalog" />}
      {line.issued && <Badge label="Issued to the job" tone="accent" />}
      {line.order_links.length > 0 && <Badge label="Counted once with its order" />}
      {line.qty_reversed > 0 && (
        <Badge label={`${formatQuantity(line.qty_reversed)} reversed`} tone="warning" />
      )}
    </ListRow>
  );
}

export function AcceptedReceipt({ receipt, lines }: Pick<ReceiptDetail, 'receipt' | 'lines'>): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const orderIds = new Set(lines.flatMap((line) => line.order_links).map((link) => link.order_id));
  return (
    <ReceiptLayout title="Receipt" receipt={receipt}>
      <AcceptedHeading receipt={receipt} />
      {receipt.no_lines_reason !== null && (
        <Notice tone="neutral" title="Accepted with no parts" message={receipt.no_lines_reason} />
      )}
      {lines.length > 0 && (
        <Section title="Lines">
          <RowGroup>
            {lines.map((line) => (
              <AcceptedLineRow key={line.id} line={line} />
            ))}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        <DetailRow
          label="Parts added"
          value={formatMoney(sumLineAmounts(lines.filter((line) => line.accepted)), currency)}
        />
        {receipt.total !== null && (
          <DetailRow label="Printed total" value={formatMoney(receipt.total, currency)} />
        )}
        <AcceptanceRows receipt={receipt} label="Accepted by" />
        {Array.from(orderIds, (id) => (
          <ListRow
            key={id}
            title="Its order"
            subtitle={snapshot.getRow('orders', id)?.reference ?? undefined}
            onPress={() => router.push(`/orders/${id}`)}
          />
        ))}
      </RowGroup>
    </ReceiptLayout>
  );
}
