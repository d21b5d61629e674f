import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { challengeEntries, challenges } from '../../db/schema/challenges.js';
import { students } from '../../db/schema/classes.js';
import { isAnyId, requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { getToday } from '../../utils/calendar.js';
import { requireTaughtClass } from '../access/classAccess.js';
import { setSourcePoints } from '../points/pointLedger.js';
import { publishActivity } from '../progress/publishActivity.js';
import { emitChallengeChange } from './challengeProgress.js';
import { lockChallenge } from './lockChallenge.js';
import {
  challengeMetricSchema,
  countDaysInclusive,
  getChallenge,
  type ChallengeDetail,
} from './readChallenges.js';

const MAX_DURATION_DAYS = 366;

export const challengeInputSchema = z
  .object({
    title: z.string().trim().min(1).max(80),
    metric: challengeMetricSchema,
    target: z.int().min(1).max(10_000),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    /** The group that may join. Without it the challenge is open to the whole class. */
    studentIds: z.array(z.uuid()).min(1).max(200).optional(),
  })
  .meta({ id: 'ChallengeInput' });

export const newChallengeSchema = z.object({
  ...challengeInputSchema.shape,
  /** Chosen by the phone. Sending the same id again corrects the stored challenge. */
  id: z.uuid(),
  classId: z.uuid(),
});

type ChallengeInput = z.infer<typeof challengeInputSchema>;

async function validateChallenge(
  context: CallerContext,
  classId: string,
  { startDate, endDate, studentIds }: ChallengeInput,
): Promise<void> {
  if (endDate < startDate || endDate < getToday(context)) {
    throw new ApiError('challengeEndTooEarly');
  }
  if (countDaysInclusive(startDate, endDate) > MAX_DURATION_DAYS) {
    throw new ApiError('challengeTooLong', { maxDays: MAX_DURATION_DAYS });
  }
  if (!studentIds) return;

  const memberCount = await context.db.$count(
    students,
    and(isAnyId(students.id, studentIds), eq(students.classId, classId), students.isActive),
  );
  if (memberCount !== new Set(studentIds).size) throw new ApiError('notFound');
}

function toChallengeColumns({
  title,
  metric,
  target,
  startDate,
  endDate,
  studentIds,
}: ChallengeInput) {
  const groupStudentIds = studentIds ? [...new Set(studentIds)] : null;
  return { title, metric, target, startDate, endDate, groupStudentIds };
}

async function listParticipantIds({ db }: CallerContext, challengeId: string): Promise<string[]> {
  const entries = await db
    .select({ studentId: challengeEntries.studentId })
    .from(challengeEntries)
    .where(eq(challengeEntries.challengeId, challengeId));
  return entries.map((entry) => entry.studentId);
}

/** Leaves out students who have left the class, so a correction does not touch their points. */
async function listEligibleParticipantIds(
  context: CallerContext,
  challengeId: string,
): Promise<string[]> {
  const { leaderboard } = await getChallenge(context, challengeId);
  return leaderboard.map((row) => row.studentId);
}

/** Deletes the students' entries and reverses the points that the challenge paid them. */
async function removeParticipants(
  context: CallerContext,
  challengeId: string,
  studentIds: string[],
): Promise<void> {
  const entries = await context.db
    .delete(challengeEntries)
    .where(
      and(
        eq(challengeEntries.challengeId, challengeId),
        isAnyId(challengeEntries.studentId, studentIds),
      ),
    )
    .returning();
  for (const { studentId } of entries.filter((entry) => entry.completedAt)) {
    await setSourcePoints(context, {
      studentId,
      source: 'challenge',
      sourceId: challengeId,
      points: 0,
    });
  }
}

export async function createChallenge(
  context: CallerContext,
  { id, classId, ...input }: z.infer<typeof newChallengeSchema>,
): Promise<ChallengeDetail> {
  await requireTaughtClass(context, classId);
  await validateChallenge(context, classId, input);
  const { rowCount } = await context.db
    .insert(challenges)
    .values({ ...toChallengeColumns(input), id, classId, createdAt: context.now })
    .onConflictDoNothing();
  if (rowCount === 0) {
    if ((await getChallenge(context, id)).classId !== classId) throw new ApiError('idAlreadyUsed');
    return updateChallenge(context, id, input);
  }

  await emitChallengeChange(context, [classId]);
  return getChallenge(context, id);
}

/** Corrects a challenge that has not ended, and recounts its entries. */
export async function updateChallenge(
  context: CallerContext,
  challengeId: string,
  input: ChallengeInput,
): Promise<ChallengeDetail> {
  const current = await getChallenge(context, challengeId);
  const { finalizedAt } = requireRow(await lockChallenge(context, current));
  if (finalizedAt || current.status === 'ended') throw new ApiError('challengeEnded');
  await validateChallenge(context, current.classId, input);

  const participantIds = await listEligibleParticipantIds(context, challengeId);
  await context.db
    .update(challenges)
    .set(toChallengeColumns(input))
    .where(eq(challenges.id, challengeId));
  const eligibleIds = await listEligibleParticipantIds(context, challengeId);
  const excludedIds = participantIds.filter((id) => !eligibleIds.includes(id));
  await removeParticipants(context, challengeId, excludedIds);

  await publishActivity(context, participantIds);
  await emitChallengeChange(context, [current.classId]);
  return getChallenge(context, challengeId);
}

/** Deletes a mistaken challenge together with the points and medals that it gave. */
export async function deleteChallenge(context: CallerContext, challengeId: string): Promise<void> {
  const challenge = await getChallenge(context, challengeId);
  await lockChallenge(context, challenge);

  const participantIds = await listParticipantIds(context, challengeId);
  await removeParticipants(context, challengeId, participantIds);
  await context.db.delete(challenges).where(eq(challenges.id, challengeId));

  await publishActivity(context, participantIds);
  await emitChallengeChange(context, [challenge.classId]);
}
