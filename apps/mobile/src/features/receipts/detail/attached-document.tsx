import { formatMoney } from '@fti/domain/primitives/money';
import { capitalizeText } from '@fti/domain/primitives/text';
import { listsUnreceivedGoods } from '@fti/domain/receipts/document-arrivals';
import {
  canCorrectDocument,
  getDocumentName,
  getListedQuantity,
  isOpenInvoice,
  isReturnLine,
} from '@fti/domain/receipts/receipt';
import { findSupplierOrders } from '@fti/domain/receipts/supplier-orders';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { Receipt, ReceiptLine } from '@fti/domain/rows/receipts';
import type { ReceiptDetail } from '@fti/domain/wire/receipts';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { DetailRow, ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { DecisionNotice, InvoiceActions } from '../invoices/invoice-actions';
import { InvoiceCheck } from '../invoices/invoice-check';
import { ReceiptLayout } from '../receipt-layout';
import { describeLinePrice } from '../receipt-text';
import { buildReceiveHref } from '../receive-link';
import { ReturnOffer } from '../return-offer';
import { ReviewScreen } from '../review/review-screen';
import { AcceptanceRows, AcceptedHeading } from './acceptance';

function ListedLineRow({ line }: { line: ReceiptLine }): ReactNode {
  const product = getCurrentRow(useSnapshot(), 'products', line.product_id ?? '');
  const price = describeLinePrice(line, useOrganization().currency);
  return (
    <ListRow title={product?.name ?? line.description} subtitle={price}>
      {!isReturnLine(line) && getListedQuantity(line) === 0 && (
        <Badge label={line.qty_reversed > 0 ? 'Reversed' : 'Left out'} />
      )}
    </ListRow>
  );
}

/** A manager opens a purchase order whole, and anybody else their own location's part of it. */
function OrderLinkRow({
  receipt,
  supplierOrderId,
}: {
  receipt: Receipt;
  supplierOrderId: string;
}): ReactNode {
  const snapshot = useSnapshot();
  const [order] = findSupplierOrders(snapshot, supplierOrderId);
  const name = order?.reference ?? receipt.po_number ?? undefined;
  if (!order) return name && <DetailRow label="Its order" value={name} />;
  const opensWhole = order.purchase_order_id && snapshot.actor.role === 'manager';
  const href = opensWhole ? `/orders?purchase_order=${supplierOrderId}` : `/orders/${order.id}`;
  return <ListRow title="Its order" subtitle={name} onPress={() => router.push(href)} />;
}

/** An order's invoice or packing slip, or a credit memo. */
export function AttachedDocument({ receipt, lines }: Pick<ReceiptDetail, 'receipt' | 'lines'>): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { document_kind, supplier_order_id, invoice_status } = receipt;
  const isManager = snapshot.actor.role === 'manager';
  const canCorrect = isManager && canCorrectDocument(receipt, lines);
  if (isCorrecting && canCorrect)
    return <ReviewScreen receipt={receipt} correction={{ lines, onClose: () => setIsCorrecting(false) }} />;

  const isChecked =
    isManager && supplier_order_id !== null && invoice_status !== null && invoice_status !== 'cancelled';
  const listsArrivals =
    invoice_status !== 'cancelled' &&
    lines.some((line) => line.qty_unposted > 0) &&
    listsUnreceivedGoods(snapshot, receipt);
  const receiveHref = listsArrivals ? buildReceiveHref(snapshot, receipt.id, supplier_order_id) : undefined;
  const isSlip = document_kind === 'packing_slip';
  const receiveButton = receiveHref && (
    <Button
      label={isSlip ? 'Receive these parts' : 'The parts have arrived: receive them'}
      variant={isSlip ? 'primary' : 'secondary'}
      onPress={() => router.push(receiveHref)}
    />
  );
  const footer = isSlip
    ? receiveButton
    : isManager && isOpenInvoice(receipt) && <InvoiceActions invoice={receipt} />;
  return (
    <ReceiptLayout title={capitalizeText(getDocumentName(document_kind))} receipt={receipt} footer={footer}>
      <AcceptedHeading receipt={receipt} />
      {invoice_status !== null && <DecisionNotice invoice={receipt} />}
      {document_kind === 'credit_memo' && <ReturnOffer memo={receipt} />}
      {isChecked && <InvoiceCheck invoice={receipt} supplierOrderId={supplier_order_id} />}
      {!isChecked && lines.length > 0 && (
        <Section title="Lines">
          <RowGroup>
            {lines.map((line) => (
              <ListedLineRow key={line.id} line={line} />
            ))}
          </RowGroup>
        </Section>
      )}
      {!isSlip && receiveButton}
      <RowGroup>
        {receipt.total !== null && (
          <DetailRow label="Printed total" value={formatMoney(receipt.total, currency)} />
        )}
        <AcceptanceRows receipt={receipt} label="Attached by" />
        {supplier_order_id !== null && <OrderLinkRow receipt={receipt} supplierOrderId={supplier_order_id} />}
      </RowGroup>
      {canCorrect && (
        <Button
          label="Correct its lines or order"
          icon={Pencil}
          variant="secondary"
          onPress={() => setIsCorrecting(true)}
        />
      )}
    </ReceiptLayout>
  );
}
