import { formatMoney } from '@fti/domain/primitives/money';
import { formatSignedQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import { convertToStockUnits, isReturnLine, sumLineAmounts } from '@fti/domain/receipts/receipt';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { ReceiptLine } from '@fti/domain/rows/receipts';
import type { ReceiptDetail } from '@fti/domain/wire/receipts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { Badge } from '@/ui/badge';
import { Figure } from '@/ui/figure';
import { DetailRow, ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { ReceiptHeading } from '../receipt-heading';
import { ReceiptLayout } from '../receipt-layout';
import { describeLinePrice } from '../receipt-text';

function AcceptedLineRow({ line }: { line: ReceiptLine }): ReactNode {
  const snapshot = useSnapshot();
  const price = describeLinePrice(line, useOrganization().currency);
  const product = line.accepted ? getCurrentRow(snapshot, 'products', line.product_id ?? '') : undefined;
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
    </ListRow>
  );
}

export function AcceptedReceipt({ receipt, lines }: ReceiptDetail): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const property = getCurrentRow(snapshot, 'properties', receipt.property_id ?? '');
  const acceptance = joinDetails(
    receipt.accepted_by && getMemberName(snapshot, receipt.accepted_by),
    receipt.accepted_at && formatDateTime(receipt.accepted_at),
  );
  return (
    <ReceiptLayout title="Receipt" receipt={receipt}>
      <ReceiptHeading receipt={receipt} />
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
        {property && <DetailRow label="Used on" value={joinDetails(property.label, property.address_text)} />}
        <DetailRow label="Accepted by" value={acceptance} />
      </RowGroup>
    </ReceiptLayout>
  );
}
