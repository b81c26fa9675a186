import type { ReactNode } from 'react';

import { formatVotingTileSubtitle } from '@/helpers/voting/votingText';
import { useBallot } from '@/hooks/voting/useBallot';
import { useVotingPhase } from '@/hooks/voting/useVotingPhase';
import { t } from '@/i18n';

import { HomeTile } from '../home/HomeTile';

export function VotingTile(): ReactNode {
  const subtitle = formatVotingTileSubtitle(useVotingPhase(), useBallot().data);
  return (
    <HomeTile title={t('voting.title')} subtitle={subtitle} icon="trophy" tone="warning" href="/voting" />
  );
}
