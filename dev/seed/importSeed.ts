import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { unparse } from 'papaparse';

import { createContentRows, createEventRow, type ImportRow } from './createSeedRows';
import { writeImages } from './images/writeImages';
import { readSeedFile } from './readSeedFile';
import { TEST_LOGINS } from './testLogins';
import type { CliRunner } from '../scripts/lib/server';

/** Loads the seed through the server's command line, dated from `now`. A repeat updates the same rows. */
export async function importSeed(runCli: CliRunner, now: Date): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'cuspid-seed-'));

  async function writeCsv(name: string, rows: ImportRow[]): Promise<string> {
    const filePath = path.join(directory, `${name}.csv`);
    await writeFile(filePath, unparse(rows));
    return filePath;
  }

  try {
    const imageFileNames = await writeImages(directory);
    const events = readSeedFile('events');
    const eventRows = events.map((event) => createEventRow(event, now));
    await runCli('import', 'events', await writeCsv('events', eventRows));
    // The events load in parallel because a debug build encodes images slowly.
    await Promise.all(
      events.map(async (event) => {
        for (const [kind, rows] of Object.entries(createContentRows(event, imageFileNames, now))) {
          await runCli('import', kind, await writeCsv(`${event.slug}-${kind}`, rows), '--event', event.slug);
        }
      }),
    );
    await runCli('add-organiser', TEST_LOGINS.organiser);
  } finally {
    await rm(directory, { recursive: true });
  }
}
