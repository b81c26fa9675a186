import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { getLengthMinutes, type MeetingSlot } from '@/helpers/meetings/slots';
import { t } from '@/i18n';
import { useUserScope } from '@/providers/contexts';
import { deleteFreeSlot, publishSlotRun } from '@/queries/meetings/slotRequests';

import { useToast } from '../ui/useToast';

/** Deletes one of the user's own free slots, and offers to undo that. */
export function useSlotDeletion(slot: MeetingSlot): { deleteSlot: () => void; isDeleting: boolean } {
  const scope = useUserScope();
  const showToast = useToast();

  function showError(error: unknown): void {
    showToast({ message: getErrorMessage(error) });
  }

  function restoreSlot(): void {
    const run = { startsAt: slot.startsAt, endsAt: slot.endsAt, lengthMinutes: getLengthMinutes(slot) };
    publishSlotRun(scope, slot.exhibitorId, run).catch(showError);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteFreeSlot(scope, slot),
    onSuccess: (outcome) =>
      showToast(
        outcome === 'deleted'
          ? { message: t('meetings.team.deleted'), action: { label: t('common.undo'), onPress: restoreSlot } }
          : { message: t('meetings.team.justBooked') },
      ),
    onError: showError,
  });
  return { deleteSlot: mutate, isDeleting: isPending };
}
