import { validateSentLineCount } from '@fti/domain/commands/orders/send-purchase-orders';
import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { compareText, formatCount, joinDetails } from '@fti/domain/primitives/text';
import { addDuration, compareTimestamps } from '@fti/domain/primitives/time';
import type { Product } from '@fti/domain/rows/catalog';
import { router } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useMemo, useState, type ReactNode } from 'react';
import { useIsOffline, useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { ProductSupplierSheet } from '@/shared/suppliers/product-supplier-sheet';
import { useIdSet, type IdSet } from '@/shared/use-id-set';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { PagedRowGroup } from '@/ui/paged-row-group';
import { RowGroup, Section } from '@/ui/panel';
import {
  MailFailureNotice,
  PurchaseOrderRow,
  useMailPolling,
} from '../purchase-orders/purchase-order-status';
import { StaleLinesSummary } from '../stale-lines';
import { WarehouseOffers } from '../warehouse-offers';
import { buildLineColumns, GroupCheckbox, ReorderLineRow } from './line-display';
import {
  collectStaleLines,
  getSupplierName,
  listReorderLines,
  listUnplacedOrders,
  type ReorderLine,
} from './reorder-lines';
import { SendSheet, type SupplierOrder } from './send-sheet';
import { StepLayout } from './step-layout';

function groupBySupplier(allLines: ReorderLine[]): SupplierOrder[] {
  return groupByKey(allLines, ({ supplier }) => supplier?.id ?? '').flatMap((lines) => {
    const [{ supplier }] = lines;
    return supplier ? { supplier, lines } : [];
  });
}

/** Lists the purchase orders that are not sent yet, and those of the last day. */
function RecentPurchaseOrders(): ReactNode {
  const dayAgo = addDuration(useNow(), { days: -1 });
  const purchaseOrders = useSnapshot()
    .listRows('purchase_orders')
    .filter(({ settled_at }) => settled_at === null || settled_at > dayAgo)
    .sort((left, right) => compareTimestamps(right.created_at, left.created_at));
  useMailPolling(purchaseOrders);
  if (purchaseOrders.length === 0) return null;
  const failedOrder = purchaseOrders.find(({ mail_failure }) => mail_failure !== null);
  return (
    <Section title="Recent purchase orders">
      {failedOrder && <MailFailureNotice purchaseOrder={failedOrder} />}
      <PagedRowGroup>
        {purchaseOrders.map((item) => (
          <PurchaseOrderRow
            key={item.id}
            purchaseOrder={item}
            onPress={() => router.push(`/purchase-orders?id=${item.id}`)}
          />
        ))}
      </PagedRowGroup>
    </Section>
  );
}

interface SendControlsProps {
  lines: ReorderLine[];
  exclusions: IdSet;
  onEditProducts: (products: Product[]) => void;
}

function SendControls({ lines: allLines, exclusions, onEditProducts }: SendControlsProps): ReactNode {
  const supplierOrders = groupBySupplier(allLines);
  const unsuppliedProducts = Array.from(
    new Set(allLines.filter(({ supplier }) => !supplier).map(({ product }) => product)),
  );
  const includedLines = allLines.filter(({ supplier }) => !exclusions.ids.has(supplier?.id ?? ''));
  return (
    <>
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
      <RecentPurchaseOrders />
    </>
  );
}

export function SendStep(): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const offlineReason = useIsOffline() ? 'Needs a connection' : undefined;
  const exclusions = useIdSet();
  const [editedProducts, setEditedProducts] = useState<Product[]>();
  const [isConfirming, setIsConfirming] = useState(false);
  const allLines = useMemo(
    () =>
      listReorderLines(snapshot, listUnplacedOrders(snapshot)).sort((left, right) =>
        compareText(left.supplier?.name ?? '', right.supplier?.name ?? ''),
      ),
    [snapshot],
  );
  const lines = allLines.filter(({ supplier }) => !exclusions.ids.has(supplier?.id ?? ''));
  const supplierOrders = groupBySupplier(lines);
  const limitReason = validateSentLineCount(lines.filter(({ supplier }) => supplier).length);
  const editLine = ({ product }: ReorderLine): void => setEditedProducts([product]);
  return (
    <StepLayout
      step="send"
      controls={<SendControls lines={allLines} exclusions={exclusions} onEditProducts={setEditedProducts} />}
      footer={
        <Button
          label={`Email ${formatCount(supplierOrders.length, 'purchase order')}`}
          blockedReason={supplierOrders.length === 0 ? 'Nothing to email' : (limitReason ?? offlineReason)}
          onPress={() => setIsConfirming(true)}
        />
      }
      label="Approved parts"
      items={lines}
      getKey={({ line }) => line.id}
      columns={buildLineColumns(currency, getSupplierName)}
      onPressItem={editLine}
      getHeading={getSupplierName}
      renderRow={(item) => (
        <ReorderLineRow item={item} subtitle={item.locationName} onPress={() => editLine(item)} />
      )}
      empty={
        <EmptyState
          icon={MailCheck}
          title={allLines.length > 0 ? 'No supplier is chosen' : 'Nothing is waiting to be ordered'}
          message="Approved parts appear here, by supplier."
        />
      }
    >
      {editedProducts && (
        <ProductSupplierSheet products={editedProducts} onClose={() => setEditedProducts(undefined)} />
      )}
      {isConfirming && <SendSheet supplierOrders={supplierOrders} onClose={() => setIsConfirming(false)} />}
    </StepLayout>
  );
}
