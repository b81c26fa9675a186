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
  private activeRefresh: Promise<void> | null = null;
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

  /** Fetches the changed entries, or joins the fetch in progress. Never rejects. */
  refreshRoster(): Promise<void> {
    this.activeRefresh ??= this.fetchChanges()
      .catch((error) => this.handleFetchError(error))
      .finally(() => (this.activeRefresh = null));
    return this.activeRefresh;
  }

  addAdmission(admission: Admission): Promise<void> {
    return this.applyUpdate({ admission });
  }

  deleteRoster(): Promise<void> {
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

  private async fetchChanges(): Promise<void> {
    const roster = await this.loadRoster();
    if (this.isClosed) return;
    const entries = await this.options.fetchEntries(getUpdatedSince(roster));
    // The roster was deleted during the request, so the changes have no base.
    if (this.store.getState().roster.entriesById !== roster.entriesById) return;
    await this.applyUpdate({ entries: filterChangedEntries(roster, entries), fetchedAt: Date.now() });
    this.store.setState({ hasFetchFailed: false });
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
