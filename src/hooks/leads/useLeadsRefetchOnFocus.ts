import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useUserScope } from '@/providers/contexts';
import { createLeadsQuery } from '@/queries/leads/leadsQuery';

/** The server sends no live message when a teammate or an attendee changes a lead. */
export function useLeadsRefetchOnFocus(exhibitorId: string): void {
  const scope = useUserScope();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const { queryKey } = createLeadsQuery(scope, exhibitorId);
    void scope.queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }, [exhibitorId, isFocused, scope]);
}
