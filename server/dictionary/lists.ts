export function groupBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => string) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** The first item with each key. */
export function distinctBy<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  return Array.from(groupBy(items, keyOf).values(), ([first]) => first);
}

/** Highest score first; equals keep their order. */
export function rankBy<Item>(items: readonly Item[], scoreOf: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, score: scoreOf(item) }))
    .sort((first, second) => second.score - first.score)
    .map(({ item }) => item);
}

/** The items that pass the test or, when none does, all of them. */
export function preferring<Item>(items: Item[], isPreferred: (item: Item) => boolean): Item[] {
  const preferred = items.filter(isPreferred);
  return preferred.length > 0 ? preferred : items;
}

export function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}
