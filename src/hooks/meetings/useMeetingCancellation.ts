import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import type { Meeting } from '@/helpers/meetings/slots';
import { t } from '@/i18n';
import { useUserScope } from '@/providers/contexts';
import { cancelMeeting } from '@/queries/meetings/bookingRequests';
import type { ScheduleChangeTracker } from '@/sync/updates/ScheduleChangeTracker';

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
      discardNotices(scope.changeTracker, meeting.id);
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

/** A fetch that ends before the cancellation's response makes the cancellation look like the other party's. */
function discardNotices(tracker: ScheduleChangeTracker, meetingId: string): void {
  tracker.discardMissingItems(({ id }) => id === meetingId);
  tracker.dismissChanges(tracker.store.getState().changes.filter(({ item }) => item.id === meetingId));
}
