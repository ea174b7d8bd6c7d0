export function addTo<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** `Map.groupBy`, which Node 20 and Hermes lack. Groups and their items keep their order. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) addTo<Key, Item>(groups, keyOf(item), item);
  return groups;
}

export function countOne<Key>(counts: Map<Key, number>, key: Key): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

export function overlap<Value>(a: ReadonlySet<Value>, b: ReadonlySet<Value>): boolean {
  if (a.size > b.size) return overlap(b, a);
  for (const value of a) if (b.has(value)) return true;
  return false;
}

/** The first of the values that score highest. */
export function best<Value>(
  values: Iterable<Value>,
  scoreOf: (value: Value) => number,
): Value | undefined {
  let found: Value | undefined;
  let highest = -Infinity;
  for (const value of values) {
    const score = scoreOf(value);
    if (score > highest) [found, highest] = [value, score];
  }
  return found;
}

/** By code unit, so that the order is the same on every machine. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}
