import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

/** A query builder bound to one connection. */
export type Database = NodePgDatabase;

/** Each of the job queue's five runners keeps one connection for listening. */
const SYSTEM_POOL_SIZE = 8;
/** One connection listens, and the others publish. */
const SOCKET_ADAPTER_POOL_SIZE = 3;
const CONNECTION_TIMEOUT_MS = 30_000;
/** Prepared statements end with their connection, which by default closes after 10 idle seconds. */
const REQUEST_IDLE_TIMEOUT_MS = 5 * 60_000;
/** The default `random_page_cost` assumes a spinning disk, and prefers table scans to indexes. */
const REQUEST_CONNECTION_SETUP =
  'SET ROLE pg_database_owner; SET jit = off; SET random_page_cost = 1.1';

function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, ...config });
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'PostgreSQL connection lost');
  // An `error` event without a listener ends the process, and the pool only covers idle clients.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** The pool for services. Its role owns no table, so row-level security always applies. */
export function createRequestPool(databaseUrl: string, logger: Logger): pg.Pool {
  return createPool(
    {
      connectionString: databaseUrl,
      idleTimeoutMillis: REQUEST_IDLE_TIMEOUT_MS,
      // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits onConnect.
      onConnect: (client) => client.query(REQUEST_CONNECTION_SETUP),
    },
    logger,
  );
}

/** The pool for migrations, the job queue and the rate limiter. Services never see it. */
export function createSystemPool(databaseUrl: string, logger: Logger): pg.Pool {
  return createPool({ connectionString: databaseUrl, max: SYSTEM_POOL_SIZE }, logger);
}

/**
 * The socket adapter replaces a lost listening connection without releasing it, so this pool
 * releases it. Otherwise each outage would take one connection from the pool for good.
 */
export function createSocketAdapterPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = createPool({ connectionString: databaseUrl, max: SOCKET_ADAPTER_POOL_SIZE }, logger);
  const acquiredClients = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );
  return pool;
}

const databaseByClient = new WeakMap<pg.PoolClient, Database>();

export function getDatabase(client: pg.PoolClient): Database {
  const database = databaseByClient.get(client) ?? drizzle(client, { casing: 'snake_case' });
  databaseByClient.set(client, database);
  return database;
}

/**
 * Builds and plans a query once per connection instead of once per request. Parameters are
 * `sql.placeholder`s: `query(context.db).execute({ studentId })`. `name` must be unique.
 */
export function prepareQuery<Prepared>(
  name: string,
  buildQuery: (db: Database) => { prepare(name: string): Prepared },
): (db: Database) => Prepared {
  const preparedByDatabase = new WeakMap<Database, Prepared>();
  return (db) => {
    const prepared = preparedByDatabase.get(db) ?? buildQuery(db).prepare(name);
    preparedByDatabase.set(db, prepared);
    return prepared;
  };
}
