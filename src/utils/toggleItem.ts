/** Returns a copy of `items` with `item` removed if present, and added if not. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(existingItem => existingItem !== item)
    : [...items, item];
}
