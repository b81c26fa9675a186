import type { Schemas, User } from '@/types/api';

import type { ApiClient } from './client';

export type SignInResult = Schemas['SignInResult'];

export async function requestSignInCode(api: ApiClient, request: Schemas['CodeRequest']): Promise<void> {
  await api.post('/auth/code', request);
}

export async function verifySignInCode(
  api: ApiClient,
  request: Schemas['VerifyRequest'],
): Promise<SignInResult> {
  return (await api.post<SignInResult>('/auth/verify', request)).data;
}

export async function deleteAuthSession(api: ApiClient): Promise<void> {
  await api.delete('/auth/session');
}

export async function fetchCurrentUser(api: ApiClient): Promise<User> {
  return (await api.get<User>('/me')).data;
}
