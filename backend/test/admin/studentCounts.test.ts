import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { insertParent, insertRosterStudent } from '../../dev/fixtures/people.js';
import { parentLinks, students } from '../../src/db/schema/classes.js';
import { waitForBlockedQuery } from '../resilience/processes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let school;

// A school starts with one registered student, who has one parent.
beforeEach(async () => {
  school = await server.createSchool();
});

async function getCounts() {
  const { body } = await server.get(school.admin, '/pins/summary');
  return {
    active: body.studentCount,
    registered: body.registeredStudentCount,
    linked: body.linkedStudentCount,
  };
}

const addStudent = (context) =>
  insertRosterStudent(context, { classId: school.classId, displayName: 'Ali Kaya' });

const setIsActive = (isActive) =>
  server.patch(school.admin, `/admin/students/${school.student.studentId}`, { isActive });

const deleteAccount = (person) =>
  server.post(person, '/me/deletion', { password: person.password });

it("counts only the institution's own students", async () => {
  await server.createSchool();

  await server.runIn(school, addStudent);

  expect(await getCounts()).toEqual({ active: 2, registered: 1, linked: 1 });
});

it("shows the same counts on the admin's home", async () => {
  await server.runIn(school, addStudent);

  const { body } = await server.get(school.admin, '/admin/institution');

  expect(body.students).toEqual({ activeCount: 2, registeredCount: 1 });
});

it('leaves out a deactivated student', async () => {
  await setIsActive(false);

  expect(await getCounts()).toEqual({ active: 0, registered: 0, linked: 0 });
});

it('counts a reactivated student with the links of that moment', async () => {
  await setIsActive(false);
  await deleteAccount(school.parent);

  await setIsActive(true);

  expect(await getCounts()).toEqual({ active: 1, registered: 1, linked: 0 });
});

it('counts a student as unregistered after their account is deleted', async () => {
  await deleteAccount(school.student);

  expect(await getCounts()).toEqual({ active: 1, registered: 0, linked: 1 });
});

it('leaves out a deleted roster row', async () => {
  const studentId = await server.runIn(school, addStudent);

  await server.runIn(school, ({ db }) => db.delete(students).where(eq(students.id, studentId)));

  expect(await getCounts()).toEqual({ active: 1, registered: 1, linked: 1 });
});

it('follows a link that is moved to another student', async () => {
  const studentId = await server.runIn(school, addStudent);
  await server.runIn(school, (context) => insertParent(context, { studentIds: [studentId] }));

  await server.runIn(school, ({ db }) => db.update(parentLinks).set({ studentId }));

  expect((await getCounts()).linked).toBe(1);
});

it('counts a student once when two parents are linked at the same time', async () => {
  const studentIds = [await server.runIn(school, addStudent)];
  const linkParent = (context) => insertParent(context, { studentIds });

  const { rival } = await server.runIn(school, async (context) => {
    await linkParent(context);
    const rival = server.runIn(school, linkParent);
    await waitForBlockedQuery(server);
    return { rival };
  });
  await rival;

  expect((await getCounts()).linked).toBe(2);
});

it('lets a transaction commit while another has an uncommitted change', async () => {
  await server.runIn(school, async (context) => {
    await addStudent(context);
    await server.runIn(school, addStudent);
  });

  expect((await getCounts()).active).toBe(3);
});

it('merges the rows of concurrent transactions at the next change', async () => {
  await Promise.all(Array.from({ length: 20 }, () => server.runIn(school, addStudent)));

  await server.runIn(school, addStudent);

  const query = 'select active_count from student_counts where institution_id = $1';
  expect(await server.queryRows(query, [school.institutionId])).toEqual([{ active_count: 22 }]);
});
