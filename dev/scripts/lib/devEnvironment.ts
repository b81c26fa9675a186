import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { DATABASE_URL, getDatabaseName } from './database';
import { ROOT_DIRECTORY } from './paths';
import type { DataEnvironment } from './server';

const STORAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'storage');
const JWT_SECRET_FILE = path.join(STORAGE_DIRECTORY, 'jwt-secret');

/** Each database has its own directory, so that resetting one keeps the images of the others. */
export function getImageDirectory(): string {
  return path.join(STORAGE_DIRECTORY, encodeURIComponent(getDatabaseName(DATABASE_URL)));
}

export function getDevDataEnvironment(): DataEnvironment {
  return { DATABASE_URL, STORAGE_URL: process.env.STORAGE_URL || pathToFileURL(getImageDirectory()).href };
}

/** Random because the dev server listens on the local network; stored so that a restart signs nobody out. */
export function getOrCreateJwtSecret(): string {
  if (!existsSync(JWT_SECRET_FILE)) {
    mkdirSync(STORAGE_DIRECTORY, { recursive: true });
    writeFileSync(JWT_SECRET_FILE, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(JWT_SECRET_FILE, 'utf8');
}
