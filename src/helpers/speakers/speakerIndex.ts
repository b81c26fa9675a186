import type { Speaker } from '@/types/api';

import { getFamilyName } from './getFamilyName';
import { removeHonorifics } from '../text/names';
import { createSearchIndex, normaliseSearchText, type SearchIndex, searchItems } from '../text/search';
import { sortByText } from '../text/sortByText';

/** The heading of family names that start with no letter from A to Z. They are listed last. */
const OTHER_LETTER = '#';

interface SpeakerEntry {
  speaker: Speaker;
  letter: string;
}

export type SpeakerListItem =
  | { type: 'letter'; letter: string }
  | { type: 'speaker'; speaker: Speaker; isFirst: boolean; isLast: boolean };

/** Sorts by family name, then given name. A search covers the name, title and expertise. */
export function createSpeakerIndex(speakers: Speaker[]): SearchIndex<SpeakerEntry> {
  const sortedSpeakers = sortByText(
    speakers,
    ({ name }) => `${getFamilyName(name)} ${removeHonorifics(name)}`,
  );
  const entries = sortedSpeakers.map((speaker) => ({ speaker, letter: getLetter(speaker) }));
  return createSearchIndex(
    [
      ...entries.filter(({ letter }) => letter !== OTHER_LETTER),
      ...entries.filter(({ letter }) => letter === OTHER_LETTER),
    ],
    ({ speaker }) => [speaker.name, speaker.title, ...speaker.expertise],
  );
}

/** Lists the speakers that match `query`, with a heading before the first of each letter. */
export function listSpeakerItems(index: SearchIndex<SpeakerEntry>, query: string): SpeakerListItem[] {
  return searchItems(index, query).flatMap(({ speaker, letter }, entryIndex, entries): SpeakerListItem[] => {
    const isFirst = entries[entryIndex - 1]?.letter !== letter;
    const isLast = entries[entryIndex + 1]?.letter !== letter;
    const item: SpeakerListItem = { type: 'speaker', speaker, isFirst, isLast };
    return isFirst ? [{ type: 'letter', letter }, item] : [item];
  });
}

function getLetter({ name }: Speaker): string {
  const initial = normaliseSearchText(getFamilyName(name)).charAt(0).toUpperCase();
  return /[A-Z]/.test(initial) ? initial : OTHER_LETTER;
}
