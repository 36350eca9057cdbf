/** Returns the item at `index` modulo the length, for a negative index too. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new Error(`No item at index=${index}: length=${items.length}`);
  return item;
}
