/** The groups and their members keep the order of `items`. Hermes may lack Map.groupBy. */
export function groupByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[][] {
  const groupsByKey = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key);
    if (group) group.push(item);
    else groupsByKey.set(key, [item]);
  }
  return [...groupsByKey.values()];
}
