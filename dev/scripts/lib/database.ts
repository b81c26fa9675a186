import { userInfo } from 'node:os';

import { Client, defaults, escapeIdentifier, type QueryResultRow } from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost/cuspid_dev';

// The server defaults to the operating system's user; pg defaults to $USER, which containers leave unset.
defaults.user = userInfo().username;

function parseDatabaseUrl(databaseUrl: string): URL {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE.');
  }
  return new URL(databaseUrl);
}

export function getDatabaseName(databaseUrl: string): string {
  const name = decodeURIComponent(parseDatabaseUrl(databaseUrl).pathname.slice(1));
  if (!name) {
    throw new Error('DATABASE_URL has no database name; append one, such as /cuspid_dev.');
  }
  return name;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = parseDatabaseUrl(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function describeSetupError(error: NodeJS.ErrnoException, { host, port, user }: Client): string | undefined {
  if (error.syscall === 'connect' || error.code === 'ECONNREFUSED' || error.syscall === 'getaddrinfo') {
    return `PostgreSQL is not reachable at ${host}:${port}; start it, or set DATABASE_URL to its address.`;
  }
  // pg reports a missing password as a SASL error that has no code.
  if (error.code === '28000' || error.code === '28P01' || error.message.startsWith('SASL')) {
    return (
      `PostgreSQL rejected the role "${user}"; create it with ` +
      `\`sudo -u postgres createuser --createdb --pwprompt ${user}\` and set PGPASSWORD, ` +
      'or put another role and its password in DATABASE_URL.'
    );
  }
  if (error.code === '42501') {
    return (
      `PostgreSQL reports "${error.message}"; the role "${user}" must own the database and have CREATEDB: ` +
      `\`sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'\`.`
    );
  }
  return undefined;
}

/** Runs one statement on a new connection. */
export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
    return (await client.query<Row>(sql, parameters)).rows;
  } catch (error) {
    const description = describeSetupError(error as NodeJS.ErrnoException, client);
    throw description ? new Error(description, { cause: error }) : error;
  } finally {
    await client.end();
  }
}

/** Lists every database on the server that `databaseUrl` addresses. */
export async function listDatabaseNames(databaseUrl: string): Promise<string[]> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const rows = await runQuery<{ datname: string }>(maintenanceUrl, 'SELECT datname FROM pg_database');
  return rows.map((row) => row.datname);
}

export async function createDatabase(databaseUrl: string, templateName = 'template0'): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  const sql = `CREATE DATABASE ${name} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`;
  await runQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const sql = `DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`;
  await runQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}
