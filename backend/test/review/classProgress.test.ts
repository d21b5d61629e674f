import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertRosterStudent, insertStudent, insertTeacher } from '../../dev/fixtures/people.js';
import { createRecitation } from '../../dev/fixtures/recitations.js';
import { disabledPlanItems } from '../../src/db/schema/plans.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let school;

beforeEach(async () => {
  school = await server.createSchool({ passingGrade: 70 });
});

function recordInClass(overrides = {}, teacher = school.teacher) {
  return server.post(teacher, '/in-class-recitations', {
    id: randomUUID(),
    studentId: school.student.studentId,
    planItemId: school.planItemId,
    teacherGrade: 90,
    ...overrides,
  });
}

const addRosterStudent = (displayName) =>
  server.runIn(school, (context) =>
    insertRosterStudent(context, { classId: school.classId, displayName }),
  );

const addUnrelatedTeacher = () =>
  server.runIn(school, (context) => insertTeacher(context, { classIds: [] }));

const disableItem = (planItemId) =>
  server.runIn(school, ({ db }) =>
    db.insert(disabledPlanItems).values({ classId: school.classId, planItemId }),
  );

async function getGrid() {
  return (await server.get(school.teacher, `/classes/${school.classId}/progress-grid`)).body;
}

describe('an in-class recitation', () => {
  it('is graded and has no audio', async () => {
    const { body } = await recordInClass();

    expect(body).toMatchObject({ status: 'graded', passed: true, audioFile: null, aiScore: null });
  });

  it('pays 25 points once when the same request arrives twice', async () => {
    const id = randomUUID();

    const responses = await Promise.all([recordInClass({ id }), recordInClass({ id })]);

    const query = 'select points from students where id = $1';
    expect(responses.map((response) => response.status)).toEqual([200, 200]);
    expect(await server.queryRows(query, [school.student.studentId])).toEqual([{ points: 25 }]);
  });

  it('is regraded, not duplicated, when a retry has another grade', async () => {
    const id = randomUUID();
    await recordInClass({ id, teacherGrade: 90 });

    await recordInClass({ id, teacherGrade: 50 });

    const { body } = await server.get(school.student, '/recitations');
    expect(body.items).toMatchObject([{ id, teacherGrade: 50 }]);
  });

  it("removes the student's pending recording from the queue", async () => {
    await createRecitation(server, { ...school, analysis: { score: 60 } });

    await recordInClass();

    expect((await server.get(school.teacher, '/review-queue')).body.items).toEqual([]);
  });

  it('can be recorded for a student without an account', async () => {
    const { body } = await recordInClass({ studentId: await addRosterStudent('Ali Kaya') });

    expect(body).toMatchObject({ studentName: 'Ali Kaya', passed: true });
  });

  it('cannot reuse the id of an uploaded recitation', async () => {
    const id = await createRecitation(server, { ...school, analysis: { score: 60 } });

    expect((await recordInClass({ id })).status).toBe(404);
  });

  it("is refused for an item outside the class's plan", async () => {
    await disableItem(school.planItemId);

    expect((await recordInClass()).status).toBe(404);
  });

  it('is refused from a teacher of another class', async () => {
    expect((await recordInClass({}, await addUnrelatedTeacher())).status).toBe(404);
  });
});

describe('the progress grid', () => {
  it('has one cell per item, in plan order', async () => {
    await recordInClass({ planItemId: school.planItemIds[0], teacherGrade: 0 });
    await createRecitation(server, {
      ...school,
      planItemId: school.planItemIds[2],
      analysis: { score: 84 },
    });

    const { students } = await getGrid();

    expect(students[0].cells.slice(0, 3)).toMatchObject([
      { status: 'failed', bestScore: 0, isAwaitingTeacher: false },
      { status: 'notStarted', bestScore: null, isAwaitingTeacher: false },
      { status: 'passed', bestScore: 84, isAwaitingTeacher: true },
    ]);
  });

  it('sorts students in Turkish order', async () => {
    for (const name of ['İrem', 'Çınar', 'Işıl', 'Cem']) await addRosterStudent(name);

    const names = (await getGrid()).students.map((student) => student.displayName);

    expect(names).toEqual(['Cem', 'Çınar', 'Işıl', 'İrem', 'Zeynep Demir']);
  });

  it('omits an item that is switched off', async () => {
    await disableItem(school.planItemIds[0]);

    expect((await getGrid()).items.map((item) => item.id)).toEqual(school.planItemIds.slice(1));
  });

  it('is refused to a teacher of another class', async () => {
    const path = `/classes/${school.classId}/progress-grid`;

    expect((await server.get(await addUnrelatedTeacher(), path)).status).toBe(404);
  });
});

describe('the most missed words', () => {
  function reciteWithoutWords(wordIndexes, student = school.student) {
    const errors = wordIndexes.map((wordIndex) => ({
      type: 'missedWord',
      wordIndex,
      note: 'wordNotHeard',
    }));
    return createRecitation(server, { ...school, student, analysis: { score: 60, errors } });
  }

  async function getMissedWords(teacher = school.teacher) {
    const path = `/classes/${school.classId}/plan-items/${school.planItemId}/missed-words`;
    return (await server.get(teacher, path)).body;
  }

  it('rank by students, not by attempts', async () => {
    const classmate = await server.runIn(school, (context) =>
      insertStudent(context, { classId: school.classId, displayName: 'Ali Kaya' }),
    );
    for (const wordIndexes of [[1], [1], [1, 13]]) await reciteWithoutWords(wordIndexes);
    await reciteWithoutWords([13], classmate);

    expect((await getMissedWords()).words).toMatchObject([
      { wordIndex: 13, studentNames: ['Ali Kaya', 'Zeynep Demir'] },
      { wordIndex: 1, studentNames: ['Zeynep Demir'] },
    ]);
  });

  it('ignore an attempt that misses 8 of 15 words', async () => {
    await reciteWithoutWords([0, 1, 2, 3, 4, 5, 6, 7]);

    expect(await getMissedWords()).toMatchObject({ studentCount: 0, words: [] });
  });

  it('ignore a miss that three later attempts do not repeat', async () => {
    for (const wordIndexes of [[1], [], [], []]) await reciteWithoutWords(wordIndexes);

    expect(await getMissedWords()).toMatchObject({ studentCount: 1, words: [] });
  });

  it('ignore tajweed notes', async () => {
    const errors = [{ type: 'tajweed', wordIndex: 3, note: 'shortGunne' } as const];
    await createRecitation(server, { ...school, analysis: { score: 98, errors } });

    expect((await getMissedWords()).words).toEqual([]);
  });

  it('are refused to a teacher of another class', async () => {
    expect((await getMissedWords(await addUnrelatedTeacher())).code).toBe('notFound');
  });
});
