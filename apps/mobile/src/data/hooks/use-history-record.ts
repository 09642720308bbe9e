import type { RowReader } from '@fti/domain/rows/row-store';
import type { Tables } from '@fti/domain/rows/tables';
import type { LinkedRows } from '@fti/domain/wire/history';
import { useMemo } from 'react';
import { mergeServerRows } from '../queries/movements';
import { useSnapshot } from './use-client';
import { useServerQuery, type ServerQuery } from './use-server-query';

interface HistoryRecord<Row> {
  /** Undefined while neither the device nor the server has supplied it. */
  record: Row | undefined;
  /** The device's rows plus the server's rows that link to the record. */
  rows: RowReader;
  query: ServerQuery<LinkedRows>;
}

/** Returns a movement or an issue from the device at once, and adds what only the server holds when it replies. */
export function useHistoryRecord<Table extends 'movements' | 'issues'>(
  table: Table,
  id: string,
): HistoryRecord<Tables[Table]> {
  const snapshot = useSnapshot();
  const query = useServerQuery<LinkedRows>(`/api/${table}/${encodeURIComponent(id)}`);
  const rows = useMemo(() => mergeServerRows(snapshot, query.data), [snapshot, query.data]);
  return { record: rows.getRow(table, id), rows, query };
}
