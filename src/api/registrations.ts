import type { Registration, Schemas } from '@/types/api';

import type { ApiClient } from './client';

export async function fetchRegistrations(api: ApiClient): Promise<Registration[]> {
  return (await api.get<Registration[]>('/registrations')).data;
}

export async function postRegistration(
  api: ApiClient,
  request: Schemas['RegistrationRequest'],
): Promise<Registration> {
  return (await api.post<Registration>('/registrations', request)).data;
}

export async function patchRegistration(
  api: ApiClient,
  id: string,
  request: Schemas['RegistrationUpdateRequest'],
): Promise<Registration> {
  return (await api.patch<Registration>(`/registrations/${id}`, request)).data;
}

export async function deleteRegistration(api: ApiClient, id: string): Promise<Registration> {
  return (await api.delete<Registration>(`/registrations/${id}`)).data;
}
