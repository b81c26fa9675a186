import { MS_PER_MINUTE } from '@/constants/time';
import type { CachedConnection } from '@/types/contacts';

import type { ConnectionDeletion } from '../contacts/contactChange';

/** The server caps `occurredAt` at its own time, so `createdAt` can precede the scan that created it. */
const CLOCK_TOLERANCE_MS = MS_PER_MINUTE;

/**
 * The deletion of a pending scan follows that scan in the queue, so `connections` has its result. An
 * older connection that the scan only repeated stays, because the user did not see it or its note.
 */
export function findDeletedConnectionId(
  connections: CachedConnection[],
  { contactId, scannedAt }: ConnectionDeletion,
): string | undefined {
  if (!scannedAt) return contactId;
  const minCreationTime = Date.parse(scannedAt) - CLOCK_TOLERANCE_MS;
  return connections.find(
    ({ badgeHashes, createdAt }) =>
      badgeHashes.includes(contactId) && Date.parse(createdAt) >= minCreationTime,
  )?.id;
}
