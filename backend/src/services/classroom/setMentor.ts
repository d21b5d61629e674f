import { eq } from 'drizzle-orm';
import type { CallerContext } from '../../context.js';
import { mentorships } from '../../db/schema/journey.js';
import { ApiError } from '../../errors/apiError.js';
import { emitStudentChange } from '../access/audiences.js';
import { lockTaughtStudents } from './lockTaughtStudents.js';

/** Replaces the mentee's mentor. A `mentorStudentId` of null removes the mentor. */
export async function setMentor(
  context: CallerContext,
  menteeStudentId: string,
  mentorStudentId: string | null,
): Promise<void> {
  const { db, now } = context;
  const pairIds = await lockTaughtStudents(
    context,
    [menteeStudentId].concat(mentorStudentId ?? []),
  );
  if (mentorStudentId === menteeStudentId) throw new ApiError('mentorIsMentee');

  const formerMentors = await db
    .delete(mentorships)
    .where(eq(mentorships.menteeStudentId, menteeStudentId))
    .returning({ id: mentorships.mentorStudentId });
  if (mentorStudentId) {
    await db.insert(mentorships).values({ menteeStudentId, mentorStudentId, createdAt: now });
  }

  const studentIds = [...pairIds, ...formerMentors.map((mentor) => mentor.id)];
  await emitStudentChange(context, studentIds);
}
