import type { ApiClient } from '@/api/client';
import { fetchRosterEntries } from '@/api/roster';
import type { DeviceServices } from '@/services/deviceServices';

import { RosterCache } from './RosterCache';
import { RosterFile } from './RosterFile';

/** One user's rosters, by event. */
export class RosterRegistry {
  private readonly cachesByEventId = new Map<string, RosterCache>();
  private isClosed = false;

  constructor(
    private readonly services: DeviceServices,
    private readonly api: ApiClient,
    private readonly userId: string,
  ) {}

  getCache(eventId: string): RosterCache {
    return this.cachesByEventId.get(eventId) ?? this.openCache(eventId);
  }

  deleteRostersExcept(eventIds: string[]): void {
    for (const [eventId, cache] of this.cachesByEventId) {
      if (!eventIds.includes(eventId)) void cache.deleteRoster();
    }
  }

  /** Resolves once no write is in progress, so that the caller can delete the files. */
  async closeRegistry(): Promise<void> {
    this.isClosed = true;
    await Promise.all([...this.cachesByEventId.values()].map((cache) => cache.closeCache()));
  }

  private openCache(eventId: string): RosterCache {
    const cache = new RosterCache({
      file: new RosterFile(this.services, this.userId, eventId),
      fetchEntries: (updatedSince) => fetchRosterEntries(this.api, eventId, updatedSince),
      onUnexpectedError: this.services.crashReporter.reportError,
    });
    // A scan's response can arrive after sign-out.
    if (this.isClosed) void cache.closeCache();
    this.cachesByEventId.set(eventId, cache);
    return cache;
  }
}
