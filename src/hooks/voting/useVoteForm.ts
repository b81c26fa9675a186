import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { createExhibitorIndex, filterExhibitors } from '@/helpers/exhibitors/exhibitorIndex';
import type { Ballot } from '@/helpers/voting/ballot';
import { voteMutation } from '@/queries/voting/voteMutation';
import type { BoothSize, Exhibitor } from '@/types/api';

import { useContent } from '../content/useContent';
import { useServices } from '../device/useServices';
import { useEnqueue } from '../sync/useQueue';

interface VoteFormOptions {
  ballot: Ballot;
  isOpen: boolean;
  /** This exhibitor starts selected, and is listed first so that the selection is visible. */
  preselectedId: string | undefined;
}

interface VoteForm {
  boothSize: BoothSize;
  setBoothSize: (boothSize: BoothSize) => void;
  query: string;
  setQuery: (query: string) => void;
  /** The exhibitors of `boothSize` that match `query`. */
  candidates: Exhibitor[];
  selectedId: string | undefined;
  /** The selected exhibitor, while confirming it would change the user's vote. */
  draft: Exhibitor | undefined;
  selectExhibitor: (exhibitorId: string) => void;
  confirmVote: () => Promise<void>;
}

export function useVoteForm({ ballot, isOpen, preselectedId }: VoteFormOptions): VoteForm {
  const { playHaptic } = useServices();
  const enqueueVote = useEnqueue(voteMutation);
  const { data: exhibitors } = useContent('exhibitors');
  const index = useMemo(() => createExhibitorIndex(exhibitors), [exhibitors]);
  const [chosenSize, setBoothSize] = useState<BoothSize>();
  const [draftId, setDraftId] = useState(preselectedId);
  const [query, setQuery] = useState('');

  const boothSize = chosenSize ?? exhibitors.find(({ id }) => id === preselectedId)?.boothSize ?? 'small';
  const matches = filterExhibitors(index, { query }).filter((match) => match.boothSize === boothSize);
  const latestVote = ballot[boothSize].queued ?? ballot[boothSize].cast;
  const draft =
    isOpen && draftId !== latestVote?.id
      ? exhibitors.find((exhibitor) => exhibitor.id === draftId && exhibitor.boothSize === boothSize)
      : undefined;

  function selectExhibitor(exhibitorId: string): void {
    // After a search, the keyboard would cover the confirm button.
    Keyboard.dismiss();
    playHaptic('selection');
    setDraftId(exhibitorId);
  }

  async function confirmVote(): Promise<void> {
    if (!draft) return;
    const mutationId = await enqueueVote({ exhibitorId: draft.id });
    if (!mutationId) return;
    playHaptic('success');
    setDraftId(undefined);
  }

  return {
    boothSize,
    setBoothSize,
    query,
    setQuery,
    candidates: [
      ...matches.filter(({ id }) => id === preselectedId),
      ...matches.filter(({ id }) => id !== preselectedId),
    ],
    selectedId: (draft ?? latestVote)?.id,
    draft,
    selectExhibitor,
    confirmVote,
  };
}
