import type { RowReader } from '@fti/domain/rows/row-store';
import type { ReceiptDetail } from '@fti/domain/wire/receipts';
import { useSnapshot } from '@/data/hooks/use-client';
import { useServerQuery } from '@/data/hooks/use-server-query';
import { mergeServerRows } from '@/data/queries/movements';

/** Returns the device's rows plus the receipt's movements from the server, which a count question needs. */
export function useReceiptRows(receiptId: string): RowReader {
  const snapshot = useSnapshot();
  const { data } = useServerQuery<ReceiptDetail>(`/api/receipts/${receiptId}`);
  return mergeServerRows(snapshot, data?.linked_rows);
}
