import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Replaces the timestamps within `node`. A reviver would make `JSON.parse` several times slower. */
function reviveTimestamps(node: unknown): void {
  if (typeof node !== 'object' || node === null) return;
  const properties = node as Record<string, unknown>;
  for (const key of Object.keys(properties)) {
    const value = properties[key];
    if (typeof value !== 'string') reviveTimestamps(value);
    else if (key.endsWith('At')) properties[key] = new Date(value);
  }
}

function parseJson(json: string): unknown {
  const value: unknown = JSON.parse(json);
  if (json.includes('At"')) reviveTimestamps(value);
  return value;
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
