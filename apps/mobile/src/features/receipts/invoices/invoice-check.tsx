import {
  checkInvoice,
  listInvoiceFlags,
  sumOvercharge,
  type BilledLine,
  type InvoiceCheck as Check,
  type PartCheck,
} from '@fti/domain/invoices/check-invoice';
import { formatMoney, formatUnitCost } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { findSupplierOrders } from '@fti/domain/receipts/supplier-orders';
import type { Receipt } from '@fti/domain/rows/receipts';
import type { RowReader } from '@fti/domain/rows/row-store';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { describeDocument } from '@/shared/documents/document-labels';
import { useSupplierOrderRows } from '@/shared/documents/use-supplier-order-rows';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { PagedRowGroup } from '@/ui/paged-row-group';
import { Section } from '@/ui/panel';
import { QueryState } from '@/ui/query-state';
import { Text } from '@/ui/text';
import { FLAG_LABELS } from './invoice-flags';

function QuantityCell({
  label,
  qty,
  detail,
  isFlagged,
}: {
  label: string;
  qty: number;
  detail?: string;
  isFlagged?: boolean;
}): ReactNode {
  return (
    <Column fill align="flex-end">
      <Text variant="caption" color="muted" hasFixedWidth>
        {label}
      </Text>
      <Text variant="heading" color={isFlagged ? 'danger' : 'text'} hasFixedWidth>
        {formatQuantity(qty)}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="muted" hasFixedWidth>
          {detail}
        </Text>
      )}
    </Column>
  );
}

function PartBadges({ part }: { part: PartCheck }): ReactNode {
  const { currency } = useOrganization();
  const { repeatedQty, unreceivedQty, billedBeforeQty, billedUnitCost, orderedUnitCost } = part;
  return (
    <Row wrap gap="xs">
      {part.isPriceHigher && (
        <Badge
          tone="danger"
          label={`${formatUnitCost(billedUnitCost - orderedUnitCost, currency)} more each`}
        />
      )}
      {unreceivedQty > 0 && <Badge tone="danger" label={`${formatQuantity(unreceivedQty)} not received`} />}
      {repeatedQty > 0 && <Badge tone="danger" label={`${formatQuantity(repeatedQty)} billed twice`} />}
      {repeatedQty === 0 && billedBeforeQty > 0 && (
        <Badge label={`${formatQuantity(billedBeforeQty)} billed before`} />
      )}
      {part.orderedQty === 0 && <Badge tone="warning" label="Not on the order" />}
    </Row>
  );
}

function PartRow({ rows, part }: { rows: RowReader; part: PartCheck }): ReactNode {
  const { currency } = useOrganization();
  const name = rows.getRow('products', part.productId ?? '')?.name ?? part.description;
  const formatPrice = (unitCost: number): string | undefined =>
    unitCost > 0 ? `at ${formatUnitCost(unitCost, currency)}` : undefined;
  return (
    <Column role="group" aria-label={name} padding="md" gap="sm">
      <Column gap="xs">
        <Text variant="label">{name}</Text>
        <PartBadges part={part} />
      </Column>
      <Row align="flex-start">
        <QuantityCell label="Ordered" qty={part.orderedQty} detail={formatPrice(part.orderedUnitCost)} />
        <QuantityCell label="Received" qty={part.receivedQty} />
        <QuantityCell
          label="Billed"
          qty={part.billedQty}
          detail={formatPrice(part.billedUnitCost)}
          isFlagged={part.repeatedQty > 0 || part.unreceivedQty > 0}
        />
      </Row>
    </Column>
  );
}

function CheckSummary({ rows, check }: { rows: RowReader; check: Check }): ReactNode {
  const { currency } = useOrganization();
  const flags = listInvoiceFlags(check.parts);
  if (flags.length === 0)
    return (
      <Notice
        tone="success"
        title="It agrees with the order"
        message="All that it bills has arrived, and no price is higher."
      />
    );
  const amounts = flags
    .filter((flag) => check.overcharge[flag] > 0)
    .map((flag) => `${FLAG_LABELS[flag]} ${formatMoney(check.overcharge[flag], currency)}`);
  const otherReceipts = check.repeatedReceiptIds.flatMap((id) => rows.getRow('receipts', id) ?? []);
  return (
    <Notice
      tone="danger"
      title={`${formatMoney(sumOvercharge(check.overcharge), currency)} overcharged`}
      message={joinDetails(...amounts)}
    >
      {otherReceipts.map((other) => (
        <Button
          key={other.id}
          label={`Open the earlier one: ${describeDocument(other)}`}
          variant="secondary"
          shape="compact"
          onPress={() => router.push(`/receipts/${other.id}`)}
        />
      ))}
    </Notice>
  );
}

interface InvoiceCheckProps {
  invoice: Receipt;
  supplierOrderId: string;
  /** The lines of a review. Defaults to the stored ones. */
  lines?: BilledLine[];
}

/** Shows a manager ordered, received and billed side by side. Without a connection it uses the device's rows. */
export function InvoiceCheck({ invoice, supplierOrderId, lines }: InvoiceCheckProps): ReactNode {
  const { rows, data, error, refetch } = useSupplierOrderRows(supplierOrderId);
  const canUseDeviceRows = error !== undefined && findSupplierOrders(rows, supplierOrderId).length > 0;
  if (!data && !canUseDeviceRows) return <QueryState subject="the order" error={error} onRetry={refetch} />;
  const check = checkInvoice(rows, invoice, supplierOrderId, lines);
  const isFlagged = (part: PartCheck): boolean => listInvoiceFlags([part]).length > 0;
  const parts = [...check.parts.filter(isFlagged), ...check.parts.filter((part) => !isFlagged(part))];
  return (
    <Section title="Against the order">
      <CheckSummary rows={rows} check={check} />
      <PagedRowGroup>
        {parts.map((part, index) => (
          <PartRow key={part.productId ?? index} rows={rows} part={part} />
        ))}
      </PagedRowGroup>
    </Section>
  );
}
