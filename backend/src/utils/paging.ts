import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageLimitSchema = z.coerce.number().int().min(1).max(200, 'pageTooLarge').default(30);

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** For lists ordered by `(createdAt, id)`, newest first. */
export const timePageQuerySchema = z.object({
  limit: pageLimitSchema,
  cursor: z
    .string()
    .regex(/^\d{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
    .optional(),
});

export type TimePageQuery = z.infer<typeof timePageQuerySchema>;

/** The condition of a prepared query whose parameters come from `toTimePageParameters`. */
export function isBeforeCursor(table: { createdAt: SQLWrapper; id: SQLWrapper }): SQL {
  const cursorTime = sql.placeholder('cursorTime');
  const cursorId = sql.placeholder('cursorId');
  return sql`(${table.createdAt}, ${table.id}) < (${cursorTime}::timestamptz, ${cursorId}::uuid)`;
}

/** `rowLimit` is one more than the page size; the extra row shows that another page follows. */
export function toTimePageParameters({ cursor, limit }: TimePageQuery): {
  cursorTime: string;
  cursorId: string | null;
  rowLimit: number;
} {
  const [epochMs, cursorId = null] = cursor?.split('_') ?? [];
  const cursorTime = epochMs ? new Date(Number(epochMs)).toISOString() : 'infinity';
  return { cursorTime, cursorId, rowLimit: limit + 1 };
}

export function toTimePage<Row extends { createdAt: Date; id: string }>(
  rows: Row[],
  { limit }: TimePageQuery,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastRow ? `${lastRow.createdAt.getTime()}_${lastRow.id}` : null };
}

/** For lists in another order, such as by name. */
export const offsetPageQuerySchema = z.object({
  limit: pageLimitSchema,
  cursor: z
    .string()
    .regex(/^\d{1,7}$/)
    .optional()
    .transform((cursor) => Number(cursor ?? 0)),
});

export type OffsetPageQuery = z.infer<typeof offsetPageQuerySchema>;

/** `rowLimit` is one more than the page size, as in `toTimePageParameters`. */
export function toOffsetPageParameters({ cursor, limit }: OffsetPageQuery): {
  offset: number;
  rowLimit: number;
} {
  return { offset: cursor, rowLimit: limit + 1 };
}

export function toOffsetPage<Row>(rows: Row[], { cursor, limit }: OffsetPageQuery): Page<Row> {
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(cursor + limit) : null,
  };
}
