import type { Exhibitor } from '@/types/api';

import { listCategoryKeys } from './categories';
import { createSearchIndex, type SearchIndex, searchItems } from '../text/search';
import { sortByText } from '../text/sortByText';

export type ExhibitorIndex = SearchIndex<{ exhibitor: Exhibitor; categoryKeys: string[] }>;

export interface ExhibitorFilter {
  query: string;
  categoryKey?: string | null;
  /** Restricts the result to these exhibitors. */
  exhibitorIds?: ReadonlySet<string> | null;
}

/** Sorts by name. A search covers the name, booth number, categories and products. */
export function createExhibitorIndex(exhibitors: Exhibitor[]): ExhibitorIndex {
  const entries = sortByText(exhibitors, ({ name }) => name).map((exhibitor) => ({
    exhibitor,
    categoryKeys: listCategoryKeys(exhibitor),
  }));
  return createSearchIndex(entries, ({ exhibitor }) => [
    exhibitor.name,
    exhibitor.boothNumber,
    ...exhibitor.categories,
    ...exhibitor.products,
  ]);
}

export function filterExhibitors(
  index: ExhibitorIndex,
  { query, categoryKey, exhibitorIds }: ExhibitorFilter,
): Exhibitor[] {
  return searchItems(index, query)
    .filter(({ categoryKeys }) => !categoryKey || categoryKeys.includes(categoryKey))
    .map(({ exhibitor }) => exhibitor)
    .filter(({ id }) => !exhibitorIds || exhibitorIds.has(id));
}

/** Returns the product that explains why `query` found `exhibitor`, unless its name already does. */
export function findMatchingProduct({ name, products }: Exhibitor, query: string): string | undefined {
  const index = createSearchIndex([name, ...products], (text) => [text]);
  const [firstMatch] = searchItems(index, query);
  return firstMatch === name ? undefined : firstMatch;
}
