import type { RowReader } from './row-store';
import type { Tables } from './tables';

/** Follows `replaced_by` links from the row with `id` to the row that stands for it now. */
export function getCurrentRow<Table extends 'bins' | 'products' | 'properties'>(
  rows: RowReader,
  table: Table,
  id: string,
): Tables[Table] | undefined {
  const row = rows.getRow(table, id);
  return row?.replaced_by ? getCurrentRow(rows, table, row.replaced_by) : row;
}
