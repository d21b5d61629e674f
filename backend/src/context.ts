import type pg from 'pg';
import type { Logger } from 'pino';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import type { Server as SocketServer } from 'socket.io';
import type { Analyzer } from './analysis/analyzer.js';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import type { Language, Role } from './db/schema/users.js';
import type { K12Client } from './k12/k12Client.js';
import type { PushGateway } from './push/pushGateway.js';
import type { RadarReasonGenerator } from './radar/reasonGenerator.js';
import type { PendingEvent } from './realtime/emit.js';
import type { FileStorage } from './storage/fileStorage.js';

export interface Clock {
  now(): Date;
}

/** What an entry point passes in. */
export interface Adapters {
  config: Config;
  logger: Logger;
  clock: Clock;
  analyzer: Analyzer;
  storage: FileStorage;
  pushGateway: PushGateway;
  k12Client: K12Client;
  radarReasonGenerator: RadarReasonGenerator;
}

/** The adapters, and what is built on the database connection. */
export interface Dependencies extends Adapters {
  requestPool: pg.Pool;
  socketServer: SocketServer;
  passwordAttemptLimiter: RateLimiterAbstract;
}

/** One transaction within one institution. */
export interface TenantContext {
  dependencies: Dependencies;
  db: Database;
  institutionId: string;
  timeZone: string;
  /** The clock's time when the transaction began. */
  now: Date;
  /** The socket events that the commit will emit. */
  pendingEvents: PendingEvent[];
  afterCommit(callback: () => void | Promise<void>): void;
  afterRollback(callback: () => void | Promise<void>): void;
}

export interface Caller {
  userId: string;
  sessionId: string;
  role: Role;
  displayName: string;
  language: Language;
  /** Null unless `role` is `student`. */
  studentId: string | null;
}

/** A transaction on behalf of a signed-in user. */
export interface CallerContext extends TenantContext {
  caller: Caller;
}
