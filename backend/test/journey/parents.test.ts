import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { writeJourneyHistory } from '../../dev/fixtures/journey.js';
import { insertClass, insertParent, insertRosterStudent } from '../../dev/fixtures/people.js';
import { disabledPlanItems } from '../../src/db/schema/plans.js';
import { startTestServer } from '../support/testServer.js';
import { createJourneyRequests, type JourneyRequests } from './journeyRequests.js';

const server = await startTestServer();
let school;
let api: JourneyRequests;

beforeEach(async () => {
  server.clock.setTime('2027-01-13T12:00:00+03:00');
  school = await server.createSchool();
  api = createJourneyRequests(server, school);
});

const addParent = (studentIds = [school.student.studentId]) =>
  server.runIn(school, (context) => insertParent(context, { studentIds }));
const listCoStudies = async () =>
  (await api.getStudentResource(school.teacher, 'co-studies')).items;
const getTimelinePage = (query = '') => api.getStudentResource(school.parent, `timeline?${query}`);

function addSecondGrader() {
  return server.runIn(school, async (context) => {
    const classId = await insertClass(context, { name: '2/B', grade: 2 });
    return insertRosterStudent(context, { classId, displayName: 'Yusuf Demir' });
  });
}

async function recordCoStudies(entryCount: number) {
  await Promise.all(Array.from({ length: entryCount }, () => api.recordCoStudy()));
}

describe('GET /parent-home', () => {
  it('lists the children and shows the one that is asked for', async () => {
    const siblingId = await addSecondGrader();
    const parent = await addParent([school.student.studentId, siblingId]);

    const { body } = await server.get(parent, `/parent-home?studentId=${siblingId}`);

    expect(body.children.map((child) => child.className)).toEqual(['5/A', '2/B']);
    expect(body.overview.child.displayName).toBe('Yusuf Demir');
  });

  it('has no overview for a parent without a child', async () => {
    const { body } = await server.get(await addParent([]), '/parent-home');

    expect(body).toEqual({ children: [], overview: null });
  });

  it("answers notFound for another family's child", async () => {
    const path = `/parent-home?studentId=${await addSecondGrader()}`;

    expect((await server.get(school.parent, path)).status).toBe(404);
  });

  it("returns the child's teachers", async () => {
    const { teachers } = await api.getChildOverview();

    expect(teachers).toEqual([{ id: school.teacher.userId, displayName: 'Ahmet Yıldız' }]);
  });

  it('adds practice and co-study minutes by day, from Monday', async () => {
    await api.reportPractice('2027-01-10T23:59:00+03:00', 600);
    await api.reportPractice('2027-01-11T00:01:00+03:00', 300);
    await api.reportPractice('2027-01-13T08:00:00+03:00', 120);
    await api.recordCoStudy({ minutes: 20 });

    const { week } = await api.getChildOverview();

    expect(week.days.map((day) => day.minutes)).toEqual([5, 0, 22, 0, 0, 0, 0]);
  });

  it('counts a pass until the end of Sunday in Istanbul', async () => {
    server.clock.setTime('2027-01-17T23:59:00+03:00');
    await api.reciteWithScore(90);
    expect((await api.getChildOverview()).week.passedItemCount).toBe(1);

    server.clock.setTime('2027-01-18T00:01:00+03:00');

    expect((await api.getChildOverview()).week.passedItemCount).toBe(0);
  });
});

describe('the timeline', () => {
  it('moves a recitation to the top when it is graded', async () => {
    const recitationId = await api.reciteWithScore(50);
    await api.addDeposit();

    await api.gradeRecitation(recitationId, 60);

    const { recentEvents } = await api.getChildOverview();
    expect(recentEvents[0]).toMatchObject({ type: 'recitation', subject: { teacherGrade: 60 } });
  });

  it('pages through every type of event without gaps or repeats', async () => {
    await writeJourneyHistory(server, school);
    const { items: allEvents } = await getTimelinePage('limit=200');

    const pages = [await getTimelinePage('limit=1')];
    while (pages.at(-1).nextCursor) {
      pages.push(await getTimelinePage(`limit=1&cursor=${pages.at(-1).nextCursor}`));
    }

    expect(pages.flatMap((page) => page.items)).toEqual(allEvents);
    expect(new Set(allEvents.map((event) => event.type))).toEqual(
      new Set(['recitation', 'deposit', 'coStudy', 'award']),
    );
  });

  it("is hidden from another family's parent", async () => {
    const body = await api.getStudentResource(await addParent([]), 'timeline');

    expect(body).toMatchObject({ code: 'notFound' });
  });
});

describe('POST /costudy', () => {
  it.each([
    [4, 400],
    [5, 204],
    [180, 204],
    [181, 400],
  ])('answers %i minutes with status %i', async (minutes, expectedStatus) => {
    expect((await api.recordCoStudy({ minutes })).status).toBe(expectedStatus);
  });

  it('refuses a fourth entry at 23:59 Istanbul time and names the limit', async () => {
    await recordCoStudies(3);
    server.clock.setTime('2027-01-13T23:59:00+03:00');

    const { body } = await api.recordCoStudy();

    expect(body).toMatchObject({ code: 'dailyCoStudyLimitReached', details: { maxCount: 3 } });
  });

  it('accepts an entry again at 00:01 Istanbul time', async () => {
    server.clock.setTime('2027-01-13T23:59:00+03:00');
    await recordCoStudies(3);
    server.clock.setTime('2027-01-14T00:01:00+03:00');

    expect((await api.recordCoStudy()).status).toBe(204);
  });

  it('stores three entries under concurrent requests of two parents', async () => {
    const parents = [school.parent, await addParent()];

    await Promise.all(
      Array.from({ length: 8 }, (_, index) => api.recordCoStudy({}, parents[index % 2])),
    );

    expect(await listCoStudies()).toHaveLength(3);
  });

  it('accepts a retry of the third entry without storing it again', async () => {
    const id = randomUUID();
    await recordCoStudies(2);
    await api.recordCoStudy({ id });

    const { status } = await api.recordCoStudy({ id });

    expect(status).toBe(204);
    expect(await listCoStudies()).toHaveLength(3);
  });

  it("refuses an item outside the child's plan", async () => {
    const { classId, planItemId } = school;
    await server.runIn(school, ({ db }) =>
      db.insert(disabledPlanItems).values({ classId, planItemId }),
    );

    expect((await api.recordCoStudy()).status).toBe(404);
  });

  it("refuses another family's parent", async () => {
    expect((await api.recordCoStudy({}, await addParent([]))).status).toBe(404);
  });
});

describe('DELETE /costudy/{coStudyId}', () => {
  let id: string;

  beforeEach(async () => {
    id = randomUUID();
    await api.recordCoStudy({ id });
  });

  it('removes the entry and its badge from the timeline', async () => {
    await server.delete(school.parent, `/costudy/${id}`);

    expect((await getTimelinePage()).items).toEqual([]);
  });

  it('stops the entry from counting toward the daily limit', async () => {
    await recordCoStudies(2);

    await server.delete(school.parent, `/costudy/${id}`);

    expect((await api.recordCoStudy()).status).toBe(204);
  });

  it("refuses the child's other parent", async () => {
    const { status } = await server.delete(await addParent(), `/costudy/${id}`);

    expect(status).toBe(404);
    expect(await listCoStudies()).toHaveLength(1);
  });
});
