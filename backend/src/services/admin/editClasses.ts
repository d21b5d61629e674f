import { and, eq, isNotNull, ne, or } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { challengeEntries, challenges } from '../../db/schema/challenges.js';
import { classes } from '../../db/schema/classes.js';
import { ApiError } from '../../errors/apiError.js';
import { formatClassName, parseClassCell } from '../../roster/className.js';
import { MAX_CLASS_NAME_LENGTH } from '../../roster/limits.js';
import { FIRST_GRADE, LAST_GRADE } from '../../roster/schoolLevel.js';
import { createLineSchema } from '../../utils/textSchemas.js';
import { listClassFollowerIds } from '../access/audiences.js';
import { lockRoster } from '../roster/lockRoster.js';
import { publishRosterChange } from '../roster/publishRosterChange.js';
import { assignedIdsSchema } from './inputSchemas.js';
import { getAdminClass, type AdminClass } from './readClasses.js';
import { setClassTeachers } from './teacherAssignments.js';

const classFieldsSchema = z.object({
  name: createLineSchema(MAX_CLASS_NAME_LENGTH),
  grade: z.int().min(FIRST_GRADE).max(LAST_GRADE),
  teacherIds: assignedIdsSchema,
});

export const newClassSchema = classFieldsSchema.extend({ id: z.uuid() });
export const classChangesSchema = classFieldsSchema.partial();

/** Spells `name` as an import does, so that `5-a` or `A` in grade 5 later matches a file's `5/A`. */
function normalizeClassName(name: string, grade: number): string {
  const isSectionLetter = /^\p{L}$/u.test(name);
  const parts = parseClassCell(isSectionLetter ? formatClassName(grade, name) : name);
  if (!parts?.grade) return name;
  if (parts.grade !== grade) throw new ApiError('classGradeMismatch', { name, grade });
  return formatClassName(grade, parts.section);
}

async function requireUnusedClassName(
  { db }: TenantContext,
  classId: string,
  name: string,
): Promise<void> {
  const otherClassCount = await db.$count(
    classes,
    and(eq(classes.name, name), ne(classes.id, classId)),
  );
  if (otherClassCount > 0) throw new ApiError('classNameTaken', { name });
}

export async function updateClass(
  context: TenantContext,
  classId: string,
  changes: z.infer<typeof classChangesSchema>,
): Promise<AdminClass> {
  await lockRoster(context);
  const stored = await getAdminClass(context, classId);
  const previousFollowerIds = await listClassFollowerIds(context, [classId]);

  const { name: typedName = stored.name, grade = stored.grade, teacherIds } = changes;
  if (typedName !== stored.name || grade !== stored.grade) {
    const name = normalizeClassName(typedName, grade);
    await requireUnusedClassName(context, classId, name);
    await context.db.update(classes).set({ name, grade }).where(eq(classes.id, classId));
  }
  if (teacherIds) await setClassTeachers(context, classId, teacherIds);

  await publishRosterChange(context, [...previousFollowerIds, ...(teacherIds ?? [])]);
  return getAdminClass(context, classId);
}

/** A retry with the same `id` updates the class instead of adding another. */
export async function createClass(
  context: TenantContext,
  { id, ...fields }: z.infer<typeof newClassSchema>,
): Promise<AdminClass> {
  const name = normalizeClassName(fields.name, fields.grade);
  await lockRoster(context);
  await requireUnusedClassName(context, id, name);
  await context.db.insert(classes).values({ id, name, grade: fields.grade }).onConflictDoNothing();
  return updateClass(context, id, { ...fields, name });
}

/** Challenges are deleted with their class, which would cost its former students their rewards. */
async function requireNoChallengeRewards({ db }: TenantContext, classId: string): Promise<void> {
  const isRewarded = or(isNotNull(challengeEntries.medal), isNotNull(challengeEntries.completedAt));
  const [entry] = await db
    .select({ id: challengeEntries.id })
    .from(challengeEntries)
    .innerJoin(challenges, eq(challenges.id, challengeEntries.challengeId))
    .where(and(eq(challenges.classId, classId), isRewarded))
    .limit(1);
  if (entry) throw new ApiError('classHasRewards');
}

/** Inactive students count too: their progress is kept, and they need a class to return to. */
export async function deleteClass(context: TenantContext, classId: string): Promise<void> {
  await lockRoster(context);
  const { studentCount, inactiveStudentCount, teachers } = await getAdminClass(context, classId);
  if (studentCount + inactiveStudentCount > 0) throw new ApiError('classNotEmpty');
  await requireNoChallengeRewards(context, classId);

  await context.db.delete(classes).where(eq(classes.id, classId));
  await publishRosterChange(
    context,
    teachers.map(({ id }) => id),
  );
}
