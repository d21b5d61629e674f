import { and, between, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { messages } from '../../db/schema/messages.js';
import { pageLimitSchema } from '../../utils/paging.js';
import { messageSchema } from './messageSchemas.js';
import { requireThreadAccess } from './threadAccess.js';

const MAX_SEQUENCE = 2_000_000_000;

const sequenceParameterSchema = z.coerce.number().int().min(0).max(MAX_SEQUENCE);

export const messagePageQuerySchema = z.object({
  /** Returns the oldest messages above this sequence. Without it, the newest are returned. */
  after: sequenceParameterSchema.optional(),
  /** Returns only messages below this sequence. */
  before: sequenceParameterSchema.optional(),
  limit: pageLimitSchema,
});

export const messagePageSchema = z.object({
  /** In ascending sequence. */
  items: z.array(messageSchema),
  /** Whether `limit` left out a message between `after` and `before`. */
  hasMore: z.boolean(),
});

const messageRangeQuery = prepareQuery('messageRange', (db) =>
  db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.threadId, sql.placeholder('threadId')),
        between(messages.sequence, sql.placeholder('pageStart'), sql.placeholder('pageEnd')),
      ),
    )
    .orderBy(messages.sequence),
);

export async function listMessages(
  context: CallerContext,
  threadId: string,
  { after, before = Infinity, limit }: z.infer<typeof messagePageQuerySchema>,
): Promise<z.infer<typeof messagePageSchema>> {
  const { lastSequence } = await requireThreadAccess(context, threadId);
  const rangeStart = (after ?? 0) + 1;
  const rangeEnd = Math.min(before - 1, lastSequence);
  const pageStart = after === undefined ? rangeEnd - limit + 1 : rangeStart;
  const pageEnd = Math.min(pageStart + limit - 1, rangeEnd);

  return {
    items: await messageRangeQuery(context.db).execute({ threadId, pageStart, pageEnd }),
    hasMore: rangeEnd - rangeStart + 1 > limit,
  };
}
