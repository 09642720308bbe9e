/**
 * Returns a function that calls `calculate` once for each distinct array. `Snapshot.listRows` returns the same array
 * until its table changes, so it runs once per change, however many screens read the table.
 */
export function cacheByRows<Row, Result>(
  calculate: (rows: readonly Row[]) => Result,
): (rows: readonly Row[]) => Result {
  const cache = new WeakMap<readonly Row[], Result>();
  return (rows) => {
    const result = cache.get(rows) ?? calculate(rows);
    cache.set(rows, result);
    return result;
  };
}

/** Returns a function that sorts a copy of each distinct array once. */
export function createCachedSort<Row>(
  compareRows: (left: Row, right: Row) => number,
): (rows: readonly Row[]) => readonly Row[] {
  return cacheByRows((rows) => rows.slice().sort(compareRows));
}
