import { useDeferredValue, useMemo, useState } from 'react';

import type { Contact } from '@/helpers/contacts/contact';
import { listSearchFields } from '@/helpers/contacts/contactText';
import { createSearchIndex, searchItems } from '@/helpers/text/search';

import { useValueWhileFocused } from '../ui/useValueWhileFocused';

export function useContactSearch(latestContacts: Contact[]): {
  query: string;
  setQuery: (query: string) => void;
  results: Contact[];
} {
  // A list below the scanner is neither indexed nor rendered again after each scan.
  const contacts = useValueWhileFocused(latestContacts);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  // Opening a list of thousands does not wait for an index that most visits never use.
  const isSearching = deferredQuery !== '';
  const index = useMemo(
    () => (isSearching ? createSearchIndex(contacts, listSearchFields) : null),
    [contacts, isSearching],
  );

  return { query, setQuery, results: index ? searchItems(index, deferredQuery) : contacts };
}
