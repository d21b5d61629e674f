import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { Server as SocketServer } from 'socket.io';
import type { Adapters, Dependencies } from './context.js';
import { createRequestPool, createSocketAdapterPool, createSystemPool } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { PASSWORD_ATTEMPT_LIMIT } from './services/sessions/passwords.js';

export interface Connection {
  dependencies: Dependencies;
  systemPool: pg.Pool;
  close(): Promise<void>;
}

/** Migrates the database and builds what services need, without listening or running jobs. */
export async function connectDependencies(adapters: Adapters): Promise<Connection> {
  const { config, logger } = adapters;
  const systemPool = createSystemPool(config.databaseUrl, logger);
  await migrateDatabase(systemPool);
  const requestPool = createRequestPool(config.databaseUrl, logger);
  const socketAdapterPool = createSocketAdapterPool(config.databaseUrl, logger);

  const socketServer = new SocketServer({
    serveClient: false,
    adapter: createAdapter(socketAdapterPool, {
      tableName: 'infrastructure.socket_attachments',
      errorHandler: (error) => logger.warn({ err: error }, 'Socket adapter query failed'),
    }),
  });

  const passwordAttemptLimiter = new RateLimiterPostgres({
    ...PASSWORD_ATTEMPT_LIMIT,
    storeClient: systemPool,
    storeType: 'pool',
    schemaName: 'infrastructure',
    tableName: 'rate_limits',
    tableCreated: true,
  });

  return {
    dependencies: { ...adapters, requestPool, socketServer, passwordAttemptLimiter },
    systemPool,
    async close() {
      await socketServer.sockets.adapter.close();
      await Promise.all([
        adapters.analyzer.close(),
        requestPool.end(),
        systemPool.end(),
        socketAdapterPool.end(),
      ]);
    },
  };
}
