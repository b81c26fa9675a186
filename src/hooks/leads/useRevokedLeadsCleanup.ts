import { useEffect } from 'react';

import { useUserScope } from '@/providers/contexts';
import { removeRevokedLeads } from '@/queries/leads/leadsQuery';

import { useCurrentUser } from '../auth/useCurrentUser';
import { useServices } from '../device/useServices';

/** Deletes an exhibitor's leads, and any exported file, once the user no longer works for that exhibitor. */
export function useRevokedLeadsCleanup(): void {
  const { queryClient } = useUserScope();
  const { sharing, crashReporter } = useServices();
  const roles = useCurrentUser()?.roles;

  useEffect(() => {
    if (roles && removeRevokedLeads(queryClient, roles))
      sharing.deleteSharedFiles().catch(crashReporter.reportError);
  }, [crashReporter, queryClient, roles, sharing]);
}
