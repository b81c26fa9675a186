import { createHash } from 'node:crypto';

import { applyRosterUpdates, EMPTY_ROSTER, type RosterEntry } from '@/helpers/kiosk/roster';
import { formatFullName } from '@/helpers/text/names';
import type { Registration } from '@/types/api';

import { createRegistration } from './factories';

export function toRosterEntry(registration: Registration, updatedAt = new Date().toISOString()): RosterEntry {
  const { id, company, jobRole, status, checkedInAt, badgeToken } = registration;
  return {
    registrationId: id,
    name: formatFullName(registration),
    company,
    jobRole,
    status,
    checkedInAt,
    badgeTokenHash: createHash('sha256').update(badgeToken).digest('hex').slice(0, 32),
    updatedAt,
  };
}

export function createRosterEntry(overrides: Partial<RosterEntry> = {}): RosterEntry {
  return { ...toRosterEntry(createRegistration()), ...overrides };
}

export function createRoster(...entries: RosterEntry[]) {
  return applyRosterUpdates(EMPTY_ROSTER, [{ entries }]);
}
