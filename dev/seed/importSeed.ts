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

  async function importRows(kind: string, rows: ImportRow[], ...options: string[]): Promise<void> {
    const filePath = path.join(directory, `${kind}.csv`);
    await writeFile(filePath, unparse(rows));
    await runCli('import', kind, filePath, ...options);
  }

  try {
    const imageFileNames = await writeImages(directory);
    const events = readSeedFile('events');
    const eventRows = events.map((event) => createEventRow(event, now));
    await importRows('events', eventRows);
    for (const event of events) {
      for (const [kind, rows] of Object.entries(createContentRows(event, imageFileNames, now))) {
        await importRows(kind, rows, '--event', event.slug);
      }
    }
    await runCli('add-organiser', TEST_LOGINS.organiser);
  } finally {
    await rm(directory, { recursive: true });
  }
}
