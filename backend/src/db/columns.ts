import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Timestamps have no database default: services write `context.now`, from the injected clock. */
export function timestamptz(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
