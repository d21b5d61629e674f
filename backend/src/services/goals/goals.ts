import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext, TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { goals } from '../../db/schema/journey.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { getOwnStudentId, lockAccessibleStudent } from '../access/studentAccess.js';
import { publishActivity } from '../progress/publishActivity.js';

const MAX_GOAL_COUNT = 100;

const titleSchema = z.string().trim().min(1).max(80);
const targetDateSchema = z.iso
  .date()
  .refine((date) => date >= '2000-01-01', 'targetDate must be 2000-01-01 or later');

export const goalSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    targetDate: z.iso.date().nullable(),
    done: z.boolean(),
  })
  .meta({ id: 'Goal' });

export const newGoalSchema = z.object({
  /** Chosen by the phone; sending it again creates no second goal. */
  id: z.uuid(),
  title: titleSchema,
  targetDate: targetDateSchema.nullish(),
});

export const goalChangesSchema = z.object({
  title: titleSchema.optional(),
  targetDate: targetDateSchema.nullish(),
  done: z.boolean().optional(),
});

type Goal = z.infer<typeof goalSchema>;

const goalColumns = {
  id: goals.id,
  title: goals.title,
  targetDate: goals.targetDate,
  done: sql<boolean>`${goals.completedAt} is not null`,
};

const goalsQuery = prepareQuery('goals', (db) =>
  db
    .select(goalColumns)
    .from(goals)
    .where(eq(goals.studentId, sql.placeholder('studentId')))
    .orderBy(sql`${goals.completedAt} desc nulls first`, goals.targetDate, goals.createdAt),
);

/** Open goals by target date, then completed ones, latest first. It checks no access. */
export function loadGoals({ db }: TenantContext, studentId: string): Promise<Goal[]> {
  return goalsQuery(db).execute({ studentId });
}

function isGoalOf(studentId: string, goalId: string): SQL | undefined {
  return and(eq(goals.id, goalId), eq(goals.studentId, studentId));
}

export async function createGoal(
  context: CallerContext,
  input: z.infer<typeof newGoalSchema>,
): Promise<Goal> {
  const { id: studentId } = await lockAccessibleStudent(context, getOwnStudentId(context));
  const existingGoals = await loadGoals(context, studentId);
  if (existingGoals.some(({ id }) => id === input.id)) return updateGoal(context, input.id, input);
  if (existingGoals.length >= MAX_GOAL_COUNT) {
    throw new ApiError('goalLimitReached', { maxCount: MAX_GOAL_COUNT });
  }

  const goal = requireRow(
    await context.db
      .insert(goals)
      .values({ ...input, studentId, createdAt: context.now })
      .onConflictDoNothing()
      .returning(goalColumns),
  );
  await publishActivity(context, [studentId]);
  return goal;
}

export async function updateGoal(
  context: CallerContext,
  goalId: string,
  { title, targetDate, done }: z.infer<typeof goalChangesSchema>,
): Promise<Goal> {
  const { db, now } = context;
  const { id: studentId } = await lockAccessibleStudent(context, getOwnStudentId(context));
  const current = requireRow(await db.select().from(goals).where(isGoalOf(studentId, goalId)));
  const isDone = done ?? current.completedAt !== null;

  const goal = requireRow(
    await db
      .update(goals)
      .set({ title, targetDate, completedAt: isDone ? (current.completedAt ?? now) : null })
      .where(eq(goals.id, goalId))
      .returning(goalColumns),
  );
  await publishActivity(context, [studentId]);
  return goal;
}

export async function deleteGoal(context: CallerContext, goalId: string): Promise<void> {
  const { id: studentId } = await lockAccessibleStudent(context, getOwnStudentId(context));
  requireRow(
    await context.db.delete(goals).where(isGoalOf(studentId, goalId)).returning({ id: goals.id }),
  );
  await publishActivity(context, [studentId]);
}
