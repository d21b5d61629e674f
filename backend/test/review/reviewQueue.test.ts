import { beforeEach, describe, expect, it } from 'vitest';
import { insertClass, insertStudent, insertTeacher } from '../../dev/fixtures/people.js';
import { createRecitation } from '../../dev/fixtures/recitations.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let school;
/** `teacher` teaches both classes; `school.teacher` teaches only `school.classId`. */
let teacher;
let otherClassId;
let otherStudent;

beforeEach(async () => {
  school = await server.createSchool({ passingGrade: 70 });
  await server.runIn(school, async (context) => {
    otherClassId = await insertClass(context, { name: '5/B', grade: 5 });
    otherStudent = await insertStudent(context, { classId: otherClassId, displayName: 'Ali Kaya' });
    teacher = await insertTeacher(context, { classIds: [school.classId, otherClassId] });
  });
});

const reciteWithScore = (score, overrides = {}) =>
  createRecitation(server, { ...school, analysis: { score }, ...overrides });

const gradeRecitation = (id, teacherGrade) =>
  server.patch(teacher, `/recitations/${id}/grade`, { teacherGrade });

async function reciteItems(itemCount) {
  const ids = [];
  for (const planItemId of school.planItemIds.slice(0, itemCount)) {
    ids.push(await reciteWithScore(80, { planItemId }));
  }
  return ids;
}

async function listQueuedIds(query = '', caller = teacher) {
  const { body } = await server.get(caller, `/review-queue?${query}`);
  return body.items.map((entry) => entry.recitationId);
}

async function getPosition(id, query = '') {
  return (await server.get(teacher, `/recitations/${id}/queue-position?${query}`)).body;
}

describe('the review queue', () => {
  it('has one entry per student and item, for the newest pending attempt', async () => {
    await reciteWithScore(40);
    const recitationId = await reciteWithScore(84);

    const { body } = await server.get(teacher, '/review-queue');

    expect(body.items).toMatchObject([{ recitationId, aiScore: 84, pendingAttemptCount: 2 }]);
  });

  it('orders entries across classes by their oldest pending attempt', async () => {
    await reciteWithScore(40);
    const otherId = await reciteWithScore(90, { student: otherStudent });
    const retryId = await reciteWithScore(84);

    expect(await listQueuedIds()).toEqual([retryId, otherId]);
  });

  it('includes a failed analysis with its reason', async () => {
    await createRecitation(server, { ...school, analysis: { failureReason: 'noSpeech' } });

    const { body } = await server.get(teacher, '/review-queue');

    expect(body.items).toMatchObject([{ aiScore: null, failureReason: 'noSpeech' }]);
  });

  it('falls back to an earlier AI pass after a failing grade', async () => {
    const passedId = await reciteWithScore(90);

    await gradeRecitation(await reciteWithScore(50), 50);

    expect(await listQueuedIds()).toEqual([passedId]);
  });

  it('skips no entry when the previous page is graded between two requests', async () => {
    const ids = await reciteItems(3);
    const { body: firstPage } = await server.get(teacher, '/review-queue?limit=1');

    await gradeRecitation(ids[0], 80);

    expect(await listQueuedIds(`cursor=${firstPage.nextCursor}`)).toEqual(ids.slice(1));
  });

  it('filters by class', async () => {
    await reciteWithScore(80);
    const expectedId = await reciteWithScore(80, { student: otherStudent });

    expect(await listQueuedIds(`classId=${otherClassId}`)).toEqual([expectedId]);
  });

  it('filters by item', async () => {
    const ids = await reciteItems(2);

    expect(await listQueuedIds(`planItemId=${school.planItemIds[1]}`)).toEqual([ids[1]]);
  });

  it.each(['passed', 'notPassed', 'noScore'])('filters by assistantResult %s', async (result) => {
    const idByResult = {
      passed: await reciteWithScore(70, { planItemId: school.planItemIds[0] }),
      notPassed: await reciteWithScore(0, { planItemId: school.planItemIds[1] }),
      noScore: await reciteWithScore(null, { planItemId: school.planItemIds[2] }),
    };

    expect(await listQueuedIds(`assistantResult=${result}`)).toEqual([idByResult[result]]);
  });

  it('omits classes that the caller does not teach', async () => {
    await reciteWithScore(80, { student: otherStudent });

    expect(await listQueuedIds('', school.teacher)).toEqual([]);
  });

  it('refuses the classId of a class that the caller does not teach', async () => {
    const { status } = await server.get(school.teacher, `/review-queue?classId=${otherClassId}`);

    expect(status).toBe(404);
  });

  it('omits deactivated students', async () => {
    await reciteWithScore(80, { student: otherStudent });

    await server.queryRows('update students set is_active = false where id = $1', [
      otherStudent.studentId,
    ]);

    expect(await listQueuedIds()).toEqual([]);
  });

  it.each(['student', 'parent', 'admin'])('is forbidden to the %s role', async (role) => {
    expect((await server.get(school[role], '/review-queue')).status).toBe(403);
  });

  it('is summarized by entries, not by attempts', async () => {
    await reciteWithScore(40);
    await reciteWithScore(50);

    const { body } = await server.get(teacher, '/review-queue/summary');

    expect(body).toMatchObject({
      entryCount: 1,
      classes: [
        { name: '5/A', entryCount: 1, items: [{ id: school.planItemId, entryCount: 1 }] },
        { name: '5/B', entryCount: 0, items: [] },
      ],
    });
  });
});

describe('a queue position', () => {
  it('names the following entry', async () => {
    const ids = await reciteItems(3);

    expect(await getPosition(ids[1])).toEqual({
      position: 2,
      entryCount: 3,
      nextRecitationId: ids[2],
    });
  });

  it('wraps from the last entry to the first', async () => {
    const ids = await reciteItems(2);

    expect((await getPosition(ids[1])).nextRecitationId).toBe(ids[0]);
  });

  it('has no next recitation for the only entry that matches the filter', async () => {
    const ids = await reciteItems(2);

    const position = await getPosition(ids[1], `planItemId=${school.planItemIds[1]}`);

    expect(position).toEqual({ position: 1, entryCount: 1, nextRecitationId: null });
  });

  it('is shared by an earlier pending attempt', async () => {
    const earlierId = await reciteWithScore(40);
    await reciteWithScore(50);

    expect((await getPosition(earlierId)).position).toBe(1);
  });

  it('leads from a graded recitation to the earlier AI pass that stays queued', async () => {
    const passedId = await reciteWithScore(90);
    const failedId = await reciteWithScore(50);

    await gradeRecitation(failedId, 50);

    expect(await getPosition(failedId)).toMatchObject({
      position: null,
      nextRecitationId: passedId,
    });
  });
});

describe('the list of graded recitations', () => {
  it('pages by the time of the grade, latest first', async () => {
    const ids = await reciteItems(3);
    await gradeRecitation(ids[1], 90);
    await gradeRecitation(ids[0], 40);

    const { body: firstPage } = await server.get(teacher, '/graded-recitations?limit=1');
    const { body: secondPage } = await server.get(
      teacher,
      `/graded-recitations?cursor=${firstPage.nextCursor}`,
    );

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { id: ids[0], teacherGrade: 40, passed: false },
      { id: ids[1], teacherGrade: 90, passed: true },
    ]);
  });

  it('omits students whom the caller no longer teaches', async () => {
    await gradeRecitation(await reciteWithScore(80, { student: otherStudent }), 80);

    await server.queryRows('delete from class_teachers where class_id = $1', [otherClassId]);

    expect((await server.get(teacher, '/graded-recitations')).body.items).toEqual([]);
  });
});
