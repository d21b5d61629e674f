import { DrizzleQueryError, Placeholder, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import pg from 'pg';
import { ApiError } from '../errors/apiError.js';

/** The first row, or `notFound`. A row that the caller may not see looks like a missing one. */
export function requireRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new ApiError('notFound');
  return row;
}

/** Membership test with one array parameter, so the statement is the same for any `ids` length. */
export function isAnyId(column: SQLWrapper, ids: readonly string[] | Placeholder): SQL {
  // The subquery hides the length. Otherwise PostgreSQL plans a prepared query at every execution.
  if (ids instanceof Placeholder) return sql`${column} = any((select ${ids}::uuid[])::uuid[])`;
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

export function collateTurkish(column: SQLWrapper): SQL {
  return sql`${column} collate "tr-x-icu"`;
}

/** Substring match that ignores case and Turkish letter variants. `%` and `_` are plain text. */
export function containsText(column: SQLWrapper, searchText: string | SQLWrapper): SQL {
  return sql`strpos(fold_text(${column}), fold_text(${searchText})) > 0`;
}

export function getDatabaseError(error: unknown): pg.DatabaseError | null {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : null;
}
