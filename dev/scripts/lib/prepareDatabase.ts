import { escapeIdentifier, escapeLiteral } from 'pg';

import { getDatabaseName, runQuery } from './database';
import { createCliRunner, type DataEnvironment } from './server';
import { importSeed } from '../../seed/importSeed';

/** The seed takes many transactions, so the database carries this comment until the last one commits. */
const INCOMPLETE_SEED_COMMENT = 'Cuspid seed incomplete';

async function setDatabaseComment(databaseUrl: string, comment: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runQuery(databaseUrl, `COMMENT ON DATABASE ${name} IS ${escapeLiteral(comment)}`);
}

async function isSeedRequired(databaseUrl: string): Promise<boolean> {
  const rows = await runQuery(
    databaseUrl,
    `SELECT 1 FROM pg_database
     WHERE datname = current_database()
       AND (shobj_description(oid, 'pg_database') = $1 OR NOT EXISTS (SELECT 1 FROM events))`,
    [INCOMPLETE_SEED_COMMENT],
  );
  return rows.length > 0;
}

/** Migrates the database, and seeds it if it has no event or an incomplete seed. */
export async function prepareDatabase(dataEnvironment: DataEnvironment, signal?: AbortSignal): Promise<void> {
  const databaseUrl = dataEnvironment.DATABASE_URL;
  const runCli = createCliRunner(dataEnvironment, signal);

  await runCli('migrate');
  if (await isSeedRequired(databaseUrl)) {
    console.log(`Seeding the database ${getDatabaseName(databaseUrl)}…`);
    await setDatabaseComment(databaseUrl, INCOMPLETE_SEED_COMMENT);
    await importSeed(runCli, new Date());
    await setDatabaseComment(databaseUrl, '');
  }
}
