import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { studentCounts } from '../../db/schema/classes.js';

function sumCounts(column: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${column}), 0)::int`;
}

/** The institution's counts of active students, for a query on `studentCounts`. */
export const studentTotals = {
  activeCount: sumCounts(studentCounts.activeCount),
  registeredCount: sumCounts(studentCounts.registeredCount),
  linkedCount: sumCounts(studentCounts.linkedCount),
};
