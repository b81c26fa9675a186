import type { ReactNode } from 'react';

import { formatVotingTileSubtitle } from '@/helpers/voting/votingText';
import { useBallot } from '@/hooks/voting/useBallot';
import { useNeedsRegistration } from '@/hooks/voting/useNeedsRegistration';
import { useVotingPhase } from '@/hooks/voting/useVotingPhase';
import { t } from '@/i18n';

import { HomeTile } from '../home/HomeTile';

export function VotingTile(): ReactNode {
  const phase = useVotingPhase();
  const { data: ballot } = useBallot();
  const subtitle = useNeedsRegistration(phase)
    ? t('home.registerFirst')
    : formatVotingTileSubtitle(phase, ballot);
  return (
    <HomeTile title={t('voting.title')} subtitle={subtitle} icon="trophy" tone="warning" href="/voting" />
  );
}
