import { validateSentLineCount } from '@fti/domain/commands/orders/send-purchase-orders';
import { isUnplacedOrder } from '@fti/domain/orders/delivery';
import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { compareText, formatCount, joinDetails } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useMemo, useState, type ReactNode } from 'react';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { PickListLinks } from '@/shared/pick-list-links';
import { ProductSupplierSheet } from '@/shared/suppliers/product-supplier-sheet';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { OrdersLayout } from '../orders-layout';
import { MailFailureNotice, useMailPolling } from '../purchase-orders/purchase-order-status';
import { StaleLinesSummary } from '../stale-lines';
import { WarehouseOffers } from '../warehouse-offers';
import { useEntryRows } from './entry-rows';
import { useLineSelection, useLineTable } from './line-display';
import { SendSheet, type SupplierOrder } from './send-sheet';
import type { StageProps } from './stages';
import {
  collectStaleLines,
  getSupplierName,
  filterLinesByOrders,
  listWaitingLines,
  type WaitingLine,
} from '../waiting-lines';

function groupBySupplier(allLines: WaitingLine[]): SupplierOrder[] {
  return groupByKey(allLines, ({ supplier }) => supplier?.id ?? '').flatMap((lines) => {
    const [{ supplier }] = lines;
    return supplier ? { supplier, lines } : [];
  });
}

function MailNotice(): ReactNode {
  const purchaseOrders = useSnapshot().listRows('purchase_orders');
  useMailPolling(purchaseOrders);
  const failedOrder = purchaseOrders.find(({ mail_failure }) => mail_failure !== null);
  return failedOrder && <MailFailureNotice purchaseOrder={failedOrder} />;
}

function NoSupplierNotice({
  lines,
  onEdit,
}: {
  lines: WaitingLine[];
  onEdit: (products: Product[]) => void;
}): ReactNode {
  const products = Array.from(
    new Set(lines.filter(({ supplier }) => !supplier).map(({ product }) => product)),
  );
  if (products.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${formatCount(products.length, 'part has', 'parts have')} no supplier`}
      message="Parts without one are not emailed. They stay approved and wait here."
    >
      <Button label="Set a supplier" variant="secondary" shape="compact" onPress={() => onEdit(products)} />
    </Notice>
  );
}

function describeExtent(lines: WaitingLine[]): string {
  const locationCount = new Set(lines.map(({ line }) => line.location_id)).size;
  return joinDetails(formatCount(lines.length, 'line'), formatCount(locationCount, 'location'));
}

export function SendStage({ frame, stageOrders, orders, query }: StageProps): ReactNode {
  const snapshot = useSnapshot();
  const offlineReason = useIsOffline() ? 'Needs a connection' : undefined;
  const [editedProducts, setEditedProducts] = useState<Product[]>();
  const [isConfirming, setIsConfirming] = useState(false);
  const stageLines = useMemo(
    () =>
      listWaitingLines(snapshot, stageOrders.filter(isUnplacedOrder)).sort((left, right) =>
        compareText(left.supplier?.name ?? '', right.supplier?.name ?? ''),
      ),
    [snapshot, stageOrders],
  );
  const { allLines, lines, roundingCheckbox, renderCheckbox } = useLineSelection(
    filterLinesByOrders(stageLines, orders),
    ({ supplier }) => supplier?.id,
  );
  const supplierCheckboxes = groupBySupplier(allLines).map((order) =>
    renderCheckbox(order.lines, order.supplier.name, describeExtent(order.lines)),
  );
  const supplierOrders = groupBySupplier(lines);
  const limitReason = validateSentLineCount(lines.filter(({ supplier }) => supplier).length);
  const table = useLineTable({
    label: 'Approved parts',
    items: lines,
    getHeading: getSupplierName,
    getDetail: getSupplierName,
    getSubtitle: ({ locationName }) => locationName,
    onPressItem: ({ product }) => setEditedProducts([product]),
  });
  const emptyTitle = query ? 'Nothing to order matches' : 'Nothing is waiting to be ordered';
  return (
    <OrdersLayout
      {...frame}
      controls={
        <>
          <MailNotice />
          <PickListLinks />
          <StaleLinesSummary staleLines={collectStaleLines(lines)} />
          {supplierCheckboxes.length > 0 && <RowGroup>{supplierCheckboxes}</RowGroup>}
          {roundingCheckbox}
          <NoSupplierNotice lines={lines} onEdit={setEditedProducts} />
          <WarehouseOffers lines={lines.map(({ line }) => line)} />
        </>
      }
      rows={useEntryRows(orders)}
      table={table}
      footer={
        <Button
          label={`Email ${formatCount(supplierOrders.length, 'purchase order')}`}
          blockedReason={supplierOrders.length === 0 ? 'Nothing to email' : (limitReason ?? offlineReason)}
          onPress={() => setIsConfirming(true)}
        />
      }
      empty={
        <EmptyState
          icon={MailCheck}
          title={allLines.length > 0 ? 'No supplier is chosen' : emptyTitle}
          message="Approved parts appear here, by supplier."
        />
      }
    >
      {editedProducts && (
        <ProductSupplierSheet products={editedProducts} onClose={() => setEditedProducts(undefined)} />
      )}
      {isConfirming && <SendSheet supplierOrders={supplierOrders} onClose={() => setIsConfirming(false)} />}
    </OrdersLayout>
  );
}
