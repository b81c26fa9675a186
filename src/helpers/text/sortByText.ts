import { normaliseSearchText } from './search';

/** Sorts alphabetically, ignoring case, accents and apostrophes. Each item is normalised once. */
export function sortByText<Item>(items: Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: normaliseSearchText(getText(item)) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({ item }) => item);
}

function compareKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
