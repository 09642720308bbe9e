import { getDocumentName } from '@fti/domain/receipts/receipt';
import type { Product } from '@fti/domain/rows/catalog';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { Receipt } from '@fti/domain/rows/receipts';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ListHeading } from '@/ui/list-heading';
import { Notice } from '@/ui/notice';
import { DetailFrame } from '@/ui/pane';
import { useShowToast } from '@/ui/toast';
import { VirtualList } from '@/ui/virtual-list';
import { OrderLineRow } from '../order-line-row';
import { DeliveryFooter } from './delivery-footer';
import { DeliveryLineRow } from './delivery-line-row';
import { addScannedQuantity, type DeliveryEntry, type DeliveryView } from './delivery-values';
import { useDeliveryForm, type DeliveryFormOptions } from './use-delivery-form';
import { WriteOffSheet } from './write-off-sheet';

interface DeliveryFormProps extends DeliveryFormOptions {
  title: string;
  subtitle: string;
  isPane: boolean;
}

function RejectionNotice({ clientId }: { clientId: string }): ReactNode {
  const reason = useSnapshot().getRow('command_results', clientId)?.reason;
  return (
    <Column padding="md">
      <Notice tone="warning" title="This delivery was not saved" message={reason ?? undefined} />
    </Column>
  );
}

function DocumentNotice({ document }: { document: Receipt }): ReactNode {
  return (
    <Column padding="md">
      <Notice
        tone="accent"
        title={`Filled in from the ${getDocumentName(document.document_kind)}`}
        message="Check it against what arrived."
      />
    </Column>
  );
}

export function DeliveryForm({ title, subtitle, isPane, ...options }: DeliveryFormProps): ReactNode {
  const form = useDeliveryForm(options);
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const [scannedProductId, setScannedProductId] = useState<string>();
  const [writeOffLineId, setWriteOffLineId] = useState<string>();
  const writeOffView = form.views.find((view) => view.line.id === writeOffLineId);
  const isScanned = (view: DeliveryView): boolean =>
    view.product.id === scannedProductId && view.remainingQty > 0;

  const shownViews = [...form.views.filter(isScanned), ...form.views.filter((view) => !isScanned(view))];
  const headings = shownViews.map(({ line, remainingQty }) => {
    if (remainingQty === 0) return 'Already settled';
    return options.orders.length > 1 ? `For ${describeLocation(snapshot, line.location_id)}` : undefined;
  });

  function changeEntry({ line, entry }: DeliveryView, changes: Partial<DeliveryEntry>): void {
    form.updateEntries((entries) => ({ ...entries, [line.id]: { ...entry, ...changes } }));
  }

  function addScan(product: Product, quantity: number): void {
    const productViews = form.views.filter((view) => view.product.id === product.id);
    const openViews = productViews.filter((view) => view.remainingQty > 0);
    if (openViews.length === 0) {
      const problem = productViews.length === 0 ? 'is not on this order' : 'has nothing left to receive';
      showToast({ message: `${product.name} ${problem}`, isError: true });
      return;
    }
    setScannedProductId(product.id);
    form.updateEntries((entries) => addScannedQuantity(openViews, entries, quantity));
  }

  return (
    <DetailFrame
      title={title}
      subtitle={subtitle}
      isPane={isPane}
      footer={<DeliveryFooter form={form} onScan={addScan} />}
    >
      {/* The last scanned part moves to the top, and the key resets the scroll offset to show it. */}
      <VirtualList
        key={scannedProductId}
        items={shownViews.map((view, index) => ({
          view,
          heading: headings[index] === headings[index - 1] ? undefined : headings[index],
        }))}
        getKey={({ view }) => view.line.id}
        header={
          options.rejected ? (
            <RejectionNotice clientId={options.rejected.client_id} />
          ) : (
            options.document && <DocumentNotice document={options.document} />
          )
        }
        renderItem={({ view, heading }) => (
          <>
            {heading !== undefined && <ListHeading title={heading} />}
            {view.remainingQty === 0 ? (
              <OrderLineRow view={view} />
            ) : (
              <DeliveryLineRow
                view={view}
                onChange={(changes) => changeEntry(view, changes)}
                onWriteOff={() => setWriteOffLineId(view.line.id)}
              />
            )}
          </>
        )}
        empty={
          <EmptyState icon={PackageOpen} title="No parts" message="Ask a manager to check this order." />
        }
      />
      {writeOffView && (
        <WriteOffSheet
          view={writeOffView}
          onSubmit={(writeOffReason) => changeEntry(writeOffView, { writeOffReason })}
          onClose={() => setWriteOffLineId(undefined)}
        />
      )}
    </DetailFrame>
  );
}
