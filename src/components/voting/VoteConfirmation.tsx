import type { ReactNode } from 'react';

import type { BallotEntry } from '@/helpers/voting/ballot';
import { formatSelection } from '@/helpers/voting/votingText';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { t } from '@/i18n';
import type { Exhibitor } from '@/types/api';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface VoteConfirmationProps {
  ballotEntry: BallotEntry;
  draft: Exhibitor | undefined;
  isOpen: boolean;
  onConfirm: () => void;
}

export function VoteConfirmation({
  ballotEntry,
  draft,
  isOpen,
  onConfirm,
}: VoteConfirmationProps): ReactNode {
  const selectionText = formatSelection(ballotEntry, draft);
  useAnnouncement(selectionText);
  return (
    <>
      {(isOpen || selectionText !== undefined) && (
        <AppText variant="detail" color="secondary" numberOfLines={2} className="text-center">
          {selectionText ?? t('voting.hint.none')}
        </AppText>
      )}
      <Button label={t('voting.confirm')} isDisabled={!draft} onPress={onConfirm} />
    </>
  );
}
