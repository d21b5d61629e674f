import fc from 'fast-check';
import type { SampleRequest } from '../../dev/sampleRequests/sampleRequest.js';
import { setField, type FieldPath } from './fieldPaths.js';
import { listFields, type Field, type Operation } from './operations.js';

const SEED = 7;
const COMBINATION_COUNT = 4;
const UNKNOWN_ID = 'ffffffff-ffff-4fff-bfff-ffffffffffff';

const WRONG_TYPES = [undefined, null, true, -0.5, [{}]];
const HOSTILE_TEXTS = ['', ' ', 'a\0b', 'a\ud800', '\u0301', `'"\\%_{},$1`];
const CURSORS = ['x', '-1', '9999999', `0_${UNKNOWN_ID}`, `${'9'.repeat(14)}_${UNKNOWN_ID}`];
const VALUES_BY_FORMAT: Record<string, unknown[]> = {
  binary: [],
  uuid: ['x', UNKNOWN_ID],
  date: ['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-30'],
  'date-time': ['0000-01-01T00:00:00+23:59', '0001-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
};

/** Values that replace fields of a valid request. */
export type Mutation = { path: FieldPath; value: unknown }[];

function listBoundaryValues({ path, schema, value }: Field): unknown[] {
  const { minimum = 0, maximum = 2 ** 31 - 1, maxLength = 5000, maxItems = 1000 } = schema;
  const types = [schema.type].flat();

  if (path.at(-1) === 'cursor') return CURSORS;
  if (schema.enum) return [...schema.enum, 'x'];
  if (schema.format in VALUES_BY_FORMAT) return VALUES_BY_FORMAT[schema.format];
  if (types.includes('string'))
    return [...HOSTILE_TEXTS, 'İ'.repeat(maxLength), 'a'.repeat(maxLength + 1)];
  if (types.includes('integer')) {
    return [minimum - 1, minimum, maximum, maximum + 1, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE];
  }
  if (types.includes('array')) {
    return [0, 2, maxItems, maxItems + 1].map((length) =>
      Array.from({ length }, () => value?.[0] ?? 0),
    );
  }
  return [{}];
}

/** Each field alone with every boundary value and wrong type, then seeded sets of fields. */
export function listMutations(operation: Operation, request: SampleRequest): Mutation[] {
  const fields = listFields(operation.inputSchema, request).filter(
    ({ path }) => path.length > 1 || path[0] === 'body',
  );
  const listChanges = (getValues: (field: Field) => unknown[]): Mutation =>
    fields.flatMap((field) => getValues(field).map((value) => ({ path: field.path, value })));

  const boundaryChanges = listChanges(listBoundaryValues);
  const singleChanges = [...boundaryChanges, ...listChanges(() => WRONG_TYPES)];
  const combination = fc.shuffledSubarray(boundaryChanges, {
    maxLength: Math.min(3, boundaryChanges.length),
  });

  return [
    ...singleChanges.map((change) => [change]),
    ...fc.sample(combination, { seed: SEED, numRuns: COMBINATION_COUNT }),
  ];
}

export function applyMutation(request: SampleRequest, mutation: Mutation): SampleRequest {
  return mutation.reduce((mutated, { path, value }) => setField(mutated, path, value), request);
}

/** Seeded functions that cut a buffer short or overwrite some of its first `headerByteCount` bytes. */
export function listCorruptions(
  count: number,
  headerByteCount: number,
): ((bytes: Buffer) => Buffer)[] {
  const truncation = fc
    .nat(99)
    .map((percent) => (bytes: Buffer) => bytes.subarray(0, (bytes.length * percent) / 100));
  const overwrite = fc
    .tuple(fc.nat(headerByteCount), fc.constantFrom(0x00, 0x22, 0xff))
    .map(([offset, byte]) => (bytes: Buffer) => {
      const start = offset % bytes.length;
      return Buffer.from(bytes).fill(byte, start, Math.min(start + 4, bytes.length));
    });
  return fc.sample(fc.noBias(fc.oneof(truncation, overwrite)), { seed: SEED, numRuns: count });
}
