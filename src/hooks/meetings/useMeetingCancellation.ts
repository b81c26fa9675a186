import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import type { Meeting } from '@/helpers/meetings/slots';
import { t } from '@/i18n';
import { useUserScope } from '@/providers/contexts';
import { cancelMeeting } from '@/queries/meetings/bookingRequests';

import { useToast } from '../ui/useToast';

interface MeetingCancellation {
  confirmCancellation: () => void;
  isCancelling: boolean;
  errorMessage: string | null;
}

export function useMeetingCancellation(meeting: Meeting, onCancelled?: () => void): MeetingCancellation {
  const scope = useUserScope();
  const showToast = useToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => cancelMeeting(scope, meeting),
    onSuccess() {
      scope.changeTracker.discardNotices([meeting.id]);
      showToast({ message: t('meetings.cancel.done', { name: meeting.title }) });
      onCancelled?.();
    },
  });
  return {
    confirmCancellation: mutate,
    isCancelling: isPending,
    errorMessage: error && getErrorMessage(error),
  };
}
