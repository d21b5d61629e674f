import { beforeEach, describe, expect, it } from 'vitest';
import { createRecitation } from '../../dev/fixtures/recitations.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let school;

beforeEach(async () => {
  school = await server.createSchool({ passingGrade: 70 });
});

const reciteWithScore = (score) => createRecitation(server, { ...school, analysis: { score } });

async function gradeRecitation(id, grade) {
  return (await server.patch(school.teacher, `/recitations/${id}/grade`, grade)).body;
}

async function getRecitation(id) {
  return (await server.get(school.student, `/recitations/${id}`)).body;
}

async function getPlanEntry() {
  const { body } = await server.get(school.student, '/plan');
  return body.entries.find((entry) => entry.planItemId === school.planItemId);
}

async function getPointTotal() {
  const query = 'select points from students where id = $1';
  return (await server.queryRows(query, [school.student.studentId]))[0].points;
}

function setPassingGrade(passingGrade) {
  const query = 'update classes set passing_grade = $1 where id = $2';
  return server.queryRows(query, [passingGrade, school.classId]);
}

describe('an AI score', () => {
  it('passes the item at once at the passing grade, awaiting the teacher', async () => {
    await reciteWithScore(70);

    expect(await getPlanEntry()).toMatchObject({ status: 'passed', isAwaitingTeacher: true });
  });

  it('leaves the item submitted below the passing grade', async () => {
    await reciteWithScore(69);

    expect((await getPlanEntry()).status).toBe('submitted');
  });

  it('pays 20 points once however often the item passes', async () => {
    await reciteWithScore(80);
    await reciteWithScore(90);

    expect(await getPointTotal()).toBe(20);
  });
});

describe("a teacher's grade", () => {
  it('pays 25 points when it passes a recitation scored below the passing grade', async () => {
    await gradeRecitation(await reciteWithScore(65), { teacherGrade: 75 });

    expect(await getPointTotal()).toBe(25);
  });

  it('of zero wins over an AI pass', async () => {
    await gradeRecitation(await reciteWithScore(95), { teacherGrade: 0 });

    expect(await getPlanEntry()).toMatchObject({ status: 'failed', bestScore: 0 });
  });

  it('reverses the pass points when it is corrected to a fail', async () => {
    const id = await reciteWithScore(65);
    await gradeRecitation(id, { teacherGrade: 90 });

    await gradeRecitation(id, { teacherGrade: 40 });

    expect(await getPointTotal()).toBe(5);
  });

  it.each([
    [50, true],
    [90, false],
  ])('of %i yields to passOverride %s', async (teacherGrade, passOverride) => {
    const graded = await gradeRecitation(await reciteWithScore(65), { teacherGrade, passOverride });

    expect(graded.passed).toBe(passOverride);
  });

  it('removes earlier ungraded attempts from the queue', async () => {
    const earlierId = await reciteWithScore(40);

    await gradeRecitation(await reciteWithScore(50), { teacherGrade: 50 });

    expect((await getRecitation(earlierId)).isPendingReview).toBe(false);
  });

  it('leaves an earlier AI pass counting and queued when it fails', async () => {
    const earlierId = await reciteWithScore(90);

    await gradeRecitation(await reciteWithScore(50), { teacherGrade: 50 });

    expect((await getRecitation(earlierId)).isPendingReview).toBe(true);
    expect((await getPlanEntry()).status).toBe('passed');
  });

  it("keeps a teacher's pass after a later failed attempt", async () => {
    await gradeRecitation(await reciteWithScore(65), { teacherGrade: 80 });

    await gradeRecitation(await reciteWithScore(20), { teacherGrade: 20 });

    expect(await getPlanEntry()).toMatchObject({ status: 'passed', bestScore: 80 });
  });

  it.each([-1, 101, 70.5])('of %d is refused', async (teacherGrade) => {
    const refusal = await gradeRecitation(await reciteWithScore(65), { teacherGrade });

    expect(refusal.code).toBe('invalidRequest');
  });

  it.each(['student', 'parent'])('notifies the %s once, even when retried', async (role) => {
    const recitationId = await reciteWithScore(65);

    await gradeRecitation(recitationId, { teacherGrade: 75 });
    await gradeRecitation(recitationId, { teacherGrade: 75 });

    expect(server.pushGateway.listMessagesTo(school[role].userId)).toMatchObject([
      { category: 'grade', target: { recitationId } },
    ]);
  });
});

describe('a changed passing grade', () => {
  it('applies to a new grade', async () => {
    const id = await reciteWithScore(65);
    await setPassingGrade(80);

    expect((await gradeRecitation(id, { teacherGrade: 75 })).passed).toBe(false);
  });

  it('does not apply when only the comment of an earlier grade is edited', async () => {
    const id = await reciteWithScore(65);
    await gradeRecitation(id, { teacherGrade: 75 });
    await setPassingGrade(80);

    const edited = await gradeRecitation(id, { teacherGrade: 75, teacherComment: 'Aferin' });

    expect(edited.passed).toBe(true);
  });
});
