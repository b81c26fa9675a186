/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  đ: 'd',
  ð: 'd',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
};

export type SearchIndex<Item> = { item: Item; text: string }[];

/** Removes case, accents and apostrophes. */
export function normaliseSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, '')
    .replace(/[đðøłıæœß]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Normalises each item once, so that a keystroke only compares strings. */
export function createSearchIndex<Item>(
  items: Item[],
  getFields: (item: Item) => string[],
): SearchIndex<Item> {
  return items.map((item) => ({ item, text: normaliseSearchText(getFields(item).join(' ')) }));
}

/** Returns the items that contain every word of `query`, in their original order. */
export function searchItems<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const words = normaliseSearchText(query).split(/\s+/);
  return index.filter(({ text }) => words.every((word) => text.includes(word))).map(({ item }) => item);
}
