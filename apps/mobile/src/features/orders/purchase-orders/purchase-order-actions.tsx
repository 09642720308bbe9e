import type { PurchaseOrder } from '@fti/domain/rows/purchasing';
import { PURCHASE_ORDER_FORMATS } from '@fti/domain/wire/purchase-orders';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient, useIsOffline } from '@/data/hooks/use-client';
import { OnlineCommandButton } from '@/shared/online-command';
import { useDownload } from '@/shared/use-download';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';

/** The ways on for a purchase order whose mail has not been accepted. */
export function UnsentActions({
  purchaseOrder: { id, number, status },
}: {
  purchaseOrder: PurchaseOrder;
}): ReactNode {
  const { api, sync } = useClient();
  const requestMail = useAction(async () => {
    await api.request(`/api/purchase-orders/${id}/mail`, { json: {} });
    await sync.synchronize();
  });
  return (
    <Column gap="sm">
      <ErrorNotice message={requestMail.error} />
      <Button
        label={status === 'unsent' ? 'Email it now' : 'Try again now'}
        isBusy={requestMail.isRunning}
        blockedReason={useIsOffline() ? 'Needs a connection' : undefined}
        onPress={requestMail.run}
      />
      <Row>
        <Column fill>
          <OnlineCommandButton
            command={{ kind: 'mark_purchase_order_sent', purchase_order_id: id }}
            label="Mark as sent"
            message="Do this if the supplier already has the order. No email goes out, and the parts appear in Receive Orders."
            successMessage={`${number} marked as sent`}
          />
        </Column>
        <Column fill>
          <OnlineCommandButton
            command={{ kind: 'cancel_purchase_order', purchase_order_id: id }}
            label="Withdraw"
            message="No email goes out. The parts stay approved, so you can order them again."
            successMessage={`${number} withdrawn`}
          />
        </Column>
      </Row>
    </Column>
  );
}

export function DownloadButtons({ purchaseOrderId }: { purchaseOrderId: string }): ReactNode {
  const download = useDownload();
  return (
    <>
      <ErrorNotice message={download.error} />
      <Row>
        {PURCHASE_ORDER_FORMATS.map((format) => (
          <Button
            key={format}
            fill
            label={format.toUpperCase()}
            icon={Download}
            variant="secondary"
            isBusy={download.isRunning}
            onPress={() =>
              download.run(`/api/purchase-orders/${purchaseOrderId}/file`, { query: { format } })
            }
          />
        ))}
      </Row>
    </>
  );
}
