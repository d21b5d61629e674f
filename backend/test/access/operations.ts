import { readFileSync } from 'node:fs';
import type { FieldPath } from './fieldPaths.js';

export interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  oneOf?: Schema[];
}

export interface Operation {
  /** The operationId, or the name of a socket event. */
  id: string;
  /** An HTTP method in upper case, or `EMIT` for a socket event. */
  method: string;
  path: string;
  /** An object schema with the properties `params`, `query` and, if there is one, `body`. */
  inputSchema: Schema;
}

export interface Field {
  path: FieldPath;
  schema: Schema;
  value: unknown;
}

interface OpenApiOperation {
  operationId: string;
  parameters?: { name: string; in: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const document: {
  paths: Record<string, Record<string, OpenApiOperation>>;
  components: { schemas: Record<string, Schema> };
} = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

function resolveSchema(schema: Schema): Schema {
  const name = schema.$ref?.replace('#/components/schemas/', '');
  return name ? document.components.schemas[name] : schema;
}

function buildInputSchema({ parameters = [], requestBody }: OpenApiOperation): Schema {
  const selectParameters = (location: string): Schema => ({
    properties: Object.fromEntries(
      parameters
        .filter((parameter) => parameter.in === location)
        .map(({ name, schema }) => [name, schema]),
    ),
  });
  const [content] = Object.values(requestBody?.content ?? {});
  return {
    properties: {
      params: selectParameters('path'),
      query: selectParameters('query'),
      ...(content && { body: content.schema }),
    },
  };
}

const httpOperations = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    id: operation.operationId,
    method: method.toUpperCase(),
    path,
    inputSchema: buildInputSchema(operation),
  })),
);

const socketOperations = Object.entries(document.components.schemas.ClientEvents.properties).map(
  ([name, event]) => ({
    id: name,
    method: 'EMIT',
    path: name,
    inputSchema: { properties: { body: event.properties.payload } },
  }),
);

/** Every route and socket event in openapi.json. */
export const operations: Operation[] = [...httpOperations, ...socketOperations];

export const writeOperations = operations.filter(({ method }) => method !== 'GET');

export const httpBodyOperations = httpOperations.filter(
  ({ inputSchema }) => inputSchema.properties.body,
);

export function getOperation(operationId: string): Operation {
  const operation = operations.find(({ id }) => id === operationId);
  if (!operation) throw new Error(`openapi.json has no operation "${operationId}"`);
  return operation;
}

/** Resolves a reference, and selects the member of a union by the `type` property of `value`. */
function selectSchema(declaredSchema: Schema, value): Schema {
  const schema = resolveSchema(declaredSchema);
  return (
    schema.oneOf?.find((member) => member.properties.type.enum.includes(value?.type)) ?? schema
  );
}

/** Every field below `value` that `schema` declares, including optional ones that `value` omits. */
export function listFields(schema: Schema, value: unknown, path: FieldPath = []): Field[] {
  const childSchemas: [string | number, Schema][] = Array.isArray(value)
    ? value.map((_, index) => [index, schema.items])
    : Object.entries(schema.properties ?? {});

  return childSchemas.flatMap(([key, childSchema]) => {
    const childValue = value?.[key];
    const field = {
      path: [...path, key],
      schema: selectSchema(childSchema, childValue),
      value: childValue,
    };
    return [field, ...listFields(field.schema, field.value, field.path)];
  });
}
