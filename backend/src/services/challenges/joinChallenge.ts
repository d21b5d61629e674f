import type { CallerContext } from '../../context.js';
import { challengeEntries } from '../../db/schema/challenges.js';
import { ApiError } from '../../errors/apiError.js';
import { getOwnStudentId, lockAccessibleStudent } from '../access/studentAccess.js';
import { publishActivity } from '../progress/publishActivity.js';
import { emitChallengeChange } from './challengeProgress.js';
import { getChallenge, type ChallengeDetail } from './readChallenges.js';

/** Activity since `startDate` counts even if it precedes the join. Joining twice changes nothing. */
export async function joinChallenge(
  context: CallerContext,
  challengeId: string,
): Promise<ChallengeDetail> {
  const { id: studentId } = await lockAccessibleStudent(context, getOwnStudentId(context));
  const challenge = await getChallenge(context, challengeId);
  if (challenge.ownRow) return challenge;
  if (challenge.status === 'ended') throw new ApiError('challengeEnded');

  await context.db.insert(challengeEntries).values({ challengeId, studentId });
  await publishActivity(context, [studentId]);
  await emitChallengeChange(context, [challenge.classId]);
  return getChallenge(context, challengeId);
}
