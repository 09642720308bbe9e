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
import { useIdSet, type IdSet } from '@/shared/use-id-set';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { OrdersLayout } from '../orders-layout';
import { MailFailureNotice, useMailPolling } from '../purchase-orders/purchase-order-status';
import { StaleLinesSummary } from '../stale-lines';
import { usePackRounding } from '../use-pack-rounding';
import { WarehouseOffers } from '../warehouse-offers';
import { useEntryRows } from './entry-rows';
import { GroupCheckbox, useLineTable } from './line-display';
import { SendSheet, type SupplierOrder } from './send-sheet';
import type { StageProps } from './stages';
import { collectStaleLines, getSupplierName, listWaitingLines, type WaitingLine } from '../waiting-lines';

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

interface SendControlsProps {
  lines: WaitingLine[];
  exclusions: IdSet;
  onEditProducts: (products: Product[]) => void;
  roundingCheckbox: ReactNode;
}

function SendControls({
  lines: allLines,
  exclusions,
  onEditProducts,
  roundingCheckbox,
}: SendControlsProps): ReactNode {
  const supplierOrders = groupBySupplier(allLines);
  const unsuppliedProducts = Array.from(
    new Set(allLines.filter(({ supplier }) => !supplier).map(({ product }) => product)),
  );
  const includedLines = allLines.filter(({ supplier }) => !exclusions.ids.has(supplier?.id ?? ''));
  return (
    <>
      <MailNotice />
      <PickListLinks />
      <StaleLinesSummary staleLines={collectStaleLines(includedLines)} />
      {supplierOrders.length > 0 && (
        <RowGroup>
          {supplierOrders.map(({ supplier: { id, name }, lines }) => {
            const locationCount = new Set(lines.map(({ line }) => line.location_id)).size;
            const subtitle = joinDetails(
              formatCount(lines.length, 'line'),
              formatCount(locationCount, 'location'),
            );
            return (
              <GroupCheckbox
                key={id}
                id={id}
                title={name}
                subtitle={subtitle}
                lines={lines}
                exclusions={exclusions}
              />
            );
          })}
        </RowGroup>
      )}
      {roundingCheckbox}
      {unsuppliedProducts.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unsuppliedProducts.length, 'part has', 'parts have')} no supplier`}
          message="Parts without one are not emailed. They stay approved and wait here."
        >
          <Button
            label="Set a supplier"
            variant="secondary"
            shape="compact"
            onPress={() => onEditProducts(unsuppliedProducts)}
          />
        </Notice>
      )}
      <WarehouseOffers lines={includedLines.map(({ line }) => line)} />
    </>
  );
}

export function SendStage({ frame, orders, query }: StageProps): ReactNode {
  const snapshot = useSnapshot();
  const offlineReason = useIsOffline() ? 'Needs a connection' : undefined;
  const exclusions = useIdSet();
  const [editedProducts, setEditedProducts] = useState<Product[]>();
  const [isConfirming, setIsConfirming] = useState(false);
  const allLines = useMemo(
    () =>
      listWaitingLines(snapshot, orders.filter(isUnplacedOrder)).sort((left, right) =>
        compareText(left.supplier?.name ?? '', right.supplier?.name ?? ''),
      ),
    [snapshot, orders],
  );
  const isIncluded = ({ supplier }: WaitingLine): boolean => !exclusions.ids.has(supplier?.id ?? '');
  const rounding = usePackRounding(allLines, (line) => line.supplier !== undefined && isIncluded(line));
  const lines = rounding.lines.filter(isIncluded);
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
        <SendControls
          lines={rounding.lines}
          exclusions={exclusions}
          onEditProducts={setEditedProducts}
          roundingCheckbox={rounding.checkbox}
        />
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
