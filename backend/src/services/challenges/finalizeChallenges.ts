import { and, eq, isNull, lt } from 'drizzle-orm';
import type { Dependencies, TenantContext } from '../../context.js';
import { challengeEntries, challenges, medalEnum } from '../../db/schema/challenges.js';
import { students } from '../../db/schema/classes.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import { runInInstitution } from '../../db/transaction.js';
import { getToday } from '../../utils/calendar.js';
import { publishActivity } from '../progress/publishActivity.js';
import { emitChallengeChange, isEligibleStudent } from './challengeProgress.js';
import { getMedal, rankEntries } from './leaderboard.js';
import { lockChallenge } from './lockChallenge.js';

async function finalizeChallenge(
  context: TenantContext,
  { id, classId }: { id: string; classId: string },
): Promise<void> {
  const { db, now } = context;
  const [challenge] = await lockChallenge(context, { id, classId });
  // Another transaction may have deleted, finalized or extended it before the lock was taken.
  if (!challenge || challenge.finalizedAt || challenge.endDate >= getToday(context)) return;

  const rows = rankEntries(
    await db
      .select({ id: challengeEntries.id, studentId: students.id, value: challengeEntries.value })
      .from(challengeEntries)
      .innerJoin(challenges, eq(challenges.id, challengeEntries.challengeId))
      .innerJoin(students, eq(students.id, challengeEntries.studentId))
      .where(and(eq(challenges.id, id), isEligibleStudent)),
  );
  for (const medal of medalEnum.enumValues) {
    const entryIds = rows.filter((row) => getMedal(row) === medal).map((row) => row.id);
    await db
      .update(challengeEntries)
      .set({ medal, medalAwardedAt: now })
      .where(isAnyId(challengeEntries.id, entryIds));
  }
  await db.update(challenges).set({ finalizedAt: now }).where(eq(challenges.id, id));

  await publishActivity(
    context,
    rows.map((row) => row.studentId),
  );
  await emitChallengeChange(context, [classId]);
}

/** Awards the medals of every challenge whose `endDate` has passed, once. */
export async function finalizeEndedChallenges(
  dependencies: Dependencies,
  institutionId: string,
): Promise<void> {
  const endedChallenges = await runInInstitution(dependencies, institutionId, (context) =>
    context.db
      .select({ id: challenges.id, classId: challenges.classId })
      .from(challenges)
      .where(and(isNull(challenges.finalizedAt), lt(challenges.endDate, getToday(context)))),
  );
  // One transaction each, because a transaction locks all of its students at once.
  for (const challenge of endedChallenges) {
    await runInInstitution(dependencies, institutionId, (context) =>
      finalizeChallenge(context, challenge),
    );
  }
}
