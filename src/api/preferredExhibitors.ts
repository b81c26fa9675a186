import type { Schemas } from '@/types/api';

import type { ApiClient } from './client';

export type PreferredExhibitor = Schemas['PreferredExhibitor'];

export async function fetchPreferredExhibitors(api: ApiClient): Promise<PreferredExhibitor[]> {
  return (await api.get<PreferredExhibitor[]>('/preferred')).data;
}

export async function putPreferredExhibitor(
  api: ApiClient,
  exhibitorId: string,
): Promise<PreferredExhibitor> {
  return (await api.put<PreferredExhibitor>(`/preferred/${exhibitorId}`)).data;
}

export async function deletePreferredExhibitor(api: ApiClient, exhibitorId: string): Promise<void> {
  await api.delete(`/preferred/${exhibitorId}`);
}
