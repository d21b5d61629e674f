import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

function reviveTimestamp(key: string, value: unknown): unknown {
  return key.endsWith('At') && typeof value === 'string' ? new Date(value) : value;
}

/** A reviver makes parsing several times slower, so JSON without a timestamp gets none. */
function parseJson(json: string): unknown {
  return JSON.parse(json, json.includes('At"') ? reviveTimestamp : undefined);
}

/** A JSON object with one property per entry of `columns`, whose keys are constants. */
export function buildJsonObject(columns: Record<string, SQLWrapper>): SQL {
  const pairs = Object.entries(columns).map(([key, value]) => sql`'${sql.raw(key)}', ${value}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/**
 * A select field for a `subquery` that returns at most one JSON value, so that one statement can
 * read several tables. Properties whose names end in "At" become dates.
 */
export function selectJson<Value>(subquery: SQL): SQL<Value> {
  return sql`(${subquery})::text`.mapWith((json: string) => parseJson(json) as Value);
}

/** Like `selectJson`, for a `subquery` that returns one JSON value per row. It keeps their order. */
export function selectJsonArray<Item>(subquery: SQL): SQL<Item[]> {
  return selectJson<Item[]>(sql`array_to_json(array(${subquery}))`);
}
