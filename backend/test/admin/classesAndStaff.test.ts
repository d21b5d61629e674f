import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createEmptySchool } from '../../dev/fixtures/emptySchool.js';
import { insertAdmin } from '../../dev/fixtures/people.js';
import { createRecitation } from '../../dev/fixtures/recitations.js';
import { challengeEntries, challenges } from '../../src/db/schema/challenges.js';
import { collectEvents, startTestServer, waitUntil } from '../support/testServer.js';

const server = await startTestServer();
let school;

beforeEach(async () => {
  school = await server.createSchool();
});

const getOverview = async () => (await server.get(school.admin, '/admin/institution')).body;
const updateClass = (changes) =>
  server.patch(school.admin, `/admin/classes/${school.classId}`, changes);
const removeStaffMember = (caller, { userId }) => server.delete(caller, `/admin/staff/${userId}`);

function createClass(name, grade, fields = {}) {
  return server.post(school.admin, '/admin/classes', {
    id: randomUUID(),
    name,
    grade,
    teacherIds: [],
    ...fields,
  });
}

function createStaffMember(fields = {}) {
  return server.post(school.admin, '/admin/staff', {
    id: randomUUID(),
    role: 'teacher',
    displayName: 'Şule Işık',
    classIds: [],
    ...fields,
  });
}

function insertMedal(classId) {
  const challengeId = randomUUID();
  const challenge = {
    title: 'Ezber haftası',
    target: 1,
    startDate: '2026-05-04',
    endDate: '2026-05-10',
  };
  return server.runIn(school, async ({ db, now }) => {
    await db
      .insert(challenges)
      .values({ ...challenge, id: challengeId, classId, metric: 'itemsPassed', createdAt: now });
    await db
      .insert(challengeEntries)
      .values({ challengeId, studentId: school.student.studentId, medal: 'gold' });
  });
}

describe('the overview', () => {
  it('holds totals, classes and teachers', async () => {
    expect(await getOverview()).toMatchObject({
      students: { activeCount: 1, registeredCount: 1 },
      classCount: 1,
      teacherCount: 1,
      classes: [{ name: '5/A', studentCount: 1, teachers: [{ displayName: 'Ahmet Yıldız' }] }],
      teachers: [{ displayName: 'Ahmet Yıldız', classes: [{ name: '5/A' }] }],
    });
  });

  it('is empty for a new institution', async () => {
    school = await createEmptySchool(server.dependencies);

    expect(await getOverview()).toMatchObject({
      classCount: 0,
      classes: [],
      teachers: [],
      k12Connection: null,
    });
  });

  it('counts the classes that have students but no teacher', async () => {
    await createClass('6/A', 6);
    await updateClass({ teacherIds: [] });

    expect((await getOverview()).unassignedClassCount).toBe(1);
  });

  it.each(['teacher', 'student', 'parent'])('is refused to a %s', async (role) => {
    expect((await server.get(school[role], '/admin/institution')).status).toBe(403);
  });
});

describe('classes', () => {
  it.each([
    ['6-b', '6/B'],
    ['i', '6/İ'],
    ['Hafızlık  Grubu', 'Hafızlık Grubu'],
  ])('stores the name "%s" as "%s"', async (name, expectedName) => {
    expect((await createClass(name, 6)).body.name).toBe(expectedName);
  });

  it('refuses a name that states another grade', async () => {
    expect((await updateClass({ grade: 6 })).body.code).toBe('classGradeMismatch');
  });

  it('refuses a name that is taken', async () => {
    expect((await createClass('5a', 5)).body.code).toBe('classNameTaken');
  });

  it('lists by grade and in Turkish order, with 10/I and 10/İ apart', async () => {
    for (const name of ['10/İ', '10/J', '10/I']) await createClass(name, 10);

    const { body } = await server.get(school.admin, '/admin/classes');

    expect(body.items.map(({ name }) => name)).toEqual(['5/A', '10/I', '10/İ', '10/J']);
  });

  it('accepts a retried creation', async () => {
    const { id } = (await createClass('6/A', 6)).body;

    expect((await createClass('6/A', 6, { id })).body).toMatchObject({ id, name: '6/A' });
  });

  it('takes several teachers', async () => {
    const { id } = (await createStaffMember()).body;

    const { body } = await updateClass({ teacherIds: [id, school.teacher.userId] });

    expect(body.teachers.map(({ displayName }) => displayName)).toEqual([
      'Ahmet Yıldız',
      'Şule Işık',
    ]);
  });

  it('refuses a parent as its teacher', async () => {
    expect((await updateClass({ teacherIds: [school.parent.userId] })).status).toBe(404);
  });

  it("refuses another institution's teacher", async () => {
    const { teacher } = await server.createSchool();

    expect((await updateClass({ teacherIds: [teacher.userId] })).status).toBe(404);
  });

  it("ends an unassigned teacher's access at once", async () => {
    await updateClass({ teacherIds: [] });

    expect(
      (await server.get(school.teacher, `/recitations?studentId=${school.student.studentId}`))
        .status,
    ).toBe(404);
  });

  it('emits data:changed to an unassigned teacher', async () => {
    const events = collectEvents(await server.connectSocket(school.teacher), 'data:changed');

    await updateClass({ teacherIds: [] });

    await waitUntil(() => expect(events).toHaveLength(1));
  });

  it('deletes a class without students', async () => {
    const { id } = (await createClass('6/A', 6, { teacherIds: [school.teacher.userId] })).body;

    await server.delete(school.admin, `/admin/classes/${id}`);

    expect((await getOverview()).classCount).toBe(1);
  });

  it('refuses to delete a class in which a former student won a medal', async () => {
    const { id: classId } = (await createClass('4/A', 4)).body;
    await insertMedal(classId);

    expect((await server.delete(school.admin, `/admin/classes/${classId}`)).body.code).toBe(
      'classHasRewards',
    );
  });

  it('refuses to delete a class that has an inactive student', async () => {
    await server.patch(school.admin, `/admin/students/${school.student.studentId}`, {
      isActive: false,
    });

    expect((await server.delete(school.admin, `/admin/classes/${school.classId}`)).body.code).toBe(
      'classNotEmpty',
    );
  });
});

describe('staff', () => {
  it('adds an unregistered teacher with their classes', async () => {
    const { body } = await createStaffMember({ classIds: [school.classId] });

    expect(body).toMatchObject({
      displayName: 'Şule Işık',
      username: null,
      classes: [{ name: '5/A' }],
    });
  });

  it('adds one teacher for a retried request', async () => {
    const { id } = (await createStaffMember()).body;

    await createStaffMember({ id });

    expect((await getOverview()).teacherCount).toBe(2);
  });

  it('gives an admin no classes', async () => {
    expect((await createStaffMember({ role: 'admin', classIds: [school.classId] })).body.code).toBe(
      'adminCannotTeach',
    );
  });

  it('searches without regard to Turkish letters', async () => {
    await createStaffMember();

    const { body } = await server.get(school.admin, '/admin/staff?role=teacher&search=sule');

    expect(body.items).toMatchObject([{ displayName: 'Şule Işık' }]);
  });
});

describe('removing staff', () => {
  it("revokes the teacher's token and disconnects their socket", async () => {
    const socket = await server.connectSocket(school.teacher);

    await removeStaffMember(school.admin, school.teacher);

    expect((await server.get(school.teacher, '/recitations')).status).toBe(401);
    await waitUntil(() => expect(socket.connected).toBe(false));
  });

  it('prevents a new sign-in', async () => {
    await removeStaffMember(school.admin, school.teacher);

    expect((await server.post(null, '/auth/login', school.teacher)).body.code).toBe(
      'invalidCredentials',
    );
  });

  it("keeps the teacher's grades", async () => {
    const id = await createRecitation(server, school);
    await server.patch(school.teacher, `/recitations/${id}/grade`, { teacherGrade: 90 });

    await removeStaffMember(school.admin, school.teacher);

    expect((await server.get(school.student, `/recitations/${id}`)).body.teacherGrade).toBe(90);
  });

  it('does not apply to a parent', async () => {
    expect((await removeStaffMember(school.admin, school.parent)).status).toBe(404);
  });

  it('refuses the last registered admin', async () => {
    await createStaffMember({ role: 'admin' });

    expect((await removeStaffMember(school.admin, school.admin)).body.code).toBe('lastAdmin');
  });

  it('keeps one of two admins who remove each other at once', async () => {
    const otherAdmin = await server.runIn(school, insertAdmin);

    const responses = await Promise.all([
      removeStaffMember(school.admin, otherAdmin),
      removeStaffMember(otherAdmin, school.admin),
    ]);

    expect(responses.filter(({ status }) => status === 204)).toHaveLength(1);
  });
});
