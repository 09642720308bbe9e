import { formatCount } from '@fti/domain/primitives/text';
import { compareTimestamps, formatDateTime } from '@fti/domain/primitives/time';
import { isReminderDue } from '@fti/domain/receipts/reminder';
import { getReceiptDeadline } from '@fti/domain/score/window';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

export function ReceiptReminder(): ReactNode {
  const now = useNow();
  const receipts = useSnapshot()
    .listRows('receipts')
    .filter((receipt) => isReminderDue(receipt, now))
    .sort((left, right) => compareTimestamps(left.uploaded_at, right.uploaded_at));
  const [oldestReceipt] = receipts;
  if (!oldestReceipt) return null;
  return (
    <Notice
      tone="warning"
      title={`${formatCount(receipts.length, 'receipt')} will soon cost points`}
      message={`Accept by ${formatDateTime(getReceiptDeadline(oldestReceipt.uploaded_at))}`}
      action={
        <Button
          label="Review"
          variant="secondary"
          shape="compact"
          onPress={() => router.push(`/receipts/${oldestReceipt.id}`)}
        />
      }
    />
  );
}
