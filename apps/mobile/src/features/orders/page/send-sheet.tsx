import type { Group } from '@fti/domain/primitives/group-by-key';
import { LIMITS } from '@fti/domain/primitives/limits';
import { formatMoney, sumAmounts } from '@fti/domain/primitives/money';
import { formatCount } from '@fti/domain/primitives/text';
import type { Supplier } from '@fti/domain/rows/purchasing';
import { useState, type ReactNode } from 'react';
import { useClient, useOrganization } from '@/data/hooks/use-client';
import { useOnlineCommand } from '@/shared/use-online-command';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice, Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { describeStaleCount } from '../stale-lines';
import { collectStaleLines, isRoundedLine, type WaitingLine } from '../waiting-lines';

export interface SupplierOrder {
  supplier: Supplier;
  lines: Group<WaitingLine>;
}

interface SendSheetProps {
  /** Read once, so a retry sends the same purchase orders. */
  supplierOrders: SupplierOrder[];
  onClose: () => void;
}

export function SendSheet({ supplierOrders, onClose }: SendSheetProps): ReactNode {
  const { platform } = useClient();
  const { currency } = useOrganization();
  const [note, setNote] = useState('');
  const [drafts] = useState(() => supplierOrders.map((order) => ({ ...order, id: platform.generateId() })));
  const staleCount = collectStaleLines(supplierOrders.flatMap(({ lines }) => lines)).length;
  const purchase_orders = drafts.map(({ id, supplier, lines }) => ({
    purchase_order_id: id,
    supplier_id: supplier.id,
    order_line_ids: lines.map(({ line }) => line.id),
    note,
    rounds_up_to_packs: lines.some(isRoundedLine),
  }));
  const orderCount = formatCount(drafts.length, 'purchase order');
  const send = useOnlineCommand(
    { kind: 'send_purchase_orders', purchase_orders },
    `Sending ${orderCount}`,
    onClose,
  );
  const footer = (
    <>
      <ErrorNotice message={send.error} />
      <Button isIrreversible label="Send now" {...send.buttonProps} />
    </>
  );
  return (
    <Sheet title={`Email ${orderCount}?`} onClose={onClose} footer={footer}>
      <Text>Each supplier gets one email with a PDF and a CSV, split by van. Replies come to you.</Text>
      {staleCount > 0 && (
        <Notice
          tone="warning"
          title={describeStaleCount(staleCount)}
          message="Close this to review, or send the quantities as they are."
        />
      )}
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
