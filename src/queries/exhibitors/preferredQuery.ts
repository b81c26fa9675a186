import type { ApiClient } from '@/api/client';
import { fetchPreferredExhibitors, type PreferredExhibitor } from '@/api/preferredExhibitors';

import { defineQuery, type QueryDefinition, USER_SCOPE } from '../queryDefinition';

export function createPreferredQuery(api: ApiClient): QueryDefinition<PreferredExhibitor[]> {
  return defineQuery([USER_SCOPE, 'preferred'], () => fetchPreferredExhibitors(api));
}
