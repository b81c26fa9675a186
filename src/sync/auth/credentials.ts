import type { SecureStorage } from '@/services/deviceServices';

const CREDENTIALS_KEY = 'cuspid.v1.credentials';

export interface Credentials {
  token: string;
  userId: string;
}

export async function loadCredentials(secureStorage: SecureStorage): Promise<Credentials | null> {
  return JSON.parse((await secureStorage.getItem(CREDENTIALS_KEY)) ?? 'null');
}

export function saveCredentials(secureStorage: SecureStorage, credentials: Credentials): Promise<void> {
  return secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(CREDENTIALS_KEY);
}
