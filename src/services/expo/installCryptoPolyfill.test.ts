import { createSessionEntry } from '@/helpers/calendar/calendarEntries';
import { formatCalendar } from '@/helpers/calendar/formatCalendar';

import { installCryptoPolyfill } from './installCryptoPolyfill';
import { createEvent, createSession } from '../../../test/factories';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes }));

const nodeCrypto = globalThis.crypto;

afterEach(() => Object.defineProperty(globalThis, 'crypto', { value: nodeCrypto, configurable: true }));

test('a runtime without `crypto` can write a calendar file', () => {
  const entries = [createSessionEntry(createSession())];
  Reflect.deleteProperty(globalThis, 'crypto');

  installCryptoPolyfill();

  expect(formatCalendar(createEvent(), entries)).toContain('BEGIN:VEVENT');
});

test("a runtime's own `crypto` is kept", () => {
  installCryptoPolyfill();

  expect(globalThis.crypto).toBe(nodeCrypto);
});
