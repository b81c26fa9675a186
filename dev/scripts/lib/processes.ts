import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

const SHUTDOWN_TIMEOUT_MS = 5_000;

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Returns the exit code, or null when a signal ended the process. Rejects when it cannot be spawned. */
export async function waitForExit(child: ChildProcess): Promise<number | null> {
  if (isRunning(child)) {
    await once(child, 'exit');
  }
  return child.exitCode;
}

/** Sends SIGTERM, then SIGKILL after a timeout, and waits for the exit. */
export async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill('SIGTERM');
  const killTimer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
  await waitForExit(child);
  clearTimeout(killTimer);
}
