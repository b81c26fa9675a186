import { t } from '@/i18n';
import { starMutation } from '@/queries/schedule/starMutation';
import type { ScheduleItem } from '@/types/api';

import { useEnqueue } from '../sync/useQueue';
import { useToast } from '../ui/useToast';

/** Returns a function that removes a starred session and offers to undo that. */
export function useRemoveStar(): (sessionId: string, item: ScheduleItem) => Promise<void> {
  const enqueueStar = useEnqueue(starMutation);
  const showToast = useToast();

  return async (sessionId, item) => {
    if (!(await enqueueStar({ sessionId, item: null }))) return;
    showToast({
      message: t('schedule.removed'),
      action: { label: t('common.undo'), onPress: () => void enqueueStar({ sessionId, item }) },
    });
  };
}
