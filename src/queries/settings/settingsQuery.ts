import type { ApiClient } from '@/api/client';
import { fetchSettings } from '@/api/settings';
import type { Settings } from '@/types/api';

import { defineQuery, type QueryDefinition, USER_SCOPE } from '../queryDefinition';

export function createSettingsQuery(api: ApiClient): QueryDefinition<Settings> {
  return defineQuery([USER_SCOPE, 'settings'], () => fetchSettings(api));
}
