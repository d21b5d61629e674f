import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. The advisory lock lets several processes start at once. */
export async function migrateDatabase(systemPool: pg.Pool): Promise<void> {
  const client = await systemPool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('rahle migrations'))");
    await runMigrations({ pgPool: systemPool });
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
