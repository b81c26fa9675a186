import { once } from 'node:events';
import { connect } from 'node:net';
import { networkInterfaces } from 'node:os';

export async function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Returns `value` as a port number that is not in use. Errors name `variableName` as its source. */
export async function requireFreePort(variableName: string, value: string): Promise<number> {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} must be a port from 1 to 65535, got "${value}".`);
  }
  if (await isPortListening(port)) {
    throw new Error(`Port ${port} is in use; stop its process, or set ${variableName} to another port.`);
  }
  return port;
}

export function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}
