import type { Schemas } from '@/types/api';
import type { Connection } from '@/types/contacts';

import type { ApiClient } from './client';

export async function fetchConnections(api: ApiClient, eventId: string): Promise<Connection[]> {
  return (await api.get<Connection[]>('/connections', { params: { eventId } })).data;
}

export async function postConnection(
  api: ApiClient,
  request: Schemas['ConnectionRequest'],
): Promise<Connection> {
  return (await api.post<Connection>('/connections', request)).data;
}

export async function patchConnection(
  api: ApiClient,
  connectionId: string,
  request: Schemas['ConnectionUpdateRequest'],
): Promise<Connection> {
  return (await api.patch<Connection>(`/connections/${connectionId}`, request)).data;
}

export async function deleteConnection(api: ApiClient, connectionId: string): Promise<void> {
  await api.delete(`/connections/${connectionId}`);
}
