/** Groups `items` by key, keeping their order. Hermes does not implement `Map.groupBy`. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { readonly id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns a copy of `set` with `items` added if `isMember`, and removed otherwise. */
export function setMembership<Item>(
  set: ReadonlySet<Item>,
  items: readonly Item[],
  isMember: boolean,
): Set<Item> {
  const result = new Set(set);
  for (const item of items) {
    if (isMember) result.add(item);
    else result.delete(item);
  }
  return result;
}
