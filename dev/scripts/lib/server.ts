import { execFile, spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY } from './paths';
import { waitForExit } from './processes';

const TARGET_DIRECTORY = path.resolve(process.env.CARGO_TARGET_DIR ?? path.join(SERVER_DIRECTORY, 'target'));
export const SERVER_BINARY = path.join(TARGET_DIRECTORY, 'debug', 'cuspid-server');
const BINARIES = { dev: SERVER_BINARY, release: path.join(TARGET_DIRECTORY, 'release', 'cuspid-server') };

type CargoProfile = keyof typeof BINARIES;

/** The variables that tell every `cuspid-server` command where its data is. */
export type DataEnvironment = { DATABASE_URL: string; STORAGE_URL: string };

/** Runs `cuspid-server` and returns its stdout. On a non-zero exit, rejects with its stderr in the message. */
export type CliRunner = (...args: string[]) => Promise<string>;

type ServerOptions = {
  dataEnvironment: DataEnvironment;
  /** Port 0 selects a free port. */
  bindAddress: string;
  jwtSecret: string;
  smtpUrl: string;
  corsOrigins: string[];
  onLogLine: (line: string) => void;
  profile?: CargoProfile;
};

export type RunningServer = { child: ChildProcess; port: number };

/** Cargo writes its progress to stderr. */
export async function buildServer(signal?: AbortSignal, profile: CargoProfile = 'dev'): Promise<void> {
  const args = ['build', '--locked', '--bin', 'cuspid-server', '--target-dir', TARGET_DIRECTORY];
  const cargo = spawn('cargo', [...args, '--profile', profile], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    signal,
  });
  const exitCode = await waitForExit(cargo).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT'
      ? new Error('cargo is not on PATH; install Rust from https://rustup.rs.')
      : error;
  });
  if (exitCode !== 0) {
    throw new Error("The server did not build; cargo's output above names the cause.");
  }
}

export function createCliRunner(
  dataEnvironment: DataEnvironment,
  signal?: AbortSignal,
  profile: CargoProfile = 'dev',
): CliRunner {
  const env = { ...process.env, ...dataEnvironment };
  return async (...args) => {
    const { stdout } = await promisify(execFile)(BINARIES[profile], args, {
      env,
      signal,
      maxBuffer: Infinity,
    });
    return stdout;
  };
}

/** Starts `cuspid-server serve`, and resolves when it accepts connections. */
export function startServer(options: ServerOptions): Promise<RunningServer> {
  const child = spawn(BINARIES[options.profile ?? 'dev'], ['serve'], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      ...options.dataEnvironment,
      BIND_ADDRESS: options.bindAddress,
      JWT_SECRET: options.jwtSecret,
      SMTP_URL: options.smtpUrl,
      MAIL_FROM: 'Cuspid <hello@example.com>',
      CORS_ORIGINS: options.corsOrigins.join(','),
      // The second directive enables the "listening" event, whose `address` field holds the port.
      RUST_LOG: `${process.env.RUST_LOG ?? 'warn'},cuspid_server::serve[{address}]=info`,
    },
  });

  return new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('close', (exitCode) => reject(new Error(`cuspid-server serve exited with code ${exitCode}.`)));
    createInterface(child.stderr).on('line', options.onLogLine);
    createInterface(child.stdout).on('line', (line) => {
      const port = /"message":"listening","address":"[^"]+:(\d+)"/.exec(line)?.[1];
      if (port) {
        resolve({ child, port: Number(port) });
      } else {
        options.onLogLine(line);
      }
    });
  });
}
