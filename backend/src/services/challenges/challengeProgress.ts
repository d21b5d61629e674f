import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { challengeEntries, challenges } from '../../db/schema/challenges.js';
import { students } from '../../db/schema/classes.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import { emitToUsers } from '../../realtime/emit.js';
import { listAudiences } from '../access/audiences.js';
import { POINTS_BY_SOURCE, setSourcePoints } from '../points/pointLedger.js';

/** A condition on `challenges` and `students`: the challenge is open to the student. */
export const isEligibleStudent = sql`(
  ${students.isActive}
  and ${students.classId} = ${challenges.classId}
  and (${challenges.groupStudentIds} is null or ${students.id} = any(${challenges.groupStudentIds}))
)`;

function toLocalDate(instant: SQL): SQL {
  return sql`(${instant} at time zone ${sql.placeholder('timeZone')})::date`;
}

const dateRange = sql`${challenges.startDate} and ${challenges.endDate}`;

// An attempt that is still being analyzed may yet turn out to be silence.
const spokenAttempts = sql`
  recitations attempt
  where attempt.student_id = ${students.id}
    and attempt.status <> 'analyzing'
    and attempt.failure_reason is distinct from 'noSpeech'
`;

const measuredValue = sql<number>`(case ${challenges.metric}
  when 'itemsPassed' then (
    select count(*) from (
      select 1 from ${spokenAttempts} and attempt.passed
      group by attempt.plan_item_id
      having ${toLocalDate(sql`min(attempt.created_at)`)} between ${dateRange}
    ) first_passes
  )
  when 'recitations' then (
    select count(distinct (attempt.plan_item_id, ${toLocalDate(sql`attempt.created_at`)}))
    from ${spokenAttempts} and ${toLocalDate(sql`attempt.created_at`)} between ${dateRange}
  )
  when 'practiceMinutes' then (
    select coalesce(sum(practice.counted_seconds), 0) / 60 from practice_sessions practice
    where practice.student_id = ${students.id} and practice.date between ${dateRange}
  )
end)::int`;

const openEntriesQuery = prepareQuery('openChallengeEntries', (db) =>
  db
    .select({
      entry: challengeEntries,
      classId: challenges.classId,
      target: challenges.target,
      value: measuredValue,
    })
    .from(challengeEntries)
    .innerJoin(challenges, eq(challenges.id, challengeEntries.challengeId))
    .innerJoin(students, eq(students.id, challengeEntries.studentId))
    .where(
      and(
        isAnyId(challengeEntries.studentId, sql.placeholder('studentIds')),
        isNull(challenges.finalizedAt),
        isEligibleStudent,
      ),
    ),
);

/** Refreshes the challenge screens of the classes' students and teachers. Parents have none. */
export async function emitChallengeChange(
  context: TenantContext,
  classIds: readonly string[],
): Promise<void> {
  const audiences = await listAudiences(context, { classIds });
  const userIds = audiences.flatMap(({ studentUserId, teacherUserIds }) =>
    teacherUserIds.concat(studentUserId ?? []),
  );
  emitToUsers(context, [...new Set(userIds)], 'data:changed', {});
}

/**
 * Recounts the students' entries in challenges that are not finalized, and pays or reverses the
 * points for reaching the target. The caller holds `lockStudents`.
 */
export async function refreshChallengeEntries(
  context: TenantContext,
  studentIds: readonly string[],
): Promise<void> {
  const { db, now, timeZone } = context;
  const rows = await openEntriesQuery(db).execute({ studentIds, timeZone });
  const changedRows = rows.filter(
    ({ entry, value, target }) =>
      value !== entry.value || value >= target !== (entry.completedAt !== null),
  );
  if (changedRows.length === 0) return;

  for (const { entry, value, target } of changedRows) {
    const isCompleted = value >= target;
    await db
      .update(challengeEntries)
      .set({ value, completedAt: isCompleted ? (entry.completedAt ?? now) : null })
      .where(eq(challengeEntries.id, entry.id));
    await setSourcePoints(context, {
      studentId: entry.studentId,
      source: 'challenge',
      sourceId: entry.challengeId,
      points: isCompleted ? POINTS_BY_SOURCE.challenge : 0,
    });
  }
  await emitChallengeChange(
    context,
    changedRows.map((row) => row.classId),
  );
}
