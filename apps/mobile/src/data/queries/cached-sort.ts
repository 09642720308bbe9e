/**
 * Returns a function that sorts a copy of each distinct array once. `Snapshot.listRows` returns the same array
 * until its table changes, so a table is sorted once per change, however many screens read it.
 */
export function createCachedSort<Row>(
  compareRows: (left: Row, right: Row) => number,
): (rows: readonly Row[]) => readonly Row[] {
  const cache = new WeakMap<readonly Row[], readonly Row[]>();
  return (rows) => {
    const sortedRows = cache.get(rows) ?? rows.slice().sort(compareRows);
    cache.set(rows, sortedRows);
    return sortedRows;
  };
}
