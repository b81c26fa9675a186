import { randomUUID } from 'node:crypto';

import type { Sponsor } from '@/types/api';

export function createSponsor(overrides: Partial<Sponsor> = {}): Sponsor {
  return {
    id: randomUUID(),
    eventId: randomUUID(),
    name: 'Jarrah Finance',
    tier: 'silver',
    blurb: 'Proud to support the business stream.',
    logoUrl: null,
    exhibitorId: null,
    ...overrides,
  };
}
