import { randomUUID } from 'node:crypto';
import { read, utils } from '@e965/xlsx';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertTeacher } from '../../dev/fixtures/people.js';
import { createRecitation } from '../../dev/fixtures/recitations.js';
import { coStudies } from '../../src/db/schema/coStudies.js';
import { characterDeposits } from '../../src/db/schema/journey.js';
import { practiceSessions } from '../../src/db/schema/recitations.js';
import { startTestServer } from '../support/testServer.js';

const RANGE = 'startDate=2026-10-01&endDate=2026-10-31';
const TIME_IN_RANGE = new Date('2026-10-15T12:00:00+03:00');
const TIME_BEFORE_RANGE = new Date('2026-09-30T23:59:00+03:00');

const server = await startTestServer();
let school;

beforeEach(async () => {
  server.clock.setTime(TIME_IN_RANGE);
  school = await server.createSchool({ passingGrade: 70 });
});

async function gradeInClass(teacherGrade, { time = TIME_IN_RANGE, itemIndex = 0 } = {}) {
  server.clock.setTime(time);
  const { status } = await server.post(school.teacher, '/in-class-recitations', {
    id: randomUUID(),
    studentId: school.student.studentId,
    planItemId: school.planItemIds[itemIndex],
    teacherGrade,
  });
  expect(status).toBe(200);
}

const reciteWithScore = (score) =>
  createRecitation(server, { ...school, planItemId: school.planItemIds[0], analysis: { score } });

function insertRows(table, sharedValues, rows) {
  const { studentId } = school.student;
  const values = rows.map((row) => ({ studentId, ...sharedValues, ...row }));
  return server.runIn(school, ({ db }) => db.insert(table).values(values));
}

const requestReport = (range = RANGE, caller = school.teacher) =>
  server.get(caller, `/classes/${school.classId}/term-report?${range}`);

const getStudentReport = async () => (await requestReport()).body.students[0];

async function downloadWorkbook(language) {
  const path = `/classes/${school.classId}/term-report/spreadsheet?${RANGE}&language=${language}`;
  return read((await server.download(school.teacher, path)).body, { cellNF: true });
}

describe("an item's result", () => {
  it("is the teacher's pass, despite a higher AI score and a later fail", async () => {
    await reciteWithScore(99);
    await gradeInClass(80);
    await gradeInClass(40);

    expect((await getStudentReport()).items[0]).toMatchObject({
      result: 'passed',
      score: 80,
      attemptCount: 3,
    });
  });

  it.each([
    [84, { result: 'assistantPassed', score: 84 }],
    [50, { result: 'ungraded', score: null }],
  ])('for an ungraded AI score of %i is %o', async (aiScore, expected) => {
    await reciteWithScore(aiScore);

    expect((await getStudentReport()).items[0]).toMatchObject(expected);
  });

  it.each([
    ['2026-09-30T23:59:00+03:00', { result: 'passed', attemptCount: 0 }],
    ['2026-10-01T00:01:00+03:00', { result: 'passed', attemptCount: 1, date: '2026-10-01' }],
    ['2026-10-31T23:58:00+03:00', { result: 'passed', attemptCount: 1 }],
    ['2026-11-01T00:01:00+03:00', { result: 'notRecited', attemptCount: 0 }],
  ])('for a pass at %s is %o', async (time, expected) => {
    await gradeInClass(90, { time: new Date(time) });

    expect((await getStudentReport()).items[0]).toMatchObject(expected);
  });

  it('stays in the report after archiving only if the item was recited', async () => {
    await gradeInClass(90);

    await server.queryRows('update plan_items set archived_at = now() where id = any($1)', [
      school.planItemIds,
    ]);

    expect((await getStudentReport()).items).toMatchObject([{ planItemId: school.planItemIds[0] }]);
  });
});

describe('the term report', () => {
  it("averages teachers' grades, zero included, and no AI score", async () => {
    await reciteWithScore(100);
    await gradeInClass(90, { itemIndex: 1 });
    await gradeInClass(0, { itemIndex: 2 });

    expect((await getStudentReport()).averageGrade).toBe(45);
  });

  it('sums practice within the range', async () => {
    await insertRows(practiceSessions, { startedAt: TIME_IN_RANGE, countedSeconds: 600 }, [
      { date: '2026-09-30' },
      { date: '2026-10-01' },
      { date: '2026-10-31' },
    ]);

    expect((await getStudentReport()).practiceMinutes).toBe(20);
  });

  it('sums co-studies within the range that are not voided', async () => {
    const sharedValues = {
      parentUserId: school.parent.userId,
      planItemId: school.planItemId,
      minutes: 15,
      createdAt: TIME_IN_RANGE,
    };
    await insertRows(coStudies, sharedValues, [
      { date: '2026-09-30' },
      { date: '2026-10-15' },
      { date: '2026-10-15', voidedAt: TIME_IN_RANGE },
    ]);

    expect((await getStudentReport()).coStudyMinutes).toBe(15);
  });

  it('sums deposits within the range that are not voided', async () => {
    const sharedValues = { teacherId: school.teacher.userId, virtue: 'kindness', points: 5 };
    await insertRows(characterDeposits, sharedValues, [
      { createdAt: TIME_BEFORE_RANGE },
      { createdAt: TIME_IN_RANGE },
      { createdAt: TIME_IN_RANGE, voidedAt: TIME_IN_RANGE },
    ]);

    expect((await getStudentReport()).virtues).toContainEqual({ virtue: 'kindness', points: 5 });
  });

  it('does not change when the student logs a mood', async () => {
    const expectedReport = await getStudentReport();

    const { ok } = await server.post(school.student, '/moods', { mood: 'sad' });

    expect(ok).toBe(true);
    expect(await getStudentReport()).toEqual(expectedReport);
  });

  it.each([
    'startDate=2026-10-02&endDate=2026-10-01',
    'startDate=2026-02-30&endDate=2026-10-01',
    'startDate=2026-10-01&endDate=9999-12-31',
  ])('refuses %s', async (range) => {
    expect((await requestReport(range)).body.code).toBe('invalidRequest');
  });

  it('is refused to a teacher of another class', async () => {
    const teacher = await server.runIn(school, (context) =>
      insertTeacher(context, { classIds: [] }),
    );

    expect((await requestReport(RANGE, teacher)).status).toBe(404);
  });
});

describe('the spreadsheet', () => {
  it.each(['=HYPERLINK("x","Ali")', '+90', '@SUM(A1)', '007', '<b>İrem</b> & Işıl'])(
    'stores the name %s as text',
    async (name) => {
      const query = 'update students set display_name = $1 where id = $2';
      await server.queryRows(query, [name, school.student.studentId]);

      const nameCell = (await downloadWorkbook('tr')).Sheets['Özet'].B4;

      expect(nameCell).toMatchObject({ t: 's', v: name, z: '@' });
      expect(nameCell).not.toHaveProperty('f');
    },
  );

  it("has teachers' grades as numbers, and no AI score, in the summary", async () => {
    await reciteWithScore(99);
    await gradeInClass(85, { itemIndex: 1 });

    const sheet = (await downloadWorkbook('tr')).Sheets['Özet'];

    expect(utils.sheet_to_json(sheet, { range: 2, defval: null })).toMatchObject([
      { No: '101', Tahiyyât: null, 'İhlâs Suresi': 85 },
    ]);
  });

  it('is written in the requested language', async () => {
    await gradeInClass(85);

    const sheet = (await downloadWorkbook('en')).Sheets.Items;

    const [firstRow] = utils.sheet_to_json(sheet, { range: 2, raw: false });
    expect(firstRow).toMatchObject({
      Student: 'Zeynep Demir',
      Result: 'Passed',
      Date: '15/10/2026',
    });
  });
});
