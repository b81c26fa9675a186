/** `npm run dev:reset`: drops the development database and its images. */
import { rm } from 'node:fs/promises';

import { DATABASE_URL, dropDatabase, getDatabaseName } from './lib/database';
import { getImageDirectory } from './lib/devEnvironment';
import { runScript } from './lib/runScript';

runScript(async () => {
  const databaseName = getDatabaseName(DATABASE_URL);
  if (!databaseName.endsWith('_dev')) {
    throw new Error(
      `The database name in DATABASE_URL must end in _dev, got "${databaseName}"; nothing was dropped.`,
    );
  }
  await dropDatabase(DATABASE_URL);
  await rm(getImageDirectory(), { recursive: true, force: true });
  console.log(`Dropped ${databaseName}. The next \`npm run dev\` seeds it with today's dates.`);
});
