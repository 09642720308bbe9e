import { selectDuplicate } from '@fti/domain/commands/corrections/resolve-receipt-flag';
import type { Receipt, ReceiptFlag } from '@fti/domain/rows/receipts';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import type { Snapshot } from '@/data/replica/snapshot';
import { Button } from '@/ui/button';
import { ErrorNotice, Notice } from '@/ui/notice';
import { ConfirmSheet } from '@/ui/sheet';
import { useShowToast } from '@/ui/toast';
import { describeSender, describeSentOrder } from '../receipt-text';
import { useReceiptRows } from '../use-receipt-rows';

interface FlagText {
  message: string;
  linkLabel: string;
  href: string;
  effect: string;
}

function describeFlag(snapshot: Snapshot, receipt: Receipt, { kind, other_id }: ReceiptFlag): FlagText {
  if (kind === 'order') {
    const order = snapshot.getRow('orders', other_id);
    return {
      message: `${order ? describeSentOrder(order) + ',' : 'An order'} was received with the same parts. Both added stock.`,
      linkLabel: 'Open the order',
      href: `/orders/${other_id}`,
      effect: 'The parts that both added are taken out of stock once. The order stays received.',
    };
  }
  const original = snapshot.getRow('receipts', other_id);
  return {
    message: `Another receipt looks the same, and both added stock. ${original ? describeSender(snapshot, original) : ''}`,
    linkLabel: 'Open the other receipt',
    href: `/receipts/${other_id}`,
    effect:
      original && selectDuplicate(receipt, original) === original
        ? 'What the other receipt added to stock or charged to a job is reversed. This one stays.'
        : 'What this receipt added to stock or charged to a job is reversed. The other receipt stays.',
  };
}

/** Lets a manager say whether a flagged receipt repeats another record of its purchase. */
export function FlagNotice({ receipt, flag }: { receipt: Receipt; flag: ReceiptFlag }): ReactNode {
  const { message, linkLabel, href, effect } = describeFlag(useSnapshot(), receipt, flag);
  const rows = useReceiptRows(receipt.id);
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const resolveFlag = useAction(async (is_same_purchase: boolean) => {
    const payload = { receipt_id: receipt.id, other_id: flag.other_id, is_same_purchase };
    await submitCommand({ kind: 'resolve_receipt_flag', ...payload }, undefined, rows);
    setIsConfirming(false);
    showToast({ message: is_same_purchase ? 'The purchase now counts once' : 'Kept as a separate purchase' });
  });
  return (
    <Notice tone="warning" title="This purchase may be recorded twice" message={message}>
      {!isConfirming && <ErrorNotice message={resolveFlag.error} />}
      <Button
        label="Same purchase, count it once"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <Button label="It is a separate purchase" variant="secondary" onPress={() => resolveFlag.run(false)} />
      <Button label={linkLabel} variant="plain" shape="compact" onPress={() => router.push(href)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Count this purchase once?"
          message={effect}
          confirmLabel="Reverse the duplicate"
          isBusy={resolveFlag.isRunning}
          error={resolveFlag.error}
          onConfirm={() => resolveFlag.run(true)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}
