import type { Group } from '@fti/domain/primitives/group-by-key';
import { LIMITS } from '@fti/domain/primitives/limits';
import { formatMoney, sumAmounts } from '@fti/domain/primitives/money';
import { formatCount } from '@fti/domain/primitives/text';
import type { Supplier } from '@fti/domain/rows/purchasing';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient, useOrganization } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { useRequestMail } from '../purchase-orders/use-request-mail';
import type { ReorderLine } from './reorder-lines';

export interface SupplierOrder {
  supplier: Supplier;
  lines: Group<ReorderLine>;
}

interface SendSheetProps {
  /** Read once, so a retry sends the same purchase orders. */
  supplierOrders: SupplierOrder[];
  onClose: () => void;
}

export function SendSheet({ supplierOrders, onClose }: SendSheetProps): ReactNode {
  const { platform, replica } = useClient();
  const { currency } = useOrganization();
  const submitCommand = useSubmitCommand();
  const requestMail = useRequestMail();
  const [note, setNote] = useState('');
  const [drafts] = useState(() => supplierOrders.map((order) => ({ ...order, id: platform.generateId() })));
  const send = useAction(async () => {
    for (const { id, supplier, lines } of drafts) {
      if (!replica.snapshot.getValue().getRow('purchase_orders', id)) {
        const order_line_ids = lines.map(({ line }) => line.id);
        await submitCommand({
          kind: 'create_purchase_order',
          purchase_order_id: id,
          supplier_id: supplier.id,
          order_line_ids,
          note,
        });
      }
      await requestMail(id);
    }
    onClose();
  });
  const footer = (
    <>
      <ErrorNotice message={send.error} />
      <Button label="Send now" isBusy={send.isRunning} onPress={send.run} />
    </>
  );
  return (
    <Sheet title={`Email ${formatCount(drafts.length, 'purchase order')}?`} onClose={onClose} footer={footer}>
      <Text>Each supplier gets one email with a PDF and a CSV, split by van. Replies come to you.</Text>
      <RowGroup>
        {drafts.map(({ id, supplier, lines }) => (
          <ListRow
            key={id}
            title={supplier.name}
            subtitle={supplier.email}
            trailing={<Text variant="label">{formatMoney(sumAmounts(lines), currency)}</Text>}
          />
        ))}
      </RowGroup>
      <TextField
        label="Note on each order (optional)"
        value={note}
        onChangeText={setNote}
        maxLength={LIMITS.noteLength}
      />
    </Sheet>
  );
}
