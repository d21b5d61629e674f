import { describe, expect, it } from 'vitest';
import { writeJourneyHistory } from '../../dev/fixtures/journey.js';
import { insertParent, insertTeacher, type Person } from '../../dev/fixtures/people.js';
import { arrangeSampleRequest } from '../../dev/sampleRequests/index.js';
import type { SampleRequest } from '../../dev/sampleRequests/sampleRequest.js';
import { updateStaffMember } from '../../src/services/admin/editStaff.js';
import { unlinkParent, updateStudent } from '../../src/services/admin/editStudents.js';
import { createSession, signOut } from '../../src/services/sessions/sessions.js';
import { startTestServer } from '../support/testServer.js';
import {
  CALLER_SCOPED_OPERATION_IDS,
  getAllowedRoles,
  isInAudience,
  PUBLIC_OPERATION_IDS,
} from './accessPolicy.js';
import { getOperation, operations, type Operation } from './operations.js';
import {
  insertOutsiders,
  listClassIds,
  listFamilyIds,
  listMembers,
  type Outsider,
} from './outsiders.js';
import { isSuccess, sendRequest } from './sendRequest.js';
import { createChangeRecorder, filterLinesByIds, findOwnedRowIds } from './snapshot.js';

const TARGET_STUDENT_NAME = 'Hedef Öğrenci';

// No job runs, so only a request can change a table.
const server = await startTestServer({ config: { processRole: 'api' } });
const recordChanges = await createChangeRecorder(server);

const target = await server.createSchool({ moodVisibleToParents: true });
await server.runIn(target, (context) =>
  updateStudent(context, target.student.studentId, { displayName: TARGET_STUDENT_NAME }),
);
await writeJourneyHistory(server, target);
const outsiders = await insertOutsiders(server, target);

const signedInOperations = operations.filter(({ id }) => !PUBLIC_OPERATION_IDS.includes(id));

function arrangeRequest({ id }: Operation, school = target) {
  return arrangeSampleRequest(id, server.dependencies, school);
}

describe('an operation for signed-in users', () => {
  async function createSignedOutPerson(person: Person): Promise<Person> {
    const session = await server.runIn(target, (context) => createSession(context, person.userId));
    await signOut(server.dependencies, session.refreshToken);
    return { ...person, accessToken: session.accessToken };
  }

  async function listExpectedRefusals(operationId: string, caller: Person) {
    const allowedRoles = getAllowedRoles(operationId, caller.role);
    const hasAllowedRole = ({ person }) => allowedRoles.includes(person.role);
    const members = listMembers(target).map((person) => ({ description: person.role, person }));
    const refusedOutsiders = CALLER_SCOPED_OPERATION_IDS.includes(operationId)
      ? []
      : outsiders.filter(({ audience }) => !isInAudience(operationId, audience));

    return [
      { description: 'nobody', person: undefined, status: 401 },
      { description: 'signed out', person: await createSignedOutPerson(caller), status: 401 },
      ...[...members, ...outsiders]
        .filter((candidate) => !hasAllowedRole(candidate))
        .map((candidate) => ({ ...candidate, status: 403 })),
      ...refusedOutsiders.filter(hasAllowedRole).map((outsider) => ({ ...outsider, status: 404 })),
    ];
  }

  it.each(signedInOperations)('$id serves its caller and refuses all others', async (operation) => {
    const request = await arrangeRequest(operation);
    const refusals = await listExpectedRefusals(operation.id, request.caller);

    const { result: replies, changedLines } = await recordChanges(() =>
      Promise.all(
        refusals.map(({ person }) =>
          sendRequest(server.url, operation, { ...request, caller: person }),
        ),
      ),
    );

    expect(refusals.map(({ description }, index) => [description, replies[index].status])).toEqual(
      refusals.map(({ description, status }) => [description, status]),
    );
    expect(changedLines).toEqual([]);
    expect(await sendRequest(server.url, operation, request)).toSatisfy(isSuccess);
  });
});

describe('a request that names nobody', () => {
  const filteredListOperations = signedInOperations.filter(({ path, inputSchema }) => {
    const { classId, studentId } = inputSchema.properties.query?.properties ?? {};
    return !path.includes('{') && (classId ?? studentId) !== undefined;
  });

  function listHiddenIds({ audience }: Outsider): string[] {
    if (audience === 'anyInstitution') return [target.institutionId];
    return audience === 'school' ? listClassIds(target) : listFamilyIds(target);
  }

  /** Every id, name or changed row of the target that `request` exposes to one of `callers`. */
  async function findLeaks(operation: Operation, request: SampleRequest, callers: Outsider[]) {
    const allowedRoles = getAllowedRoles(operation.id, request.caller.role);
    const leaks: string[] = [];
    for (const outsider of callers) {
      const { description, person, audience } = outsider;
      if (!allowedRoles.includes(person.role) || isInAudience(operation.id, audience)) continue;

      const { result, snapshot, changedLines } = await recordChanges(() =>
        sendRequest(server.url, operation, { ...request, caller: person }),
      );
      expect([401, 500]).not.toContain(result.status);
      const findings = [
        ...findOwnedRowIds(result.text, snapshot, listHiddenIds(outsider)),
        ...filterLinesByIds(changedLines, listHiddenIds(outsider)),
        ...(result.text.match(TARGET_STUDENT_NAME) ?? []),
      ];
      leaks.push(...findings.map((finding) => `${description}: ${finding}`));
    }
    return leaks;
  }

  it.each(CALLER_SCOPED_OPERATION_IDS.map(getOperation))(
    "$id reads and changes nothing of another's",
    async (operation) => {
      const endsAccess = ['changePassword', 'deleteOwnAccount'].includes(operation.id);
      const callers = endsAccess ? await insertOutsiders(server, target) : outsiders;

      expect(await findLeaks(operation, await arrangeRequest(operation), callers)).toEqual([]);
    },
  );

  it.each(filteredListOperations)(
    "$id without a filter lists nothing of another's",
    async (operation) => {
      const request = { ...(await arrangeRequest(operation)), query: {} };

      expect(await findLeaks(operation, request, outsiders)).toEqual([]);
    },
  );

  it.each(['getDevelopmentRoom', 'recordPracticeSession'])(
    '%s by the target itself is detected',
    async (operationId) => {
      const operation = getOperation(operationId);
      const insider: Outsider = {
        description: 'target',
        person: target.student,
        audience: 'grade',
      };

      expect(await findLeaks(operation, await arrangeRequest(operation), [insider])).not.toEqual(
        [],
      );
    },
  );
});

describe('a teacher removed from the class and an unlinked parent', () => {
  it('lose every operation at once', async () => {
    const { studentId } = target.student;
    const formerMembers = await server.runIn(target, async (context) => ({
      teacher: await insertTeacher(context, { classIds: [target.classId] }),
      parent: await insertParent(context, { studentIds: [studentId] }),
    }));
    const requestByOperation = new Map<Operation, SampleRequest>();
    for (const operation of signedInOperations) {
      if (
        CALLER_SCOPED_OPERATION_IDS.includes(operation.id) ||
        isInAudience(operation.id, 'school')
      )
        continue;
      const request = await arrangeRequest(operation, { ...target, ...formerMembers });
      if (request.caller.role in formerMembers) requestByOperation.set(operation, request);
    }

    await server.runIn(target, async (context) => {
      await updateStaffMember(context, formerMembers.teacher.userId, { classIds: [] });
      await unlinkParent(context, { studentId, parentUserId: formerMembers.parent.userId });
    });

    expect.hasAssertions();
    for (const [operation, request] of requestByOperation) {
      expect((await sendRequest(server.url, operation, request)).status, operation.id).toBe(404);
    }
  });
});

describe("credentials under another institution's code", () => {
  const { institutionCode } = outsiders.find(
    ({ audience }) => audience === 'anyInstitution',
  ).person;

  it.each(['signIn', 'checkRegistrationPin', 'registerUser', 'resetPassword'].map(getOperation))(
    '$id is refused',
    async (operation) => {
      const request = await arrangeRequest(operation);

      const reply = await sendRequest(server.url, operation, {
        body: { ...request.body, institutionCode },
      });

      expect(reply.status).toBe(400);
      expect(await sendRequest(server.url, operation, request)).toSatisfy(isSuccess);
    },
  );
});
