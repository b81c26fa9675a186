import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useBallot } from '@/hooks/voting/useBallot';
import { t } from '@/i18n';
import type { Exhibitor } from '@/types/api';

import { RoundAction } from '../ui/RoundAction';

/** Opens Booth Voting with `exhibitor` preselected. */
export function VoteAction({ exhibitor }: { exhibitor: Exhibitor }): ReactNode {
  const isCast = useBallot().data[exhibitor.boothSize].cast?.id === exhibitor.id;
  return (
    <RoundAction
      icon={isCast ? 'trophyFilled' : 'trophy'}
      label={t(isCast ? 'voting.yourVote' : 'voting.vote')}
      onPress={() => router.push({ pathname: '/voting', params: { exhibitorId: exhibitor.id } })}
    />
  );
}
