import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { students } from '../../db/schema/classes.js';
import { celebratedRewards } from '../../db/schema/journey.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { emitToUsers } from '../../realtime/emit.js';
import { getOwnStudentId, lockAccessibleStudent } from '../access/studentAccess.js';
import { getRankProgress, rankSchema } from '../points/ranks.js';
import { badgeAwardSchema, medalAwardSchema, selectAwards, type Award } from './readAwards.js';

const rankRewardSchema = z.object({ type: z.literal('rank'), rank: rankSchema });

const rewardSchema = z
  .union([badgeAwardSchema, medalAwardSchema, rankRewardSchema])
  .meta({ id: 'Reward' });

export const celebrationSchema = z
  .object({ rewardKey: z.string(), reward: rewardSchema })
  .meta({ id: 'Celebration' });

type Celebration = z.infer<typeof celebrationSchema>;

interface RewardState {
  points: number;
  awards: Award[];
  celebratedKeys: string[];
}

/** The select fields of a `RewardState`, for a query on `students`. */
export const rewardStateColumns = {
  points: students.points,
  awards: selectAwards(),
  celebratedKeys: sql<string[]>`array(
    select reward_key from ${celebratedRewards} where student_id = students.id
  )`,
};

function getRewardKey(reward: Celebration['reward']): string {
  switch (reward.type) {
    case 'badge':
      return `badge:${reward.badgeKey}`;
    case 'medal':
      return `medal:${reward.challengeId}`;
    case 'rank':
      return `rank:${reward.rank.key}`;
  }
}

/** The awards that the student has not seen celebrated, oldest first, and then a new rank. */
export function listPendingCelebrations(state: RewardState): Celebration[] {
  const { rank } = getRankProgress(state.points);
  const rankRewards = rank.minPoints > 0 ? [{ type: 'rank' as const, rank }] : [];
  return [...state.awards.toReversed(), ...rankRewards]
    .map((reward) => ({ rewardKey: getRewardKey(reward), reward }))
    .filter(({ rewardKey }) => !state.celebratedKeys.includes(rewardKey));
}

const rewardStateQuery = prepareQuery('rewardState', (db) =>
  db
    .select(rewardStateColumns)
    .from(students)
    .where(eq(students.id, sql.placeholder('studentId'))),
);

/** A `rewardKey` that is not pending changes nothing. */
export async function acknowledgeCelebration(
  context: CallerContext,
  rewardKey: string,
): Promise<void> {
  const { id: studentId } = await lockAccessibleStudent(context, getOwnStudentId(context));
  const state = requireRow(await rewardStateQuery(context.db).execute({ studentId }));
  if (!listPendingCelebrations(state).some((pending) => pending.rewardKey === rewardKey)) return;

  await context.db.insert(celebratedRewards).values({ studentId, rewardKey });
  emitToUsers(context, [context.caller.userId], 'data:changed', {});
}
