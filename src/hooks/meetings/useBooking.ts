import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import type { BookableTime } from '@/helpers/meetings/slots';
import { t } from '@/i18n';
import { useUserScope } from '@/providers/contexts';
import { bookMeeting, isSlotUnavailable } from '@/queries/meetings/bookingRequests';
import { USER_SCOPE } from '@/queries/queryDefinition';
import type { Exhibitor } from '@/types/api';

import { useNotificationPrompt } from '../device/useNotificationPermission';
import { useServices } from '../device/useServices';
import { useToast } from '../ui/useToast';

interface Booking {
  bookTime: (time: BookableTime) => void;
  isBooking: boolean;
  /** True when another attempt at the same time cannot succeed. */
  isTimeUnavailable: boolean;
  errorMessage: string | null;
}

/** Only the server knows whether a slot is free, so a booking bypasses the queue. */
export function useBooking(exhibitor: Exhibitor, onBooked: () => void): Booking {
  const scope = useUserScope();
  const { playHaptic } = useServices();
  const showToast = useToast();
  const promptForNotifications = useNotificationPrompt();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (time: BookableTime) => bookMeeting(scope, exhibitor, time),
    onSuccess() {
      playHaptic('success');
      showToast({ message: t('meetings.book.done') });
      promptForNotifications();
    },
    // The slots or the registration are out of date, or the booking succeeded and its response was lost.
    onError: () => void scope.queryClient.invalidateQueries({ queryKey: [USER_SCOPE] }),
  });

  return {
    bookTime: (time) => mutate(time, { onSuccess: onBooked }),
    isBooking: isPending,
    isTimeUnavailable: isSlotUnavailable(error),
    errorMessage: error && getErrorMessage(error),
  };
}
