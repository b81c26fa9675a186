import type { Roster, RosterUpdate } from '@/helpers/kiosk/roster';
import type { DeviceServices } from '@/services/deviceServices';

/**
 * An append-only log with one JSON `RosterUpdate` per line, so that a write costs the same for any size
 * of roster. The roster can be downloaded again, so a failure is reported and never thrown.
 */
export class RosterFile {
  private readonly fileName: string;
  /** False while the file is absent, or lacks an update because a write failed or was interrupted. */
  private isComplete = false;

  constructor(
    private readonly services: DeviceServices,
    userId: string,
    eventId: string,
  ) {
    this.fileName = `roster-v1-${userId}-${eventId}.jsonl`;
  }

  /** Returns the updates before the first unreadable line. */
  async readUpdates(): Promise<RosterUpdate[]> {
    const updates: RosterUpdate[] = [];
    try {
      const content = await this.services.files.readFile(this.fileName);
      for (const line of content?.split('\n') ?? []) updates.push(JSON.parse(line));
      this.isComplete = content !== null;
    } catch {
      // The parser's own message can quote attendees' names.
      this.services.crashReporter.reportError(
        new Error(`Cannot read line ${updates.length + 1} of ${this.fileName}`),
      );
    }
    return updates;
  }

  /** `roster` is the result of `update`. It is written whole when an append is not enough. */
  saveUpdate(update: RosterUpdate, roster: Roster): Promise<void> {
    // An entry with no name is a deleted account, whose details must not stay in an earlier line.
    const erasesDetails = update.entries?.some(({ name }) => name === '');
    if (erasesDetails || !this.isComplete) return this.saveRoster(roster);
    return this.trackWrite(this.services.files.appendToFile(this.fileName, `\n${JSON.stringify(update)}`));
  }

  saveRoster(roster: Roster): Promise<void> {
    return this.trackWrite(this.services.files.writeFile(this.fileName, serialiseRoster(roster)));
  }

  async deleteFile(): Promise<void> {
    this.isComplete = false;
    await this.services.files.deleteFile(this.fileName).catch(this.services.crashReporter.reportError);
  }

  private async trackWrite(write: Promise<void>): Promise<void> {
    try {
      await write;
      this.isComplete = true;
    } catch (error) {
      this.isComplete = false;
      this.services.crashReporter.reportError(error);
    }
  }
}

function serialiseRoster({ entriesById, fetchedAt, downloadedAt, admissions }: Roster): string {
  const updates: RosterUpdate[] = [
    { entries: [...entriesById.values()], fetchedAt, downloadedAt },
    ...admissions.map((admission) => ({ admission })),
  ];
  return updates.map((update) => JSON.stringify(update)).join('\n');
}
