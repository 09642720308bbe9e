import { getCurrentBin, getLedgerBin } from '@fti/domain/ledger/bin-links';
import { convertQuantity } from '@fti/domain/rows/unit-conversion';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { forgetDeclinedCounts } from '@/data/count-answers';
import { useClient } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';

/** Opens Issue Parts with the `quantity` that a count found missing from a bin. */
export function RecordShortageButton({ binId, quantity }: { binId: string; quantity: number }): ReactNode {
  const { replica } = useClient();

  function openIssue(): void {
    const rows = replica.snapshot.getValue();
    const qty = convertQuantity(
      rows,
      quantity,
      getLedgerBin(rows, binId).product_id,
      getCurrentBin(rows, binId).product_id,
    );
    void forgetDeclinedCounts(replica, binId);
    router.push(`/issue?bin=${binId}&missing=${qty}`);
  }

  return <Button label="Record where they went" variant="plain" shape="compact" onPress={openIssue} />;
}
