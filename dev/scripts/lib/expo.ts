import { spawn, type ChildProcess } from 'node:child_process';

import { ROOT_DIRECTORY } from './paths';

/** These let the Expo CLI run without internet access. The caller's environment overrides them. */
const OFFLINE_DEFAULTS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Headless mode skips the debugger's download, but it also hides the QR code and the shortcuts.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
};

/** Runs the Expo CLI on this process's standard streams, so that its QR code and shortcuts work in a terminal. */
export function spawnExpo(args: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...OFFLINE_DEFAULTS, ...process.env },
  });
}
