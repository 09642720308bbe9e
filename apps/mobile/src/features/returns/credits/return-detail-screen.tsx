import type { RowsByTable } from '@fti/domain/rows/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useServerQuery } from '@/data/hooks/use-server-query';
import { mergeServerRows } from '@/data/queries/movements';
import { MissingScreen } from '@/ui/missing-screen';
import { QueryState } from '@/ui/query-state';
import { Screen } from '@/ui/screen';
import { ReturnDetail } from './return-detail';

/** Shows a return from the device at once. One that was settled long ago comes from the server. */
export function ReturnDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useServerQuery<RowsByTable>(`/api/returns/${encodeURIComponent(id)}`);
  const rows = mergeServerRows(useSnapshot(), query.data);
  const supplierReturn = rows.getRow('supplier_returns', id);
  if (supplierReturn) return <ReturnDetail rows={rows} supplierReturn={supplierReturn} isPane={false} />;
  if (query.data) return <MissingScreen subject="return" />;
  return (
    <Screen title="Return">
      <QueryState subject="the return" error={query.error} onRetry={query.refetch} />
    </Screen>
  );
}
