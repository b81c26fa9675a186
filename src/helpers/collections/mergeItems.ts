/** Replaces changed items in place and appends new ones. Returns `items` itself when no change applies. */
export function mergeItems<Item extends { id: string }>(
  items: Item[],
  changedItems: Item[],
  deletedIds: string[],
): Item[] {
  const itemsById = new Map([...items, ...changedItems].map((item) => [item.id, item]));
  for (const id of deletedIds) itemsById.delete(id);
  return changedItems.length === 0 && itemsById.size === items.length ? items : [...itemsById.values()];
}
