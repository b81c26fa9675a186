import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { spawnExpo } from '../../dev/scripts/lib/expo';
import { ROOT_DIRECTORY } from '../../dev/scripts/lib/paths';
import { waitForExit } from '../../dev/scripts/lib/processes';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'dist');

/** The types that browsers do not sniff. */
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.wasm': 'application/wasm',
};

export async function createWebExport(): Promise<void> {
  const exitCode = await waitForExit(spawnExpo(['export', '--platform', 'web', 'dev']));
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code ${exitCode}.`);
  }
}

async function sendFile(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const { pathname } = new URL(request.url ?? '/', 'http://localhost');
  // A path with no extension is a route of the single-page app. `normalize` removes ".." segments.
  const filePath = path.extname(pathname) ? path.normalize(decodeURIComponent(pathname)) : 'index.html';
  const content = await readFile(path.join(OUTPUT_DIRECTORY, filePath));
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.writeHead(200, { 'Content-Type': contentType }).end(content);
}

export async function serveWebExport(): Promise<{ url: string; httpServer: Server }> {
  const httpServer = createServer((request, response) => {
    sendFile(request, response).catch(() => response.writeHead(404).end('Not found'));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`, httpServer };
}
