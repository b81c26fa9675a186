import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { MS_PER_MINUTE } from '@/constants/time';
import type { Schemas } from '@/types/api';

const TOKEN_HASH_LENGTH = 32;
/** A row can commit after another that has a later `updatedAt`. */
const FETCH_OVERLAP_MS = 5 * MS_PER_MINUTE;

export type RosterEntry = Schemas['RosterEntry'];

/** A scan whose attendee is known. */
export interface Admission {
  registrationId: string;
  /** Null at the main entrance. */
  sessionId: string | null;
  occurredAt: string;
}

export interface Roster {
  entriesById: ReadonlyMap<string, RosterEntry>;
  entriesByTokenHash: ReadonlyMap<string, RosterEntry>;
  checkedInEntryCount: number;
  /** The greatest `updatedAt` of any entry, in epoch milliseconds on the server's clock. */
  latestChangeTime: number;
  /** This phone's scans that the server has acknowledged. */
  admissions: Admission[];
  /** Epoch milliseconds on the phone's clock; 0 before the first download. */
  fetchedAt: number;
  /** Like `fetchedAt`, for the last fetch of every entry. */
  downloadedAt: number;
}

/** The stored form of a change to the roster. Every later release must be able to read it. */
export interface RosterUpdate {
  entries?: RosterEntry[];
  fetchedAt?: number;
  downloadedAt?: number;
  admission?: Admission;
}

export const EMPTY_ROSTER: Roster = {
  entriesById: new Map(),
  entriesByTokenHash: new Map(),
  checkedInEntryCount: 0,
  latestChangeTime: 0,
  admissions: [],
  fetchedAt: 0,
  downloadedAt: 0,
};

export function hashBadgeToken(badgeToken: string): string {
  return bytesToHex(sha256(utf8ToBytes(badgeToken))).slice(0, TOKEN_HASH_LENGTH);
}

export function applyRosterUpdates(roster: Roster, updates: RosterUpdate[]): Roster {
  const entries = updates.flatMap((update) => update.entries ?? []);
  return {
    ...(entries.length > 0 ? mergeEntries(roster, entries) : roster),
    admissions: [...roster.admissions, ...updates.flatMap(({ admission }) => admission ?? [])],
    fetchedAt: updates.findLast(({ fetchedAt }) => fetchedAt)?.fetchedAt ?? roster.fetchedAt,
    downloadedAt: updates.findLast(({ downloadedAt }) => downloadedAt)?.downloadedAt ?? roster.downloadedAt,
  };
}

/** Returns the `updatedSince` of the next fetch, or null when it must fetch every entry. */
export function getUpdatedSince({ latestChangeTime }: Roster): string | null {
  return latestChangeTime > 0 ? new Date(latestChangeTime - FETCH_OVERLAP_MS).toISOString() : null;
}

/** Omits the entries that an overlapping fetch has returned again. */
export function filterChangedEntries({ entriesById }: Roster, entries: RosterEntry[]): RosterEntry[] {
  return entries.filter((entry) => {
    const storedEntry = entriesById.get(entry.registrationId);
    return !storedEntry || JSON.stringify(storedEntry) !== JSON.stringify(entry);
  });
}

function mergeEntries(roster: Roster, entries: RosterEntry[]): Roster {
  const entriesById = new Map(roster.entriesById);
  const entriesByTokenHash = new Map(roster.entriesByTokenHash);
  let { checkedInEntryCount, latestChangeTime } = roster;

  for (const entry of entries) {
    const previousEntry = entriesById.get(entry.registrationId);
    // Registering again issues a new badge.
    if (previousEntry) entriesByTokenHash.delete(previousEntry.badgeTokenHash);
    if (previousEntry?.status === 'checkedIn') checkedInEntryCount -= 1;
    if (entry.status === 'checkedIn') checkedInEntryCount += 1;
    entriesById.set(entry.registrationId, entry);
    entriesByTokenHash.set(entry.badgeTokenHash, entry);
    latestChangeTime = Math.max(latestChangeTime, Date.parse(entry.updatedAt));
  }
  return { ...roster, entriesById, entriesByTokenHash, checkedInEntryCount, latestChangeTime };
}
