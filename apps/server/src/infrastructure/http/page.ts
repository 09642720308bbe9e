interface Page<Row> {
  rows: Row[];
  /** The `before` parameter of the next page. Null on the last page. */
  next_before: string | null;
}

/** Takes the result of a query with `limit pageSize + 1`, whose extra row shows that another page follows. */
export function buildPage<Row extends { id: string }>(selectedRows: Row[], pageSize: number): Page<Row> {
  const rows = selectedRows.slice(0, pageSize);
  const cursorRow = selectedRows.length > pageSize ? rows.at(-1) : undefined;
  return { rows, next_before: cursorRow?.id ?? null };
}
