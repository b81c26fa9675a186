import type { Schemas } from '@/types/api';
import type { Lead } from '@/types/contacts';

import type { ApiClient } from './client';

export async function fetchLeads(api: ApiClient, exhibitorId: string): Promise<Lead[]> {
  return (await api.get<Lead[]>(`/exhibitors/${exhibitorId}/leads`)).data;
}

export async function patchLead(
  api: ApiClient,
  leadId: string,
  request: Schemas['LeadUpdateRequest'],
): Promise<Lead> {
  return (await api.patch<Lead>(`/leads/${leadId}`, request)).data;
}

export async function fetchContactRequests(api: ApiClient): Promise<Schemas['ContactRequest'][]> {
  return (await api.get<Schemas['ContactRequest'][]>('/contact-requests')).data;
}

export async function putContactRequest(api: ApiClient, exhibitorId: string): Promise<void> {
  await api.put(`/contact-requests/${exhibitorId}`);
}
