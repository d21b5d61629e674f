/**
 * Writes the limits of every body and query in the server's OpenAPI file, by operation and field,
 * so that a form and the server cannot disagree: `inputLimits.createGoal.title.maxLength`.
 */
import { readFileSync, writeFileSync } from 'node:fs';

const OPENAPI_PATH = 'backend/openapi.json';
const OUTPUT_PATH = 'src/api/inputLimits.json';

const LIMIT_NAMES_BY_KEYWORD = {
  minLength: 'minLength',
  maxLength: 'maxLength',
  pattern: 'pattern',
  minimum: 'min',
  maximum: 'max',
  maxItems: 'maxItems',
  'x-code-length': 'codeLength',
  'x-max-megabytes': 'maxMegabytes',
  'x-min-seconds': 'minSeconds',
  'x-max-seconds': 'maxSeconds',
};

interface Schema extends Record<string, unknown> {
  $ref?: string;
  allOf?: Schema[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
}

interface Operation {
  operationId: string;
  parameters?: { name: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const { paths, components } = JSON.parse(readFileSync(OPENAPI_PATH, 'utf8')) as {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
};

function listSubschemas({ $ref, allOf = [], anyOf = [], oneOf = [] }: Schema): Schema[] {
  const referencedSchema = components.schemas[$ref?.split('/').at(-1) ?? ''] ?? [];
  return [referencedSchema, allOf, anyOf, oneOf].flat();
}

/** Omits the schemas that have no limit. */
function extractLimitsByName(schemas: [string, Schema][]): [string, object][] {
  return schemas
    .map(([name, schema]): [string, object] => [name, Object.fromEntries(extractLimits(schema))])
    .filter(([, limits]) => Object.keys(limits).length > 0);
}

/** The members of a union contribute their fields to one object. */
function extractLimits(schema: Schema): [string, unknown][] {
  const ownLimits = Object.entries(LIMIT_NAMES_BY_KEYWORD)
    .filter(([keyword]) => keyword in schema)
    .map(([keyword, name]): [string, unknown] => [name, schema[keyword]]);

  return [
    ...listSubschemas(schema).flatMap(extractLimits),
    ...ownLimits,
    ...extractLimitsByName(Object.entries(schema.properties ?? {})),
  ];
}

/** An operation's parameters and body fields, as one object. */
function mergeInputSchemas({ parameters = [], requestBody }: Operation): Schema {
  // The app only passes a cursor back.
  const inputParameters = parameters.filter(({ name }) => name !== 'cursor');
  return {
    allOf: Object.values(requestBody?.content ?? {}).map(({ schema }) => schema),
    properties: Object.fromEntries(inputParameters.map(({ name, schema }) => [name, schema])),
  };
}

const inputSchemas = Object.values(paths)
  .flatMap((operationsByMethod) => Object.values(operationsByMethod))
  .map((operation): [string, Schema] => [operation.operationId, mergeInputSchemas(operation)]);

const inputLimits = Object.fromEntries(extractLimitsByName(inputSchemas));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(inputLimits, null, 2)}\n`);
