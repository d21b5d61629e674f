import openApi from '../backend/openapi.json';
import { toCalendarDate } from '../src/utils/calendarDate';
import type { Routes } from './createFakeServer';

/** Every id in a sample, so that any sample refers to every other one. */
export const SAMPLE_ID = '00000000-0000-4000-8000-000000000001';

/** A `minimal` sample holds null, 0, false and the first alternative wherever its schema allows. */
export type SampleVariant = 'full' | 'minimal';

interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  allOf?: Schema[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
}

interface Operation {
  responses: Record<string, { content?: Record<string, { schema: Schema }> }>;
}

const { paths, components } = openApi as unknown as {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
};

const STRINGS_BY_FORMAT: Record<string, string> = {
  uuid: SAMPLE_ID,
  date: toCalendarDate(new Date()),
  'date-time': new Date().toISOString(),
};

/** Ends each list after its first page. */
const PAGING_VALUES: Record<string, unknown> = { nextCursor: null, hasMore: false };

export function buildSample(schema: Schema, variant: SampleVariant): unknown {
  const isFull = variant === 'full';
  const buildPart = (part: Schema) => buildSample(part, variant);
  const alternativeIndex = isFull ? -1 : 0;
  const types = [schema.type].flat();
  const members = schema.anyOf ?? schema.oneOf;

  if (schema.$ref) return buildPart(components.schemas[schema.$ref.split('/').at(-1)!]!);
  if (!isFull && (types.includes('null') || members?.some(({ type }) => type === 'null')))
    return null;
  if (members)
    return buildPart(members.filter(({ type }) => type !== 'null').at(alternativeIndex)!);
  if (schema.enum) return schema.enum.filter((value) => value !== null).at(alternativeIndex);
  if (schema.allOf) {
    const parts = schema.allOf.map(buildPart);
    if (parts.includes(null)) return null;
    return typeof parts[0] === 'object' ? Object.assign({}, ...parts) : parts[0];
  }

  switch (types[0]) {
    case 'string':
      return STRINGS_BY_FORMAT[schema.format ?? ''] ?? 'Örnek metin';
    case 'integer':
    case 'number':
      return isFull ? 1 : 0;
    case 'boolean':
      return isFull;
    case 'array':
      return [buildPart(schema.items!)];
    default:
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          name in PAGING_VALUES ? PAGING_VALUES[name] : buildPart(property),
        ]),
      );
  }
}

/** Answers every operation of the OpenAPI file, for paths whose parameters are all `SAMPLE_ID`. */
export function buildSampleRoutes(variant: SampleVariant): Routes {
  const routes = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, { responses }]) => {
      const schema = Object.values(responses)[0]?.content?.['application/json']?.schema;
      const route = `${method.toUpperCase()} ${path.replace(/{\w+}/g, SAMPLE_ID)}`;
      return [route, schema ? buildSample(schema, variant) : null];
    }),
  );
  return Object.fromEntries(routes);
}
