import { createHash, randomBytes } from 'node:crypto';
import { cp, mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import {
  createDatabase,
  DATABASE_URL,
  dropDatabase,
  listDatabaseNames,
  replaceDatabaseName,
} from '../../dev/scripts/lib/database';
import { ROOT_DIRECTORY } from '../../dev/scripts/lib/paths';
import { prepareDatabase } from '../../dev/scripts/lib/prepareDatabase';
import { createCliRunner, type DataEnvironment } from '../../dev/scripts/lib/server';

/** Differs per checkout, so that several checkouts can share one PostgreSQL server. */
const NAME_PREFIX = `cuspid_e2e_${createHash('sha256').update(ROOT_DIRECTORY).digest('hex').slice(0, 8)}`;
const STORAGE_DIRECTORY = path.join(tmpdir(), NAME_PREFIX);

export const EMPTY_TEMPLATE = `${NAME_PREFIX}_empty`;
export const SEEDED_TEMPLATE = `${NAME_PREFIX}_seeded`;

async function createTestData(name: string, templateName?: string): Promise<DataEnvironment> {
  const databaseUrl = replaceDatabaseName(DATABASE_URL, name);
  const imageDirectory = path.join(STORAGE_DIRECTORY, name);
  await createDatabase(databaseUrl, templateName);
  await mkdir(imageDirectory, { recursive: true });
  return { DATABASE_URL: databaseUrl, STORAGE_URL: pathToFileURL(imageDirectory).href };
}

export async function createTemplates(): Promise<void> {
  await createCliRunner(await createTestData(EMPTY_TEMPLATE))('migrate');
  await prepareDatabase(await createTestData(SEEDED_TEMPLATE, EMPTY_TEMPLATE));
}

/** Copies the template's database and images. */
export async function cloneTemplate(templateName: string): Promise<DataEnvironment> {
  const name = `${NAME_PREFIX}_${randomBytes(8).toString('hex')}`;
  const dataEnvironment = await createTestData(name, templateName);
  await cp(path.join(STORAGE_DIRECTORY, templateName), path.join(STORAGE_DIRECTORY, name), {
    recursive: true,
  });
  return dataEnvironment;
}

export async function deleteTestData(dataEnvironment: DataEnvironment): Promise<void> {
  await dropDatabase(dataEnvironment.DATABASE_URL);
  await rm(fileURLToPath(dataEnvironment.STORAGE_URL), { recursive: true });
}

/** Deletes this checkout's templates, and any clones that an interrupted run left. */
export async function deleteAllTestData(): Promise<void> {
  for (const name of await listDatabaseNames(DATABASE_URL)) {
    if (name.startsWith(NAME_PREFIX)) {
      await dropDatabase(replaceDatabaseName(DATABASE_URL, name));
    }
  }
  await rm(STORAGE_DIRECTORY, { recursive: true, force: true });
}
