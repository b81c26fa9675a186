import type { Exhibitor } from '@/types/api';

import { normaliseSearchText } from '../text/search';
import { sortByText } from '../text/sortByText';

const MAX_SIMILAR_COUNT = 4;

export interface Category {
  /** Equal for spellings that differ only in case or accents. */
  key: string;
  name: string;
}

export function listCategoryKeys({ categories }: Exhibitor): string[] {
  return categories.map(normaliseSearchText);
}

/** Lists the distinct categories of `exhibitors` in alphabetical order, each with its first spelling. */
export function listCategories(exhibitors: Exhibitor[]): Category[] {
  const categoriesByKey = new Map<string, Category>();
  for (const name of exhibitors.flatMap(({ categories }) => categories)) {
    const key = normaliseSearchText(name);
    if (!categoriesByKey.has(key)) categoriesByKey.set(key, { key, name });
  }
  return sortByText([...categoriesByKey.values()], ({ name }) => name);
}

/** Returns the `candidates` that share the most categories with `exhibitor`. Ties are ordered by name. */
export function findSimilarExhibitors(exhibitor: Exhibitor, candidates: Exhibitor[]): Exhibitor[] {
  const ownKeys = new Set(listCategoryKeys(exhibitor));
  const matches = candidates
    .map((candidate) => ({
      candidate,
      sharedCount: listCategoryKeys(candidate).filter((key) => ownKeys.has(key)).length,
    }))
    .filter(({ candidate, sharedCount }) => sharedCount > 0 && candidate.id !== exhibitor.id);
  return sortByText(matches, ({ candidate }) => candidate.name)
    .sort((first, second) => second.sharedCount - first.sharedCount)
    .slice(0, MAX_SIMILAR_COUNT)
    .map(({ candidate }) => candidate);
}
