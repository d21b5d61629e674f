import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { materialAttachments, materials } from '../../db/schema/materials.js';
import { planItems } from '../../db/schema/plans.js';
import { storedFiles } from '../../db/schema/storedFiles.js';
import { collateTurkish, requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { isEditableBy, lockEditableItem } from '../planEditing/planAccess.js';
import { publishPlanChange } from '../planEditing/publishPlanChange.js';
import { getMaterial, materialSummaryColumns, type MaterialSummary } from './readMaterials.js';

const MAX_ATTACHMENTS_PER_ITEM = 10;

export const attachableItemSchema = z
  .object({ id: z.uuid(), grade: z.int(), title: z.string(), isAttached: z.boolean() })
  .meta({ id: 'AttachablePlanItem' });

const planItemIdQuery = prepareQuery('attachmentPlanItem', (db) =>
  db
    .select({ id: planItems.id })
    .from(planItems)
    .where(eq(planItems.id, sql.placeholder('planItemId'))),
);

const attachedMaterialsQuery = prepareQuery('attachedMaterials', (db) =>
  db
    .select(materialSummaryColumns)
    .from(materialAttachments)
    .innerJoin(materials, eq(materials.id, materialAttachments.materialId))
    .leftJoin(storedFiles, eq(storedFiles.id, materials.fileId))
    .where(eq(materialAttachments.planItemId, sql.placeholder('planItemId')))
    .orderBy(collateTurkish(materials.title)),
);

const attachableItemsQuery = prepareQuery('attachablePlanItems', (db) =>
  db
    .select({
      id: planItems.id,
      grade: planItems.grade,
      title: planItems.title,
      isAttached: sql<boolean>`plan_items.id in (
        select plan_item_id from material_attachments
        where material_id = ${sql.placeholder('materialId')}
      )`,
    })
    .from(planItems)
    .where(and(isEditableBy(sql.placeholder('userId')), isNull(planItems.archivedAt)))
    .orderBy(planItems.grade, planItems.sortOrder),
);

export async function listAttachedMaterials(
  { db }: CallerContext,
  planItemId: string,
): Promise<MaterialSummary[]> {
  requireRow(await planItemIdQuery(db).execute({ planItemId }));
  return attachedMaterialsQuery(db).execute({ planItemId });
}

/** The plan items of the caller's grades, each with whether the material is attached to it. */
export async function listAttachableItems(
  context: CallerContext,
  materialId: string,
): Promise<z.infer<typeof attachableItemSchema>[]> {
  await getMaterial(context, materialId);
  return attachableItemsQuery(context.db).execute({ materialId, userId: context.caller.userId });
}

export async function setMaterialAttached(
  context: CallerContext,
  { planItemId, materialId }: { planItemId: string; materialId: string },
  isAttached: boolean,
): Promise<void> {
  const { db } = context;
  const item = await lockEditableItem(context, planItemId);
  requireRow(
    await db
      .select({ id: materials.id })
      .from(materials)
      .where(eq(materials.id, materialId))
      .for('key share'),
  );

  const isOfItem = eq(materialAttachments.planItemId, planItemId);
  if (isAttached) {
    await db.insert(materialAttachments).values({ planItemId, materialId }).onConflictDoNothing();
    if ((await db.$count(materialAttachments, isOfItem)) > MAX_ATTACHMENTS_PER_ITEM) {
      throw new ApiError('attachmentLimitReached', { maxCount: MAX_ATTACHMENTS_PER_ITEM });
    }
  } else {
    await db
      .delete(materialAttachments)
      .where(and(isOfItem, eq(materialAttachments.materialId, materialId)));
  }
  await publishPlanChange(context, item.grade);
}

/** Notifies the grades whose plans show the material. */
export async function publishAttachedMaterialChange(
  context: CallerContext,
  materialId: string,
): Promise<void> {
  const rows = await context.db
    .selectDistinct({ grade: planItems.grade })
    .from(materialAttachments)
    .innerJoin(planItems, eq(planItems.id, materialAttachments.planItemId))
    .where(eq(materialAttachments.materialId, materialId));
  for (const { grade } of rows) await publishPlanChange(context, grade);
}
