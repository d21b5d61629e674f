import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { moodEntries } from '../../db/schema/journey.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { emitToUsers } from '../../realtime/emit.js';
import { getToday } from '../../utils/calendar.js';
import { collectUserIds, listAudiences } from '../access/audiences.js';
import {
  getOwnStudentId,
  lockAccessibleStudent,
  type AccessibleStudent,
} from '../access/studentAccess.js';
import { POINTS_BY_SOURCE, setSourcePoints } from '../points/pointLedger.js';
import { moodEntryColumns, moodSchema, type MoodEntry } from './moodHistory.js';

export const moodInputSchema = z.object({
  mood: moodSchema,
  note: z.string().trim().max(200).nullish(),
  /** What the prompt told the child. False keeps the entry from parents whatever the class allows. */
  isVisibleToParents: z.boolean().optional(),
});

/** Parents get no event while the class hides moods, because it would reveal when one was logged. */
async function emitMoodChange(context: CallerContext, student: AccessibleStudent): Promise<void> {
  const audiences = await listAudiences(context, { studentIds: [student.id] });
  const permittedAudiences = student.moodVisibleToParents
    ? audiences
    : audiences.map((audience) => ({ ...audience, parentUserIds: [] }));
  emitToUsers(context, collectUserIds(permittedAudiences), 'data:changed', {});
}

/** Creates today's entry, or replaces it without paying again. */
export async function logMood(
  context: CallerContext,
  input: z.infer<typeof moodInputSchema>,
): Promise<MoodEntry> {
  const student = await lockAccessibleStudent(context, getOwnStudentId(context));
  const answer = {
    mood: input.mood,
    note: input.note || null,
    isSharedWithParents: student.moodVisibleToParents && input.isVisibleToParents !== false,
  };
  const entry = requireRow(
    await context.db
      .insert(moodEntries)
      .values({ ...answer, studentId: student.id, date: getToday(context), createdAt: context.now })
      .onConflictDoUpdate({ target: [moodEntries.studentId, moodEntries.date], set: answer })
      .returning({ id: moodEntries.id, ...moodEntryColumns }),
  );
  await setSourcePoints(context, {
    studentId: student.id,
    source: 'mood',
    sourceId: entry.id,
    points: POINTS_BY_SOURCE.mood,
  });
  await emitMoodChange(context, student);
  return entry;
}
