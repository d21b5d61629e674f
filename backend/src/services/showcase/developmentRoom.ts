import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { getOwnStudentId, requireStudentAccess } from '../access/studentAccess.js';
import { goalSchema, loadGoals } from '../goals/goals.js';
import { loadMentorship, ownMentorshipSchema } from '../mentorships/readMentorship.js';
import { loadMoodHistory, moodHistorySchema } from '../moods/moodHistory.js';

export const developmentRoomSchema = z
  .object({
    moodVisibleToParents: z.boolean(),
    moodHistory: moodHistorySchema,
    goals: z.array(goalSchema),
    mentorship: ownMentorshipSchema,
  })
  .meta({ id: 'DevelopmentRoom' });

export async function getDevelopmentRoom(
  context: CallerContext,
): Promise<z.infer<typeof developmentRoomSchema>> {
  const student = await requireStudentAccess(context, getOwnStudentId(context));
  return {
    moodVisibleToParents: student.moodVisibleToParents,
    moodHistory: await loadMoodHistory(context, student),
    goals: await loadGoals(context, student.id),
    mentorship: await loadMentorship(context, student.id),
  };
}
