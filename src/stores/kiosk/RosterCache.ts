import { createStore } from 'zustand';

import { isRejection, isRequestError } from '@/api/errors';
import { createSerialExecutor } from '@/helpers/async/createSerialExecutor';
import {
  type Admission,
  applyRosterUpdates,
  EMPTY_ROSTER,
  filterChangedEntries,
  getUpdatedSince,
  type Roster,
  type RosterEntry,
  type RosterUpdate,
} from '@/helpers/kiosk/roster';

import type { RosterFile } from './RosterFile';

type FetchKind = 'all' | 'changes';

interface RosterState {
  roster: Roster;
  hasFetchFailed: boolean;
}

interface RosterCacheOptions {
  file: RosterFile;
  fetchEntries: (updatedSince: string | null) => Promise<RosterEntry[]>;
  onUnexpectedError: (error: unknown) => void;
}

/** One event's roster, in memory and in a file. Changes apply one at a time, after the file has been read. */
export class RosterCache {
  readonly store = createStore<RosterState>(() => ({ roster: EMPTY_ROSTER, hasFetchFailed: false }));

  private readonly runSerially = createSerialExecutor();
  private readonly initialRead: Promise<void>;
  private readonly activeFetches = new Map<FetchKind, Promise<void>>();
  private deletionCount = 0;
  private isClosed = false;

  constructor(private readonly options: RosterCacheOptions) {
    this.initialRead = this.runUnlessClosed(async () => {
      this.store.setState({ roster: applyRosterUpdates(EMPTY_ROSTER, await options.file.readUpdates()) });
    });
  }

  /** Waits for the file, never for the network. */
  async loadRoster(): Promise<Roster> {
    await this.initialRead;
    return this.store.getState().roster;
  }

  /** Replaces every entry, which also removes those that are absent on the server. Never rejects. */
  downloadRoster(): Promise<void> {
    return this.runFetch('all', () => this.fetchAllEntries());
  }

  /** Fetches the changed entries. A slow daily download does not delay it. Never rejects. */
  async refreshRoster(): Promise<void> {
    const roster = await this.loadRoster();
    if (roster.entriesById.size === 0) return this.downloadRoster();
    return this.runFetch('changes', () => this.fetchChanges(roster));
  }

  addAdmission(admission: Admission): Promise<void> {
    return this.applyUpdate({ admission });
  }

  deleteRoster(): Promise<void> {
    this.deletionCount += 1;
    return this.runUnlessClosed(() => {
      this.store.setState({ roster: EMPTY_ROSTER });
      return this.options.file.deleteFile();
    });
  }

  /** Resolves once no write is in progress. Later changes are ignored. */
  closeCache(): Promise<void> {
    this.isClosed = true;
    return this.runSerially(() => Promise.resolve());
  }

  /** Joins a fetch of the same `kind` that is in progress. */
  private runFetch(kind: FetchKind, startFetch: () => Promise<void>): Promise<void> {
    if (this.isClosed) return Promise.resolve();
    const activeFetch =
      this.activeFetches.get(kind) ??
      startFetch()
        .then(() => this.store.setState({ hasFetchFailed: false }))
        .catch((error) => this.handleFetchError(error))
        .finally(() => this.activeFetches.delete(kind));
    this.activeFetches.set(kind, activeFetch);
    return activeFetch;
  }

  private async fetchAllEntries(): Promise<void> {
    const initialDeletionCount = this.deletionCount;
    const entries = await this.options.fetchEntries(null);
    if (this.deletionCount !== initialDeletionCount) return;
    const update = { entries, fetchedAt: Date.now(), downloadedAt: Date.now() };
    await this.runUnlessClosed(() => {
      const { admissions } = this.store.getState().roster;
      const roster = applyRosterUpdates({ ...EMPTY_ROSTER, admissions }, [update]);
      this.store.setState({ roster });
      return this.options.file.saveRoster(roster);
    });
  }

  private async fetchChanges(roster: Roster): Promise<void> {
    const entries = await this.options.fetchEntries(getUpdatedSince(roster));
    // The changes do not apply to a roster that was deleted or replaced during the request.
    if (this.store.getState().roster.entriesById !== roster.entriesById) return;
    await this.applyUpdate({ entries: filterChangedEntries(roster, entries), fetchedAt: Date.now() });
  }

  private async handleFetchError(error: unknown): Promise<void> {
    if (!isRequestError(error)) this.options.onUnexpectedError(error);
    // The role was revoked, or the event is over.
    if (isRejection(error) && error.status === 403) await this.deleteRoster();
    this.store.setState({ hasFetchFailed: true });
  }

  private applyUpdate(update: RosterUpdate): Promise<void> {
    return this.runUnlessClosed(() => {
      const roster = applyRosterUpdates(this.store.getState().roster, [update]);
      this.store.setState({ roster });
      return this.options.file.saveUpdate(update, roster);
    });
  }

  private runUnlessClosed(task: () => Promise<void>): Promise<void> {
    return this.runSerially(() => (this.isClosed ? Promise.resolve() : task()));
  }
}
