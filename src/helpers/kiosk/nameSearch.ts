import type { Roster, RosterEntry } from './roster';
import { createSearchIndex, normaliseSearchText, type SearchIndex, searchItems } from '../text/search';

/** Indexes the active registrations by name and company, in order of name. */
export function createNameIndex(entriesById: Roster['entriesById']): SearchIndex<RosterEntry> {
  const activeEntries = [...entriesById.values()].filter(({ status }) => status !== 'cancelled');
  // With the leading space, every word of the text follows a space.
  const index = createSearchIndex(activeEntries, ({ name, company }) => [` ${name}`, company]);
  // The text is normalised, so this orders it as `localeCompare` would, at a fraction of the cost.
  return index.sort((first, second) => Number(first.text > second.text) - Number(first.text < second.text));
}

/** Entries with a word that starts with `query` come first, so "li" lists Wei Li before Amelia. */
export function searchNames(index: SearchIndex<RosterEntry>, query: string): RosterEntry[] {
  const phrase = normaliseSearchText(query).trim();
  if (phrase === '') return [];
  const wordStart = ` ${phrase}`;
  const wordStartMatches = index.filter(({ text }) => text.includes(wordStart)).map(({ item }) => item);
  const remainingIndex = index.filter(({ text }) => !text.includes(wordStart));
  return wordStartMatches.concat(searchItems(remainingIndex, phrase));
}
