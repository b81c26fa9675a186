import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { type Ballot, BOOTH_SIZES } from '@/helpers/voting/ballot';
import type { VotingPhase } from '@/helpers/voting/votingPhase';
import { useBallot } from '@/hooks/voting/useBallot';
import { useVoteForm } from '@/hooks/voting/useVoteForm';
import { t } from '@/i18n';
import type { BoothSize } from '@/types/api';

import { BoothOption } from './BoothOption';
import { VoteConfirmation } from './VoteConfirmation';
import { VotingSummary } from './VotingSummary';
import { Winners } from './Winners';
import { ListFrame } from '../ui/ListFrame';
import type { Option } from '../ui/option';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StatusView } from '../ui/StatusView';

export function VoteForm({ phase }: { phase: VotingPhase }): ReactNode {
  const { exhibitorId } = useLocalSearchParams<{ exhibitorId?: string }>();
  const { data: ballot, loadState } = useBallot();
  const isOpen = phase === 'open';
  const form = useVoteForm({ ballot, isOpen, preselectedId: exhibitorId });
  const ballotEntry = ballot[form.boothSize];

  return (
    <ListFrame
      items={form.candidates}
      loadState={loadState}
      keyExtractor={({ id }) => id}
      header={
        <>
          <VotingSummary phase={phase} ballot={ballot} />
          <SegmentedControl
            options={listSizeOptions(ballot)}
            value={form.boothSize}
            onChange={form.setBoothSize}
          />
          {phase === 'decided' && <Winners boothSize={form.boothSize} />}
          <SearchField placeholder={t('voting.search')} value={form.query} onChange={form.setQuery} />
        </>
      }
      renderItem={({ item: exhibitor }) => (
        <BoothOption
          exhibitor={exhibitor}
          ballotEntry={ballotEntry}
          isSelected={exhibitor.id === form.selectedId}
          isDisabled={!isOpen}
          onSelect={form.selectExhibitor}
        />
      )}
      emptyView={
        form.query.trim() === '' ? (
          <StatusView icon="exhibitor" title={t('voting.emptyTitle')} message={t('voting.emptyMessage')} />
        ) : (
          <StatusView
            icon="search"
            title={t('voting.noResultsTitle')}
            message={t('voting.noResultsMessage')}
            action={{ label: t('voting.showAll'), onPress: () => form.setQuery('') }}
          />
        )
      }
      footer={
        <VoteConfirmation
          ballotEntry={ballotEntry}
          draft={form.draft}
          isOpen={isOpen}
          onConfirm={form.confirmVote}
        />
      }
    />
  );
}

function listSizeOptions(ballot: Ballot): Option<BoothSize>[] {
  return BOOTH_SIZES.map((value) => {
    const size = t(`exhibitors.boothSize.${value}`);
    return { value, label: ballot[value].cast ? t('voting.votedTab', { size }) : size };
  });
}
