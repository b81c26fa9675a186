import { getRandomValues } from 'expo-crypto';

/** Hermes has no `crypto`. The `ics` package calls `getRandomValues` for each entry, even one with a UID. */
export function installCryptoPolyfill(): void {
  if (!globalThis.crypto) Object.assign(globalThis, { crypto: { getRandomValues } });
}
