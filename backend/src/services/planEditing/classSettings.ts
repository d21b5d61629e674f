import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes } from '../../db/schema/classes.js';
import { planItems, referenceRecordings } from '../../db/schema/plans.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { isTaughtBy, requireTaughtClass } from '../access/classAccess.js';
import { alignmentStatusSchema } from '../plans/planItemDetail.js';
import { planItemKindSchema } from '../plans/studentPlan.js';
import { publishClassChange } from './publishPlanChange.js';

export const classPlanItemSchema = z
  .object({
    id: z.uuid(),
    kind: planItemKindSchema,
    title: z.string(),
    surahNumber: z.int().nullable(),
    firstVerse: z.int().nullable(),
    lastVerse: z.int().nullable(),
    prayerKey: z.string().nullable(),
    /** False if the item is switched off for this class. */
    isEnabled: z.boolean(),
    isArchived: z.boolean(),
    /** Null without reference audio. */
    alignmentStatus: z.union([alignmentStatusSchema, z.null()]),
  })
  .meta({ id: 'ClassPlanItem' });

export const classSettingsSchema = z
  .object({
    name: z.string(),
    grade: z.int(),
    passingGrade: z.int(),
    moodVisibleToParents: z.boolean(),
    /** The classes that share the grade's plan, including this one. */
    gradeClassCount: z.int(),
    /** All items of the grade, in plan order. */
    items: z.array(classPlanItemSchema),
  })
  .meta({ id: 'ClassSettings' });

export const classSettingsChangesSchema = z
  .object({ passingGrade: z.int().min(0).max(100), moodVisibleToParents: z.boolean() })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'At least one setting is required');

/** Select fields for `planItems` joined with `referenceRecordings`, given a `classId` parameter. */
export const classPlanItemColumns = {
  id: planItems.id,
  kind: planItems.kind,
  title: planItems.title,
  surahNumber: planItems.surahNumber,
  firstVerse: planItems.firstVerse,
  lastVerse: planItems.lastVerse,
  prayerKey: planItems.prayerKey,
  isEnabled: sql<boolean>`plan_items.id not in (
    select disabled.plan_item_id from disabled_plan_items disabled
    where disabled.class_id = ${sql.placeholder('classId')}
  )`,
  isArchived: sql<boolean>`${planItems.archivedAt} is not null`,
  alignmentStatus: referenceRecordings.alignmentStatus,
};

const classQuery = prepareQuery('classSettings', (db) =>
  db
    .select({
      name: classes.name,
      grade: classes.grade,
      passingGrade: classes.passingGrade,
      moodVisibleToParents: classes.moodVisibleToParents,
      gradeClassCount: sql<number>`(
        select count(*)::int from classes sibling where sibling.grade = classes.grade
      )`,
    })
    .from(classes)
    .where(
      and(
        eq(classes.id, sql.placeholder('classId')),
        isTaughtBy(classes.id, sql.placeholder('userId')),
      ),
    ),
);

const itemsQuery = prepareQuery('classPlanItems', (db) =>
  db
    .select(classPlanItemColumns)
    .from(planItems)
    .leftJoin(referenceRecordings, eq(referenceRecordings.planItemId, planItems.id))
    .where(eq(planItems.grade, sql.placeholder('grade')))
    .orderBy(planItems.sortOrder),
);

export async function getClassSettings(
  { db, caller }: CallerContext,
  classId: string,
): Promise<z.infer<typeof classSettingsSchema>> {
  const settings = requireRow(await classQuery(db).execute({ classId, userId: caller.userId }));
  return { ...settings, items: await itemsQuery(db).execute({ classId, grade: settings.grade }) };
}

/** Recitations store the passing grade that was applied, so a change affects new scores only. */
export async function updateClassSettings(
  context: CallerContext,
  classId: string,
  changes: z.infer<typeof classSettingsChangesSchema>,
): Promise<void> {
  await requireTaughtClass(context, classId);
  await context.db.update(classes).set(changes).where(eq(classes.id, classId));
  await publishClassChange(context, [classId]);
}
