export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
    chunks.push(items.slice(startIndex, startIndex + chunkSize));
  }
  return chunks;
}

/** Hermes has no `Map.groupBy`. Groups keep the order of `items`. */
export function groupItems<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  // On Hermes, localeCompare creates a native collator for each comparison.
  const collator = new Intl.Collator('en');
  return [...items].sort((first, second) => collator.compare(getText(first), getText(second)));
}
