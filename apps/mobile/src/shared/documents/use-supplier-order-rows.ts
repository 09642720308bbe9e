import type { RowReader } from '@fti/domain/rows/row-store';
import type { SupplierOrderRows } from '@fti/domain/wire/receipts';
import { useSnapshot } from '@/data/hooks/use-client';
import { useServerQuery, type ServerQuery } from '@/data/hooks/use-server-query';
import { mergeServerRows } from '@/data/queries/movements';

/** Returns a manager's rows plus the older ones of a supplier order. Until the server answers, `rows` has the former. */
export function useSupplierOrderRows(
  supplierOrderId: string,
): ServerQuery<SupplierOrderRows> & { rows: RowReader } {
  const snapshot = useSnapshot();
  const query = useServerQuery<SupplierOrderRows>(`/api/supplier-orders/${supplierOrderId}`);
  return { ...query, rows: mergeServerRows(snapshot, query.data) };
}
