/**
 * Returns a function that looks up a kind or status that the server sends. A newer server may send one that
 * `entries` lacks, which gets `fallback`.
 */
export function createLookup<Key extends string, Value>(
  entries: Record<Key, Value>,
  fallback: Value,
): (key: Key) => Value {
  return (key) => entries[key] ?? fallback;
}
