import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { moodEntries } from '../../db/schema/journey.js';
import { pointEntries, pointSourceEnum } from '../../db/schema/points.js';
import {
  isBeforeCursor,
  toTimePage,
  toTimePageParameters,
  type Page,
  type TimePageQuery,
} from '../../utils/paging.js';
import { requireStudentAccess } from '../access/studentAccess.js';
import { virtueSchema } from '../kumbara/readDeposits.js';
import { isMoodVisibleToParents } from '../moods/moodHistory.js';
import { getRankProgress, rankProgressSchema, RANKS, rankSchema } from './ranks.js';

export const pointEntrySchema = z
  .object({
    id: z.uuid(),
    source: z.enum(pointSourceEnum.enumValues),
    /** Negative for a reversal. */
    points: z.int(),
    /** The title of the plan item or the challenge. */
    title: z.string().nullable(),
    /** Null unless `source` is `deposit`. */
    virtue: z.union([virtueSchema, z.null()]),
    createdAt: z.date(),
  })
  .meta({ id: 'PointEntry' });

export const studentRankSchema = z
  .object({ progress: rankProgressSchema, ranks: z.array(rankSchema) })
  .meta({ id: 'StudentRank' });

type PointEntry = z.infer<typeof pointEntrySchema>;

const sourceTitle = sql<string | null>`case point_entries.source
  when 'itemPassed' then (select title from plan_items where id = point_entries.source_id)
  when 'challenge' then (select title from challenges where id = point_entries.source_id)
  when 'recitationGraded' then (
    select title from recitations join plan_items on plan_items.id = recitations.plan_item_id
    where recitations.id = point_entries.source_id
  )
end`;

const depositVirtue = sql<PointEntry['virtue']>`case point_entries.source
  when 'deposit' then (select virtue from character_deposits where id = point_entries.source_id)
end`;

const isEntryVisibleToParents = sql`(${pointEntries.source} <> 'mood' or (
  select ${isMoodVisibleToParents(sql.placeholder('moodVisibleToParents'))} from ${moodEntries}
  where ${moodEntries.id} = ${pointEntries.sourceId}
))`;

const pointEntryPageQuery = prepareQuery('pointEntryPage', (db) =>
  db
    .select({
      id: pointEntries.id,
      source: pointEntries.source,
      points: pointEntries.points,
      title: sourceTitle,
      virtue: depositVirtue,
      createdAt: pointEntries.createdAt,
    })
    .from(pointEntries)
    .where(
      and(
        eq(pointEntries.studentId, sql.placeholder('studentId')),
        sql`(not ${sql.placeholder('isParent')} or ${isEntryVisibleToParents})`,
        isBeforeCursor(pointEntries),
      ),
    )
    .orderBy(desc(pointEntries.createdAt), desc(pointEntries.id))
    .limit(sql.placeholder('rowLimit')),
);

export async function listPointEntries(
  context: CallerContext,
  studentId: string,
  query: TimePageQuery,
): Promise<Page<PointEntry>> {
  const { moodVisibleToParents } = await requireStudentAccess(context, studentId);
  const rows = await pointEntryPageQuery(context.db).execute({
    studentId,
    moodVisibleToParents,
    isParent: context.caller.role === 'parent',
    ...toTimePageParameters(query),
  });
  return toTimePage(rows, query);
}

export async function getStudentRank(
  context: CallerContext,
  studentId: string,
): Promise<z.infer<typeof studentRankSchema>> {
  const { points } = await requireStudentAccess(context, studentId);
  return { progress: getRankProgress(points), ranks: [...RANKS] };
}
