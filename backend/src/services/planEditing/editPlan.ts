import { isDeepStrictEqual } from 'node:util';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { PlanItemContent } from '../../catalog/planItemContent.js';
import type { CallerContext } from '../../context.js';
import { planItems } from '../../db/schema/plans.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import { ApiError } from '../../errors/apiError.js';
import { requireTaughtClass } from '../access/classAccess.js';
import {
  buildItemContent,
  isSamePassage,
  itemSourceSchema,
  type ItemSource,
} from './itemSource.js';
import { lockGradePlan, type PlanItem } from './planAccess.js';
import { publishPlanChange } from './publishPlanChange.js';

/** Archived items count too. */
const MAX_ITEMS_PER_GRADE = 200;

export const newPlanItemsSchema = z.object({
  sources: z.array(itemSourceSchema).min(1).max(MAX_ITEMS_PER_GRADE),
});

export const planOrderSchema = z.object({
  planItemIds: z.array(z.uuid()).min(1).max(MAX_ITEMS_PER_GRADE),
});

function matchSources(
  sources: ItemSource[],
  items: PlanItem[],
): { newContents: PlanItemContent[]; existingItemIds: string[] } {
  const newContents: PlanItemContent[] = [];
  const existingItemIds: string[] = [];
  for (const source of sources) {
    const content = buildItemContent(source);
    const item = items.find((candidate) => isSamePassage(candidate, content));
    // Accepting it would drop the typed title, reading or meaning.
    if (item && source.type === 'typed' && !isDeepStrictEqual(item, { ...item, ...content })) {
      throw new ApiError('planItemDuplicate', { title: item.title });
    }
    if (item) existingItemIds.push(item.id);
    else if (!newContents.some((other) => isSamePassage(other, content))) newContents.push(content);
  }
  return { newContents, existingItemIds };
}

/**
 * Appends to the plan of the class's grade. A passage that the grade already has is not added again,
 * so a retry creates no duplicate; an archived one is restored.
 */
export async function addPlanItems(
  context: CallerContext,
  classId: string,
  sources: ItemSource[],
): Promise<void> {
  const { db } = context;
  const { grade } = await requireTaughtClass(context, classId);
  const items = await lockGradePlan(context, grade);
  const { newContents, existingItemIds } = matchSources(sources, items);
  if (items.length + newContents.length > MAX_ITEMS_PER_GRADE) {
    throw new ApiError('planItemLimitReached', { maxCount: MAX_ITEMS_PER_GRADE });
  }

  const firstSortOrder = (items.at(-1)?.sortOrder ?? -1) + 1;
  const rows = newContents.map((content, index) => ({
    ...content,
    grade,
    sortOrder: firstSortOrder + index,
  }));
  if (rows.length > 0) await db.insert(planItems).values(rows);
  await db
    .update(planItems)
    .set({ archivedAt: null })
    .where(isAnyId(planItems.id, existingItemIds));
  await publishPlanChange(context, grade);
}

/** Items outside `planItemIds`, such as one that a colleague has just added, follow the rest. */
export async function reorderPlan(
  context: CallerContext,
  classId: string,
  planItemIds: string[],
): Promise<void> {
  const { grade } = await requireTaughtClass(context, classId);
  const currentIds = (await lockGradePlan(context, grade)).map((item) => item.id);
  if (!planItemIds.every((id) => currentIds.includes(id))) throw new ApiError('notFound');

  const orderedIds = [...new Set([...planItemIds, ...currentIds])];
  await context.db
    .update(planItems)
    .set({ sortOrder: sql`array_position(${sql.param(orderedIds)}::uuid[], ${planItems.id}) - 1` })
    .where(isAnyId(planItems.id, orderedIds));
  await publishPlanChange(context, grade);
}
