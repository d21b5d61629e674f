import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/rahle';

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export class DatabaseUnreachableError extends Error {
  constructor(databaseUrl: string, cause: Error & { code?: string }) {
    const { host, username } = new URL(databaseUrl);
    super(
      `Cannot connect to PostgreSQL at ${host} as "${username}": ${cause.message || cause.code}\n` +
        'Start PostgreSQL 15 or newer, or set DATABASE_URL to a login that may create databases:\n' +
        '  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/rahle',
    );
  }
}

async function withMaintenanceClient(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: Error) => {
    throw new DatabaseUnreachableError(databaseUrl, error);
  });
  await work(client).finally(() => client.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  });
}

/** Creates an empty database beside the development one, and returns its address. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    DEV_DATABASE_URL,
    `rahle_test_${randomUUID().slice(0, 8)}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return withMaintenanceClient(databaseUrl, (client) =>
    client.query(`DROP DATABASE ${name} WITH (FORCE)`),
  );
}
