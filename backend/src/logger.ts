import { DrizzleQueryError } from 'drizzle-orm';
import { destination as createDestination, pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.js';

/** Query errors carry their parameters and row values, which must stay out of the log. */
function serializeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (error instanceof Error) {
    return { type: error.name, message: error.message, stack: error.stack };
  }
  return { type: typeof error };
}

/** Standard output, written in batches rather than once per request. It is flushed on exit. */
export function createBufferedDestination(): DestinationStream {
  return createDestination({ sync: false, minLength: 4096, periodicFlush: 250 });
}

export function createLogger(level: Config['logLevel'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
