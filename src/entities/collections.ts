/** Equivalent of `Map.groupBy`, which Hermes lacks. Each group keeps the order of `items`. */
export const groupItems = <Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

export const splitIntoChunks = <Item>(items: readonly Item[], chunkSize: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );

/** `generateFraction` returns random numbers, like `Math.random`. */
export const shuffleItems = <Item>(items: readonly Item[], generateFraction: () => number): Item[] =>
  items
    .map((item) => ({ item, sortKey: generateFraction() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);

/** Returns the first item with the highest score. */
export const findMaxItem = <Item>(items: readonly Item[], getScore: (item: Item) => number): Item | undefined => {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
};

/** Returns the most frequent value, and the largest of them on a tie. */
export const findMode = (values: readonly number[]): number | undefined => {
  const groups = [...groupItems(values, (value) => value)].sort(([left], [right]) => right - left);
  return findMaxItem(groups, ([, occurrences]) => occurrences.length)?.[0];
};
