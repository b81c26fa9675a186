/** `npm run dev`: prepares the database, then runs the SMTP sink, the server and Expo until one stops. */
import type { ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { engines } from '../../package.json';
import { createDatabase, DATABASE_URL, getDatabaseName, listDatabaseNames } from './lib/database';
import { getDevDataEnvironment, getOrCreateJwtSecret } from './lib/devEnvironment';
import { printMessage, printSummary } from './lib/devOutput';
import { spawnExpo } from './lib/expo';
import { isPortListening, listLanAddresses, requireFreePort } from './lib/network';
import { prepareDatabase } from './lib/prepareDatabase';
import { isRunning, stopProcess, waitForExit } from './lib/processes';
import { runScript } from './lib/runScript';
import { buildServer, startServer } from './lib/server';
import { startSmtpSink } from './lib/smtpSink';

const POLL_INTERVAL_MS = 500;

function requireNodeVersion(): void {
  const minimumVersion = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(minimumVersion, 'en', { numeric: true }) < 0) {
    throw new Error(`Node ${process.versions.node} is too old; install ${minimumVersion} or later.`);
  }
}

function listenForShutdown(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  return controller.signal;
}

async function runServices(apiPort: number, metroPort: number, shutdownSignal: AbortSignal): Promise<void> {
  const smtpSink = await startSmtpSink(printMessage);
  const children: ChildProcess[] = [];
  try {
    const server = await startServer({
      dataEnvironment: getDevDataEnvironment(),
      bindAddress: `0.0.0.0:${apiPort}`,
      jwtSecret: getOrCreateJwtSecret(),
      smtpUrl: smtpSink.url,
      corsOrigins: ['localhost', '127.0.0.1', ...listLanAddresses()].map(
        (host) => `http://${host}:${metroPort}`,
      ),
      onLogLine: console.log,
    });
    children.push(server.child);
    shutdownSignal.throwIfAborted();

    const expo = spawnExpo(['start', 'dev', '--port', String(metroPort)]);
    children.push(expo);
    // In a terminal Expo reads Ctrl-C as a key and exits, so its exit starts every shutdown.
    shutdownSignal.addEventListener('abort', () => void stopProcess(expo));

    while (children.every(isRunning) && !(await isPortListening(metroPort))) {
      await sleep(POLL_INTERVAL_MS);
    }
    if (children.every(isRunning)) {
      printSummary(apiPort, metroPort);
    }

    const exitCode = await Promise.race(children.map(waitForExit));
    if (!isRunning(server.child)) {
      throw new Error(`The server stopped (${server.child.signalCode ?? `exit code ${exitCode}`}).`);
    }
    if (exitCode !== 0) {
      throw new Error(`Expo stopped (${expo.signalCode ?? `exit code ${exitCode}`}).`);
    }
  } finally {
    await Promise.all(children.map(stopProcess));
    await smtpSink.stop();
  }
}

runScript(async () => {
  // The prerequisites are checked first because the first build takes minutes.
  requireNodeVersion();
  const apiPort = await requireFreePort('EXPO_PUBLIC_API_PORT', process.env.EXPO_PUBLIC_API_PORT ?? '8080');
  const metroPort = await requireFreePort('RCT_METRO_PORT', process.env.RCT_METRO_PORT ?? '8081');
  if (apiPort === metroPort) {
    throw new Error(`EXPO_PUBLIC_API_PORT and RCT_METRO_PORT are both ${apiPort}; set one to another port.`);
  }
  if (!(await listDatabaseNames(DATABASE_URL)).includes(getDatabaseName(DATABASE_URL))) {
    await createDatabase(DATABASE_URL);
  }

  const shutdownSignal = listenForShutdown();
  try {
    console.log('Building the server. The first build takes several minutes.');
    await buildServer(shutdownSignal);
    await prepareDatabase(getDevDataEnvironment(), shutdownSignal);
    await runServices(apiPort, metroPort, shutdownSignal);
  } catch (error) {
    if (!shutdownSignal.aborted) {
      throw error;
    }
  }
});
