import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertClass, insertRosterStudent, insertTeacher } from '../../dev/fixtures/people.js';
import { createRecitation } from '../../dev/fixtures/recitations.js';
import { classTeachers } from '../../src/db/schema/classes.js';
import { disabledPlanItems } from '../../src/db/schema/plans.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let school;

beforeEach(async () => {
  school = await server.createSchool();
});

function addStudent(displayName, columns = {}) {
  const rosterRow = { classId: school.classId, displayName, ...columns };
  return server.runIn(school, (context) => insertRosterStudent(context, rosterRow));
}

function addClass(name, { isTaught }) {
  return server.runIn(school, async (context) => {
    const classId = await insertClass(context, { name, grade: parseInt(name) });
    if (isTaught)
      await context.db.insert(classTeachers).values({ classId, teacherId: school.teacher.userId });
    return classId;
  });
}

const reciteItem = (score, planItemId = school.planItemId) =>
  createRecitation(server, { student: school.student, planItemId, analysis: { score } });

const getAsTeacher = async (path) => (await server.get(school.teacher, path)).body;
const getSummary = (studentId = school.student.studentId) =>
  getAsTeacher(`/students/${studentId}/summary`);

async function listNames(query = {}) {
  const { items } = await getAsTeacher(`/students?${new URLSearchParams(query)}`);
  return items.map((student) => student.displayName);
}

describe('the teacher home', () => {
  it("lists only the teacher's classes, by grade", async () => {
    await addClass('10/A', { isTaught: true });
    await addClass('6/A', { isTaught: false });

    const { classes } = await getAsTeacher('/teacher/home');

    expect(classes.map(({ name }) => name)).toEqual(['5/A', '10/A']);
  });

  it('counts one pending review per student and item', async () => {
    await reciteItem(40);
    await reciteItem(50);
    await reciteItem(90, school.planItemIds[0]);

    expect((await getAsTeacher('/teacher/home')).pendingReviewCount).toBe(2);
  });

  it("measures progress over active students and the class's own plan", async () => {
    await addStudent('Ali Kaya', { isActive: false });
    await reciteItem(90);
    await reciteItem(90, school.planItemIds[0]);
    const { classId, planItemId } = school;
    await server.runIn(school, ({ db }) =>
      db.insert(disabledPlanItems).values({ classId, planItemId }),
    );

    expect((await getAsTeacher('/teacher/home')).classes).toMatchObject([
      { studentCount: 1, planItemCount: 5, passedItemCount: 1 },
    ]);
  });
});

describe('the student list', () => {
  it('sorts in Turkish order', async () => {
    for (const name of ['İrem', 'Irmak', 'Çağla', 'Deniz', 'Can']) await addStudent(name);

    expect(await listNames()).toEqual(['Can', 'Çağla', 'Deniz', 'Irmak', 'İrem', 'Zeynep Demir']);
  });

  it.each(['isik', 'ışık', 'IREM', '482'])(
    'finds İREM IŞIK in another class by "%s"',
    async (search) => {
      const classId = await addClass('6/A', { isTaught: true });
      await addStudent('İREM IŞIK', { classId, studentNumber: '482' });

      expect(await listNames({ search })).toEqual(['İREM IŞIK']);
    },
  );

  it('treats a percent sign as text', async () => {
    expect(await listNames({ search: '%' })).toEqual([]);
  });

  it('can be limited to one class', async () => {
    const classId = await addClass('6/A', { isTaught: true });
    await addStudent('Ali Kaya', { classId });

    expect(await listNames({ classId })).toEqual(['Ali Kaya']);
  });

  it("leaves out other institutions, other teachers' classes and inactive students", async () => {
    await server.createSchool();
    await addStudent('Zeynep Ak', { classId: await addClass('6/A', { isTaught: false }) });
    await addStudent('Zeynep Er', { isActive: false });

    expect(await listNames({ search: 'zeynep' })).toEqual(['Zeynep Demir']);
  });
});

describe('the student summary', () => {
  it('shows plan progress, recitations and parents', async () => {
    const id = await reciteItem(90);

    expect(await getSummary()).toMatchObject({
      student: { displayName: 'Zeynep Demir', points: 20, passedItemCount: 1, planItemCount: 6 },
      parents: [{ userId: school.parent.userId, displayName: 'Ayşe Demir' }],
      recitations: [{ id, aiScore: 90 }],
    });
  });

  it("is refused for a student of another teacher's class", async () => {
    const studentId = await addStudent('Ali Kaya', {
      classId: await addClass('6/A', { isTaught: false }),
    });

    expect((await getSummary(studentId)).code).toBe('notFound');
  });

  it.each(['student', 'parent', 'admin'])('is refused to the %s', async (role) => {
    const { status } = await server.get(
      school[role],
      `/students/${school.student.studentId}/summary`,
    );

    expect(status).toBe(403);
  });
});

describe('a deposit', () => {
  function postDeposit(fields = {}) {
    const deposit = {
      id: randomUUID(),
      studentIds: [school.student.studentId],
      virtue: 'kindness',
      points: 5,
    };
    return server.post(school.teacher, '/deposits', { ...deposit, ...fields });
  }

  const voidDeposit = ({ body }, teacher = school.teacher) =>
    server.delete(teacher, `/deposits/${body.deposits[0].id}`);

  async function getTotals(studentId?) {
    const { student, kumbaraPoints } = await getSummary(studentId);
    return [student.points, kumbaraPoints];
  }

  it('adds to the points and the piggy bank of each student', async () => {
    const classmateId = await addStudent('Ali Kaya');

    await postDeposit({ studentIds: [school.student.studentId, classmateId] });

    expect(await getTotals()).toEqual([5, 5]);
    expect(await getTotals(classmateId)).toEqual([5, 5]);
  });

  it('pays and notifies once when retried concurrently', async () => {
    const id = randomUUID();

    await Promise.all([postDeposit({ id }), postDeposit({ id })]);

    expect(await getTotals()).toEqual([5, 5]);
    expect(server.pushGateway.listMessagesTo(school.student.userId)).toHaveLength(1);
  });

  it('notifies the parent', async () => {
    await postDeposit();

    expect(server.pushGateway.listMessagesTo(school.parent.userId)).toMatchObject([
      { title: 'Zeynep Demir', body: 'Öğretmeni kumbarasına nezaket için 5 puan ekledi.' },
    ]);
  });

  it("pays nobody if one student is not the teacher's", async () => {
    const outsiderId = await addStudent('Ali Kaya', {
      classId: await addClass('6/A', { isTaught: false }),
    });

    const { status } = await postDeposit({ studentIds: [school.student.studentId, outsiderId] });

    expect(status).toBe(404);
    expect(await getTotals()).toEqual([0, 0]);
  });

  it.each([0, 11, 2.5])('of %d points is refused', async (points) => {
    expect((await postDeposit({ points })).body.code).toBe('invalidRequest');
  });

  it('is reversed when its author voids it', async () => {
    await voidDeposit(await postDeposit());

    expect(await getTotals()).toEqual([0, 0]);
  });

  it("cannot be voided by the class's other teacher", async () => {
    const colleague = await server.runIn(school, (context) =>
      insertTeacher(context, { classIds: [school.classId] }),
    );

    expect((await voidDeposit(await postDeposit(), colleague)).status).toBe(404);
  });
});

describe('a mentor', () => {
  const getMentorPath = () => `/students/${school.student.studentId}/mentor`;
  const assignMentor = (mentorStudentId) =>
    server.put(school.teacher, getMentorPath(), { mentorStudentId });
  const getMentor = async () => (await getSummary()).mentorship.mentor;

  it("can come from another of the teacher's classes", async () => {
    await assignMentor(
      await addStudent('Ali Kaya', { classId: await addClass('8/A', { isTaught: true }) }),
    );

    expect(await getMentor()).toMatchObject({ displayName: 'Ali Kaya', className: '8/A' });
  });

  it("cannot come from another teacher's class", async () => {
    const mentorId = await addStudent('Ali Kaya', {
      classId: await addClass('8/A', { isTaught: false }),
    });

    expect((await assignMentor(mentorId)).status).toBe(404);
  });

  it('cannot be the mentee', async () => {
    expect((await assignMentor(school.student.studentId)).body.code).toBe('mentorIsMentee');
  });

  it('replaces the previous one', async () => {
    await assignMentor(await addStudent('Ali Kaya'));
    await assignMentor(await addStudent('Elif Şahin'));

    expect((await getMentor()).displayName).toBe('Elif Şahin');
  });

  it('can be removed', async () => {
    await assignMentor(await addStudent('Ali Kaya'));
    await server.delete(school.teacher, getMentorPath());

    expect(await getMentor()).toBeNull();
  });
});
