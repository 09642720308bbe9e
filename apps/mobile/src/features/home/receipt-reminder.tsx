import { formatCount } from '@fti/domain/primitives/text';
import { compareTimestamps, formatDateTime } from '@fti/domain/primitives/time';
import { isReminderDue } from '@fti/domain/receipts/reminder';
import { getReceiptDeadline } from '@fti/domain/score/window';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useClient, useSnapshot, useSyncStatus } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

export function ReceiptReminder(): ReactNode {
  // A receipt becomes due by time alone. Every sync attempt, failed ones too, renders this again.
  useSyncStatus();
  const now = useClient().platform.clock.now().toISOString();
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
      message={`Accept by ${formatDateTime(getReceiptDeadline(oldestReceipt.uploaded_at))} to keep your score.`}
    >
      <Button
        label="Review receipt"
        variant="secondary"
        shape="compact"
        onPress={() => router.push(`/receipts/${oldestReceipt.id}`)}
      />
    </Notice>
  );
}
