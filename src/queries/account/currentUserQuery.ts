import { fetchCurrentUser } from '@/api/auth';
import type { ApiClient } from '@/api/client';
import type { User } from '@/types/api';

import { defineQuery, type QueryDefinition, USER_SCOPE } from '../queryDefinition';

export function createCurrentUserQuery(api: ApiClient): QueryDefinition<User> {
  return defineQuery([USER_SCOPE, 'profile'], () => fetchCurrentUser(api));
}
