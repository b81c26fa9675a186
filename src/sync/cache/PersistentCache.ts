import { type Query, type QueryCacheNotifyEvent, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { createSerialExecutor } from '@/helpers/async/createSerialExecutor';
import type { MutationContext } from '@/queries/mutationDefinition';
import type { DeviceServices } from '@/services/deviceServices';
import { getCachePrefix, listKeys } from '@/stores/storageKeys';
import type { Unsubscribe } from '@/types/device';

import { isChunkKey, readChunkedValue, removeChunkedValue, writeChunkedValue } from './chunkedStorage';

const entrySchema = z.object({ queryKey: z.array(z.unknown()), updatedAt: z.number(), data: z.unknown() });

/** One user's query cache. Each query is stored under its own key and never expires. */
export class PersistentCache {
  readonly queryClient = new QueryClient({
    defaultOptions: {
      // Data is refetched by explicit invalidation. Requests are attempted whatever the phone reports
      // about its connection, so that a screen with no cached data shows an error and not a skeleton.
      queries: { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });

  private readonly keyPrefix: string;
  private readonly runSerially = createSerialExecutor();
  private readonly latestWrites = new WeakMap<Query, Promise<void>>();
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    private readonly services: DeviceServices,
    userId: string,
  ) {
    this.keyPrefix = `${getCachePrefix(userId)}queries/`;
  }

  /** Loads every stored query, then persists each later change. */
  async restoreQueries(): Promise<void> {
    const keys = await listKeys(this.services.storage, this.keyPrefix);
    await Promise.all(keys.filter((key) => !isChunkKey(key)).map((key) => this.restoreQuery(key)));
    this.unsubscribe = this.queryClient.getQueryCache().subscribe((event) => this.handleCacheEvent(event));
  }

  /** Resolves once no write is in progress, so that the caller can remove the stored keys. */
  async stopPersisting(): Promise<void> {
    this.unsubscribe?.();
    await this.runSerially(() => Promise.resolve());
  }

  readonly updateQuery: MutationContext['updateQuery'] = async ({ queryKey }, update) => {
    const filters = { queryKey, exact: true };
    const state = this.queryClient.getQueryState(queryKey);
    const needsFetch = state?.data === undefined || state.fetchStatus === 'fetching';

    await this.queryClient.cancelQueries(filters);
    // "Last updated" describes the whole query, so a change to one item keeps the timestamp.
    this.queryClient.setQueryData(queryKey, update, { updatedAt: state?.dataUpdatedAt ?? 0 });
    // `setQueryData` marks the query as fresh, which would skip a refetch that was still due.
    if (needsFetch || state.isInvalidated) {
      void this.queryClient.invalidateQueries({ ...filters, refetchType: needsFetch ? 'active' : 'none' });
    }

    const query = this.queryClient.getQueryCache().find(filters);
    if (query) await this.latestWrites.get(query);
  };

  private async restoreQuery(key: string): Promise<void> {
    const { storage, crashReporter } = this.services;
    try {
      const { queryKey, data, updatedAt } = entrySchema.parse(
        JSON.parse(await readChunkedValue(storage, key)),
      );
      this.queryClient.setQueryData(queryKey, data, { updatedAt });
    } catch {
      // The parser's own message can quote the stored text. The next fetch replaces the entry.
      crashReporter.reportError(new Error(`Cannot read the cache entry at ${key}`));
    }
  }

  private handleCacheEvent(event: QueryCacheNotifyEvent): void {
    const { storage, crashReporter } = this.services;
    const key = this.keyPrefix + event.query.queryHash;
    if (event.type === 'removed') {
      this.runSerially(() => removeChunkedValue(storage, key)).catch(crashReporter.reportError);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      const { queryKey, state } = event.query;
      const entry = { queryKey, updatedAt: state.dataUpdatedAt, data: state.data };
      const write = this.runSerially(() => writeChunkedValue(storage, key, JSON.stringify(entry)));
      write.catch(crashReporter.reportError);
      this.latestWrites.set(event.query, write);
    }
  }
}
