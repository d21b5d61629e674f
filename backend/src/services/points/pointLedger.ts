import { sql } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import type { PointSource } from '../../db/schema/points.js';

/** A deposit carries its own points. */
export const POINTS_BY_SOURCE = { itemPassed: 20, recitationGraded: 5, mood: 1, challenge: 15 };

interface SourcePoints {
  studentId: string;
  source: PointSource;
  sourceId: string;
  points: number;
}

/**
 * Makes a source worth `points` in total by appending the difference to the ledger, so a retry
 * pays nothing and `points: 0` reverses. The caller holds `lockStudents`.
 */
export async function setSourcePoints(
  { db, now }: TenantContext,
  { studentId, source, sourceId, points }: SourcePoints,
): Promise<void> {
  await db.execute(sql`
    with entry as (
      insert into point_entries (student_id, source, source_id, points, created_at)
      select ${studentId}, ${source}, ${sourceId}, ${points} - coalesce(sum(points), 0), ${now}
      from point_entries
      where student_id = ${studentId} and source = ${source} and source_id = ${sourceId}
      having coalesce(sum(points), 0) <> ${points}
      returning student_id, points
    )
    update students set points = students.points + entry.points
    from entry where students.id = entry.student_id
  `);
}
