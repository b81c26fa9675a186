import type { ApiClient } from '@/api/client';
import { fetchRegistrations } from '@/api/registrations';
import type { Registration } from '@/types/api';

import { defineQuery, type QueryDefinition, USER_SCOPE } from '../queryDefinition';

export function createRegistrationsQuery(api: ApiClient): QueryDefinition<Registration[]> {
  return defineQuery([USER_SCOPE, 'registrations'], () => fetchRegistrations(api));
}
