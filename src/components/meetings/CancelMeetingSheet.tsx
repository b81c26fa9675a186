import type { ReactNode } from 'react';

import type { Meeting } from '@/helpers/meetings/slots';
import { useOwnExhibitorId } from '@/hooks/leads/useOwnExhibitorId';
import { useMeetingCancellation } from '@/hooks/meetings/useMeetingCancellation';
import { t } from '@/i18n';

import { MeetingTimeRow } from './MeetingTimeRow';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { RequestStatusBanner } from '../ui/RequestStatusBanner';
import { RowGroup } from '../ui/RowGroup';

interface CancelMeetingSheetProps {
  meeting: Meeting;
  onClose: () => void;
  onCancelled?: () => void;
}

/** Render it inside the view of `meeting`: it closes when that view unmounts. */
export function CancelMeetingSheet({ meeting, onClose, onCancelled }: CancelMeetingSheetProps): ReactNode {
  const isStaff = useOwnExhibitorId() === meeting.exhibitorId;
  const { confirmCancellation, isCancelling, errorMessage } = useMeetingCancellation(meeting, onCancelled);
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('meetings.cancel.title')}
      message={t(isStaff ? 'meetings.cancel.staffMessage' : 'meetings.cancel.attendeeMessage')}
      confirmLabel={t('meetings.cancel.confirm')}
      cancelLabel={t('meetings.cancel.keep')}
      isLoading={isCancelling}
      onConfirm={confirmCancellation}
      onClose={onClose}
    >
      <RowGroup>
        <MeetingTimeRow timeRange={meeting} detail={meeting.title} />
      </RowGroup>
      <RequestStatusBanner offlineMessage={t('meetings.cancel.offline')} errorMessage={errorMessage} />
    </ConfirmSheet>
  );
}
