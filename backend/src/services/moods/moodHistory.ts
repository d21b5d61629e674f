import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { buildJsonObject, selectJsonArray } from '../../db/jsonSelect.js';
import { classes } from '../../db/schema/classes.js';
import { moodEntries, moodEnum } from '../../db/schema/journey.js';
import { getToday } from '../../utils/calendar.js';

const HISTORY_DAY_COUNT = 30;

export const moodSchema = z.enum(moodEnum.enumValues).meta({ id: 'Mood' });

export const moodEntrySchema = z
  .object({ date: z.iso.date(), mood: moodSchema, note: z.string().nullable() })
  .meta({ id: 'MoodEntry' });

/** The entries of the 30 days that end with `today`, oldest first. */
export const moodHistorySchema = z
  .object({ today: z.iso.date(), entries: z.array(moodEntrySchema) })
  .meta({ id: 'MoodHistory' });

export type MoodEntry = z.infer<typeof moodEntrySchema>;

export const moodEntryColumns = {
  date: moodEntries.date,
  mood: moodEntries.mood,
  note: moodEntries.note,
};

/**
 * A condition on `moodEntries`: sharing was on when the mood was logged, and is on now. `isSharedNow`
 * is the `moodVisibleToParents` of the student's class.
 */
export function isMoodVisibleToParents(isSharedNow: SQLWrapper): SQL {
  return sql`(${moodEntries.isSharedWithParents} and ${isSharedNow})`;
}

const isInHistory = sql`(
  ${moodEntries.date} > ${sql.placeholder('today')}::date - ${HISTORY_DAY_COUNT}::int
  and ${moodEntries.date} <= ${sql.placeholder('today')}
)`;

/** For `students` joined with `classes`: what a parent may see, without notes. Placeholder: `today`. */
export function selectSharedMoodEntries(): SQL<MoodEntry[]> {
  return selectJsonArray(sql`
    select ${buildJsonObject({ ...moodEntryColumns, note: sql`null` })} from ${moodEntries}
    where ${moodEntries.studentId} = students.id and ${isInHistory}
      and ${isMoodVisibleToParents(classes.moodVisibleToParents)}
    order by ${moodEntries.date}
  `);
}

const moodHistoryQuery = prepareQuery('moodHistory', (db) =>
  db
    .select(moodEntryColumns)
    .from(moodEntries)
    .where(and(eq(moodEntries.studentId, sql.placeholder('studentId')), isInHistory))
    .orderBy(moodEntries.date),
);

/** Every entry with its note: for the student and their teachers only. It checks no access. */
export async function loadMoodHistory(
  context: TenantContext,
  student: { id: string },
): Promise<z.infer<typeof moodHistorySchema>> {
  const today = getToday(context);
  const entries = await moodHistoryQuery(context.db).execute({ studentId: student.id, today });
  return { today, entries };
}
