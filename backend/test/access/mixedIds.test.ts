import { describe, expect, it } from 'vitest';
import type { School } from '../../dev/fixtures/school.js';
import { arrangeSampleRequest } from '../../dev/sampleRequests/index.js';
import type { SampleRequest } from '../../dev/sampleRequests/sampleRequest.js';
import { startTestServer } from '../support/testServer.js';
import { getField, setField, type FieldPath } from './fieldPaths.js';
import { listFields, operations, type Operation } from './operations.js';
import { insertNeighborClass, listClassIds } from './outsiders.js';
import { isSuccess, sendRequest } from './sendRequest.js';
import { createChangeRecorder, filterLinesByIds, findOwnedRowIds } from './snapshot.js';

/** A foreign id here is not refused, because it selects none of the owner's rows. */
const IGNORED_FIELDS = [
  // Filters of the caller's own list.
  'listRecitations.planItemId',
  'listReviewQueue.planItemId',
  'listGradedRecitations.planItemId',
  // Idempotency keys that are scoped to the student or the sender.
  'createDeposits.id',
  'sendMessage.clientId',
  'message:send.clientId',
  'postAnnouncement.clientId',
  // Practice time counts even if its item no longer exists.
  'recordPracticeSession.planItemId',
];

/** Teaching content, which the classes of one school share. */
const SCHOOL_WIDE_FIELDS = ['setMaterialAttached.materialId', 'getMissedWords.planItemId'];

const server = await startTestServer({ config: { processRole: 'api' } });
const recordChanges = await createChangeRecorder(server);
const target = await server.createSchool();

/** The paths of the fields that hold an id or an array of ids. */
function listIdPaths(operation: Operation, request?: SampleRequest): FieldPath[] {
  return listFields(operation.inputSchema, request)
    .filter(
      ({ schema, path }) =>
        (schema.items ?? schema).format === 'uuid' && typeof path.at(-1) === 'string',
    )
    .map(({ path }) => path);
}

/** Sends the target's request too, so that the ids which it chooses are stored. */
async function arrangeTargetRequest(operation: Operation): Promise<SampleRequest> {
  const request = await arrangeSampleRequest(operation.id, server.dependencies, target);
  if (operation.method !== 'DELETE') await sendRequest(server.url, operation, request);
  return request;
}

/** The caller's own request, and one variant for each id, in which that id is the target's. */
async function arrangeMixedRequests(operation: Operation, callerSchool: School) {
  const targetRequest = await arrangeTargetRequest(operation);
  const ownRequest = await arrangeSampleRequest(operation.id, server.dependencies, callerSchool);

  const variants = listIdPaths(operation, ownRequest).flatMap((path) => {
    const [ownId, targetId] = [getField(ownRequest, path), getField(targetRequest, path)];
    if (targetId === undefined) return [];
    const request = setField(
      ownRequest,
      path,
      Array.isArray(ownId) ? ownId.concat(targetId) : targetId,
    );
    return { field: `${operation.id}.${path.at(-1)}`, request };
  });
  return { ownRequest, variants };
}

const multipleIdOperations = operations.filter((operation) => listIdPaths(operation).length > 1);

describe.each([
  {
    owner: "another institution's",
    callerSchool: await server.createSchool(),
    hiddenIds: [target.institutionId],
    acceptedFields: IGNORED_FIELDS,
    testedOperations: multipleIdOperations,
  },
  {
    owner: "another class's",
    callerSchool: await insertNeighborClass(server, target, 6),
    hiddenIds: [...listClassIds(target), target.planItemId],
    acceptedFields: [...IGNORED_FIELDS, ...SCHOOL_WIDE_FIELDS],
    testedOperations: multipleIdOperations.filter(({ path }) => !path.startsWith('/admin')),
  },
])(
  'own ids mixed with $owner id',
  ({ callerSchool, hiddenIds, acceptedFields, testedOperations }) => {
    it.each(testedOperations)('$id reaches nothing through that id', async (operation) => {
      const { ownRequest, variants } = await arrangeMixedRequests(operation, callerSchool);
      const isAccepted = ({ field }) => acceptedFields.includes(field);

      for (const { field, request } of variants.filter((variant) => !isAccepted(variant))) {
        const { result, changedLines } = await recordChanges(() =>
          sendRequest(server.url, operation, request),
        );
        expect([result.status, changedLines], field).toEqual([404, []]);
      }
      for (const { field, request } of variants.filter(isAccepted)) {
        const { result, snapshot, changedLines } = await recordChanges(() =>
          sendRequest(server.url, operation, request),
        );
        expect(findOwnedRowIds(result.text, snapshot, hiddenIds), field).toEqual([]);
        expect(filterLinesByIds(changedLines, hiddenIds), field).toEqual([]);
      }
      expect(await sendRequest(server.url, operation, ownRequest)).toSatisfy(isSuccess);
    });
  },
);
