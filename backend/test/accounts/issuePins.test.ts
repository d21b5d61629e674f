import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { insertClass } from '../../dev/fixtures/people.js';
import { insertUnregisteredStaff, insertUnregisteredStudents } from '../../dev/fixtures/pins.js';
import { pinStateSchema } from '../../src/services/pins/pinState.js';
import { planPins } from '../../src/services/pins/planPins.js';
import { revokeUnusedPins } from '../../src/services/pins/revokePins.js';
import { startTestServer } from '../support/testServer.js';
import { countOutcomes, createPinHelpers, runConcurrently } from './pinHelpers.js';

const server = await startTestServer();
const { checkPin, register, createStudentSlip, createStaffSlip, listStudentPins } =
  createPinHelpers(server);

function issueBatch(school, fields = {}) {
  return server.post(school.admin, '/pins/batches', { scope: { type: 'institution' }, ...fields });
}

function addStudents(school, displayNames: string[], classId = school.classId) {
  return server.runIn(school, (context) =>
    insertUnregisteredStudents(context, { classId, displayNames }),
  );
}

/** Unregistered: Zehra and Çağla in 5/A, Ali in 10/A, and the teacher Fatma. */
async function createSchoolWithNewcomers() {
  const school = await server.createSchool();
  const seniorClassId = await server.runIn(school, async (context) => {
    await insertUnregisteredStaff(context, { role: 'teacher', displayName: 'Fatma' });
    return insertClass(context, { name: '10/A', grade: 10 });
  });
  await addStudents(school, ['Ali'], seniorClassId);
  await addStudents(school, ['Zehra', 'Çağla']);
  return { ...school, seniorClassId };
}

function describeSlips({ body }) {
  return body.slips.map(({ displayName, role }) => `${displayName} ${role}`);
}

describe('POST /pins/batches', () => {
  it('covers everyone unregistered, by grade and in Turkish order', async () => {
    const response = await issueBatch(await createSchoolWithNewcomers());

    expect(describeSlips(response)).toEqual([
      'Çağla student',
      'Çağla parent',
      'Zehra student',
      'Zehra parent',
      'Ali student',
      'Ali parent',
      'Fatma teacher',
    ]);
  });

  it('covers one class', async () => {
    const school = await createSchoolWithNewcomers();

    const response = await issueBatch(school, {
      scope: { type: 'class', classId: school.seniorClassId },
    });

    expect(describeSlips(response)).toEqual(['Ali student', 'Ali parent']);
  });

  it('covers the staff', async () => {
    const response = await issueBatch(await createSchoolWithNewcomers(), {
      scope: { type: 'staff' },
    });

    expect(describeSlips(response)).toEqual(['Fatma teacher']);
  });

  it('counts a linked parent toward parentsPerStudent', async () => {
    const response = await issueBatch(await server.createSchool(), { parentsPerStudent: 2 });

    expect(describeSlips(response)).toEqual(['Zeynep Demir parent']);
  });

  it('draws 4,000 different PINs for 2,000 students', async () => {
    const school = await server.createSchool();
    await addStudents(
      school,
      Array.from({ length: 2000 }, (_, index) => `Öğrenci ${index}`),
    );

    const { body } = await issueBatch(school);

    expect(new Set(body.slips.map((slip) => slip.pin)).size).toBe(4000);
  });

  it('keeps an active PIN by default', async () => {
    const school = await server.createSchool();
    const slip = await createStudentSlip(school);

    expect(describeSlips(await issueBatch(school))).toEqual(['İrem Işık parent']);
    expect((await checkPin(slip)).status).toBe(200);
  });

  it('invalidates an active PIN with replaceUnused', async () => {
    const school = await server.createSchool();
    const slip = await createStudentSlip(school);

    await issueBatch(school, { replaceUnused: true });

    expect((await checkPin(slip)).body.code).toBe('wrongPin');
  });

  it('replaces an expired PIN', async () => {
    const school = await server.createSchool();
    const { studentId } = await createStudentSlip(school, { ageDays: 15 });

    await issueBatch(school, { parentsPerStudent: 0 });

    expect(await listStudentPins(school, studentId)).toMatchObject([{ state: 'active' }]);
  });

  it('issues once when two admins ask at the same time', async () => {
    const school = await createSchoolWithNewcomers();

    const responses = await runConcurrently(2, () => issueBatch(school));

    expect(countOutcomes(responses)).toEqual({ ok: 1, noPinsToIssue: 1 });
  });

  it("does not find another institution's class", async () => {
    const { classId } = await createSchoolWithNewcomers();

    const response = await issueBatch(await server.createSchool(), {
      scope: { type: 'class', classId },
    });

    expect(response.body.code).toBe('notFound');
  });
});

describe('a single PIN', () => {
  it('is stored without its digits or name', async () => {
    const { pin, studentId } = await createStudentSlip(await server.createSchool());

    const [row] = await server.queryRows('select * from registration_pins where student_id = $1', [
      studentId,
    ]);

    expect(JSON.stringify(row)).not.toMatch(new RegExp(`"${pin}"|Işık|iremisik`));
  });

  it('is not issued to a registered student', async () => {
    const { admin, student } = await server.createSchool();

    const response = await server.post(admin, '/pins', {
      type: 'student',
      studentId: student.studentId,
    });

    expect(response.body.code).toBe('noPinsToIssue');
  });

  it('is issued for at most four waiting parents of a student', async () => {
    const { admin, student } = await server.createSchool();
    const request = { type: 'parent', studentId: student.studentId };

    const responses = await runConcurrently(5, () => server.post(admin, '/pins', request));

    expect(countOutcomes(responses)).toEqual({ ok: 4, tooManyParentPins: 1 });
  });

  it.each(['revoke', 'reissue'])('stops working after %s', async (action) => {
    const school = await server.createSchool();
    const slip = await createStudentSlip(school);
    const [{ id }] = await listStudentPins(school, slip.studentId);

    await server.post(school.admin, `/pins/${id}/${action}`);

    expect((await checkPin(slip)).body.code).toBe('wrongPin');
  });

  it('is reissued to the same person', async () => {
    const school = await server.createSchool();
    const slip = await createStudentSlip(school);
    const [{ id }] = await listStudentPins(school, slip.studentId);

    const { body } = await server.post(school.admin, `/pins/${id}/reissue`);

    const response = await register({ ...slip, pin: body.slips[0].pin });
    expect(response.body.user.studentId).toBe(slip.studentId);
  });

  it.each(['revoke', 'reissue'])('refuses %s once used', async (action) => {
    const school = await server.createSchool();
    const slip = await createStudentSlip(school);
    await register(slip);
    const [{ id }] = await listStudentPins(school, slip.studentId);

    expect((await server.post(school.admin, `/pins/${id}/${action}`)).body.code).toBe('pinUsed');
  });

  it('is revoked by revokeUnusedPins', async () => {
    const school = await server.createSchool();
    const { userId } = await createStaffSlip(school, 'teacher');

    await server.runIn(school, (context) => revokeUnusedPins(context, { userIds: [userId] }));

    const response = await server.get(school.admin, `/users/${userId}/pins`);
    expect(response.body.pins).toMatchObject([{ state: 'revoked' }]);
  });
});

describe('registration progress', () => {
  it('counts the whole institution', async () => {
    const school = await createSchoolWithNewcomers();
    await issueBatch(school);

    expect((await server.get(school.admin, '/pins/summary')).body).toMatchObject({
      studentCount: 4,
      registeredStudentCount: 1,
      linkedStudentCount: 1,
      staffCount: 3,
      registeredStaffCount: 2,
      activePinCount: 7,
    });
  });

  it('counts each class', async () => {
    const school = await createSchoolWithNewcomers();
    await issueBatch(school);

    expect((await server.get(school.admin, '/pins/classes')).body.items).toMatchObject([
      { name: '5/A', studentCount: 3, registeredStudentCount: 1, activePinCount: 4 },
      { name: '10/A', studentCount: 1, registeredStudentCount: 0, activePinCount: 2 },
    ]);
  });

  it("pages through a class's students", async () => {
    const { admin, classId } = await createSchoolWithNewcomers();

    const response = await server.get(admin, `/pins/holders?classId=${classId}&limit=2&cursor=1`);

    expect(response.body).toMatchObject({
      items: [
        { displayName: 'Zehra', isRegistered: false, parentCount: 0 },
        { displayName: 'Zeynep Demir', isRegistered: true, parentCount: 1 },
      ],
      nextCursor: null,
    });
  });
});

describe('planPins', () => {
  const pinArbitrary = fc.record({
    id: fc.uuid(),
    role: fc.constantFrom('student', 'parent'),
    state: fc.constantFrom(...pinStateSchema.options),
    expiresAt: fc.constant(new Date(0)),
    usedAt: fc.constant(null),
  });
  const holderArbitrary = fc
    .record({
      isRegistered: fc.boolean(),
      parentCount: fc.nat(3),
      pins: fc.uniqueArray(pinArbitrary, { selector: (pin) => pin.id, maxLength: 5 }),
    })
    .map((fields) => ({
      ...fields,
      id: '1',
      role: 'student' as const,
      displayName: 'Ali',
      className: '5/A',
    }));

  it('replaces no used PIN, and an active one only with replaceUnused', () => {
    const property = fc.property(
      holderArbitrary,
      fc.nat(2),
      fc.boolean(),
      (holder, parentsPerStudent, replaceUnused) => {
        const { replacedPinIds } = planPins([holder], { parentsPerStudent, replaceUnused });

        const protectedStates = replaceUnused ? ['used'] : ['used', 'active'];
        const replacedPins = holder.pins.filter((pin) => replacedPinIds.includes(pin.id));
        expect(replacedPins.filter((pin) => protectedStates.includes(pin.state))).toEqual([]);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
