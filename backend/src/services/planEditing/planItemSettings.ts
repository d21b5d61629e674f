import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { feedbackErrorSchema } from '../../analysis/analyzer.js';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes } from '../../db/schema/classes.js';
import { disabledPlanItems, planItems, referenceRecordings } from '../../db/schema/plans.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { isTaughtBy, requireTaughtClass } from '../access/classAccess.js';
import { getPlanItemDetail, planItemDetailSchema } from '../plans/planItemDetail.js';
import { classPlanItemColumns, classPlanItemSchema } from './classSettings.js';
import { publishClassChange } from './publishPlanChange.js';

export const planItemSettingsSchema = z
  .object({
    ...classPlanItemSchema.shape,
    ...planItemDetailSchema.shape,
    className: z.string(),
    grade: z.int(),
    text: z.string(),
    transliteration: z.string().nullable(),
    /** The text is fixed, and the item cannot be deleted. */
    hasRecitations: z.boolean(),
    /** The item cannot be deleted. */
    hasCoStudies: z.boolean(),
    /** The words that the analyzer did not hear in the reference audio. */
    missedWords: z.array(feedbackErrorSchema),
    waveform: z.array(z.number()),
  })
  .meta({ id: 'PlanItemSettings' });

/** Select fields for a query on `planItems`. */
export const itemUsageColumns = {
  hasRecitations: sql<boolean>`exists (
    select from recitations where recitations.plan_item_id = plan_items.id
  )`,
  hasCoStudies: sql<boolean>`exists (
    select from co_studies where co_studies.plan_item_id = plan_items.id and voided_at is null
  )`,
};

const itemSettingsQuery = prepareQuery('planItemSettings', (db) =>
  db
    .select({
      ...classPlanItemColumns,
      ...itemUsageColumns,
      className: classes.name,
      grade: planItems.grade,
      text: planItems.text,
      transliteration: planItems.transliteration,
      alignment: referenceRecordings.alignment,
    })
    .from(planItems)
    .innerJoin(classes, eq(classes.grade, planItems.grade))
    .leftJoin(referenceRecordings, eq(referenceRecordings.planItemId, planItems.id))
    .where(
      and(
        eq(planItems.id, sql.placeholder('planItemId')),
        eq(classes.id, sql.placeholder('classId')),
        isTaughtBy(classes.id, sql.placeholder('userId')),
      ),
    ),
);

export async function getPlanItemSettings(
  context: CallerContext,
  ids: { classId: string; planItemId: string },
): Promise<z.infer<typeof planItemSettingsSchema>> {
  const { alignment, ...settings } = requireRow(
    await itemSettingsQuery(context.db).execute({ ...ids, userId: context.caller.userId }),
  );
  return {
    ...settings,
    ...(await getPlanItemDetail(context, ids.planItemId)),
    missedWords: alignment?.errors.filter((error) => error.type === 'missedWord') ?? [],
    waveform: alignment?.waveform ?? [],
  };
}

export async function setPlanItemEnabled(
  context: CallerContext,
  { classId, planItemId }: { classId: string; planItemId: string },
  isEnabled: boolean,
): Promise<void> {
  const { db } = context;
  const { grade } = await requireTaughtClass(context, classId);
  requireRow(
    await db
      .select({ id: planItems.id })
      .from(planItems)
      .where(and(eq(planItems.id, planItemId), eq(planItems.grade, grade)))
      .for('key share'),
  );

  if (isEnabled) {
    await db
      .delete(disabledPlanItems)
      .where(
        and(eq(disabledPlanItems.classId, classId), eq(disabledPlanItems.planItemId, planItemId)),
      );
  } else {
    await db.insert(disabledPlanItems).values({ classId, planItemId }).onConflictDoNothing();
  }
  await publishClassChange(context, [classId]);
}
