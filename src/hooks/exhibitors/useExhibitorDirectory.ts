import { useMemo, useState } from 'react';

import { combineLoadStates } from '@/helpers/async/combineLoadStates';
import { type Category, listCategories } from '@/helpers/exhibitors/categories';
import { createExhibitorIndex, filterExhibitors } from '@/helpers/exhibitors/exhibitorIndex';
import type { Exhibitor } from '@/types/api';
import type { LoadState } from '@/types/loadState';

import { usePreferredIds } from './usePreferred';
import { useContent } from '../content/useContent';

interface DirectoryFilter {
  query: string;
  categoryKey: string | null;
  isPreferredOnly: boolean;
}

export interface ExhibitorDirectory {
  /** The exhibitors that match `filter`. */
  exhibitors: Exhibitor[];
  hasExhibitors: boolean;
  categories: Category[];
  preferredIds: ReadonlySet<string>;
  filter: DirectoryFilter;
  updateFilter: (change: Partial<DirectoryFilter>) => void;
  loadState: LoadState;
}

const INITIAL_FILTER: DirectoryFilter = { query: '', categoryKey: null, isPreferredOnly: false };

export function useExhibitorDirectory(): ExhibitorDirectory {
  const { data: exhibitors, loadState } = useContent('exhibitors');
  const preferred = usePreferredIds();
  const [selection, setSelection] = useState(INITIAL_FILTER);
  const index = useMemo(() => createExhibitorIndex(exhibitors), [exhibitors]);
  const categories = useMemo(() => listCategories(exhibitors), [exhibitors]);

  // A sync can remove the selected category.
  const categoryKey = categories.find(({ key }) => key === selection.categoryKey)?.key ?? null;
  const exhibitorIds = selection.isPreferredOnly ? preferred.data : null;

  return {
    exhibitors: filterExhibitors(index, { query: selection.query, categoryKey, exhibitorIds }),
    hasExhibitors: exhibitors.length > 0,
    categories,
    preferredIds: preferred.data,
    filter: { ...selection, categoryKey },
    updateFilter: (change) => setSelection((previous) => ({ ...previous, ...change })),
    loadState: combineLoadStates(loadState, preferred.loadState),
  };
}
