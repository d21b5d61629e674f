import type { TenantContext } from '../../context.js';
import { emitStudentChange, type StudentAudience } from '../access/audiences.js';
import { awardBadges } from '../awards/awardBadges.js';
import { refreshChallengeEntries } from '../challenges/challengeProgress.js';

/**
 * The last step of every change to a student's progress or points: updates challenges and badges,
 * and refreshes the screens of everyone who follows the students. The caller holds `lockStudents`.
 */
export async function publishActivity(
  context: TenantContext,
  studentIds: readonly string[],
): Promise<StudentAudience[]> {
  await refreshChallengeEntries(context, studentIds);
  await awardBadges(context, studentIds);
  return emitStudentChange(context, studentIds);
}
