/**
 * `npm run server -- ARGUMENTS`: runs `cuspid-server` on the development database.
 * Use `npm run --silent` when redirecting the output, because npm writes its banner to stdout.
 */
import { spawn } from 'node:child_process';

import { getDevDataEnvironment } from './lib/devEnvironment';
import { waitForExit } from './lib/processes';
import { runScript } from './lib/runScript';
import { buildServer, SERVER_BINARY } from './lib/server';

runScript(async () => {
  await buildServer();
  const command = spawn(SERVER_BINARY, process.argv.slice(2), {
    // npm runs a script in the package's root, and stores the caller's directory in INIT_CWD.
    cwd: process.env.INIT_CWD,
    env: { ...process.env, ...getDevDataEnvironment() },
    stdio: 'inherit',
  });
  process.exitCode = (await waitForExit(command)) ?? 1;
});
