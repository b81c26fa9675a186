import type { Schemas, Settings } from '@/types/api';

import type { ApiClient } from './client';

export async function fetchSettings(api: ApiClient): Promise<Settings> {
  return (await api.get<Settings>('/settings')).data;
}

export async function putSettings(api: ApiClient, request: Schemas['SettingsRequest']): Promise<Settings> {
  return (await api.put<Settings>('/settings', request)).data;
}
