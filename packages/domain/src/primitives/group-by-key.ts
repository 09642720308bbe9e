export type Group<Item> = [Item, ...Item[]];

/** Groups `items`, keeping their order. Hermes has no `Map.groupBy`. */
export function groupByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Group<Item>[] {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return Array.from(groups.values());
}
