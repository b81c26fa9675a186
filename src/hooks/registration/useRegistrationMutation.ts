import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { upsertById } from '@/helpers/collections/upsertById';
import { useUserScope } from '@/providers/contexts';
import { createRegistrationsQuery } from '@/queries/registrations/registrationsQuery';
import type { Registration } from '@/types/api';

/** Registration changes need the server's response, so they bypass the queue. */
export function useRegistrationMutation<Values = void>(
  sendRequest: (api: ApiClient, values: Values) => Promise<Registration>,
): UseMutationResult<void, Error, Values> {
  const { api, updateQuery, syncScheduler } = useUserScope();
  return useMutation({
    async mutationFn(values: Values) {
      const registration = await sendRequest(api, values);
      await updateQuery(createRegistrationsQuery(api), (registrations = []) =>
        upsertById(registrations, registration),
      );
      // Votes and meetings depend on the registration.
      syncScheduler.scheduleFullSync(0);
    },
  });
}
