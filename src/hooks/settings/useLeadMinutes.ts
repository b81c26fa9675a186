import { DEFAULT_LEAD_MINUTES } from '@/constants/reminders';
import { useUserScope } from '@/providers/contexts';
import { leadTimeMutation } from '@/queries/settings/leadTimeMutation';
import { createSettingsQuery } from '@/queries/settings/settingsQuery';

import { useCachedQuery } from '../sync/useCachedQuery';
import { useEnqueue, usePendingMutations } from '../sync/useQueue';

export function useLeadMinutes(): { leadMinutes: number; setLeadMinutes: (minutes: number) => void } {
  const { data: storedSettings } = useCachedQuery(createSettingsQuery(useUserScope().api));
  const pendingSettings = usePendingMutations(leadTimeMutation).at(-1)?.payload;
  const enqueueLeadTime = useEnqueue(leadTimeMutation);
  return {
    leadMinutes: (pendingSettings ?? storedSettings)?.reminderLeadMinutes ?? DEFAULT_LEAD_MINUTES,
    setLeadMinutes: (reminderLeadMinutes) => void enqueueLeadTime({ reminderLeadMinutes }),
  };
}
