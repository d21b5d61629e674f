import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { writeJourneyHistory } from '../../dev/fixtures/journey.js';
import {
  insertClass,
  insertParent,
  insertStudent,
  insertTeacher,
} from '../../dev/fixtures/people.js';
import { goals } from '../../src/db/schema/journey.js';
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

const listGoals = async () => (await api.getDevelopmentRoom()).goals;
const listActiveItemIds = async () =>
  (await api.getShowcase()).activeEntries.map((entry) => entry.planItemId);
const addClassmate = () =>
  server.runIn(school, (context) =>
    insertStudent(context, { classId: school.classId, displayName: 'Elif Kaya' }),
  );

describe('GET /showcase', () => {
  it('offers the first item to a student who has started none', async () => {
    expect(await listActiveItemIds()).toEqual([school.planItemIds[0]]);
  });

  it('lists the item in progress instead of one not started', async () => {
    await api.reportPractice('2027-01-13T08:00:00+03:00');

    expect(await listActiveItemIds()).toEqual([school.planItemId]);
  });

  it('lists a passed item again when its review is due', async () => {
    await api.reciteWithScore(90);
    expect(await listActiveItemIds()).not.toContain(school.planItemId);

    server.clock.setTime('2027-01-16T00:01:00+03:00');

    expect(await listActiveItemIds()).toContain(school.planItemId);
  });

  it('shows the kumbara total and the latest deposit', async () => {
    await api.addDeposit({ virtue: 'honesty', points: 3 });
    await api.addDeposit({ virtue: 'patience', points: 4 });

    expect(await api.getShowcase()).toMatchObject({
      kumbaraTotal: 7,
      latestDeposit: { virtue: 'patience', points: 4 },
    });
  });
});

describe('the kumbara', () => {
  it('sums the deposits by virtue without voided ones', async () => {
    await api.addDeposit({ points: 5 });
    await api.addDeposit({ points: 2 });
    await server.delete(school.teacher, `/deposits/${await api.addDeposit({ points: 9 })}`);

    const { total, virtues } = await api.getStudentResource(school.student, 'kumbara');

    expect(total).toBe(7);
    expect(virtues).toContainEqual({ virtue: 'kindness', points: 7 });
  });

  it("lists one virtue's deposits with the teacher's note", async () => {
    await api.addDeposit({ virtue: 'honesty', note: 'Doğruyu söyledi' });
    await api.addDeposit({ virtue: 'respect' });

    const { items } = await api.getStudentResource(school.parent, 'deposits?virtue=honesty');

    expect(items).toMatchObject([{ note: 'Doğruyu söyledi', teacherName: 'Ahmet Yıldız' }]);
  });
});

describe('the point history', () => {
  beforeEach(() => writeJourneyHistory(server, school));

  it('adds up to the point total', async () => {
    const { items } = await api.getStudentResource(school.student, 'points?limit=200');
    const { progress } = await api.getStudentResource(school.student, 'rank');

    expect(items.reduce((total, entry) => total + entry.points, 0)).toBe(131);
    expect(progress).toMatchObject({ points: 131, rank: { key: 'sprout' } });
  });

  it('names what each entry was paid for', async () => {
    const { items } = await api.getStudentResource(school.student, 'points?limit=200');

    expect(items.map((entry) => `${entry.source}: ${entry.title ?? entry.virtue}`)).toEqual(
      expect.arrayContaining([
        'itemPassed: Kevser Suresi',
        'recitationGraded: Kevser Suresi',
        'challenge: Haftada 60 dakika',
        'deposit: honesty',
      ]),
    );
  });
});

describe('goals', () => {
  const updateGoal = (goalId, changes, person = school.student) =>
    server.patch(person, `/goals/${goalId}`, changes);

  it('creates one goal for a retried request', async () => {
    const goal = { id: randomUUID(), title: 'Her akşam tekrar', targetDate: '2027-01-31' };

    await Promise.all([api.createGoal(goal), api.createGoal(goal)]);

    expect(await listGoals()).toEqual([{ ...goal, done: false }]);
  });

  it('changes only the fields that are sent', async () => {
    const { body: goal } = await api.createGoal({ targetDate: '2027-01-31' });
    await updateGoal(goal.id, { done: true });

    await updateGoal(goal.id, { targetDate: null });

    expect(await listGoals()).toEqual([{ ...goal, targetDate: null, done: true }]);
  });

  it('lists open goals by target date before completed ones', async () => {
    const { body: doneGoal } = await api.createGoal({ title: 'done', targetDate: '2027-01-14' });
    await updateGoal(doneGoal.id, { done: true });
    await api.createGoal({ title: 'undated' });
    await api.createGoal({ title: 'dated', targetDate: '2027-02-01' });

    expect((await listGoals()).map((goal) => goal.title)).toEqual(['dated', 'undated', 'done']);
  });

  it('deletes a goal', async () => {
    const { body: goal } = await api.createGoal();

    await server.delete(school.student, `/goals/${goal.id}`);

    expect(await listGoals()).toEqual([]);
  });

  it.each([{ title: '  ' }, { title: 'a'.repeat(81) }, { targetDate: '0000-01-01' }])(
    'refuses %o',
    async (fields) => {
      expect((await api.createGoal(fields)).status).toBe(400);
    },
  );

  it('refuses the 101st goal and names the limit', async () => {
    const goal = { studentId: school.student.studentId, title: 'Hedef', createdAt: new Date() };
    await server.runIn(school, ({ db }) => db.insert(goals).values(Array(100).fill(goal)));

    const { body } = await api.createGoal();

    expect(body).toMatchObject({ code: 'goalLimitReached', details: { maxCount: 100 } });
  });

  it('lets no classmate change a goal', async () => {
    const { body: goal } = await api.createGoal();
    const classmate = await addClassmate();

    const responses = [
      await updateGoal(goal.id, { done: true }, classmate),
      await server.post(classmate, '/goals', { id: goal.id, title: 'Başka' }),
      await server.delete(classmate, `/goals/${goal.id}`),
    ];

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
    expect(await listGoals()).toEqual([goal]);
  });
});

describe('a mentorship', () => {
  let mentor;

  beforeEach(async () => {
    mentor = await addClassmate();
    await server.put(school.teacher, `/students/${school.student.studentId}/mentor`, {
      mentorStudentId: mentor.studentId,
    });
  });

  it("shows the mentee only the mentor's name and class", async () => {
    expect((await api.getDevelopmentRoom()).mentorship).toEqual({
      mentor: { studentId: mentor.studentId, displayName: 'Elif Kaya', className: '5/A' },
      mentees: [],
    });
  });

  it("shows the mentor only the mentee's name, class and current plan items", async () => {
    await api.logMood('sad');
    for (const itemId of school.planItemIds.filter((id) => id !== school.planItemId)) {
      await api.reciteWithScore(90, itemId);
    }

    const { body } = await server.get(mentor, '/development-room');

    expect(body.mentorship.mentees).toEqual([
      {
        studentId: school.student.studentId,
        displayName: 'Zeynep Demir',
        className: '5/A',
        currentPlanItemTitles: ['İhlâs Suresi'],
      },
    ]);
  });

  it('leaves out a mentor who was deactivated', async () => {
    await server.queryRows('update students set is_active = false where id = $1', [
      mentor.studentId,
    ]);

    expect((await api.getDevelopmentRoom()).mentorship.mentor).toBeNull();
  });
});

it.each(['rank', 'points', 'awards', 'kumbara', 'deposits', 'co-studies'])(
  "hides a student's %s from a classmate, another parent and another teacher",
  async (resource) => {
    const classmate = await addClassmate();
    const adults = await server.runIn(school, async (context) => [
      await insertParent(context, { studentIds: [classmate.studentId] }),
      await insertTeacher(context, {
        classIds: [await insertClass(context, { name: '5/B', grade: 5 })],
      }),
    ]);

    for (const outsider of [classmate, ...adults]) {
      expect(await api.getStudentResource(outsider, resource)).toMatchObject({ code: 'notFound' });
    }
  },
);
