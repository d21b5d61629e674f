import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { CallerContext } from '../../context.js';
import { coStudies } from '../../db/schema/coStudies.js';
import { planItems } from '../../db/schema/plans.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { deleteRecording, requestRealignment } from '../referenceAudio/storeRecording.js';
import { buildItemContent, isSamePassage, type ItemSource } from './itemSource.js';
import { lockEditableItem } from './planAccess.js';
import { itemUsageColumns } from './planItemSettings.js';
import { publishPlanChange } from './publishPlanChange.js';

/** A statement of its own after the lock, so that it sees the rows of whoever held the lock before. */
async function getItemUsage(
  { db }: CallerContext,
  planItemId: string,
): Promise<{ hasRecitations: boolean; hasCoStudies: boolean }> {
  return requireRow(
    await db.select(itemUsageColumns).from(planItems).where(eq(planItems.id, planItemId)),
  );
}

export async function updatePlanItem(
  context: CallerContext,
  planItemId: string,
  source: ItemSource,
): Promise<void> {
  const { db } = context;
  const item = await lockEditableItem(context, planItemId);
  const content = buildItemContent(source);

  if (!isSamePassage(item, content)) {
    const { hasRecitations } = await getItemUsage(context, item.id);
    if (hasRecitations) throw new ApiError('planItemTextFixed');

    const otherItems = await db
      .select()
      .from(planItems)
      .where(and(eq(planItems.grade, item.grade), ne(planItems.id, item.id)));
    const duplicate = otherItems.find((other) => isSamePassage(other, content));
    if (duplicate) throw new ApiError('planItemDuplicate', { title: duplicate.title });
    await requestRealignment(context, item.id);
  }
  await db.update(planItems).set(content).where(eq(planItems.id, item.id));
  await publishPlanChange(context, item.grade);
}

export async function setPlanItemArchived(
  context: CallerContext,
  planItemId: string,
  isArchived: boolean,
): Promise<void> {
  const item = await lockEditableItem(context, planItemId);
  const archivedAt = isArchived ? (item.archivedAt ?? context.now) : null;
  await context.db.update(planItems).set({ archivedAt }).where(eq(planItems.id, item.id));
  await publishPlanChange(context, item.grade);
}

export async function deletePlanItem(context: CallerContext, planItemId: string): Promise<void> {
  const { db } = context;
  const item = await lockEditableItem(context, planItemId);
  const { hasRecitations, hasCoStudies } = await getItemUsage(context, item.id);
  if (hasRecitations || hasCoStudies) throw new ApiError('planItemInUse');

  await db
    .delete(coStudies)
    .where(and(eq(coStudies.planItemId, item.id), isNotNull(coStudies.voidedAt)));
  await deleteRecording(context, item.id);
  await db.delete(planItems).where(eq(planItems.id, item.id));
  await publishPlanChange(context, item.grade);
}
